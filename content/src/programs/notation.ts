import type { Prescription } from '@coached/domain/programs/prescription';
import type { Program, ProgramDay } from '@coached/domain/programs/program';
import type { ExerciseId } from '../exercises/exercises.ts';

type Item = Omit<Prescription, 'id'>;

/** Sets, and then reps or seconds. */
export type Scheme = readonly [sets: number, amount: number];

export interface DayEntry {
  day: number;
  title: string;
  items: Item[];
}

export interface BundledProgram {
  program: Program;
  days: ProgramDay[];
}

export function reps(
  exerciseId: ExerciseId,
  [sets, targetReps]: Scheme,
  restSeconds: number,
): Item {
  return { exerciseId, sets, targetReps, restSeconds };
}

export function hold(
  exerciseId: ExerciseId,
  [sets, targetSeconds]: Scheme,
  restSeconds: number,
): Item {
  return { exerciseId, sets, targetSeconds, restSeconds };
}

export function cover(
  exerciseId: ExerciseId,
  [sets, targetMeters]: Scheme,
  restSeconds: number,
): Item {
  return { exerciseId, sets, targetMeters, restSeconds };
}

/** A program is one week's pattern, and a step of its progression for each week. */
export function defineProgram<const Step extends { note: string }>({
  progression,
  week: weekOf,
  ...about
}: Omit<Program, 'weeks'> & {
  progression: Step[];
  week(this: void, step: Step): DayEntry[];
}): BundledProgram {
  const days = progression.flatMap((step, index) =>
    weekOf(step).map(({ day, title, items }) => ({
      id: `${about.id}-w${index + 1}-d${day}`,
      programId: about.id,
      week: index + 1,
      day,
      title,
      notes: step.note,
      followAlong: false,
      items: items.map((item, position) => ({ id: `item-${position + 1}`, ...item })),
    })),
  );
  return { program: { ...about, weeks: progression.length }, days };
}
