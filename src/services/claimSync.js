import { addListener } from '@reduxjs/toolkit';
import {
  draftFailed,
  draftQueued,
  selectDraft,
  selectDrafts,
} from '../store/slices/claimDraftsSlice';
import {
  selectIsAppActive,
  selectIsOnline,
} from '../store/slices/connectionSlice';
import { watchState } from '../store/watchState';
import { createTaskQueue } from '../utils/taskQueue';
import { sendDraft } from './claimSubmission';

const INITIAL_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 5 * 60 * 1000;

const selectQueuedIds = state =>
  selectDrafts(state)
    .filter(draft => draft.status === 'queued')
    .map(draft => draft.id);

/**
 * Sends queued drafts at once, and again on reconnect, on resume and after an exponential backoff.
 * Returns the stop function.
 */
export const startClaimSync =
  () =>
  (dispatch, getState, { platform }) => {
    const enqueueTask = createTaskQueue();
    let backoffMs = INITIAL_BACKOFF_MS;
    let retryTimer;
    let isStopped = false;

    const canSend = () => !isStopped && selectIsOnline(getState());

    async function sendIfQueued(id) {
      const draft = selectDraft(getState(), id);
      try {
        if (canSend() && draft?.status === 'queued') {
          await dispatch(sendDraft(draft));
        }
      } catch (error) {
        platform.crashReporter.captureException(error);
        dispatch(
          draftFailed({
            id,
            error: { status: null, code: 'unexpected_error' },
          }),
        );
      }
    }

    async function sendQueuedDrafts() {
      clearTimeout(retryTimer);
      for (const id of selectQueuedIds(getState())) {
        await sendIfQueued(id);
      }
      if (canSend() && selectQueuedIds(getState()).length > 0) {
        retryTimer = setTimeout(requestSync, backoffMs);
        backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      } else {
        backoffMs = INITIAL_BACKOFF_MS;
      }
    }

    const requestSync = () => enqueueTask(sendQueuedDrafts);

    const stopFunctions = [
      dispatch(
        addListener({ actionCreator: draftQueued, effect: requestSync }),
      ),
      dispatch(watchState(selectIsOnline, requestSync)),
      dispatch(
        watchState(selectIsAppActive, isActive => isActive && requestSync()),
      ),
    ];
    requestSync();

    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      stopFunctions.forEach(stop => stop());
    };
  };
