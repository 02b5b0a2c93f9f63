import { useListSessionsQuery } from '../api/generated/api';
import { OPEN_SESSIONS_ARG } from '../api/sessionsApi';
import { SIZE } from '../config/theme';
import useUnseenFailedStarts from './useUnseenFailedStarts';

export const SESSION_BAR_ROW_HEIGHT = 60;
const SESSION_BAR_MARGIN = 8;

/** Returns the bottom padding that keeps a tab screen's content clear of the session bar. */
export default function useSessionBarInset() {
  // Selecting only the count keeps meter updates from re-rendering the tab screen.
  const { openCount } = useListSessionsQuery(OPEN_SESSIONS_ARG, {
    selectFromResult: ({ currentData }) => ({
      openCount: currentData?.items.length ?? 0,
    }),
  });
  const rowCount = openCount + useUnseenFailedStarts().length;
  const barHeight = rowCount * SESSION_BAR_ROW_HEIGHT;

  return (
    SIZE.tabBarClearance + (rowCount > 0 ? barHeight + SESSION_BAR_MARGIN : 0)
  );
}
