import { fireEvent, screen, within } from '@testing-library/react-native';
import { UTRECHT } from '../fakeApi/mapFactories';
import { advanceTime, renderApp, triggerEvent } from '../renderApp';
import { pressButton } from '../userActions';

const DEBOUNCE_MS = 300;

const getMap = () => within(screen.getByTestId('map-view'));

export const getMarker = name => getMap().getByRole('button', { name });

/** Returns the first part of each pressable marker's label, in alphabetical order. */
export const listMarkerTitles = () =>
  getMap()
    .queryAllByRole('button', { name: /,/ })
    .map(marker => marker.props.accessibilityLabel.split(',')[0])
    .sort();

export const listRowLabels = () =>
  within(screen.getByTestId('location-list'))
    .queryAllByRole('button', { name: /,/ })
    .map(row => row.props.accessibilityLabel.replace(/\s/g, ' '));

export async function waitForDebounce() {
  await advanceTime(DEBOUNCE_MS);
  await advanceTime(0);
}

export function emitRegion({ lat, lon }, spanDegrees = 0.05) {
  fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', {
    latitude: lat,
    longitude: lon,
    latitudeDelta: spanDegrees,
    longitudeDelta: spanDegrees,
  });
}

export async function moveMap(center, spanDegrees) {
  emitRegion(center, spanDegrees);
  await waitForDebounce();
}

export async function openLocation(user, name) {
  await user.press(getMarker(name));
  await advanceTime(0);
}

/** Launches the app with the phone, and the map, in Utrecht. */
export async function renderMapInUtrecht(options) {
  const app = await renderApp(options);
  await triggerEvent(() => app.platform.controls.setPosition(UTRECHT));
  await moveMap(UTRECHT);
  return app;
}

export async function searchDestination(user, text) {
  await user.press(screen.getByRole('button', { name: 'Where to?' }));
  await user.type(screen.getByLabelText('Where to?'), text);
  await waitForDebounce();
}

export async function planRoute(user, name = 'Eindhoven') {
  await searchDestination(user, name);
  await pressButton(user, new RegExp(name));
}
