import useClosedSessionNotice from '../../hooks/useClosedSessionNotice';
import useDistanceReminder from '../../hooks/useDistanceReminder';
import useEndTimeReminder from '../../hooks/useEndTimeReminder';
import useOpenSessions from '../../hooks/useOpenSessions';
import useSessionUpdates from '../../hooks/useSessionUpdates';
import useUnconfirmedStartReminder from '../../hooks/useUnconfirmedStartReminder';
import { findParkingSession } from '../../utils/sessionStatus';

/** The work for open sessions that belongs to no screen. */
export default function SessionEffects() {
  const openSessions = useOpenSessions();
  const parkingSession = findParkingSession(openSessions, 'active');

  useSessionUpdates(openSessions);
  useClosedSessionNotice(openSessions);
  useUnconfirmedStartReminder(findParkingSession(openSessions, 'starting'));
  useDistanceReminder(parkingSession);
  useEndTimeReminder(parkingSession);

  return null;
}
