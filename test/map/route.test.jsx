import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import {
  createChargeLocation,
  createFuelStation,
} from '../fakeApi/mapFactories';
import { advanceTime, triggerEvent } from '../renderApp';
import {
  listMarkerTitles,
  listRowLabels,
  planRoute,
  pressControl,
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
    'De Lucht, Fuel station, € 1.949/l, Cheapest, After 38 km',
    'Velder, Charge point, € 0.44/kWh, 2 of 3 free, After 61 km',
  ]);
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
  await pressControl(user, 'button', 'Close route');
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
    api.refuse('getRoute', { status, code });
    const { user } = await renderMapInUtrecht({ api });

    await planRoute(user);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(listMarkerTitles()).toHaveLength(5);
  },
);

test('the starting point can be changed', async () => {
  const { user } = await renderMapInUtrecht();
  await planRoute(user);

  await pressControl(user, 'button', 'Change start');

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

    await pressControl(user, 'button', 'Navigate');

    expect(screen.getByText('Google Maps')).toBeOnTheScreen();
    expect(screen.queryByText('Apple Maps')).toBeNull();
  });
});
