import { useEffect, useState } from 'react';
import useIsAppActive from './useIsAppActive';

/** Whether `deadlineMs` (epoch milliseconds, or null for none) has passed. Re-renders when it does. */
export default function useIsPastDeadline(deadlineMs) {
  const [reachedDeadlineMs, setReachedDeadlineMs] = useState(null);
  // Timers pause in the background, so the timer is set again on resume.
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (deadlineMs === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => setReachedDeadlineMs(deadlineMs),
      Math.max(0, deadlineMs - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [deadlineMs, isAppActive]);

  return (
    deadlineMs !== null &&
    (deadlineMs === reachedDeadlineMs || Date.now() >= deadlineMs)
  );
}
