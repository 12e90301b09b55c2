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

export function createView(): View {
  // Records are kept whole, as one cell: TinyBase's cells cannot tell nested changes apart.
  const store = createStore();
  const lists = new Map<string, readonly unknown[]>();
  const parsed = new Map<string, unknown>();

  function value<Value>(table: string, id: string): Value | undefined {
    const key = `${table} ${id}`;
    const json = store.getCell(table, id, 'json');
    if (typeof json !== 'string') return undefined;
    if (!parsed.has(key)) parsed.set(key, JSON.parse(json));
    // Callers name the type that they stored in this table.
    return parsed.get(key) as Value;
  }

  // A mutator listener runs before all others, so no subscriber sees a stale object.
  store.addRowListener(
    null,
    null,
    (_, table, id) => {
      lists.delete(table);
      parsed.delete(`${table} ${id}`);
    },
    true,
  );

  return {
    value,
    values<Value>(table: string) {
      if (!lists.has(table))
        lists.set(
          table,
          store.getRowIds(table).map((id) => value(table, id)),
        );
      // As in `value`.
      return lists.get(table) as readonly Value[];
    },
    has: (table, id) => store.hasRow(table, id),
    apply(operations) {
      store.transaction(() => {
        for (const each of operations) {
          if (each.kind === 'put') store.setCell(each.table, each.id, 'json', each.json);
          else if (each.kind === 'delete') store.delRow(each.table, each.id);
          else store.delTable(each.table);
        }
      });
    },
    subscribe(listener) {
      const id = store.addTablesListener(() => listener());
      return () => void store.delListener(id);
    },
  };
}
