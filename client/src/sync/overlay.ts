import type { Tables } from '@coached/domain/sync/action';
import { actionOf } from '@coached/domain/sync/actions';
import { applyChange, type Change, deleteRow } from '@coached/domain/sync/change';
import { ENTITY_NAMES, type EntityName, parentOf } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import type { Intent } from '@coached/domain/sync/write';
import { toInstant } from '@coached/domain/time/instant';

/** On the device its own writes always win; the server settles real conflicts. */
const STAMP = toInstant(0);

/** Lays writes over one scope's confirmed rows, and gives the tables that they change. */
export function overlay(
  confirmed: (entity: EntityName) => readonly AnyRow[],
  intents: readonly Intent[],
): Map<EntityName, AnyRow[]> {
  const changed = new Map<EntityName, Map<string, AnyRow>>();

  function rowsOf(entity: EntityName): readonly AnyRow[] {
    const table = changed.get(entity);
    return table ? [...table.values()] : confirmed(entity);
  }

  function apply(change: Change): void {
    const { entity, id } = change;
    const table = changed.get(entity) ?? new Map(confirmed(entity).map((row) => [row.id, row]));
    changed.set(entity, table);
    const row = table.get(id);
    const next = applyChange(
      row ? { kind: 'live', row, stamps: { id: STAMP } } : { kind: 'absent' },
      change,
      STAMP,
    );
    if (next.kind === 'live') table.set(id, next.row);
    else if (table.delete(id)) deleteChildren(entity, id);
  }

  function deleteChildren(entity: EntityName, id: string): void {
    for (const child of ENTITY_NAMES) {
      const parent = parentOf(child);
      if (parent?.entity !== entity) continue;
      for (const row of rowsOf(child))
        if (row[parent.field] === id) apply(deleteRow(child, row.id));
    }
  }

  function changesOf(intent: Intent): Change[] {
    if (intent.kind !== 'action') return [intent];
    const action = actionOf(intent.action);
    const tables = Object.fromEntries(action.reads.map((entity) => [entity, rowsOf(entity)]));
    // These are the tables that the action declared.
    return action.run(tables as unknown as Tables<EntityName>, intent.input);
  }

  for (const intent of intents) changesOf(intent).forEach(apply);
  return new Map([...changed].map(([entity, table]) => [entity, [...table.values()]]));
}
