import { normalizeEmail } from '@coached/domain/accounts/sign-in-code';
import type { Scope } from '@coached/domain/sync/scope';
import { sql } from 'kysely';
import { endSession } from '../accounts/sessions.ts';
import { findUserId } from '../accounts/users.ts';
import type { Database } from '../database/schema.ts';
import type { AdminServices } from './connect.ts';
import { AdminError } from './error.ts';

/** The job queue is the last thing that a starting server sets up. */
async function requireSetUp(db: Database): Promise<void> {
  const schemas = await db.introspection.getSchemas();
  if (schemas.every(({ name }) => name !== 'graphile_worker'))
    throw new AdminError(
      'No server has started on that database. Check DATABASE_URL, or start one first.',
    );
}

export async function accountAt(db: Database, address: string): Promise<string> {
  await requireSetUp(db);
  const userId = await findUserId(db, normalizeEmail(address));
  if (!userId) throw new AdminError(`No account has the address ${address}.`);
  return userId;
}

export async function listAccounts(db: Database): Promise<object[]> {
  await requireSetUp(db);
  return db
    .selectFrom('users')
    .innerJoin('profiles', (join) =>
      join.on('profiles.scope', '=', sql<Scope>`'client:' || users.id`),
    )
    .select(['email', 'displayName', 'roles', 'createdAt', 'suspended'])
    .orderBy('email')
    .execute();
}

/** A suspended account is signed out everywhere, and cannot sign in. Its data stays. */
export async function setSuspended(
  services: AdminServices,
  address: string,
  suspended: boolean,
): Promise<void> {
  const { db } = services;
  const userId = await accountAt(db, address);
  await db.updateTable('users').set({ suspended }).where('id', '=', userId).execute();
  if (!suspended) return;
  for (const session of await db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('userId', '=', userId)
    .execute())
    await endSession(services, session);
}
