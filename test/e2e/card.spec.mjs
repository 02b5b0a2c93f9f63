import { openPayWithCard } from './cardActions.mjs';
import { pressButton } from './support/actions.mjs';
import { expect, test } from './support/fixtures.mjs';

const getTokenProgress = page =>
  page.getByRole('progressbar', { name: 'Charge token' });

test('acceptance check 8: the prompt appears once, and Request sets the state to requested', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver({ showsChargeTokenPrompt: true });
  await app.open({ user });
  await expect(page.getByText('You can now charge')).toBeVisible();

  await pressButton(page, 'Request');
  await expect(page.getByText('Charge token requested')).toBeVisible();
  await app.restart();
  await app.openTab('Card');

  await expect(getTokenProgress(page)).toHaveAttribute(
    'aria-valuetext',
    'Requested',
  );
  await expect(page.getByText('You can now charge')).toBeHidden();
  expect(await user.api.get('/charge-token')).toMatchObject({
    state: 'requested',
    shouldPrompt: false,
  });
});

test('acceptance check 9: a stolen token becomes reported_lost, and its replacement shows as requested', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver();
  await user.api.post('/charge-token/request', {});
  const printedNumber = await backend.shipChargeToken(user);
  await user.api.post('/charge-token/activate', { printedNumber });
  await app.open({ user });
  await app.openTab('Card');

  await pressButton(page, 'Report lost or stolen');
  await page.getByRole('radio', { name: 'Stolen' }).click();
  await pressButton(page, 'Block and replace');

  await expect(page.getByText('Replacement requested')).toBeVisible();
  await expect(page.getByText('Reported stolen on')).toBeVisible();
  expect(await user.api.get('/charge-token')).toMatchObject({
    state: 'requested',
    replacedToken: { state: 'reported_lost', reason: 'stolen', printedNumber },
  });
});

test('the prompt opens when the admin enables charging while the app is open', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver({
    services: ['fuel'],
    showsChargeTokenPrompt: true,
  });
  await app.open({ user });
  await app.openTab('Card');
  await expect(page.getByText('Your card is active')).toBeVisible();

  await backend.setPolicy(user, { services: ['fuel', 'charge'] });

  await expect(page.getByText('You can now charge')).toBeVisible();
});

test('a token that is sent home can be activated when it has shipped', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver();
  await app.open({ user });
  await app.openTab('Card');
  await pressButton(page, 'Request');
  await page.getByRole('radio', { name: 'Home' }).click();
  await page.getByLabel('Street and number').fill('Kerkstraat 4a');
  await page.getByLabel('Postcode').fill('3581ra');
  await page.getByLabel('Town or city').fill('Utrecht');
  await pressButton(page, 'Send my token');
  await expect(page.getByText('To Kerkstraat 4a, Utrecht')).toBeVisible();

  const printedNumber = await backend.shipChargeToken(user);
  await pressButton(page, 'Activate');
  await page
    .getByLabel('Token number')
    .fill(printedNumber.toLowerCase().replaceAll('-', ' '));
  await pressButton(page, 'Activate token');

  await expect(getTokenProgress(page)).toHaveAttribute(
    'aria-valuetext',
    'Active',
  );
});

test('adding the card to the wallet sets walletAdded', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver();
  await app.open({ user });
  await app.openTab('Card');

  await pressButton(page, 'Add to wallet');

  await expect(
    page.getByText("Your card is in this phone's wallet."),
  ).toBeVisible();
  await expect
    .poll(() => user.api.get('/card'))
    .toMatchObject({ walletAdded: true });
});

test('a card that is blocked in the app declines a payment', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver();
  await app.open({ user });
  await app.openTab('Card');
  await page.getByRole('switch', { name: 'Block card' }).click();
  await expect(page.getByRole('switch', { name: 'Block card' })).toBeChecked();

  await backend.payWithCard(user, { service: 'wash' });
  await app.openTab('Transactions');
  await page.getByRole('button', { name: 'Declined' }).click();

  await expect(page.getByText('Your card was blocked')).toBeVisible();
});

test("a payment at the pump ends in a receipt with the pump's final amount", async ({
  app,
  backend,
  page,
  t,
}) => {
  const user = await backend.createDriver({
    services: ['fuel'],
    limitCentsByService: { fuel: 10_000 },
  });
  await app.open({ user });
  await openPayWithCard({ page, t, user });
  await pressButton(page, 'Add to wallet');
  await expect(page.getByText('Your payment will appear here')).toBeVisible();

  await backend.payWithCard(user, {
    service: 'fuel',
    amountCents: 7484,
    clearingDelayMs: 0,
  });

  await expect(page.getByText('Settled')).toBeVisible();
  await expect(page.getByText('€ 74.84')).toBeVisible();
  await expect(page.getByText('€ 25.16', { exact: true }).last()).toBeVisible();
});

test('Pay with card says so when the budget is used up', async ({
  app,
  backend,
  page,
  t,
}) => {
  const user = await backend.createDriver({
    services: ['wash'],
    limitCentsByService: { wash: 1500 },
  });
  await backend.payWithCard(user, { service: 'wash', amountCents: 1500 });
  await app.open({ user });

  await openPayWithCard({ page, t, user });

  await expect(page.getByRole('alert')).toHaveText(
    'Budget for this service used up',
  );
});
