import { useDispatch } from 'react-redux';
import { api } from '../api/generated/api';
import { cacheSession, OPEN_SESSIONS_ARG } from '../api/sessionsApi';
import useIsAppActive from './useIsAppActive';
import useIsOnline from './useIsOnline';
import useIsSocketConnected from './useIsSocketConnected';
import useSessionEvent from './useSessionEvent';

const POLLING_INTERVAL_MS = 5000;

/**
 * Keeps `openSessions` current from the socket. Polls while that is disconnected, and during a start
 * or a stop, when one lost push would show a failure that did not happen.
 */
export default function useSessionUpdates(openSessions) {
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const isSocketConnected = useIsSocketConnected();
  const shouldPoll =
    isAppActive &&
    isOnline &&
    openSessions?.some(({ state }) => !isSocketConnected || state !== 'active');

  useSessionEvent(session => dispatch(cacheSession(session)));
  api.endpoints.listSessions.useQuerySubscription(OPEN_SESSIONS_ARG, {
    pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0,
  });
}
