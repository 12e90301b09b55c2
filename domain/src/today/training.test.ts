import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, toDay } from '../time/day.ts';
import { dayOfTraining } from './training.ts';

const today = toDay('2027-03-11');
const planned = (days, more = {}) => ({
  id: days,
  date: addDays(today, days),
  enrollment: { state: 'active' },
  ...more,
});
const todayWith = (workouts, logs = []) => dayOfTraining(workouts, logs, today, today);

test("a free day offers the last workout for three days, a program's final one too", () => {
  assert.equal(todayWith([planned(-3)]).missed.id, -3);
  for (const workouts of [
    [planned(-4)],
    [planned(-1, { enrollment: { state: 'abandoned' } })],
    [planned(-1, { skipped: true })],
    [planned(-2), planned(-1, { done: true })],
    [planned(-1), planned(0)],
  ])
    assert.equal(todayWith(workouts).missed, undefined);
});

test('the next workout is the first that is neither done early nor skipped', () => {
  const workouts = [planned(1, { done: true }), planned(2, { skipped: true }), planned(4)];
  assert.equal(todayWith(workouts).next.id, 4);
});

test("a late or extra workout shows on the day that it was done, and the day's own only once", () => {
  const logs = ['late', 'own', 'extra'].map((id) => ({
    id,
    date: today,
    origin: null,
    exercises: [],
  }));
  const workouts = [planned(-1, { logId: 'late' }), planned(0, { logId: 'own' })];
  assert.deepEqual(
    todayWith(workouts, logs).logged.map(({ id }) => id),
    ['late', 'extra'],
  );
});
