import {
  choice,
  count,
  day,
  decimal,
  type Infer,
  instant,
  list,
  record,
  rowId,
} from '../contract/fields.ts';
import { exerciseFacts } from '../exercises/exercise.ts';
import { defineEntity } from '../sync/entity.ts';
import { loggedTarget } from '../workouts/log.ts';
import { loggedSet } from '../workouts/set.ts';

export const BEST_KINDS = ['maxWeight', 'estOneRepMax', 'maxReps', 'longestTime'] as const;
export type BestKind = (typeof BEST_KINDS)[number];

const value = decimal(0, Infinity);

const best = { kind: choice(BEST_KINDS), value, date: day, workoutLogId: rowId };

/** All that one person's logs say about one exercise, so that no device has to read them all. */
const exerciseRecord = record({
  /** The exercise's id. */
  id: rowId,
  ...exerciseFacts,
  bests: list(record(best), BEST_KINDS.length),
  /** How many times a stored best has been beaten. */
  newBestCount: count,
  lastStartedAt: instant,
  lastSets: list(loggedSet, Infinity),
  lastTarget: loggedTarget.nullable(),
  /** The latest workouts that fell short of their target, since the load was last eased. */
  missStreak: count,
});

/** One time that a stored best was beaten. */
const personalBest = record({
  id: rowId,
  exerciseId: rowId,
  ...best,
  previousValue: value,
  achievedAt: instant,
});

export type ExerciseRecord = Infer<typeof exerciseRecord>;
export type PersonalBest = Infer<typeof personalBest>;

export const exerciseRecords = defineEntity({ schema: exerciseRecord, scopes: ['client'] });

export const personalBests = defineEntity({
  schema: personalBest,
  scopes: ['client'],
  shelf: { kind: 'history', field: 'date' },
});
