import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { toInstant } from '../time/instant.ts';
import { applyChange, editRow, type RowState } from './change.ts';

test('edits give the same row in whatever order they arrive, and however often', async () => {
  const edit = fc.record({
    at: fc.integer({ min: 1, max: 1e6 }),
    field: fc.constantFrom('weightKg', 'waistCm'),
    value: fc.nat(),
  });
  const histories = fc
    .uniqueArray(edit, { selector: ({ at }) => at })
    .chain((edits) =>
      fc.tuple(
        fc.constant(edits),
        fc.shuffledSubarray([...edits, ...edits], { minLength: edits.length * 2 }),
      ),
    );

  await fc.assert(
    fc.property(histories, ([edits, arrivals]) => {
      let state: RowState = { kind: 'live', row: { id: 'a' }, stamps: { id: toInstant(0) } };
      for (const { at, field, value } of arrivals)
        state = applyChange(state, editRow('measurements', 'a', { [field]: value }), toInstant(at));
      const latest = edits
        .toSorted((a, b) => a.at - b.at)
        .map(({ field, value }) => [field, value]);
      assert.deepEqual(state.kind === 'live' && state.row, {
        id: 'a',
        ...Object.fromEntries(latest),
      });
    }),
    { seed: 1 },
  );
});
