import {
  findLocation,
  getMarkers,
  moveMap,
  openLocation,
  planRoute,
  searchDestination,
} from '../../../test/e2e/mapActions.mjs';
import { expect, scene } from '../scene.mjs';

const LOCATION_PATH = /\/locations\/[\da-f-]{36}/;
const LONG_NAME =
  'Tankstation en wasstraat Burgemeester van Nispen tot Sevenaerlaan';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getRows = page =>
  page.getByTestId('location-list').getByRole('button', { name: ',' });
const openSheet = page =>
  page.getByRole('button', { expanded: false }).last().click();

async function openMapInUtrecht({ app, backend, page }, policy) {
  const user = await backend.createDriver(policy);
  await app.open({ user });
  await expect(getMarkers(page, '€').first()).toBeVisible();
  return user;
}

scene('browse', async ({ app, backend, page, t, capture }) => {
  await openMapInUtrecht({ app, backend, page });
  await capture('map');

  const resumeRequests = await app.stallRequests('/locations/nearby');
  await openSheet(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('nearby-loading');
  await resumeRequests();
  await page.getByRole('radio', { name: t('map:nearby.price') }).click();
  await expect(getRows(page).first()).toBeVisible();
  await capture('nearby');

  await getButton(page, t('map:filters.title')).click();
  await page.getByRole('radio', { name: 'CCS' }).click();
  await capture('filters');
});

scene('empty', async ({ app, backend, page, t, capture }) => {
  await openMapInUtrecht({ app, backend, page }, { region: 'NL' });
  await moveMap(page, { lat: 50.94, lon: 6.96, spanDegrees: 0.2 });
  await expect(getMarkers(page)).toHaveCount(0);
  await openSheet(page);
  await expect(page.getByText(t('map:nearby.emptyTitle'))).toBeVisible();
  await capture('nearby-empty');

  await app.failRequests('/locations');
  await moveMap(page, { lat: 51.22, lon: 6.78, spanDegrees: 0.2 });
  await expect(page.getByText(t('map:viewport.failed'))).toBeVisible();
  await capture('map-error');
});

scene('offline', async ({ app, backend, page, t, capture }) => {
  await openMapInUtrecht(
    { app, backend, page },
    { services: ['fuel', 'charge'] },
  );
  await app.setOffline(true);
  await expect(page.getByText(t('common:offline.stale'))).toBeVisible();
  await capture('map-offline');

  await getMarkers(page, 'kWh').first().dispatchEvent('click');
  await expect(page.getByText(t('map:detail.failed'))).toBeVisible();
  await capture('detail-offline');
});

scene('no-position', async ({ app, backend, page, t, capture }) => {
  await app.open({
    user: await backend.createDriver(),
    deviceState: { locationPermission: 'denied' },
  });
  await expect(getMarkers(page).first()).toBeVisible();
  await capture('position-prompt');

  await app.setDeviceState({ locationPermission: 'blocked' });
  await app.restart();
  await expect(page.getByText(t('map:position.blocked.title'))).toBeVisible();
  await capture('position-blocked');

  await getButton(page, t('map:position.dismiss')).click();
  await capture('map-country');

  await planRoute(page, 'Eindhoven', t('map:search.destination'));
  await expect(page.getByPlaceholder(t('map:search.origin'))).toBeVisible();
  await capture('search-origin');
});

scene('search', async ({ app, backend, page, t, capture }) => {
  await openMapInUtrecht({ app, backend, page });
  await searchDestination(page, 'Stationsweg', t('map:search.destination'));
  await expect(
    page.getByRole('button', { name: /^Stationsweg/ }).first(),
  ).toBeVisible();
  await capture('search-results');

  await page.getByRole('textbox').fill('Xyzzy');
  await expect(page.getByText(t('map:search.emptyTitle'))).toBeVisible();
  await capture('search-empty');

  await app.failRequests('/geo/search', {
    status: 503,
    code: 'search_unavailable',
  });
  await page.getByRole('textbox').fill('Breda');
  await expect(getButton(page, t('common:actions.retry'))).toBeVisible();
  await capture('search-error');
});

scene('route', async ({ app, backend, page, t, capture }) => {
  const prompt = t('map:search.destination');
  const closeRoute = () => getButton(page, t('map:route.close')).click();
  await openMapInUtrecht(
    { app, backend, page },
    { services: ['fuel', 'charge'] },
  );
  await app.setDeviceState({ position: { lat: 52.37, lon: 4.89 } });
  await planRoute(page, 'Eindhoven', prompt);
  await expect(
    getMarkers(page, t('map:markers.onRoute')).nth(6),
  ).toBeAttached();
  await capture('route');

  await getButton(page, t('map:navigate.action')).click();
  await expect(getButton(page, 'Waze')).toBeVisible();
  await capture('navigate');
  await getButton(page, 'Waze').click();

  await closeRoute();
  await planRoute(page, 'Schiermonnikoog', prompt);
  await expect(page.getByText(t('errors:route_not_found'))).toBeVisible();
  await capture('route-impossible');

  await closeRoute();
  await app.failRequests('/geo/route', {
    status: 503,
    code: 'routing_unavailable',
  });
  await planRoute(page, 'Zwolle', prompt);
  await expect(page.getByText(t('map:route.failed'))).toBeVisible();
  await capture('route-error');

  await closeRoute();
  await searchDestination(page, '', prompt);
  await capture('search-recent');
});

scene('detail', async ({ app, backend, page, t, capture }) => {
  const user = await openMapInUtrecht({ app, backend, page });
  for (const type of ['charge', 'park_zone', 'fuel', 'garage', 'wash']) {
    await openLocation(page, await findLocation(user, { types: [type] }));
    await expect(getButton(page, t('map:navigate.action'))).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(`detail-${type}`);
    await getButton(page, t('common:actions.back')).click();
  }
});

scene('detail-states', async ({ app, backend, page, t, capture }) => {
  const user = await openMapInUtrecht({ app, backend, page });
  const goBack = () => getButton(page, t('common:actions.back')).click();
  const restoreReplies = await app.editReplies(LOCATION_PATH, location => ({
    ...location,
    name: LONG_NAME,
    price: null,
    fuelPrices: [],
    openingHours: null,
    openingState: { status: 'unknown', isAlwaysOpen: false, nextChange: null },
  }));
  await openLocation(page, await findLocation(user, { types: ['fuel'] }));
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeVisible();
  await capture('detail-unknown-values');
  await restoreReplies();
  await goBack();

  const resumeRequests = await app.stallRequests(LOCATION_PATH);
  await openLocation(page, await findLocation(user, { types: ['charge'] }));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('detail-loading');
  await resumeRequests();
  await goBack();

  await app.failRequests(LOCATION_PATH, { status: 404, code: 'not_found' });
  await openLocation(page, await findLocation(user, { types: ['garage'] }));
  await expect(page.getByText(t('map:detail.unavailableTitle'))).toBeVisible();
  await capture('detail-unavailable');
});

scene('shared-coordinate', async ({ app, backend, page, t, capture }) => {
  await openMapInUtrecht(
    { app, backend, page },
    { services: ['fuel', 'wash'] },
  );
  await app.editReplies('/locations', ({ locations }) => ({
    clusters: [],
    locations: locations
      .slice(0, 2)
      .map(location => ({ ...location, lat: 52.09, lon: 5.11 })),
  }));
  await moveMap(page, { lat: 52.09, lon: 5.11, spanDegrees: 0.06 });
  await getMarkers(page, t('map:markers.others', { count: 1 })).click();
  await expect(
    page.getByText(t('map:markers.chooserTitle', { count: 2 })),
  ).toBeVisible();
  await capture('shared-coordinate');
});
