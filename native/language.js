import { findBestLanguageTag } from 'react-native-localize';

export function getDeviceLanguage() {
  return findBestLanguageTag(['nl', 'en'])?.languageTag ?? 'en';
}
