import type { LiveRow } from '@coached/domain/sync/change';
import type { EntityName, Row } from '@coached/domain/sync/entities';
import type { Scope } from '@coached/domain/sync/scope';
import type { Instant } from '@coached/domain/time/instant';
import { differenceBy, isEqual } from 'es-toolkit';
import { send } from '../database/query.ts';
import { tableOf } from './tables.ts';
import type { Writer } from './writer.ts';

export async function storeRows(
  writer: Writer,
  scope: Scope,
  entity: EntityName,
  rows: readonly Omit<LiveRow, 'kind'>[],
): Promise<void> {
  if (rows.length === 0) return;
  const { name, columns } = tableOf(entity);
  const counter = writer.counterOf(scope);
  const records = rows.map(({ row, stamps }) => {
    const record: Record<string, unknown> = { scope, stamps, version: ++counter.version };
    for (const [field, column] of columns) record[column] = row[field];
    return record;
  });
  const updates = [...columns.values(), 'version', 'stamps']
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`);
  await send(
    writer.db,
    `insert into ${name} select * from json_populate_recordset(null::${name}, $1)
     on conflict (scope, id) do update set ${updates.join(', ')}`,
    [JSON.stringify(records)],
  );
}

export async function buryRows(
  writer: Writer,
  scope: Scope,
  entity: EntityName,
  rows: readonly { id: string; stamp: Instant }[],
): Promise<void> {
  if (rows.length === 0) return;
  const counter = writer.counterOf(scope);
  const tombstones = rows.map((row) => ({ ...row, scope, entity, version: ++counter.version }));
  await send(
    writer.db,
    `with deleted as (delete from ${tableOf(entity).name} where scope = $1 and id = any($2))
     insert into tombstones select * from json_populate_recordset(null::tombstones, $3)
     on conflict (scope, entity, id) do update set version = excluded.version, stamp = excluded.stamp`,
    [scope, rows.map(({ id }) => id), JSON.stringify(tombstones)],
  );
}

/**
 * For rows that only the server derives, where nothing can conflict: stores those that are new
 * or differ from `before`, and deletes those that `after` lacks. No effect runs.
 */
export async function replaceRows<Name extends EntityName>(
  writer: Writer,
  scope: Scope,
  entity: Name,
  { before, after }: { before: readonly Row<Name>[]; after: readonly Row<Name>[] },
): Promise<void> {
  const stamp = writer.now;
  const stored = new Map(before.map((row) => [row.id, row]));
  const changed = after.filter((row) => !isEqual(stored.get(row.id), row));
  const gone = differenceBy(before, after, ({ id }) => id);
  await storeRows(
    writer,
    scope,
    entity,
    changed.map((row) => ({ row, stamps: { id: stamp } })),
  );
  await buryRows(
    writer,
    scope,
    entity,
    gone.map(({ id }) => ({ id, stamp })),
  );
}
