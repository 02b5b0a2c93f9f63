import { getCommandDeadline, getSessionStatus } from '../utils/sessionStatus';
import useIsPastDeadline from './useIsPastDeadline';

/** The session's status, including the app's own timeout of a pending start or stop. */
export default function useSessionStatus(session) {
  return getSessionStatus(
    session,
    useIsPastDeadline(getCommandDeadline(session)),
  );
}
