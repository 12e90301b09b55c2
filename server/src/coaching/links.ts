import { hasCoach, ownInvite } from '@coached/domain/coaching/routes';
import { Refusal } from '@coached/domain/contract/problem';
import { editRow } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import { v7 as newId } from 'uuid';
import { profileOf } from '../accounts/users.ts';
import { sendSignal } from '../sync/announce.ts';
import { commitChanges } from '../sync/commit.ts';
import type { Writer } from '../sync/writer.ts';
import { openInvite } from './invites.ts';

/** The profile names the current coach, and access follows it. `coach_links` is the history. */
function setCoach(writer: Writer, clientId: string, coachId: string | null): Promise<void> {
  return commitChanges(writer, clientScope(clientId), [editRow('profiles', clientId, { coachId })]);
}

export async function linkByInvite(writer: Writer, clientId: string, typed: string): Promise<void> {
  const { db, now } = writer;
  const { code, coachId } = await openInvite(db, typed, now);
  if (coachId === clientId) throw new Refusal(ownInvite);
  if ((await profileOf(db, clientId)).coachId) throw new Refusal(hasCoach);
  await db
    .updateTable('invites')
    .set({ usedAt: now, usedBy: clientId })
    .where('code', '=', code)
    .execute();
  await db
    .insertInto('coachLinks')
    .values({ id: newId(), coachId, clientId, inviteCode: code, startedAt: now })
    .execute();
  await setCoach(writer, clientId, coachId);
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
  await setCoach(writer, clientId, null);
  // The coach is no longer a reader, so would not otherwise hear to drop their copy.
  const event = { type: 'moved', scope: clientScope(clientId) } as const;
  await sendSignal(writer.db, { userId: link.coachId, event });
}
