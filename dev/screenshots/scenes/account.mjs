import { expect, scene } from '../scene.mjs';

function createActions({ page, t, capture }) {
  return {
    pressButton: key =>
      page.getByRole('button', { name: t(key), exact: true }).click(),
    fillField: (name, text) =>
      page
        .getByRole('textbox', {
          name: t(`account:fields.${name}`),
          exact: true,
        })
        .fill(text),
    async openMyPolicy() {
      await page.getByRole('button', { name: t('common:profile') }).click();
      await page
        .getByRole('button', { name: t('account:policy.title') })
        .click();
    },
    async captureWithText(name, key) {
      await page.getByText(t(key)).last().scrollIntoViewIfNeeded();
      await capture(name);
    },
  };
}

scene('sign-in', async ({ app, backend, page, t, capture }) => {
  const { pressButton, fillField, captureWithText } = createActions({
    page,
    t,
    capture,
  });
  await app.open();
  await captureWithText('sign-in', 'account:signIn.newHere');

  await pressButton('account:signIn.submit');
  await captureWithText('sign-in-invalid', 'account:validation.emailRequired');

  await fillField('email', backend.createEmailAddress());
  await fillField('password', 'incorrect');
  await pressButton('account:signIn.submit');
  await captureWithText('sign-in-refused', 'errors:invalid_credentials');

  await app.openLink('ritpas://sign-in?code=expired');
  await captureWithText('link-expired', 'account:magicLink.refusedTitle');

  await app.stallRequests('/auth/magic/redeem');
  await app.openLink('ritpas://sign-in?code=pending');
  await captureWithText('link-loading', 'account:magicLink.signingIn');
});

scene('new-account', async ({ app, backend, page, t, capture }) => {
  const { pressButton, fillField, captureWithText } = createActions({
    page,
    t,
    capture,
  });
  const email = backend.createEmailAddress();
  await app.open();
  await pressButton('account:signIn.createAccount');
  await fillField('email', email);
  await capture('create-account');

  await pressButton('account:requestLink.submit');
  await captureWithText('check-inbox', 'account:checkInbox.title');

  await app.openLink((await backend.waitForEmail(email)).link);
  await captureWithText('welcome', 'account:welcome.title');

  await fillField('name', 'Daan Bakker');
  await pressButton('common:actions.continue');
  await fillField('inviteCode', 'ABCD-1234');
  await pressButton('account:inviteCode.submit');
  await captureWithText('invite-code-refused', 'errors:invalid_invite_code');
});

scene('password-reset', async ({ app, backend, page, t, capture }) => {
  const { pressButton, fillField, captureWithText } = createActions({
    page,
    t,
    capture,
  });
  const { email } = await backend.createDriver();
  await app.open();
  await pressButton('account:signIn.forgotPassword');
  await fillField('email', email);
  await pressButton('account:requestLink.submit');
  await app.openLink((await backend.waitForEmail(email)).link);
  await captureWithText('password-reset', 'account:password.resetTitle');
});

scene('profile', async ({ app, backend, page, t, capture }) => {
  const { pressButton, captureWithText } = createActions({ page, t, capture });
  await app.open({
    user: await backend.createDriver(),
    deviceState: { backgroundLocationPermission: 'blocked' },
  });
  await pressButton('common:profile');
  await captureWithText('profile', 'account:profile.privacy');

  await page.getByText(t('map:navigate.setting')).click();
  await captureWithText('maps-app', 'map:navigate.waze');
  await pressButton('common:actions.close');

  await page.getByRole('switch').click();
  await captureWithText(
    'location-disclosure',
    'account:backgroundLocation.disclosureTitle',
  );
  await pressButton('common:actions.continue');
  await captureWithText('location-blocked', 'common:actions.openSettings');

  await pressButton('account:profile.editName');
  await captureWithText('name', 'common:actions.save');
  await pressButton('common:actions.close');

  await pressButton('account:signOut.action');
  await captureWithText('sign-out', 'account:signOut.message');
  await pressButton('common:actions.cancel');

  await pressButton('account:deleteAccount.action');
  await captureWithText('delete-account', 'account:deleteAccount.message');
  await pressButton('common:actions.cancel');

  await pressButton('account:password.changeTitle');
  await captureWithText('password', 'account:password.otherDevices');
});

scene('policy', async ({ app, backend, page, t, capture }) => {
  const { pressButton, openMyPolicy, captureWithText } = createActions({
    page,
    t,
    capture,
  });
  const user = await backend.createDriver({
    services: ['fuel', 'charge', 'park', 'wash', 'expense'],
    region: 'BENELUX',
  });
  const stopFailing = await app.failRequests('/me/budgets');
  await app.open({ user });
  await openMyPolicy();
  await captureWithText('policy-error', 'common:actions.retry');

  await stopFailing();
  await pressButton('common:actions.retry');
  await captureWithText('policy', 'account:policy.services');

  await app.setOffline(true);
  await captureWithText('policy-offline', 'common:offline.stale');
});

scene('policy-loading', async ({ app, backend, page, t, capture }) => {
  const { openMyPolicy } = createActions({ page, t, capture });
  await app.stallRequests('/me/budgets');
  await app.open({ user: await backend.createDriver() });
  await openMyPolicy();
  await capture('policy-loading');
});

scene('admin', async ({ app, backend, page, t, capture }) => {
  const { openMyPolicy, captureWithText } = createActions({ page, t, capture });
  const user = await backend.createDriver({
    role: 'admin',
    name: 'Anne-Fleur van Heemstra tot Oldenbarnevelt',
    companyName: 'Verenigde Installatiebedrijven Midden-Nederland B.V.',
    services: ['garage'],
    limitCentsByService: { garage: 99999999 },
  });
  await backend.createUser({ company: user.company, name: 'Daan Bakker' });
  await app.open({ user });
  await openMyPolicy();
  await captureWithText('policy-admin', 'account:policy.services');

  await page.getByText(t('account:driverPicker.label')).click();
  await expect(page.getByText('Daan Bakker')).toBeVisible();
  await capture('driver-picker');
});

scene('account-unavailable', async ({ app, backend, page, t, capture }) => {
  const { captureWithText } = createActions({ page, t, capture });
  await app.failRequests('/me');
  await app.open({ user: await backend.createDriver() });
  await captureWithText('account-unavailable', 'common:actions.retry');
});

scene('other-user', async ({ app, backend, page, t, capture }) => {
  const { captureWithText } = createActions({ page, t, capture });
  await app.open({ user: await backend.createDriver() });
  await expect(page.getByRole('tablist')).toBeVisible();
  await app.openLink('ritpas://sign-in?code=other');
  await captureWithText('switch-account', 'account:switchAccount.title');

  await page.evaluate(() => {
    localStorage.setItem('app:state:draftOwner', '{"userId":"other"}');
    localStorage.setItem('app:state:claimDrafts', '{"ids":["1","2"]}');
  });
  await app.restart();
  await captureWithText('other-user-drafts', 'account:otherUserDrafts.keep');
});

scene('recovery', async ({ app, page, t, capture }) => {
  const { captureWithText } = createActions({ page, t, capture });
  // The preview logs the error that the app reports.
  page.removeAllListeners('console');
  await app.open();
  await page.evaluate(() => localStorage.setItem('keychain', 'unreadable'));
  await app.restart();
  await captureWithText('recovery', 'account:recovery.restart');
});
