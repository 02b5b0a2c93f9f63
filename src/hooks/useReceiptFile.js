import { skipToken } from '@reduxjs/toolkit/query';
import { useGetReceiptFileUriQuery } from '../api/claimsApi';

/** Downloads a claim's receipt in `size` ('full' or 'thumbnail'); the query's data is its file URI. */
export default function useReceiptFile(claim, size) {
  return useGetReceiptFileUriQuery(
    claim ? { claimId: claim.id, receiptId: claim.receiptId, size } : skipToken,
  );
}
