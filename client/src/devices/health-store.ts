import type { DataKind } from '@coached/domain/devices/batch';
import type { HealthStoreName } from '@coached/domain/devices/connection';
import type { Period, Sample } from '@coached/domain/devices/health/sample';
import type { Instant } from '@coached/domain/time/instant';

export interface StoreChanges {
  cursor: string;
  /** When each new or edited sample began. */
  starts: Instant[];
  /** Also true when the store has lost track. */
  hasDeletions: boolean;
}

/** HealthKit or Health Connect. */
export interface HealthStore {
  name: HealthStoreName;
  /** Shows the system's own question. */
  requestAccess(): Promise<unknown>;
  /** What may be read, as far as the store tells, and from when if the user has set a limit. */
  access(): Promise<{ kinds: DataKind[]; since?: Instant }>;
  changes(
    kind: Exclude<DataKind, 'steps'>,
    cursor: string | undefined,
    since: Instant,
  ): Promise<StoreChanges>;
  /** The period begins at midnight. It leaves out what Coached itself wrote. */
  read(kind: DataKind, period: Period): Promise<Sample[]>;
  /** Whether the system should wake the app to read. */
  setWaking(isOn: boolean): Promise<unknown>;
  /** Calls back when there may be something new, also in the background. */
  onChange(listener: () => Promise<void>): () => void;
}
