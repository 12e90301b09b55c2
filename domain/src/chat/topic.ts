import { pick } from 'es-toolkit';
import { choice, day, type Infer, record, requiredText, rowId } from '../contract/fields.ts';

/** What a message is about. It holds its own copy of the words, so that its card needs nothing else. */
export const topic = record({
  kind: choice(['workout', 'photo', 'checkIn']),
  id: rowId,
  title: requiredText(100),
  date: day,
  /** One exercise of a workout. */
  part: record({ id: rowId, name: requiredText(100) }).nullable(),
});

export type Topic = Infer<typeof topic>;

export function workoutTopic(
  { id, title, date }: Pick<Topic, 'id' | 'title' | 'date'>,
  exercise?: { id: string; name: string },
): Topic {
  return {
    kind: 'workout',
    id,
    title,
    date,
    part: exercise ? pick(exercise, ['id', 'name']) : null,
  };
}
