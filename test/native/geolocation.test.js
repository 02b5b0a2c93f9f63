import Geolocation from '@react-native-community/geolocation';
import { geolocation } from '../../native/geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const EXPECTED_POSITION = { lat: 52.09, lon: 5.12, accuracyMeters: 8 };
const stopFunctions = [];

function startWatching(options) {
  const callbacks = { onPosition: jest.fn(), onError: jest.fn() };
  const stopWatching = geolocation.watchPosition({ ...callbacks, ...options });
  stopFunctions.push(stopWatching);
  return { ...callbacks, stopWatching };
}

function emitPosition() {
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  onPosition({ coords: { latitude: 52.09, longitude: 5.12, accuracy: 8 } });
}

function isBackgroundEnabled() {
  const [configuration] = Geolocation.setRNConfiguration.mock.lastCall;
  return configuration.enableBackgroundLocationUpdates;
}

afterEach(() => {
  stopFunctions.splice(0).forEach(stopWatching => stopWatching());
  jest.clearAllMocks();
});

test('serves two subscribers from one native watch', () => {
  const first = startWatching();
  const second = startWatching();

  emitPosition();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(first.onPosition).toHaveBeenCalledWith(EXPECTED_POSITION);
  expect(second.onPosition).toHaveBeenCalledWith(EXPECTED_POSITION);
});

test('replays the last position to a late subscriber', async () => {
  startWatching();
  emitPosition();

  const lateSubscriber = startWatching();
  await Promise.resolve();

  expect(lateSubscriber.onPosition).toHaveBeenCalledWith(EXPECTED_POSITION);
});

test('clears the native watch only when the last subscriber stops', () => {
  const first = startWatching();
  const second = startWatching();

  first.stopWatching();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();

  second.stopWatching();
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});

test('enables background updates only while a subscriber needs them', () => {
  startWatching();

  const backgroundSubscriber = startWatching({ inBackground: true });
  expect(isBackgroundEnabled()).toBe(true);

  backgroundSubscriber.stopWatching();
  expect(isBackgroundEnabled()).toBe(false);
});

test('forwards a native error', () => {
  const { onError } = startWatching();
  const [, emitError] = Geolocation.watchPosition.mock.lastCall;

  emitError({ code: 1, message: 'denied' });

  expect(onError).toHaveBeenCalledWith({ code: 1, message: 'denied' });
});
