import Geolocation from '@react-native-community/geolocation';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 20,
  interval: 5000,
  maximumAge: 10000,
};

// The library applies only the first watch's options and reuses watch IDs,
// so all subscribers share one native watch.
const subscribers = new Set();
let nativeWatch = null;
let lastPosition = null;

function publishPosition({ coords }) {
  const position = {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMeters: coords.accuracy,
  };
  lastPosition = position;
  subscribers.forEach(subscriber => subscriber.onPosition(position));
}

function publishError(error) {
  subscribers.forEach(subscriber => subscriber.onError?.(error));
}

function startNativeWatch(inBackground) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: inBackground,
    locationProvider: 'playServices',
  });
  const id = Geolocation.watchPosition(
    publishPosition,
    publishError,
    WATCH_OPTIONS,
  );
  nativeWatch = { id, inBackground };
}

function stopNativeWatch() {
  if (nativeWatch) {
    Geolocation.clearWatch(nativeWatch.id);
    nativeWatch = null;
  }
}

function updateNativeWatch() {
  if (subscribers.size === 0) {
    stopNativeWatch();
    lastPosition = null;
    return;
  }
  const inBackground = [...subscribers].some(
    subscriber => subscriber.inBackground,
  );
  if (nativeWatch?.inBackground !== inBackground) {
    stopNativeWatch();
    startNativeWatch(inBackground);
  }
}

export const geolocation = {
  /** Requests no permission. Returns the function that stops watching. */
  watchPosition({ onPosition, onError, inBackground = false }) {
    const subscriber = { onPosition, onError, inBackground };
    subscribers.add(subscriber);
    updateNativeWatch();

    // A stationary phone emits no further position for a late subscriber.
    Promise.resolve().then(() => {
      if (lastPosition && subscribers.has(subscriber)) {
        onPosition(lastPosition);
      }
    });

    return () => {
      subscribers.delete(subscriber);
      updateNativeWatch();
    };
  },
};
