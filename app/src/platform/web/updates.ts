import { Workbox } from 'workbox-window';
import type { Updates } from '../platform.ts';

/** Installs the service worker that lets the app start with no network. */
export function watchForUpdates(): Updates | undefined {
  if (!('serviceWorker' in navigator)) return undefined;
  const workbox = new Workbox('/sw.js');
  let hasTakenOver = false;

  // Only the tab that asks is reloaded; another may be in the middle of something.
  function switchOver(): void {
    if (hasTakenOver) return location.reload();
    workbox.addEventListener('controlling', () => location.reload());
    workbox.messageSkipWaiting();
  }

  const ready = new Promise<() => void>((resolve) => {
    workbox.addEventListener('waiting', () => {
      workbox.addEventListener('controlling', () => (hasTakenOver = true));
      resolve(switchOver);
    });
  });
  // Both fail only for want of a network, and are tried again at the next chance.
  workbox.register().catch(() => {});
  document.addEventListener('visibilitychange', () => void workbox.update().catch(() => {}));
  return { ready };
}
