import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import {
  createChargeLocation,
  createConnector,
  createFuelStation,
} from '../fakeApi/mapFactories';
import { pressButton, pressControl } from '../userActions';
import {
  getMarker,
  listMarkerTitles,
  openLocation,
  renderMapInUtrecht,
} from './mapActions';

async function applyFilter(user, name, role = 'radio') {
  await pressButton(user, /Filters/);
  await pressControl(user, role, name);
  await pressButton(user, 'Done');
}

function createApiWithServices(...services) {
  const api = createFakeApi();
  api.state.policy.services = services;
  return api;
}

test('only the services of the policy have a chip', async () => {
  await renderMapInUtrecht({
    api: createApiWithServices('fuel', 'charge', 'expense'),
  });

  expect(screen.getAllByRole('checkbox')).toEqual([
    screen.getByRole('checkbox', { name: 'Fuel' }),
    screen.getByRole('checkbox', { name: 'Charge' }),
  ]);
});

test('turning a chip off hides its markers', async () => {
  const { user } = await renderMapInUtrecht({
    api: createApiWithServices('fuel', 'charge'),
  });

  await pressControl(user, 'checkbox', 'Fuel');

  expect(listMarkerTitles()).toEqual(['Laadplein Jaarbeurs']);
});

test('turning every chip off leaves no markers', async () => {
  const { user } = await renderMapInUtrecht({
    api: createApiWithServices('fuel'),
  });

  await pressControl(user, 'checkbox', 'Fuel');

  expect(listMarkerTitles()).toEqual([]);
});

test('the discount filter hides the stations of the extended network', async () => {
  const api = createApiWithServices('fuel');
  api.state.locations.push(
    createFuelStation({ name: 'Octavo', network: 'extended', lon: 5.12 }),
  );
  const { user } = await renderMapInUtrecht({ api });

  await applyFilter(user, 'Discount network');

  expect(listMarkerTitles()).toEqual(['Tankpunt Lage Weide']);
});

test('a marker shows the price of the chosen fuel', async () => {
  const { user } = await renderMapInUtrecht();

  await applyFilter(user, 'Diesel (B7)');

  expect(getMarker(/Tankpunt Lage Weide/)).toHaveTextContent(/1\.799/);
});

test('the availability filter hides an occupied charge location', async () => {
  const api = createApiWithServices('charge');
  api.state.locations.push(
    createChargeLocation({
      name: 'Occupied',
      lon: 5.12,
      connectors: [createConnector({ status: 'occupied' })],
    }),
  );
  const { user } = await renderMapInUtrecht({ api });

  await applyFilter(user, 'Available now', 'switch');

  expect(listMarkerTitles()).toEqual(['Laadplein Jaarbeurs']);
});

test.each([
  ['Type 2', /0\.44\/kWh, 1 of 1 free/],
  ['150 kW', /0\.62\/kWh, 1 of 2 free/],
])(
  'marker and detail agree under the filter %s',
  async (filterName, expectedLabel) => {
    const { user } = await renderMapInUtrecht();
    await applyFilter(user, filterName);

    await openLocation(user, expectedLabel);

    expect(
      screen.getByRole('heading', { name: 'Laadplein Jaarbeurs' }),
    ).toBeOnTheScreen();
    expect(getMarker(expectedLabel)).toBeOnTheScreen();
  },
);

test('filters are remembered after a restart', async () => {
  const { api, user, restartApp } = await renderMapInUtrecht({
    api: createApiWithServices('fuel', 'charge'),
  });
  await pressControl(user, 'checkbox', 'Fuel');
  await applyFilter(user, 'CCS');

  await restartApp();

  expect(screen.getByRole('button', { name: 'Filters · 1' })).toBeOnTheScreen();
  expect(api.getRequests('listLocations').at(-1).query).toMatchObject({
    types: ['charge'],
    connectorType: 'ccs',
  });
});

test('Reset removes every filter', async () => {
  const { user } = await renderMapInUtrecht();
  await applyFilter(user, 'CHAdeMO');

  await applyFilter(user, 'Reset', 'button');

  expect(getMarker(/Laadplein Jaarbeurs/)).toHaveTextContent(/2\/3/);
});
