import type { Macros } from '../../nutrition/macros.ts';
import type { Instant } from '../../time/instant.ts';
import type { DataKind } from '../batch.ts';
import type { Sport } from '../workout.ts';

export interface Period {
  startedAt: Instant;
  endedAt: Instant;
}

interface Measures {
  /** One day's total, which the store has merged from its devices. */
  steps: { count: number };
  /** Time in bed is no sample. `unstaged` is sleep of which the recorder knows no more. */
  sleep: { stage: 'staged' | 'unstaged' | 'awake' };
  weight: { value: number; unit: 'kg' | 'lb' };
  bodyFat: { percent: number };
  nutrition: { app: string } & Partial<Macros>;
  workouts: { key: string; sport: Sport; device?: string; kcal?: number; distanceMeters?: number };
}

/** One record of a phone's health store. */
export type Sample<Kind extends DataKind = DataKind> = {
  [Each in Kind]: { kind: Each } & Period & Measures[Each];
}[Kind];
