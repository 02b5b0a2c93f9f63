import useClockValue from './useClockValue';

/** Returns epoch milliseconds, and re-renders the caller every `intervalMs` while its screen is active. */
export default function useNow(intervalMs) {
  return useClockValue(nowMs => nowMs, intervalMs);
}
