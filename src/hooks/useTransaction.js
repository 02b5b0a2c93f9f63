import { useSelector } from 'react-redux';
import { useGetTransactionQuery } from '../api/generated/api';
import { selectListedTransaction } from '../api/transactionsApi';

/** The transaction's query. The list's copy stands in until it has data, so it opens offline too. */
export default function useTransaction(transactionId) {
  const query = useGetTransactionQuery({ transactionId });
  const listedTransaction = useSelector(state =>
    query.fulfilledTimeStamp
      ? undefined
      : selectListedTransaction(state, transactionId),
  );
  return { ...query, currentData: listedTransaction ?? query.currentData };
}
