import { outlineOf } from '@coached/domain/programs/outline';
import { inProgramOrder, type Program, type ProgramDay } from '@coached/domain/programs/program';
import { mapValues, range, uniq } from 'es-toolkit';
import type { ExerciseId } from '../exercises/exercises.ts';
import type { Block } from './blocks.ts';
import type { Dose } from './dose.ts';

interface Workout extends Pick<ProgramDay, 'title' | 'followAlong'> {
  days: number[];
  blocks: Block[];
}

/** Named lists, each with a value for every week. */
type Progression = Record<string, readonly Dose[] | readonly number[]>;
type Step<Of extends Progression> = { [Name in keyof Of]: Of[Name][number] };

interface ProgramEntry<Of extends Progression> extends Omit<
  Program,
  'weeks' | 'outline' | 'archived'
> {
  coverExerciseId: ExerciseId;
  /** Said in each workout's notes, where the warm-up is not among its exercises. */
  warmUp?: string;
  progression: Of;
  /** Each note stands from its week until the next one. */
  notesFromWeek: Record<number, string>;
  week(this: void, step: Step<Of>): Workout[];
}

export interface BundledProgram {
  program: Program;
  days: ProgramDay[];
}

export function workout(days: number[], title: string, blocks: Block[]): Workout {
  return { days, title, blocks, followAlong: false };
}

export function followAlong(days: number[], title: string, blocks: Block[]): Workout {
  return { days, title, blocks, followAlong: true };
}

function stepsOf<Of extends Progression>({ id, progression }: ProgramEntry<Of>): Step<Of>[] {
  const [weeks = 0, otherLength] = uniq(Object.values(progression).map(({ length }) => length));
  if (otherLength !== undefined) throw new Error(`The lists in ${id} differ in length`);
  // `mapValues` forgets which value goes with which name.
  return range(weeks).map((index) => mapValues(progression, (values) => values[index]) as Step<Of>);
}

/** A program is one week's pattern, filled in for each week of its progression. */
export function defineProgram<const Of extends Progression>(
  entry: ProgramEntry<Of>,
): BundledProgram {
  const { id, title, description, level, goal, equipment, coverExerciseId, warmUp, notesFromWeek } =
    entry;
  const steps = stepsOf(entry);
  const days = steps.flatMap((step, index) => {
    const week = index + 1;
    const [, note] = Object.entries(notesFromWeek).findLast(([from]) => Number(from) <= week) ?? [];
    return entry.week(step).flatMap(({ days: numbers, blocks, ...about }) =>
      numbers.map((day) => ({
        id: `${id}-w${week}-d${day}`,
        programId: id,
        videoKey: null,
        week,
        day,
        ...about,
        notes: [note, warmUp].join(' ').trim(),
        items: blocks.flat().map((item, position) => ({ id: `item-${position + 1}`, ...item })),
      })),
    );
  });
  const about = {
    id,
    title,
    description,
    level,
    goal,
    equipment,
    coverExerciseId,
    archived: false,
  };
  return {
    program: { ...about, weeks: steps.length, outline: outlineOf(days) },
    days: inProgramOrder(days),
  };
}
