import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

const REMINDER_CHANNEL = {
  id: 'reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const SERVICE_CHANNEL = {
  id: 'foreground-service',
  importance: AndroidImportance.LOW,
};
const SERVICE_OPTIONS = {
  asForegroundService: true,
  foregroundServiceTypes: [
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  ],
  ongoing: true,
  autoCancel: false,
};

const urlListeners = new Set();
let finishServiceTask = null;

/** Android keeps JavaScript's timers running in the background while this task is pending. */
function runServiceTask() {
  return new Promise(resolve => {
    finishServiceTask = resolve;
  });
}

async function handleNotificationEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    urlListeners.forEach(listener => listener(detail.notification.data.url));
  }
}

async function buildNotification(content, channel, androidOptions) {
  const { id, title, body, url, channelName } = content;
  await notifee.createChannel({ ...channel, name: channelName });
  return {
    id,
    title,
    body,
    data: { url },
    ios: { sound: 'default' },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...androidOptions,
    },
  };
}

/** Call once, outside React: Android delivers events while no activity exists. */
export function registerNotificationHandlers() {
  notifee.registerForegroundService(runServiceTask);
  notifee.onBackgroundEvent(handleNotificationEvent);
  notifee.onForegroundEvent(handleNotificationEvent);
}

export function subscribeToNotificationUrls(listener) {
  urlListeners.add(listener);
  return () => urlListeners.delete(listener);
}

export async function getInitialNotificationUrl() {
  const event = await notifee.getInitialNotification();
  return event?.notification.data.url ?? null;
}

export const notifications = {
  async showNotification(content) {
    await notifee.displayNotification(
      await buildNotification(content, REMINDER_CHANNEL),
    );
  },

  /** timestamp is in epoch milliseconds and must be in the future. */
  async scheduleNotification({ timestamp, ...content }) {
    await notifee.createTriggerNotification(
      await buildNotification(content, REMINDER_CHANNEL),
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // Without the exactAlarms permission, the library sets an alarm that can be an hour late.
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancelNotification: id => notifee.cancelNotification(id),

  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  /** Android crashes unless the app is visible and has the location permission. */
  async startForegroundService(content) {
    if (Platform.OS === 'android') {
      await notifee.displayNotification(
        await buildNotification(
          { ...content, id: SERVICE_CHANNEL.id },
          SERVICE_CHANNEL,
          SERVICE_OPTIONS,
        ),
      );
    }
  },

  async stopForegroundService() {
    finishServiceTask?.();
    await notifee.stopForegroundService();
  },
};
