import { openIndexedDbStorage } from '@coached/client/storage/indexeddb';
import type { Storage } from '@coached/client/storage/storage';
import type { Tabs } from '@coached/client/store/store';

export function openStorage(userId: string): Promise<Storage> {
  // Asks the browser not to evict unsent workouts when it runs short of space.
  void navigator.storage?.persist();
  return openIndexedDbStorage(`coached-${userId}`);
}

export function openTabs(userId: string): Tabs {
  const channel = new BroadcastChannel(`coached-${userId}`);
  return {
    tell: (operations) => channel.postMessage(operations),
    listen: (listener) => channel.addEventListener('message', ({ data }) => listener(data)),
  };
}
