import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createParkingZone } from '../fakeApi/mapFactories';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { advanceTime, renderApp, triggerEvent } from '../renderApp';
import { getButton, pressButton } from '../userActions';
import { renderStartPanel } from './sessionActions';

// Inside zone 33012, and 33 m from the zone of createApiWithAdjacentZone.
const BOUNDARY_POSITION = { lat: 52.0999, lon: 5.125 };

function createApiWithAdjacentZone() {
  const api = createFakeApi();
  api.state.locations.push(
    createParkingZone({
      zoneCode: '33013',
      lat: 52.1002,
      lon: 5.125,
      boundary: null,
    }),
  );
  return api;
}

async function renderZoneFinder(options) {
  const app = await renderApp(options);
  await pressButton(app.user, 'Zone code');
  return app;
}

test('opens the zone whose code is typed', async () => {
  const { user } = await renderZoneFinder();

  await user.type(screen.getByLabelText('Zone code'), '33012');
  await user.press(await screen.findByRole('button', { name: /Zone 33012/ }));

  expect(
    await screen.findByRole('button', { name: 'Start parking' }),
  ).toBeOnTheScreen();
});

test('says that a code is unknown', async () => {
  const { user } = await renderZoneFinder();

  await user.type(screen.getByLabelText('Zone code'), '99999');

  expect(await screen.findByText('No zone with code 99999')).toBeOnTheScreen();
});

test('offers each zone where zones meet', async () => {
  const { platform } = await renderZoneFinder({
    api: createApiWithAdjacentZone(),
  });

  await triggerEvent(() => platform.controls.setPosition(BOUNDARY_POSITION));

  expect(getButton(/Zone 33012/)).toHaveTextContent(/You are here/);
  expect(getButton(/Zone 33013/)).toHaveTextContent(/Next to you/);
});

test('offers the settings when the location permission is blocked', async () => {
  const platform = createFakePlatform();
  platform.controls.permissionStatuses.location = 'blocked';

  const { user } = await renderApp({ platform });
  await pressButton(user, 'Not now');

  await pressButton(user, 'Zone code');

  expect(getButton('Open settings')).toBeOnTheScreen();
});

test('asks for the code when no position arrives within 15 s', async () => {
  await renderZoneFinder();

  await advanceTime(15000);

  expect(screen.getByText('We cannot find your location')).toBeOnTheScreen();
});

test('leads from a zone to the choice when another zone is next to the driver', async () => {
  const { platform, user } = await renderStartPanel('park', {
    api: createApiWithAdjacentZone(),
  });
  await triggerEvent(() => platform.controls.setPosition(BOUNDARY_POSITION));

  await pressButton(user, 'Choose another zone');

  expect(screen.getByText(/Zones meet here/)).toBeOnTheScreen();
});

test('shows the paid hours before the start', async () => {
  await renderStartPanel('park');

  expect(screen.getByText('Mon–Sun 09:00–23:00')).toBeOnTheScreen();
});
