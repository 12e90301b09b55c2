import {
  choice,
  count,
  day,
  decimal,
  flag,
  type Infer,
  instant,
  list,
  record,
  requiredText,
  rowId,
  stringWhere,
  uuid,
} from '../../contract/fields.ts';
import type { Day } from '../../time/day.ts';
import { isUnit, type Unit } from '../../units/units.ts';
import type { SetField } from '../../workouts/set.ts';

// Each travels as one JSON string, since WatchConnectivity drops a whole message over one null.
// app/targets/watch/Logic/Messages.swift is their other side.

export const WATCH_VERSION = 1;

/** One number of a set, in the unit that the lifter sees. */
const dial = record({
  field: choice(['weightKg', 'reps', 'seconds', 'distanceMeters']),
  value: decimal(0, 1_000_000),
  unit: stringWhere<Unit>(isUnit),
});

export interface Dial {
  field: SetField;
  value: number;
  unit: Unit;
  symbol: string;
  step: number;
  max: number;
}

export interface WatchSet {
  id: string;
  /** Its place in the workout's `exercises`. */
  exercise: number;
  label: string;
  dials: Dial[];
  restSeconds: number;
  done: boolean;
}

export interface WatchWorkout {
  /** Its day of the plan, or else its log's id. */
  key: string;
  title: string;
  state: 'open' | 'onPhone' | 'finished';
  /** The watch hands `facts` back with each set, so that a set outlives any change to the plan. */
  exercises: { name: string; facts: string }[];
  /** In the order in which they are done. */
  sets: WatchSet[];
}

export interface WatchDay {
  date: Day;
  workout?: WatchWorkout;
  habits: { id: string; title: string; done: boolean }[];
}

/** From the phone. Only the latest matters. */
export interface WatchPlan {
  version: number;
  account: string;
  /** The events that the phone has stored, which the watch may now forget. */
  stored: string[];
  words: Record<string, string>;
  days: WatchDay[];
}

const workout = { key: rowId, title: requiredText(100), startedAt: instant };

/** It holds one of its optional parts. */
export const watchEvent = record({
  id: rowId,
  account: uuid,
  date: day,
  at: instant,
  set: record({
    ...workout,
    id: rowId,
    facts: requiredText(2000),
    isExtra: flag,
    values: list(dial, 2),
  }).optional(),
  finish: record({ key: rowId }).optional(),
  habit: record({ id: uuid, done: flag }).optional(),
  steps: count.optional(),
});

export type WatchEvent = Infer<typeof watchEvent>;

/** From the watch: its oldest events that are not yet stored. It may come any number of times. */
export interface WatchPost {
  version: number;
  events: WatchEvent[];
}
