import type { ExerciseRecord } from '../../achievements/record.ts';
import type { Exercise } from '../../exercises/exercise.ts';
import type { Prescription, SetTarget } from '../../programs/prescription.ts';
import type { Day } from '../../time/day.ts';
import type { Instant } from '../../time/instant.ts';
import type { LoggedExercise } from '../log.ts';
import type { Advice } from '../proposal.ts';
import { isWorking, type LoggedSet, type SetField, type SetValues } from '../set.ts';

export interface RunningSet extends Pick<LoggedSet, 'id' | 'kind' | 'rpe'> {
  target: SetTarget & { amrap?: boolean };
  values: SetValues;
  /** The weight that it began with, which tells a top set from its back-off sets. */
  proposedKg?: number;
  /** A warm-up's or drop's part of the working weight, which it follows until one is typed. */
  share?: number;
  /** What was typed where it could not be read, kept so that it is still there to correct. */
  unreadable: Partial<Record<SetField, string>>;
  doneAt: Instant | null;
}

export interface RunningExercise {
  prescription: Prescription;
  exercise: Exercise;
  target: LoggedExercise['target'];
  lastSets: LoggedSet[];
  bests: ExerciseRecord['bests'];
  /** The most that the lifter has done, been prescribed or vouched for. */
  believable: SetValues;
  advice?: Advice;
  note: string;
  sets: RunningSet[];
}

/** It holds an end instant and never counts ticks, so it is right after a locked screen. */
export interface Countdown {
  phase: 'work' | 'rest';
  /** The set being timed, or the one that follows the rest. */
  setId: string;
  seconds: number;
  endsAt: Instant;
  pausedAt: Instant | null;
}

/** A workout in progress. It holds copies, so no edit of the plan changes it under the lifter. */
export interface RunningWorkout {
  /** Becomes the log's id. */
  id: string;
  date: Day;
  startedAt: Instant;
  title: string;
  /** The coach's, on the day. */
  notes: string;
  scheduledWorkoutId: string | null;
  mode: 'list' | 'followAlong' | 'correction';
  isMeantToFollow?: boolean;
  exercises: RunningExercise[];
  /** The prescription of the exercise on screen, once the lifter has chosen or begun one. */
  openId: string | null;
  countdown: Countdown | null;
}

export interface Turn {
  owner: RunningExercise;
  set: RunningSet;
}

export function locate({ exercises }: RunningWorkout, setId: string | undefined): Turn | undefined {
  return exercises
    .flatMap((owner) => owner.sets.map((set) => ({ owner, set })))
    .find(({ set }) => set.id === setId);
}

/** Changes the exercise with this prescription. */
export function withExercise(
  workout: RunningWorkout,
  itemId: string,
  change: (running: RunningExercise) => Partial<RunningExercise>,
): RunningWorkout {
  const exercises = workout.exercises.map((each) =>
    each.prescription.id === itemId ? { ...each, ...change(each) } : each,
  );
  return { ...workout, exercises };
}

export function withSet(
  workout: RunningWorkout,
  setId: string,
  change: (set: RunningSet) => Partial<RunningSet>,
): RunningWorkout {
  const owner = locate(workout, setId)?.owner;
  if (!owner) return workout;
  return withExercise(workout, owner.prescription.id, ({ sets }) => ({
    sets: sets.map((set) => (set.id === setId ? { ...set, ...change(set) } : set)),
  }));
}

/** Warm-ups that were passed over are no longer owed once the work has begun. */
function countedSets({ sets }: RunningExercise): RunningSet[] {
  const hasBegun = sets.some((set) => set.doneAt && isWorking(set));
  return hasBegun ? sets.filter((set) => set.doneAt || set.kind !== 'warmup') : sets;
}

export function progressOf({ exercises }: Pick<RunningWorkout, 'exercises'>): {
  done: number;
  total: number;
} {
  const sets = exercises.flatMap(countedSets);
  return { done: sets.filter((set) => set.doneAt).length, total: sets.length };
}
