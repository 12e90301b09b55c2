import type { Prescription } from '@coached/domain/programs/prescription';
import type { ExerciseEntry } from '../exercises/entry.ts';
import { entries, type ExerciseId } from '../exercises/exercises.ts';
import { type Dose, targetsOf } from './dose.ts';

type Item = Omit<Prescription, 'id'>;

/** A part of a workout: one exercise, or several in a row. */
export type Block = Item[];

const DUMBBELL_STEP_KG = 2;
const KETTLEBELL_STEP_KG = 4;
const PLATES_STEP_KG = 2.5;

function stepKgFor({ equipment }: ExerciseEntry): number {
  if (equipment === 'kettlebell') return KETTLEBELL_STEP_KG;
  return equipment === 'dumbbell' ? DUMBBELL_STEP_KG : PLATES_STEP_KG;
}

/** An interval's own rest wins over `restSeconds`. */
export function work(
  exerciseId: ExerciseId,
  dose: Dose,
  restSeconds = 0,
  extras: Partial<Item> = {},
): Block {
  const entry: ExerciseEntry = entries[exerciseId];
  const targets = targetsOf(dose, stepKgFor(entry));
  const perSide =
    entry.sides === 'inTurn' || (entry.sides === 'alternating' && 'targetReps' in targets);
  return [{ exerciseId, restSeconds, ...targets, ...(perSide && { perSide }), ...extras }];
}

/** A lift that is ramped up to with lighter sets. */
export function main(
  exerciseId: ExerciseId,
  dose: Dose,
  restSeconds: number,
  extras: Partial<Item> = {},
): Block {
  const warmupSets = entries[exerciseId].equipment === 'barbell' ? 3 : 2;
  return work(exerciseId, dose, restSeconds, { warmupSets, ...extras });
}

/** One exercise after another, each with all its sets. */
export function each(
  ids: ExerciseId[],
  dose: Dose,
  restSeconds?: number,
  extras?: Partial<Item>,
): Block {
  return ids.flatMap((id) => work(id, dose, restSeconds, extras));
}

/** Exercises that take turns, a set each. Two are a superset. */
export function circuit(ids: ExerciseId[], dose: Dose, restAfterRound: number): Block {
  return each(ids, dose, 0, { group: ids[0] }).map((item, index) =>
    index === ids.length - 1 ? { ...item, restSeconds: restAfterRound } : item,
  );
}

export function everyMinute(ids: ExerciseId[], dose: Dose): Block {
  return each(ids, dose, 0, { everySeconds: 60, ...(ids.length > 1 && { group: ids[0] }) });
}
