import { createId } from './createId';

const LIMIT_CENTS_BY_SERVICE = {
  fuel: 40000,
  charge: 25000,
  park: 12000,
  garage: 10000,
  wash: 3000,
  expense: 20000,
};

const COUNTRY_CODES_BY_REGION = {
  NL: ['NL'],
  BENELUX: ['BE', 'LU', 'NL'],
  EUROPE: ['BE', 'DE', 'FR', 'LU', 'NL'],
};

export const createState = () => ({
  policy: {
    userId: createId(),
    services: Object.keys(LIMIT_CENTS_BY_SERVICE),
    region: 'EUROPE',
    updatedAt: '2027-01-04T10:00:00Z',
  },
  budgets: Object.entries(LIMIT_CENTS_BY_SERVICE).map(
    ([service, limitCents]) => ({
      service,
      period: 'month',
      periodStart: '2027-01-01',
      limitCents,
      spentCents: 0,
    }),
  ),
  /** The admin's other drivers, each with the `user`, `policy` and `budgets` of this state. */
  colleagues: [],
});

const serializePolicy = ({ policy }) => ({
  ...policy,
  countryCodes: COUNTRY_CODES_BY_REGION[policy.region],
});

const serializeBudgets = ({ user, policy, budgets }) => ({
  periodStart: '2027-01-01',
  resetDate: '2027-02-01',
  totalSpentCents: budgets.reduce(
    (total, budget) => total + budget.spentCents,
    0,
  ),
  items: budgets
    .filter(budget => policy.services.includes(budget.service))
    .map(budget => ({
      ...budget,
      userId: user.id,
      availableCents: budget.limitCents - budget.spentCents,
    })),
});

const findCompanyUser = ({ state, params }) =>
  state.colleagues.find(({ user }) => user.id === params.userId);

export const handlers = {
  getPolicy: ({ state }) => serializePolicy(state),
  listBudgets: ({ state }) => serializeBudgets(state),
  getUserPolicy: request => serializePolicy(findCompanyUser(request)),
  listUserBudgets: request => serializeBudgets(findCompanyUser(request)),

  listCompanyUsers: ({ state, query: { search = '' } }) => ({
    items: [state, ...state.colleagues]
      .map(({ user: { id, email, name, role } }) => ({
        id,
        email,
        name,
        role,
        isActive: true,
      }))
      .filter(({ name }) => name.toLowerCase().includes(search.toLowerCase())),
    nextCursor: null,
  }),
};
