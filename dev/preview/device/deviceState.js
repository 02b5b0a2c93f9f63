// The simulated phone's state. It is kept in localStorage, so it survives a reload
// and is shared by the app's iframe and the workbench's controls.

const STORAGE_KEY = 'device';
const CHANGE_EVENTS = ['devicestatechange', 'storage', 'online', 'offline'];

export const DEFAULT_POSITION = { lat: 52.0876, lon: 5.106 };

const DEFAULT_STATE = {
  isAirplaneMode: false,
  position: DEFAULT_POSITION,
  // A request turns `denied` (not asked yet) into `granted`; `blocked` stays.
  cameraPermission: 'denied',
  locationPermission: 'granted',
  backgroundLocationPermission: 'denied',
  notificationsPermission: 'denied',
  exactAlarmsPermission: 'granted',
  // added | cancelled | refused | unavailable
  walletResult: 'added',
  walletCards: [],
  notifications: [],
  foregroundService: null,
  openedUrls: [],
};

function readChanges() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY));
}

export function getDeviceState() {
  return { ...DEFAULT_STATE, ...readChanges() };
}

export function updateDeviceState(changes) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...readChanges(), ...changes }),
  );
  window.dispatchEvent(new Event('devicestatechange'));
}

/** Calls `listener` with the selected value now and whenever that value changes. */
export function watchDeviceState(selectValue, listener) {
  let previousJson;
  const notifyOnChange = () => {
    const value = selectValue(getDeviceState());
    const json = JSON.stringify(value);
    if (json !== previousJson) {
      previousJson = json;
      listener(value);
    }
  };
  const controller = new AbortController();
  CHANGE_EVENTS.forEach(type =>
    window.addEventListener(type, notifyOnChange, {
      signal: controller.signal,
    }),
  );
  notifyOnChange();
  return () => controller.abort();
}
