import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { manualMeasurement } from '@coached/domain/progress/measurement';
import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import { toDay } from '@coached/domain/time/day';
import { addMs, DAY_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { readRows } from '@coached/server/sync/read';
import { newPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import { sampleDay, sampleProgram, saveLog, squatLog } from '../../harness/training.ts';

const server = await serverForFile();
const { db } = server.services;
const weighIn = manualMeasurement('a', toDay('2027-07-10'), { weightKg: 70 });
const minutesAgo = (minutes: number) => ({ stamp: addMs(server.clock(), -minutes * MINUTE_MS) });

async function weighedIn() {
  const client = await newPerson(server, 'client');
  await client.write(client.scope, createRow('measurements', weighIn), minutesAgo(60));
  return {
    write: client.write.bind(null, client.scope),
    rows: () => readRows(db, client.scope, 'measurements'),
  };
}

test('the last write wins field by field, by when it was made and not when it came', async () => {
  const { write, rows } = await weighedIn();
  await write(editRow('measurements', 'a', { weightKg: 72 }), minutesAgo(5));
  await write(editRow('measurements', 'a', { weightKg: 71, waistCm: 80 }), minutesAgo(10));
  assert.deepEqual(await rows(), [{ ...weighIn, weightKg: 72, waistCm: 80 }]);
});

test('a clock that runs ahead cannot lock a field', async () => {
  const { write, rows } = await weighedIn();
  const fromTheFuture = { writeId: randomUUID(), stamp: addMs(server.clock(), 365 * DAY_MS) };
  await write(editRow('measurements', 'a', { weightKg: 99 }), fromTheFuture);
  await write(editRow('measurements', 'a', { weightKg: 71 }));
  await write(editRow('measurements', 'a', { weightKg: 99 }), fromTheFuture);
  assert.equal((await rows())[0].weightKg, 71, 'nor does repeating its write win');
});

test('no edit or old create revives a deleted row, but a new create does', async () => {
  const { write, rows } = await weighedIn();
  await write(deleteRow('measurements', 'a'), minutesAgo(10));
  await write(editRow('measurements', 'a', { weightKg: 71 }));
  await write(createRow('measurements', weighIn), minutesAgo(20));
  assert.deepEqual(await rows(), []);
  await write(createRow('measurements', weighIn));
  assert.deepEqual(await rows(), [weighIn]);
});

test('an edit that would leave a row invalid is refused with the reason', async () => {
  const { write, rows } = await weighedIn();
  assert.equal(
    (await refusalOf(write(editRow('measurements', 'a', { weightKg: null })))).message.key,
    'progress.needsValue',
  );
  assert.equal(
    (await refusalOf(write(editRow('measurements', 'a', { weightKg: 900 })))).field,
    'fields.weightKg',
  );
  assert.deepEqual(await rows(), [weighIn]);
});

test('a device cannot write the fields that only the server may', async () => {
  const [client, coach] = [await newPerson(server, 'client'), await newPerson(server, 'coach')];
  const edit = editRow('profiles', client.userId, { coachId: coach.userId });
  assert.equal((await refusalOf(client.write(client.scope, edit))).status, 400);
});

test('a day written under a program that another device deleted goes with it', async () => {
  const coach = await newPerson(server, 'coach');
  const program = sampleProgram();
  for (const change of [
    createRow('programs', program),
    deleteRow('programs', program.id),
    createRow('programDays', sampleDay(program.id)),
  ]) {
    await coach.write(coach.account, change);
  }
  assert.deepEqual(await readRows(db, coach.account, 'programDays'), []);
});

test('a log comes back exactly as written, even if its day has left the plan', async () => {
  const client = await newPerson(server, 'client');
  const note = `"Knee" sore'); -- <b>\\ שלום 👩🏽‍🦱\n`;
  const log = await saveLog(
    client,
    squatLog('2027-02-01T18:03:04.567Z', [[68.49244787, 5]], { note, scheduledWorkoutId: 'gone' }),
  );
  assert.deepEqual(await readRows(db, client.scope, 'workoutLogs'), [log]);
});

test('text that cannot be stored is refused, and is no server error', async () => {
  const client = await newPerson(server, 'client');
  for (const note of ['a\0b', '\ud83d']) {
    assert.equal(
      (await refusalOf(saveLog(client, squatLog('2027-02-01', [[60, 5]], { note })))).field,
      'row.note',
    );
  }
});
