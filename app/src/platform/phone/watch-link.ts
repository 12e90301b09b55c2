import type { WatchLink } from '@coached/client/devices/watch';
import {
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

let latest: { json: string } | undefined;

function sendLatest(): void {
  if (latest) updateApplicationContext(latest);
}

export const watchLink: WatchLink = {
  isInstalled: getIsWatchAppInstalled,
  send(json) {
    latest = { json };
    sendLatest();
  },
  onPost(listener) {
    function hear({ json }: { json?: unknown }): void {
      if (typeof json === 'string') listener(json);
    }
    const stops = [
      watchEvents.addListener('message', hear),
      watchEvents.addListener('user-info', (queued) => queued.forEach(hear)),
      // A plan is lost if it is sent before the session is active, or the watch has the app.
      watchEvents.addListener('installed', sendLatest),
      watchEvents.addListener('reachability', sendLatest),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
