import { claimsApi } from '../api/claimsApi';
import i18n from '../i18n';
import { selectDrafts } from '../store/slices/claimDraftsSlice';
import { createFormatters } from '../utils/formatters';
import { createDraft } from './claimDrafts';
import { storePhoto } from './receiptPhotos';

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
