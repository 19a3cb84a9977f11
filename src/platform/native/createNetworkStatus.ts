import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkState, NetworkStatus } from '../network';

function toNetworkState({ isConnected, type }: NetInfoState): NetworkState {
  return {
    // An unknown state (null) must not stop requests from being tried.
    isConnected: isConnected !== false,
    isWifi: type === 'wifi' || type === 'ethernet',
  };
}

export function createNetworkStatus(): NetworkStatus {
  // NetInfo would poll a Google URL. The app's own requests show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => toNetworkState(await NetInfo.fetch()),
    subscribe: listener => NetInfo.addEventListener(state => listener(toNetworkState(state))),
  };
}
