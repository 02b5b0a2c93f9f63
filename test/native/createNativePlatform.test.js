import { createNativePlatform } from '../../native/createNativePlatform';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@sentry/react-native', () => ({
  captureException: jest.fn(),
  init: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({ Dirs: {} }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const listMemberPaths = platform =>
  Object.entries(platform).flatMap(([name, capability]) =>
    typeof capability === 'object'
      ? Object.keys(capability).map(member => `${name}.${member}`)
      : name,
  );

test('provides every member of the platform that the app is tested against', () => {
  const nativePaths = listMemberPaths(
    createNativePlatform({ apiUrl: 'https://api.example.nl' }),
  );

  const missingPaths = listMemberPaths(createFakePlatform()).filter(
    path => !path.startsWith('controls.') && !nativePaths.includes(path),
  );

  expect(missingPaths).toEqual([]);
});
