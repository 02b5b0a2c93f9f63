import { Platform } from 'react-native';
import {
  canScheduleExactAlarms,
  checkMultiple,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from '../../native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['ios', '18.0', 'ios.permission.LOCATION_ALWAYS'],
  ['android', 29, 'android.permission.ACCESS_BACKGROUND_LOCATION'],
  ['android', 28, 'android.permission.ACCESS_FINE_LOCATION'],
])(
  'checks background location on %s %s as %s',
  async (platform, version, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await permissions.getStatus('backgroundLocation');

    expect(checkMultiple.mock.lastCall[0]).toContain(expectedPermission);
  },
);

test.each([
  ['blocked', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])(
  'merges fine=%s and coarse=%s into %s',
  async (fineStatus, coarseStatus, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    requestMultiple.mockResolvedValueOnce({
      'android.permission.ACCESS_FINE_LOCATION': fineStatus,
      'android.permission.ACCESS_COARSE_LOCATION': coarseStatus,
    });

    expect(await permissions.requestPermission('location')).toBe(
      expectedStatus,
    );
  },
);

test('returns the status of a notification request', async () => {
  requestNotifications.mockResolvedValueOnce({
    status: 'blocked',
    settings: {},
  });

  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});

test.each([
  ['android', true, 'granted'],
  ['android', false, 'denied'],
  ['ios', false, 'granted'],
])(
  'reports exact alarms on %s with canSchedule=%s as %s',
  async (platform, canSchedule, expectedStatus) => {
    jest.replaceProperty(Platform, 'OS', platform);
    canScheduleExactAlarms.mockResolvedValue(canSchedule);

    expect(await permissions.getStatus('exactAlarms')).toBe(expectedStatus);
  },
);

test('requests exact alarms through their settings screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await permissions.requestPermission('exactAlarms');

  expect(openSettings).toHaveBeenCalledWith('alarms');
});
