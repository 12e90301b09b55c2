import { randomInt } from 'node:crypto';
import { normalizeCode } from '@coached/domain/accounts/sign-in-code';
import { INVITE_ALPHABET, INVITE_DAYS, INVITE_LENGTH } from '@coached/domain/coaching/invite';
import { alreadyJoined, type PendingClient } from '@coached/domain/coaching/pending';
import { badInvite, type Invite, LISTED_INVITES } from '@coached/domain/coaching/routes';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { addMs, DAY_MS, type Instant } from '@coached/domain/time/instant';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Database } from '../database/schema.ts';
import { sendSignal } from '../sync/announce.ts';

function randomCode(): string {
  const character = (): string => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_LENGTH }, character).join('');
}

const SHOWN = ['id', 'code', 'name', 'email', 'expiresAt'] as const;

interface Invitee {
  id?: string;
  name?: string | null;
  email?: string | null;
}

function tidied(invitee: Invitee): Pick<Invite, 'name' | 'email'> {
  const email = invitee.email?.toLowerCase() || null;
  return { email, name: invitee.name?.trim() || email?.slice(0, 60) || null };
}

function expiryFrom(now: Instant): Instant {
  return addMs(now, INVITE_DAYS * DAY_MS);
}

export function announceInvite(db: Database, coachId: string): Promise<void> {
  return sendSignal(db, { userId: coachId, event: { type: 'invite' } });
}

/** Given a name or an address, this makes a pending client. It sends no mail. */
export async function issueInvite(
  db: Database,
  coachId: string,
  now: Instant,
  invitee: Invitee = {},
): Promise<Invite> {
  const { name, email } = tidied(invitee);
  const invite = await db
    .insertInto('invites')
    .values({
      id: invitee.id ?? newId(),
      code: randomCode(),
      coachId,
      name,
      email,
      expiresAt: expiryFrom(now),
    })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning(SHOWN)
    .executeTakeFirst();
  if (!invite) return issueInvite(db, coachId, now, invitee);
  if (name) await announceInvite(db, coachId);
  return { ...invite, used: false };
}

export async function invitesOf(db: Database, coachId: string, now: Instant): Promise<Invite[]> {
  const invites = await db
    .selectFrom('invites')
    .select([...SHOWN, 'usedAt'])
    .where('coachId', '=', coachId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .limit(LISTED_INVITES)
    .execute();
  return invites.map(({ usedAt, ...invite }) => ({ ...invite, used: usedAt !== null }));
}

/** They stay when their invite expires, since it can be renewed. */
export async function pendingClientsOf(db: Database, coachId: string): Promise<Invite[]> {
  const invites = await db
    .selectFrom('invites')
    .select(SHOWN)
    .where('coachId', '=', coachId)
    .where('name', 'is not', null)
    .where('usedAt', 'is', null)
    .orderBy(sql`lower(name)`)
    .execute();
  return invites.map((invite) => ({ ...invite, used: false }));
}

/** Inside a transaction, nobody can use the invite until it ends. */
export async function coachsInvite(
  db: Database,
  coachId: string,
  id: string,
): Promise<Omit<PendingClient, 'assignments'>> {
  const row = await db
    .selectFrom('invites')
    .select([...SHOWN, 'usedAt', 'usedBy'])
    .where('id', '=', id)
    .where('coachId', '=', coachId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!row) throw new Refusal(noAccess);
  const { usedAt, usedBy, ...invite } = row;
  return { invite: { ...invite, used: usedAt !== null }, clientId: usedBy };
}

export async function unusedInvite(db: Database, coachId: string, id: string): Promise<Invite> {
  const { invite } = await coachsInvite(db, coachId, id);
  if (invite.used) throw new Refusal(alreadyJoined);
  return invite;
}

export async function extendInvite(
  db: Database,
  coachId: string,
  id: string,
  now: Instant,
): Promise<void> {
  await unusedInvite(db, coachId, id);
  await db
    .updateTable('invites')
    .set({ expiresAt: expiryFrom(now) })
    .where('id', '=', id)
    .execute();
  await announceInvite(db, coachId);
}

/** The code may have been mailed to the old address, so it is replaced along with it. */
export async function correctInvite(
  db: Database,
  coachId: string,
  id: string,
  invitee: Invitee,
): Promise<void> {
  const before = await unusedInvite(db, coachId, id);
  const after = tidied(invitee);
  const code = before.email && before.email !== after.email ? randomCode() : before.code;
  await db
    .updateTable('invites')
    .set({ ...after, code })
    .where('id', '=', id)
    .execute();
  await announceInvite(db, coachId);
}

export async function deleteInvite(db: Database, coachId: string, id: string): Promise<void> {
  await unusedInvite(db, coachId, id);
  await db.deleteFrom('invites').where('id', '=', id).execute();
  await announceInvite(db, coachId);
}

/** Inside a transaction, this also keeps anyone else from using the invite until it ends. */
export async function openInvite(
  db: Database,
  typed: string,
  now: Instant,
): Promise<{ id: string; code: string; coachId: string }> {
  const invite = await db
    .selectFrom('invites')
    .select(['id', 'code', 'coachId'])
    .where('code', '=', normalizeCode(typed))
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', now)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!invite) throw new Refusal(badInvite);
  return invite;
}
