import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createFuelStation, UTRECHT } from '../fakeApi/mapFactories';
import { triggerEvent } from '../renderApp';
import { pressControl } from '../userActions';
import {
  listMarkerTitles,
  moveMap,
  openLocation,
  renderMapInUtrecht,
} from './mapActions';

const STALE_MESSAGE = /may be out of date/;

test('a visited area keeps its markers after a small pan', async () => {
  const { api } = await renderMapInUtrecht();
  await triggerEvent(() => api.setOffline(true));

  await moveMap({ lat: 52.093, lon: 5.113 });

  expect(listMarkerTitles()).toHaveLength(5);
  expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
});

test('a cold start shows the visited markers', async () => {
  const { api, restartApp } = await renderMapInUtrecht();
  await triggerEvent(() => api.setOffline(true));

  await restartApp();

  expect(listMarkerTitles()).toHaveLength(5);
  expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
});

test('a slow start shows the visited markers before any reply', async () => {
  const { api, restartApp } = await renderMapInUtrecht();
  api.setLatency(5000);

  await restartApp();

  expect(listMarkerTitles()).toHaveLength(5);
});

test('a cold start shows the details of a location that was opened before', async () => {
  const { api, user, restartApp } = await renderMapInUtrecht();
  await openLocation(user, /Tankpunt Lage Weide/);
  await triggerEvent(() => api.setOffline(true));
  await restartApp();

  await openLocation(user, /Tankpunt Lage Weide/);

  expect(screen.getByText('€ 1.799')).toBeOnTheScreen();
  expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
});

test('a location that was never opened still has its address and Navigate', async () => {
  const { api, user } = await renderMapInUtrecht();
  await triggerEvent(() => api.setOffline(true));

  await openLocation(user, /Tankpunt Lage Weide/);

  expect(screen.getByText(/Croeselaan 6, Utrecht/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Navigate' })).toBeEnabled();
});

test('an area that was never visited says why it is empty', async () => {
  const { api } = await renderMapInUtrecht();
  await triggerEvent(() => api.setOffline(true));

  await moveMap({ lat: 48.85, lon: 2.35 });

  expect(screen.getByText(/Only areas you viewed before/)).toBeOnTheScreen();
});

test('chips filter the visited markers', async () => {
  const api = createFakeApi();
  api.state.policy.services = ['fuel', 'charge'];
  const { user } = await renderMapInUtrecht({ api });
  await triggerEvent(() => api.setOffline(true));

  await pressControl(user, 'checkbox', 'Charge');

  expect(listMarkerTitles()).toEqual(['Tankpunt Lage Weide']);
});

test('markers visited under a wider region are not shown', async () => {
  const paris = { lat: 48.85, lon: 2.35 };
  const api = createFakeApi();
  api.state.locations.push(createFuelStation({ countryCode: 'FR', ...paris }));
  const { restartApp } = await renderMapInUtrecht({ api });
  await moveMap(paris);
  api.state.policy.region = 'NL';
  await restartApp();
  await triggerEvent(() => api.setOffline(true));

  await moveMap(paris);

  expect(listMarkerTitles()).toEqual([]);
});

test('a narrowed region hides its markers even if they fail to load again', async () => {
  const api = createFakeApi();
  api.state.locations = [createFuelStation({ countryCode: 'DE' })];
  await renderMapInUtrecht({ api });
  api.state.policy.region = 'NL';
  api.refuseOperation('listLocations', {
    status: 503,
    code: 'service_unavailable',
  });

  await triggerEvent(() =>
    api.emit('invalidate', { tags: ['Policy', 'Locations'] }),
  );

  expect(listMarkerTitles()).toEqual([]);
});

test('the map refreshes when the connection returns', async () => {
  const { api } = await renderMapInUtrecht();
  await triggerEvent(() => api.setOffline(true));
  api.state.locations = [createFuelStation({ name: 'New', ...UTRECHT })];

  await triggerEvent(() => api.setOffline(false));

  expect(listMarkerTitles()).toEqual(['New']);
  expect(screen.queryByText(STALE_MESSAGE)).toBeNull();
});
