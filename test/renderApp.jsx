/* global jest */
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import App from '../src/App';
import { createFakeApi } from './fakeApi/createFakeApi';
import { createFakePlatform } from './fakePlatform/createFakePlatform';

// Each round lets one batch of replies render, which may start the next batch of requests.
const SETTLE_ROUND_COUNT = 4;

export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function settleRequests() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await advanceTime(0);
  }
}

/** Runs an event from outside the app, such as a lost connection, and lets the app react to it. */
export async function triggerEvent(causeEvent) {
  await act(async () => {
    causeEvent();
  });
  await settleRequests();
}

export const setAppState = appState =>
  triggerEvent(() => {
    AppState.currentState = appState;
    DeviceEventEmitter.emit('appState:change', appState);
  });

/** Launches the whole app on a fake phone that is connected to a fake API. */
export async function renderApp({
  api = createFakeApi(),
  platform = createFakePlatform(),
  isSignedIn = true,
  tab,
} = {}) {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  const connectedPlatform = {
    ...platform,
    httpAdapter: api.httpAdapter,
    createSocket: api.createSocket,
    network: { subscribe: api.subscribeToNetwork },
  };

  async function launchApp() {
    render(<App platform={connectedPlatform} />);
    await settleRequests();
  }

  /** Closes the app and launches it again with the same storage, files and keychain. */
  async function restartApp() {
    screen.unmount();
    await launchApp();
  }

  if (isSignedIn) {
    const { accessToken, refreshTokens } = api.state;
    await platform.secureStorage.setTokens({
      accessToken,
      refreshToken: refreshTokens[0],
    });
  }
  await launchApp();
  if (tab) {
    await user.press(screen.getByRole('tab', { name: tab }));
    await settleRequests();
  }

  return { api, platform, user, restartApp };
}
