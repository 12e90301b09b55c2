import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { clientScope, ownScopes, threadScope } from '@coached/domain/sync/scope';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { endLink } from '../../coaching/links.ts';
import { catalogueOf } from '../../database/catalogue.ts';
import type { Database } from '../../database/schema.ts';
import { queueRevocations } from '../../devices/revocation.ts';
import { enqueue, type Job } from '../../jobs/job.ts';
import type { Services } from '../../services.ts';
import { sendSignal } from '../../sync/announce.ts';
import { type WriterServices, writeScopes } from '../../sync/writer.ts';
import { emailOf } from '../users.ts';
import { markDeleted, noteDeleted } from './deleted.ts';
import { removeMentions } from './mentions.ts';

export const eraseFiles: Job<{ userId: string }> = {
  name: 'erase-files',
  // They end up six hours apart, which makes 30 days.
  maxAttempts: 125,
  async run({ userId }, { settings }) {
    await rm(join(settings.mediaFolder, userId), { recursive: true, force: true });
    await markDeleted(settings, userId);
  },
};

function linksOf(
  db: Database,
  userId: string,
): Promise<{ id: string; coachId: string; clientId: string; endedAt: unknown }[]> {
  return db
    .selectFrom('coachLinks')
    .select(['id', 'coachId', 'clientId', 'endedAt'])
    .where((where) => where.or({ coachId: userId, clientId: userId }))
    .execute();
}

/** The queue's public view leaves payloads out, so they are read from its table. */
async function dropJobs(db: Database, userId: string, address: string): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker._private_jobs
      where strpos(payload::text, ${userId}) > 0
        or strpos(payload::text, ${JSON.stringify(address)}) > 0
        or payload ->> 'sessionId' in (select id::text from sessions where user_id = ${userId})
    ))`.execute(db);
}

async function endSessions(db: Database, userId: string): Promise<void> {
  // A device that is listening pulls at this, and so learns at once.
  await sendSignal(db, { userId, event: { type: 'moved', scope: clientScope(userId) } });
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  for (const { id } of sessions) await sendSignal(db, { userId, endedSessionId: id });
}

/** Synced rows go with their scopes, and a thread's scope with its link. */
async function deleteHeldRows(
  { db, features: all }: Pick<Services, 'db' | 'features'>,
  userId: string,
  address: string,
): Promise<void> {
  for (const [table, { holder }] of catalogueOf(all)) {
    if (holder === 'nobody' || 'scope' in holder) continue;
    const [columns, value] = 'user' in holder ? [holder.user, userId] : [[holder.email], address];
    for (const column of columns)
      await sql`delete from ${sql.table(table)} where ${sql.ref(column)} = ${value}`.execute(db);
  }
}

/** Erases an account's records in one transaction, and leaves its files and connections to jobs. */
export async function eraseAccount(
  services: WriterServices & Pick<Services, 'features' | 'settings'>,
  userId: string,
): Promise<void> {
  const links = await linksOf(services.db, userId);
  const others = uniq(
    links.map(({ coachId, clientId }) => (coachId === userId ? clientId : coachId)),
  ).flatMap(ownScopes);
  const threads = links.map(({ id }) => threadScope(id));

  await writeScopes(services, [...ownScopes(userId), ...threads, ...others], async (writer) => {
    const { db } = writer;
    const address = await emailOf(db, userId);
    // A used invite holds what the coach knew of its user. With the rest gone, no new link can begin.
    await db
      .deleteFrom('invites')
      .where((where) => where.or({ coachId: userId, usedBy: userId }))
      .execute();
    for (const { clientId, endedAt } of await linksOf(db, userId))
      if (!endedAt) await endLink(writer, clientId);
    await removeMentions(writer, userId, others);
    await dropJobs(db, userId, address);
    await queueRevocations({ ...services, db }, userId);
    await endSessions(db, userId);
    await deleteHeldRows({ ...services, db }, userId, address);
    await noteDeleted(db, userId);
    await enqueue(db, eraseFiles, { userId });
  });
}
