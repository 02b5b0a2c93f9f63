import { nanoid } from '@reduxjs/toolkit';
import { flushSlice } from '../store/slicePersistence';
import {
  draftCreated,
  draftEdited,
  draftQueued,
  draftRemoved,
  selectDraft,
} from '../store/slices/claimDraftsSlice';
import { selectIsOnline } from '../store/slices/connectionSlice';
import { watchState } from '../store/watchState';
import { getAmsterdamDate } from '../utils/dates';

const MAX_SUBMIT_WAIT_MS = 15000;

/** Returns the new draft's ID. */
export const createDraft =
  ({ values, claimId = null, rejectReason = null }) =>
  dispatch => {
    const id = nanoid();
    const emptyValues = {
      amount: '',
      date: getAmsterdamDate(),
      category: null,
      note: '',
    };
    dispatch(
      draftCreated({
        id,
        status: 'unfinished',
        values: { ...emptyValues, ...values },
        error: null,
        claimId,
        rejectReason,
        createdAt: Date.now(),
      }),
    );
    return id;
  };

/** Deletes the photo only after the stored drafts have stopped referring to it. */
const deleteUnusedPhoto =
  path =>
  async (dispatch, getState, { platform }) => {
    try {
      await dispatch(flushSlice('claimDrafts'));
      await platform.files.deleteFile(path);
    } catch (error) {
      platform.crashReporter.captureException(error);
    }
  };

const selectReceiptPath = (state, id) =>
  selectDraft(state, id)?.values.receiptPath;

export const editDraft = (id, values) => (dispatch, getState) => {
  const previousPath = selectReceiptPath(getState(), id);
  dispatch(draftEdited({ id, values }));
  if (previousPath && previousPath !== values.receiptPath) {
    dispatch(deleteUnusedPhoto(previousPath));
  }
};

export const removeDraft = id => (dispatch, getState) => {
  const receiptPath = selectReceiptPath(getState(), id);
  dispatch(draftRemoved(id));
  if (receiptPath) {
    dispatch(deleteUnusedPhoto(receiptPath));
  }
};

function selectIsAwaitingAttempt(state, id) {
  const draft = selectDraft(state, id);
  return selectIsOnline(state) && draft?.status === 'queued' && !draft.error;
}

/** A slow upload continues after MAX_SUBMIT_WAIT_MS, without the form. */
const waitForFirstAttempt = id => dispatch =>
  new Promise(resolve => {
    const timer = setTimeout(stopWaiting, MAX_SUBMIT_WAIT_MS);
    const stopWatching = dispatch(
      watchState(state => selectIsAwaitingAttempt(state, id), stopWaiting),
    );

    function stopWaiting() {
      clearTimeout(timer);
      stopWatching();
      resolve();
    }
  });

/**
 * Queues the draft for the claim sync and, when online, waits for its first attempt. Resolves to
 * whether the draft is saved to be sent later. Rejects if it can be neither sent nor saved.
 */
export const submitDraft = id => async (dispatch, getState) => {
  dispatch(draftQueued({ id }));
  if (selectIsAwaitingAttempt(getState(), id)) {
    await dispatch(waitForFirstAttempt(id));
  }
  const draft = selectDraft(getState(), id);
  if (draft?.status !== 'queued') {
    return false;
  }
  try {
    await dispatch(flushSlice('claimDrafts'));
    return true;
  } catch (error) {
    dispatch(draftEdited(draft));
    throw error;
  }
};
