import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../system';

export function createConnectivity(apiBaseUrl: string): Connectivity {
  // The default probe is a Google URL, which says nothing about the server.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        // Null means "not yet known", which must not delay a sync.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
