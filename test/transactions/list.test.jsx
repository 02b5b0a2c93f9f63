import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import {
  addTransaction,
  createTransaction,
} from '../fakeApi/transactionsRoutes';
import { renderApp, setAppState, triggerEvent } from '../renderApp';
import { countMountedTransactionRows } from '../speed/workCounts';
import { pressButton, pressControl } from '../userActions';

const DECEMBER = {
  budgetMonth: '2026-12-01',
  occurredAt: '2026-12-18T11:00:00Z',
};
const SERVER_ERROR = { status: 500, code: 'internal_error' };

const getRow = name => within(screen.getByRole('button', { name }));

function createApiWith(transactions) {
  const api = createFakeApi();
  api.state.transactions = transactions.map(createTransaction);
  return api;
}

const createStations = count =>
  Array.from({ length: count }, (_, index) => ({
    merchantName: `Station ${index + 1}`,
    amountCents: 1000,
  }));

const renderList = transactions =>
  renderApp({ api: createApiWith(transactions), tab: 'Transactions' });

const triggerEndReached = () =>
  triggerEvent(() =>
    fireEvent(screen.getByTestId('transaction-list'), 'endReached'),
  );

test('groups the rows by month, each with its total', async () => {
  await renderList([
    { amountCents: 1000 },
    { amountCents: 250 },
    { ...DECEMBER, amountCents: 4000 },
    { ...DECEMBER, amountCents: 500 },
  ]);

  expect(screen.getByTestId('transaction-list')).toHaveTextContent(
    /January 2027€ 12.50.*€ 10.00.*€ 2.50December 2026€ 45.00.*€ 40.00.*€ 5.00/,
  );
});

test("shows the server's month total while part of the month is not loaded", async () => {
  await renderList(createStations(60));

  expect(screen.getByText('€ 600.00')).toBeOnTheScreen();
});

test.each([
  [{ service: 'charge', kwh: 41.23 }, 'Today 09:41 · 41.2 kWh'],
  [
    { litres: 38.4, occurredAt: '2027-01-08T07:00:00Z' },
    'Fri 8 Jan · 38.4 litres',
  ],
  [{ service: 'park', durationSeconds: 7800 }, 'Today 09:41 · 2 h 10 min'],
  [
    { status: 'declined', declineReason: 'budget_exhausted' },
    'Today 09:41 · budget used up',
  ],
  [{ status: 'pending' }, 'Pending'],
  [{ amountCents: -500 }, 'Refunded'],
  [{ source: 'expense', status: 'reversed' }, 'Rejected'],
])('describes %j as "%s"', async (fields, expectedText) => {
  await renderList([fields]);

  expect(getRow(/Tankpunt/).getByText(expectedText)).toBeOnTheScreen();
});

test.each(['declined', 'reversed'])(
  'strikes through a %s amount',
  async status => {
    await renderList([{ status, amountCents: 1500 }]);

    expect(screen.getByText('€ 15.00')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  },
);

test('shows only the selected service', async () => {
  const { user } = await renderList([
    { service: 'fuel' },
    { service: 'wash', merchantName: 'Wasstraat De Meern' },
  ]);

  await pressControl(user, 'radio', 'Wash');

  expect(await screen.findByText('Wasstraat De Meern')).toBeOnTheScreen();
  expect(screen.queryByText('Tankpunt De Lucht')).not.toBeOnTheScreen();
});

test('offers a filter for allowed services and for services with history', async () => {
  const api = createApiWith([{ service: 'wash' }]);
  api.state.policy.services = ['fuel'];

  await renderApp({ api, tab: 'Transactions' });

  expect(screen.getByLabelText('Filter by service')).toHaveTextContent(
    'AllFuelWash',
  );
});

test('requests the next page with the cursor at the end of the list', async () => {
  const { api } = await renderList(createStations(60));

  await triggerEndReached();

  expect(api.getRequests('listTransactions').at(-1).query.cursor).toBe(
    api.state.transactions[49].id,
  );
});

test('keeps the loaded rows when the next page fails', async () => {
  const { api } = await renderList(createStations(60));
  api.refuseOperation('listTransactions', SERVER_ERROR);

  await triggerEndReached();

  expect(
    screen.getByText('The rest of the list did not load.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Station 1')).toBeOnTheScreen();
});

test('mounts at most 30 of 5,000 loaded rows', async () => {
  expect(await countMountedTransactionRows(5000)).toBeLessThanOrEqual(30);
});

test("no longer labels yesterday's rows Today when the app resumes", async () => {
  await renderList([{}]);
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-11T08:00:00+01:00'));

  await setAppState('active');

  expect(getRow(/Tankpunt/).getByText('Yesterday')).toBeOnTheScreen();
});

test('shows a payment as soon as the server reports it', async () => {
  const { api } = await renderList([]);

  await triggerEvent(() => addTransaction(api, { amountCents: 7484 }));

  expect(screen.getByText('Tankpunt De Lucht')).toBeOnTheScreen();
  expect(screen.getByText('€ 74.84 / € 400')).toBeOnTheScreen();
});

test('leads from an empty list to the map', async () => {
  const { user } = await renderList([]);

  await pressButton(user, 'Find a location');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('loads the list on a retry after a failure', async () => {
  const api = createApiWith([{}]);
  const stopRefusing = api.refuseOperation('listTransactions', SERVER_ERROR);
  const { user } = await renderApp({ api, tab: 'Transactions' });
  stopRefusing();

  await pressButton(user, 'Try again');

  expect(await screen.findByText('Tankpunt De Lucht')).toBeOnTheScreen();
});

test('marks the cached list as out of date after an offline start', async () => {
  const { api, user, restartApp } = await renderList([{}]);
  await triggerEvent(() => api.setOffline(true));

  await restartApp();
  await pressControl(user, 'tab', 'Transactions');

  expect(await screen.findByText('Tankpunt De Lucht')).toBeOnTheScreen();
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});
