import { useState } from 'react';
import { isRefusal } from '../api/errors';
import useBudget from './useBudget';
import useOpenSessions from './useOpenSessions';

/** Returns `error` until the used-up budget or the open session that caused it is gone. */
export default function useCurrentStartError(type, error) {
  const isBudgetExhausted = useBudget(type)?.availableCents <= 0;
  const hasOpenSession = useOpenSessions()?.some(
    session => session.type === type,
  );
  const isBlocked = isBudgetExhausted || hasOpenSession;
  // The cache can lag behind the refusal, so the cause must have been seen before it counts as gone.
  const [blockedError, setBlockedError] = useState();
  if (isBlocked && isRefusal(error) && error !== blockedError) {
    setBlockedError(error);
  }
  return !isBlocked && error === blockedError ? undefined : error;
}
