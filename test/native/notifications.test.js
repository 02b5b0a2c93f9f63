import { Platform } from 'react-native';
import notifee, { AlarmType, TriggerType } from 'react-native-notify-kit';
import {
  notifications,
  registerNotificationHandlers,
} from '../../native/notifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const CONTENT = {
  id: 'reminder',
  title: 'Still parked?',
  body: 'Zone 33012',
  url: 'ritpas://sessions/1',
  channelName: 'Parking reminders',
};

afterEach(() => jest.clearAllMocks());

test('shows a notification that carries its URL', async () => {
  await notifications.showNotification(CONTENT);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'reminder',
    title: 'Still parked?',
    data: { url: 'ritpas://sessions/1' },
    android: { channelId: 'reminders', smallIcon: 'ic_notification' },
  });
});

test('names the Android channel in the language of the caller', async () => {
  await notifications.showNotification(CONTENT);

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'reminders',
    name: 'Parking reminders',
  });
});

test('schedules with an exact alarm that also fires in Doze mode', async () => {
  await notifications.scheduleNotification({
    ...CONTENT,
    timestamp: 1800000000000,
  });

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 1800000000000,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('starts a foreground service on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.startForegroundService(CONTENT);

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    ongoing: true,
  });
});

test('shows no service notification on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await notifications.startForegroundService(CONTENT);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('finishes the background task when the service stops', async () => {
  registerNotificationHandlers();
  const [runServiceTask] = notifee.registerForegroundService.mock.lastCall;
  const onFinished = jest.fn();
  runServiceTask().then(onFinished);

  await notifications.stopForegroundService();

  expect(onFinished).toHaveBeenCalled();
});
