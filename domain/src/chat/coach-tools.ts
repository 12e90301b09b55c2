import {
  day,
  type Infer,
  instant,
  list,
  record,
  requiredText,
  rowId,
  timeOfDay,
  uuid,
} from '../contract/fields.ts';
import { defineProblem, Refusal } from '../contract/problem.ts';
import { defineEntity } from '../sync/entity.ts';
import type { Instant } from '../time/instant.ts';
import { instantAt } from '../time/zone.ts';
import { MAX_MESSAGE_CHARACTERS } from './message.ts';

const MAX_RECIPIENTS = 1000;

const words = requiredText(MAX_MESSAGE_CHARACTERS);

export const savedReplyForm = record({ text: words });

export const savedReplies = defineEntity({
  schema: record({ id: rowId, text: words }),
  scopes: ['account'],
  writes: { by: ['owner'], role: 'coach', create: 'lastWriteWins', edit: ['text'], delete: true },
});

const scheduledMessage = record({
  id: rowId,
  clientIds: list(uuid, MAX_RECIPIENTS).min(1),
  text: words,
  sendAt: instant,
});

export type ScheduledMessage = Infer<typeof scheduledMessage>;

/** When one is due, the server puts a copy in each client's thread and deletes it. */
export const scheduledMessages = defineEntity({
  schema: scheduledMessage,
  scopes: ['account'],
  writes: { by: ['owner'], role: 'coach', create: 'append', edit: [], delete: true },
});

export const laterForm = record({ text: words, date: day, time: timeOfDay });

const timePassed = defineProblem(422, 'time-passed', 'chat.schedule.past');

export function comingMoment(
  { date, time }: Infer<typeof laterForm>,
  timezone: string,
  now: Instant,
): Instant {
  const moment = instantAt(timezone, date, time);
  if (moment <= now) throw new Refusal(timePassed);
  return moment;
}
