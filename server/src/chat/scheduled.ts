import { newMessage } from '@coached/domain/chat/message';
import { createRow, deleteRow } from '@coached/domain/sync/change';
import { accountScope, type Scope } from '@coached/domain/sync/scope';
import { intersection } from 'es-toolkit';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Database } from '../database/schema.ts';
import type { Job } from '../jobs/job.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRow } from '../sync/read.ts';
import { writeScopes } from '../sync/writer.ts';
import { THREAD_SIDES } from './threads.ts';

interface Due {
  coachId: string;
  id: string;
}

async function openThreads(db: Database, coachId: string, clientIds: string[]): Promise<Scope[]> {
  const { rows } = await sql<{ scope: Scope }>`
    select scope from ${THREAD_SIDES} side
    where user_id = ${coachId} and role = 'coach' and other_id = any(${clientIds}) and ended_at is null`.execute(
    db,
  );
  return rows.map(({ scope }) => scope);
}

export const sendScheduled: Job<Due> = {
  name: 'send-scheduled-message',
  async run({ coachId, id }, services) {
    const account = accountScope(coachId);
    const due = await readRow(services.db, account, 'scheduledMessages', id);
    if (!due) return;
    const threads = await openThreads(services.db, coachId, due.clientIds);
    await writeScopes(services, [account, ...threads], async (writer) => {
      // It may have been cancelled, or a link ended, while the locks were awaited.
      if (!(await readRow(writer.db, account, 'scheduledMessages', id))) return;
      for (const scope of intersection(
        threads,
        await openThreads(writer.db, coachId, due.clientIds),
      )) {
        await commitChanges(writer, scope, [
          createRow('messages', newMessage(coachId, newId(), { text: due.text })),
        ]);
      }
      await commitChanges(writer, account, [deleteRow('scheduledMessages', id)]);
    });
  },
};
