import { without } from 'es-toolkit';
import {
  choice,
  day,
  flag,
  type Infer,
  instant,
  integer,
  list,
  record,
} from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';
import { DATA_KINDS, type DataKind } from './batch.ts';

/** Those that the server reads. */
export const PROVIDERS = ['garmin', 'fitbit', 'withings', 'myfitnesspal'] as const;
/** Those that a phone reads. */
export const HEALTH_STORES = ['appleHealth', 'healthConnect'] as const;

export type Provider = (typeof PROVIDERS)[number];
export type HealthStoreName = (typeof HEALTH_STORES)[number];
export type Connectable = Provider | HealthStoreName;

export const connectable = choice([...PROVIDERS, ...HEALTH_STORES]);
export const dataKinds = list(choice(DATA_KINDS), DATA_KINDS.length);

export const BRINGS: Record<Connectable, readonly DataKind[]> = {
  garmin: without(DATA_KINDS, 'nutrition'),
  fitbit: DATA_KINDS,
  withings: without(DATA_KINDS, 'nutrition'),
  myfitnesspal: ['workouts', 'steps', 'nutrition', 'weight'],
  appleHealth: DATA_KINDS,
  healthConnect: DATA_KINDS,
};

export const REPORTED_SKIPS = 5;

const schema = record({
  id: connectable,
  /**
   * It is `connecting` until its history has come. When the provider ends it, it is in `error`. When
   * the user does, it is `revoked`, or for a health store, whose permission stays, `disconnected`.
   */
  state: choice(['connecting', 'connected', 'error', 'revoked', 'disconnected']),
  /** What the user agreed to share. */
  kinds: dataKinds,
  backfillPercent: integer(0, 100),
  lastSyncAt: instant.nullable(),
  /** The last try failed at the provider, and another will follow. */
  delayed: flag,
  /** The latest days on which a value was outside the limits. */
  skipped: list(day, REPORTED_SKIPS),
});

export type DeviceConnection = Infer<typeof schema>;

export const connections = defineEntity({ schema, scopes: ['account'] });

export function unconnected(id: Connectable): DeviceConnection {
  return {
    id,
    state: 'disconnected',
    kinds: [],
    backfillPercent: 0,
    lastSyncAt: null,
    delayed: false,
    skipped: [],
  };
}

export function isLive(state: DeviceConnection['state']): boolean {
  return state === 'connecting' || state === 'connected';
}

/** The user has ended it, or never made it. */
export function isUnwanted(state: DeviceConnection['state']): boolean {
  return state === 'revoked' || state === 'disconnected';
}
