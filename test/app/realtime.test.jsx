import { screen } from '@testing-library/react-native';
import { openMyPolicy } from '../account/accountActions';
import { revokeTokens } from '../fakeApi/accountRoutes';
import {
  advanceTime,
  renderApp,
  setAppState,
  triggerEvent,
} from '../renderApp';

async function renderMyPolicy() {
  const { api, user } = await renderApp();
  await openMyPolicy(user);
  return api;
}

test('a policy change reaches the open screen', async () => {
  const api = await renderMyPolicy();
  api.state.policy.region = 'BENELUX';

  await triggerEvent(() => api.emit('invalidate', { tags: ['Policy'] }));

  expect(screen.getByText('Benelux')).toBeOnTheScreen();
});

test('the socket is open only in the foreground', async () => {
  const { api } = await renderApp();

  await setAppState('background');
  expect(api.countSocketConnections()).toBe(0);

  await setAppState('active');
  expect(api.countSocketConnections()).toBe(1);
});

test('resuming refetches what changed in the background', async () => {
  const api = await renderMyPolicy();
  await setAppState('background');
  api.state.policy.region = 'BENELUX';

  await setAppState('active');

  expect(screen.getByText('Benelux')).toBeOnTheScreen();
});

test('reconnecting refetches what changed while the socket was down', async () => {
  const api = await renderMyPolicy();
  await triggerEvent(() => api.setSocketAvailable(false));
  api.state.policy.region = 'BENELUX';

  await triggerEvent(() => api.setSocketAvailable(true));

  expect(screen.getByText('Benelux')).toBeOnTheScreen();
});

test('the socket reconnects with a new token after its token expired', async () => {
  const { api } = await renderApp();
  api.state.accessToken = 'rotated';

  await triggerEvent(api.disconnectSockets);
  await advanceTime(1000);

  expect(api.countSocketConnections()).toBe(1);
});

test('a deactivation signs the open app out at once', async () => {
  const { api } = await renderApp();
  revokeTokens(api.state);

  await triggerEvent(api.disconnectSockets);

  expect(
    screen.getByText('You have been signed out. Sign in again to continue.'),
  ).toBeOnTheScreen();
});
