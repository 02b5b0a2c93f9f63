import { useMemo } from 'react';
import {
  COMMAND_TIMEOUT_MS,
  getSessionStatus,
  getStateDeadline,
  isPendingState,
} from '../utils/sessionStatus';
import useIsAppActive from './useIsAppActive';
import useIsOnline from './useIsOnline';
import useIsPastDeadline from './useIsPastDeadline';

/** The session's status, which also changes at a timeout or the end time while the server is silent. */
export default function useSessionStatus(session) {
  const isAppActive = useIsAppActive();
  const isAwaitingServer = useIsOnline() && isPendingState(session.state);
  const stateDeadlineMs = getStateDeadline(session);

  // Online, the server reports its own timeout. The app's timeout then counts from now, so that
  // neither a wrong phone clock nor a state from before a resume shows a false failure.
  const deadlineMs = useMemo(() => {
    if (!isAwaitingServer) {
      return stateDeadlineMs;
    }
    return isAppActive ? Date.now() + COMMAND_TIMEOUT_MS : null;
  }, [isAwaitingServer, isAppActive, stateDeadlineMs]);

  return getSessionStatus(session, useIsPastDeadline(deadlineMs));
}
