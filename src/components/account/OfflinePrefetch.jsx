import { useListClaimPagesInfiniteQuery } from '../../api/claimsApi';
import {
  useGetCardQuery,
  useGetClaimTotalsQuery,
  useListBudgetsQuery,
} from '../../api/generated/api';
import { useListTransactionPagesInfiniteQuery } from '../../api/transactionsApi';

/** Keeps every tab's data in the offline cache, also when the user has not opened that tab. */
export default function OfflinePrefetch() {
  useListBudgetsQuery();
  useListTransactionPagesInfiniteQuery({});
  useListClaimPagesInfiniteQuery();
  useGetClaimTotalsQuery();
  useGetCardQuery();

  return null;
}
