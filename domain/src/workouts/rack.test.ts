import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'es-toolkit';
import { array, assert as check, nat, property } from 'fast-check';
import { toShown, toStored } from '../units/units.ts';
import { changedLoadKg, isSameWeight, loadBar, USUAL_RACKS } from './rack.ts';

const { metric, imperial } = USUAL_RACKS;

test('the bar takes the fewest plates, in either unit', () => {
  assert.deepEqual(loadBar(107.5, metric).platesKg, [20, 20, 2.5, 1.25]);
  assert.deepEqual(
    loadBar(toStored(275, 'lb'), imperial).platesKg.map((kg) => toShown(kg, 'lb')),
    [45, 45, 25],
  );
});

test('a load that the heaviest plate would block is still found', () => {
  const plates = [
    { weightKg: 20, pairs: 1 },
    { weightKg: 15, pairs: 2 },
  ];
  assert.deepEqual(loadBar(80, { ...metric, plates }).platesKg, [15, 15]);
});

test('a step too small to load becomes the smallest that can be', () => {
  assert.equal(changedLoadKg(60, 1, { equipment: 'barbell' }, metric), 62.5);
  assert.equal(changedLoadKg(10, 0.5, { equipment: 'dumbbell' }, metric), 12);
});

test('a loading adds up, and uses only plates that the lifter has', () => {
  const stock = array(nat(3), { minLength: 10, maxLength: 10 });
  return check(
    property(stock, nat(300), (counts, wantedKg) => {
      const plates = imperial.plates.map((plate, index) => ({ ...plate, pairs: counts[index] }));
      const { totalKg, platesKg } = loadBar(wantedKg, { ...imperial, plates });
      assert.ok(isSameWeight(totalKg, imperial.barKg + 2 * sum(platesKg)));
      for (const { weightKg, pairs } of plates)
        assert.ok(platesKg.filter((kg) => kg === weightKg).length <= pairs);
    }),
    { seed: 1 },
  );
});
