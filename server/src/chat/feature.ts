import {
  flood,
  listThreads,
  MESSAGES_PER_MINUTE,
  sayTyping,
  searchMessages,
} from '@coached/domain/chat/routes';
import { Refusal } from '@coached/domain/contract/problem';
import { idIn, type Scope, threadScope } from '@coached/domain/sync/scope';
import { addMs, MINUTE_MS, msBetween } from '@coached/domain/time/instant';
import { uniq } from 'es-toolkit';
import { query } from '../database/query.ts';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import { enqueue } from '../jobs/job.ts';
import { sendSignal } from '../sync/announce.ts';
import type { Writer } from '../sync/writer.ts';
import { threadEvent } from './live.ts';
import { sendScheduled } from './scheduled.ts';
import { messagesWith, otherPerson, threadsOf } from './threads.ts';
import { lookForUnread, tellOfUnread } from './unread.ts';

async function refuseFlood({ db, now }: Writer, scope: Scope, senderId: string): Promise<void> {
  const beyond = await query(
    db,
    'select from messages where scope = $1 and sender_id = $2 and sent_at > $3 offset $4',
    [scope, senderId, addMs(now, -MINUTE_MS), MESSAGES_PER_MINUTE],
  );
  if (beyond.length > 0) throw new Refusal(flood);
}

export const chat: Feature = {
  tables: { unreadMails: { holder: { user: ['userId'] } } },
  jobs: [tellOfUnread, sendScheduled],
  liveEvents: { thread: threadEvent },
  effects: {
    async messages(writer, scope, changes) {
      const senderIds = changes.flatMap(({ before, after }) =>
        after && !before ? after.senderId : [],
      );
      for (const senderId of uniq(senderIds)) {
        await refuseFlood(writer, scope, senderId);
        await lookForUnread(writer.db, { threadId: idIn(scope), senderId });
      }
    },
    async scheduledMessages({ db, now }, scope, changes) {
      for (const { id, sendAt } of changes.flatMap(({ after }) => after ?? [])) {
        await enqueue(
          db,
          sendScheduled,
          { coachId: idIn(scope), id },
          { delayMs: msBetween(now, sendAt), key: `${scope} ${id}` },
        );
      }
    },
  },
  handlers: [
    handle(listThreads, async (_, { services, actor }) => ({
      threads: await threadsOf(services.db, actor.userId),
    })),
    handle(searchMessages, async (input, { services, actor }) => ({
      matches: await messagesWith(services.db, actor.userId, input.query),
    })),
    handle(sayTyping, async ({ threadId }, { services: { db }, actor }) => {
      const userId = await otherPerson(db, threadId, actor.userId);
      if (userId)
        await sendSignal(db, { userId, event: { type: 'typing', channel: threadScope(threadId) } });
      return {};
    }),
  ],
};
