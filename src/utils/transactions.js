/** @typedef {import('../api/generated/types').TransactionResponse} Transaction */

/** Declined and reversed transactions keep their amount, but nothing was spent. */
export const isCountedAsSpent = ({ status }) =>
  status === 'pending' || status === 'settled';

/**
 * Returns a key of `transactions:statuses`.
 *
 * @param {Transaction} transaction
 */
export function getDisplayStatus({ status, source, amountCents }) {
  if (source === 'expense') {
    return { pending: 'submitted', settled: 'approved' }[status] ?? 'rejected';
  }
  return status === 'settled' && amountCents < 0 ? 'refunded' : status;
}

/** Flattens the pages of GET /transactions into list rows, with a heading row per month. */
export function buildTransactionRows(pages) {
  const transactions = pages.flatMap(page => page.items);
  const spentCentsByMonth = Object.fromEntries(
    pages
      .flatMap(page => page.monthTotals)
      .map(total => [total.budgetMonth, total.spentCents]),
  );

  return transactions.flatMap((transaction, index) => {
    const month = transaction.budgetMonth;
    const isFirst = transactions[index - 1]?.budgetMonth !== month;
    const isLast = transactions[index + 1]?.budgetMonth !== month;
    const row = {
      type: 'transaction',
      key: transaction.id,
      transaction,
      isFirst,
      isLast,
    };
    if (!isFirst) {
      return [row];
    }
    const spentCents = spentCentsByMonth[month];
    return [{ type: 'month', key: month, month, spentCents }, row];
  });
}
