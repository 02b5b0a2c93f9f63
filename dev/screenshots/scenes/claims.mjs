import {
  createSubmittedClaim,
  getClaimDate,
  provideExpenses,
} from '../../../test/e2e/claimActions.mjs';
import { expect, scene as baseScene } from '../scene.mjs';

const scene = baseScene.extend({ expenses: provideExpenses });

scene('history', async ({ backend, capture, expenses, page, t }) => {
  await expenses.open(await backend.getSeededUser('driver'));
  await expect(
    expenses.getRow('statuses.rejected').locator('img'),
  ).toBeAttached();
  await capture('list');

  await expenses.getRow('statuses.submitted').click();
  await expect(expenses.getButton('claims:receipt.view')).toBeVisible();
  await capture('detail-submitted');
  await expenses.getButton('claims:receipt.view').click();
  await capture('viewer');
  await expenses.getButton('claims:receipt.zoomIn').click();
  await capture('viewer-zoomed');
  await expenses.getButton('common:actions.close').click();
  await expenses.getButton('common:actions.back').click();

  await expenses.getRow('statuses.rejected').click();
  await expect(expenses.getButton('claims:receipt.view')).toBeVisible();
  await capture('detail-rejected');
  await expenses.getButton('claims:detail.correct').click();
  await expect(page.getByText(t('claims:receipt.added'))).toBeVisible();
  await capture('form-correction');
});

scene('form', async ({ app, backend, capture, expenses, page, t }) => {
  const user = await backend.createDriver();
  await backend.payWithCard(user, { service: 'garage', amountCents: 1800 });
  await expenses.open(user);
  await expect(page.getByText(t('claims:empty.title'))).toBeVisible();
  await capture('list-empty');

  await expenses.photographReceipt();
  await expect(page.getByText(t('claims:receipt.added'))).toBeVisible();
  await capture('form-empty');
  await expenses.getButton('claims:form.submit').click();
  await expenses.enterAmount('1.234');
  await expenses.selectDate(getClaimDate(1));
  await expect(page.getByText('1234')).toBeVisible();
  await capture('form-invalid');

  await expenses.selectDate(getClaimDate());
  await page
    .getByRole('radio', { name: t('claims:categories.parking') })
    .click();
  await expenses.enterAmount('18');
  await expect(
    page.getByRole('alert').filter({ hasText: 'Ritpas' }),
  ).toBeVisible();
  await capture('form-duplicate');

  await expenses.enterAmount('12,50');
  await page.getByLabel(t('claims:form.note')).fill('Klantbezoek Zwolle');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await capture('form-filled');
  await app.stallRequests('/claims');
  await expenses.getButton('claims:form.submit').click();
  await capture('form-sending');
});

scene('drafts', async ({ app, backend, capture, expenses, page, t }) => {
  await expenses.open(await backend.getSeededUser('driver'));
  await expect(
    expenses.getRow('statuses.rejected').locator('img'),
  ).toBeAttached();
  await app.failRequests('/claims', { status: 403, code: 'budget_exhausted' });
  await expenses.fillNewClaim({ amount: '48,20', category: 'fuel' });
  await expenses.getButton('claims:form.submit').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('form-refused');
  await expenses.getButton('claims:deleteDraft.action').click();
  await capture('form-delete');
  await expenses.getButton('common:actions.cancel').click();
  await expenses.getButton('common:actions.close').click();

  await expenses.photographReceipt();
  await expenses.getButton('common:actions.close').click();
  await app.setOffline(true);
  await expenses.fillNewClaim();
  await capture('form-offline');
  await expenses.getButton('claims:form.saveDraft').click();
  await expect(expenses.getRow('draftStatuses.queued')).toBeVisible();
  await expect(page.getByText(t('claims:toasts.savedAsDraft'))).toBeHidden();
  await capture('list-drafts');

  await expenses.getRow('statuses.rejected').click();
  await capture('detail-offline');
  await expenses.getButton('claims:detail.correct').click();
  await capture('form-without-receipt');
});

scene('states', async ({ app, backend, capture, expenses, page, t }) => {
  const user = await backend.createDriver();
  await app.stallRequests(/^\/claims/);
  await expenses.open(user);
  await capture('list-loading');

  await app.failRequests(/^\/claims/);
  await expenses.open(user);
  await expect(expenses.getButton('common:actions.retry')).toBeVisible();
  await capture('list-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await backend.setPolicy(user, { services: ['fuel'] });
  await expenses.open(user);
  await expect(page.getByText(t('claims:notAllowed.title'))).toBeVisible();
  await capture('list-not-allowed');
});

scene('long values', async ({ backend, capture, expenses }) => {
  const user = await backend.createDriver();
  await createSubmittedClaim(backend, user, {
    amountCents: 1_000_000,
    category: 'transit',
    note: 'Jaarabonnement eerste klas voor het traject Groningen-Maastricht. '.repeat(
      3,
    ),
  });
  await expenses.open(user);
  await expect(
    expenses.getRow('statuses.submitted').locator('img'),
  ).toBeAttached();
  await capture('list-long-values');
  await expenses.getRow('statuses.submitted').click();
  await expect(expenses.getButton('claims:receipt.view')).toBeVisible();
  await capture('detail-long-values');
});
