import { type Change, deleteRow } from '@coached/domain/sync/change';
import { ENTITY_NAMES, type EntityName, parentOf } from '@coached/domain/sync/entities';
import type { Scope } from '@coached/domain/sync/scope';
import { uniq } from 'es-toolkit';
import { query } from '../database/query.ts';
import type { Database } from '../database/schema.ts';
import { columnOf, tableOf } from './tables.ts';

async function idsWhere(
  db: Database,
  scope: Scope,
  entity: EntityName,
  { field, anyOf }: { field: string; anyOf: unknown[] },
): Promise<string[]> {
  if (anyOf.length === 0) return [];
  const rows = await query<{ id: string }>(
    db,
    `select id from ${tableOf(entity).name} where scope = $1 and ${columnOf(field)} = any($2)`,
    [scope, anyOf],
  );
  return rows.map(({ id }) => id);
}

/** A row made under a parent that another device has deleted shares its parent's fate. */
export async function withoutOrphans(
  db: Database,
  scope: Scope,
  entity: EntityName,
  changes: Change[],
): Promise<Change[]> {
  const parent = parentOf(entity);
  if (!parent) return changes;
  const anyOf = uniq(
    changes.flatMap((each) => (each.kind === 'create' ? [each.row[parent.field]] : [])),
  );
  const living = new Set<unknown>(await idsWhere(db, scope, parent.entity, { field: 'id', anyOf }));
  return changes.filter((each) => each.kind !== 'create' || living.has(each.row[parent.field]));
}

/** The deletes that follow from deleting these rows, so that their children get tombstones too. */
export async function deletesOfChildren(
  db: Database,
  scope: Scope,
  entity: EntityName,
  deletedIds: string[],
): Promise<Change[]> {
  const deletes: Change[][] = [];
  for (const child of ENTITY_NAMES) {
    const parent = parentOf(child);
    if (parent?.entity !== entity) continue;
    const ids = await idsWhere(db, scope, child, { field: parent.field, anyOf: deletedIds });
    deletes.push(ids.map((id) => deleteRow(child, id)));
  }
  return deletes.flat();
}
