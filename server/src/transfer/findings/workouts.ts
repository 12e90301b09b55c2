import { keysOf } from '@coached/domain/contract/keys';
import { english } from '@coached/domain/strings/english';
import { addMs, SECOND_MS, secondsBetween } from '@coached/domain/time/instant';
import type { SkipReason } from '@coached/domain/transfer/preview';
import {
  type LoggedExercise,
  MAX_EXERCISES_PER_WORKOUT,
  type WorkoutLog,
} from '@coached/domain/workouts/log';
import {
  type LoggedSet,
  MAX_SETS_PER_EXERCISE,
  SET_QUANTITIES,
  type SetValues,
} from '@coached/domain/workouts/set';
import { clamp } from 'es-toolkit';
import { clipped } from '../files/clipped.ts';
import { instantOf, type WrittenMoment } from '../sheets/dates.ts';
import type { Place, Placed, SkipRow } from './place.ts';

/** Past this, a timer was left running, and the length says nothing. */
const LONGEST_LIFTING_SECONDS = 12 * 3600;
const LONGEST_ACTIVITY_SECONDS = 30 * 24 * 3600;
const LONGEST_REST_SECONDS = 1800;
const LONGEST = { name: 100, exerciseNote: 500, workoutNote: 2000 };
const SET_FIELDS = keysOf(SET_QUANTITIES);

interface WorkoutHeading {
  start: WrittenMoment;
  /** Its end, or its length in seconds. */
  end?: WrittenMoment | number;
  title: string;
  note?: string;
}

/** One row of a lifting log. */
export interface Lift {
  workout: WorkoutHeading;
  exercise: Pick<LoggedExercise, 'name' | 'note' | 'group' | 'restSeconds'>;
  /** A set, or why the row is none. */
  set: Omit<LoggedSet, 'id'> | SkipReason;
}

export interface FoundWorkouts {
  addLift(place: Place, lift: Lift): void;
  /** A workout with totals and no sets. */
  addActivity(
    place: Place,
    workout: WorkoutHeading,
    totals: { kcal?: number; distanceMeters?: number },
  ): void;
  /** Their exercises have only a name as yet. */
  logs(): Placed<WorkoutLog>[];
}

function fieldPastLimits(set: SetValues): string | undefined {
  if (!Number.isInteger(set.reps ?? 0)) return 'reps';
  return SET_FIELDS.find(
    (field) => (set[field] ?? 0) < 0 || (set[field] ?? 0) > SET_QUANTITIES[field].max,
  );
}

/** The rows of one exercise follow each other. If it comes back later, it is listed again. */
function entryFor({ exercises: entries }: WorkoutLog, name: string): LoggedExercise | undefined {
  const isFull = entries.length === MAX_EXERCISES_PER_WORKOUT;
  const open = entries
    .slice(isFull ? 0 : -1)
    .findLast((each) => each.name === name && each.sets.length < MAX_SETS_PER_EXERCISE);
  if (open || isFull) return open;
  entries.push({
    id: String(entries.length + 1),
    exerciseId: '',
    name,
    measure: 'reps',
    load: 'weighted',
    sets: [],
  });
  return entries.at(-1);
}

export function createFoundWorkouts(source: string, zone: string, skip: SkipRow): FoundWorkouts {
  const lifted = new Map<string, Placed<WorkoutLog>>();
  const activities: Placed<WorkoutLog>[] = [];

  function newLog({ start, end = 0, title }: WorkoutHeading, longestSeconds: number): WorkoutLog {
    const startedAt = instantOf(start, zone);
    const seconds = typeof end === 'number' ? end : secondsBetween(startedAt, instantOf(end, zone));
    return {
      // From the time as written, so that a later change of zone makes no second copy.
      id: `${source}:${start.date}T${start.time}`,
      date: start.date,
      startedAt,
      endedAt: addMs(
        startedAt,
        seconds > 0 && seconds <= longestSeconds ? Math.round(seconds * SECOND_MS) : 0,
      ),
      title: clipped(title, LONGEST.name) || english.transfer.untitled,
      source: 'import',
      origin: { source },
      scheduledWorkoutId: null,
      note: '',
      effort: null,
      exercises: [],
    };
  }

  /** Apps put a note on the first row, on every row, or a different one on each. */
  function joined(place: Place, notes: string | undefined, note: string, max: number): string {
    if (notes?.includes(clipped(note, max))) return notes;
    const all = notes ? `${notes}\n${note}` : note;
    if (all.length > max) skip(place, 'shortened');
    return clipped(all, max);
  }

  function addSet(place: Place, entry: LoggedExercise, set: Omit<LoggedSet, 'id'>): void {
    const kept = {
      ...set,
      id: `${entry.id}:${entry.sets.length + 1}`,
      seconds: Math.round(set.seconds ?? 0) || undefined,
    };
    const wrong = fieldPastLimits(kept);
    if (wrong) return skip(place, 'outsideLimits', wrong);
    if (!kept.reps && !kept.seconds && !kept.distanceMeters) return skip(place, 'empty');
    const isRpeWrong = kept.rpe !== undefined && (kept.rpe < 1 || kept.rpe > 10);
    if (isRpeWrong) skip(place, 'outsideLimits', 'rpe');
    entry.sets.push(isRpeWrong ? { ...kept, rpe: undefined } : kept);
  }

  return {
    addLift(place, { workout, exercise, set }) {
      const name = clipped(exercise.name.replaceAll(/\s+/g, ' '), LONGEST.name);
      if (!name) return skip(place, 'noName');
      const key = workout.start.date + workout.start.time;
      const found = lifted.get(key) ?? { place, value: newLog(workout, LONGEST_LIFTING_SECONDS) };
      lifted.set(key, found);
      const log = found.value;
      if (workout.note) log.note = joined(place, log.note, workout.note, LONGEST.workoutNote);

      const entry = entryFor(log, name);
      if (!entry) return skip(place, 'tooManyExercises');
      if (exercise.note)
        entry.note = joined(place, entry.note, exercise.note, LONGEST.exerciseNote);
      if (exercise.restSeconds)
        entry.restSeconds = clamp(Math.round(exercise.restSeconds), 0, LONGEST_REST_SECONDS);
      entry.group ??= exercise.group;
      if (typeof set === 'string') skip(place, set);
      else addSet(place, entry, set);
    },

    addActivity(place, workout, totals) {
      activities.push({
        place,
        value: { ...newLog(workout, LONGEST_ACTIVITY_SECONDS), origin: { source, ...totals } },
      });
    },

    logs() {
      for (const { value: log } of lifted.values())
        log.exercises = log.exercises.filter(({ sets }) => sets.length > 0);
      return [...activities, ...lifted.values().filter(({ value }) => value.exercises.length > 0)];
    },
  };
}
