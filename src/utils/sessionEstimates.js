const SECONDS_PER_QUARTER_HOUR = 900;

/** Parking ends at the first stop request or its end time; charging ends when the operator says so. */
export function getElapsedSeconds(session, nowMs) {
  const endTime =
    session.endedAt ??
    (session.type === 'park' ? session.stopRequestedAt : null);
  const latestEndMs = session.endsAt ? Date.parse(session.endsAt) : Infinity;
  const endMs = endTime ? Date.parse(endTime) : Math.min(nowMs, latestEndMs);
  return Math.max(0, (endMs - Date.parse(session.startedAt)) / 1000);
}

/** Returns the estimate in `session.currency`, or null when the price is unknown. */
export function estimateCostCents(session, nowMs) {
  if (session.tariffCentsPerHour !== null) {
    const quarterCount = Math.ceil(
      getElapsedSeconds(session, nowMs) / SECONDS_PER_QUARTER_HOUR,
    );
    return Math.round((quarterCount * session.tariffCentsPerHour) / 4);
  }
  if (session.tariffCentsPerKwh !== null) {
    return Math.round((session.kwh ?? 0) * session.tariffCentsPerKwh);
  }
  return session.costCents;
}

/**
 * Returns `{availableCents, spentFraction}` of `budget` after the open `session`, which spentCents
 * does not include yet. Returns null without a budget or an estimate in euros.
 */
export function projectBudget(budget, session, nowMs) {
  const costCents = estimateCostCents(session, nowMs);
  if (!budget || costCents === null || session.currency !== 'EUR') {
    return null;
  }
  const spentCents = budget.spentCents + costCents;
  return {
    availableCents: budget.limitCents - spentCents,
    spentFraction: budget.limitCents > 0 ? spentCents / budget.limitCents : 1,
  };
}
