/* global jest */
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

// The preset's `jest.fn` would retain each of React's calls, about 35,000 per test.
performance.now = Date.now;

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
