import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  buildParkingNotification,
  getParkingNotificationId,
  showDistanceReminder,
} from '../services/parkingNotifications';
import { selectRemindedSessionId } from '../store/slices/sessionAlertsSlice';
import { getLocationDistanceMeters } from '../utils/mapGeometry';
import useCurrentUser from './useCurrentUser';
import useIsPastDeadline from './useIsPastDeadline';
import useMissingPermission from './useMissingPermission';
import usePlatform from './usePlatform';

const REMINDER_DISTANCE_METERS = 500;
const MAX_PRECISE_ACCURACY_METERS = 100;
const REQUIRED_PERMISSIONS = ['backgroundLocation', 'notifications'];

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
  const isReminded = session?.id === remindedSessionId;
  const isNeeded =
    Boolean(session) && bgLocation && !isReminded && !isPastEndTime;
  // The permissions are read in the foreground, the one state in which Android may start the service.
  const { missingName } = useMissingPermission(REQUIRED_PERMISSIONS, isNeeded);
  const watchedSessionId = isNeeded && missingName === null ? session.id : null;
  const isReminderStale = session !== undefined && !isReminded;

  const handlePosition = useEffectEvent(position => {
    if (session && isBeyondReminderDistance(position, session.location)) {
      dispatch(showDistanceReminder(session.id)).catch(
        crashReporter.captureException,
      );
    }
  });
  const startService = useEffectEvent(() =>
    notifications.startForegroundService(
      buildParkingNotification('service', session),
    ),
  );

  useEffect(() => {
    if (!watchedSessionId) {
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
  }, [watchedSessionId, geolocation, notifications, crashReporter]);

  useEffect(() => {
    if (isReminderStale) {
      notifications
        .cancelNotification(getParkingNotificationId('distance'))
        .catch(crashReporter.captureException);
    }
  }, [isReminderStale, notifications, crashReporter]);
}
