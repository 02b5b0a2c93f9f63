import { useMemo } from 'react';
import { useListBudgetsQuery } from '../api/generated/api';
import { useListTransactionPagesInfiniteQuery } from '../api/transactionsApi';
import { SERVICES } from '../config/services';
import { buildTransactionRows } from '../utils/transactions';
import useNextPageLoader from './useNextPageLoader';

/** The Transactions tab's data, for one `service` or, if that is undefined, for all. */
export default function useTransactionList(service) {
  const budgetsQuery = useListBudgetsQuery();
  const pagesQuery = useListTransactionPagesInfiniteQuery({ service });
  const unfilteredPages = useListTransactionPagesInfiniteQuery({}).currentData
    ?.pages;
  const pages = pagesQuery.currentData?.pages;
  const budgets = budgetsQuery.currentData?.items;

  const rows = useMemo(() => buildTransactionRows(pages ?? []), [pages]);

  // A service that left the policy stays in the filter while the list has its transactions.
  const filterServices = useMemo(() => {
    const transactions = unfilteredPages?.flatMap(page => page.items) ?? [];
    const usedServices = new Set(
      [...transactions, ...(budgets ?? [])].map(item => item.service),
    );
    return transactions.length > 0
      ? SERVICES.filter(name => usedServices.has(name))
      : [];
  }, [budgets, unfilteredPages]);

  const loadNextPage = useNextPageLoader(pagesQuery);
  const refreshList = () =>
    Promise.all([
      budgetsQuery.refetch(),
      pagesQuery.refetch({ refetchCachedPages: false }),
    ]);

  return {
    budgetsQuery,
    pagesQuery,
    rows,
    filterServices,
    loadNextPage,
    refreshList,
  };
}
