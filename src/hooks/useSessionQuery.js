import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useGetSessionQuery } from '../api/generated/api';
import { pickLatestRevision, updateSessionQuery } from '../api/sessionsApi';
import useOpenSessions from './useOpenSessions';

/** Queries one session. The list of open sessions supplies it at once, also while offline. */
export default function useSessionQuery(sessionId) {
  const dispatch = useDispatch();
  const query = useGetSessionQuery({ sessionId });
  const listedSession = useOpenSessions()?.find(({ id }) => id === sessionId);

  // Polling updates only the list. Without this copy, an older state would return when the session leaves it.
  useEffect(() => {
    if (listedSession) {
      dispatch(updateSessionQuery(listedSession));
    }
  }, [listedSession, dispatch]);

  return {
    ...query,
    currentData: pickLatestRevision(query.currentData, listedSession),
  };
}
