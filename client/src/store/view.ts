import { memoize } from 'es-toolkit';
import { createStore } from 'tinybase/store';
import type { Operation } from '../storage/storage.ts';

/** A tab's live copy of the part of storage that it has loaded. */
export interface View {
  /** The same array, and the same objects, until they change. */
  values<Value>(table: string): readonly Value[];
  value<Value>(table: string, id: string): Value | undefined;
  has(table: string, id: string): boolean;
  apply(operations: readonly Operation[]): void;
  /** Calls back once for each batch of operations that changed something. */
  subscribe(listener: () => void): () => void;
}

const RECORDS = 'records';

export function createView(): View {
  // A record is one cell, since cells cannot tell nested changes apart, and a table is one row of
  // them: TinyBase takes several times as long over a new row as over a new cell.
  const store = createStore();
  const lists = new Map<string, readonly unknown[]>();
  const parsedIn = memoize((_table: string) => new Map<string, { json: string; value: unknown }>());

  function value<Value>(table: string, id: string): Value | undefined {
    const json = store.getCell(RECORDS, table, id);
    if (typeof json !== 'string') return undefined;
    const parsed = parsedIn(table);
    if (parsed.get(id)?.json !== json) parsed.set(id, { json, value: JSON.parse(json) });
    // Callers name the type that they stored in this table.
    return parsed.get(id)?.value as Value;
  }

  function applyOne(operation: Operation): void {
    const { table } = operation;
    if (operation.kind === 'put') {
      store.setCell(RECORDS, table, operation.id, operation.json);
    } else if (operation.kind === 'delete') {
      store.delCell(RECORDS, table, operation.id);
      parsedIn(table).delete(operation.id);
    } else {
      store.delRow(RECORDS, table);
      parsedIn(table).clear();
    }
  }

  // A mutator listener runs before all others, so no subscriber sees a stale list.
  store.addRowListener(RECORDS, null, (_store, _records, table) => lists.delete(table), true);

  return {
    value,
    values<Value>(table: string) {
      if (!lists.has(table))
        lists.set(
          table,
          store.getCellIds(RECORDS, table).map((id) => value(table, id)),
        );
      // As in `value`.
      return lists.get(table) as readonly Value[];
    },
    has: (table, id) => store.hasCell(RECORDS, table, id),
    apply: (operations) => store.transaction(() => operations.forEach(applyOne)),
    subscribe(listener) {
      const id = store.addTablesListener(() => listener());
      return () => void store.delListener(id);
    },
  };
}
