import { useState } from 'react';
import { useListTransactionsQuery } from '../api/generated/api';
import useIsSocketConnected from './useIsSocketConnected';

const RECENT_TRANSACTION_COUNT = 10;
const POLLING_INTERVAL_MS = 5000;
// A first reply that takes longer, such as one after a reconnect, may contain the new payment.
const MAX_FIRST_REPLY_DELAY_MS = 3000;

function listEarlierIds(transactions, mountedAtMs, repliedAtMs) {
  const isReplyLate = repliedAtMs - mountedAtMs > MAX_FIRST_REPLY_DELAY_MS;
  return transactions
    .filter(
      ({ occurredAt }) => !isReplyLate || Date.parse(occurredAt) < mountedAtMs,
    )
    .map(({ id }) => id);
}

/**
 * Returns the first card payment that arrives after this hook has mounted. It compares IDs where
 * it can, because the clocks of the phone and the issuer can differ.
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
  const [mountedAtMs] = useState(Date.now);
  const [earlierIds, setEarlierIds] = useState(null);

  if (earlierIds === null) {
    if (fulfilledTimeStamp >= mountedAtMs) {
      setEarlierIds(
        listEarlierIds(currentData.items, mountedAtMs, fulfilledTimeStamp),
      );
    }
    return undefined;
  }
  return currentData?.items.find(
    ({ id, source, amountCents }) =>
      source === 'card' && amountCents >= 0 && !earlierIds.includes(id),
  );
}
