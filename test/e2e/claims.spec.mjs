import {
  createSubmittedClaim,
  getClaimDate,
  provideExpenses,
} from './claimActions.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';

const test = baseTest.extend({
  expenses: provideExpenses,
  user: async ({ backend }, provide) => provide(await backend.createDriver()),
});

async function expectOneSubmittedClaim(expenses, user) {
  await expect(expenses.getRow('statuses.submitted')).toHaveCount(1);
  await expect(
    expenses.getRow('statuses.submitted').locator('img'),
  ).toHaveJSProperty('naturalWidth', 240);
  expect((await user.api.get('/claims')).items).toMatchObject([
    {
      amountCents: 1250,
      date: getClaimDate(),
      category: 'parking',
      status: 'submitted',
    },
  ]);
  expect((await user.api.get('/me/budgets')).totalSpentCents).toBe(1250);
}

test('acceptance check 5: a photographed receipt is listed as submitted with a thumbnail', async ({
  expenses,
  user,
}) => {
  await expenses.open(user);

  await expenses.fillNewClaim();
  await expenses.getButton('claims:form.submit').dblclick();

  await expectOneSubmittedClaim(expenses, user);
});

test('acceptance check 6: an offline claim is saved as a draft and sent on reconnect', async ({
  app,
  expenses,
  page,
  user,
}) => {
  await expenses.open(user);
  await expect(page.getByText('No claims yet')).toBeVisible();
  await app.setOffline(true);
  await expenses.fillNewClaim();
  await expenses.getButton('claims:form.saveDraft').click();
  await expect(page.getByText('Saved as a draft')).toBeVisible();
  await app.restart();
  await app.openTab('Expenses');
  await expect(expenses.getRow('draftStatuses.queued')).toBeVisible();

  await app.setOffline(false);

  await expectOneSubmittedClaim(expenses, user);
});

test('acceptance check 7: a date tomorrow shows an error and disables Submit', async ({
  expenses,
  page,
  user,
}) => {
  await expenses.open(user);
  await expenses.fillNewClaim();

  await expenses.selectDate(getClaimDate(1));

  await expect(
    page.getByText('The date cannot be in the future.'),
  ).toBeVisible();
  await expect(expenses.getButton('claims:form.submit')).toBeDisabled();
});

for (const { moment, urlPattern, reachesServer } of [
  { moment: 'before', urlPattern: '**/api/claims', reachesServer: false },
  { moment: 'between', urlPattern: '**/api/claims', reachesServer: true },
  {
    moment: 'after',
    urlPattern: '**/api/claims/*/receipt',
    reachesServer: true,
  },
]) {
  test(`closing the app ${moment} the two requests gives one claim`, async ({
    app,
    expenses,
    page,
    user,
  }) => {
    await expenses.open(user);
    await expenses.fillNewClaim();
    const devTools = await page.context().newCDPSession(page);
    const requestStage = reachesServer ? 'Response' : 'Request';
    await devTools.send('Fetch.enable', {
      patterns: [{ urlPattern, requestStage }],
    });
    const pausedRequest = new Promise(resolve =>
      devTools.once('Fetch.requestPaused', resolve),
    );
    await expenses.getButton('claims:form.submit').click();
    await pausedRequest;

    await page.goto('about:blank');
    await devTools.detach();
    await app.restart();
    await app.openTab('Expenses');

    await expectOneSubmittedClaim(expenses, user);
    await expect(page.getByText('Not submitted yet')).toBeHidden();
  });
}

test('a file that is not an image is refused with the reason', async ({
  expenses,
  page,
  user,
}) => {
  await expenses.open(user);

  await expenses.photographReceipt({
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('%PDF-1.7'),
  });

  await expect(page.getByText('We cannot read this photo.')).toBeVisible();
});

test('a claim is rejected, corrected and approved, each shown live', async ({
  backend,
  expenses,
  page,
  user,
}) => {
  await createSubmittedClaim(backend, user, { amountCents: 2150 });
  await expenses.open(user);
  await expect(expenses.getRow('statuses.submitted')).toBeVisible();

  await backend.rejectClaim(user, 'The amount differs from the receipt');
  await page.getByText('The amount differs from the receipt').click();
  await expenses.getButton('claims:detail.correct').click();
  await expenses.enterAmount('12,50');
  await expenses.getButton('claims:form.submit').click();
  await expectOneSubmittedClaim(expenses, user);
  await backend.approveClaim(user);

  await expect(expenses.getRow('statuses.approved')).toBeVisible();
});

test('the transaction shows the receipt, which zooms on a double tap', async ({
  app,
  backend,
  expenses,
  page,
  user,
}) => {
  await createSubmittedClaim(backend, user);
  await app.open({ user });
  await app.openTab('Transactions');
  await page.getByRole('button', { name: /Parking.*12\.50/ }).click();
  await expenses.getButton('claims:receipt.view').click();
  const receipt = page.getByTestId('zoomed-receipt');

  await receipt.dblclick({ delay: 30 });

  await expect(receipt).toHaveCSS('transform', /^matrix\(3, 0, 0, 3,/);
});

test('the worker e-mails a statement that contains the receipts', async ({
  backend,
  user,
}) => {
  await createSubmittedClaim(backend, user);

  await user.api.post('/statements', { period: getClaimDate().slice(0, 7) });

  const download = await fetch((await backend.waitForEmail(user.email)).link);
  expect(download.headers.get('content-type')).toBe('application/zip');
  expect(await download.text()).toContain('receipts/receipt-001.jpg');
});
