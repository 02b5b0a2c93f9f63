const COMMAND_TIMEOUT_MS = 60000;
const FAILED_START_VISIBILITY_MS = 12 * 3600 * 1000;

/** Returns when a pending start or stop counts as failed, or null if no command is pending. */
export function getCommandDeadline({ state, stateChangedAt }) {
  const isPending = state === 'starting' || state === 'stopping';
  return isPending ? Date.parse(stateChangedAt) + COMMAND_TIMEOUT_MS : null;
}

/**
 * Returns the status to display. `hasTimedOut` fails a pending command while the server is silent.
 *
 * @returns {'starting'|'active'|'stopping'|'ended'|'startFailed'|'stopFailed'|'cancelled'}
 */
export function getSessionStatus(
  { state, failedCommand, failureReason },
  hasTimedOut = false,
) {
  if (hasTimedOut) {
    return state === 'starting' ? 'startFailed' : 'stopFailed';
  }
  if (state !== 'failed') {
    return state;
  }
  if (failureReason === 'cancelled' || failureReason === 'invalidated') {
    return 'cancelled';
  }
  return failedCommand === 'start' ? 'startFailed' : 'stopFailed';
}

export const isFailedStatus = status =>
  status === 'startFailed' || status === 'stopFailed';

/** Whether the operator has confirmed the start and has not yet confirmed the end. */
export const isRunningStatus = status =>
  ['active', 'stopping', 'stopFailed'].includes(status);

/** Returns the recent failed starts that no later session of their type has superseded. */
export function findLatestFailedStarts(newestFirstSessions) {
  return newestFirstSessions.filter(
    session =>
      session ===
        newestFirstSessions.find(({ type }) => type === session.type) &&
      getSessionStatus(session) === 'startFailed' &&
      Date.now() - Date.parse(session.stateChangedAt) <
        FAILED_START_VISIBILITY_MS,
  );
}
