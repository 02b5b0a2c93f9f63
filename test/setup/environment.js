/* global afterEach, beforeEach, jest */
import { format } from 'node:util';
import { cleanup } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
} from 'react-native';

const CURRENT_TIME = new Date('2027-01-10T09:41:00+01:00');
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

let consoleMessages;

beforeEach(() => {
  jest.useFakeTimers({
    now: CURRENT_TIME,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) =>
    DeviceEventEmitter.addListener(`appState:${eventName}`, listener);

  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values)),
      );
  }
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  if (consoleMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleMessages.join('\n\n')}`,
    );
  }
});
