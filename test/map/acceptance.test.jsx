import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createFuelStation } from '../fakeApi/mapFactories';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';
import {
  getMarker,
  listMarkerTitles,
  moveMap,
  planRoute,
  renderMapInUtrecht,
} from './mapActions';

test('acceptance check 10: with region BENELUX, Germany has no markers', async () => {
  const antwerp = { lat: 51.22, lon: 4.4 };
  const cologne = { lat: 50.94, lon: 6.96 };
  const api = createFakeApi();
  api.state.policy.region = 'BENELUX';
  api.state.locations = [
    createFuelStation({ name: 'Antwerpen', countryCode: 'BE', ...antwerp }),
    createFuelStation({ name: 'Köln', countryCode: 'DE', ...cologne }),
  ];
  await renderApp({ api });
  expect(listMarkerTitles()).toEqual(['Antwerpen']);

  await moveMap(cologne);

  expect(listMarkerTitles()).toEqual([]);
  expect(screen.getByText('No places in view')).toBeOnTheScreen();
});

test('acceptance check 12: stations within 2 km of the route are highlighted', async () => {
  const api = createFakeApi();
  // 1.9 km and 2.1 km from the straight line between Utrecht and Eindhoven.
  api.state.locations = [
    createFuelStation({ name: 'Inside', lat: 51.765, lon: 5.3192 }),
    createFuelStation({ name: 'Outside', lat: 51.765, lon: 5.2577 }),
  ];
  const { user } = await renderMapInUtrecht({ api });

  await planRoute(user);
  await moveMap({ lat: 51.765, lon: 5.29 }, 1);

  expect(screen.getByTestId('map-polyline')).toBeOnTheScreen();
  expect(getMarker(/^Inside.*on your route/)).toHaveTextContent(/1\.949/);
  expect(getMarker(/^Outside.*away from your route/)).toHaveTextContent('');
});

test('acceptance check 12: Navigate opens the external maps app', async () => {
  const { user, platform } = await renderMapInUtrecht();
  await planRoute(user);

  await pressButton(user, 'Navigate');
  await pressButton(user, 'Google Maps');

  expect(platform.links.openUrl).toHaveBeenCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=51.44,5.47&travelmode=driving',
  );
});
