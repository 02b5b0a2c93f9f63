import { useSelector } from 'react-redux';
import { isRefusal } from '../api/errors';
import { useGetTransactionQuery } from '../api/generated/api';
import { selectListedTransaction } from '../api/transactionsApi';

/** The transaction's query. Until its reply arrives, the data is the list's item, so it opens offline too. */
export default function useTransaction(transactionId) {
  const query = useGetTransactionQuery({ transactionId });
  const listedTransaction = useSelector(state =>
    query.fulfilledTimeStamp
      ? undefined
      : selectListedTransaction(state, transactionId),
  );
  const currentData = isRefusal(query.error)
    ? undefined
    : (listedTransaction ?? query.currentData);
  return { ...query, currentData };
}
