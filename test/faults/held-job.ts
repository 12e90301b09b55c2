import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createRow } from '@coached/domain/sync/change';
import { toInstant } from '@coached/domain/time/instant';
import { query } from '@coached/server/database/query';
import { readRows } from '@coached/server/sync/read';
import { chatting } from '../harness/chat.ts';
import { eventually } from '../harness/providers.ts';
import type { Fleet } from './fleet.ts';

/** The indexes of the processes that are waiting for a table's lock. */
export async function waitingProcesses({ services }: Fleet) {
  const waiting = `select application_name from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
  return (await query(services.db, waiting, [])).map(({ applicationName }) =>
    Number(applicationName),
  );
}

/** Has a coach schedule a message, and holds the job that sends it in mid-transaction. */
export async function holdJob(fleet: Fleet) {
  const { db } = fleet.services;
  const { coach, client, scope } = await chatting(fleet);
  const blocker = await db.startTransaction().execute();
  await query(blocker, 'lock table messages in exclusive mode', []);
  const due = { id: randomUUID(), clientIds: [client.userId], text: 'Go', sendAt: toInstant(0) };
  await coach.write(coach.account, createRow('scheduledMessages', due));
  const runner = await eventually(async () => {
    const [index] = await waitingProcesses(fleet);
    assert.notEqual(index, undefined);
    return index;
  });
  return {
    /** The index of the process that has the job. */
    runner,
    release: () => blocker.rollback().execute(),
    async assertDoneOnce() {
      const left = `select from graphile_worker.jobs where task_identifier = 'send-scheduled-message'`;
      assert.deepEqual(await query(db, left, []), []);
      assert.equal((await readRows(db, scope, 'messages')).length, 1);
    },
  };
}
