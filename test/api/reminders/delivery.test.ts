import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { holdLocally } from '@coached/client/reminders/local';
import { signOut } from '@coached/domain/accounts/routes';
import { habitCheck } from '@coached/domain/habits/check';
import { setPushAddress } from '@coached/domain/notifications/routes';
import { remindersIn, stretchIn } from '@coached/domain/reminders/coming';
import { createRow, editRow } from '@coached/domain/sync/change';
import { addDays } from '@coached/domain/time/day';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { startSession } from '@coached/server/accounts/sessions';
import { query } from '@coached/server/database/query';
import { readAgendas } from '@coached/server/reminders/agendas';
import { sendReminders } from '@coached/server/reminders/send';
import pRetry from 'p-retry';
import { newDisk, openDevice } from '../../harness/device.ts';
import { sampleHabit, saveHabit } from '../../harness/habits.ts';
import { apiOf, newPerson, type TestPerson } from '../../harness/people.ts';
import { MONDAY_NOON, startServer } from '../../harness/server.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import { enroll } from '../../harness/training.ts';

const server = await serverForFile();
const { db } = server.services;

beforeEach(() => server.clock.set(MONDAY_NOON));

async function signInDevice({ userId }: TestPerson, to: string = randomUUID()) {
  const account = { userId, token: await startSession(server.services, userId) };
  await apiOf(server, account).call(setPushAddress, { service: 'fcm', to, keys: null });
  return { ...account, to };
}

/** Runs the minute's job on each server at once, and waits until every push has been dealt with. */
async function tickAt(time: string, servers = [server]) {
  for (const each of servers) each.clock.set(`2027-03-01T${time}:00.000Z`);
  await Promise.all(servers.map(({ services }) => sendReminders.run({}, services)));
  const waiting = () =>
    query(db, "select from graphile_worker.jobs where task_identifier like 'push-%'", []);
  await pRetry(async () => assert.deepEqual(await waiting(), []), {
    retries: 1000,
    minTimeout: 20,
    factor: 1,
  });
}

function titlesOn({ to }: { to: string }, servers = [server]) {
  return servers
    .flatMap(({ pushSender }) => pushSender.pushes)
    .flatMap((push) => (push.to === to ? push.title : []));
}

async function lifter(timezone = 'UTC') {
  const person = await newPerson(server, 'client', { timezone });
  await enroll(person);
  return person;
}

test("each device is reminded once, in the user's zone, with two servers and across a restart", async () => {
  const person = await lifter('America/New_York');
  const devices = [await signInDevice(person), await signInDevice(person)];
  {
    await using second = await startServer({ beside: server, now: MONDAY_NOON });
    const both = [server, second];
    await tickAt('22:29', both);
    assert.deepEqual(titlesOn(devices[0], both), []);
    await tickAt('22:30', both);
    for (const device of devices) assert.deepEqual(titlesOn(device, both), ['Squat and bench']);
  }
  await using restarted = await startServer({ beside: server, now: MONDAY_NOON });
  const before = titlesOn(devices[0]);
  await person.write(person.scope, editRow('profiles', person.userId, { displayName: 'Changed' }));
  await tickAt('22:31', [server, restarted]);
  assert.deepEqual(titlesOn(devices[0], [server, restarted]), before);
});

test('after an outage a recent reminder is sent, a stale one is dropped, and a done one is not due', async () => {
  const person = await lifter();
  const device = await signInDevice(person);
  await saveHabit(
    server,
    person,
    sampleHabit(person.today(), { title: 'Recent', reminderTime: '17:50' }),
  );
  const done = await saveHabit(
    server,
    person,
    sampleHabit(person.today(), { title: 'Done', reminderTime: '17:50' }),
  );
  await tickAt('12:01');
  await person.write(person.scope, createRow('habitChecks', habitCheck(done.id, person.today())));
  await tickAt('17:55');
  assert.deepEqual(titlesOn(device), ['Recent']);
});

test('a rejected token is deleted, a busy service is tried again, and neither holds up another device', async () => {
  const person = await lifter();
  const [dead, busy, well] = [
    await signInDevice(person),
    await signInDevice(person),
    await signInDevice(person),
  ];
  server.pushSender.answers.set(dead.to, [{ state: 'rejected' }]).set(busy.to, [{ state: 'busy' }]);
  await tickAt('17:30');
  assert.deepEqual(
    [dead, busy, well].map((each) => titlesOn(each).length),
    [0, 1, 1],
  );
  const kept = await db
    .selectFrom('pushAddresses')
    .select('to')
    .where('userId', '=', person.userId)
    .execute();
  assert.deepEqual(new Set(kept.map(({ to }) => to)), new Set([busy.to, well.to]));
});

test('a device gets nothing once it is signed out, or someone else has signed in on it', async () => {
  const person = await lifter();
  const [left, shared] = [await signInDevice(person), await signInDevice(person)];
  await apiOf(server, left).call(signOut, {});
  await signInDevice(await newPerson(server, 'client'), shared.to);
  await tickAt('17:30');
  assert.deepEqual([titlesOn(left), titlesOn(shared)], [[], []]);
});

test('a phone holds its reminders itself, moves them with the habit, and is not pushed them', async () => {
  const person = await newPerson(server, 'client');
  const today = person.today();
  const { id } = await saveHabit(
    server,
    person,
    sampleHabit(today, { weekdays: [1, 3, 5], reminderTime: '20:00' }),
  );
  const [phone, browser] = [await signInDevice(person), await signInDevice(person)];
  const disk = newDisk();
  const scheduled = new Map([['countdown', 'the rest timer']]);
  const alarms = {
    scheduledIds: async () => [...scheduled.keys()],
    schedule: async (each) => void scheduled.set(each.id, each.at.slice(5, 16)),
    cancel: async (each) => void scheduled.delete(each),
  };
  async function startApp() {
    const agendaOf = await readAgendas(db, [person.userId], [today, addDays(today, 7)]);
    const week = stretchIn('UTC', server.clock(), addMs(server.clock(), 7 * DAY_MS));
    await holdLocally(
      await openDevice(server, phone, { disk }),
      alarms,
      remindersIn(week, agendaOf(person.userId)),
      ({ key }) => key,
    );
  }

  await startApp();
  await person.write(person.scope, editRow('habits', id, { reminderTime: '19:00' }));
  await startApp();
  await startApp();
  assert.deepEqual(
    [...scheduled.values()],
    ['the rest timer', '03-01T19:00', '03-03T19:00', '03-05T19:00'],
  );
  await tickAt('19:00');
  await tickAt('20:00');
  assert.deepEqual([titlesOn(phone), titlesOn(browser)], [[], ['Stretch']]);
});

test('a Web Push address must belong to a known push service', async () => {
  const { api } = await newPerson(server, 'client');
  const register = (to: string) =>
    api.call(setPushAddress, {
      service: 'web',
      to,
      keys: { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) },
    });
  await register('https://web.push.apple.com/abc');
  for (const to of [
    'https://example.test/abc',
    'http://fcm.googleapis.com/abc',
    'https://fcm.googleapis.com.example.test/abc',
    'https://fcm.googleapis.com@example.test/abc',
    'https://example.test/.push.apple.com/abc',
  ]) {
    assert.equal((await refusalOf(register(to))).message.key, 'notifications.unknownService');
  }
});
