import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { advanceTime, setAppState, triggerEvent } from '../renderApp';
import { pressButton, pressControl } from '../userActions';
import {
  listNotifications,
  listStartBodies,
  renderSession,
  renderStartPanel,
} from './sessionActions';

const ENDS_AT = '2027-01-10T10:00:00Z';

function renderWithoutPermission(name, status) {
  const platform = createFakePlatform();
  platform.controls.permissionStatuses[name] = status;
  return renderSession('park', { endsAt: ENDS_AT }, { platform });
}

async function changeEndTime(user, presetName) {
  await pressButton(user, 'Extend');
  await pressControl(user, 'radio', presetName);
  await pressButton(user, 'Save');
}

test.each([
  ['Off', null],
  ['2 h', '2027-01-10T10:41:00.000Z'],
  ['At 23:00', '2027-01-10T22:00:00Z'],
])(
  'starts with the preset "%s" as endsAt=%s',
  async (presetName, expectedEndsAt) => {
    const { api, user } = await renderStartPanel('park');

    await pressControl(user, 'radio', presetName);
    await pressButton(user, 'Start parking');

    expect(listStartBodies(api)).toMatchObject([{ endsAt: expectedEndsAt }]);
  },
);

test('moves the end time in steps of 15 minutes', async () => {
  const { user } = await renderStartPanel('park');
  await pressControl(user, 'radio', '1 h');

  await pressButton(user, '15 minutes later');

  expect(screen.getByText('10:56')).toBeOnTheScreen();
});

test('asks for the notification permission when an end time is chosen', async () => {
  const { platform, user } = await renderStartPanel('park');

  await pressControl(user, 'radio', '1 h');

  expect(platform.permissions.requestPermission).toHaveBeenCalledWith(
    'notifications',
  );
});

test('schedules a notification 10 minutes before the end time', async () => {
  const { platform, session } = await renderSession('park', {
    endsAt: ENDS_AT,
  });

  expect(listNotifications(platform)).toMatchObject([
    {
      title: 'Parking stops at 11:00',
      timestamp: Date.parse('2027-01-10T09:50:00Z'),
      url: `ritpas://sessions/${session.id}`,
    },
  ]);
});

test('extends from the current end time', async () => {
  const { user } = await renderSession('park', { endsAt: ENDS_AT });

  await changeEndTime(user, '+30 min');

  expect(screen.getByText('Today 11:30')).toBeOnTheScreen();
});

test('moves the notification with the end time', async () => {
  const { platform, user } = await renderSession('park', { endsAt: ENDS_AT });

  await changeEndTime(user, '+1 h');

  expect(listNotifications(platform)).toMatchObject([
    { timestamp: Date.parse('2027-01-10T10:50:00Z') },
  ]);
});

test('cancels the notification when the end time is removed', async () => {
  const { platform, user } = await renderSession('park', { endsAt: ENDS_AT });

  await changeEndTime(user, 'Off');

  expect(listNotifications(platform)).toEqual([]);
});

test('cancels the notification when parking is stopped', async () => {
  const { platform, user } = await renderSession('park', { endsAt: ENDS_AT });

  await pressButton(user, 'Stop parking');

  expect(listNotifications(platform)).toEqual([]);
});

test('cancels a notification that was still being scheduled', async () => {
  const platform = createFakePlatform();
  platform.notifications.scheduleNotification.mockImplementation(
    async notification => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      platform.controls.notifications.set(notification.id, notification);
    },
  );
  const { user } = await renderSession(
    'park',
    { endsAt: ENDS_AT },
    { platform },
  );

  await pressButton(user, 'Stop parking');
  await advanceTime(3000);

  expect(listNotifications(platform)).toEqual([]);
});

test.each([
  ['notifications', /Notifications are off/],
  ['exactAlarms', /may come too late/],
])('warns when the %s permission is missing', async (name, expectedNotice) => {
  await renderWithoutPermission(name, 'denied');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedNotice);
});

test('removes the warning once the permission is granted', async () => {
  const { user } = await renderWithoutPermission('notifications', 'denied');

  await pressButton(user, 'Allow');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('opens the settings for blocked notifications', async () => {
  const { platform, user } = await renderWithoutPermission(
    'notifications',
    'blocked',
  );

  await pressButton(user, 'Allow');

  expect(platform.permissions.openSettings).toHaveBeenCalled();
});

test('schedules the notification again after a permission was granted in the settings', async () => {
  const { platform } = await renderWithoutPermission(
    'notifications',
    'blocked',
  );
  await setAppState('background');
  platform.controls.notifications.clear();

  platform.controls.permissionStatuses.notifications = 'granted';
  await setAppState('active');

  expect(listNotifications(platform)).toHaveLength(1);
});

test('shows why an extension was refused', async () => {
  const { api, user } = await renderSession('park', { endsAt: ENDS_AT });
  api.refuseOperation('setSessionEndTime', {
    status: 422,
    code: 'session_not_active',
  });

  await changeEndTime(user, '+1 h');

  expect(screen.getByRole('alert')).toHaveTextContent(/no longer running/);
});

test('says that parking has ended when the end time passes while offline', async () => {
  const { api } = await renderSession('park', {
    endsAt: '2027-01-10T08:41:10Z',
  });
  await triggerEvent(() => api.setOffline(true));

  await advanceTime(10000);

  expect(screen.getByText(/Your parking time has ended/)).toBeOnTheScreen();
});
