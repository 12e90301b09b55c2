import type { Client } from '@coached/client/client';
import { createHealthSync, type HealthSync } from '@coached/client/devices/health';
import type { HealthStore } from '@coached/client/devices/health-store';
import { deviceTimezone } from '../platform/locale.ts';

/** One for each client, so that the screen's syncs and the automatic ones take turns. */
const syncs = new WeakMap<Client, HealthSync>();

export function healthSyncOf(client: Client, store: HealthStore): HealthSync {
  const sync = syncs.get(client) ?? createHealthSync(client, store, deviceTimezone);
  syncs.set(client, sync);
  return sync;
}
