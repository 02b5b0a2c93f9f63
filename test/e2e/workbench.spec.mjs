import { expect, test } from './support/fixtures.mjs';

test.use({ viewport: { width: 1280, height: 900 } });

const getPhone = page => page.frameLocator('iframe');

async function signInOnPhone(page, { email, password }) {
  await page.goto('/');
  await getPhone(page).getByLabel('E-mail address').fill(email);
  await getPhone(page).getByLabel('Password', { exact: true }).fill(password);
  await getPhone(page)
    .getByRole('button', { name: 'Sign in', exact: true })
    .click();
  await getPhone(page).getByRole('tab', { name: 'Transactions' }).click();
}

test('a test login signs the phone in', async ({ page }) => {
  await page.goto('/');

  await page
    .getByRole('group', { name: 'Test logins' })
    .getByRole('button')
    .first()
    .click();

  await expect(getPhone(page).getByRole('tab')).toHaveCount(4);
});

test('a sign-in link in the inbox opens on the phone', async ({
  backend,
  page,
}) => {
  const { email } = await backend.createDriver();
  await page.goto('/');
  await getPhone(page).getByLabel('E-mail address').fill(email);
  await getPhone(page)
    .getByRole('button', { name: 'E-mail me a sign-in link' })
    .click();

  await page.getByRole('button', { name: email }).click();

  await expect(getPhone(page).getByRole('tab')).toHaveCount(4);
});

test('the policy control changes the budgets on the phone', async ({
  backend,
  page,
}) => {
  await signInOnPhone(page, await backend.createDriver());

  await page.getByRole('button', { name: 'Edit services' }).click();
  await page.getByLabel('wash, € per month').fill('45');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(getPhone(page).getByText('€ 0 / € 45')).toBeVisible();
});

test('the payment control pays with the card of the signed-in user', async ({
  backend,
  page,
}) => {
  await signInOnPhone(page, await backend.createDriver());

  await page.getByRole('button', { name: 'At a wash' }).click();

  await expect(getPhone(page).getByText('€ 15 / € 250')).toBeVisible();
});
