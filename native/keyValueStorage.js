import AsyncStorage from '@react-native-async-storage/async-storage';

// The default instance is the one that the library excludes from iOS backups.
export const keyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
