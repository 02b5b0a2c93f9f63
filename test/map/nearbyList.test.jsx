import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import {
  createChargeLocation,
  createConnector,
  createFuelStation,
} from '../fakeApi/mapFactories';
import { renderApp, triggerEvent } from '../renderApp';
import { pressButton, pressControl } from '../userActions';
import { listRowLabels, renderMapInUtrecht } from './mapActions';

const createStation = (name, lat, centsPerLitre) =>
  createFuelStation({
    name,
    lat,
    lon: 5.11,
    fuelPrices: centsPerLitre ? [{ fuel: 'euro95', centsPerLitre }] : [],
  });

function createApiWithStations() {
  const api = createFakeApi();
  api.state.locations = [
    createStation('Cheap', 52.11, 189.9),
    createStation('Unpriced', 52.091),
    createStation('Expensive', 52.1, 219.9),
  ];
  return api;
}

test('the list is ordered by distance from the driver', async () => {
  const { user } = await renderMapInUtrecht({ api: createApiWithStations() });

  await pressButton(user, '3 places nearby');

  expect(listRowLabels()).toEqual([
    'Unpriced, Fuel station, 110 m',
    'Expensive, Fuel station, € 2.199/l, 1.1 km, Euro 95 (E10)',
    'Cheap, Fuel station, € 1.899/l, 2.2 km, Euro 95 (E10)',
  ]);
});

test('by price, an unknown price comes last', async () => {
  const { user } = await renderMapInUtrecht({ api: createApiWithStations() });
  await pressButton(user, '3 places nearby');

  await pressControl(user, 'radio', 'Cheapest');

  expect(listRowLabels().map(label => label.split(',')[0])).toEqual([
    'Cheap',
    'Expensive',
    'Unpriced',
  ]);
});

test('a row shows the power as the connector is labelled', async () => {
  const api = createFakeApi();
  api.state.locations = [
    createChargeLocation({ connectors: [createConnector({ kw: 3.7 })] }),
  ];
  const { user } = await renderMapInUtrecht({ api });

  await pressButton(user, '1 place nearby');

  expect(screen.getByText(/3\.7 kW/)).toBeOnTheScreen();
});

test('a CNG price is per kilogram', async () => {
  const api = createFakeApi();
  api.state.locations = [
    createFuelStation({ fuelPrices: [{ fuel: 'cng', centsPerLitre: 159.9 }] }),
  ];
  const { user } = await renderMapInUtrecht({ api });
  await pressButton(user, 'Filters');
  await pressControl(user, 'radio', /CNG/);
  await pressButton(user, 'Done');

  await pressButton(user, '1 place nearby');

  expect(await screen.findByText('€ 1.599/kg')).toBeOnTheScreen();
});

test('a row opens its location', async () => {
  const { user } = await renderMapInUtrecht({ api: createApiWithStations() });
  await pressButton(user, '3 places nearby');

  await pressButton(user, /^Cheap,.*km,/);

  expect(screen.getByRole('heading', { name: 'Cheap' })).toBeOnTheScreen();
});

test('without a position the list says where its distances start', async () => {
  const { user } = await renderApp();

  await pressButton(user, '5 places in view');

  expect(
    screen.getByText('Distances are from the centre of the map.'),
  ).toBeOnTheScreen();
});

test('an empty list says what to do', async () => {
  const api = createFakeApi();
  api.state.locations = [];
  const { user } = await renderMapInUtrecht({ api });

  await pressButton(user, 'No places nearby');

  expect(
    screen.getByText(/Move the map or change your filters/),
  ).toBeOnTheScreen();
});

test('offline, the list shows the saved markers', async () => {
  const api = createApiWithStations();
  const { user } = await renderMapInUtrecht({ api });
  await triggerEvent(() => api.setOffline(true));

  await pressButton(user, '3 places nearby');

  expect(listRowLabels()).toHaveLength(3);
  expect(
    screen.getByText(/Prices and availability may have changed/),
  ).toBeOnTheScreen();
});
