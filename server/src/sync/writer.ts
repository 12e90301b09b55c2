import { noAccess, Refusal } from '@coached/domain/contract/problem';
import type { EntityName, Row } from '@coached/domain/sync/entities';
import type { Scope } from '@coached/domain/sync/scope';
import type { Instant } from '@coached/domain/time/instant';
import { sql } from 'kysely';
import { send } from '../database/query.ts';
import type { Database } from '../database/schema.ts';
import type { Actor } from '../http/handler.ts';
import type { Services } from '../services.ts';
import { requireClaims } from './access.ts';
import { announceMoved } from './announce.ts';

const LOCK_TIMEOUT = '5s';

export interface Counter {
  id: Scope;
  epoch: string;
  version: number;
}

export interface RowChange<Name extends EntityName> {
  before?: Row<Name>;
  after?: Row<Name>;
}

/** What follows, in the same transaction, when rows of an entity change. */
export type Effects = {
  [Name in EntityName]?: (
    writer: Writer,
    scope: Scope,
    changes: RowChange<Name>[],
  ) => Promise<void>;
};

/** A transaction that holds the lock of each scope that it may change. */
export interface Writer {
  db: Database;
  now: Instant;
  effects: Effects;
  /** A changed row takes `++counter.version`. */
  counterOf(scope: Scope): Counter;
}

export type WriterServices = Pick<Services, 'db' | 'clock' | 'effects' | 'log'>;

/** Always in id order: transactions that lock in different orders deadlock. */
async function lockCounters(db: Database, scopes: readonly Scope[]): Promise<Counter[]> {
  const { rows } = await sql<Counter>`
    select id, epoch, version from scopes
    where id = any(${scopes}) and set_config('lock_timeout', ${LOCK_TIMEOUT}, true) is not null
    order by id
    for no key update`.execute(db);
  return rows;
}

async function saveCounters(db: Database, counters: readonly Counter[]): Promise<void> {
  const ids = counters.map(({ id }) => id);
  const versions = counters.map(({ version }) => version);
  await send(
    db,
    'update scopes set version = ($2::bigint[])[array_position($1::text[], id)] where id = any($1)',
    [ids, versions],
  );
}

/**
 * The one way in which synced rows are written. Do no network call or parsing in `work`, and use
 * only `writer.db`: asking the pool for a second connection here starves it under load.
 */
export async function writeScopes<Result>(
  services: WriterServices,
  scopes: readonly Scope[],
  work: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  const { db, clock, effects } = services;
  let moved: Counter[] = [];

  async function underLock(transaction: Database): Promise<Result> {
    const locked = await lockCounters(transaction, scopes);
    const counters = new Map(locked.map((counter) => [counter.id, { ...counter }]));
    function counterOf(scope: Scope): Counter {
      const counter = counters.get(scope);
      if (counter) return counter;
      throw scopes.includes(scope) ? new Refusal(noAccess) : new Error('That scope is not locked');
    }
    const result = await work({ db: transaction, now: clock(), effects, counterOf });
    moved = locked.filter(({ id, version }) => counterOf(id).version > version);
    if (moved.length > 0)
      await saveCounters(
        transaction,
        moved.map(({ id }) => counterOf(id)),
      );
    return result;
  }

  // A caller already in a transaction is creating these scopes, so nobody is listening yet.
  if (db.isTransaction) return underLock(db);
  const result = await db.transaction().execute(underLock);
  announceMoved(services, moved);
  return result;
}

/** Writes on a user's behalf, checking under the lock that they still may. */
export function writeAs<Result>(
  services: WriterServices,
  actor: Actor,
  work: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  const scopes = actor.claims.map(({ scope }) => scope);
  return writeScopes(services, scopes, async (writer) => {
    await requireClaims(writer.db, actor);
    return work(writer);
  });
}
