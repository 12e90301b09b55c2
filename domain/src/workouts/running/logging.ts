import { pick } from 'es-toolkit';
import type { Exercise } from '../../exercises/exercise.ts';
import { bareExercise } from '../../exercises/own.ts';
import { HOUR_MS, type Instant, later, msBetween } from '../../time/instant.ts';
import type { LoggedExercise, WorkoutLog } from '../log.ts';
import { itemOf } from '../routine.ts';
import type { LoggedSet } from '../set.ts';
import type { RunningExercise, RunningWorkout } from './workout.ts';

/** After this long without a set, the lifter has left without finishing. */
const WALKED_AWAY_MS = 3 * HOUR_MS;

export function loggedSets({ sets }: RunningExercise): LoggedSet[] {
  return sets
    .filter((set) => set.doneAt)
    .map(({ id, kind, rpe, values }) => ({ id, kind, rpe, ...values }));
}

export function asLogged(running: RunningExercise): LoggedExercise {
  return {
    ...pick(running.prescription, ['id', 'exerciseId', 'group', 'perSide', 'restSeconds']),
    ...pick(running.exercise, ['name', 'measure', 'load']),
    target: running.target,
    note: running.note.trim() || undefined,
    sets: loggedSets(running),
  };
}

/** The ticked sets, and any note: "knee hurt, left it out" is worth keeping with no set. */
export function loggedExercises({ exercises }: RunningWorkout): LoggedExercise[] {
  return exercises.map(asLogged).filter(({ sets, note }) => sets.length > 0 || note);
}

/** Where a workout ends once something more has happened in it. */
export function endAfter(end: Instant, next: Instant): Instant {
  return msBetween(end, next) > WALKED_AWAY_MS ? end : later(end, next);
}

/** A workout left open for hours ends at its last set, even if more are ticked on returning. */
export function toLog(workout: RunningWorkout, now: Instant): WorkoutLog {
  const ticks = workout.exercises.flatMap(({ sets }) => sets.flatMap(({ doneAt }) => doneAt ?? []));
  const endedAt = [...ticks.sort((a, b) => msBetween(b, a)), now].reduce(endAfter);
  return {
    ...pick(workout, ['id', 'date', 'startedAt', 'title', 'scheduledWorkoutId']),
    endedAt: later(endedAt, workout.startedAt),
    source: 'manual',
    note: '',
    origin: null,
    effort: null,
    exercises: loggedExercises(workout),
  };
}

/** Opens a finished log for correction, with every set ticked. */
export function fromLog(
  log: WorkoutLog,
  exerciseOf: (id: string) => Exercise | undefined,
): RunningWorkout {
  const exercises = log.exercises.map((logged): RunningExercise => {
    const facts = { id: logged.exerciseId, ...pick(logged, ['name', 'measure', 'load']) };
    return {
      prescription: itemOf(logged),
      exercise: bareExercise({ ...exerciseOf(logged.exerciseId), ...facts }),
      target: logged.target,
      lastSets: [],
      bests: [],
      believable: {},
      note: logged.note ?? '',
      sets: logged.sets.map(({ id, kind, rpe, ...values }) => ({
        id,
        kind,
        rpe,
        values,
        target: {},
        unreadable: {},
        doneAt: log.endedAt,
      })),
    };
  });
  return {
    ...pick(log, ['id', 'date', 'startedAt', 'title', 'scheduledWorkoutId']),
    notes: '',
    mode: 'correction',
    exercises,
    openId: null,
    countdown: null,
  };
}
