import { partition, sortBy } from 'es-toolkit';
import { type Day, dayIn } from '../time/day.ts';
import { type Instant, MINUTE_MS, msBetween } from '../time/instant.ts';
import type { ChatMessage } from './message.ts';

const RUN_MS = 5 * MINUTE_MS;

/** Oldest first by the server's clock, and then those still queued, in the order given. */
export function inOrder(rows: readonly ChatMessage[]): ChatMessage[] {
  const [sent, queued] = partition(rows, ({ sentAt }) => sentAt !== null);
  return [...sortBy(sent, ['sentAt']), ...queued];
}

export function isUnreadBy(userId: string, { senderId, readAt }: ChatMessage): boolean {
  return senderId !== userId && readAt === null;
}

export interface TranscriptLine {
  id: string;
  message: ChatMessage;
  /** Set on each day's first message. */
  opensDay: Day | undefined;
  /** It follows closely on one from the same person. */
  continues: boolean;
}

export function transcriptOf(
  ordered: readonly ChatMessage[],
  timezone: string,
  now: Instant,
): TranscriptLine[] {
  const days = ordered.map(({ sentAt }) => dayIn(timezone, sentAt ?? now));
  return ordered.map((each, index) => {
    const previous = days[index] === days[index - 1] ? ordered[index - 1] : undefined;
    return {
      id: each.id,
      message: each,
      opensDay: previous ? undefined : days[index],
      continues:
        previous?.senderId === each.senderId &&
        msBetween(previous.sentAt ?? now, each.sentAt ?? now) < RUN_MS,
    };
  });
}
