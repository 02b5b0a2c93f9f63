import { screen } from '@testing-library/react-native';
import { createChargeToken } from '../fakeApi/cardRoutes';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { renderApp } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

const findTokenProgress = () =>
  screen.findByRole('progressbar', { name: 'Charge token' });

test('acceptance check 8: the prompt appears once, and Request sets the state to requested', async () => {
  const api = createFakeApi();
  api.state.isChargeTokenPromptShown = false;
  const { user, restartApp } = await renderApp({ api });
  expect(screen.getByText('You can now charge')).toBeOnTheScreen();

  await pressButton(user, 'Request');
  await restartApp();

  expect(api.state.chargeToken.state).toBe('requested');
  expect(screen.queryByText('You can now charge')).not.toBeOnTheScreen();
  await pressControl(user, 'tab', 'Card');
  expect(await findTokenProgress()).toHaveAccessibilityValue({
    text: 'Requested',
  });
});

test('acceptance check 9: a stolen token becomes reported_lost, and its replacement shows as requested', async () => {
  const api = createFakeApi();
  api.state.chargeToken = createChargeToken('active');
  const { user } = await renderApp({ api, tab: 'Card' });

  await pressButton(user, /Report lost or stolen/);
  await pressControl(user, 'radio', 'Stolen');
  await pressButton(user, 'Block and replace');

  expect(await findTokenProgress()).toHaveAccessibilityValue({
    text: 'Requested',
  });
  expect(screen.getByText('Replacement requested')).toBeOnTheScreen();
  expect(screen.getByText('Reported stolen on 10 January')).toBeOnTheScreen();
  expect(api.state.chargeToken.replacedToken).toMatchObject({
    state: 'reported_lost',
    reason: 'stolen',
    incidentDate: '2027-01-10',
  });
});
