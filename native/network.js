import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability probe would contact Google, also in the background. The app probes the API.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // isConnected is null until it is known; only false means offline.
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
};
