import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Exercise } from '../exercises/exercise.ts';
import type { ScheduledWorkout } from '../programs/enrollment.ts';
import { toDay } from '../time/day.ts';
import { addMs, toInstant } from '../time/instant.ts';
import { restSecondsLeft } from './rest.ts';
import { carryWeight, toggleSet, typeInSet } from './running-sets.ts';
import { beginWorkout, type RunningWorkout, toLog } from './running.ts';

const start = toInstant('2027-03-01T19:00:00Z');
const after = (seconds: number) => addMs(start, seconds * 1000);

function begin() {
  const items = [{ id: 'a', exerciseId: 'squat', sets: 3, targetReps: 5, restSeconds: 90 }];
  return beginWorkout({ id: 'monday', title: 'Legs', items } as ScheduledWorkout, {
    id: 'log',
    now: start,
    today: toDay('2027-03-01'),
    exerciseOf: (id) => ({ id, name: 'Squat', measure: 'reps', load: 'weighted' }) as Exercise,
    lastSetsOf: () => [{ id: 'x', weightKg: 60, reps: 8 }],
  });
}

function typeWeight(workout: RunningWorkout, setId: string, typed: string) {
  return carryWeight(
    typeInSet(workout, { setId, field: 'weightKg', typed, units: 'metric' }),
    setId,
  );
}

const setsOf = ({ exercises }: RunningWorkout) =>
  exercises[0].sets.map(({ values }) => `${values.weightKg} × ${values.reps}`);

test("sets are filled in with the prescribed reps and last time's weight", () => {
  assert.deepEqual(setsOf(begin()), ['60 × 5', '60 × 5', '60 × 5']);
});

test('a changed weight carries forwards, and leaves sets that are done alone', () => {
  assert.deepEqual(setsOf(typeWeight(begin(), 'a:2', '62,5')), ['60 × 5', '62.5 × 5', '62.5 × 5']);
  assert.deepEqual(setsOf(typeWeight(toggleSet(begin(), 'a:3', start), 'a:1', '70')), [
    '70 × 5',
    '70 × 5',
    '60 × 5',
  ]);
});

test('a set with an unreadable value cannot be ticked, and the others keep theirs', () => {
  const workout = typeWeight(begin(), 'a:1', '6000');
  assert.equal(toggleSet(workout, 'a:1', start), workout);
  assert.deepEqual(setsOf(workout).slice(1), ['60 × 5', '60 × 5']);
});

test('the rest timer is right however long the app was away', () => {
  const resting = toggleSet(begin(), 'a:1', start);
  assert.deepEqual(
    [0, 60, 120].map((seconds) => restSecondsLeft(resting, after(seconds))),
    [90, 30, 0],
  );
});

test("a workout finished the next day is Monday's, holds the ticked sets, and ends at the last", () => {
  const log = toLog(
    toggleSet(toggleSet(begin(), 'a:1', after(60)), 'a:2', after(240)),
    after(14 * 3600),
  );
  assert.partialDeepStrictEqual(log, {
    date: '2027-03-01',
    endedAt: '2027-03-01T19:04:00.000Z',
    scheduledWorkoutId: 'monday',
  });
  assert.deepEqual(
    log.exercises[0].sets.map(({ id }) => id),
    ['a:1', 'a:2'],
  );
});
