import { screen } from '@testing-library/react-native';
import { findMapTab, openMyPolicy } from '../account/accountActions';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import {
  advanceTime,
  renderApp,
  setAppState,
  triggerEvent,
} from '../renderApp';

const STALE_MESSAGE = 'You are offline. This may be out of date.';

async function renderWithCachedPolicy() {
  const app = await renderApp();
  await openMyPolicy(app.user);
  await screen.findByText('€ 400 left');
  return app;
}

test('a cold start without a connection shows cached data, marked as such', async () => {
  const { api, user, restartApp } = await renderWithCachedPolicy();
  await triggerEvent(() => api.setOffline(true));

  await restartApp();
  await openMyPolicy(user);

  expect(await screen.findByText('€ 400 left')).toBeOnTheScreen();
  expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
});

test.each(['Transactions', 'Expenses', 'Card'])(
  'a cold start without a connection shows %s, although it was never opened',
  async name => {
    const { api, user, restartApp } = await renderApp();
    await triggerEvent(() => api.setOffline(true));

    await restartApp();
    await user.press(screen.getByRole('tab', { name }));
    await advanceTime(0);

    expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
    expect(screen.queryByText('No connection')).toBeNull();
  },
);

test('a warm start shows cached data until the reply replaces it', async () => {
  const { api, user, restartApp } = await renderWithCachedPolicy();
  api.state.policy.region = 'BENELUX';
  api.setLatency(10000);

  await restartApp();
  await openMyPolicy(user);

  expect(await screen.findByText('Europe')).toBeOnTheScreen();
  await advanceTime(10000);
  expect(screen.getByText('Benelux')).toBeOnTheScreen();
});

test('an unreachable server behaves like airplane mode', async () => {
  const { api } = await renderWithCachedPolicy();

  await triggerEvent(() => api.setReachable(false));

  expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
});

test('the app recovers by itself when the server is back', async () => {
  const { api } = await renderWithCachedPolicy();
  await triggerEvent(() => api.setReachable(false));
  api.state.policy.region = 'BENELUX';

  api.setReachable(true);
  await advanceTime(5000);

  expect(await screen.findByText('Benelux')).toBeOnTheScreen();
  expect(screen.queryByText(STALE_MESSAGE)).toBeNull();
});

test('the server is not probed in the background', async () => {
  const { api } = await renderApp();
  await triggerEvent(() => api.setReachable(false));
  await setAppState('background');

  api.setReachable(true);
  await advanceTime(60000);

  expect(api.getRequests('checkHealth')).toEqual([]);
});

test('cached data that the server now refuses is not shown', async () => {
  const { api, user, restartApp } = await renderWithCachedPolicy();
  api.refuseOperation('listBudgets', {
    status: 403,
    code: 'company_not_linked',
  });

  await restartApp();
  await openMyPolicy(user);

  expect(
    await screen.findByText("Enter your company's invite code first."),
  ).toBeOnTheScreen();
  expect(screen.queryByText('€ 400 left')).toBeNull();
});

test('the app starts when every stored value is corrupt', async () => {
  const { platform, restartApp } = await renderWithCachedPolicy();
  const { storedItems } = platform.controls;
  storedItems.forEach((value, key) => storedItems.set(key, '{"truncated'));

  await restartApp();

  expect(await findMapTab()).toBeOnTheScreen();
});

test.each([
  ['the disk is full', 'setItem'],
  ['storage is unreadable', 'getItem'],
])('the app works when %s', async (description, methodName) => {
  const platform = createFakePlatform();
  platform.keyValueStorage[methodName].mockRejectedValue(
    new Error('SQLITE_IOERR'),
  );
  platform.crashReporter.captureException.mockImplementation(() => {});

  const { user } = await renderApp({ platform });
  await openMyPolicy(user);

  expect(await screen.findByText('€ 400 left')).toBeOnTheScreen();
});
