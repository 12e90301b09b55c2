import { message, type Say } from '../../strings/message.ts';
import { toShown, type Unit, unitOf, type UnitSystem } from '../../units/units.ts';
import type { WorkoutLog } from '../../workouts/log.ts';
import { exerciseIndex } from '../../workouts/running/exercises.ts';
import { asLogged } from '../../workouts/running/logging.ts';
import { turnAfter } from '../../workouts/running/order.ts';
import { completeTurn } from '../../workouts/running/tick.ts';
import { locate, type RunningWorkout, type Turn } from '../../workouts/running/workout.ts';
import { numbered, quantityOf, setFields } from '../../workouts/set.ts';
import type { Dial, WatchSet, WatchWorkout } from './messages.ts';

/** Two days of them stay under WatchConnectivity's limit of about 64 kB. */
const MAX_SETS = 70;

const STEPS: Partial<Record<Unit, number>> = {
  kg: 0.5,
  lb: 2.5,
  seconds: 5,
  m: 5,
  km: 0.1,
  mi: 0.1,
};
const BARBELL_STEP_KG = 2.5;

function dialsOf({ owner: { exercise }, set }: Turn, units: UnitSystem, say: Say): Dial[] {
  return setFields(exercise).map((field) => {
    const { dimension, max } = quantityOf(field, exercise);
    const unit = unitOf(dimension, units);
    return {
      field,
      value: toShown(set.values[field] ?? 0, unit),
      unit,
      symbol: say(message(`units.symbol.${unit}`)),
      step:
        unit === 'kg' && exercise.equipment === 'barbell' ? BARBELL_STEP_KG : (STEPS[unit] ?? 1),
      max: Math.floor(toShown(max, unit)),
    };
  });
}

export function workoutKey({
  id,
  scheduledWorkoutId,
}: Pick<WorkoutLog, 'id' | 'scheduledWorkoutId'>): string {
  return scheduledWorkoutId ?? id;
}

/** A workout with the player's order, proposals and rests worked out, so that the watch needs no rule. */
export function offerWorkout(
  workout: RunningWorkout,
  units: UnitSystem,
  say: Say,
): Omit<WatchWorkout, 'state'> {
  const exercises = workout.exercises.map((each) => ({
    ...each,
    sets: each.sets.map((set) => ({ ...set, doneAt: null })),
  }));
  const fresh = { ...workout, exercises, countdown: null };
  const sets: WatchSet[] = [];

  for (
    let turn = turnAfter(fresh);
    turn && sets.length < MAX_SETS;
    turn = turnAfter(fresh, turn.set.id)
  ) {
    const { owner, set } = turn;
    const all = numbered(owner.sets);
    const { series = 'working', number = 1 } = all.find((each) => each.set === set) ?? {};
    const total = all.filter((each) => each.series === series).length;
    sets.push({
      id: set.id,
      exercise: exerciseIndex(fresh, owner.prescription.id),
      label: say(message(`devices.watch.sets.${series}`, { number, total })),
      dials: dialsOf(turn, units, say),
      restSeconds: completeTurn(fresh, turn, fresh.startedAt, turnAfter).countdown?.seconds ?? 0,
      done: Boolean(locate(workout, set.id)?.set.doneAt),
    });
  }

  return {
    key: workoutKey(workout),
    title: workout.title,
    exercises: exercises.map((running) => {
      const kinds = running.sets.flatMap(({ id, kind }) => (kind ? { id, kind } : []));
      return {
        name: running.exercise.name,
        facts: JSON.stringify({ ...asLogged(running), sets: kinds }),
      };
    }),
    sets,
  };
}
