import { useGetSessionQuery } from '../api/generated/api';
import { pickLatestRevision } from '../api/sessionsApi';
import useOpenSessions from './useOpenSessions';

/** Queries one session. The list of open sessions supplies it at once, also while offline. */
export default function useSessionQuery(sessionId) {
  const query = useGetSessionQuery({ sessionId });
  const listedSession = useOpenSessions()?.find(({ id }) => id === sessionId);

  return {
    ...query,
    currentData: pickLatestRevision(query.currentData, listedSession),
  };
}
