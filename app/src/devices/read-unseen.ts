import { openClient } from '@coached/client/client';
import type { Platform } from '../platform/platform.ts';
import { healthSyncOf } from './health-sync.ts';

/** Reads the health store when the system has started the app in the background, with no screen. */
export async function readUnseen(platform: Platform): Promise<void> {
  const account = await platform.savedAccount.read();
  if (!account || !platform.health) return;
  const storage = await platform.openStorage(account.userId);
  try {
    const client = await openClient({
      ...platform,
      account,
      storage,
      files: platform.openFiles(account.userId),
    });
    await healthSyncOf(client, platform.health).sync();
  } finally {
    await storage.close();
  }
}
