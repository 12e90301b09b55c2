import type { Network } from '@coached/client/sync/keep-in-sync';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '');
if (!serverUrl) {
  throw new Error("Build the app with EXPO_PUBLIC_SERVER_URL set to its server's address");
}

// React Native's WebSocket takes headers, which the DOM's types do not know.
const NativeSocket = WebSocket as new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

let isOnline = false;

function note({ isConnected, isInternetReachable }: NetworkState): void {
  isOnline = isInternetReachable ?? isConnected ?? false;
}

addNetworkStateListener(note);
void getNetworkStateAsync().then(note);

export const network: Network = {
  serverUrl,
  fetch: (url, request) => fetch(url, request),
  openSocket: (url, headers) => new NativeSocket(url, undefined, { headers }),
  isOnline: () => isOnline,
  onWake(listener) {
    const connection = addNetworkStateListener(listener);
    const front = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => {
      connection.remove();
      front.remove();
    };
  },
};
