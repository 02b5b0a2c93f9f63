import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';
import { fillField, findMapTab, openLink } from './accountActions';

function renderUnlinkedApp() {
  const api = createFakeApi();
  Object.assign(api.state.user, { companyId: null, companyName: null });
  return renderApp({ api });
}

test('links the account with a code in lower case and with spaces', async () => {
  const { user } = await renderUnlinkedApp();

  await fillField(user, 'Invite code', ' ritpas 42 ');
  await pressButton(user, 'Join company');

  expect(await findMapTab()).toBeOnTheScreen();
});

test('keeps a wrong code in the field, with the reason', async () => {
  const { user } = await renderUnlinkedApp();

  await fillField(user, 'Invite code', 'WRONG');
  await pressButton(user, 'Join company');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /This invite code is not valid/,
  );
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('WRONG');
});

test('does not open a deep link for an unlinked account', async () => {
  const { platform } = await renderUnlinkedApp();

  await openLink(platform, 'ritpas://sessions/1');

  expect(
    screen.getByRole('heading', { name: 'Join your company' }),
  ).toBeOnTheScreen();
});
