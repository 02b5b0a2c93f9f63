import { LOCATION_POLLING_INTERVAL_MS } from '../config/map';
import useIsOnline from './useIsOnline';
import useIsScreenActive from './useIsScreenActive';

/** Returns the query options that keep availability and prices current while they are visible. */
export default function useLiveQueryOptions() {
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();
  return {
    pollingInterval:
      isScreenActive && isOnline ? LOCATION_POLLING_INTERVAL_MS : 0,
    refetchOnMountOrArgChange: true,
  };
}
