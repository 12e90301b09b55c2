import assert from 'node:assert/strict';
import { test } from 'node:test';
import { differenceBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { mergeItems } from './merge.ts';

const item = fc.record(
  {
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    sets: fc.integer({ min: 1, max: 3 }),
    rpe: fc.constantFrom(7, 8),
  },
  { requiredKeys: ['id', 'sets'] },
);
const items = fc.uniqueArray(
  item.map((fields) => ({ exerciseId: 'plank', restSeconds: 0, ...fields })),
  { selector: ({ id }) => id },
);

test('with no other edit in between, a merge gives exactly what the coach made', async () => {
  await fc.assert(
    fc.property(items, items, (before, after) =>
      assert.deepEqual(mergeItems(before, before, after), after),
    ),
    { seed: 1 },
  );
});

test('a merge keeps what another device added, and loses nothing if it is made again', async () => {
  await fc.assert(
    fc.property(items, items, items, (current, before, after) => {
      const merged = mergeItems(current, before, after);
      for (const added of differenceBy(current, before, ({ id }) => id))
        assert.ok(merged.includes(added));
      assert.deepEqual(mergeItems(merged, before, after), merged);
    }),
    { seed: 1 },
  );
});
