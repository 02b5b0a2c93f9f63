import { screen } from '@testing-library/react-native';
import { pressControl } from '../map/mapActions';
import { advanceTime, triggerEvent } from '../renderApp';
import {
  listStartBodies,
  pressButton,
  renderSession,
  renderStartPanel,
} from './sessionActions';

const ENDS_AT = '2027-01-10T10:00:00Z';

const listNotifications = platform => [
  ...platform.controls.notifications.values(),
];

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

test('shows why an extension was refused', async () => {
  const { api, user } = await renderSession('park', { endsAt: ENDS_AT });
  api.refuse('setSessionEndTime', { status: 422, code: 'session_not_active' });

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
