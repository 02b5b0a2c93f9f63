import { fireEvent, screen } from '@testing-library/react-native';
import { EINDHOVEN, UTRECHT } from '../fakeApi/mapFactories';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { renderApp, setAppState, triggerEvent } from '../renderApp';
import { pressButton } from '../userActions';
import { renderMapInUtrecht } from './mapActions';

function renderWithPermission(status, answer) {
  const platform = createFakePlatform();
  platform.controls.permissionStatuses.location = status;
  platform.controls.permissionAnswers.location = answer;
  return renderApp({ platform });
}

const listCameraCenters = ({ controls }) =>
  controls.mapCamera.animateToRegion.mock.calls.map(
    ([{ latitude, longitude }]) => ({ lat: latitude, lon: longitude }),
  );

const movePhone = (platform, position) =>
  triggerEvent(() => platform.controls.setPosition(position));

test('the position marker follows the phone', async () => {
  const { platform } = await renderMapInUtrecht();

  await movePhone(platform, EINDHOVEN);

  expect(screen.getByLabelText('Your location')).toHaveProp('coordinate', {
    latitude: EINDHOVEN.lat,
    longitude: EINDHOVEN.lon,
  });
});

test('the map centers on the first position only', async () => {
  const { platform } = await renderApp();

  await movePhone(platform, UTRECHT);
  await movePhone(platform, EINDHOVEN);

  expect(listCameraCenters(platform)).toEqual([UTRECHT]);
});

test('a late first position does not move a map that the driver dragged', async () => {
  const { platform } = await renderApp();
  fireEvent(screen.getByTestId('map-view'), 'panDrag');

  await movePhone(platform, UTRECHT);

  expect(listCameraCenters(platform)).toEqual([]);
});

test('the locate button centers on the current position', async () => {
  const { user, platform } = await renderMapInUtrecht();
  await movePhone(platform, EINDHOVEN);

  await pressButton(user, 'Show my location');

  expect(listCameraCenters(platform)).toEqual([UTRECHT, EINDHOVEN]);
});

test('the locate button says when there is no position yet', async () => {
  const { user } = await renderApp();

  await pressButton(user, 'Show my location');

  expect(screen.getByText(/No location yet/)).toBeOnTheScreen();
});

test('without permission the map shows the Netherlands', async () => {
  const { api } = await renderWithPermission('denied');

  expect(api.getRequests('listLocations')[0].query.bbox).toBe(
    '3.3,50.7,7.3,53.6',
  );
});

test('the reason is shown before the permission is requested', async () => {
  const { platform } = await renderWithPermission('denied');

  expect(
    screen.getByText(/uses your location to find nearby places/),
  ).toBeOnTheScreen();
  expect(platform.permissions.requestPermission).not.toHaveBeenCalled();
});

test('granting the permission centers the map', async () => {
  const { user, platform } = await renderWithPermission('denied', 'granted');

  await pressButton(user, 'Use my location');
  await movePhone(platform, UTRECHT);

  expect(listCameraCenters(platform)).toEqual([UTRECHT]);
});

test('after a refusal the prompt returns only for the locate button', async () => {
  const { user, restartApp } = await renderWithPermission('denied', 'denied');
  await pressButton(user, 'Use my location');
  await restartApp();
  expect(screen.queryByText('See what is near you')).toBeNull();

  await pressButton(user, 'Show my location');

  expect(screen.getByText('See what is near you')).toBeOnTheScreen();
});

test('a blocked permission leads to the settings', async () => {
  const { user, platform } = await renderWithPermission('blocked');

  await pressButton(user, 'Open settings');

  expect(platform.permissions.openSettings).toHaveBeenCalledTimes(1);
});

// Android reports 'blocked' only for a request, and each request pauses the app.
test('a request that reveals a blocked permission leads to the settings', async () => {
  const { user, platform } = await renderWithPermission('denied');
  platform.permissions.requestPermission.mockResolvedValue('blocked');

  await pressButton(user, 'Use my location');
  await setAppState('background');
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
});

test('a permission granted in the settings applies on return', async () => {
  const { platform } = await renderWithPermission('blocked');
  await setAppState('background');
  platform.controls.permissionStatuses.location = 'granted';

  await setAppState('active');

  expect(platform.controls.getWatchers()).toHaveLength(1);
});

test('a position from before the app was in the background is not used', async () => {
  const { user, platform } = await renderMapInUtrecht();
  await setAppState('background');
  platform.geolocation.watchPosition.mockReturnValue(() => {});
  await setAppState('active');

  await pressButton(user, 'Show my location');

  expect(screen.getByText(/No location yet/)).toBeOnTheScreen();
});

test('the position is not watched from another tab', async () => {
  const { platform } = await renderApp({ tab: 'Card' });

  expect(platform.controls.getWatchers()).toEqual([]);
});
