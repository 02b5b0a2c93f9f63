import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { renderApp, triggerEvent } from '../renderApp';
import { pressButton } from '../userActions';
import { fillField, findMapTab, signInWithPassword } from './accountActions';

test('signs in with an address that has capitals and a trailing space', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await signInWithPassword(user, 'Sanne@Voorbeeld.nl ');

  expect(await findMapTab()).toBeOnTheScreen();
});

test('keeps the tokens in the keychain only', async () => {
  const { api, platform, user } = await renderApp({ isSignedIn: false });

  await signInWithPassword(user);
  await findMapTab();

  const { accessToken, refreshTokens } = api.state;
  expect(await platform.secureStorage.getTokens()).toEqual({
    accessToken,
    refreshToken: refreshTokens[0],
  });
  expect([...platform.controls.storedItems.values()].join()).not.toMatch(
    new RegExp(`${accessToken}|${refreshTokens[0]}`),
  );
});

test('says why a wrong password was refused', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await signInWithPassword(user, 'sanne@voorbeeld.nl', 'wrong');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The e-mail address or password is incorrect.',
  );
});

test('shows each validation error beside its field and sends nothing', async () => {
  const { api, user } = await renderApp({ isSignedIn: false });

  await signInWithPassword(user, 'sanne@voorbeeld', '');

  expect(
    screen.getByText('Enter an address such as name@company.nl.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(api.getRequests('signIn')).toEqual([]);
});

test('says when to retry after too many attempts', async () => {
  const { api, user } = await renderApp({ isSignedIn: false });
  api.refuseOperation('signIn', {
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 541,
  });

  await signInWithPassword(user);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Too many attempts. Try again in 10 minutes.',
  );
});

test('sends one request when the return key is pressed twice', async () => {
  const { api, user } = await renderApp({ isSignedIn: false });
  await fillField(user, 'E-mail address', 'sanne@voorbeeld.nl');
  await fillField(user, 'Password', 'correct horse');

  await triggerEvent(() => {
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  });

  expect(api.getRequests('signIn')).toHaveLength(1);
});

test('reveals the password on request', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await pressButton(user, 'Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('disables signing in while offline, with the reason', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await triggerEvent(() => api.setOffline(true));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(/You are offline/);
});

test("starts in the phone's language", async () => {
  const platform = createFakePlatform();
  platform.getDeviceLanguage.mockReturnValue('nl');

  await renderApp({ platform, isSignedIn: false });

  expect(screen.getByRole('button', { name: 'Inloggen' })).toBeOnTheScreen();
});

test('switches the language before signing in', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await pressButton(user, 'Nederlands');

  expect(screen.getByRole('button', { name: 'Inloggen' })).toBeOnTheScreen();
});
