import {
  findLocation,
  getMarkers,
  moveMap,
  openLocation,
  planRoute,
  searchDestination,
} from './mapActions.mjs';
import { expect, test } from './support/fixtures.mjs';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getRows = page =>
  page.getByTestId('location-list').getByRole('button', { name: ',' });

test('acceptance check 10: with region BENELUX, Germany has no markers', async ({
  app,
  backend,
  page,
}) => {
  await app.open({ user: await backend.createDriver({ region: 'BENELUX' }) });
  await moveMap(page, { lat: 51.22, lon: 4.4, spanDegrees: 0.2 });
  await expect(page.getByText(/\d places in view/)).toBeVisible();

  await moveMap(page, { lat: 50.94, lon: 6.96, spanDegrees: 0.2 });

  await expect(page.getByText('No places in view')).toBeVisible();
  await expect(getMarkers(page)).toHaveCount(0);
});

test('a wider region brings its markers to the open map', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver({ region: 'BENELUX' });
  await app.open({ user });
  await moveMap(page, { lat: 50.94, lon: 6.96, spanDegrees: 0.2 });
  await expect(page.getByText('No places in view')).toBeVisible();

  await backend.setPolicy(user, { region: 'EUROPE' });

  await expect(page.getByText(/\d places in view/)).toBeVisible();
});

test('acceptance check 12: the route highlights stations and Navigate opens a maps app', async ({
  app,
  backend,
  page,
}) => {
  await app.open({ user: await backend.createDriver({ services: ['fuel'] }) });

  await planRoute(page, 'Eindhoven');

  await expect(page.getByTestId('route-line')).toBeVisible();
  await expect(
    getMarkers(page, /Fuel station, €.*on your route/).first(),
  ).toBeVisible();
  await expect(
    getMarkers(page, 'Fuel station, zoom in, on your route').nth(4),
  ).toBeVisible();
  await expect(getMarkers(page, /places, zoom in$/).first()).toBeVisible();

  await getButton(page, 'Navigate').click();
  await getButton(page, 'Google Maps').click();

  await expect
    .poll(async () => (await app.getDeviceState()).openedUrls)
    .toEqual([
      expect.stringMatching(/google\.com\/maps.*destination=51\.44\d*,5\.47/),
    ]);
});

test('one drag sends one request', async ({ app, backend, page }) => {
  await app.open({ user: await backend.createDriver() });
  await expect(getMarkers(page, '€').first()).toBeVisible();
  const isViewportRequest = request => request.url().includes('/locations?');
  const requests = [];
  page.on('request', request => requests.push(request));
  const responsePromise = page.waitForResponse(isViewportRequest);

  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(80, 420, { steps: 12 });
  await page.mouse.up();
  await responsePromise;

  expect(requests.filter(isViewportRequest)).toHaveLength(1);
});

test('a fuel station and the wash at its coordinate are each selectable', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver({ services: ['fuel', 'wash'] });
  const { items } = await user.api.get(
    '/locations/nearby?lat=52.09&lon=5.11&types=wash',
  );
  const wash = items.find(({ network }) => network === 'discount');
  await app.open({ user });
  await moveMap(page, wash);

  await getMarkers(page, 'and 1 more here').click();
  await page.getByRole('button', { name: wash.name }).click();

  await expect(page.getByRole('heading', { name: wash.name })).toBeVisible();
});

test('the nearby list starts with the nearest location', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver({ services: ['fuel'] });
  const station = await findLocation(user);
  await app.open({ user });

  await page.getByRole('button', { name: /places? nearby/ }).click();

  await expect(getRows(page).first()).toContainText(station.name);
});

test('a cold start without a connection shows a visited area and its details', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createDriver({ services: ['fuel'] });
  const station = await findLocation(user);
  await app.open({ user });
  const responsePromise = page.waitForResponse(
    async response =>
      response.url().includes('/locations?') &&
      (await response.text()).includes(station.id),
  );
  await moveMap(page, station);
  await responsePromise;
  await openLocation(page, station);
  await expect(page.getByText('Price per litre')).toBeVisible();

  await app.setOffline(true);
  await app.restart();
  await openLocation(page, { ...station, lon: station.lon + 0.0005 });

  await expect(page.getByText('Price per litre')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('may be out of date');
});

test('an island without roads has no route', async ({ app, backend, page }) => {
  await app.open({ user: await backend.createDriver() });

  await planRoute(page, 'Schiermonnikoog');

  await expect(page.getByText('No route', { exact: true })).toBeVisible();
});

test.describe('during an outage', () => {
  const setOutage = (backend, engine, isDown) =>
    backend.simulators.put(`/${engine}/control/outage`, { isDown });

  test.afterEach(async ({ backend }) => {
    await setOutage(backend, 'router', false);
    await setOutage(backend, 'geocoder', false);
  });

  test('the route loads on a retry after the router returns', async ({
    app,
    backend,
    page,
    t,
  }) => {
    await app.open({ user: await backend.createDriver() });
    await setOutage(backend, 'router', true);
    await planRoute(page, 'Eindhoven');
    await expect(page.getByText(t('errors:routing_unavailable'))).toBeVisible();

    await setOutage(backend, 'router', false);
    await getButton(page, 'Try again').click();

    await expect(page.getByTestId('route-line')).toBeVisible();
  });

  test('the search says that the geocoder is unavailable', async ({
    app,
    backend,
    page,
    t,
  }) => {
    await app.open({ user: await backend.createDriver() });
    await setOutage(backend, 'geocoder', true);

    await searchDestination(page, 'Eindhoven');

    await expect(page.getByText(t('errors:search_unavailable'))).toBeVisible();
  });
});
