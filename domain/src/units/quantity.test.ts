import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { BODY_WEIGHT } from '../progress/measurement.ts';
import { SET_QUANTITIES } from '../workouts/set.ts';
import { formatClock } from './clock.ts';
import { parseQuantity } from './quantity.ts';
import { toShown } from './units.ts';

const { weightKg, reps, seconds } = SET_QUANTITIES;

test('a decimal comma, a decimal point and full-width digits all read alike', () => {
  for (const typed of ['62,5', '62.5', ' 62.50 ', '６２．５']) {
    assert.deepEqual(parseQuantity(typed, weightKg, 'metric'), { value: 62.5 });
  }
});

test('every half pound from 45 to 600 shows exactly as it was typed', () => {
  for (let pounds = 45; pounds <= 600; pounds += 0.5) {
    assert.equal(
      toShown(parseQuantity(String(pounds), weightKg, 'imperial').value ?? 0, 'lb'),
      pounds,
    );
  }
});

test('what cannot be read is refused with its cause, and never guessed at', () => {
  const cause = (typed: string, quantity: typeof BODY_WEIGHT) =>
    parseQuantity(typed, quantity, 'metric').error?.key;
  assert.equal(cause('10,000', reps), 'form.ambiguousNumber');
  assert.equal(cause('8.5', reps), 'form.wholeNumber');
  assert.equal(cause('-40', weightKg), 'form.between');
  assert.equal(cause('1.30', seconds), 'form.duration');
  for (const typed of ['6 2', 'sixty', '1e2', '0x10', ''])
    assert.equal(cause(typed, weightKg), 'form.number');
});

test("limits are stated in the user's units, and both ends are accepted", () => {
  assert.deepEqual(parseQuantity('900', BODY_WEIGHT, 'imperial').error?.values, {
    min: 44.1,
    max: 881.8,
    symbol: 'lb',
  });
  for (const typed of ['44.1', '881.8'])
    assert.equal(parseQuantity(typed, BODY_WEIGHT, 'imperial').error, undefined);
});

test('any time that is shown reads back as itself', async () => {
  await fc.assert(
    fc.property(fc.integer(seconds), (value) =>
      assert.deepEqual(parseQuantity(formatClock(value), seconds, 'metric'), { value }),
    ),
    { seed: 1 },
  );
});

test('feet and inches are read as people write them', () => {
  for (const typed of ['70', `5'10"`, '5’10', '5 ft 10 in']) {
    assert.equal(
      parseQuantity(typed, { dimension: 'length', min: 100, max: 250 }, 'imperial').value,
      177.8,
    );
  }
});
