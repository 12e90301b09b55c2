import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareWorkout } from './comparison.ts';

const planned = (id: string) => ({
  id,
  exerciseId: id,
  sets: 3,
  targetReps: 5,
  weightKg: 60,
  restSeconds: 90,
});
const logged = (id: string, sets: object[], load = 'weighted') => ({
  id,
  exerciseId: id,
  name: id,
  measure: 'reps',
  load,
  sets,
});

test('a set is short when it lacks reps or load or was left out, and warm-ups take no place', () => {
  const compared = compareWorkout(
    [planned('squat'), planned('row'), planned('dip')],
    [
      logged('curl', [{ weightKg: 10, reps: 12 }]),
      logged('squat', [
        { kind: 'warmup', weightKg: 20, reps: 5 },
        { weightKg: 59, reps: 5 },
        { weightKg: 60, reps: 4 },
        { weightKg: 50, reps: 5 },
      ]),
      logged(
        'dip',
        [
          { weightKg: 50, reps: 5 },
          { weightKg: 70, reps: 5 },
        ],
        'assisted',
      ),
    ],
  );
  assert.deepEqual(
    compared.map(({ id, sets }) => [id, ...sets.map(({ isShort }) => isShort)]),
    [
      ['squat', false, true, true],
      ['row', true, true, true],
      ['dip', false, true, true],
      ['curl', false],
    ],
  );
});
