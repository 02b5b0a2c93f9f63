import { getStateDeadline, getSessionStatus } from '../utils/sessionStatus';
import useIsPastDeadline from './useIsPastDeadline';

/** The session's status, which also changes at a timeout or the end time while the server is silent. */
export default function useSessionStatus(session) {
  return getSessionStatus(
    session,
    useIsPastDeadline(getStateDeadline(session)),
  );
}
