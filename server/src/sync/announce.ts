import type { LiveEvent } from '@coached/domain/sync/live';
import type { Scope } from '@coached/domain/sync/scope';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';
import type { Services } from '../services.ts';
import { SCOPE_READERS } from './access.ts';

export const SIGNAL_CHANNEL = 'signals';

/** Word to one user's sockets, on whichever servers hold them. */
export type Signal = { userId: string } & ({ event: LiveEvent } | { endedSessionId: string });

/** Inside a transaction, the signal goes when it commits. */
export async function sendSignal(db: Database, signal: Signal): Promise<void> {
  await sql`select pg_notify(${SIGNAL_CHANNEL}, ${JSON.stringify(signal)})`.execute(db);
}

/**
 * Tells each reader of these scopes that they moved. It comes after the commit, because
 * transactions that notify commit one at a time. If it is lost, devices still pull on a timer.
 */
export function announceMoved({ db, log }: Pick<Services, 'db' | 'log'>, scopes: Scope[]): void {
  if (scopes.length === 0) return;
  sql`
    select pg_notify(${SIGNAL_CHANNEL}, json_build_object(
      'userId', user_id,
      'event', json_build_object('type', 'moved', 'scope', scope)
    )::text)
    from ${SCOPE_READERS} readers
    where scope = any(${scopes}) and user_id is not null`
    .execute(db)
    .catch((err: unknown) => log.warn({ err }, 'Could not announce a change'));
}
