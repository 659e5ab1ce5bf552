import NetInfo from '@react-native-community/netinfo';
import {serverUrl} from './serverUrl';

export interface Network {
  /**
   * Calls the listener with the present state and on each change, and returns
   * a function that stops it. An unknown state counts as online.
   */
  subscribe: (listener: (online: boolean) => void) => () => void;
  /** Looks again now, as after a return to the foreground. */
  refresh: () => Promise<void>;
}

// Left alone, NetInfo asks Google, or trusts Android's own test, which fails
// on a studio's local network. A failed probe is repeated every five seconds.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/healthz`,
  reachabilityMethod: 'GET',
  // An unwell server is still reached: its errors are for requests to show.
  reachabilityTest: () => Promise.resolve(true),
  useNativeReachability: false,
});

export const network: Network = {
  subscribe(listener) {
    let last: boolean | undefined;
    return NetInfo.addEventListener(state => {
      const online =
        state.isConnected !== false && state.isInternetReachable !== false;
      if (online !== last) {
        last = online;
        listener(online);
      }
    });
  },
  async refresh() {
    await NetInfo.refresh();
  },
};
