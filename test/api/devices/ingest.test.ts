import assert from 'node:assert/strict';
import { test } from 'node:test';
import { activityOn } from '@coached/domain/activity/activity';
import { type Batch, DATA_KINDS } from '@coached/domain/devices/batch';
import { distinctWorkouts } from '@coached/domain/devices/duplicates';
import { withinLimits } from '@coached/domain/devices/limits';
import { deleteRow, editRow } from '@coached/domain/sync/change';
import { addDays, toDay } from '@coached/domain/time/day';
import { ingest } from '@coached/server/devices/ingest';
import { readRows } from '@coached/server/sync/read';
import { writeScopes } from '@coached/server/sync/writer';
import * as fc from 'fast-check';
import { newPerson } from '../../harness/people.ts';
import { serverForFile } from '../../harness/suite.ts';
import { saveLog, squatLog } from '../../harness/training.ts';

const server = await serverForFile();
const date = toDay('2027-02-10');
const that = { from: date, through: date };

async function newcomer() {
  const person = await newPerson(server, 'client');
  const { scope } = person;
  return {
    ...person,
    rows: (entity) => readRows(server.services.db, scope, entity),
    take: (batch: Batch, options?) =>
      writeScopes(server.services, [scope], (writer) =>
        ingest(writer, scope, withinLimits(batch), options),
      ),
  };
}

function run(id: string, time: string) {
  return squatLog(`${date}T${time}Z`, [], { id, title: 'Run', source: 'device', exercises: [] });
}

test('one source’s starts within two minutes are one record, tied to the manual log', async () => {
  const person = await newcomer();
  const manual = await saveLog(person, squatLog(`${date}T18:00:00Z`, [[60, 5]]));
  await person.take({
    source: 'garmin',
    workoutLogs: [run('a', '18:01:00'), run('b', '18:02:30')],
  });
  const { skipped, created } = await person.take({
    source: 'garmin',
    workoutLogs: [run('c', '17:59:00'), run('d', '07:00:00')],
  });

  assert.deepEqual(created, [{ entity: 'workoutLogs', id: 'd' }]);
  assert.deepEqual(skipped, [{ entity: 'workoutLogs', id: 'c', date, reason: 'duplicate' }]);
  const logs = await person.rows('workoutLogs');
  assert.deepEqual(new Set(logs.map(({ id }) => id)), new Set([manual.id, 'a', 'd']));
  assert.deepEqual(new Set(distinctWorkouts(logs).map(({ id }) => id)), new Set([manual.id, 'd']));
});

test('a source has one row a day, a repeat changes nothing, and the day shows the highest', async () => {
  const person = await newcomer();
  const steps = (source: string, count: number) =>
    person.take({ source, dailyActivities: [{ date, steps: count }] });
  await steps('appleHealth', 4000);
  const grown = await steps('appleHealth', 9000);
  const repeated = await steps('appleHealth', 9000);
  await steps('appleWatch', 8500);

  assert.deepEqual(grown.changed[0].before, { steps: 4000 });
  assert.deepEqual([repeated.created, repeated.changed], [[], []]);
  assert.equal(activityOn(await person.rows('dailyActivities'), date, 'steps'), 9000);
});

test('a value outside the limits is reported, and the rest goes in', async () => {
  const person = await newcomer();
  const { skipped } = await person.take({
    source: 'withings',
    measurements: [
      { date, weightKg: 71.4, bodyFatPct: 0 },
      { date: addDays(date, 1), weightKg: 900 },
    ],
  });

  assert.deepEqual(
    skipped.map(({ field }) => field),
    ['bodyFatPct', 'weightKg'],
  );
  const rows = await person.rows('measurements');
  assert.deepEqual(
    rows.map((row) => [row.weightKg, row.bodyFatPct]),
    [[71.4, null]],
  );
});

test('a sync leaves a deleted weigh-in deleted, and a file restores it', async () => {
  const person = await newcomer();
  const batch = { source: 'withings', measurements: [{ date, weightKg: 71.4 }] };
  const { created } = await person.take(batch);
  await person.write(person.scope, deleteRow('measurements', created[0].id));

  assert.equal((await person.take(batch)).skipped[0].reason, 'deleted');
  assert.deepEqual(await person.rows('measurements'), []);
  assert.deepEqual((await person.take(batch, { restores: true })).created, created);
});

test('edits and deletions at the source follow, but never over the user’s own', async () => {
  const person = await newcomer();
  const covers = DATA_KINDS.map((kind) => ({ kind, ...that }));
  const source = 'fitbit';
  const workoutLogs = [run('a', '07:00:00'), run('b', '12:00:00')];
  await person.take({
    source,
    covers,
    workoutLogs,
    dailyActivities: [{ date, steps: 10, sleepMinutes: 400 }],
    measurements: [{ date, weightKg: 70 }],
  });
  await person.write(person.scope, editRow('workoutLogs', 'a', { title: 'Parkrun' }));
  await person.take({
    source,
    covers,
    workoutLogs: [run('a', '07:30:00')],
    dailyActivities: [{ date, steps: 10 }],
  });

  assert.deepEqual(
    (await person.rows('workoutLogs')).map((log) => [log.title, log.startedAt]),
    [['Parkrun', `${date}T07:30:00.000Z`]],
  );
  assert.partialDeepStrictEqual(await person.rows('dailyActivities'), [
    { steps: 10, sleepMinutes: null },
  ]);
  assert.deepEqual(await person.rows('measurements'), []);

  await person.take({ source, measurements: [{ date, weightKg: 71 }] });
  assert.equal((await person.rows('measurements'))[0].weightKg, 71);
});

test('revisions give the same day in any order, however often they come', async () => {
  const person = await newcomer();
  const said = [
    { steps: 100, revision: 1_800_000_001 },
    { steps: 90, revision: 1_800_000_002 },
    { steps: 100, revision: 1_800_000_003 },
    { sleepMinutes: 400, revision: 1 },
    { sleepMinutes: 380, revision: 2 },
  ];
  let day = date;
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([...said, ...said], { minLength: 10 }), async (order) => {
      day = addDays(day, 1);
      for (const each of order)
        await person.take({ source: 'garmin', dailyActivities: [{ ...each, date: day }] });
      const row = (await person.rows('dailyActivities')).find((each) => each.date === day);
      assert.deepEqual([row.steps, row.sleepMinutes], [100, 380]);
    }),
    { seed: 9, numRuns: 8 },
  );
});
