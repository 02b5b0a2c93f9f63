import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import {
  createFuelStation,
  createGarage,
  createWash,
} from '../fakeApi/mapFactories';
import { addTransaction } from '../fakeApi/transactionsRoutes';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { openLocation, renderMapInUtrecht } from '../map/mapActions';
import { advanceTime, triggerEvent } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

const WAITING_TEXT = 'Your payment will appear here';

async function openPayWithCard({
  api = createFakeApi(),
  location = createFuelStation(),
  isInWallet = true,
  isWalletAvailable = true,
} = {}) {
  const platform = createFakePlatform();
  platform.wallet.hasCard.mockResolvedValue(isInWallet);
  platform.wallet.isAvailable.mockResolvedValue(isWalletAvailable);
  api.state.locations = [location];
  const app = await renderMapInUtrecht({ api, platform });
  await openLocation(app.user, new RegExp(location.name));
  await pressButton(app.user, 'Pay with card');
  await advanceTime(100);
  return app;
}

test.each([
  ['pump', createFuelStation, '€ 400.00', /The pump reserves an amount/],
  ['garage', createGarage, '€ 100.00', /at the entrance and the exit/],
  ['wash', createWash, '€ 30.00', /Choose your programme/],
])(
  'shows the budget and how to pay at a %s',
  async (_, createLocation, expectedBudget, expectedHint) => {
    await openPayWithCard({ location: createLocation() });

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
    expect(screen.getByText(expectedBudget)).toBeOnTheScreen();
  },
);

test('offers the wallet first when this phone does not have the card', async () => {
  await openPayWithCard({ isInWallet: false });

  expect(
    await screen.findByRole('button', { name: 'Add to wallet' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(WAITING_TEXT)).not.toBeOnTheScreen();
});

test('says that the budget is used up instead of how to pay', async () => {
  const api = createFakeApi();
  api.state.budgets[0].spentCents = 40000;

  await openPayWithCard({ api });

  expect(
    await screen.findByText('Budget for this service used up'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(WAITING_TEXT)).not.toBeOnTheScreen();
});

test.each([
  ['driver', /Ask your admin/],
  ['admin', /in the admin portal/],
])('tells the role %s how to get more budget', async (role, expectedText) => {
  const api = createFakeApi();
  api.state.user.role = role;
  api.state.budgets[0].spentCents = 40000;

  await openPayWithCard({ api });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('lets the driver unblock the card and go on', async () => {
  const api = createFakeApi();
  api.state.card.status = 'blocked';
  const { user } = await openPayWithCard({ api });

  await pressControl(user, 'switch', 'Block card');

  expect(await screen.findByText(WAITING_TEXT)).toBeOnTheScreen();
});

test('shows the receipt as soon as the payment arrives', async () => {
  const { api } = await openPayWithCard();

  await triggerEvent(() => addTransaction(api, { amountCents: 6120 }));

  expect(screen.getByText('€ 61.20')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('Done on the receipt returns to the map', async () => {
  const { api, user } = await openPayWithCard();
  await triggerEvent(() => addTransaction(api, { amountCents: 6120 }));

  await pressControl(user, 'button', 'Done');

  expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});

test('shows the reason as soon as a payment is declined', async () => {
  const { api, platform } = await openPayWithCard();

  await triggerEvent(() =>
    addTransaction(api, {
      status: 'declined',
      declineReason: 'region_not_allowed',
    }),
  );

  expect(screen.getByText('Outside your region')).toBeOnTheScreen();
  expect(platform.haptics.triggerFeedback).toHaveBeenLastCalledWith('error');
});

test('takes neither an earlier payment nor a session for the result', async () => {
  const api = createFakeApi();
  addTransaction(api, { source: 'card' });
  await openPayWithCard({ api });

  await triggerEvent(() =>
    addTransaction(api, { source: 'app', service: 'park' }),
  );

  expect(screen.getByText(WAITING_TEXT)).toBeOnTheScreen();
});

test('polls for the payment while the socket is down', async () => {
  const api = createFakeApi();
  api.setSocketAvailable(false);
  await openPayWithCard({ api });

  addTransaction(api, { amountCents: 6120 });
  await advanceTime(5000);

  expect(await screen.findByText('€ 61.20')).toBeOnTheScreen();
});

test('says that paying works without a connection', async () => {
  const { api } = await openPayWithCard();

  await triggerEvent(() => api.setOffline(true));

  expect(screen.getByText(/you can still pay/)).toBeOnTheScreen();
});

test('shows a payment that was made before the first reply arrived', async () => {
  const api = createFakeApi();
  addTransaction(api, { amountCents: 1500 });
  const { user } = await openPayWithCard({ api });
  await pressButton(user, 'Close');
  await triggerEvent(() => api.setOffline(true));
  await pressButton(user, 'Pay with card');
  await advanceTime(10000);
  addTransaction(api, { amountCents: 6120 });

  await triggerEvent(() => api.setOffline(false));

  expect(await screen.findByText('€ 61.20')).toBeOnTheScreen();
});

test('a payment does not replace a screen that was opened on top', async () => {
  const api = createFakeApi();
  api.state.budgets[0].spentCents = 40000;
  const { user } = await openPayWithCard({ api });
  await pressButton(user, 'View my policy');

  await triggerEvent(() => addTransaction(api));

  expect(screen.getByRole('heading', { name: 'My policy' })).toBeOnTheScreen();
});

test("does not say that last month's cached budget is used up", async () => {
  const api = createFakeApi();
  api.state.budgets[0].spentCents = 40000;
  const { user } = await openPayWithCard({ api });
  await pressButton(user, 'Close');
  await triggerEvent(() => api.setOffline(true));
  jest.setSystemTime(new Date('2027-02-01T00:30:00+01:00'));

  await pressButton(user, 'Pay with card');

  expect(screen.getByText(/you can still pay/)).toBeOnTheScreen();
});

test('leads to a new claim when this phone has no wallet', async () => {
  const { user } = await openPayWithCard({ isWalletAvailable: false });

  await pressButton(user, 'Claim this expense');

  expect(await screen.findByText('New claim')).toBeOnTheScreen();
});
