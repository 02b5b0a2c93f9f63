import { findLocation, getMarkers, moveMap } from './mapActions.mjs';
import { pressButton } from './support/actions.mjs';
import { expect, test } from './support/fixtures.mjs';

const NEW_PASSWORD = 'a longer sentence';
const UTRECHT_CENTER = { lat: 52.0876, lon: 5.106, spanDegrees: 0.015 };
const ANTWERP_CENTER = { lat: 51.22, lon: 4.4, spanDegrees: 0.05 };

const fillField = (page, label, text) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);

const getMapTab = page => page.getByRole('tab', { name: 'Map' });

async function signInWithPassword(page, { email, password }) {
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

async function signOut(page) {
  await pressButton(page, 'Profile');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
}

async function openMyPolicy(page) {
  await pressButton(page, 'Profile');
  await pressButton(page, /My policy/);
}

test('acceptance check 1: a new account sees only the services of its policy', async ({
  app,
  backend,
  page,
}) => {
  const company = await backend.createCompany({
    services: ['fuel', 'charge'],
    region: 'NL',
  });
  const email = backend.createEmailAddress();
  await app.open();

  await pressButton(page, 'Create an account');
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send link');
  await app.restart({ link: (await backend.waitForEmail(email)).link });
  await fillField(page, 'First and last name', 'Daan Bakker');
  await pressButton(page, 'Continue');
  await fillField(page, 'Invite code', ` ${company.inviteCode.toLowerCase()} `);
  await pressButton(page, 'Join company');

  await expect(page.getByRole('checkbox')).toHaveText([/Fuel/, /Charge/]);
  await moveMap(
    page,
    await findLocation(await backend.createDriver(), { types: ['fuel'] }),
  );
  await expect(getMarkers(page, 'Fuel station').first()).toBeVisible();
  await moveMap(page, UTRECHT_CENTER);
  await expect(getMarkers(page, 'Charge point').first()).toBeVisible();
  await expect(
    getMarkers(page, /Street parking|Parking garage|Car wash/),
  ).toHaveCount(0);
  const antwerpReply = page.waitForResponse(/\/locations\?.*bbox=4\./);
  await moveMap(page, ANTWERP_CENTER);
  expect(await (await antwerpReply).json()).toMatchObject({
    locations: [],
    clusters: [],
  });
  await expect(getMarkers(page)).toHaveCount(0);
});

test('acceptance check 11: switching to English changes all labels without a restart', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver();
  await user.api.patch('/me', { locale: 'nl' });
  await app.open({ user });
  await pressButton(page, 'Profiel');

  await page.getByRole('radio', { name: 'English' }).click();

  await expect(page.getByRole('heading', { name: 'Language' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab')).toHaveText([
    /Map/,
    /Transactions/,
    /Expenses/,
    /Card/,
  ]);
  await expect.poll(() => user.api.get('/me')).toMatchObject({ locale: 'en' });
});

test('a forgotten password is replaced through the e-mail', async ({
  app,
  backend,
  page,
}) => {
  const { email } = await backend.createDriver();
  await app.open();
  await pressButton(page, 'Forgot password?');
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send link');

  await app.openLink((await backend.waitForEmail(email)).link);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await signOut(page);
  await signInWithPassword(page, { email, password: NEW_PASSWORD });

  await expect(getMapTab(page)).toBeVisible();
});

test('a magic link works once', async ({ app, backend, page }) => {
  const { email } = await backend.createDriver();
  await app.open();
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'E-mail me a sign-in link');
  const { link } = await backend.waitForEmail(email);
  await app.openLink(link);
  await signOut(page);
  await expect(page.getByText('New here?')).toBeVisible();

  await app.openLink(link);

  await expect(
    page.getByText('This link has expired or was already used.'),
  ).toBeVisible();
});

test("an admin's change reaches the open policy", async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver({ region: 'NL' });
  await app.open({ user });
  await openMyPolicy(page);
  await expect(page.getByText('Throughout the Netherlands')).toBeVisible();

  await backend.setPolicy(user, {
    services: ['fuel'],
    region: 'BENELUX',
    limitCentsByService: { fuel: 12300 },
  });

  await expect(page.getByText('Benelux')).toBeVisible();
  await expect(page.getByText('€ 123 left')).toBeVisible();
});

test('a cold start without a connection shows the cached policy, and recovers', async ({
  app,
  backend,
  page,
}) => {
  await app.open({ user: await backend.createDriver({ region: 'BENELUX' }) });
  await openMyPolicy(page);
  await expect(page.getByText('Benelux')).toBeVisible();
  const staleNotice = page
    .getByRole('alert')
    .filter({ hasText: 'may be out of date' });

  await app.setOffline(true);
  await app.restart();
  await openMyPolicy(page);

  await expect(page.getByText('Benelux')).toBeVisible();
  await expect(staleNotice).toBeVisible();
  await app.setOffline(false);
  await expect(staleNotice).toBeHidden();
});

test('signing out revokes the tokens on the server', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver();
  await app.open({ user });

  await signOut(page);

  await expect(page.getByText('New here?')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow(/401/);
});

test('a deleted account cannot sign in again', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver();
  await app.open({ user });
  await pressButton(page, 'Profile');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete permanently');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await signInWithPassword(page, user);
  await expect(
    page.getByText('The e-mail address or password is incorrect.'),
  ).toBeVisible();
});
