import { useSelector } from 'react-redux';
import { useListSessionsQuery } from '../api/generated/api';
import { RECENT_SESSIONS_ARG } from '../api/sessionsApi';
import { selectSeenFailureIdByType } from '../store/slices/sessionAlertsSlice';
import { findLatestFailedStarts } from '../utils/sessionStatus';

/** Returns the starts that failed while the driver was not looking at the session. */
export default function useUnseenFailedStarts() {
  const seenIdByType = useSelector(selectSeenFailureIdByType);
  const { data } = useListSessionsQuery(RECENT_SESSIONS_ARG, {
    selectFromResult: result => ({ data: result.currentData }),
  });

  return findLatestFailedStarts(data?.items ?? []).filter(
    ({ id, type }) => id !== seenIdByType[type],
  );
}
