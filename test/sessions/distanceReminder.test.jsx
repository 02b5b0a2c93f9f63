import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { endSession } from '../fakeApi/sessionsRoutes';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import {
  advanceTime,
  renderApp,
  setAppState,
  triggerEvent,
} from '../renderApp';
import { pressButton } from '../userActions';
import { addSession, listNotifications, renderSession } from './sessionActions';

const METERS_PER_LATITUDE_DEGREE = 111195;
const NORTHERN_BOUNDARY = { lat: 52.1, lon: 5.125 };

const isWatchingInBackground = platform =>
  platform.controls.getWatchers().some(({ inBackground }) => inBackground);

const moveNorth = (
  platform,
  meters,
  { origin = NORTHERN_BOUNDARY, accuracyMeters = 5 } = {},
) =>
  triggerEvent(() =>
    platform.controls.setPosition({
      lat: origin.lat + meters / METERS_PER_LATITUDE_DEGREE,
      lon: origin.lon,
      accuracyMeters,
    }),
  );

/** Launches the app with an active parking session and sends it to the background. */
async function parkAndLeaveApp({
  bgLocation = true,
  permissionStatuses,
  changeSession,
} = {}) {
  const api = createFakeApi();
  const platform = createFakePlatform();
  const session = addSession(api, 'park');
  changeSession?.(session);
  api.state.user.bgLocation = bgLocation;
  Object.assign(platform.controls.permissionStatuses, permissionStatuses);
  const app = await renderApp({ api, platform });
  await setAppState('background');
  return { ...app, session };
}

test('does not remind at 499 m from the boundary', async () => {
  const { platform } = await parkAndLeaveApp();

  await moveNorth(platform, 499);

  expect(listNotifications(platform)).toEqual([]);
});

test('reminds at 501 m from the boundary', async () => {
  const { platform } = await parkAndLeaveApp();

  await moveNorth(platform, 501);

  expect(listNotifications(platform)).toMatchObject([
    { title: 'Still parked in zone 33012?' },
  ]);
});

test('measures from the point of a zone without a boundary', async () => {
  const { platform, session } = await parkAndLeaveApp({
    changeSession: ({ location }) =>
      Object.assign(location, { boundary: null }),
  });

  await moveNorth(platform, 501, { origin: session.location });

  expect(listNotifications(platform)).toHaveLength(1);
});

test('ignores a coarse position that may be within 500 m', async () => {
  const { platform } = await parkAndLeaveApp();

  await moveNorth(platform, 900, { accuracyMeters: 1400 });

  expect(listNotifications(platform)).toEqual([]);
});

test.each([
  ['the toggle off', { bgLocation: false }],
  [
    'the background permission denied',
    { permissionStatuses: { backgroundLocation: 'denied' } },
  ],
  [
    'notifications blocked',
    { permissionStatuses: { notifications: 'blocked' } },
  ],
])('neither watches nor reminds with %s', async (description, options) => {
  const { platform } = await parkAndLeaveApp(options);

  await moveNorth(platform, 2000);

  expect(platform.notifications.startForegroundService).not.toHaveBeenCalled();
  expect(isWatchingInBackground(platform)).toBe(false);
  expect(listNotifications(platform)).toEqual([]);
});

test('reminds once per session, also after a restart', async () => {
  const { platform, restartApp } = await parkAndLeaveApp();
  await moveNorth(platform, 600);

  await setAppState('active');
  await restartApp();
  await moveNorth(platform, 700);

  expect(platform.notifications.showNotification).toHaveBeenCalledTimes(1);
});

test('opens the session when the reminder is tapped', async () => {
  const { platform } = await parkAndLeaveApp();
  await moveNorth(platform, 600);

  await setAppState('active');
  await triggerEvent(() =>
    platform.controls.openLink(listNotifications(platform)[0].url),
  );

  expect(screen.getByRole('heading', { name: 'Parking' })).toBeOnTheScreen();
});

test('starts the foreground service once, also across a resume', async () => {
  const { platform } = await parkAndLeaveApp();

  await setAppState('active');

  expect(platform.notifications.startForegroundService).toHaveBeenCalledTimes(
    1,
  );
});

test('stops the watch and the foreground service when parking ends', async () => {
  const { api, platform, session } = await parkAndLeaveApp();
  await setAppState('active');

  await triggerEvent(() => endSession(api, session, 435));

  expect(isWatchingInBackground(platform)).toBe(false);
  expect(platform.notifications.stopForegroundService).toHaveBeenCalled();
});

test('stops watching at the end time without hearing from the server', async () => {
  const { platform } = await parkAndLeaveApp({
    changeSession: session =>
      Object.assign(session, { endsAt: '2027-01-10T08:42:00Z' }),
  });

  await advanceTime(60000);

  expect(isWatchingInBackground(platform)).toBe(false);
});

test('starts watching on return from the settings where the permission was granted', async () => {
  const { platform } = await parkAndLeaveApp({
    permissionStatuses: { backgroundLocation: 'blocked' },
  });

  platform.controls.permissionStatuses.backgroundLocation = 'granted';
  await setAppState('active');

  expect(isWatchingInBackground(platform)).toBe(true);
});

test('starts watching when the permission is granted in a system dialog', async () => {
  const { platform } = await parkAndLeaveApp({
    permissionStatuses: { backgroundLocation: 'denied' },
  });
  await setAppState('active');

  await setAppState('inactive');
  platform.controls.permissionStatuses.backgroundLocation = 'granted';
  await setAppState('active');

  expect(isWatchingInBackground(platform)).toBe(true);
});

test('does not remind after the end time while timers are paused', async () => {
  const { platform } = await parkAndLeaveApp({
    changeSession: session =>
      Object.assign(session, { endsAt: '2027-01-10T08:42:00Z' }),
  });
  jest.setSystemTime(new Date('2027-01-10T09:00:00Z'));

  await moveNorth(platform, 600);

  expect(listNotifications(platform)).toEqual([]);
});

test('does not remind of a session that was stopped on another phone', async () => {
  const { api, platform, session } = await parkAndLeaveApp();
  endSession(api, session, 435);

  await moveNorth(platform, 600);

  expect(listNotifications(platform)).toEqual([]);
});

test('reminds without a connection', async () => {
  const { api, platform } = await parkAndLeaveApp();
  await triggerEvent(() => api.setOffline(true));

  await moveNorth(platform, 600);

  expect(listNotifications(platform)).toHaveLength(1);
});

test('can be turned on from the running session', async () => {
  const { platform, user } = await renderSession('park');

  await pressButton(user, 'Turn on');
  await pressButton(user, 'Continue');

  expect(screen.getByText(/We will remind you if you move/)).toBeOnTheScreen();
  expect(isWatchingInBackground(platform)).toBe(true);
});
