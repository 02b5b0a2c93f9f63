import {
  useGetPolicyQuery,
  useGetUserPolicyQuery,
  useListBudgetsQuery,
  useListUserBudgetsQuery,
} from '../api/generated/api';

/** One query result for a policy and its budgets: the user's own, or for an admin those of `userId`. */
export default function usePolicyWithBudgets(userId) {
  const ownOptions = { skip: userId !== null };
  // No socket event reports another driver's changes.
  const driverOptions = {
    skip: userId === null,
    refetchOnMountOrArgChange: true,
  };
  const ownQueries = [
    useGetPolicyQuery(undefined, ownOptions),
    useListBudgetsQuery(undefined, ownOptions),
  ];
  const driverQueries = [
    useGetUserPolicyQuery({ userId }, driverOptions),
    useListUserBudgetsQuery({ userId }, driverOptions),
  ];

  const queries = userId === null ? ownQueries : driverQueries;
  const [policy, budgets] = queries.map(query => query.currentData);
  const failedQuery = queries.find(query => query.isError);

  return {
    currentData: policy && budgets && { policy, budgets },
    isError: failedQuery !== undefined,
    error: failedQuery?.error,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
