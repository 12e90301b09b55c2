import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { editProfile } from '@coached/client/accounts/profile';
import type { Client } from '@coached/client/client';
import { StorageFailure } from '@coached/client/storage/failure';
import { syncStateOf } from '@coached/client/sync/unsent';
import { link } from '@coached/dev/accounts/demo';
import { commit } from '@coached/dev/demo/step';
import { signOut } from '@coached/domain/accounts/routes';
import { manualMeasurement } from '@coached/domain/progress/measurement';
import { createRow } from '@coached/domain/sync/change';
import { addDays, type Day } from '@coached/domain/time/day';
import { addMs, DAY_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { startSession } from '@coached/server/accounts/sessions';
import { profileOf } from '@coached/server/accounts/users';
import { query } from '@coached/server/database/query';
import { readRows } from '@coached/server/sync/read';
import { range } from 'es-toolkit';
import { newDisk, openDevice, until } from '../harness/device.ts';
import { newPerson, type TestPerson } from '../harness/people.ts';
import { serverForFile } from '../harness/suite.ts';
import { enroll, sampleProgram, saveLog, squatLog } from '../harness/training.ts';

const server = await serverForFile();
const { db } = server.services;

async function finishOn(device: Client, { scope }: TestPerson, weightKg = 60) {
  const log = squatLog(server.clock(), [[weightKg, 5]]);
  await device.command((command) => command.create(scope, 'workoutLogs', log));
  return { state: (on = device) => syncStateOf(on.outbox(), 'workoutLogs', log.id) };
}

const logsOnServer = async ({ scope }: TestPerson) =>
  (await readRows(db, scope, 'workoutLogs')).length;

/** A network on which writes meet `fault` for as long as it is set. */
function faultyNetwork(fault?: typeof fetch) {
  const network = {
    fault,
    fetch: (url: string, request: RequestInit) =>
      ((url.includes('/scopes/') && network.fault) || fetch)(url, request),
  };
  return network;
}

async function syncTimes(device: Client, times: number) {
  for (let round = 0; round < times; round += 1) await device.sync();
}

test('two devices that each finish a workout offline end with both, and no third', async () => {
  const client = await newPerson(server, 'client');
  const [a, b] = [await openDevice(server, client), await openDevice(server, client)];
  await Promise.all([finishOn(a, client), finishOn(b, client)]);
  for (const device of [a, b, a]) await device.sync();
  assert.deepEqual(
    [a, b].map((device) => device.rows(client.scope, 'workoutLogs').length),
    [2, 2],
  );
  assert.deepEqual([await logsOnServer(client), a.outbox(), b.outbox()], [2, [], []]);
});

test('a lost reply makes no second copy', async () => {
  const client = await newPerson(server, 'client');
  const network = faultyNetwork((url, request) =>
    fetch(url, request).then(() => Promise.reject(new Error('Lost'))),
  );
  const device = await openDevice(server, client, { network });
  const log = await finishOn(device, client);
  await device.sync();
  assert.deepEqual([log.state(), await logsOnServer(client)], ['pending', 1]);
  network.fault = undefined;
  await device.sync();
  assert.deepEqual([log.state(), await logsOnServer(client)], ['synced', 1]);
});

test('the third failure marks an item failed; it outlives a restart, and goes once the server takes it', async () => {
  const client = await newPerson(server, 'client');
  const disk = newDisk();
  const device = await openDevice(server, client, {
    disk,
    network: faultyNetwork(async () => new Response('', { status: 500 })),
  });
  const log = await finishOn(device, client);
  await syncTimes(device, 2);
  assert.equal(log.state(), 'pending');
  await device.sync();

  const restarted = await openDevice(server, client, { disk });
  assert.deepEqual(
    [log.state(restarted), restarted.rows(client.scope, 'workoutLogs').length],
    ['failed', 1],
  );
  await restarted.sync();
  assert.deepEqual([log.state(restarted), await logsOnServer(client)], ['synced', 1]);
});

test('a failed workout arrives ahead of a later one, and so keeps the badge that it earned', async () => {
  const client = await newPerson(server, 'client');
  await saveLog(client, squatLog('2027-02-01', [[60, 5]]));
  const network = faultyNetwork(() => Promise.reject(new Error('One bar of signal')));
  const device = await openDevice(server, client, { network });
  const logs = ['2027-02-08', '2027-02-15'].map((date) => squatLog(date, [[65, 5]]));
  for (const log of logs)
    await device.command((command) => command.create(client.scope, 'workoutLogs', log));
  await syncTimes(device, 3);

  network.fault = undefined;
  await device.sync();
  assert.partialDeepStrictEqual(device.rows(client.scope, 'badges'), [{ earnedBy: logs[0].id }]);
});

test('being offline, told to slow down or told to update only waits', async () => {
  const faults = [
    () => Promise.reject(new Error('Offline')),
    ...[429, 426].map((status) => async () => new Response('', { status })),
  ];
  for (const fault of faults) {
    const client = await newPerson(server, 'client');
    const device = await openDevice(server, client, {
      network: { ...faultyNetwork(fault), isOnline: () => fault !== faults[0] },
    });
    const log = await finishOn(device, client);
    await syncTimes(device, 5);
    assert.equal(log.state(), 'pending');
  }
});

test("a hotel's login page is not taken for the server's receipt", async () => {
  const client = await newPerson(server, 'client');
  const device = await openDevice(server, client, {
    network: faultyNetwork(async () => new Response('<html>')),
  });
  const log = await finishOn(device, client);
  await device.sync();
  assert.equal(log.state(), 'pending');
});

test('a refusal fails its item at once with the reason, and holds nothing else up', async () => {
  const client = await newPerson(server, 'client');
  const device = await openDevice(server, client);
  await device.command((command) => command.create(client.account, 'programs', sampleProgram()));
  await finishOn(device, client);
  await device.sync();
  assert.partialDeepStrictEqual(device.outbox()[0].delivery, {
    state: 'refused',
    problem: { code: 'no-access' },
  });
  assert.deepEqual([device.outbox().length, await logsOnServer(client)], [1, 1]);
});

test("a lapsed sign-in keeps the outbox for its owner, and another's session cannot send it", async () => {
  const [client, other] = [await newPerson(server, 'client'), await newPerson(server, 'client')];
  const disk = newDisk();
  const log = await finishOn(await openDevice(server, client, { disk }), client);
  await client.api.call(signOut, {});
  for (const { token } of [client, other]) {
    const device = await openDevice(server, { ...client, token }, { disk });
    await syncTimes(device, 4);
    assert.deepEqual([device.status().contact, log.state(device)], ['signedOut', 'pending']);
  }
  const token = await startSession(server.services, client.userId);
  await (await openDevice(server, { ...client, token }, { disk })).sync();
  assert.deepEqual([await logsOnServer(client), await logsOnServer(other)], [1, 0]);
});

test('a command that cannot be stored fails and shows nothing', async () => {
  const client = await newPerson(server, 'client');
  const disk = newDisk();
  const device = await openDevice(server, client, { disk });
  await assert.rejects(finishOn(device, client, -40), { message: /invalid-input/ });
  await disk.run('pragma query_only = true');
  await assert.rejects(finishOn(device, client), StorageFailure);
  await device.sync();
  assert.deepEqual(
    [device.rows(client.scope, 'workoutLogs'), device.status().contact],
    [[], 'storageFailed'],
  );
});

test('the later edit wins even from a device whose clock is a day behind', async () => {
  const client = await newPerson(server, 'client');
  const [right, behind] = [
    await openDevice(server, client),
    await openDevice(server, client, { clock: () => addMs(server.clock(), -DAY_MS) }),
  ];
  await Promise.all([right.sync(), behind.sync()]);
  await editProfile(right, { displayName: 'First' });
  server.clock.advance(10 * MINUTE_MS);
  await editProfile(behind, { displayName: 'Second' });
  for (const device of [behind, right]) await device.sync();
  assert.equal((await profileOf(db, client.userId)).displayName, 'Second');
});

test('after the server is restored from a backup, acknowledged writes go again, and an unsent edit of one holds', async () => {
  const client = await newPerson(server, 'client');
  const device = await openDevice(server, client);
  await finishOn(device, client);
  await device.sync();
  const [{ id }] = device.rows(client.scope, 'workoutLogs');
  await device.command((command) =>
    command.edit(client.scope, 'workoutLogs', id, { note: 'Sore' }),
  );
  for (const table of ['exercise_records', 'workout_logs'])
    await query(db, `delete from ${table} where scope = $1`, [client.scope]);
  await query(db, 'delete from writes where user_id = $1', [client.userId]);
  await query(db, 'update scopes set epoch = gen_random_uuid() where owner_id = $1', [
    client.userId,
  ]);
  await device.sync();
  assert.deepEqual(
    [await logsOnServer(client), device.rows(client.scope, 'workoutLogs')[0].note, device.outbox()],
    [1, 'Sore', []],
  );
});

test('an action shows at once, and the server arrives at the same rows', async () => {
  const client = await newPerson(server, 'client');
  const enrollmentId = await enroll(client);
  const device = await openDevice(server, client);
  await device.sync();
  await device.command((command) =>
    command.act(client.scope, 'pauseEnrollment', { enrollmentId, from: client.today() }),
  );
  const plan = () => [
    device.rows(client.scope, 'enrollments'),
    device.rows(client.scope, 'scheduledWorkouts'),
  ];
  const predicted = plan();
  assert.partialDeepStrictEqual(predicted, [[{ state: 'paused' }], [{ date: null }]]);
  await device.sync();
  assert.deepEqual([plan(), device.outbox()], [predicted, []]);
});

test('old history stays in storage until it is asked for', async () => {
  const client = await newPerson(server, 'client');
  const logs = Array.from({ length: 100 }, (_, daysAgo) =>
    squatLog(addDays(client.today(), -daysAgo), [[60, 5]]),
  );
  await commit(
    server.services,
    client.scope,
    logs.map((log) => createRow('workoutLogs', log)),
  );
  const device = await openDevice(server, client);
  await device.sync();
  const loaded = () => device.rows(client.scope, 'workoutLogs').length;
  assert.equal(loaded(), 36);
  assert.deepEqual([await device.loadOlder(client.scope, 'workoutLogs', 50), loaded()], [true, 86]);
  assert.deepEqual(
    [await device.loadOlder(client.scope, 'workoutLogs', 50), loaded()],
    [false, 100],
  );
});

function weighIns(today: Day, days: number) {
  return range(days).map((daysAgo) =>
    createRow(
      'measurements',
      manualMeasurement(randomUUID(), addDays(today, -daysAgo), { weightKg: 70 }),
    ),
  );
}

test('catching up does not wait for old history', async () => {
  const client = await newPerson(server, 'client');
  await commit(server.services, client.scope, weighIns(client.today(), 600));
  const device = await openDevice(server, client);
  await device.catchUp();
  assert.deepEqual(
    [device.arrived(client.scope), device.rows(client.scope, 'measurements').length],
    ['workingSet', 36],
  );
  await device.sync();
  assert.equal(device.arrived(client.scope), 'everything');
});

test('the histories of clients who were only glanced at arrive one after another', async () => {
  const coach = await newPerson(server, 'coach');
  const clients = await Promise.all(range(3).map(() => newPerson(server, 'client')));
  for (const { userId, scope, today } of clients) {
    await link(server.services, coach.userId, userId);
    await commit(server.services, scope, weighIns(today(), 1100));
  }
  const device = await openDevice(server, coach);
  const visits = await Promise.all(clients.map(({ scope }) => device.visit(scope)));
  await device.catchUp();
  for (const leave of visits) leave();

  const complete = new Set<number>();
  device.subscribe(() =>
    complete.add(clients.filter(({ scope }) => device.arrived(scope) === 'everything').length),
  );
  await device.sync();
  assert.deepEqual([...complete].filter(Boolean), [1, 2, 3]);
});

test("running devices get each other's writes by themselves", async (context) => {
  const client = await newPerson(server, 'client');
  const [a, b] = [await openDevice(server, client), await openDevice(server, client)];
  for (const device of [a, b]) {
    device.start();
    context.after(() => device.stop());
  }
  await finishOn(a, client, 62.5);
  await until(b, () => b.rows(client.scope, 'workoutLogs').length > 0);
  assert.equal(b.rows(client.scope, 'workoutLogs')[0].exercises[0].sets[0].weightKg, 62.5);
});
