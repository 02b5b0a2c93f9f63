import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildParkingNotification,
  getParkingNotificationId,
} from '../services/parkingNotifications';
import { createTaskQueue } from '../utils/taskQueue';
import useMissingPermission from './useMissingPermission';
import usePlatform from './usePlatform';

const LEAD_TIME_MS = 10 * 60 * 1000;

export const END_TIME_PERMISSIONS = ['notifications', 'exactAlarms'];

/**
 * Schedules a notification 10 minutes before the end time. `session` is the active parking
 * session, null without one, or undefined until that is known.
 */
export default function useEndTimeReminder(session) {
  const { notifications, crashReporter } = usePlatform();
  const { language } = useTranslation().i18n;
  const isKnown = session !== undefined;
  const endsAt = session?.endsAt;
  // A notification that was scheduled without a permission is scheduled again with it.
  const { missingName } = useMissingPermission(
    END_TIME_PERMISSIONS,
    Boolean(endsAt),
  );
  // The queue keeps a cancellation from overtaking the scheduling before it.
  const [enqueueTask] = useState(createTaskQueue);

  async function replaceNotification() {
    // Also removes a delivered notification, which names the previous end time.
    await notifications.cancelNotification(getParkingNotificationId('endTime'));
    const timestamp = endsAt ? Date.parse(endsAt) - LEAD_TIME_MS : 0;
    if (timestamp > Date.now()) {
      await notifications.scheduleNotification({
        ...buildParkingNotification('endTime', session),
        timestamp,
      });
    }
  }

  const updateNotification = useEffectEvent(() =>
    enqueueTask(replaceNotification).catch(crashReporter.captureException),
  );

  useEffect(() => {
    if (isKnown) {
      updateNotification();
    }
  }, [isKnown, session?.id, endsAt, language, missingName]);
}
