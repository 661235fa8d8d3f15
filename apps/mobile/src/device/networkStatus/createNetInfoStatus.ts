import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from './types';

export function createNetInfoStatus(apiUrl: string): NetworkStatus {
  // The default probe goes to a Google host. `configure` drops existing listeners, so it runs first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    onChange(listener) {
      let previousKey: string | undefined;

      // NetInfo also reports details such as signal strength, which must not cut a backoff short.
      return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        const key = [type, isConnected, isInternetReachable].join();
        if (key === previousKey) return;

        previousKey = key;
        listener();
      });
    },
  };
}
