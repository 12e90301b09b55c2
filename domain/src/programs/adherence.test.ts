import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, toDay } from '../time/day.ts';
import { adherencePercent, adherenceWindow } from './adherence.ts';

const today = toDay('2027-03-14');
const window = adherenceWindow(today);
const done = (daysAgo: number) => ({ date: addDays(today, -daysAgo), done: true });
const notDone = (daysAgo: number) => ({ ...done(daysAgo), done: false });

test('adherence covers today and the 13 days before, to a whole percent', () => {
  assert.equal(
    adherencePercent([notDone(14), notDone(13), done(5), done(0), done(-1)], window),
    67,
  );
});

test("today's workout is no miss, and with nothing due there is no figure", () => {
  assert.equal(adherencePercent([done(2), notDone(0)], window), 100);
  assert.equal(adherencePercent([notDone(0), { date: null, done: false }], window), null);
});
