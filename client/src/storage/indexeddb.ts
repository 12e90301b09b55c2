import { attempt } from 'es-toolkit';
import { type DBSchema, deleteDB, type IDBPObjectStore, openDB, unwrap } from 'idb';
import {
  type Operation,
  type Reader,
  SORT_END,
  type Storage,
  type StoredRecord,
} from './storage.ts';

interface Schema extends DBSchema {
  records: {
    key: [table: string, id: string];
    value: StoredRecord & { table: string };
    indexes: { sorted: [table: string, sort: string] };
  };
}

type Records<Mode extends IDBTransactionMode> = IDBPObjectStore<
  Schema,
  ['records'],
  'records',
  Mode
>;

function bare({ id, sort, json }: StoredRecord): StoredRecord {
  return { id, sort, json };
}

function readerOf(records: Records<'readonly'> | Records<'readwrite'>): Reader {
  return {
    async get(table, id) {
      const record = await records.get([table, id]);
      return record && bare(record);
    },
    async list(table, { from = '', below = SORT_END, last } = {}) {
      if (from >= below) return [];
      const keys = IDBKeyRange.bound([table, from], [table, below], false, true);
      if (last === undefined) return (await records.index('sorted').getAll(keys)).map(bare);
      const found: StoredRecord[] = [];
      let cursor = await records.index('sorted').openCursor(keys, 'prev');
      while (cursor && found.unshift(bare(cursor.value)) < last) cursor = await cursor.continue();
      return found;
    },
  };
}

/** On the bare store, since a promise for each of a page's records costs as much as storing it. */
function apply(records: IDBObjectStore, operation: Operation): IDBRequest {
  const { table } = operation;
  switch (operation.kind) {
    case 'put':
      return records.put({ table, ...bare(operation) });
    case 'delete':
      return records.delete([table, operation.id]);
    case 'clear':
      // An array sorts after every string.
      return records.delete(IDBKeyRange.bound([table], [table, []]));
  }
}

export async function openIndexedDbStorage(name: string): Promise<Storage> {
  const db = await openDB<Schema>(name, 1, {
    upgrade(upgrading) {
      upgrading
        .createObjectStore('records', { keyPath: ['table', 'id'] })
        .createIndex('sorted', ['table', 'sort']);
    },
    // Another tab is erasing it.
    blocking: () => db.close(),
  });

  return {
    read: async (work) => work(readerOf(db.transaction('records').store)),
    async write(plan) {
      const transaction = db.transaction('records', 'readwrite', { durability: 'strict' });
      const { store, done } = transaction;
      const applying = plan(readerOf(store)).then((operations) => {
        const records = unwrap(store);
        for (const operation of operations) apply(records, operation);
        transaction.commit();
        return operations;
      });
      // A request that fails undoes the others by itself, but one that cannot be made does not.
      applying.catch(() => attempt(() => transaction.abort()));
      const [operations] = await Promise.all([applying, done]);
      return operations;
    },
    close: async () => db.close(),
    async erase() {
      db.close();
      await deleteDB(name);
    },
  };
}
