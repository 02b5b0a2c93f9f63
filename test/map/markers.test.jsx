import { fireEvent, screen, within } from '@testing-library/react-native';
import { LOCATION_POLLING_INTERVAL_MS } from '../../src/config/map';
import { createFakeApi } from '../fakeApi/createFakeApi';
import {
  createFuelStation,
  createWash,
  EINDHOVEN,
  UTRECHT,
} from '../fakeApi/mapFactories';
import { advanceTime, renderApp, setAppState } from '../renderApp';
import {
  countMapGestureRequests,
  listMarkerRenders,
  updateConnector,
} from '../speed/workCounts';
import { pressButton, pressControl } from '../userActions';
import {
  getMarker,
  listMarkerTitles,
  moveMap,
  openLocation,
  renderMapInUtrecht,
} from './mapActions';

const AMSTERDAM = { lat: 52.37, lon: 4.9 };

function createApiWithThreeCities() {
  const api = createFakeApi();
  api.state.locations = [
    createFuelStation({ name: 'Amsterdam', ...AMSTERDAM }),
    createFuelStation({ name: 'Eindhoven', ...EINDHOVEN }),
    createFuelStation({ name: 'Utrecht', ...UTRECHT }),
  ];
  return api;
}

test.each([
  [/Tankpunt Lage Weide/, /1\.949/],
  [/Laadplein Jaarbeurs/, /2\/3/],
  [/Zone 33012/, /5\.80/],
])('the marker %s shows %s', async (name, expectedLabel) => {
  await renderMapInUtrecht();

  expect(getMarker(name)).toHaveTextContent(expectedLabel);
});

test('pressing a cluster zooms in on it', async () => {
  const api = createFakeApi();
  api.state.clusters = [
    {
      id: '8/131/84',
      ...AMSTERDAM,
      locationCount: 1234,
      bbox: [4.5, 52, 5.5, 52.6],
    },
  ];
  const { user, platform } = await renderApp({ api });
  expect(getMarker('1234 places, zoom in')).toHaveTextContent('1.2k');

  await user.press(getMarker('1234 places, zoom in'));

  expect(platform.controls.mapCamera.animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({
      latitude: 52.37,
      longitude: 4.9,
      longitudeDelta: 1,
    }),
    expect.any(Number),
  );
});

test('each of the locations at one coordinate can be opened', async () => {
  const api = createFakeApi();
  api.state.locations = [createFuelStation(UTRECHT), createWash(UTRECHT)];
  const { user } = await renderMapInUtrecht({ api });

  await openLocation(user, /Tankpunt Lage Weide.*and 1 more here/);
  await pressButton(user, /Wasstraat De Meern/);

  expect(
    screen.getByRole('heading', { name: 'Wasstraat De Meern' }),
  ).toBeOnTheScreen();
});

test('the region events of one gesture send one request', async () => {
  expect(await countMapGestureRequests()).toBe(1);
});

test('markers stay on the map while the next area loads', async () => {
  const api = createApiWithThreeCities();
  await renderMapInUtrecht({ api });
  api.setLatency(3000, 'listLocations');

  await moveMap(AMSTERDAM);

  expect(listMarkerTitles()).toEqual(['Utrecht']);
});

test('a late reply does not replace a newer one', async () => {
  const api = createApiWithThreeCities();
  await renderMapInUtrecht({ api });
  api.setLatency(3000, 'listLocations');
  await moveMap(AMSTERDAM);
  api.setLatency(0);
  await moveMap(EINDHOVEN);

  await advanceTime(3000);

  expect(listMarkerTitles()).toEqual(['Eindhoven']);
});

test('a connector update renders only its marker', async () => {
  expect(await listMarkerRenders(updateConnector)).toEqual([
    expect.stringMatching(/^Laadplein Jaarbeurs.*1 of 3 free/),
  ]);
});

test('a pan renders none of the markers that stay in view', async () => {
  const panMap = () => moveMap({ lat: 52.091, lon: 5.111 });

  expect(await listMarkerRenders(panMap)).toEqual([]);
});

test('a marker stops tracking view changes once it is laid out', async () => {
  await renderMapInUtrecht();
  const marker = getMarker(/Tankpunt Lage Weide/);
  expect(marker).toHaveProp('tracksViewChanges', true);

  fireEvent(within(marker).getByText('1.949'), 'layout');

  expect(marker).toHaveProp('tracksViewChanges', false);
});

test('the map is not polled in the background', async () => {
  const { api } = await renderMapInUtrecht();
  await setAppState('background');
  const requestCount = api.getRequests('listLocations').length;

  await advanceTime(3 * LOCATION_POLLING_INTERVAL_MS);

  expect(api.getRequests('listLocations')).toHaveLength(requestCount);
});

test('a map that shows more than the world requests a valid bbox', async () => {
  const { api } = await renderApp();

  await moveMap(UTRECHT, 400);

  expect(api.getRequests('listLocations').at(-1).query.bbox).toBe(
    '-180,-90,180,90',
  );
});

test('an area that failed to load loads on a retry', async () => {
  const api = createApiWithThreeCities();
  const stopRefusing = api.refuseOperation('listLocations', {
    status: 500,
    code: 'internal_error',
  });
  const { user } = await renderApp({ api });
  expect(
    screen.getByText('The places in this area did not load.'),
  ).toBeOnTheScreen();

  stopRefusing();
  await pressButton(user, 'Try again');

  expect(listMarkerTitles()).toEqual(['Amsterdam', 'Eindhoven', 'Utrecht']);
});

test('markers refresh when the driver returns to the map', async () => {
  const { api, user } = await renderApp({ tab: 'Card' });
  api.state.locations = [createWash()];

  await pressControl(user, 'tab', 'Map');

  expect(listMarkerTitles()).toEqual(['Wasstraat De Meern']);
});
