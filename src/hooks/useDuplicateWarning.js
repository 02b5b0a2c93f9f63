import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { useListClaimPagesInfiniteQuery } from '../api/claimsApi';
import { useCheckDuplicateClaimQuery } from '../api/generated/api';
import { MAX_CLAIM_AMOUNT_CENTS } from '../config/claims';
import { selectDrafts } from '../store/slices/claimDraftsSlice';
import { parseAmountCents } from '../utils/amounts';
import { toClaimFields } from '../utils/claimSchema';

const DEBOUNCE_MS = 300;

/** Returns a warning if a claim or a payment has the draft's amount and date, otherwise null. */
export default function useDuplicateWarning({ id, claimId, status, values }) {
  const { t } = useTranslation('claims');
  const { date } = values;
  const [amountCents] = useDebounce(
    parseAmountCents(values.amount),
    DEBOUNCE_MS,
  );
  const isValidAmount =
    amountCents > 0 && amountCents <= MAX_CLAIM_AMOUNT_CENTS;
  const { currentData: serverCheck } = useCheckDuplicateClaimQuery(
    isValidAmount ? { amountCents, date } : skipToken,
  );

  // The server does not know the queued drafts, and cannot be asked while offline.
  const drafts = useSelector(selectDrafts);
  const { currentData: claimPages } = useListClaimPagesInfiniteQuery();
  const knownClaims = [
    ...drafts
      .filter(draft => draft.id !== id && draft.status === 'queued')
      .map(draft => toClaimFields(draft.values)),
    ...(claimPages?.pages ?? [])
      .flatMap(page => page.items)
      .filter(claim => claim.id !== claimId && claim.status !== 'rejected'),
  ];
  const hasKnownDuplicate = knownClaims.some(
    claim => claim.amountCents === amountCents && claim.date === date,
  );

  // Once a draft is queued, the server's match can be that draft's own claim.
  if (status === 'queued') {
    return null;
  }
  if (serverCheck?.duplicateOf === 'payment') {
    const merchant = serverCheck.merchantName;
    return t(merchant ? 'duplicate.paymentAt' : 'duplicate.payment', {
      merchant,
    });
  }
  return hasKnownDuplicate || serverCheck?.duplicateOf === 'claim'
    ? t('duplicate.claim')
    : null;
}
