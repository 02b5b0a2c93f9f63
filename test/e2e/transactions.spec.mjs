import { expect, test } from './support/fixtures.mjs';

test('a card payment appears in the open list and in its budget', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver({
    limitCentsByService: { garage: 5000 },
  });
  await app.open({ user });
  await app.openTab('Transactions');
  await expect(page.getByText('No transactions yet')).toBeVisible();

  await backend.payWithCard(user, { service: 'garage', amountCents: 1250 });

  await expect(page.getByRole('button', { name: '€ 12.50' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Garage' })).toContainText(
    '€ 12.50 / € 50',
  );
});

test('the filter shows only the selected service', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver();
  await backend.payWithCard(user, { service: 'garage', amountCents: 1250 });
  await backend.payWithCard(user, { service: 'wash', amountCents: 1500 });
  await app.open({ user });
  await app.openTab('Transactions');

  await page.getByRole('radio', { name: 'Wash' }).click();

  await expect(page.getByRole('button', { name: '€ 15.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: '€ 12.50' })).toBeHidden();
});

test('scrolling loads older pages while at most 30 rows are mounted', async ({
  app,
  backend,
  page,
}) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await app.open({ user: await backend.getSeededUser('driver') });
  await app.openTab('Transactions');
  const list = page.getByTestId('transaction-list');

  await expect(async () => {
    await list.evaluate(element => element.scrollBy(0, 1000));
    expect(requestUrls).toContainEqual(
      expect.stringContaining('/transactions?cursor='),
    );
  }).toPass();

  expect(
    await list.getByRole('button', { name: '€' }).count(),
  ).toBeLessThanOrEqual(30);
});

test('a requested statement arrives by e-mail as a download', async ({
  app,
  backend,
  page,
  request,
}) => {
  const user = await backend.createDriver();
  await app.open({ user });
  await app.openTab('Transactions');

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'E-mail Q' }).click();

  await expect(page.getByText('Your statement is on its way')).toBeVisible();
  const { link } = await backend.waitForEmail(user.email);
  const download = await request.get(link);
  expect(download.headers()['content-type']).toBe('application/zip');
});
