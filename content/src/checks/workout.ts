import { estimatedMinutes, type Prescription } from '@coached/domain/programs/prescription';
import type { Program, ProgramDay } from '@coached/domain/programs/program';
import type { ExerciseEntry } from '../exercises/entry.ts';
import { entries } from '../exercises/exercises.ts';
import { WARM_UP_NOTE } from '../programs/warm-ups.ts';
import { about, unless } from './rule.ts';

export const ENTRIES = new Map<string, ExerciseEntry>(Object.entries(entries));

const LEAST_MINUTES = 5;
const MOST_MINUTES = 90;
const MOST_ENDURANCE_MINUTES = 150;

function isAvailable(
  { equipment, needsApparatus }: ExerciseEntry,
  owned: Program['equipment'],
): boolean {
  if (owned === 'gym') return true;
  return equipment === 'bodyweight'
    ? !needsApparatus
    : equipment === 'dumbbell' && owned === 'dumbbells';
}

function itemFaults(item: Prescription, program: Program): string[] {
  const exercise = ENTRIES.get(item.exerciseId);
  if (!exercise) return ['there is no such exercise'];
  return [
    ...unless(isAvailable(exercise, program.equipment), 'it needs other equipment'),
    ...unless(
      program.level !== 'beginner' || exercise.level !== 'advanced',
      'it is too hard for beginners',
    ),
    ...unless(
      item.targetReps === undefined || exercise.measure === 'reps',
      'it is not counted in reps',
    ),
    ...unless(
      item.targetMeters === undefined || exercise.measure === 'distance',
      'it has no distance',
    ),
    ...unless(item.percentOfMax === undefined || exercise.load === 'weighted', 'it has no max'),
    ...unless(
      (item.alternativeIds ?? []).every((id) => ENTRIES.has(id)),
      'an alternative does not exist',
    ),
  ];
}

export function workoutFaults(
  { items, notes, followAlong }: ProgramDay,
  program: Program,
): string[] {
  const [first] = items;
  const warmsUp =
    first?.notes === WARM_UP_NOTE ||
    first?.warmupSets !== undefined ||
    ENTRIES.get(first?.exerciseId ?? '')?.pattern === 'mobility' ||
    notes.includes('Warm up');
  const minutes = estimatedMinutes(items);
  const mostMinutes = program.goal === 'endurance' ? MOST_ENDURANCE_MINUTES : MOST_MINUTES;
  return [
    ...items.flatMap((item) => about(item.exerciseId, itemFaults(item, program))),
    ...unless(warmsUp, 'it has no warm-up'),
    ...unless(minutes >= LEAST_MINUTES && minutes <= mostMinutes, `it takes ${minutes} minutes`),
    ...unless(
      !followAlong || items.every(({ targetSeconds }) => targetSeconds),
      'it is follow-along but not all timed',
    ),
  ];
}
