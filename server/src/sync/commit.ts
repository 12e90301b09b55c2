import { applyChange, type Change, latestStamp, type RowState } from '@coached/domain/sync/change';
import { ENTITY_NAMES, type EntityName } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import type { Scope } from '@coached/domain/sync/scope';
import type { Instant } from '@coached/domain/time/instant';
import { withArrivals } from './arrival.ts';
import { validateEdited } from './edited.ts';
import { deletesOfChildren, withoutOrphans } from './family.ts';
import { buryRows, storeRows } from './put.ts';
import { readStates } from './read.ts';
import type { Writer } from './writer.ts';

const ABSENT: RowState = { kind: 'absent' };

function rowIn(state: RowState | undefined): AnyRow | undefined {
  return state?.kind === 'live' ? state.row : undefined;
}

/** Stores what the conflict rules made of some rows, and runs their entity's effect. */
export async function commitStates(
  writer: Writer,
  scope: Scope,
  entity: EntityName,
  moves: readonly { id: string; before: RowState; after: RowState }[],
): Promise<void> {
  const states = moves.map(({ id, after }) => ({ id, ...after }));
  const deleted = states.filter((state) => state.kind === 'deleted');
  const deletedIds = deleted.map(({ id }) => id);
  await commitChanges(writer, scope, await deletesOfChildren(writer.db, scope, entity, deletedIds));
  await buryRows(writer, scope, entity, deleted);
  await storeRows(
    writer,
    scope,
    entity,
    states.filter((state) => state.kind === 'live'),
  );

  const rows = moves
    .map(({ before, after }) => ({ before: rowIn(before), after: rowIn(after) }))
    .filter((row) => row.before ?? row.after);
  // These are rows of the entity that the effect was declared for.
  if (rows.length > 0) await writer.effects[entity]?.(writer, scope, rows as never);
}

async function commitEntity(
  writer: Writer,
  scope: Scope,
  entity: EntityName,
  changes: readonly Change[],
  stamp: Instant | undefined,
): Promise<void> {
  const ids = changes.map(({ id }) => id);
  const before = await readStates(writer.db, scope, entity, ids);
  const after = new Map<string, RowState>();
  for (const change of await withArrivals(writer, scope, entity, changes)) {
    const current = after.get(change.id) ?? before.get(change.id) ?? ABSENT;
    const next = applyChange(current, change, stamp ?? latestStamp(current, writer.now));
    if (next === current) continue;
    if (current.kind === 'live' && next.kind === 'live')
      validateEdited(entity, current.row, next.row);
    after.set(change.id, next);
  }

  const moves = [...after].map(([id, state]) => ({
    id,
    before: before.get(id) ?? ABSENT,
    after: state,
  }));
  await commitStates(writer, scope, entity, moves);
}

/**
 * Applies changes by the conflict rules, parents first, and runs each entity's effect. Without
 * a stamp they are the server's own word, which wins even if its clock is behind another's.
 */
export async function commitChanges(
  writer: Writer,
  scope: Scope,
  changes: readonly Change[],
  stamp?: Instant,
): Promise<void> {
  const byEntity = Map.groupBy(changes, ({ entity }) => entity);
  for (const entity of ENTITY_NAMES) {
    const own = byEntity.get(entity);
    if (!own) continue;
    const kept = await withoutOrphans(writer.db, scope, entity, own);
    if (kept.length > 0) await commitEntity(writer, scope, entity, kept, stamp);
  }
}
