import { createId } from './createId';
import { FakeApiError } from './FakeApiError';

/** `transactions` is in the API's order: newest first. */
export const createState = () => ({
  transactions: [],
  transactionPageSize: 50,
});

export const createTransaction = overrides => ({
  id: createId(),
  userId: createId(),
  service: 'fuel',
  source: 'card',
  status: 'settled',
  declineReason: null,
  amountCents: 7484,
  currency: 'EUR',
  vatCents: null,
  occurredAt: new Date().toISOString(),
  budgetMonth: '2027-01-01',
  locationId: null,
  merchantName: 'Tankpunt De Lucht',
  address: null,
  city: null,
  countryCode: null,
  kwh: null,
  litres: null,
  fuelType: null,
  durationSeconds: null,
  sessionId: null,
  claimId: null,
  claimCategory: null,
  ...overrides,
});

const getSpentCents = ({ status, amountCents }) =>
  ['pending', 'settled'].includes(status) ? amountCents : 0;

/** Stores a new transaction, counts it in its budget and notifies the app. */
export function addTransaction({ state, emit }, overrides) {
  const transaction = createTransaction(overrides);
  state.transactions.unshift(transaction);
  const budget = state.budgets.find(
    ({ service }) => service === transaction.service,
  );
  if (budget?.periodStart === transaction.budgetMonth) {
    budget.spentCents += getSpentCents(transaction);
  }
  emit('invalidate', { tags: ['Transactions', 'Budgets'] });
  return transaction;
}

function getMonthTotal(transactions, budgetMonth) {
  const spentCents = transactions
    .filter(transaction => transaction.budgetMonth === budgetMonth)
    .reduce((total, transaction) => total + getSpentCents(transaction), 0);
  return { budgetMonth, spentCents };
}

export const handlers = {
  listTransactions({
    state,
    query: { service, cursor, limit = state.transactionPageSize },
  }) {
    const matches = state.transactions.filter(
      item => !service || item.service === service,
    );
    const startIndex = matches.findIndex(({ id }) => id === cursor) + 1;
    const items = matches.slice(startIndex, startIndex + limit);
    const months = new Set(items.map(item => item.budgetMonth));
    return {
      items,
      nextCursor: startIndex + limit < matches.length ? items.at(-1).id : null,
      monthTotals: [...months].map(month => getMonthTotal(matches, month)),
    };
  },

  requestStatement: ({ state, body }) => ({
    id: createId(),
    period: body.period,
    email: state.user.email,
  }),

  getTransaction({ state, params }) {
    const transaction = state.transactions.find(
      ({ id }) => id === params.transactionId,
    );
    if (!transaction) {
      throw new FakeApiError(404, 'not_found');
    }
    return transaction;
  },
};
