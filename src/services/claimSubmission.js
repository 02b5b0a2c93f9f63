import { claimsApi } from '../api/claimsApi';
import i18n from '../i18n';
import {
  draftFailed,
  draftLinked,
  selectDraft,
} from '../store/slices/claimDraftsSlice';
import { toastShown } from '../store/slices/toastSlice';
import { watchState } from '../store/watchState';
import { toClaimFields } from '../utils/claimSchema';
import { removeDraft } from './claimDrafts';

const selectValues = (state, id) => selectDraft(state, id)?.values;

/** The request is aborted when the user edits or deletes the draft. */
const sendMutation = (draftId, endpointName, arg) => dispatch => {
  const request = dispatch(
    claimsApi.endpoints[endpointName].initiate(arg, { track: false }),
  );
  const stopWatching = dispatch(
    watchState(
      state => selectValues(state, draftId),
      () => request.abort(),
    ),
  );
  return request.unwrap().finally(() => stopWatching());
};

function sendFields({ id, values, claimId, rejectReason }) {
  const body = { ...toClaimFields(values), idempotencyKey: id };
  return rejectReason === null
    ? sendMutation(id, 'createClaim', { createClaimRequest: body })
    : sendMutation(id, 'correctClaim', { claimId, correctClaimRequest: body });
}

/**
 * Sends the fields, then the receipt. The server ignores a repeat of either request, so every
 * attempt starts from the beginning and no progress needs to survive a crash.
 */
export const sendDraft =
  draft =>
  async (dispatch, getState, { platform: { files, haptics } }) => {
    const { id, values } = draft;
    const isUnchanged = () => selectValues(getState(), id) === values;

    if (!(await files.hasFile(values.receiptPath))) {
      const error = { status: null, code: 'receipt_missing' };
      dispatch(draftFailed({ id, error, isPermanent: true }));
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
        sendMutation(id, 'uploadReceipt', { claimId, receiptUploadRequest }),
      );
    } catch (error) {
      if (isUnchanged()) {
        dispatch(draftFailed({ id, error }));
      }
      return;
    }

    dispatch(removeDraft(id));
    haptics.triggerFeedback('success');
    dispatch(
      toastShown({
        message: i18n.t('claims:toasts.submitted'),
        tone: 'success',
      }),
    );
  };
