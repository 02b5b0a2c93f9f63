import { useEffect, useReducer } from 'react';
import useIsScreenActive from './useIsScreenActive';

/** Returns epoch milliseconds, and re-renders the caller every `intervalMs` while its screen is active. */
export default function useNow(intervalMs = 1000) {
  const [, incrementTickCount] = useReducer(tickCount => tickCount + 1, 0);
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    const timer = setInterval(incrementTickCount, intervalMs);
    return () => clearInterval(timer);
  }, [isScreenActive, intervalMs]);

  return Date.now();
}
