import { useListBudgetsQuery } from '../api/generated/api';
import { getAmsterdamDate } from '../utils/dates';

/**
 * This month's budget of `service`. It is undefined while it loads, while the cache only has an
 * earlier month, or if the policy lacks the service.
 */
export default function useBudget(service) {
  const { currentData: budgets } = useListBudgetsQuery();
  if (!budgets || budgets.resetDate <= getAmsterdamDate()) {
    return undefined;
  }
  return budgets.items.find(budget => budget.service === service);
}
