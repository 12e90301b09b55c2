import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createExerciseSearch } from '@coached/domain/exercises/search';
import { mediaFaults } from './checks/clips.ts';
import { exerciseFaults } from './checks/exercises.ts';
import { programFaults, rangeFaults } from './checks/programs.ts';
import { exercises } from './exercises/exercises.ts';
import { each, main } from './programs/blocks.ts';
import { targetsOf } from './programs/dose.ts';
import { defineProgram, followAlong, workout } from './programs/notation.ts';
import { programs } from './programs/programs.ts';

test('the library has at least 250 exercises with their videos, and 60 sound programs', () => {
  assert.ok(exercises.length >= 250 && programs.length >= 60);
  assert.deepEqual([...exerciseFaults(exercises), ...mediaFaults(exercises)], []);
  assert.deepEqual([...programs.flatMap(programFaults), ...rangeFaults(programs)], []);
});

test('an exercise is found by its name, its nickname, or with a typo', () => {
  const search = createExerciseSearch(exercises);
  for (const { name, nicknames } of exercises)
    for (const query of [name, ...nicknames]) assert.equal(search(query)[0]?.name, name, query);
  const firsts = ['rdl', 'db row', 'squat', 'deadlfit', 'press bench', 'Bicep Curl (Dumbbell)'].map(
    (query) => search(query)[0]?.name,
  );
  assert.deepEqual(firsts, [
    'Romanian deadlift',
    'One-arm dumbbell row',
    'Back squat',
    'Deadlift',
    'Bench press',
    'Dumbbell curl',
  ]);
  assert.deepEqual(
    ['dips', 'pull ups', 'squats'].map((query) => search(query)[0]?.name),
    ['Dip', 'Pull-up', 'Back squat'],
  );
});

test('a dose reads as a coach means it', () => {
  assert.deepEqual(targetsOf('3x4+@80%', 2), {
    sets: 3,
    targetReps: 4,
    amrap: 'last',
    percentOfMax: 80,
  });
  assert.deepEqual(targetsOf('3x8@7.5', 2), { sets: 3, targetReps: 8, rpe: 7.5 });
  assert.deepEqual(targetsOf('3x8-12', 2), {
    sets: 3,
    targetReps: 8,
    maxReps: 12,
    progression: { rule: 'reps', stepKg: 2 },
  });
  assert.deepEqual(targetsOf('8x40/20', 2), { sets: 8, targetSeconds: 40, restSeconds: 20 });
  assert.deepEqual(targetsOf('4x400m', 2), { sets: 4, targetMeters: 400 });
});

test('a careless program is told what is wrong with it', () => {
  const careless = defineProgram({
    id: 'careless',
    title: 'Careless',
    description: '',
    level: 'beginner',
    goal: 'muscle',
    equipment: 'none',
    coverExerciseId: 'push-up',
    progression: { same: ['3x10', '3x10', '3x10'] },
    notesFromWeek: {},
    week: ({ same }) => [
      workout([1], 'Chest', [main('bench-press', same, 90)]),
      followAlong([3], 'Legs', [each(['pistol-squat', 'glute-bridge'], same, 60)]),
    ],
  });
  assert.deepEqual(programFaults(careless), [
    'careless: it is not 4 to 16 weeks long',
    'careless: Chest: bench-press: it needs other equipment',
    'careless: Legs: pistol-squat: it is too hard for beginners',
    'careless: Legs: it has no warm-up',
    'careless: Legs: it is follow-along but not all timed',
    'careless: pushing and pulling sets are 3 to 0',
    'careless: it never gets harder than its first week',
    'careless: it has no lighter week',
  ]);
});
