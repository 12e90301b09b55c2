import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHealthSync, healthBookmark } from '@coached/client/devices/health';
import { createStandInHealthStore, emptyJournal } from '@coached/dev/devices/health/store';
import type { Sample } from '@coached/domain/devices/health/sample';
import { endConnection } from '@coached/domain/devices/routes';
import { toDay } from '@coached/domain/time/day';
import { instantAt } from '@coached/domain/time/zone';
import { readRows } from '@coached/server/sync/read';
import { sortBy } from 'es-toolkit';
import { openDevice } from '../harness/device.ts';
import { newPerson } from '../harness/people.ts';
import { serverForFile } from '../harness/suite.ts';

const server = await serverForFile();
const timezone = 'America/New_York';

/** Times in New York in 2027, as "MM-DD HH:MM". The server's today is 03-01. */
function during(from: string, until = from) {
  const [startedAt, endedAt] = [from, until].map((time) =>
    instantAt(timezone, toDay(`2027-${time.slice(0, 5)}`), time.slice(6)),
  );
  return { startedAt, endedAt };
}

const weighIn = (time: string, value: number): Sample => ({
  kind: 'weight',
  ...during(time),
  value,
  unit: 'kg',
});

async function connectedPhone(...added: Sample[]) {
  const person = await newPerson(server, 'client', { timezone });
  const journal = { ...emptyJournal(), added };
  const line = { isUp: true };
  const device = await openDevice(server, person, {
    network: {
      fetch: (url, request) =>
        line.isUp ? fetch(url, request) : Promise.reject(new Error('offline')),
    },
  });
  const health = createHealthSync(
    device,
    createStandInHealthStore(async () => journal),
    () => timezone,
  );
  await health.connect();
  const stored = async (entity, ...fields: string[]) =>
    sortBy(
      await readRows(
        server.services.db,
        entity === 'connections' ? person.account : person.scope,
        entity,
      ),
      ['id'],
    ).map((row) => fields.map((name) => row[name]));
  return { person, journal, line, device, health, stored };
}

test('connecting brings each kind, in stored units, with overlapping sleep and meals counted once', async () => {
  const { stored } = await connectedPhone(
    { kind: 'steps', ...during('02-28 00:00', '03-01 00:00'), count: 8999.6 },
    { kind: 'sleep', ...during('02-27 23:00', '02-28 07:00'), stage: 'unstaged' },
    { kind: 'sleep', ...during('02-27 22:45', '02-28 03:00'), stage: 'staged' },
    { kind: 'sleep', ...during('02-28 03:00', '02-28 03:30'), stage: 'awake' },
    { kind: 'sleep', ...during('02-28 14:00', '02-28 14:20'), stage: 'unstaged' },
    { kind: 'weight', ...during('02-28 21:00'), value: 200, unit: 'lb' },
    weighIn('02-28 07:00', 90),
    weighIn('02-20 07:00', 900),
    { kind: 'bodyFat', ...during('02-28 07:00'), percent: 24.6 },
    { kind: 'nutrition', ...during('02-28 08:00'), app: 'a', kcal: 400 },
    { kind: 'nutrition', ...during('02-28 08:00'), app: 'a', proteinG: 30 },
    { kind: 'nutrition', ...during('02-28 13:00'), app: 'a', kcal: 600 },
    { kind: 'nutrition', ...during('02-28 13:00'), app: 'b', kcal: 600 },
    { kind: 'workouts', ...during('02-28 21:00', '02-28 21:30'), key: 'A1', sport: 'swim' },
  );

  // 22:45 to 07:00, less 30 minutes awake, and a nap of 20.
  assert.deepEqual(await stored('dailyActivities', 'date', 'steps', 'sleepMinutes'), [
    ['2027-02-28', 9000, 485],
  ]);
  assert.deepEqual(await stored('measurements', 'weightKg', 'bodyFatPct'), [[90.718474, 24.6]]);
  assert.deepEqual(await stored('nutritionEntries', 'kcal', 'proteinG'), [[1000, 30]]);
  assert.deepEqual(await stored('workoutLogs', 'date', 'title'), [['2027-02-28', 'Swim']]);
  assert.deepEqual(await stored('connections', 'state', 'skipped'), [
    ['connected', ['2027-02-20']],
  ]);
});

test('a back-dated sample and a deletion both arrive, even if the first try was offline', async () => {
  const { journal, line, health, stored } = await connectedPhone(weighIn('02-05 07:00', 70));
  journal.added.push(weighIn('02-10 07:00', 71));
  await health.sync();
  assert.deepEqual(await stored('measurements', 'weightKg'), [[70], [71]]);

  journal.deleted.push(0, 1);
  line.isUp = false;
  await assert.rejects(health.sync());
  line.isUp = true;
  await health.sync();
  assert.deepEqual(await stored('measurements'), []);
});

test('a store that falls silent deletes nothing, and one that says access is gone is an error', async () => {
  const { journal, device, health, stored } = await connectedPhone(weighIn('02-28 07:00', 70));
  journal.added = [];
  await health.sync();
  assert.equal(device.draft(healthBookmark).foundNothing, true);

  journal.kinds = [];
  await health.sync();
  assert.deepEqual(
    [await stored('measurements', 'weightKg'), await stored('connections', 'state')],
    [[[70]], [['error']]],
  );
});

test('disconnecting on another device stops this phone, and keeps what had come', async () => {
  const { person, journal, device, health, stored } = await connectedPhone(
    weighIn('02-27 07:00', 70),
  );
  await person.api.call(endConnection, { id: 'appleHealth' });
  journal.added.push(weighIn('02-28 07:00', 71));
  await health.sync();
  assert.deepEqual(
    [await stored('measurements', 'weightKg'), device.draft(healthBookmark)],
    [[[70]], undefined],
  );
});
