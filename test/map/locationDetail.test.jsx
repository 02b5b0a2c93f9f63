import { screen } from '@testing-library/react-native';
import { LOCATION_POLLING_INTERVAL_MS } from '../../src/config/map';
import { createFakeApi } from '../fakeApi/createFakeApi';
import {
  createChargeLocation,
  createFuelStation,
  createGarage,
  createParkingZone,
  createWash,
} from '../fakeApi/mapFactories';
import { advanceTime } from '../renderApp';
import { pressButton, pressControl } from '../userActions';
import { getMarker, openLocation, renderMapInUtrecht } from './mapActions';

async function renderDetail(location) {
  const api = createFakeApi();
  api.state.locations = [location];
  const app = await renderMapInUtrecht({ api });
  await openLocation(app.user, /,/);
  return app;
}

const buildOpeningState = (status, change) => ({
  status,
  isAlwaysOpen: false,
  nextChange: change
    ? { timestamp: '2027-01-11T12:00:00Z', weekday: 2, ...change }
    : null,
});

test('a fuel station shows its address, opening state, network, distance and prices', async () => {
  await renderDetail(createFuelStation());

  for (const text of [
    'Croeselaan 6, Utrecht · 1.3 km',
    'Open 24 hours',
    'Discount network',
    '€ 1.949',
    '€ 1.799',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a location that is named after its address shows it once', async () => {
  await renderDetail(createFuelStation({ name: 'Croeselaan 6' }));

  expect(screen.getByText('Utrecht · 1.3 km')).toBeOnTheScreen();
});

test('a zone shows its code, tariff, paid hours and boundary', async () => {
  await renderDetail(createParkingZone());

  for (const text of ['Zone 33012', '€ 5.80', 'Paid until 23:00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByTestId('map-polygon').props.coordinates).toContainEqual({
    latitude: 52.1,
    longitude: 5.13,
  });
});

test('a wash shows its kind and weekly hours', async () => {
  const openingHours = [1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    startTime: '08:00',
    endTime: '18:00',
  }));

  await renderDetail(
    createWash({ openingHours, openingState: buildOpeningState('unknown') }),
  );

  for (const text of [
    'Wash lane',
    'Mon–Fri',
    '08:00–18:00',
    'Sat–Sun',
    'Closed',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  [
    'fuel prices',
    createFuelStation({ fuelPrices: [] }),
    /prices of this station are unknown/,
  ],
  [
    'garage tariff',
    createGarage({ tariffCentsPerHour: null }),
    'Tariff unknown',
  ],
])('missing %s are shown as unknown', async (_, location, expectedText) => {
  await renderDetail(location);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Open until 21:00', 'open', { dayOffset: 0, localTime: '21:00' }],
  ['Open until midnight', 'open', { dayOffset: 1, localTime: '00:00' }],
  [
    'Closed until tomorrow 06:00',
    'closed',
    { dayOffset: 1, localTime: '06:00' },
  ],
  ['Closed until Tue 06:00', 'closed', { dayOffset: 2, localTime: '06:00' }],
  ['Opening hours unknown', 'unknown', null],
])('the opening state reads "%s"', async (expectedText, status, change) => {
  await renderDetail(
    createGarage({ openingState: buildOpeningState(status, change) }),
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a zone is not called free after its free period has ended', async () => {
  const change = {
    timestamp: '2027-01-10T08:00:00Z',
    dayOffset: 0,
    localTime: '09:00',
  };

  await renderDetail(
    createParkingZone({ openingState: buildOpeningState('closed', change) }),
  );

  expect(screen.getByText('Paid hours unknown')).toBeOnTheScreen();
});

test('availability updates while the detail is open', async () => {
  const location = createChargeLocation();
  await renderDetail(location);

  location.connectors[0].status = 'offline';
  await advanceTime(LOCATION_POLLING_INTERVAL_MS);

  expect(getMarker(/Laadplein Jaarbeurs/)).toHaveTextContent(/1\/3/);
});

test('a location that left the policy offers no actions', async () => {
  const { api } = await renderDetail(createFuelStation());

  api.state.policy.services = ['charge'];
  await advanceTime(LOCATION_POLLING_INTERVAL_MS);

  expect(screen.getByText('This place is not available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay with card' })).toBeNull();
});

test.each([
  ['Apple Maps', 'https://maps.apple.com/?daddr=52.1,5.1&dirflg=d'],
  ['Waze', 'waze://?ll=52.1,5.1&navigate=yes'],
])('Navigate opens %s', async (name, expectedUrl) => {
  const { user, platform } = await renderDetail(createFuelStation());

  await pressButton(user, 'Navigate');
  await pressButton(user, name);

  expect(platform.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a maps app that is not installed is reported', async () => {
  const { user, platform } = await renderDetail(createFuelStation());
  platform.links.openUrl.mockRejectedValue(
    new Error('No handler for scheme=waze'),
  );

  await pressButton(user, 'Navigate');
  await pressButton(user, 'Waze');

  expect(screen.getByText(/Waze did not open/)).toBeOnTheScreen();
});

describe('with a remembered maps app', () => {
  async function renderWithWaze() {
    const app = await renderDetail(createFuelStation());
    await pressButton(app.user, 'Navigate');
    await pressControl(app.user, 'switch', 'Remember my choice');
    await pressButton(app.user, 'Waze');
    app.platform.links.openUrl.mockClear();
    return app;
  }

  test('Navigate opens it with one tap', async () => {
    const { user, platform } = await renderWithWaze();

    await pressButton(user, 'Navigate');

    expect(platform.links.openUrl).toHaveBeenCalledWith(
      'waze://?ll=52.1,5.1&navigate=yes',
    );
  });

  test('Navigate offers the other apps once it is uninstalled', async () => {
    const { user, platform } = await renderWithWaze();
    platform.links.openUrl.mockRejectedValue(
      new Error('No handler for scheme=waze'),
    );

    await pressButton(user, 'Navigate');

    expect(screen.getByText(/Waze did not open/)).toBeOnTheScreen();
    expect(screen.getByText('Google Maps')).toBeOnTheScreen();
  });

  test('Profile makes Navigate ask again', async () => {
    const { user } = await renderWithWaze();
    await pressButton(user, 'Back');

    await pressButton(user, 'Profile');
    await pressButton(user, /Navigation app/);
    await pressControl(user, 'radio', 'Ask every time');
    await pressButton(user, 'Back');
    await openLocation(user, /,/);
    await pressButton(user, 'Navigate');

    expect(screen.getByText('Navigate with')).toBeOnTheScreen();
  });
});

test('Pay with card opens the payment screen', async () => {
  const { user } = await renderDetail(createGarage());

  await pressButton(user, 'Pay with card');

  expect(
    screen.getByRole('heading', { name: 'Pay with card' }),
  ).toBeOnTheScreen();
});
