import { Platform } from 'react-native';
import {
  canScheduleExactAlarms,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

const SYSTEM_PERMISSIONS = {
  android: {
    camera: [PERMISSIONS.ANDROID.CAMERA],
    // Android 12 ignores a request for the fine location without the coarse one.
    location: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
    backgroundLocation: [PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION],
  },
  ios: {
    camera: [PERMISSIONS.IOS.CAMERA],
    location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
    backgroundLocation: [PERMISSIONS.IOS.LOCATION_ALWAYS],
  },
};

const ANDROID_10_API_LEVEL = 29;

function getSystemPermissions(name) {
  // Before Android 10, the location permission includes background access.
  const isCoveredByLocation =
    name === 'backgroundLocation' &&
    Platform.OS === 'android' &&
    Platform.Version < ANDROID_10_API_LEVEL;
  return SYSTEM_PERMISSIONS[Platform.OS][
    isCoveredByLocation ? 'location' : name
  ];
}

/** One granted system permission suffices: an approximate location is a location. */
function mergeStatuses(statusByPermission) {
  const statuses = Object.values(statusByPermission);
  return statuses.includes('granted') ? 'granted' : statuses[0];
}

async function getExactAlarmsStatus() {
  const isGranted = Platform.OS === 'ios' || (await canScheduleExactAlarms());
  return isGranted ? 'granted' : 'denied';
}

export const permissions = {
  /** Android reports 'blocked' only from requestPermission. */
  async getStatus(name) {
    if (name === 'notifications') {
      return (await checkNotifications()).status;
    }
    if (name === 'exactAlarms') {
      return getExactAlarmsStatus();
    }
    return mergeStatuses(await checkMultiple(getSystemPermissions(name)));
  },

  /** Request 'location' before 'backgroundLocation'. */
  async requestPermission(name) {
    if (name === 'notifications') {
      return (await requestNotifications(['alert', 'sound'])).status;
    }
    if (name === 'exactAlarms') {
      // Android has no dialog for it, so the answer is known only when the app resumes.
      await openSettings('alarms');
      return getExactAlarmsStatus();
    }
    return mergeStatuses(await requestMultiple(getSystemPermissions(name)));
  },

  openSettings: () => openSettings('application'),
};
