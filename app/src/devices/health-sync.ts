import type { Client } from '@coached/client/client';
import { createHealthSync } from '@coached/client/devices/health';
import type { HealthStore } from '@coached/client/devices/health-store';
import { weakMapMemoize } from 'reselect';
import { deviceTimezone } from '../platform/locale.ts';

/** One for each client, so that the screen's syncs and the automatic ones take turns. */
export const healthSyncOf = weakMapMemoize((client: Client, store: HealthStore) =>
  createHealthSync(client, store, deviceTimezone),
);
