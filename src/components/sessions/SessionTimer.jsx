import useNow from '../../hooks/useNow';
import { formatTimer } from '../../utils/durations';
import { getElapsedSeconds } from '../../utils/sessionEstimates';

/** Text content that re-renders alone on each tick. */
export default function SessionTimer({ session, formatSeconds = formatTimer }) {
  return formatSeconds(getElapsedSeconds(session, useNow()));
}
