import { useListSessionsQuery } from '../api/generated/api';
import { OPEN_SESSIONS_ARG } from '../api/sessionsApi';
import { SIZE } from '../config/theme';
import useUnseenFailedStarts from './useUnseenFailedStarts';

export const SESSION_BAR_HEIGHT = 60;
export const SESSION_BAR_GAP = 8;

/** Returns the bottom padding that keeps a tab screen's content clear of the session bars. */
export default function useSessionBarInset() {
  // Selecting only the count keeps meter updates from re-rendering the tab screen.
  const { openCount } = useListSessionsQuery(OPEN_SESSIONS_ARG, {
    selectFromResult: ({ currentData }) => ({
      openCount: currentData?.items.length ?? 0,
    }),
  });
  const barCount = openCount + useUnseenFailedStarts().length;

  return (
    SIZE.tabBarClearance + barCount * (SESSION_BAR_HEIGHT + SESSION_BAR_GAP)
  );
}
