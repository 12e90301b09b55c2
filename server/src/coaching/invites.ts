import { randomInt } from 'node:crypto';
import { normalizeCode } from '@coached/domain/accounts/sign-in-code';
import { INVITE_ALPHABET, INVITE_DAYS, INVITE_LENGTH } from '@coached/domain/coaching/invite';
import { badInvite, type Invite, LISTED_INVITES } from '@coached/domain/coaching/routes';
import { Refusal } from '@coached/domain/contract/problem';
import { addMs, DAY_MS, type Instant } from '@coached/domain/time/instant';
import { v7 as newId } from 'uuid';
import type { Database } from '../database/schema.ts';

function randomCode(): string {
  const character = (): string => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_LENGTH }, character).join('');
}

const SHOWN = ['id', 'code', 'name', 'email', 'expiresAt'] as const;

interface Invitee {
  name?: string | null;
  email?: string | null;
}

function expiryFrom(now: Instant): Instant {
  return addMs(now, INVITE_DAYS * DAY_MS);
}

/** Given a name or an address, this makes a pending client. It sends no mail. */
export async function issueInvite(
  db: Database,
  coachId: string,
  now: Instant,
  invitee: Invitee = {},
): Promise<Invite> {
  const email = invitee.email?.toLowerCase() || null;
  const name = invitee.name?.trim() || email?.slice(0, 60) || null;
  const invite = await db
    .insertInto('invites')
    .values({ id: newId(), code: randomCode(), coachId, name, email, expiresAt: expiryFrom(now) })
    .onConflict((conflict) => conflict.doNothing())
    .returning(SHOWN)
    .executeTakeFirst();
  return invite ? { ...invite, used: false } : issueInvite(db, coachId, now, invitee);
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

/** Inside a transaction, this also keeps anyone else from using the invite until it ends. */
export async function openInvite(
  db: Database,
  typed: string,
  now: Instant,
): Promise<{ code: string; coachId: string }> {
  const invite = await db
    .selectFrom('invites')
    .select(['code', 'coachId'])
    .where('code', '=', normalizeCode(typed))
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', now)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!invite) throw new Refusal(badInvite);
  return invite;
}
