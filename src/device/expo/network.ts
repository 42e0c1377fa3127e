import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../DeviceServices';

export function createNetworkService(apiUrl: string): NetworkService {
  // A venue's network may reach the API and nothing else, so the API is the probe's target.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  return {
    // A value is null until the first probe completes; requests are attempted meanwhile.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
