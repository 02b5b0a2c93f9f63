import { FileSystem } from 'react-native-file-access';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { secureStorage } from '../../native/secureStorage';

jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/app/files' },
  FileSystem: { exists: jest.fn(), writeFile: jest.fn() },
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => {
  jest.clearAllMocks();
  FileSystem.exists.mockResolvedValue(true);
  getGenericPassword.mockResolvedValue({ password: JSON.stringify(TOKENS) });
});

test('stores the tokens in an item that never leaves the device', async () => {
  await secureStorage.setTokens(TOKENS);

  expect(setGenericPassword).toHaveBeenCalledWith(
    'tokens',
    '{"accessToken":"access","refreshToken":"refresh"}',
    { service: 'nl.ritpas.app.tokens', accessible: 'thisDeviceOnly' },
  );
});

test('reads the stored tokens', async () => {
  expect(await secureStorage.getTokens()).toEqual(TOKENS);
});

test('resolves null when the keychain is empty', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getTokens()).toBeNull();
});

test('discards the tokens of an earlier installation', async () => {
  FileSystem.exists.mockResolvedValue(false);

  expect(await secureStorage.getTokens()).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledTimes(1);
});

test('keeps the tokens when the keychain is locked', async () => {
  getGenericPassword.mockRejectedValue(
    new Error('E_AUTH_INTERACTION_NOT_ALLOWED'),
  );

  await expect(secureStorage.getTokens()).rejects.toThrow(
    'E_AUTH_INTERACTION_NOT_ALLOWED',
  );
  expect(resetGenericPassword).not.toHaveBeenCalled();
});
