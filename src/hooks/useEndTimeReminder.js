import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildParkingNotification,
  getParkingNotificationId,
} from '../services/parkingNotifications';
import usePlatform from './usePlatform';

const LEAD_TIME_MS = 10 * 60 * 1000;

/**
 * Schedules a notification 10 minutes before the end time. `session` is the active parking
 * session, null without one, or undefined until that is known.
 */
export default function useEndTimeReminder(session) {
  const { notifications, crashReporter } = usePlatform();
  const { language } = useTranslation().i18n;

  useEffect(() => {
    if (session === undefined) {
      return;
    }
    const timestamp = session?.endsAt
      ? Date.parse(session.endsAt) - LEAD_TIME_MS
      : 0;
    const update =
      timestamp > Date.now()
        ? notifications.scheduleNotification({
            ...buildParkingNotification('endTime', session),
            timestamp,
          })
        : notifications.cancelNotification(getParkingNotificationId('endTime'));
    update.catch(crashReporter.captureException);
  }, [session, language, notifications, crashReporter]);
}
