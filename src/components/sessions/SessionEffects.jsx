import useClosedSessionNotice from '../../hooks/useClosedSessionNotice';
import useDistanceReminder from '../../hooks/useDistanceReminder';
import useEndTimeReminder from '../../hooks/useEndTimeReminder';
import useOpenSessions from '../../hooks/useOpenSessions';
import useSessionUpdates from '../../hooks/useSessionUpdates';

const findActiveParking = sessions =>
  sessions.find(({ type, state }) => type === 'park' && state === 'active') ??
  null;

/** The work for open sessions that belongs to no screen. */
export default function SessionEffects() {
  const openSessions = useOpenSessions();
  const parkingSession = openSessions && findActiveParking(openSessions);

  useSessionUpdates(openSessions);
  useClosedSessionNotice(openSessions);
  useDistanceReminder(parkingSession);
  useEndTimeReminder(parkingSession);

  return null;
}
