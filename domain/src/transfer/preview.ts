import {
  choice,
  count,
  day,
  decimal,
  flag,
  type Infer,
  list,
  record,
  rowId,
  text,
} from '../contract/fields.ts';
import {
  type FileQuestion,
  type ImportAnswers,
  QUESTION_NAMES,
  rosterColumns,
} from './questions.ts';

/** Those that most need the user's eye come first. */
export const SKIP_REASONS = [
  'date',
  'number',
  'unit',
  'distanceUnit',
  'outsideLimits',
  'extraCells',
  'noName',
  'email',
  'unknownMarker',
  'tooManyExercises',
  'future',
  'shortened',
  'notCoach',
  'planInForce',
  'otherPerson',
  'empty',
  'duplicate',
  'laterReading',
  'repeated',
  'otherKind',
  'restTimer',
  'note',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export const TALLIED = [
  'workouts',
  'sets',
  'measurements',
  'foodDays',
  'activityDays',
  'clients',
  'programs',
  'files',
  'otherRecords',
] as const;

const tallies = list(record({ of: choice(TALLIED), count }), TALLIED.length);

export type Tallies = Infer<typeof tallies>;

const shown = text(300);

/** A name that the file gives an exercise. */
const namedExercise = record({
  /** The id that it has if it becomes the user's own. */
  id: rowId,
  name: shown,
  sets: count,
  heaviestKg: decimal(0, 1000),
  match: record({ id: rowId, name: shown }).nullable(),
});

const skippedRows = record({
  /** Set inside a zip. */
  file: shown.optional(),
  reason: choice(SKIP_REASONS),
  column: shown.optional(),
  lines: list(count, Infinity),
});

/** What an import would store, and what it would not. */
export const importPreview = record({
  sources: list(shown, 20),
  tallies,
  span: record({ from: day, through: day }).nullable(),
  /** Without an answer to one that is not needed, only the values in doubt are left out. */
  questions: list(record({ name: choice(QUESTION_NAMES), needed: flag }), QUESTION_NAMES.length),
  exercises: list(namedExercise, Infinity),
  skipped: list(skippedRows, Infinity),
  /** Columns and files that hold something which is not kept. */
  unread: list(shown, Infinity),
  roster: record({
    headings: list(shown, Infinity),
    columns: rosterColumns,
    clients: list(record({ name: shown, email: shown.nullable() }), Infinity),
  }).nullable(),
});

export type ImportPreview = Infer<typeof importPreview>;
export type NamedExercise = Infer<typeof namedExercise>;
export type SkippedRows = Infer<typeof skippedRows>;

export function unanswered(
  { questions }: Pick<ImportPreview, 'questions'>,
  answers: ImportAnswers,
): FileQuestion[] {
  return questions.flatMap(({ name, needed }) => (needed && !answers[name] ? name : []));
}
