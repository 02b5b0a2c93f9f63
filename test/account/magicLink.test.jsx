import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { advanceTime, renderApp, triggerEvent } from '../renderApp';
import { pressButton } from '../userActions';
import {
  createMagicLink,
  fillField,
  findMapTab,
  getLatestMagicLink,
  openLink,
} from './accountActions';

async function requestSignInLink() {
  const app = await renderApp({ isSignedIn: false });
  await fillField(app.user, 'E-mail address', ' Sanne@voorbeeld.nl');
  await pressButton(app.user, 'E-mail me a sign-in link');
  await screen.findByRole('heading', { name: 'Check your inbox' });
  return app;
}

test('requests a link without a password, in the current language', async () => {
  const { api } = await requestSignInLink();

  expect(api.getRequests('requestMagicLink')[0].body).toEqual({
    email: 'sanne@voorbeeld.nl',
    purpose: 'sign_in',
    locale: 'en',
  });
});

test('signs in when the link opens the running app', async () => {
  const { api, platform } = await requestSignInLink();

  await openLink(platform, getLatestMagicLink(api));

  expect(await findMapTab()).toBeOnTheScreen();
});

test.each([
  'https://api.ritpas.test/sign-in?code=valid-code',
  'ritpas://sign-in?code=valid-code',
])('signs in when %s launches the app', async url => {
  const api = createFakeApi();
  const platform = createFakePlatform();
  createMagicLink(api);
  platform.links.getInitialUrl.mockResolvedValue(url);

  await renderApp({ api, platform, isSignedIn: false });

  expect(await findMapTab()).toBeOnTheScreen();
  expect(api.getRequests('redeemMagicLink')).toHaveLength(1);
});

test('allows a resend after 30 seconds', async () => {
  const { api, user } = await requestSignInLink();
  expect(screen.getByRole('button', { name: /Send again in/ })).toBeDisabled();

  await advanceTime(30000);
  await pressButton(user, 'Send again');

  expect(api.getRequests('requestMagicLink')).toHaveLength(2);
  expect(
    await screen.findByRole('button', { name: 'Send again in 30 s' }),
  ).toBeDisabled();
});

test('leads from an expired link to a new one that signs in', async () => {
  const { api, platform, user } = await renderApp({ isSignedIn: false });
  await openLink(platform, 'ritpas://sign-in?code=expired-code');
  expect(
    screen.getByText('This link has expired or was already used.'),
  ).toBeOnTheScreen();

  await pressButton(user, 'Get a new link');
  await fillField(user, 'E-mail address', 'sanne@voorbeeld.nl');
  await pressButton(user, 'Send link');
  await openLink(platform, getLatestMagicLink(api));

  expect(await findMapTab()).toBeOnTheScreen();
});

test('retries a link that was opened offline', async () => {
  const { api, platform, user } = await renderApp({ isSignedIn: false });
  await triggerEvent(() => api.setOffline(true));
  await openLink(platform, createMagicLink(api));

  await triggerEvent(() => api.setOffline(false));
  await pressButton(user, 'Try again');

  expect(await findMapTab()).toBeOnTheScreen();
});

test('asks for a new password after a reset link', async () => {
  const { api, platform, user } = await renderApp({ isSignedIn: false });
  await fillField(user, 'E-mail address', 'sanne@voorbeeld.nl');
  await pressButton(user, 'Forgot password?');
  await pressButton(user, 'Send link');
  await openLink(platform, getLatestMagicLink(api));

  await fillField(user, 'New password', 'a longer sentence');
  await pressButton(user, 'Save password');

  expect(await findMapTab()).toBeOnTheScreen();
  expect(api.state.password).toBe('a longer sentence');
});

test('does not redeem a link that a signed-in user ignores', async () => {
  const { api, platform, user } = await renderApp();
  await openLink(platform, createMagicLink(api));

  await pressButton(user, 'Ignore the link');

  expect(await findMapTab()).toBeOnTheScreen();
  expect(api.getRequests('redeemMagicLink')).toEqual([]);
});

test('lets a signed-in user reset a forgotten password', async () => {
  const { api, platform, user } = await renderApp();
  await pressButton(user, 'Profile');
  await pressButton(user, 'Change password');
  await pressButton(user, 'Forgot password?');

  await openLink(platform, getLatestMagicLink(api));
  await pressButton(user, 'Use the link');

  expect(
    await screen.findByRole('heading', { name: 'Choose a new password' }),
  ).toBeOnTheScreen();
});

test('keeps a signed-in user signed in when the link has expired', async () => {
  const { api, platform, user } = await renderApp();
  await openLink(platform, 'ritpas://sign-in?code=expired-code');

  await pressButton(user, 'Use the link');

  expect(
    await screen.findByText('This link has expired or was already used.'),
  ).toBeOnTheScreen();
  expect(api.getRequests('signOut')).toEqual([]);
  expect(await platform.secureStorage.getTokens()).not.toBeNull();
});

test.each(['ritpas://sign-in', 'ritpas://sign-in?code=a&code=b'])(
  'ignores the malformed link %s',
  async url => {
    const { platform } = await renderApp({ isSignedIn: false });

    await openLink(platform, url);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  },
);
