import type { Network } from '@coached/client/sync/keep-in-sync';

export const network: Network = {
  serverUrl: location.origin,
  fetch: (url, request) => fetch(url, request),
  openSocket: (url) => new WebSocket(url),
  isOnline: () => navigator.onLine,
  onWake(listener) {
    const stop = new AbortController();
    const options = { signal: stop.signal };
    addEventListener('online', listener, options);
    addEventListener('offline', listener, options);
    document.addEventListener('visibilitychange', () => !document.hidden && listener(), options);
    return () => stop.abort();
  },
};
