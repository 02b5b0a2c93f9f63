import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { LOCATION_POLLING_INTERVAL_MS } from '../../src/config/map';
import { createFakeApi } from '../fakeApi/createFakeApi';
import {
  createChargeLocation,
  createFuelStation,
} from '../fakeApi/mapFactories';
import { advanceTime, triggerEvent } from '../renderApp';
import { pressButton, pressControl } from '../userActions';
import {
  getMarker,
  listMarkerTitles,
  listRowLabels,
  moveMap,
  planRoute,
  renderMapInUtrecht,
} from './mapActions';

test('the best stops are listed with price and distance along the route', async () => {
  const api = createFakeApi();
  api.state.routeStops = [
    createFuelStation({ name: 'De Lucht', lat: 51.765, lon: 5.29 }),
    createChargeLocation({ name: 'Velder', lat: 51.57, lon: 5.4 }),
  ];
  const { user } = await renderMapInUtrecht({ api });

  await planRoute(user);

  expect(listRowLabels()).toEqual([
    'De Lucht, Fuel station, € 1.949/l, Cheapest, After 38 km, Euro 95 (E10)',
    'Velder, Charge point, € 0.62/kWh, 2 of 3 free, After 61 km',
  ]);
});

async function renderRouteWithStop(stop) {
  const api = createFakeApi();
  api.state.routeStops = [stop];
  const app = await renderMapInUtrecht({ api });
  await planRoute(app.user);
  return app;
}

const refuseRoute = api =>
  api.refuseOperation('getRoute', { status: 503, code: 'routing_unavailable' });

test('the availability of a stop stays current', async () => {
  const stop = createChargeLocation();
  await renderRouteWithStop(stop);
  stop.connectors[0].status = 'occupied';

  await advanceTime(LOCATION_POLLING_INTERVAL_MS + 1000);

  expect(listRowLabels()).toEqual([expect.stringContaining('1 of 3 free')]);
});

test('stops that fail to refresh stay, marked as out of date', async () => {
  const { api } = await renderRouteWithStop(createFuelStation());
  refuseRoute(api);

  await advanceTime(LOCATION_POLLING_INTERVAL_MS + 1000);

  expect(listRowLabels()).toHaveLength(1);
  expect(screen.getByText(/may have changed/)).toBeOnTheScreen();
});

test('a narrowed region hides its stops even if they fail to load again', async () => {
  const { api } = await renderRouteWithStop(
    createFuelStation({ countryCode: 'DE' }),
  );
  api.state.policy.region = 'NL';
  refuseRoute(api);

  await triggerEvent(() => api.emit('invalidate', { tags: ['Policy', 'Geo'] }));

  expect(listRowLabels()).toEqual([]);
});

describe('in the overview', () => {
  const STATION_POSITION = { lat: 51.765, lon: 5.29 };
  const DOT_LABEL = 'Fuel station, zoom in, on your route';

  async function renderOverview() {
    const api = createFakeApi();
    api.state.corridorLocations = [createFuelStation(STATION_POSITION)];
    const app = await renderMapInUtrecht({ api });
    await planRoute(app.user);
    await moveMap(STATION_POSITION, 1);
    return app;
  }

  test('pressing a highlighted station zooms in on it', async () => {
    const { user, platform } = await renderOverview();

    await user.press(getMarker(DOT_LABEL));

    const [region] = platform.controls.mapCamera.animateToRegion.mock.lastCall;
    expect(region).toMatchObject({
      latitude: 51.765,
      longitude: 5.29,
      longitudeDelta: 0.04,
    });
  });

  test('a deselected service loses its highlights before the reply', async () => {
    const { api, user } = await renderOverview();
    api.setLatency(3000, 'getRoute');

    await pressControl(user, 'checkbox', 'Fuel');

    expect(screen.queryByLabelText(DOT_LABEL)).toBeNull();
  });
});

test('the padding around a route leaves room in a low window', async () => {
  const { user, platform } = await renderMapInUtrecht();
  const map = screen.getByTestId('map-view');
  fireEvent(map, 'layout', { nativeEvent: { layout: { height: 320 } } });

  await planRoute(user);

  const [, { edgePadding }] =
    platform.controls.mapCamera.fitToCoordinates.mock.lastCall;
  const { mapPadding } = map.props;
  expect(
    mapPadding.top + edgePadding.top + edgePadding.bottom + mapPadding.bottom,
  ).toBeLessThan(320);
});

test('the sheet shows the duration and length of the route', async () => {
  const { user } = await renderMapInUtrecht();

  await planRoute(user);

  expect(screen.getByText('51 min')).toBeOnTheScreen();
  expect(screen.getByText('76 km · best stops within 2 km')).toBeOnTheScreen();
});

test('a filter change keeps the route drawn and the camera still', async () => {
  const { api, user, platform } = await renderMapInUtrecht();
  await planRoute(user);
  api.setLatency(3000, 'getRoute');

  await pressControl(user, 'checkbox', 'Fuel');

  expect(screen.getByTestId('map-polyline')).toBeOnTheScreen();
  await advanceTime(3000);
  expect(platform.controls.mapCamera.fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('the previous route is removed while a new destination loads', async () => {
  const { api, user } = await renderMapInUtrecht();
  await planRoute(user, 'Eindhoven');
  await pressButton(user, 'Close route');
  api.setLatency(3000, 'getRoute');

  await planRoute(user, 'Utrecht');

  expect(screen.queryByTestId('map-polyline')).toBeNull();
});

test.each([
  [422, 'route_not_found', 'No route'],
  [503, 'routing_unavailable', 'The route did not load'],
])(
  'after %i %s the map keeps its markers and says "%s"',
  async (status, code, expectedTitle) => {
    const api = createFakeApi();
    api.refuseOperation('getRoute', { status, code });
    const { user } = await renderMapInUtrecht({ api });

    await planRoute(user);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(listMarkerTitles()).toHaveLength(5);
  },
);

test('the starting point can be changed', async () => {
  const { user } = await renderMapInUtrecht();
  await planRoute(user);

  await pressButton(user, 'Change start');

  expect(
    screen.getByText('Choose a starting point for your route to Eindhoven.'),
  ).toBeOnTheScreen();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('the back button closes the route', async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const { user } = await renderMapInUtrecht();
    await planRoute(user);
    const [, handleBackPress] = listenerSpy.mock.lastCall;

    await triggerEvent(handleBackPress);

    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });

  test('Navigate does not offer Apple Maps', async () => {
    const { user } = await renderMapInUtrecht();
    await planRoute(user);

    await pressButton(user, 'Navigate');

    expect(screen.getByText('Google Maps')).toBeOnTheScreen();
    expect(screen.queryByText('Apple Maps')).toBeNull();
  });
});
