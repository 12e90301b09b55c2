import { newMessage } from '@coached/domain/chat/message';
import { workoutTopic } from '@coached/domain/chat/topic';
import { createRow, editRow } from '@coached/domain/sync/change';
import { accountScope, clientScope, threadScope } from '@coached/domain/sync/scope';
import { addMs, HOUR_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { profileOf } from '@coached/server/accounts/users';
import { readRows } from '@coached/server/sync/read';
import { sortBy } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import { at, commit, type Demo } from '../demo/step.ts';

type Line = [hoursAgo: number, from: 'coach' | 'client', text: string, isAboutWorkout?: boolean];

/** One conversation for each of the first clients. Its last message is unread. */
const CONVERSATIONS: Line[][] = [
  [
    [74, 'coach', 'Morning Ana. How is the knee after the weekend?'],
    [73, 'client', 'Much better, thanks. No pain on the stairs at all.'],
    [73, 'coach', 'Good news. Squats stay in, then. Warm up a little longer than usual.'],
    [27, 'client', 'The last set was a real grind. Should I go lighter?', true],
    [26, 'coach', 'You got every rep, so no need.'],
    [2, 'coach', 'Keep the weight where it is today, and take a full three minutes between sets.'],
  ],
  [
    [50, 'coach', 'I saw a couple of sessions slip. Is everything all right?'],
    [5, 'client', 'Work has been mad. Could we drop to two days until the end of the month?'],
  ],
  [
    [30, 'coach', 'Your pace is coming along nicely.'],
    [1, 'client', 'I ran the whole way without stopping! What should I eat before the long one?'],
  ],
];

const SAVED_REPLIES = [
  'Great work this week. Keep everything the same and we will review on Sunday.',
  'Could you film your next top set from the side, at hip height?',
];

async function converse(
  { services, coachId }: Demo,
  clientId: string,
  lines: Line[],
): Promise<void> {
  const { db, clock } = services;
  const { threadId } = await profileOf(db, clientId);
  if (!threadId || (await readRows(db, threadScope(threadId), 'messages')).length > 0) return;
  const log = sortBy(await readRows(db, clientScope(clientId), 'workoutLogs'), ['startedAt']).at(
    -1,
  );
  for (const [index, [hoursAgo, from, text, isAboutWorkout]] of lines.entries()) {
    const moment = addMs(clock(), -hoursAgo * HOUR_MS + index * MINUTE_MS);
    const topic = isAboutWorkout && log ? workoutTopic(log, log.exercises[0]) : null;
    const row = newMessage(from === 'coach' ? coachId : clientId, newId(), { text, topic });
    const readAt = index < lines.length - 1 ? moment : null;
    // With no effects, so that the past sends no mail.
    await commit({ ...at(services, moment), effects: {} }, threadScope(threadId), [
      createRow('messages', row),
      editRow('messages', row.id, { readAt }),
    ]);
  }
}

export async function exchangeMessages(demo: Demo): Promise<void> {
  const { services, coachId, members } = demo;
  if ((await readRows(services.db, accountScope(coachId), 'savedReplies')).length > 0) return;
  await commit(
    services,
    accountScope(coachId),
    SAVED_REPLIES.map((text) => createRow('savedReplies', { id: newId(), text })),
  );
  for (const [index, lines] of CONVERSATIONS.entries()) {
    const member = members[index];
    if (member) await converse(demo, member.id, lines);
  }
}
