import { openLocation } from './mapActions.mjs';
import {
  findCharger,
  findZone,
  provideDriver,
  startSession,
} from './sessionActions.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';

const CHARGING_MERCHANT_CATEGORY = '5552';

const test = baseTest.extend({ user: provideDriver });

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getText = (page, text) => page.getByText(text).filter({ visible: true });

const setOperatorMode = (backend, operator, mode) =>
  backend.simulators.put(`/${operator}-operator/control/mode`, {
    mode,
    delaySeconds: 3,
  });

test.afterEach(async ({ backend }) => {
  await setOperatorMode(backend, 'charge', 'normal');
  await setOperatorMode(backend, 'parking', 'normal');
});

test('acceptance check 2: an exhausted budget refuses the start and creates no session', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver({
    limitCentsByService: { charge: 5000 },
  });
  await backend.payWithCard(user, {
    service: 'garage',
    merchant: { mcc: CHARGING_MERCHANT_CATEGORY },
    amountCents: 5000,
  });
  await app.open({ user });
  await openLocation(page, await findCharger(user));

  await getButton(page, 'Start charging').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Budget for this service used up',
  );
  expect((await user.api.get('/sessions')).items).toEqual([]);
});

test('acceptance check 3: a charging session goes from starting to active to ended and is listed with its kWh', async ({
  app,
  backend,
  page,
  user,
}) => {
  await setOperatorMode(backend, 'charge', 'slow');
  await app.open({ user });
  await openLocation(page, await findCharger(user));

  await getButton(page, 'Start charging').click();
  await expect(getText(page, 'Starting to charge…')).toBeVisible();
  await expect(getText(page, /^(?!0\.0)\d+\.\d$/)).toBeVisible();

  await getButton(page, 'Stop charging').click();
  await getButton(page, 'Done').click();
  await app.openTab('Transactions');

  await expect(getText(page, /\d\skWh/)).toBeVisible();
  expect((await user.api.get('/sessions')).items).toMatchObject([
    { state: 'ended' },
  ]);
});

test('acceptance check 4: a second parking session is blocked with a notice', async ({
  app,
  page,
  user,
}) => {
  await startSession(user, 'park');
  await app.open({ user });
  await openLocation(page, await findZone(user));
  await expect(getText(page, 'X-999-XX')).toBeVisible();

  await getButton(page, 'Start parking').click();

  await expect(getText(page, /Stop that one first/)).toBeVisible();
  expect((await user.api.get('/sessions')).items).toHaveLength(1);
});

test('parks by the code on the sign with a new plate, and stops from the session bar', async ({
  app,
  page,
  user,
}) => {
  const { zoneCode } = await findZone(user);
  await app.open({ user });

  await getButton(page, 'Zone code').click();
  await page.getByRole('textbox', { name: 'Zone code' }).fill(zoneCode);
  await page.getByRole('button', { name: `Zone ${zoneCode}` }).click();
  await page.getByRole('button', { name: 'Licence plate' }).click();
  await page.getByLabel('New licence plate').fill('12 abc 3');
  await getButton(page, 'Add licence plate').click();
  await getButton(page, 'Start parking').click();
  await expect(getText(page, /^Live$/)).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Stop parking').click();

  await expect(getButton(page, 'Done')).toBeVisible();
  expect((await user.api.get('/sessions')).items).toMatchObject([
    { state: 'ended', licensePlate: '12ABC3' },
  ]);
});

test('extends the end time on the server', async ({ app, page, user }) => {
  const endsAtMs = new Date().setSeconds(0, 0) + 3_600_000;
  const { id } = await startSession(user, 'park', {
    endsAt: new Date(endsAtMs),
  });
  await app.open({ user, link: `ritpas://sessions/${id}` });

  await getButton(page, 'Extend').click();
  await page.getByRole('radio', { name: '+30 min' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Save')).toBeHidden();
  const { endsAt } = await user.api.get(`/sessions/${id}`);
  expect(Date.parse(endsAt) - endsAtMs).toBe(1_800_000);
});

test('starts with Try again after the operator refused', async ({
  app,
  backend,
  page,
  user,
}) => {
  await setOperatorMode(backend, 'charge', 'refusing');
  await app.open({ user });
  await openLocation(page, await findCharger(user));
  await getButton(page, 'Start charging').click();
  await expect(getText(page, 'Charging did not start')).toBeVisible();
  await setOperatorMode(backend, 'charge', 'normal');

  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Stop charging')).toBeVisible();
});

test('shows the receipt when the cable is unplugged', async ({
  app,
  backend,
  page,
  user,
}) => {
  const { id } = await startSession(user, 'charge');
  await app.open({ user, link: `ritpas://sessions/${id}` });
  await expect(getButton(page, 'Stop charging')).toBeVisible();

  await backend.simulators.post('/charge-operator/control/unplug', {});

  await expect(getButton(page, 'Done')).toBeVisible();
});

test('reminds a driver who leaves the zone, and opens the session from the notification', async ({
  app,
  page,
  user,
}) => {
  const { id, location } = await startSession(user, 'park');
  await app.open({ user, link: `ritpas://sessions/${id}` });
  await getButton(page, 'Turn on').click();
  await getButton(page, 'Continue').click();
  await expect(getText(page, /We will remind you/).first()).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeHidden();
  await getButton(page, 'Close').click();

  await app.setDeviceState({
    position: { lat: location.lat + 0.05, lon: location.lon },
  });
  await getText(page, `Still parked in zone ${location.zoneCode}?`).click();

  await expect(
    page.getByRole('heading', { name: 'Parking', exact: true }),
  ).toBeVisible();
});
