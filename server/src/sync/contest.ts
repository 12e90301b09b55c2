import type { Contest } from '@coached/domain/sync/action';
import type { Scope } from '@coached/domain/sync/scope';
import type { Instant } from '@coached/domain/time/instant';
import { partition } from 'es-toolkit';
import { query } from '../database/query.ts';
import { readStates } from './read.ts';
import { tableOf } from './tables.ts';
import type { Writer } from './writer.ts';

/** Stamps the parts that a write wins, beside its row's fields, and gives those that it loses. */
export async function settleContest(
  { db }: Writer,
  scope: Scope,
  { entity, id, parts }: Contest,
  stamp: Instant,
): Promise<string[]> {
  const state = (await readStates(db, scope, entity, [id])).get(id);
  if (state?.kind !== 'live') return [];
  const [won, lost] = partition(parts, (part) => stamp >= (state.stamps[part] ?? stamp));
  await query(
    db,
    `update ${tableOf(entity).name} set stamps = stamps || $3 where scope = $1 and id = $2`,
    [scope, id, JSON.stringify(Object.fromEntries(won.map((part) => [part, stamp])))],
  );
  return lost;
}
