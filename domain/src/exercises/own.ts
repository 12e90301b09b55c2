import { choice, type Infer, list, record, rowId } from '../contract/fields.ts';
import { defineAction } from '../sync/action.ts';
import { createRow, deleteRow } from '../sync/change.ts';
import { EQUIPMENT, type Exercise, exerciseFacts, MUSCLES } from './exercise.ts';

const PREFIX = 'own-';
const ownId = rowId.matches(new RegExp(`^${PREFIX}`));

const fields = {
  ...exerciseFacts,
  equipment: choice(EQUIPMENT),
  muscleGroups: list(choice(MUSCLES), MUSCLES.length),
};

export const ownExerciseForm = record({ ...fields, name: fields.name.trim() });
export type OwnExercise = Infer<typeof ownExerciseForm>;

export function ownExerciseId(uuid: string): string {
  return PREFIX + uuid;
}

export function isOwnExercise({ id }: Pick<Exercise, 'id'>): boolean {
  return id.startsWith(PREFIX);
}

/** An exercise of which little more is known than a log holds. */
export function bareExercise(
  known: Pick<Exercise, 'id' | keyof typeof exerciseFacts> & Partial<Exercise>,
): Exercise {
  return {
    nicknames: [],
    muscleGroups: [],
    secondaryMuscles: [],
    equipment: 'bodyweight',
    level: 'beginner',
    pattern: null,
    setup: '',
    cues: [],
    mistake: '',
    easierIds: [],
    harderIds: [],
    videoKey: null,
    posterKey: null,
    ...known,
  };
}

// Actions and not writes, so that a client can neither change a coach's copy nor name a media key.

export const saveOwnExercise = defineAction({
  summary: 'Add or change an exercise of your own',
  input: record({ id: ownId, ...fields }),
  by: ['owner'],
  reads: [],
  subject: ({ id }) => id,
  run: (_, exercise) => [createRow('exercises', bareExercise(exercise))],
});

export const deleteOwnExercise = defineAction({
  summary: 'Delete an exercise of your own',
  input: record({ id: ownId }),
  by: ['owner'],
  reads: [],
  subject: ({ id }) => id,
  run: (_, { id }) => [deleteRow('exercises', id)],
});
