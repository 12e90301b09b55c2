import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tickHabit } from '@coached/client/habits/habits';
import { commit } from '@coached/dev/demo/step';
import { dailyActivity } from '@coached/domain/activity/activity';
import { habitCheck } from '@coached/domain/habits/check';
import { habitStandings } from '@coached/domain/habits/standing';
import { createRow } from '@coached/domain/sync/change';
import { addDays, daysFrom } from '@coached/domain/time/day';
import { DAY_MS } from '@coached/domain/time/instant';
import { readRows } from '@coached/server/sync/read';
import { openDevice } from '../../harness/device.ts';
import { sampleHabit, saveHabit } from '../../harness/habits.ts';
import { newPerson, type TestPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';

const server = await serverForFile();
const { db } = server.services;

async function streakOnNewDevice(person: TestPerson) {
  const device = await openDevice(server, person);
  await device.sync();
  const tables = Object.fromEntries(
    ['habits', 'habitRecords', 'habitChecks'].map((name) => [
      name,
      device.rows(person.scope, name),
    ]),
  );
  return habitStandings(tables, person.today())[0].streak;
}

async function badgesOf({ scope }: TestPerson) {
  return (await readRows(db, scope, 'badges'))
    .map(({ threshold }) => threshold)
    .toSorted((a, b) => a - b);
}

test('a streak longer than the history that a device loads is whole, and each badge comes once', async () => {
  const person = await newPerson(server, 'client');
  const from = addDays(person.today(), -364);
  const { id } = await saveHabit(server, person, sampleHabit(from), daysFrom(from, 364));
  assert.deepEqual(await badgesOf(person), [7, 30, 100]);
  for (const done of [true, false, true, false]) {
    await person.write(
      person.scope,
      createRow('habitChecks', habitCheck(id, person.today(), done)),
    );
  }
  assert.deepEqual(await streakOnNewDevice(person), { current: 364, longest: 364 });
  assert.deepEqual(await badgesOf(person), [7, 30, 100, 365]);
});

test('a check made offline counts however late it arrives, but none can be made two days on', async () => {
  const person = await newPerson(server, 'client');
  const monday = person.today();
  const from = addDays(monday, -1);
  const { id } = await saveHabit(server, person, sampleHabit(from), [from]);
  const phone = await openDevice(server, person);
  await tickHabit(phone, { scope: person.scope, today: monday }, id, monday, true);
  for (let days = 0; days < 6; days += 1) {
    server.clock.advance(DAY_MS);
    await person.write(person.scope, createRow('habitChecks', habitCheck(id, person.today())));
  }
  const late = createRow('habitChecks', habitCheck(id, monday, true, addDays(monday, 2)));
  assert.equal((await refusalOf(person.write(person.scope, late))).message.key, 'habits.tooLate');
  assert.equal((await streakOnNewDevice(person)).current, 6);

  await phone.sync();
  assert.equal((await streakOnNewDevice(person)).current, 8);
  assert.deepEqual(await badgesOf(person), [7]);
});

test('a steps habit ticks itself on the highest count and never the sum, and an untick stays', async () => {
  const person = await newPerson(server, 'client');
  const today = person.today();
  const { id } = await saveHabit(
    server,
    person,
    sampleHabit(today, { goal: { metric: 'steps', atLeast: 8000 } }),
  );
  async function ticksAfter(source: string, steps: number) {
    await commit(server.services, person.scope, [
      createRow('dailyActivities', dailyActivity(source, today, { steps })),
    ]);
    return (await readRows(db, person.scope, 'habitChecks')).map(({ done }) => done);
  }
  assert.deepEqual(await ticksAfter('watch', 5000), []);
  assert.deepEqual(await ticksAfter('garmin', 7999), []);
  assert.deepEqual(await ticksAfter('garmin', 8000), [true]);
  await person.write(person.scope, createRow('habitChecks', habitCheck(id, today, false)));
  assert.deepEqual(await ticksAfter('garmin', 9000), [false]);
});

test("a new sleep habit is ticked at once by last night's sleep", async () => {
  const person = await newPerson(server, 'client');
  const night = dailyActivity('garmin', person.today(), { sleepMinutes: 450 });
  await commit(server.services, person.scope, [createRow('dailyActivities', night)]);
  await saveHabit(
    server,
    person,
    sampleHabit(person.today(), { goal: { metric: 'sleepMinutes', atLeast: 420 } }),
  );
  assert.equal((await streakOnNewDevice(person)).current, 1);
});
