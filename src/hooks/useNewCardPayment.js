import { useState } from 'react';
import { useListTransactionsQuery } from '../api/generated/api';
import useIsSocketConnected from './useIsSocketConnected';

const RECENT_TRANSACTION_COUNT = 10;
const POLLING_INTERVAL_MS = 5000;

/**
 * Returns the first card payment that arrives after this hook has mounted. It compares IDs,
 * because the clocks of the phone and the issuer can differ.
 */
export default function useNewCardPayment() {
  const isSocketConnected = useIsSocketConnected();
  const { currentData, fulfilledTimeStamp } = useListTransactionsQuery(
    { limit: RECENT_TRANSACTION_COUNT },
    {
      refetchOnMountOrArgChange: true,
      pollingInterval: isSocketConnected ? 0 : POLLING_INTERVAL_MS,
      skipPollingIfUnfocused: true,
    },
  );
  const [cachedTimeStamp] = useState(fulfilledTimeStamp);
  const [earlierIds, setEarlierIds] = useState(null);

  if (earlierIds === null) {
    if (fulfilledTimeStamp !== cachedTimeStamp && currentData) {
      setEarlierIds(currentData.items.map(({ id }) => id));
    }
    return undefined;
  }
  return currentData?.items.find(
    ({ id, source, amountCents }) =>
      source === 'card' && amountCents >= 0 && !earlierIds.includes(id),
  );
}
