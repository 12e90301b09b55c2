import type { Change } from '@coached/domain/sync/change';
import { type EntityName, entityOf } from '@coached/domain/sync/entities';
import type { Scope } from '@coached/domain/sync/scope';
import { addMs, type Instant, later } from '@coached/domain/time/instant';
import { query } from '../database/query.ts';
import { columnOf, tableOf } from './tables.ts';
import type { Writer } from './writer.ts';

/** Fills in what the server notes of a new row. Each arrives after the last, whatever the clock says. */
export async function withArrivals(
  { db, now }: Writer,
  scope: Scope,
  entity: EntityName,
  changes: readonly Change[],
): Promise<readonly Change[]> {
  const { writes, shelf } = entityOf(entity);
  if (!writes?.onArrival || !shelf || changes.every(({ kind }) => kind !== 'create'))
    return changes;
  const [newest] = await query<{ at: Instant | null }>(
    db,
    `select max(${columnOf(shelf.field)}) as at from ${tableOf(entity).name} where scope = $1`,
    [scope],
  );
  const first = newest?.at ? later(now, addMs(newest.at, 1)) : now;
  return changes.map((change, index) =>
    change.kind === 'create'
      ? { ...change, row: { ...change.row, ...writes.onArrival?.(addMs(first, index)) } }
      : change,
  );
}
