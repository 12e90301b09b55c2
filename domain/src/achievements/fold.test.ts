import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import type { ExerciseKind } from '../exercises/exercise.ts';
import { addDays, toDay } from '../time/day.ts';
import { toInstant } from '../time/instant.ts';
import type { LoggedSet } from '../workouts/set.ts';
import { type FoldedLog, foldLogs } from './fold.ts';

type Sets = Omit<LoggedSet, 'id'>[];

/** One log a day of a single exercise. */
function logsOf(days: Sets[], kind: Partial<ExerciseKind> = {}): FoldedLog[] {
  return days.map((sets, index) => {
    const date = addDays(toDay('2027-01-01'), index);
    const exercise = {
      id: 'a',
      exerciseId: 'lift',
      name: 'Lift',
      measure: 'reps',
      load: 'weighted',
      ...kind,
    } as const;
    const exercises = [{ ...exercise, sets: sets.map((set) => ({ id: 's', ...set })) }];
    return {
      id: `log-${index}`,
      date,
      startedAt: toInstant(date),
      endedAt: toInstant(date),
      source: 'manual',
      exercises,
    };
  });
}

function beaten(logs: FoldedLog[]) {
  return foldLogs([], logs).newBests.map(
    ({ kind, value }) => `${kind} ${Number(value.toFixed(2))}`,
  );
}

const lift = (weightKg: number, reps: number) => [{ weightKg, reps }];

test('the first log sets the bar, and each kind beaten in a workout then counts once', () => {
  assert.deepEqual(beaten(logsOf([lift(60, 5)])), []);
  assert.deepEqual(beaten(logsOf([lift(60, 5), [...lift(62.5, 5), ...lift(65, 5)]])), [
    'maxWeight 65',
    'estOneRepMax 75.83',
  ]);
});

test('60 kg × 10 and 75 kg × 2 tie on the estimate, in either order', () => {
  assert.deepEqual(beaten(logsOf([lift(60, 10), lift(75, 2)])), ['maxWeight 75']);
  assert.deepEqual(beaten(logsOf([lift(75, 2), lift(60, 10)])), ['maxReps 10']);
});

test('there is an estimate up to 12 reps, and none beyond', () => {
  assert.deepEqual(beaten(logsOf([lift(60, 5), lift(60, 12), lift(60, 13)])), [
    'estOneRepMax 84',
    'maxReps 12',
    'maxReps 13',
  ]);
});

test('warm-ups and sets of no reps never count', () => {
  assert.deepEqual(
    beaten(logsOf([lift(60, 5), [{ weightKg: 100, reps: 9, kind: 'warmup' }, ...lift(120, 0)]])),
    [],
  );
});

test('with assistance, less is better and nothing is estimated', () => {
  assert.deepEqual(beaten(logsOf([lift(35, 8), lift(25, 8), lift(40, 8)], { load: 'assisted' })), [
    'maxWeight 25',
  ]);
});

test('a hold is judged by its time', () => {
  assert.deepEqual(
    beaten(logsOf([[{ seconds: 45 }], [{ seconds: 60 }]], { measure: 'time', load: 'bodyweight' })),
    ['longestTime 60'],
  );
});

test('imported history sets the bar without counting', () => {
  const logs = logsOf([lift(60, 5), lift(80, 5), lift(70, 5)]);
  logs[1].source = 'import';
  assert.deepEqual(beaten(logs), []);
});

test('folding later logs onto stored records equals replaying them all, in any order', async () => {
  const set = fc.record({
    weightKg: fc.integer({ min: 0, max: 200 }),
    reps: fc.integer({ min: 0, max: 15 }),
  });
  await fc.assert(
    fc.property(fc.array(fc.array(set)), fc.nat(10), (days, cut) => {
      const logs = logsOf(days);
      const earlier = foldLogs([], logs.slice(0, cut));
      const later = foldLogs(earlier.records, logs.slice(cut));
      assert.deepEqual(
        { records: later.records, newBests: [...earlier.newBests, ...later.newBests] },
        foldLogs([], logs.toReversed()),
      );
    }),
    { seed: 1 },
  );
});
