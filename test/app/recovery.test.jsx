import { screen } from '@testing-library/react-native';
import {
  createMagicLink,
  findMapTab,
  signInWithPassword,
} from '../account/accountActions';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

describe('a render error', () => {
  const renderError = new Error('Render failed');

  function createCrashingPlatform() {
    const platform = createFakePlatform();
    jest.spyOn(platform.map, 'MapView').mockImplementation(() => {
      throw renderError;
    });
    // React logs every error that a boundary catches.
    console.error.mockImplementation(() => {});
    return platform;
  }

  async function restartWithoutError({ platform, user }) {
    await screen.findByRole('heading', { name: 'Something went wrong' });
    platform.map.MapView.mockImplementation(() => null);
    await pressButton(user, 'Restart Ritpas');
  }

  test('is reported', async () => {
    const platform = createCrashingPlatform();

    await renderApp({ platform });

    expect(platform.crashReporter.captureException).toHaveBeenCalledWith(
      renderError,
    );
  });

  test('leads to a recovery screen that restarts the app', async () => {
    const app = await renderApp({ platform: createCrashingPlatform() });

    await restartWithoutError(app);

    expect(await findMapTab()).toBeOnTheScreen();
  });

  test('does not reopen the link that launched the app', async () => {
    const api = createFakeApi();
    const platform = createCrashingPlatform();
    platform.links.getInitialUrl.mockResolvedValue(createMagicLink(api));
    const app = await renderApp({ api, platform, isSignedIn: false });

    await restartWithoutError(app);

    expect(screen.queryByText('Continue with this link?')).toBeNull();
  });
});

describe('an unreadable keychain', () => {
  function createPlatform() {
    const platform = createFakePlatform();
    platform.crashReporter.captureException.mockImplementation(() => {});
    return platform;
  }

  test('does not sign the user out when it was only locked', async () => {
    const platform = createPlatform();
    platform.secureStorage.getTokens.mockRejectedValueOnce(
      new Error('E_AUTH_INTERACTION_NOT_ALLOWED'),
    );
    const { user } = await renderApp({ platform });

    await pressButton(user, 'Restart Ritpas');

    expect(await findMapTab()).toBeOnTheScreen();
  });

  test('allows a new sign-in when its tokens cannot be decrypted', async () => {
    const platform = createPlatform();
    platform.secureStorage.getTokens.mockRejectedValue(
      new Error('E_CRYPTO_FAILED'),
    );
    const { user } = await renderApp({ platform });

    await pressButton(user, 'Sign in again');
    await signInWithPassword(user);

    expect(await findMapTab()).toBeOnTheScreen();
  });
});

test('offers a retry when the account cannot be loaded', async () => {
  const api = createFakeApi();
  const stopRefusing = api.refuseOperation('getMe', {
    status: 500,
    code: 'internal_error',
  });
  const { user } = await renderApp({ api });
  stopRefusing();

  await pressButton(user, 'Try again');

  expect(await findMapTab()).toBeOnTheScreen();
});

test('the next launch completes an interrupted sign-out', async () => {
  const { platform, restartApp } = await renderApp();
  await platform.secureStorage.clearTokens();

  await restartApp();

  expect([...platform.controls.storedItems.keys()]).toEqual([
    'state:draftOwner',
  ]);
});
