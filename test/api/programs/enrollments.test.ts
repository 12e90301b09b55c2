import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { standingOf } from '@coached/domain/programs/enrollment';
import { assignProgram, resumeEnrollment, startProgram } from '@coached/domain/programs/routes';
import { createRow, deleteRow } from '@coached/domain/sync/change';
import { toDay } from '@coached/domain/time/day';
import { readRows } from '@coached/server/sync/read';
import { coachAndClient, newPerson, type TestPerson } from '../../harness/people.ts';
import { MONDAY_NOON } from '../../harness/server.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import {
  enroll,
  FOUNDATIONS,
  sampleDay,
  sampleProgram,
  saveLog,
  squatLog,
  timetableFor,
} from '../../harness/training.ts';

const server = await serverForFile();
const { db } = server.services;
beforeEach(() => server.clock.set(MONDAY_NOON));

function placing(programId: string, startDate = '2027-03-01') {
  return {
    programId,
    enrollmentId: randomUUID(),
    timetable: timetableFor(programId, toDay(startDate)),
    pauseCurrent: false,
  };
}

async function datesOf(person: TestPerson, enrollmentId: string) {
  const workouts = await readRows(db, person.scope, 'scheduledWorkouts', {
    field: 'enrollmentId',
    anyOf: [enrollmentId],
  });
  return workouts.flatMap(({ date }) => date?.slice(5) ?? []).toSorted();
}

async function standings(person: TestPerson) {
  const workouts = await readRows(db, person.scope, 'scheduledWorkouts');
  const enrollments = await readRows(db, person.scope, 'enrollments');
  return Object.fromEntries(
    enrollments.map((each) => [each.programId, standingOf(each, workouts, person.today())]),
  );
}

async function ownProgram(coach: TestPerson, items = sampleDay('').items) {
  const program = sampleProgram();
  await coach.write(coach.account, createRow('programs', program));
  await coach.write(coach.account, createRow('programDays', sampleDay(program.id, { items })));
  return {
    ...placing(program.id),
    timetable: { startDate: coach.today(), weekdays: [1], time: '07:30' },
  };
}

test('a repeated request starts a program only once', async () => {
  const client = await newPerson(server, 'client');
  const input = placing(FOUNDATIONS);
  await client.api.call(startProgram, input);
  await client.api.call(startProgram, input);
  assert.equal((await readRows(db, client.scope, 'scheduledWorkouts')).length, 24);
  assert.deepEqual((await datesOf(client, input.enrollmentId)).slice(0, 4), [
    '03-01',
    '03-03',
    '03-05',
    '03-08',
  ]);
});

test('starting a second program asks first, and changes nothing until told to pause', async () => {
  const client = await newPerson(server, 'client');
  await enroll(client);
  assert.equal(
    (await refusalOf(client.api.call(startProgram, placing('first-5k')))).code,
    'plan-in-the-way',
  );
  assert.deepEqual(await standings(client), { [FOUNDATIONS]: 'active' });
  await enroll(client, 'first-5k');
  assert.deepEqual(await standings(client), { [FOUNDATIONS]: 'paused', 'first-5k': 'active' });
});

test('programs started at the same instant leave one active', async () => {
  const client = await newPerson(server, 'client');
  await Promise.all([FOUNDATIONS, 'first-5k', 'upper-lower'].map((id) => enroll(client, id)));
  assert.deepEqual(Object.values(await standings(client)).toSorted(), [
    'active',
    'paused',
    'paused',
  ]);
});

test('with a later start date, the current program runs until then', async () => {
  const { coach, client } = await coachAndClient(server);
  const current = await enroll(client);
  await coach.api.call(assignProgram, {
    ...placing('first-5k', '2027-03-08'),
    clientIds: [client.userId],
    pauseCurrent: true,
  });
  assert.deepEqual(await datesOf(client, current), ['03-01', '03-03', '03-05']);
  assert.deepEqual(await standings(client), { [FOUNDATIONS]: 'active', 'first-5k': 'upcoming' });
  server.clock.set('2027-03-08T00:00:00Z');
  assert.deepEqual(await standings(client), { [FOUNDATIONS]: 'paused', 'first-5k': 'active' });
});

test('pausing keeps what was missed or done, and resuming lays the rest out again', async () => {
  const client = await newPerson(server, 'client');
  const enrollmentId = await enroll(client);
  server.clock.set('2027-03-03T20:00:00Z');
  await saveLog(
    client,
    squatLog(server.clock(), [[60, 5]], {
      scheduledWorkoutId: `${enrollmentId}:${FOUNDATIONS}-w1-d3`,
    }),
  );
  await client.write(client.scope, {
    kind: 'action',
    action: 'pauseEnrollment',
    input: { enrollmentId, from: client.today() },
  });
  assert.deepEqual(await datesOf(client, enrollmentId), ['03-01', '03-03']);

  const timetable = { startDate: toDay('2027-03-16'), weekdays: [1, 3, 5], time: '18:00' };
  await client.api.call(resumeEnrollment, {
    clientId: client.userId,
    enrollmentId,
    timetable,
    pauseCurrent: false,
  });
  const dates = await datesOf(client, enrollmentId);
  assert.deepEqual(dates.slice(0, 5), ['03-01', '03-03', '03-17', '03-19', '03-22']);
  assert.equal(dates.length, 24);
});

test("a plan cannot start on a day that is over in the client's zone", async () => {
  const { coach, client } = await coachAndClient(server, { timezone: 'Pacific/Auckland' });
  const call = coach.api.call(assignProgram, {
    ...placing(FOUNDATIONS),
    clientIds: [client.userId],
  });
  assert.equal((await refusalOf(call)).code, 'starts-in-past');
});

test('an assigned plan, with its exercises, outlives the program', async () => {
  const { coach, client } = await coachAndClient(server);
  const input = await ownProgram(coach);
  await coach.api.call(assignProgram, { ...input, clientIds: [client.userId] });
  await coach.write(coach.account, deleteRow('programs', input.programId));
  assert.deepEqual(await readRows(db, coach.account, 'programDays'), []);
  assert.partialDeepStrictEqual(await readRows(db, client.scope, 'scheduledWorkouts'), [
    { title: 'Squats', time: '07:30' },
  ]);
  assert.partialDeepStrictEqual(await readRows(db, client.scope, 'exercises'), [
    { name: 'Back squat' },
  ]);
});

test("nobody can start another coach's program, nor assign an empty one", async () => {
  const { coach, client } = await coachAndClient(server);
  assert.equal(
    (await refusalOf(client.api.call(startProgram, await ownProgram(coach)))).code,
    'no-access',
  );
  const empty = { ...(await ownProgram(coach, [])), clientIds: [client.userId] };
  assert.equal((await refusalOf(coach.api.call(assignProgram, empty))).code, 'empty-program');
});

test('assigning to a list with a stranger in it assigns to nobody', async () => {
  const { coach, client } = await coachAndClient(server);
  const clientIds = [client.userId, (await newPerson(server, 'client')).userId];
  assert.equal(
    (await refusalOf(coach.api.call(assignProgram, { ...placing(FOUNDATIONS), clientIds }))).status,
    403,
  );
  assert.deepEqual(await standings(client), {});
});
