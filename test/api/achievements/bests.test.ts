import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteRow, editRow } from '@coached/domain/sync/change';
import { readRows } from '@coached/server/sync/read';
import { newPerson, type TestPerson } from '../../harness/people.ts';
import { serverForFile } from '../../harness/suite.ts';
import { saveLog, squatLog } from '../../harness/training.ts';

const server = await serverForFile();
const { db } = server.services;

async function achievements({ scope }: TestPerson) {
  const [record] = await readRows(db, scope, 'exerciseRecords');
  return {
    ...Object.fromEntries(
      record?.bests.map(({ kind, value }) => [kind, Number(value.toFixed(2))]) ?? [],
    ),
    newBests: (await readRows(db, scope, 'personalBests')).length,
    badges: (await readRows(db, scope, 'badges')).map(({ id }) => id).toSorted(),
  };
}

test('correcting a mistyped log corrects the bests, and the first badge comes once', async () => {
  const client = await newPerson(server, 'client');
  await saveLog(client, squatLog('2027-02-01', [[60, 5]]));
  assert.deepEqual(await achievements(client), {
    maxWeight: 60,
    estOneRepMax: 70,
    maxReps: 5,
    newBests: 0,
    badges: [],
  });

  const typo = await saveLog(client, squatLog('2027-02-03', [[650, 5]]));
  await client.write(
    client.scope,
    editRow('workoutLogs', typo.id, { exercises: squatLog('2027-02-03', [[65, 5]]).exercises }),
  );
  assert.partialDeepStrictEqual(await achievements(client), {
    maxWeight: 65,
    estOneRepMax: 75.83,
    newBests: 2,
  });

  await saveLog(client, squatLog('2027-02-05', [[67.5, 5]]));
  assert.deepEqual(await achievements(client), {
    maxWeight: 67.5,
    estOneRepMax: 78.75,
    maxReps: 5,
    newBests: 4,
    badges: ['first_pb:1'],
  });
});

test('a log that arrives late takes its place in time, and the badge stays', async () => {
  const client = await newPerson(server, 'client');
  await saveLog(client, squatLog('2027-02-03', [[60, 5]]));
  await saveLog(client, squatLog('2027-02-05', [[65, 5]]));
  await saveLog(client, squatLog('2027-02-01', [[72, 5]]));
  assert.deepEqual(await achievements(client), {
    maxWeight: 72,
    estOneRepMax: 84,
    maxReps: 5,
    newBests: 0,
    badges: ['first_pb:1'],
  });
});

test("deleting an exercise's only log leaves no best", async () => {
  const client = await newPerson(server, 'client');
  const { id } = await saveLog(client, squatLog('2027-02-01', [[60, 5]]));
  await client.write(client.scope, deleteRow('workoutLogs', id));
  assert.deepEqual(await achievements(client), { newBests: 0, badges: [] });
});

test('badges come at 1, 10, 25 and 50 bests', async () => {
  const client = await newPerson(server, 'client');
  const counts = new Map<number, number>();
  for (let day = 1; day <= 26; day += 1) {
    await saveLog(client, squatLog(`2027-02-${String(day).padStart(2, '0')}`, [[60 + day, 5]]));
    const { newBests, badges } = await achievements(client);
    counts.set(newBests, badges.length);
  }
  assert.deepEqual(
    [0, 2, 8, 10, 24, 26, 48, 50].map((bests) => counts.get(bests)),
    [0, 1, 1, 2, 2, 3, 3, 4],
  );
});
