import { useEffect, useEffectEvent } from 'react';
import {
  buildParkingNotification,
  getParkingNotificationId,
} from '../services/parkingNotifications';
import useIsAppActive from './useIsAppActive';
import usePlatform from './usePlatform';

/** Notifies a driver who leaves the app during `startingSession`, because its failure would go unseen. */
export default function useUnconfirmedStartReminder(startingSession) {
  const { notifications, crashReporter } = usePlatform();
  const isAppActive = useIsAppActive();

  const updateNotification = useEffectEvent(async () => {
    if (isAppActive) {
      await notifications.cancelNotification(
        getParkingNotificationId('unconfirmed'),
      );
    } else if (startingSession) {
      await notifications.showNotification(
        buildParkingNotification('unconfirmed', startingSession),
      );
    }
  });

  useEffect(() => {
    updateNotification().catch(crashReporter.captureException);
  }, [isAppActive, startingSession?.id, crashReporter]);
}
