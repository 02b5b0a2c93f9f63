import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  buildParkingNotification,
  getParkingNotificationId,
} from '../services/parkingNotifications';
import {
  distanceReminderShown,
  selectRemindedSessionId,
} from '../store/slices/sessionAlertsSlice';
import { getLocationDistanceMeters } from '../utils/mapGeometry';
import useCurrentUser from './useCurrentUser';
import useIsAppActive from './useIsAppActive';
import useIsPastDeadline from './useIsPastDeadline';
import usePlatform from './usePlatform';

const REMINDER_DISTANCE_METERS = 500;
const MAX_PRECISE_ACCURACY_METERS = 100;

/** A coarse position, such as a cell tower fix indoors, counts only if its whole error circle is too far. */
function isBeyondReminderDistance(position, zone) {
  const { accuracyMeters } = position;
  const marginMeters =
    accuracyMeters > MAX_PRECISE_ACCURACY_METERS ? accuracyMeters : 0;
  return (
    getLocationDistanceMeters(position, zone) - marginMeters >
    REMINDER_DISTANCE_METERS
  );
}

/** Turns true only in the foreground, the one state in which Android may start the service. */
function useMayWatchPosition(isNeeded) {
  const { permissions, crashReporter } = usePlatform();
  const isAppActive = useIsAppActive();
  const [isGranted, setIsGranted] = useState(false);

  useEffect(() => {
    if (!isNeeded) {
      setIsGranted(false);
    } else if (isAppActive) {
      Promise.all(
        ['backgroundLocation', 'notifications'].map(name =>
          permissions.getStatus(name),
        ),
      )
        .then(statuses =>
          setIsGranted(statuses.every(status => status === 'granted')),
        )
        .catch(crashReporter.captureException);
    }
  }, [isNeeded, isAppActive, permissions, crashReporter]);

  return isNeeded && isGranted;
}

/**
 * Notifies the driver once per session when they are more than 500 m from the zone. The position
 * never leaves the phone. `session` is the active parking session, null without one, or undefined
 * until that is known.
 */
export default function useDistanceReminder(session) {
  const dispatch = useDispatch();
  const { geolocation, notifications, crashReporter } = usePlatform();
  const { bgLocation } = useCurrentUser();
  const remindedSessionId = useSelector(selectRemindedSessionId);
  // In the background the app does not hear that the server has stopped the session.
  const isPastEndTime = useIsPastDeadline(
    session?.endsAt ? Date.parse(session.endsAt) : null,
  );
  const shouldWatch = useMayWatchPosition(
    Boolean(session) &&
      session.id !== remindedSessionId &&
      bgLocation &&
      !isPastEndTime,
  );

  const handlePosition = useEffectEvent(position => {
    if (isBeyondReminderDistance(position, session.location)) {
      dispatch(distanceReminderShown(session.id));
      notifications
        .showNotification(buildParkingNotification('distance', session))
        .catch(crashReporter.captureException);
    }
  });
  const startService = useEffectEvent(() =>
    notifications.startForegroundService(
      buildParkingNotification('service', session),
    ),
  );

  useEffect(() => {
    if (!shouldWatch) {
      return undefined;
    }
    const serviceStart = startService().catch(crashReporter.captureException);
    const stopWatching = geolocation.watchPosition({
      inBackground: true,
      onPosition: position => handlePosition(position),
    });
    return () => {
      stopWatching();
      serviceStart
        .then(notifications.stopForegroundService)
        .catch(crashReporter.captureException);
    };
  }, [shouldWatch, geolocation, notifications, crashReporter]);

  useEffect(() => {
    if (session === null) {
      notifications
        .cancelNotification(getParkingNotificationId('distance'))
        .catch(crashReporter.captureException);
    }
  }, [session, notifications, crashReporter]);
}
