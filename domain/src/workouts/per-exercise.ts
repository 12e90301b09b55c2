import { record, rowId } from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';
import { type Quantity, quantitySchema } from '../units/quantity.ts';
import { exerciseNote } from './log.ts';

// Both have their exercise's id. They are apart so that a coach's max never overwrites a note.

export const TRAINING_MAX = { dimension: 'weight', min: 1, max: 1000 } as const satisfies Quantity;

/** The weight that prescribed percentages are taken of. */
export const trainingMaxes = defineEntity({
  schema: record({ id: rowId, weightKg: quantitySchema(TRAINING_MAX).nullable() }),
  scopes: ['client'],
  writes: { by: ['owner', 'coach'], create: 'lastWriteWins', edit: [] },
});

/** The note that shows each time the exercise comes up, such as a seat height. */
export const exerciseNotes = defineEntity({
  schema: record({ id: rowId, note: exerciseNote }),
  scopes: ['client'],
  writes: { by: ['owner'], create: 'lastWriteWins', edit: [] },
});
