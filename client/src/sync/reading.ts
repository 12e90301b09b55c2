import { entitiesIn, type EntityName, type Row } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import { kindOf, type Scope } from '@coached/domain/sync/scope';
import { isEqual, sortBy } from 'es-toolkit';
import type { Store } from '../store/store.ts';
import { type Entry, outbox } from './outbox.ts';
import { overlay } from './overlay.ts';
import { confirmedRows, shelfRange } from './rows.ts';

export interface Reading {
  /** The loaded rows with the outbox laid over them, in no order. The same array until it changes. */
  rows<Name extends EntityName>(scope: Scope, entity: Name): readonly Row<Name>[];
  /** Whether the server's copy of a row has arrived, and so is counted in its summaries. */
  isConfirmed(scope: Scope, entity: EntityName, id: string): boolean;
  /** Loads the rows shelved from one value on, or through another: days of history, or one group. */
  loadShelf(scope: Scope, entity: EntityName, from: string, through?: string): Promise<void>;
  /** Whether all those rows are loaded. */
  hasShelf(scope: Scope, entity: EntityName, from: string, through?: string): boolean;
  /** Loads the next older rows of history, and tells whether any may be left. */
  loadOlder(scope: Scope, entity: EntityName, count: number): Promise<boolean>;
  loadRow(scope: Scope, entity: EntityName, id: string): Promise<void>;
}

interface Overlaid {
  inputs: unknown[];
  tables: Map<EntityName, AnyRow[]>;
}

/** What the user made stays in sight even if it was refused; a refused change does not. */
function isShown({ write, delivery }: Entry): boolean {
  return delivery.state !== 'refused' || write.intent.kind === 'create';
}

/** Hands back the earlier objects where nothing differs, so that screens skip those rows. */
function reusing(earlier: AnyRow[] | undefined, rows: AnyRow[]): AnyRow[] {
  const byId = new Map(earlier?.map((row) => [row.id, row]));
  const reused = rows.map((row) => {
    const twin = byId.get(row.id);
    return twin && isEqual(twin, row) ? twin : row;
  });
  return earlier && isEqual(earlier, reused) ? earlier : reused;
}

export function createReading(store: Store): Reading {
  const { view } = store;
  const cache = new Map<Scope, Overlaid>();

  function overlaid(scope: Scope): Overlaid['tables'] {
    const confirmed = (entity: EntityName): readonly AnyRow[] =>
      confirmedRows(scope, entity).all(view);
    const inputs = [outbox.all(view), ...entitiesIn(kindOf(scope)).map(confirmed)];
    const cached = cache.get(scope);
    if (cached?.inputs.every((input, index) => input === inputs[index])) return cached.tables;
    const entries = outbox
      .all(view)
      .filter((entry) => entry.write.scope === scope && isShown(entry));
    const tables = overlay(
      confirmed,
      sortBy(entries, ['sequence']).map(({ write }) => write.intent),
    );
    for (const [entity, rows] of tables)
      tables.set(entity, reusing(cached?.tables.get(entity), rows));
    cache.set(scope, { inputs, tables });
    return tables;
  }

  return {
    rows<Name extends EntityName>(scope: Scope, entity: Name) {
      const unsent = outbox.all(view).length > 0 ? overlaid(scope).get(entity) : undefined;
      // The table holds this entity's rows.
      return (unsent ?? confirmedRows(scope, entity).all(view)) as readonly Row<Name>[];
    },
    isConfirmed: (scope, entity, id) => view.has(confirmedRows(scope, entity).name, id),
    loadShelf: (scope, entity, from, through) =>
      store.load([{ table: confirmedRows(scope, entity).name, range: shelfRange(from, through) }]),
    hasShelf: (scope, entity, from, through) =>
      store.isLoaded({
        table: confirmedRows(scope, entity).name,
        range: shelfRange(from, through),
      }),
    loadOlder: (scope, entity, count) =>
      store.loadEarlier(confirmedRows(scope, entity).name, count),
    loadRow: (scope, entity, id) => store.loadOne(confirmedRows(scope, entity).name, id),
  };
}
