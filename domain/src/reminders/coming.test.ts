import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMs, DAY_MS, toInstant } from '../time/instant.ts';
import { remindersIn, stretchIn } from './coming.ts';
import { settingOf } from './setting.ts';

const NOTHING = {
  reminderSettings: [],
  scheduledWorkouts: [],
  workoutLogs: [],
  habits: [],
  habitChecks: [],
  measurements: [],
  mealPlans: [],
  mealTicks: [],
  checkIns: [],
  checkInAnswers: [],
};

/** From the start of Monday 8 March, in a week at whose end New York's clocks go forward. */
function dueTimes(agenda: object, days = 7, timezone = 'UTC') {
  const from = toInstant('2027-03-08T00:00Z');
  return remindersIn(stretchIn(timezone, from, addMs(from, days * DAY_MS)), {
    ...NOTHING,
    ...agenda,
  }).map(({ dueAt }) => dueAt.slice(5, 16));
}

const workout = (id: string, date: string | null, time = '18:00') => ({
  id,
  date,
  time,
  title: 'Legs',
});
const habit = (id: string, reminderTime: string | null, weekdays = [1, 2, 3, 4, 5, 6, 7]) => ({
  id,
  title: id,
  reminderTime,
  schedules: [{ from: '2027-01-01', weekdays }],
});

test("a workout is reminded of 30 minutes before, by the user's own clocks", () => {
  const scheduledWorkouts = [workout('a', '2027-03-13'), workout('b', '2027-03-14')];
  assert.deepEqual(dueTimes({ scheduledWorkouts }, 7, 'America/New_York'), [
    '03-13T22:30',
    '03-14T21:30',
  ]);
  assert.deepEqual(dueTimes({ scheduledWorkouts: [workout('a', '2027-03-09', '00:15')] }, 0.99), [
    '03-08T23:45',
  ]);
});

test('a workout that is done or paused has no reminder, nor has a kind that is switched off', () => {
  const scheduledWorkouts = [
    workout('done', '2027-03-08'),
    workout('paused', null),
    workout('left', '2027-03-10'),
  ];
  assert.deepEqual(dueTimes({ scheduledWorkouts, workoutLogs: [{ scheduledWorkoutId: 'done' }] }), [
    '03-10T17:30',
  ]);
  assert.deepEqual(
    dueTimes({
      scheduledWorkouts,
      reminderSettings: [{ ...settingOf([], 'workout'), enabled: false }],
    }),
    [],
  );
});

test("a habit ticked in the morning has no reminder today, and tomorrow's stays", () => {
  const habitChecks = [{ habitId: 'read', date: '2027-03-08', done: true }];
  assert.deepEqual(dueTimes({ habits: [habit('read', '20:00')], habitChecks }, 2), ['03-09T20:00']);
});

test('a habit is reminded of only on its days, and those with no time share one reminder', () => {
  assert.deepEqual(dueTimes({ habits: [habit('run', '07:00', [1, 3, 5])] }), [
    '03-08T07:00',
    '03-10T07:00',
    '03-12T07:00',
  ]);
  assert.deepEqual(dueTimes({ habits: [habit('read', null), habit('walk', null)] }, 1), [
    '03-08T20:00',
  ]);
});

test('measuring is reminded of on its days, unless that day has a measurement', () => {
  const reminderSettings = [{ ...settingOf([], 'measure'), enabled: true, weekdays: [1, 4] }];
  assert.deepEqual(dueTimes({ reminderSettings, measurements: [{ date: '2027-03-08' }] }), [
    '03-11T07:30',
  ]);
});

test('once switched on, each planned meal that has not been eaten is reminded of', () => {
  const meals = ['breakfast', 'dinner'].map((slot) => ({ weekday: 1, slot }));
  const mealPlans = [
    {
      startDate: '2027-03-01',
      endDate: null,
      times: { breakfast: '08:00', dinner: '19:30' },
      meals,
    },
  ];
  const agenda = { mealPlans, mealTicks: [{ id: '2027-03-08:breakfast' }] };
  assert.deepEqual(dueTimes(agenda), []);
  assert.deepEqual(
    dueTimes({ ...agenda, reminderSettings: [{ ...settingOf([], 'meal'), enabled: true }] }),
    ['03-08T19:00'],
  );
});

test('a check-in is reminded of on each day that it comes due, unless it is answered', () => {
  const checkIns = [{ id: 'weekly', title: 'Weekly', everyWeeks: 1, startDate: '2027-03-01' }];
  assert.deepEqual(dueTimes({ checkIns }, 14), ['03-08T09:00', '03-15T09:00']);
  assert.deepEqual(dueTimes({ checkIns, checkInAnswers: [{ id: 'weekly:2027-03-08' }] }, 14), [
    '03-15T09:00',
  ]);
});
