import { findBestLanguageTag } from 'react-native-localize';
import { getDeviceLanguage } from '../../native/language';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

test('returns the supported language that the phone prefers', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'nl', isRTL: false });

  expect(getDeviceLanguage()).toBe('nl');
});

test('returns English when the phone has no supported language', () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(getDeviceLanguage()).toBe('en');
});
