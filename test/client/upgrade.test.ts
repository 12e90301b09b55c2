import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openSqliteStorage } from '@coached/client/storage/sqlite';
import { type Upgrade, upgradeStore } from '@coached/client/storage/upgrade';
import { createDeviceStore } from '@coached/client/store/store';
import { defineTable } from '@coached/client/store/table';
import { newDisk } from '../harness/device.ts';
import { refusalOf } from '../harness/suite.ts';

const weights = defineTable<number>('weights');
const adding =
  (kg: number): Upgrade =>
  async (reader) => [weights.put('a', (await weights.get(reader, 'a')) + kg)];

test('a device store takes each upgrade once, keeps those before one that fails, and is closed to older apps', async () => {
  const store = createDeviceStore(await openSqliteStorage(newDisk()));
  const weight = () => store.read((reader) => weights.get(reader, 'a'));
  await upgradeStore(store, []);
  await store.write(async () => [weights.put('a', 60)]);

  await assert.rejects(upgradeStore(store, [adding(1), () => Promise.reject(new Error('Killed'))]));
  assert.equal(await weight(), 61);
  await Promise.all([1, 2].map(() => upgradeStore(store, [adding(1), adding(10)])));
  assert.equal(await weight(), 71);

  assert.equal((await refusalOf(upgradeStore(store, [adding(1)]))).code, 'update-required');
});
