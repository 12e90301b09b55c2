import { choice, type Infer, integer, record } from '../contract/fields.ts';
import { keysOf } from '../contract/keys.ts';

/** What a file may leave unsaid. */
export const QUESTIONS = {
  weightUnit: ['kg', 'lb'],
  lengthUnit: ['cm', 'in'],
  distanceUnit: ['km', 'mi'],
  dateOrder: ['day-first', 'month-first'],
  decimalMark: ['point', 'comma'],
} as const;

export type FileQuestion = keyof typeof QUESTIONS;
export type AnswerTo<Name extends FileQuestion> = (typeof QUESTIONS)[Name][number];

export const QUESTION_NAMES = keysOf(QUESTIONS);

export const ROSTER_FIELDS = ['name', 'lastName', 'email'] as const;

const columnIndex = integer(0, 1000).nullable();

export const rosterColumns = record({
  name: columnIndex,
  lastName: columnIndex,
  email: columnIndex,
});

export type RosterColumns = Infer<typeof rosterColumns>;

export const importAnswers = record({
  weightUnit: choice(QUESTIONS.weightUnit).optional(),
  lengthUnit: choice(QUESTIONS.lengthUnit).optional(),
  distanceUnit: choice(QUESTIONS.distanceUnit).optional(),
  dateOrder: choice(QUESTIONS.dateOrder).optional(),
  decimalMark: choice(QUESTIONS.decimalMark).optional(),
  columns: rosterColumns.optional(),
});

export type ImportAnswers = Infer<typeof importAnswers>;
