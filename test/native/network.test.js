import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('probes the API on both platforms', () => {
  createNetwork('https://api.example.nl');

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.nl/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports the state %j as connected=%s', (state, expectedIsConnected) => {
  const listener = jest.fn();
  createNetwork('https://api.example.nl').subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});
