import { hash, randomBytes } from 'node:crypto';
import { suspended } from '@coached/domain/accounts/routes';
import { Refusal } from '@coached/domain/contract/problem';
import { addMs, DAY_MS, earlier, type Instant, msBetween } from '@coached/domain/time/instant';
import { v7 as newId } from 'uuid';
import { query } from '../database/query.ts';
import type { Services } from '../services.ts';
import { sendSignal } from '../sync/announce.ts';

/** A session lapses after this long without use. */
export const SESSION_MS = 90 * DAY_MS;
/** And after this long in any case. */
const MAX_SESSION_MS = 365 * DAY_MS;

export interface Session {
  id: string;
  userId: string;
  createdAt: Instant;
  expiresAt: Instant;
}

type SessionServices = Pick<Services, 'db' | 'clock'>;

function hashOf(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the token, of which only a hash is stored. */
export async function startSession(
  { db, clock }: SessionServices,
  userId: string,
  name = '',
): Promise<string> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('suspended', '=', false)
    .executeTakeFirstOrThrow(() => new Refusal(suspended));
  const token = randomBytes(32).toString('base64url');
  const createdAt = clock();
  const expiresAt = addMs(createdAt, SESSION_MS);
  await db
    .insertInto('sessions')
    .values({
      id: newId(),
      userId,
      name,
      tokenHash: hashOf(token),
      createdAt,
      provedAt: createdAt,
      expiresAt,
    })
    .execute();
  return token;
}

export async function findSession(
  { db, clock }: SessionServices,
  token: string,
): Promise<Session | undefined> {
  const [session] = await query<Session>(
    db,
    'select id, user_id, created_at, expires_at from sessions where token_hash = $1',
    [hashOf(token)],
  );
  return session && session.expiresAt > clock() ? session : undefined;
}

/** Extends a session in use, at most once a day, and tells whether it did. */
export async function renewSession(
  { db, clock }: SessionServices,
  session: Session,
): Promise<boolean> {
  const expiresAt = earlier(addMs(clock(), SESSION_MS), addMs(session.createdAt, MAX_SESSION_MS));
  if (msBetween(session.expiresAt, expiresAt) < DAY_MS) return false;
  await db.updateTable('sessions').set({ expiresAt }).where('id', '=', session.id).execute();
  return true;
}

export async function endSession(
  { db }: SessionServices,
  { id, userId }: Pick<Session, 'id' | 'userId'>,
): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
  await sendSignal(db, { userId, endedSessionId: id });
}
