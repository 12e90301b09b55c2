import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, type Day, dayIn, daysFrom, toDay, WEEKDAYS, weekdayOf } from '../time/day.ts';
import { addMs, HOUR_MS, toInstant } from '../time/instant.ts';
import { habitCheck } from './check.ts';
import { habitAnswers, habitFields, habitForm } from './form.ts';
import type { Habit } from './habit.ts';
import { withSchedule } from './schedule.ts';
import { foldChecks, isSettled, streakOf } from './streak.ts';

function habitFrom(from: string, weekdays: readonly number[] = WEEKDAYS): Habit {
  const schedules = [{ from: toDay(from), weekdays: [...weekdays] }];
  return { id: 'walk', title: 'Walk', assignedBy: null, reminderTime: null, goal: null, schedules };
}

function streak(habit: Habit, doneDays: Day[], today: string) {
  return streakOf(
    habit,
    foldChecks(
      habit,
      undefined,
      doneDays.map((day) => habitCheck(habit.id, day)),
    ),
    toDay(today),
  );
}

const TUESDAY_TO_FRIDAY = daysFrom(toDay('2027-03-02'), 4);

test('a day off the schedule keeps the streak, today waits, and a missed day ends it', () => {
  const habit = habitFrom('2027-03-01', [1, 2, 3, 4, 5]);
  assert.deepEqual(streak(habit, TUESDAY_TO_FRIDAY, '2027-03-08'), { current: 4, longest: 4 });
  assert.equal(
    streak(habit, [...TUESDAY_TO_FRIDAY, toDay('2027-03-06'), toDay('2027-03-08')], '2027-03-08')
      .current,
    5,
  );
  assert.deepEqual(streak(habit, TUESDAY_TO_FRIDAY, '2027-03-09'), { current: 0, longest: 4 });
});

test('a new schedule never rewrites the past', () => {
  const habit = habitFrom('2027-03-01', [1, 2, 3, 4, 5]);
  const schedules = withSchedule(habit, { from: toDay('2027-03-08'), weekdays: [...WEEKDAYS] });
  assert.equal(streak({ ...habit, schedules }, TUESDAY_TO_FRIDAY, '2027-03-08').current, 4);
});

test('a day of 25 hours counts once, and flying west brings a day back', () => {
  const autumn = daysFrom(toDay('2027-11-02'), 7);
  assert.equal(
    streak(
      habitFrom('2027-11-02'),
      autumn,
      dayIn('America/New_York', toInstant('2027-11-09T04:30Z')),
    ).current,
    7,
  );
  const inLosAngeles = dayIn('America/Los_Angeles', toInstant('2027-06-11T04:30Z'));
  assert.equal(
    streak(
      habitFrom('2027-05-31'),
      [...daysFrom(toDay('2027-05-31'), 10), inLosAngeles],
      inLosAngeles,
    ).current,
    11,
  );
});

test('streaks folded check by check match a day-by-day count, across zones and clock changes', async () => {
  const step = fc.record({
    hours: fc.integer({ min: -6, max: 30 }),
    zone: fc.constantFrom(
      'America/New_York',
      'Europe/London',
      'Pacific/Auckland',
      'Pacific/Pago_Pago',
    ),
    daysAgo: fc.constantFrom(0, 0, 1),
    done: fc.constantFrom(true, true, true, true, false),
    weekdays: fc.oneof(
      { weight: 12, arbitrary: fc.constant(null) },
      { weight: 1, arbitrary: fc.subarray([...WEEKDAYS]) },
    ),
  });
  const property = fc.property(
    fc.subarray([...WEEKDAYS]),
    fc.array(step, { minLength: 30, maxLength: 45 }),
    (first, steps) => {
      const calendar = daysFrom(toDay('2027-03-01'), 80).map((day) => ({
        day,
        weekday: weekdayOf(day),
        weekdays: first,
        done: false,
      }));
      let habit = habitFrom('2027-03-01', first);
      let summary = foldChecks(habit, undefined, []);
      let now = toInstant('2027-03-12T12:00Z');
      for (const { hours, zone, daysAgo, done, weekdays } of steps) {
        now = addMs(now, hours * HOUR_MS);
        const today = dayIn(zone, now);
        const check = habitCheck(habit.id, addDays(today, -daysAgo), done);
        for (const each of calendar) {
          if (each.day === check.date) each.done = done;
          if (weekdays && each.day >= today) each.weekdays = weekdays;
        }
        if (weekdays)
          habit = { ...habit, schedules: withSchedule(habit, { from: today, weekdays }) };
        summary =
          weekdays || isSettled(summary, check.date)
            ? foldChecks(
                habit,
                undefined,
                calendar.map((each) => habitCheck(habit.id, each.day, each.done)),
              )
            : foldChecks(habit, summary, [check]);

        const due = calendar.filter((each) => each.weekdays.includes(each.weekday));
        const lastDone = due.findLast((each) => each.done)?.day ?? '';
        const expected = { current: 0, longest: 0 };
        for (const each of due.filter(({ day }) => day < today || day <= lastDone)) {
          expected.current = each.done ? expected.current + 1 : 0;
          expected.longest = Math.max(expected.longest, expected.current);
        }
        assert.deepEqual(streakOf(habit, summary, today), expected);
      }
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

test('a goal is read as people type it, and comes back as the same goal', () => {
  const answers = { ...habitAnswers(), title: 'Move' };
  for (const [tickedBy, atLeast, spellings] of [
    ['steps', 8000, ['8000', '8,000', '8.000', ' 8\u202f000']],
    ['sleepMinutes', 450, ['7.5', '7,5', '7:30']],
  ] as const) {
    const goal = { metric: tickedBy, atLeast };
    for (const amount of spellings)
      assert.deepEqual(habitFields({ ...answers, tickedBy, amount }).goal, goal);
    assert.deepEqual(habitFields(habitAnswers({ ...habitFrom('2027-03-01'), goal })).goal, goal);
    for (const amount of ['', '0', 'many', '900000', '7:5'])
      assert.ok(!habitForm.isValidSync({ ...answers, tickedBy, amount }));
  }
});
