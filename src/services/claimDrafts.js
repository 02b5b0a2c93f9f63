import { nanoid } from '@reduxjs/toolkit';
import { claimsApi } from '../api/claimsApi';
import i18n from '../i18n';
import { flushSlice } from '../store/slicePersistence';
import {
  draftCreated,
  draftEdited,
  draftQueued,
  draftRemoved,
  selectDraft,
  selectDrafts,
} from '../store/slices/claimDraftsSlice';
import { selectIsOnline } from '../store/slices/connectionSlice';
import { watchState } from '../store/watchState';
import { getAmsterdamDate } from '../utils/dates';
import { createFormatters } from '../utils/formatters';
import { storePhoto } from './receiptPhotos';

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

/** Resolves to null if the receipt cannot be downloaded or stored; the form then asks for a photo. */
const copyReceipt =
  claim =>
  async (dispatch, getState, { platform }) => {
    const { data: uri } = await dispatch(
      claimsApi.endpoints.getReceiptFileUri.initiate(
        { claimId: claim.id, receiptId: claim.receiptId, size: 'full' },
        { subscribe: false },
      ),
    );
    try {
      return uri ? await storePhoto(platform, { uri }) : null;
    } catch (error) {
      platform.crashReporter.captureException(error);
      return null;
    }
  };

/** Resolves to the ID of the draft that corrects a rejected claim, and creates it if needed. */
export const prepareCorrection = claim => async (dispatch, getState) => {
  const existingDraft = selectDrafts(getState()).find(
    draft => draft.claimId === claim.id && draft.rejectReason !== null,
  );
  if (existingDraft) {
    return existingDraft.id;
  }
  const { amountCents, date, category, note, rejectReason } = claim;
  const amount = createFormatters(i18n.language).formatNumber(
    amountCents / 100,
    2,
    2,
  );
  const receiptPath = await dispatch(copyReceipt(claim));
  const values = { receiptPath, amount, date, category, note };
  return dispatch(createDraft({ values, claimId: claim.id, rejectReason }));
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

const waitForFirstAttempt = id => (dispatch, getState) =>
  selectIsAwaitingAttempt(getState(), id) &&
  new Promise(resolve => {
    const stopWatching = dispatch(
      watchState(
        state => selectIsAwaitingAttempt(state, id),
        () => {
          stopWatching();
          resolve();
        },
      ),
    );
  });

/**
 * Queues the draft for the claim sync and, when online, waits for its first attempt. Resolves to
 * whether the draft is saved to be sent later. Rejects if it can be neither sent nor saved.
 */
export const submitDraft = id => async (dispatch, getState) => {
  dispatch(draftQueued({ id }));
  await dispatch(waitForFirstAttempt(id));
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
