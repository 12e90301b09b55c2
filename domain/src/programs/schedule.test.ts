import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, daysBetween, toDay, weekdayOf, WEEKDAYS } from '../time/day.ts';
import { dateFinder, defaultWeekdays } from './schedule.ts';

const THURSDAY = toDay('2027-03-04');
const startDates = fc.nat(730).map((days) => addDays(THURSDAY, days));
const slotsOn = (numbers: number[]) =>
  [1, 2, 52].flatMap((week) => numbers.map((day) => ({ week, day })));

test('picking Monday, Wednesday and Friday from a Thursday begins on the Friday', () => {
  const slots = slotsOn([1, 3, 5]);
  const dates = slots.map(dateFinder(slots, { startDate: THURSDAY, weekdays: [1, 3, 5] }));
  assert.deepEqual(dates.slice(0, 4), ['2027-03-05', '2027-03-08', '2027-03-10', '2027-03-12']);
});

test('unless other weekdays are picked, day 1 of week 1 is the start date', async () => {
  await fc.assert(
    fc.property(startDates, fc.subarray([...WEEKDAYS], { minLength: 1 }), (startDate, numbers) => {
      const slots = slotsOn(numbers);
      const dateOf = dateFinder(slots, { startDate, weekdays: defaultWeekdays(slots, startDate) });
      for (const slot of slots)
        assert.equal(daysBetween(startDate, dateOf(slot)), (slot.week - 1) * 7 + slot.day - 1);
    }),
    { seed: 1 },
  );
});

test('on any weekdays, workouts keep their order and stay within their week', async () => {
  const orders = fc.shuffledSubarray([...WEEKDAYS], { minLength: 7 });
  await fc.assert(
    fc.property(
      startDates,
      fc.subarray([...WEEKDAYS], { minLength: 1 }),
      orders,
      (startDate, numbers, order) => {
        const slots = slotsOn(numbers);
        const weekdays = order.slice(0, numbers.length);
        const dates = slots.map(dateFinder(slots, { startDate, weekdays }));
        assert.deepEqual(dates, [...new Set(dates)].toSorted());
        assert.deepEqual(new Set(dates.map(weekdayOf)), new Set(weekdays));
        assert.deepEqual(
          dates.map((date) => Math.floor(daysBetween(startDate, date) / 7) + 1),
          slots.map(({ week }) => week),
        );
      },
    ),
    { seed: 1 },
  );
});
