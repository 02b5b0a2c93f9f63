import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { renderApp } from '../renderApp';

test('acceptance check 11: switching to English changes all labels without a restart', async () => {
  const api = createFakeApi();
  api.state.user.locale = 'nl';
  const { user } = await renderApp({ api });
  await user.press(screen.getByRole('button', { name: 'Profiel' }));

  await user.press(screen.getByRole('radio', { name: 'English' }));

  expect(
    await screen.findByRole('heading', { name: 'Language' }),
  ).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(
    screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel),
  ).toEqual(['Map', 'Transactions', 'Expenses', 'Card']);
  expect(api.state.user.locale).toBe('en');
});
