import assert from 'node:assert/strict';
import { test } from 'node:test';
import { query } from '@coached/server/database/query';
import { serverForFile } from '../harness/suite.ts';

const server = await serverForFile();
const { db } = server.services;

test('deleting a row finds the rows that name it through an index', async () => {
  const unindexed = await query(
    db,
    `select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace and not exists (
      select from pg_index
      where indrelid = conrelid and (indkey::int2[])[0:cardinality(conkey) - 1] @> conkey
    )`,
    [],
  );
  assert.deepEqual(unindexed, []);
});
