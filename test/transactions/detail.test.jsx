import { screen } from '@testing-library/react-native';
import { buildClaim } from '../fakeApi/claimsRoutes';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { addTransaction } from '../fakeApi/transactionsRoutes';
import { renderApp, triggerEvent } from '../renderApp';
import { pressButton } from '../userActions';

async function openTransaction(fields, api = createFakeApi()) {
  const transaction = addTransaction(api, fields);
  const { user } = await renderApp({ api, tab: 'Transactions' });
  await pressButton(user, /Tankpunt/);
  return { api, transaction, user };
}

const createSessionFields = (api, countryCode) => ({
  service: 'charge',
  source: 'app',
  locationId: api.state.locations.find(({ type }) => type === 'charge').id,
  address: 'Croeselaan 6',
  countryCode,
});

test('shows the energy, duration and average price of a charging session', async () => {
  await openTransaction({
    service: 'charge',
    amountCents: 2554,
    kwh: 41.2,
    durationSeconds: 1740,
  });

  expect(screen.getByText('41.2')).toBeOnTheScreen();
  expect(screen.getByText('29 min')).toBeOnTheScreen();
  expect(screen.getByText('€ 0.62')).toBeOnTheScreen();
});

test('shows no price per kWh for a session without energy', async () => {
  await openTransaction({ service: 'charge', amountCents: 35, kwh: 0 });

  expect(screen.getByText('kWh')).toBeOnTheScreen();
  expect(screen.queryByText('Avg. per kWh')).not.toBeOnTheScreen();
});

test('shows the litres, fuel and pump price of a refuelling', async () => {
  await openTransaction({
    amountCents: 7484,
    litres: 38.4,
    fuelType: 'euro95',
  });

  expect(screen.getByText('38.40')).toBeOnTheScreen();
  expect(screen.getByText('Euro 95 (E10)')).toBeOnTheScreen();
  expect(screen.getByText('€ 1.949')).toBeOnTheScreen();
});

test('splits the amount when the provider supplied the VAT', async () => {
  await openTransaction({ amountCents: 2554, vatCents: 443 });

  expect(screen.getByText('€ 21.11')).toBeOnTheScreen();
  expect(screen.getByText('€ 4.43')).toBeOnTheScreen();
});

test('shows no VAT when the provider supplied none', async () => {
  await openTransaction({ vatCents: null });

  expect(screen.getByText('Settled')).toBeOnTheScreen();
  expect(screen.queryByText(/VAT/)).not.toBeOnTheScreen();
});

test('shows the address, with the country when it is abroad', async () => {
  await openTransaction({
    address: 'Noorderlaan 8',
    city: 'Antwerpen',
    countryCode: 'BE',
  });

  expect(screen.getByText('Noorderlaan 8')).toBeOnTheScreen();
  expect(screen.getByText('Antwerpen, BE')).toBeOnTheScreen();
});

test('shows the receipt of a claim', async () => {
  const api = createFakeApi();
  api.state.claims = [buildClaim()];

  await openTransaction(
    { service: 'expense', source: 'expense', claimId: api.state.claims[0].id },
    api,
  );

  expect(await screen.findByLabelText('View receipt')).toBeOnTheScreen();
});

test('shows the budget that is left this month', async () => {
  await openTransaction({ amountCents: 7484 });

  expect(screen.getByText('€ 325.16')).toBeOnTheScreen();
});

test('names the month in which a late refund counts', async () => {
  await openTransaction({ amountCents: -500, budgetMonth: '2026-12-01' });

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(screen.queryByText('Fuel budget left')).not.toBeOnTheScreen();
});

test('replaces the estimate with the final amount while it is open', async () => {
  const { api, transaction } = await openTransaction({
    source: 'app',
    status: 'pending',
  });

  await triggerEvent(() => {
    Object.assign(transaction, { status: 'settled', amountCents: 7391 });
    api.emit('invalidate', { tags: ['Transactions'] });
  });

  expect(screen.getByText('€ 73.91')).toBeOnTheScreen();
  expect(screen.queryByText(/This is an estimate/)).not.toBeOnTheScreen();
});

test('opens a listed transaction for the first time while offline', async () => {
  const api = createFakeApi();
  addTransaction(api, { vatCents: 1299 });
  const { user } = await renderApp({ api, tab: 'Transactions' });
  await triggerEvent(() => api.setOffline(true));

  await pressButton(user, /Tankpunt/);

  expect(screen.getByText('€ 12.99')).toBeOnTheScreen();
});

test.each([
  ['budget_exhausted', 'Budget for this service used up', 'View my policy'],
  ['card_blocked', 'Your card was blocked', 'Go to my card'],
  [
    'issuer_declined',
    'The card issuer declined this payment',
    'Claim this expense',
  ],
  [
    'merchant_not_supported',
    'Your card does not work here',
    'Claim this expense',
  ],
  ['region_not_allowed', 'Outside your region', 'View my policy'],
  ['service_not_allowed', 'Not part of your policy', 'View my policy'],
])(
  'gives the reason and the next step of decline %s',
  async (declineReason, expectedReason, expectedAction) => {
    await openTransaction({ status: 'declined', declineReason });

    expect(
      screen.getByRole('alert', { name: expectedReason }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: expectedAction }),
    ).toBeOnTheScreen();
  },
);

test('does not suggest a claim when the policy has no claims', async () => {
  const api = createFakeApi();
  api.state.policy.services = ['fuel'];

  await openTransaction(
    {
      service: null,
      status: 'declined',
      declineReason: 'merchant_not_supported',
    },
    api,
  );

  expect(
    screen.getByRole('button', { name: 'View my policy' }),
  ).toBeOnTheScreen();
});

test('leads from a decline of a blocked card to the Card tab', async () => {
  const { user } = await openTransaction({
    status: 'declined',
    declineReason: 'card_blocked',
  });

  await pressButton(user, 'Go to my card');

  expect(
    await screen.findByRole('switch', { name: 'Block card' }),
  ).toBeOnTheScreen();
});

test('leads from a decline at an unsupported merchant to a new claim', async () => {
  const { user } = await openTransaction({
    status: 'declined',
    declineReason: 'merchant_not_supported',
  });

  await pressButton(user, 'Claim this expense');

  expect(await screen.findByText('New claim')).toBeOnTheScreen();
});

test('opens the location of a session', async () => {
  const api = createFakeApi();
  const { user } = await openTransaction(createSessionFields(api, 'NL'), api);

  await pressButton(user, /Croeselaan 6/);

  expect(await screen.findByText('Start charging')).toBeOnTheScreen();
});

test("does not link to a location outside the policy's region", async () => {
  const api = createFakeApi();
  api.state.policy.region = 'NL';

  await openTransaction(createSessionFields(api, 'BE'), api);

  expect(screen.getByText('Croeselaan 6')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Croeselaan 6/ }),
  ).not.toBeOnTheScreen();
});
