import { useState } from 'react';
import useBudget from './useBudget';
import useOpenSessions from './useOpenSessions';

/** Returns `error` until the used-up budget or the open session that caused it is gone. */
export default function useCurrentStartError(type, error) {
  const budget = useBudget(type);
  const openSessions = useOpenSessions();
  const hasCause = {
    budget_exhausted: budget?.availableCents <= 0,
    session_already_open: openSessions?.some(session => session.type === type),
  }[error?.code];
  // The cache can lag behind the refusal, so the cause must have been seen before it counts as gone.
  const [confirmedError, setConfirmedError] = useState();
  const [resolvedError, setResolvedError] = useState();

  if (hasCause && error !== confirmedError) {
    setConfirmedError(error);
  }
  if (!hasCause && error === confirmedError && error !== resolvedError) {
    setResolvedError(error);
  }
  return error === resolvedError ? undefined : error;
}
