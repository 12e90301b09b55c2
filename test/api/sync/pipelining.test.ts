import assert from 'node:assert/strict';
import { test } from 'node:test';
import { query, send } from '@coached/server/database/query';
import { serverForFile } from '../../harness/suite.ts';

const { db } = (await serverForFile()).services;
await query(db, 'create table numbers (value int primary key)', []);

function inserting(values, andThen = async () => {}) {
  return db.transaction().execute(async (transaction) => {
    for (const value of values) await send(transaction, 'insert into numbers values ($1)', [value]);
    return andThen(transaction);
  });
}

const stored = (from = db) => query(from, 'select value from numbers order by value', []);

test('a statement that was sent unread still fails its transaction, with its own error', async () => {
  await assert.rejects(inserting([1, 1]), { code: '23505' });
  await assert.rejects(inserting([1, 1], stored), { code: '23505' });
  await assert.rejects(
    inserting([1], () => Promise.reject(new Error('Changed my mind'))),
    /Changed my mind/,
  );
  assert.deepEqual(await stored(), []);
});

test('a read sees what was sent before it', async () => {
  assert.deepEqual(await inserting([2, 3], stored), [{ value: 2 }, { value: 3 }]);
  await inserting([4]);
  assert.equal((await stored()).length, 3);
});
