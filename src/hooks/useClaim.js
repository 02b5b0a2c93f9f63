import { useListClaimPagesInfiniteQuery } from '../api/claimsApi';
import { useGetClaimQuery } from '../api/generated/api';

/** The claim's query. Until the server replies, and offline, the list supplies its data. */
export default function useClaim(claimId) {
  const query = useGetClaimQuery({ claimId });
  const listedClaim = useListClaimPagesInfiniteQuery()
    .currentData?.pages.flatMap(page => page.items)
    .find(claim => claim.id === claimId);

  return listedClaim && !query.fulfilledTimeStamp
    ? { ...query, currentData: listedClaim }
    : query;
}
