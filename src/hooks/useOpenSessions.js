import { useListSessionsQuery } from '../api/generated/api';
import { OPEN_SESSIONS_ARG } from '../api/sessionsApi';

const selectItems = ({ currentData }) => ({ items: currentData?.items });

/** Returns the sessions that have not ended, or undefined until they are known. */
export default function useOpenSessions() {
  return useListSessionsQuery(OPEN_SESSIONS_ARG, {
    selectFromResult: selectItems,
  }).items;
}
