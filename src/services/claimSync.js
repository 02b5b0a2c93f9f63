import { addListener } from '@reduxjs/toolkit';
import { claimsApi } from '../api/claimsApi';
import i18n from '../i18n';
import {
  draftFailed,
  draftLinked,
  draftQueued,
  selectDraft,
  selectDrafts,
} from '../store/slices/claimDraftsSlice';
import {
  selectIsAppActive,
  selectIsOnline,
} from '../store/slices/connectionSlice';
import { toastShown } from '../store/slices/toastSlice';
import { watchState } from '../store/watchState';
import { toClaimFields } from '../utils/claimSchema';
import { createTaskQueue } from '../utils/taskQueue';
import { removeDraft } from './claimDrafts';

const INITIAL_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 5 * 60 * 1000;

const selectQueuedIds = state =>
  selectDrafts(state)
    .filter(draft => draft.status === 'queued')
    .map(draft => draft.id);

const sendMutation = (endpointName, arg) => dispatch =>
  dispatch(
    claimsApi.endpoints[endpointName].initiate(arg, { track: false }),
  ).unwrap();

function sendFields({ id, values, claimId, rejectReason }) {
  const body = { ...toClaimFields(values), idempotencyKey: id };
  return rejectReason === null
    ? sendMutation('createClaim', { createClaimRequest: body })
    : sendMutation('correctClaim', { claimId, correctClaimRequest: body });
}

const refuseDraft = (id, code) =>
  draftFailed({ id, error: { status: null, code }, isPermanent: true });

/**
 * Sends the fields, then the receipt. The server ignores a repeat of either request, so every
 * attempt starts from the beginning and no progress needs to survive a crash.
 */
const sendDraft =
  draft =>
  async (dispatch, getState, { platform: { files, haptics } }) => {
    const { id, values } = draft;
    // The user can edit or delete the draft while a request is in flight.
    const isUnchanged = () => selectDraft(getState(), id)?.values === values;

    if (!(await files.hasFile(values.receiptPath))) {
      dispatch(refuseDraft(id, 'receipt_missing'));
      return;
    }
    const receiptUploadRequest = new FormData();
    receiptUploadRequest.append(
      'file',
      await files.createUploadPart(values.receiptPath, 'image/jpeg'),
    );

    try {
      const { id: claimId } = await dispatch(sendFields(draft));
      dispatch(draftLinked({ id, claimId }));
      if (!isUnchanged()) {
        return;
      }
      await dispatch(
        sendMutation('uploadReceipt', { claimId, receiptUploadRequest }),
      );
    } catch (error) {
      if (isUnchanged()) {
        dispatch(draftFailed({ id, error }));
      }
      return;
    }

    dispatch(
      isUnchanged()
        ? removeDraft(id)
        : refuseDraft(id, 'claim_already_submitted'),
    );
    haptics.triggerFeedback('success');
    dispatch(
      toastShown({
        message: i18n.t('claims:toasts.submitted'),
        tone: 'success',
      }),
    );
  };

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
