import { useListBudgetsQuery } from '../api/generated/api';

/** This month's budget of `service`; undefined while it loads, or if the policy lacks the service. */
export default function useBudget(service) {
  const { currentData } = useListBudgetsQuery();
  return currentData?.items.find(budget => budget.service === service);
}
