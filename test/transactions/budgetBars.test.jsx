import { screen, within } from '@testing-library/react-native';
import { Bar } from 'react-native-progress';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const LIME = '#B9F250';
const AMBER = '#FFC53D';
const RED = '#FF5C50';

async function renderFuelBudget(fields) {
  const api = createFakeApi();
  Object.assign(api.state.budgets[0], { limitCents: 10000, ...fields });
  await renderApp({ api, tab: 'Transactions' });
  return screen.getByRole('progressbar', { name: 'Fuel' });
}

test.each([
  [{ spentCents: 7999 }, { color: LIME, progress: 0.7999 }],
  [{ spentCents: 8000 }, { color: AMBER, progress: 0.8 }],
  [{ spentCents: 9999 }, { color: AMBER, progress: 0.9999 }],
  [{ spentCents: 10000 }, { color: RED, progress: 1 }],
  [{ spentCents: 12000 }, { color: RED, progress: 1 }],
  [{ spentCents: -500 }, { color: LIME, progress: 0 }],
  [{ limitCents: 0 }, { color: RED, progress: 1 }],
])('draws the bar of %j as %j', async (fields, expectedProps) => {
  const budget = await renderFuelBudget(fields);

  expect(within(budget).UNSAFE_getByType(Bar).props).toMatchObject(
    expectedProps,
  );
});

test.each([
  [2140, '€ 21.40 of € 100 spent, € 78 left'],
  [9960, '€ 99.60 of € 100 spent, almost used up, € 0.40 left'],
  [10450, '€ 104.50 of € 100 spent, used up'],
])(
  'says in words that %i cents are spent',
  async (spentCents, expectedText) => {
    const budget = await renderFuelBudget({ spentCents });

    expect(budget).toHaveAccessibilityValue({
      text: expectedText.replaceAll('€ ', '€\u00A0'),
    });
  },
);

test('shows one bar per service of the policy', async () => {
  const api = createFakeApi();
  api.state.policy.services = ['charge', 'park'];

  await renderApp({ api, tab: 'Transactions' });

  const names = screen
    .getAllByRole('progressbar')
    .map(bar => bar.props['aria-label']);
  expect(names).toEqual(['Charge', 'Park']);
});

test('loads the budgets on a retry after a failure', async () => {
  const api = createFakeApi();
  const stopRefusing = api.refuseOperation('listBudgets', {
    status: 500,
    code: 'internal_error',
  });
  const { user } = await renderApp({ api, tab: 'Transactions' });
  stopRefusing();

  await pressButton(user, 'Reload');

  expect(await screen.findByText('Spent in January')).toBeOnTheScreen();
});
