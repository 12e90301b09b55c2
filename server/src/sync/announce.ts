import type { LiveEvent } from '@coached/domain/sync/live';
import type { Scope } from '@coached/domain/sync/scope';
import { sql } from 'kysely';
import { query } from '../database/query.ts';
import type { Database } from '../database/schema.ts';
import type { Services } from '../services.ts';
import { SCOPE_READERS } from './access.ts';

export const SIGNAL_CHANNEL = 'signals';

/** Word to one user's sockets, on whichever servers hold them. */
export type Signal = { userId: string } & (
  | { event: LiveEvent }
  | { moved: Scope; after: number }
  | { endedSessionId: string }
);

/** Inside a transaction, the signal goes when it commits. */
export async function sendSignal(db: Database, signal: Signal): Promise<void> {
  await sql`select pg_notify(${SIGNAL_CHANNEL}, ${JSON.stringify(signal)})`.execute(db);
}

/**
 * Tells each reader of these scopes that they moved on from a version. It comes after the commit, as
 * transactions that notify commit one at a time. If it is lost, devices still pull on a timer.
 */
export function announceMoved(
  { db, log }: Pick<Services, 'db' | 'log'>,
  moved: { id: Scope; version: number }[],
): void {
  if (moved.length === 0) return;
  const scopes = moved.map(({ id }) => id);
  const versions = moved.map(({ version }) => version);
  query(
    db,
    `select pg_notify($1, json_build_object(
      'userId', user_id,
      'moved', scope,
      'after', ($3::bigint[])[array_position($2::text[], scope)]
    )::text)
    from ${SCOPE_READERS} readers
    where scope = any($2) and user_id is not null`,
    [SIGNAL_CHANNEL, scopes, versions],
  ).catch((err: unknown) => log.warn({ err }, 'Could not announce a change'));
}
