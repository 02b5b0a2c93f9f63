import { useEffect, useEffectEvent } from 'react';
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
  const isKnown = session !== undefined;

  const updateNotification = useEffectEvent(() => {
    const timestamp = session?.endsAt
      ? Date.parse(session.endsAt) - LEAD_TIME_MS
      : 0;
    return timestamp > Date.now()
      ? notifications.scheduleNotification({
          ...buildParkingNotification('endTime', session),
          timestamp,
        })
      : notifications.cancelNotification(getParkingNotificationId('endTime'));
  });

  useEffect(() => {
    if (isKnown) {
      updateNotification().catch(crashReporter.captureException);
    }
  }, [isKnown, session?.id, session?.endsAt, language, crashReporter]);
}
