import { keyValueStorage } from '../../native/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('reads a stored value', async () => {
  await keyValueStorage.setItem('language', 'nl');

  expect(await keyValueStorage.getItem('language')).toBe('nl');
});

test('no longer lists a removed key', async () => {
  await keyValueStorage.setItem('language', 'nl');

  await keyValueStorage.removeItem('language');

  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});
