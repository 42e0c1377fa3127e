import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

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
    subscribe(listener) {
      // A value is null until the first probe completes; requests are attempted meanwhile.
      const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS reports no network change that happens while the app is in the background.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
