import { differenceBy } from 'es-toolkit';
import { day, type Infer, list, record, uuid } from '../contract/fields.ts';
import { defineProblem } from '../contract/problem.ts';
import { defineEntity } from '../sync/entity.ts';
import { addDays, type Day, daysBetween } from '../time/day.ts';
import { askedQuestion, formFields, MAX_QUESTIONS } from './form.ts';

const schema = record({
  /** Its form's id, so that assigning a form again replaces it. */
  id: uuid,
  ...formFields,
  startDate: day,
  questions: list(askedQuestion, MAX_QUESTIONS),
});

export type CheckIn = Infer<typeof schema>;

/** A client's copy of a form. One that is asked once goes when it has been answered. */
export const checkIns = defineEntity({
  schema,
  scopes: ['client'],
  writes: { by: ['coach'], edit: [], delete: true },
});

export const emptyForm = defineProblem(422, 'empty-form', 'checkIns.empty');

/** One time of asking. It stays open until it is answered, or the next one comes. */
export interface Round {
  /** The id that its answer takes. */
  id: string;
  checkIn: CheckIn;
  dueDate: Day;
}

export function roundOn(checkIn: CheckIn, date: Day): Round | undefined {
  const elapsedDays = daysBetween(checkIn.startDate, date);
  if (elapsedDays < 0) return undefined;
  const periodDays = checkIn.everyWeeks * 7 || Infinity;
  const dueDate = addDays(date, -(elapsedDays % periodDays));
  return { id: `${checkIn.id}:${dueDate}`, checkIn, dueDate };
}

export function openRoundsOn(
  asked: readonly CheckIn[],
  answers: readonly { id: string }[],
  date: Day,
): Round[] {
  const rounds = asked.flatMap((checkIn) => roundOn(checkIn, date) ?? []);
  return differenceBy(rounds, answers, ({ id }) => id);
}
