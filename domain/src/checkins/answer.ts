import { sortBy, uniqBy } from 'es-toolkit';
import { day, type Infer, list, record, rowId, text, uuid } from '../contract/fields.ts';
import { faultIn } from '../contract/validate.ts';
import { BODY_QUANTITIES, type BodyValues } from '../progress/measurement.ts';
import { POSES, type ProgressPhoto } from '../progress/photo.ts';
import type { Message } from '../strings/message.ts';
import { defineEntity } from '../sync/entity.ts';
import { parseQuantity } from '../units/quantity.ts';
import type { UnitSystem } from '../units/units.ts';
import type { Round } from './check-in.ts';
import { formFields, MAX_QUESTIONS, type Question, questionFields } from './form.ts';

const reply = text(2000);

const schema = record({
  /** Its round's id. */
  id: rowId,
  /** Not a foreign key: an answer outlives its check-in, and holds its own copy of the questions. */
  checkInId: uuid,
  title: formFields.title,
  /** The client's day when they sent it. */
  date: day,
  entries: list(record({ ...questionFields, reply }), MAX_QUESTIONS),
  /** These are rows of Progress, so what is corrected or deleted there is so here too. */
  measurementId: rowId.nullable(),
  photoIds: list(rowId, POSES.length),
});

export type CheckInAnswer = Infer<typeof schema>;

export const checkInAnswers = defineEntity({
  schema,
  scopes: ['client'],
  writes: { by: ['owner'], create: 'lastWriteWins', edit: [] },
  shelf: { kind: 'history', field: 'date' },
});

/** What has been typed or chosen so far, by question id, and for measurements by body field. */
export type Filling = Partial<Record<string, string>>;

export interface ReadFilling {
  entries: CheckInAnswer['entries'];
  values: BodyValues;
  faults: Partial<Record<string, Message>>;
}

/** Any question may be left out. */
export function readFilling(
  questions: readonly Question[],
  filling: Filling,
  system: UnitSystem,
): ReadFilling {
  const entries = questions.map((question) => ({
    ...question,
    reply: filling[question.id]?.trim() ?? '',
  }));
  const read: ReadFilling = { entries, values: {}, faults: {} };
  for (const entry of entries) {
    const fault = faultIn(reply, entry.reply);
    if (fault) read.faults[entry.id] = fault;
  }
  for (const field of questions.flatMap(({ bodyFields }) => bodyFields)) {
    const typed = filling[field]?.trim();
    if (!typed) continue;
    const { value, error } = parseQuantity(typed, BODY_QUANTITIES[field], system);
    if (error) read.faults[field] = error;
    else read.values[field] = value;
  }
  return read;
}

/** All that a client sends for one round. */
export type Submission = Pick<CheckInAnswer, 'date' | 'entries' | 'photoIds'> & {
  values: BodyValues;
};

export function isBlank({ entries, values, photoIds }: Submission): boolean {
  return (
    entries.every((entry) => entry.reply === '') &&
    Object.keys(values).length + photoIds.length === 0
  );
}

/** The newest photo of each pose since the round came due, if its form asks for photos. */
export function photosFor(
  { checkIn, dueDate }: Round,
  photos: readonly ProgressPhoto[],
): ProgressPhoto[] {
  if (!checkIn.questions.some(({ kind }) => kind === 'photos')) return [];
  const since = sortBy(
    photos.filter(({ date }) => date >= dueDate),
    ['date', 'id'],
  );
  return POSES.flatMap((each) => since.findLast((photo) => photo.pose === each) ?? []);
}

/** Every question that any of these answers holds, in the words of the first to hold it. */
export function questionsAcross(answers: readonly CheckInAnswer[]): Question[] {
  return uniqBy(
    answers.flatMap(({ entries }) => entries),
    ({ id }) => id,
  );
}
