import NetInfo from '@react-native-community/netinfo';

/** Reports whether the API is reachable. NetInfo's default probe would contact Google. */
export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  return {
    // Both fields are null until they are known; only false means offline.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
