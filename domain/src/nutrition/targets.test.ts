import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { toDay } from '../time/day.ts';
import { kcalOfNutrients } from './macros.ts';
import { ACTIVITY_LEVELS, SEXES } from './profile.ts';
import { proposeTargets } from './targets.ts';

const today = toDay('2027-03-01');
const man = {
  heightCm: 180,
  weightKg: 80,
  birthYear: 1997,
  sex: 'male',
  activity: 'moderate',
  pregnant: false,
} as const;

test('a man of 30, 180 cm and 80 kg rests at 1,780 kcal, and his goal moves 1.55 times that', () => {
  assert.deepEqual(proposeTargets(man, 'strength', today).targets, {
    kcal: 2760,
    proteinG: 128,
    fatG: 92,
    carbsG: 355,
  });
  assert.deepEqual(
    (['fatLoss', 'muscle'] as const).map((goal) => proposeTargets(man, goal, today).targets.kcal),
    [2210, 3040],
  );
});

test('someone who may be under 18, is underweight or is pregnant gets no deficit, and is told why', () => {
  const cases = {
    young: { birthYear: 2009 },
    underweight: { weightKg: 59 },
    pregnant: { sex: 'female', pregnant: true },
  } as const;
  for (const [noDeficit, change] of Object.entries(cases)) {
    const body = { ...man, ...change };
    const { kcal } = proposeTargets(body, 'general', today).targets;
    assert.partialDeepStrictEqual(proposeTargets(body, 'fatLoss', today), {
      noDeficit,
      targets: { kcal },
    });
  }
});

test('no proposal is under its floor or over 750 kcal short, and its macros add up', async () => {
  const bodies = fc.record({
    heightCm: fc.integer({ min: 100, max: 250 }),
    weightKg: fc.integer({ min: 20, max: 400 }),
    birthYear: fc.integer({ min: 1920, max: 2017 }),
    sex: fc.constantFrom(...SEXES),
    activity: fc.constantFrom(...ACTIVITY_LEVELS),
    pregnant: fc.boolean(),
  });
  await fc.assert(
    fc.property(bodies, (body) => {
      const { targets } = proposeTargets(body, 'fatLoss', today);
      assert.ok(targets.kcal >= (body.sex === 'female' ? 1200 : 1500));
      assert.ok(targets.kcal >= proposeTargets(body, 'general', today).targets.kcal - 750);
      assert.ok(Math.abs(kcalOfNutrients(targets) - targets.kcal) <= 2);
    }),
    { seed: 1 },
  );
});
