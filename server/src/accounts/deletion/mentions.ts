import { type Change, changedFields, deleteRow } from '@coached/domain/sync/change';
import { ENTITY_NAMES, type EntityName, entityOf } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import type { Scope } from '@coached/domain/sync/scope';
import { severed } from '@coached/domain/sync/sever';
import { query } from '../../database/query.ts';
import { commitChanges } from '../../sync/commit.ts';
import { columnOf, tableOf } from '../../sync/tables.ts';
import type { Writer } from '../../sync/writer.ts';

/** The columns that can hold an id or a media key. */
function namingColumns(entity: EntityName): string[] {
  return Object.entries(entityOf(entity).schema.describe().fields).flatMap(
    ([field, description]) => {
      const inner = 'innerType' in description ? description.innerType : description;
      return inner && 'type' in inner && inner.type === 'string' ? columnOf(field) : [];
    },
  );
}

/**
 * Takes a user and their files out of other people's rows, as changes that their devices hear of.
 * A client keeps a plan without its assigner, and an exercise without its video.
 */
export async function removeMentions(
  writer: Writer,
  userId: string,
  scopes: readonly Scope[],
): Promise<void> {
  const isTie = (value: string, field: string): boolean =>
    field === 'id' ? value.includes(userId) : value.startsWith(userId);

  for (const entity of ENTITY_NAMES) {
    const { name, json } = tableOf(entity);
    const mentions = await query<{ scope: Scope; row: AnyRow }>(
      writer.db,
      `select scope, ${json} as row from ${name}
       where scope = any($1) and strpos(concat(${namingColumns(entity).join(', ')}), $2) > 0`,
      [scopes, userId],
    );
    for (const [home, rows] of Map.groupBy(mentions, (each) => each.scope)) {
      const changes = rows.map(({ row }): Change => {
        const kept = severed(entity, row, isTie);
        return kept
          ? { kind: 'edit', entity, id: row.id, fields: changedFields(row, kept) }
          : deleteRow(entity, row.id);
      });
      await commitChanges(writer, home, changes);
    }
  }
}
