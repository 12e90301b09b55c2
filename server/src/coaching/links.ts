import type { Profile } from '@coached/domain/accounts/profile';
import { hasCoach, ownInvite } from '@coached/domain/coaching/routes';
import { Refusal } from '@coached/domain/contract/problem';
import { editRow } from '@coached/domain/sync/change';
import { clientScope, threadScope } from '@coached/domain/sync/scope';
import { v7 as newId } from 'uuid';
import { profileOf } from '../accounts/users.ts';
import { stopCheckIns } from '../checkins/assigning.ts';
import { handOverPrivateRows } from '../dashboard/private-rows.ts';
import type { Database } from '../database/schema.ts';
import { enqueue } from '../jobs/job.ts';
import { sendSignal } from '../sync/announce.ts';
import { commitChanges } from '../sync/commit.ts';
import type { Writer } from '../sync/writer.ts';
import { startHeld } from './assigning.ts';
import { openInvite } from './invites.ts';

/** The profile names the current coach, and access follows it. `coach_links` is the history. */
function setCoach(
  writer: Writer,
  clientId: string,
  link: Pick<Profile, 'coachId' | 'threadId'>,
): Promise<void> {
  return commitChanges(writer, clientScope(clientId), [editRow('profiles', clientId, link)]);
}

async function announceLink(db: Database, userIds: string[]): Promise<void> {
  for (const userId of userIds) await sendSignal(db, { userId, event: { type: 'link' } });
}

export async function linkByInvite(writer: Writer, clientId: string, typed: string): Promise<void> {
  const { db, now } = writer;
  const invite = await openInvite(db, typed, now);
  const { code, coachId } = invite;
  if (coachId === clientId) throw new Refusal(ownInvite);
  if ((await profileOf(db, clientId)).coachId) throw new Refusal(hasCoach);
  await db
    .updateTable('invites')
    .set({ usedAt: now, usedBy: clientId })
    .where('code', '=', code)
    .execute();
  const threadId = newId();
  await db
    .insertInto('coachLinks')
    .values({ id: threadId, coachId, clientId, inviteCode: code, startedAt: now })
    .execute();
  await db
    .insertInto('scopes')
    .values({ id: threadScope(threadId), linkId: threadId })
    .execute();
  await setCoach(writer, clientId, { coachId, threadId });
  await startHeld(writer, invite, clientId);
  await enqueue(db, handOverPrivateRows, { coachId });
  await announceLink(db, [coachId, clientId]);
}

export async function endLink(writer: Writer, clientId: string): Promise<void> {
  const link = await writer.db
    .updateTable('coachLinks')
    .set({ endedAt: writer.now })
    .where('clientId', '=', clientId)
    .where('endedAt', 'is', null)
    .returning('coachId')
    .executeTakeFirst();
  if (!link) return;
  await setCoach(writer, clientId, { coachId: null, threadId: null });
  await stopCheckIns(writer, clientId);
  await announceLink(writer.db, [link.coachId, clientId]);
  // The coach is no longer a reader, so would not otherwise hear to drop their copy.
  const event = { type: 'moved', scope: clientScope(clientId) } as const;
  await sendSignal(writer.db, { userId: link.coachId, event });
}
