import { watchDeviceState } from '../device/deviceState';

const ACCURACY_METERS = 5;

export const geolocation = {
  watchPosition: ({ onPosition }) =>
    watchDeviceState(
      state => state.position,
      // As on a phone, the first position arrives after watchPosition has returned.
      position =>
        queueMicrotask(() =>
          onPosition({ accuracyMeters: ACCURACY_METERS, ...position }),
        ),
    ),
};
