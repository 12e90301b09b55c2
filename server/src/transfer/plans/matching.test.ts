import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nameExercises } from './matching.ts';

test('an unknown exercise gets the equipment that its name or its sets show, and no guess', () => {
  const exercises = [
    { name: 'Zottman Curl (Dumbbell)', sets: [{ weightKg: 10, reps: 8 }] },
    { name: 'Dragon flag', sets: [{ reps: 5 }] },
    { name: 'Atlas stone', sets: [{ weightKg: 80, reps: 3 }] },
    { name: 'Side plank, other side', sets: [{ reps: 1 }] },
  ];
  assert.deepEqual(
    nameExercises([{ exercises }], []).map(({ own }) => own.equipment),
    ['dumbbell', 'bodyweight', 'other', 'bodyweight'],
  );
});
