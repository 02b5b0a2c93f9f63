import NetInfo from '@react-native-community/netinfo';
import { network } from '../../native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('disables the reachability probe of the library', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as %s', (isConnected, expectedIsConnected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  // Without the probe, iOS always reports isInternetReachable=false.
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});
