export const COMMAND_TIMEOUT_MS = 60000;
const FAILED_START_VISIBILITY_MS = 12 * 3600 * 1000;

const OVERDUE_STATUS_BY_STATE = {
  starting: 'startFailed',
  active: 'stopping',
  stopping: 'stopFailed',
};

export const isPendingState = state =>
  state === 'starting' || state === 'stopping';

/** Returns when the state lapses even without a message from the server, or null if it does not. */
export function getStateDeadline({ state, stateChangedAt, endsAt }) {
  if (isPendingState(state)) {
    return Date.parse(stateChangedAt) + COMMAND_TIMEOUT_MS;
  }
  return state === 'active' && endsAt ? Date.parse(endsAt) : null;
}

/**
 * Returns the status to display. `isOverdue` says that the deadline of the state has passed.
 *
 * @returns {'starting'|'active'|'stopping'|'ended'|'startFailed'|'stopFailed'|'cancelled'}
 */
export function getSessionStatus(
  { state, failedCommand, failureReason },
  isOverdue = false,
) {
  if (isOverdue) {
    return OVERDUE_STATUS_BY_STATE[state];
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

/** Returns the parking session in `state`, null without one, or undefined while `sessions` is. */
export const findParkingSession = (sessions, state) =>
  sessions &&
  (sessions.find(
    session => session.type === 'park' && session.state === state,
  ) ??
    null);

export const isPastEndTime = ({ endsAt }) =>
  endsAt !== null && Date.parse(endsAt) <= Date.now();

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
