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

// Not `isInternetReachable`: Android reports a network before it has tested it, and never again.
function note({ isConnected = false }: NetworkState): void {
  isOnline = isConnected;
}

function look(): void {
  void getNetworkStateAsync().then(note);
}

addNetworkStateListener(note);
// No change is reported while the app is suspended.
AppState.addEventListener('change', look);
look();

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
