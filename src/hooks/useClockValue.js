import { useEffect, useEffectEvent, useReducer } from 'react';
import useIsScreenActive from './useIsScreenActive';

/**
 * Returns `computeValue(nowMs)`. While the screen is active it is computed again every
 * `intervalMs`, and the caller re-renders only if it has changed.
 */
export default function useClockValue(computeValue, intervalMs = 1000) {
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  const isScreenActive = useIsScreenActive();
  const value = computeValue(Date.now());

  const handleTick = useEffectEvent(() => {
    if (computeValue(Date.now()) !== value) {
      forceRender();
    }
  });

  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [isScreenActive, intervalMs]);

  return value;
}
