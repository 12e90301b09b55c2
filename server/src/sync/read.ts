import type { Tables } from '@coached/domain/sync/action';
import type { RowState } from '@coached/domain/sync/change';
import { type EntityName, entityOf, type Row } from '@coached/domain/sync/entities';
import type { Scope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { query } from '../database/query.ts';
import type { Database } from '../database/schema.ts';
import { columnOf, instantText, inWorkingSet, tableOf } from './tables.ts';

async function select<Name extends EntityName>(
  db: Database,
  entity: Name,
  condition: string,
  values: unknown[],
): Promise<Row<Name>[]> {
  const { name, json } = tableOf(entity);
  const text = `select ${json} as row from ${name} where scope = $1 and ${condition}`;
  const rows = await query<{ row: Row<Name> }>(db, text, values);
  return rows.map(({ row }) => row);
}

/** All of a scope's rows, or those whose field holds one of some values. */
export function readRows<Name extends EntityName>(
  db: Database,
  scope: Scope,
  entity: Name,
  where?: { field: keyof Row<Name> & string; anyOf: readonly unknown[] },
): Promise<Row<Name>[]> {
  return where
    ? select(db, entity, `${columnOf(where.field)} = any($2)`, [scope, where.anyOf])
    : select(db, entity, 'true', [scope]);
}

export async function readRow<Name extends EntityName>(
  db: Database,
  scope: Scope,
  entity: Name,
  id: string,
): Promise<Row<Name> | undefined> {
  const [row] = await select(db, entity, 'id = $2', [scope, id]);
  return row;
}

/** The rows that a device has in memory, when its recent history starts at `since`; or only some. */
export async function readWorkingSet<Name extends EntityName>(
  db: Database,
  scope: Scope,
  entities: readonly Name[],
  since: Day,
  ids?: string[],
): Promise<Tables<Name>> {
  const tables: Partial<Tables<Name>> = {};
  for (const entity of entities) {
    const values = entityOf(entity).shelf?.kind === 'history' ? [scope, since] : [scope];
    tables[entity] = await (ids
      ? select(db, entity, 'id = any($2)', [scope, ids])
      : select(db, entity, inWorkingSet(entity, '$2'), values));
  }
  // The loop filled in every table.
  return tables as Tables<Name>;
}

/** What the conflict rules need to know of these rows. Ids never written are left out. */
export async function readStates(
  db: Database,
  scope: Scope,
  entity: EntityName,
  ids: readonly string[],
): Promise<Map<string, RowState>> {
  const { name, json } = tableOf(entity);
  const rows = await query<{ id: string; state: RowState }>(
    db,
    `select id, version, json_build_object('kind', 'deleted', 'stamp', ${instantText('stamp')}) as state
     from tombstones where scope = $1 and entity = '${entity}' and id = any($2)
     union all
     select id, version, json_build_object('kind', 'live', 'row', ${json}, 'stamps', stamps)
     from ${name} where scope = $1 and id = any($2)
     order by version`,
    [scope, ids],
  );
  return new Map(rows.map(({ id, state }) => [id, state]));
}
