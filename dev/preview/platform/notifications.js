import { getDeviceState, updateDeviceState } from '../device/deviceState';

const timersById = new Map();

async function cancelNotification(id) {
  clearTimeout(timersById.get(id));
  timersById.delete(id);
  updateDeviceState({
    notifications: getDeviceState().notifications.filter(
      notification => notification.id !== id,
    ),
  });
}

async function showNotification(notification) {
  await cancelNotification(notification.id);
  updateDeviceState({
    notifications: [...getDeviceState().notifications, notification],
  });
}

export const notifications = {
  showNotification,
  cancelNotification,
  async scheduleNotification({ timestamp, ...notification }) {
    clearTimeout(timersById.get(notification.id));
    timersById.set(
      notification.id,
      setTimeout(() => showNotification(notification), timestamp - Date.now()),
    );
  },
  async cancelAllNotifications() {
    timersById.forEach(timer => clearTimeout(timer));
    timersById.clear();
    updateDeviceState({ notifications: [] });
  },
  startForegroundService: async foregroundService =>
    updateDeviceState({ foregroundService }),
  stopForegroundService: async () =>
    updateDeviceState({ foregroundService: null }),
};
