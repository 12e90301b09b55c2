import 'fake-indexeddb/auto';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { suite, test } from 'node:test';
import { openIndexedDbStorage } from '@coached/client/storage/indexeddb';
import { openSqliteStorage } from '@coached/client/storage/sqlite';
import type { Operation, Range, Storage } from '@coached/client/storage/storage';
import { newDisk } from '../harness/device.ts';

/** Each gives a function that opens the same new store, as often as it is called. */
const adapters = {
  IndexedDB: () => openIndexedDbStorage.bind(null, randomUUID()),
  SQLite: () => openSqliteStorage.bind(null, newDisk()),
};

const put = (id: string, sort = id, table = 't'): Operation => ({
  kind: 'put',
  table,
  id,
  sort,
  json: `"${id} é"`,
});

async function ids(storage: Storage, range?: Range, table = 't') {
  return (await storage.read((reader) => reader.list(table, range))).map(({ id }) => id).join('');
}

for (const [name, newStore] of Object.entries(adapters)) {
  suite(name, () => {
    test('what was written is there after a restart, until it is erased', async () => {
      const open = newStore();
      const first = await open();
      await first.write(async () => [put('a')]);
      await first.close();
      const second = await open();
      assert.deepEqual(await second.read((reader) => reader.get('t', 'a')), {
        id: 'a',
        sort: 'a',
        json: '"a é"',
      });
      await second.erase();
      assert.equal(await ids(await open()), '');
    });

    test('ranges follow the sort key, from the bottom inclusive to the top exclusive', async () => {
      const storage = await newStore()();
      await storage.write(async () => [
        put('a', '4'),
        put('b', '3'),
        put('c', '2'),
        put('d', '1'),
        put('x', '2', 'tt'),
      ]);
      assert.equal(await ids(storage), 'dcba');
      assert.equal(await ids(storage, { from: '2', below: '4' }), 'cb');
      assert.equal(await ids(storage, { below: '4', last: 2 }), 'cb');
      assert.equal(await ids(storage, { below: '' }), '');
    });

    test('operations apply in order, and clearing touches one table', async () => {
      const storage = await newStore()();
      await storage.write(async () => [
        put('a'),
        put('x', 'x', 'tt'),
        { kind: 'clear', table: 't' },
        put('b'),
        put('c'),
        { kind: 'delete', table: 't', id: 'b' },
      ]);
      assert.deepEqual([await ids(storage), await ids(storage, {}, 'tt')], ['c', 'x']);
    });

    test('a write that fails part of the way rejects, and leaves nothing', async () => {
      const storage = await newStore()();
      await assert.rejects(
        storage.write(async () => [put('a'), { ...put('b'), id: null } as never]),
      );
      await storage.write(async () => [put('c')]);
      assert.equal(await ids(storage), 'c');
    });

    test('writes that read first do not overwrite each other', async () => {
      const storage = await newStore()();
      const append = () =>
        storage.write(async (reader) => [put(String((await reader.list('t')).length))]);
      await Promise.all([append(), append(), append(), append()]);
      assert.equal(await ids(storage), '0123');
    });
  });
}
