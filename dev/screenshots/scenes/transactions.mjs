import { pressButton } from '../../../test/e2e/support/actions.mjs';
import { expect, scene } from '../scene.mjs';

const DETAIL_PATH = /^\/transactions\/./;
const LIST_PATHS = /^\/(transactions|me\/budgets)$/;
const LONG_NAME =
  'Verzorgingsplaats Hendrik-Ido-Ambacht Noordoost aan de Rijksweg A16';

const openTab = ({ app, t }) => app.openTab(t('common:tabs.Transactions'));
const getRows = page =>
  page.getByTestId('transaction-list').getByRole('button', { name: /€/ });

async function openSeededList(
  { app, backend, page, t },
  accountKey = 'driver',
) {
  await app.open({ user: await backend.getSeededUser(accountKey) });
  await openTab({ app, t });
  await expect(getRows(page).first()).toBeVisible();
}

scene('list', async ({ app, backend, page, t, capture }) => {
  await openSeededList({ app, backend, page, t });
  await capture('list');
  await app.setOffline(true);
  await capture('list-offline');
  await page
    .getByTestId('transaction-list')
    .evaluate(list => list.scrollBy(0, 900));
  await capture('list-scrolled');
});

scene('exhausted budgets', async ({ app, backend, page, t, capture }) => {
  await openSeededList({ app, backend, page, t }, 'exhaustedBudgetDriver');
  await capture('list-budgets-exhausted');
});

scene('list without rows', async ({ app, backend, page, t, capture }) => {
  await app.stallRequests(LIST_PATHS);
  await app.open({
    user: await backend.createDriver({ services: ['fuel', 'park'] }),
  });
  await openTab({ app, t });
  await capture('list-loading');

  await app.failRequests(LIST_PATHS);
  await app.restart();
  await openTab({ app, t });
  await expect(
    page.getByText(t('common:errorState.title')).last(),
  ).toBeVisible();
  await capture('list-error');

  await page.unrouteAll();
  await app.restart();
  await openTab({ app, t });
  await expect(page.getByText(t('transactions:empty.title'))).toBeVisible();
  await capture('list-empty');
});

scene('details', async ({ app, backend, page, t, capture }) => {
  await openSeededList({ app, backend, page, t });
  for (const service of ['fuel', 'charge', 'park', 'expense']) {
    await page
      .getByRole('radio', { name: t(`common:services.${service}`) })
      .click();
    await getRows(page).first().click();
    await expect(page.getByText(t('transactions:facts.source'))).toBeVisible();
    await capture(`detail-${service}`);
    await pressButton(page, t('common:actions.back'));
  }
});

scene('declined payment', async ({ app, backend, page, t, capture }) => {
  const user = await backend.createDriver();
  await backend.payWithCard(user, { service: 'toll' });
  await app.open({ user });
  await openTab({ app, t });
  await getRows(page).click();
  await capture('detail-declined');

  await app.failRequests(DETAIL_PATH, { status: 404, code: 'not_found' });
  await app.restart();
  await openTab({ app, t });
  await getRows(page).click();
  await capture('detail-error');
});

scene('long texts', async ({ app, backend, page, t, capture }) => {
  const limitCents = 2_500_000;
  const user = await backend.createDriver({
    services: ['fuel', 'garage', 'expense'],
    limitCentsByService: { garage: limitCents, expense: limitCents },
  });
  await backend.payWithCard(user, {
    service: 'garage',
    amountCents: 2_123_456,
    merchant: {
      name: LONG_NAME,
      address: 'Burgemeester Baron van Voorst tot Voorstweg 1204',
      city: 'Mönchengladbach',
      countryCode: 'DE',
    },
  });
  await app.open({ user });
  await openTab({ app, t });
  await expect(getRows(page)).toBeVisible();
  await capture('list-long-texts');
  await getRows(page).click();
  await capture('detail-long-texts');
  await pressButton(page, t('common:actions.back'));
  await page.getByRole('radio', { name: t('common:services.fuel') }).click();
  await capture('list-filter-empty');
});

scene('statement', async ({ app, backend, page, t, capture }) => {
  await app.open({ user: await backend.createDriver() });
  await openTab({ app, t });
  await pressButton(page, t('transactions:header.export'));
  await capture('statement');
  await page
    .getByRole('button', {
      name: t('transactions:statement.send', { period: '' }),
    })
    .click();
  await expect(
    page.getByText(t('transactions:statement.sentTitle')),
  ).toBeVisible();
  await capture('statement-sent');
});
