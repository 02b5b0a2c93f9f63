import { openPayWithCard } from '../../../test/e2e/cardActions.mjs';
import { pressButton } from '../../../test/e2e/support/actions.mjs';
import { expect, scene } from '../scene.mjs';

const pressAddToWallet = page =>
  page.getByRole('button', { name: 'wallet' }).click();

async function openCardTab({ app, t }, options) {
  await app.open(options);
  await app.openTab(t('common:tabs.Card'));
}

scene('wallet and block', async ({ app, backend, page, t, capture }) => {
  const user = await backend.createDriver();
  await openCardTab({ app, t }, { user });
  await expect(page.getByText(t('card:token.none.title'))).toBeVisible();
  await capture('card');

  for (const walletResult of ['cancelled', 'refused']) {
    await app.setDeviceState({ walletResult });
    await pressAddToWallet(page);
    await expect(
      page.getByText(t(`card:wallet.${walletResult}`)),
    ).toBeVisible();
    await capture(`wallet-${walletResult}`);
  }

  await openCardTab(
    { app, t },
    { user, deviceState: { isAirplaneMode: true } },
  );
  await capture('card-offline');
  await app.setOffline(false);
  await pressAddToWallet(page);
  await expect(page.getByText(t('card:wallet.present'))).toBeVisible();
  await capture('wallet-added');

  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await capture('card-blocked');
});

scene('long names', async ({ app, backend, page, t, capture }) => {
  const user = await backend.createDriver({
    name: 'Anne-Marie van der Heijden-Oosterhuis tot Westerflier',
    companyName:
      'Installatie- en Onderhoudsbedrijf Gebroeders Van der Meulen B.V.',
    services: ['fuel'],
  });
  await openCardTab(
    { app, t },
    { user, deviceState: { walletResult: 'unavailable' } },
  );
  await expect(page.getByText(t('card:wallet.unavailable'))).toBeVisible();
  await capture('wallet-unavailable-long-names');
});

scene('no card data', async ({ app, backend, t, capture }) => {
  const user = await backend.createDriver();
  await app.stallRequests('/card');
  await openCardTab({ app, t }, { user });
  await capture('card-loading');
  await app.failRequests('/card');
  await openCardTab({ app, t }, { user });
  await capture('card-error');
  await app.editReplies('/card', card => ({ ...card, last4: null }));
  await openCardTab({ app, t }, { user });
  await capture('card-preparing');
});

scene('charge token', async ({ app, backend, page, t, capture }) => {
  async function captureTokenState(name, titleKey) {
    await openCardTab({ app, t }, {});
    await page.getByText(t(titleKey)).evaluate(title => title.scrollIntoView());
    await capture(name);
  }

  const user = await backend.createDriver({ showsChargeTokenPrompt: true });
  await app.open({ user });
  await expect(page.getByText(t('card:prompt.title'))).toBeVisible();
  await capture('token-prompt');

  await pressButton(page, t('card:prompt.sendHome'));
  await pressButton(page, t('card:request.confirm'));
  await capture('token-request-invalid');
  await page.getByRole('radio', { name: t('card:delivery.company') }).click();
  await pressButton(page, t('card:request.confirm'));
  await expect(page.getByText(t('card:request.success'))).toBeVisible();
  await captureTokenState('token-requested', 'card:token.requested.title');

  const printedNumber = await backend.shipChargeToken(user);
  await captureTokenState('token-shipped', 'card:token.shipped.title');
  await pressButton(page, t('card:activation.open'));
  await page.getByLabel(t('card:activation.printedNumber')).fill('NL-RIT-1');
  await pressButton(page, t('card:activation.submit'));
  await capture('token-activation-refused');

  await user.api.post('/charge-token/activate', { printedNumber });
  await captureTokenState('token-active', 'card:token.active.title');
  await pressButton(page, t('card:report.title'));
  await page
    .getByRole('radio', { name: t('card:report.reasons.stolen') })
    .click();
  await capture('token-report');
  await pressButton(page, t('card:report.submit'));
  await expect(page.getByText(t('card:report.success'))).toBeVisible();
  await captureTokenState(
    'token-reported',
    'card:token.requested.title_replacement',
  );
});

scene('pay with card', async ({ app, backend, page, t, capture }) => {
  const user = await backend.createDriver({
    services: ['fuel'],
    limitCentsByService: { fuel: 7484 },
  });
  await app.open({ user });
  await openPayWithCard({ page, t, user });
  await capture('pay-without-wallet');
  await pressAddToWallet(page);
  await expect(page.getByText(t('card:pay.waiting'))).toBeVisible();
  await capture('pay-ready');

  await backend.payWithCard(user, { service: 'fuel', clearingDelayMs: 0 });
  await expect(
    page.getByText(t('transactions:statuses.settled')),
  ).toBeVisible();
  await capture('pay-receipt');

  await pressButton(page, t('common:actions.done'));
  await openPayWithCard({ page, t, user });
  await capture('pay-budget-exhausted');
});

scene(
  'pay on a phone without a wallet',
  async ({ app, backend, page, t, capture }) => {
    const user = await backend.createDriver({ services: ['fuel', 'expense'] });
    await app.open({ user, deviceState: { walletResult: 'unavailable' } });
    await openPayWithCard({ page, t, user });
    await expect(page.getByText(t('card:pay.claimInstead'))).toBeVisible();
    await capture('pay-wallet-unavailable');
  },
);
