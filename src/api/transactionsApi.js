import { api } from './generated/api';

// The generator emits no infinite queries.
const transactionsApi = api.injectEndpoints({
  endpoints: build => ({
    listTransactionPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg: { service }, pageParam }) => ({
        url: '/transactions',
        params: { service, cursor: pageParam ?? undefined },
      }),
      providesTags: ['Transactions'],
    }),
  }),
});

export const { useListTransactionPagesInfiniteQuery } = transactionsApi;

/** Finds the transaction in the loaded pages of any service filter. */
export function selectListedTransaction(state, transactionId) {
  const { endpoints, util } = transactionsApi;
  return util
    .selectCachedArgsForQuery(state, 'listTransactionPages')
    .flatMap(
      arg =>
        endpoints.listTransactionPages.select(arg)(state).data?.pages ?? [],
    )
    .flatMap(page => page.items)
    .find(transaction => transaction.id === transactionId);
}
