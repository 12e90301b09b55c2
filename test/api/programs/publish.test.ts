import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { reviseProgram } from '@coached/client/programs/editor';
import type { Prescription } from '@coached/domain/programs/prescription';
import { inProgramOrder } from '@coached/domain/programs/program';
import { assignProgram, publishProgram } from '@coached/domain/programs/routes';
import {
  copyWeek,
  moveDay,
  type Sheet,
  withDays,
  withoutDay,
} from '@coached/domain/programs/sheet';
import type { ActionName } from '@coached/domain/sync/actions';
import { toDay } from '@coached/domain/time/day';
import { MINUTE_MS } from '@coached/domain/time/instant';
import { readRows } from '@coached/server/sync/read';
import { countBy, pick, range, sortBy } from 'es-toolkit';
import { openDevice } from '../../harness/device.ts';
import { coachAndClient } from '../../harness/people.ts';
import { serverForFile } from '../../harness/suite.ts';
import {
  assignedSince,
  FOUNDATIONS,
  sampleDay,
  saveLog,
  squatLog,
  timetableFor,
} from '../../harness/training.ts';

const server = await serverForFile();

/** Mondays and Fridays for three weeks, of which today is the second Monday. */
async function midway() {
  const { coach, client } = await coachAndClient(server);
  const slots = range(1, 4).flatMap((week) =>
    [1, 5].map((day) => ({ id: `w${week}d${day}`, title: `w${week}d${day}`, week, day })),
  );
  const { program, enrollmentId } = await assignedSince(
    server,
    coach,
    client,
    toDay('2027-02-22'),
    slots,
  );
  async function openBuilder() {
    const device = await openDevice(server, coach);
    await device.sync();
    await device.loadShelf(coach.account, 'programDays', '');
    return {
      device,
      revise: (change: (sheet: Sheet) => Sheet) => reviseProgram(device, program.id, change),
    };
  }
  const { device, revise } = await openBuilder();
  async function published() {
    await device.sync();
    await coach.api.call(publishProgram, { programId: program.id });
    return sortBy(await readRows(server.services.db, client.scope, 'scheduledWorkouts'), ['date']);
  }
  const act = (action: ActionName, input: object) =>
    coach.write(client.scope, {
      kind: 'action',
      action,
      input: { from: client.today(), ...input },
    });
  return { client, enrollmentId, device, revise, published, act, openBuilder };
}

function everyDay(fields: Partial<Prescription>) {
  return (sheet: Sheet) => ({
    ...sheet,
    days: sheet.days.map((day) => ({
      ...day,
      items: day.items.map((item) => ({ ...item, ...fields })),
    })),
  });
}

test('publishing leaves past, done and tailored days alone, and keeps a swap', async () => {
  const { client, enrollmentId, revise, published, act } = await midway();
  await saveLog(
    client,
    squatLog(server.clock(), [[60, 5]], { scheduledWorkoutId: `${enrollmentId}:w2d1` }),
  );
  const before = pick(sampleDay('any'), ['title', 'notes', 'items']);
  await act('tailorWorkout', {
    workoutId: `${enrollmentId}:w3d1`,
    before,
    after: { ...before, notes: 'Go easy' },
  });
  await act('swapInPlan', { enrollmentId, swap: { fromId: 'back-squat', toId: 'leg-press' } });

  await revise(everyDay({ sets: 5, weightKg: 80 }));

  assert.deepEqual(
    (await published()).map(
      ({ items: [item] }) => `${item.sets} ${item.exerciseId} ${item.weightKg ?? '-'}`,
    ),
    [
      '3 back-squat -',
      '3 back-squat -',
      '3 back-squat -',
      '5 leg-press -',
      '3 leg-press -',
      '5 leg-press -',
    ],
  );
});

test('days that are added, moved and removed land on the right dates, and never in the past', async () => {
  const { revise, published } = await midway();
  await revise((sheet) =>
    withDays(
      sheet,
      [
        { week: 1, day: 3 },
        { week: 4, day: 1 },
      ].map((slot) => sampleDay(sheet.program.id, { ...slot, title: 'new' })),
    ),
  );
  await revise((sheet) => moveDay(sheet, 'w3d5', { week: 3, day: 6 }));
  await revise((sheet) => moveDay(sheet, 'w2d5', { week: 1, day: 2 }));
  await revise((sheet) => withoutDay(withoutDay(sheet, 'w3d1'), 'w1d1'));

  assert.deepEqual(
    (await published()).map(({ title, date }) => `${title} ${date}`),
    [
      'w1d1 2027-02-22',
      'w1d5 2027-02-26',
      'w2d1 2027-03-01',
      'w2d5 2027-03-05',
      'w3d5 2027-03-13',
      'new 2027-03-15',
    ],
  );
});

test('a week added to a paused plan waits off the calendar with the rest', async () => {
  const { enrollmentId, revise, published, act } = await midway();
  await act('pauseEnrollment', { enrollmentId });
  await revise((sheet) => copyWeek(sheet, 1, { copies: 1, step: {} }, randomUUID));
  assert.deepEqual(
    countBy(await published(), ({ date }) => String(date === null)),
    { false: 2, true: 6 },
  );
});

test('two devices that edit one exercise keep both edits, and an undo takes back only its own', async () => {
  const { device, revise, published, openBuilder } = await midway();
  const other = await openBuilder();
  const takeBack = await revise(everyDay({ rpe: 9 }));
  await revise(everyDay({ sets: 4 }));
  await other.revise(everyDay({ targetReps: 8 }));
  for (const each of [other.device, device]) await each.sync();
  await takeBack?.();

  assert.deepEqual((await published())[5].items, [
    { ...sampleDay('any').items[0], sets: 4, targetReps: 8 },
  ]);
});

test('of two edits to one field of an exercise, the later stands, though it arrives first', async () => {
  const { device, revise, published, openBuilder } = await midway();
  const other = await openBuilder();
  await revise(everyDay({ sets: 4, rpe: 9 }));
  server.clock.advance(MINUTE_MS);
  await other.revise(everyDay({ sets: 6 }));
  for (const each of [other.device, device]) await each.sync();

  assert.partialDeepStrictEqual((await published())[5].items, [{ sets: 6, rpe: 9 }]);
});

test('a program assigned from its third week begins with that week on the start date', async () => {
  const { coach, client } = await coachAndClient(server);
  const timetable = timetableFor(FOUNDATIONS, client.today());
  await coach.api.call(assignProgram, {
    programId: FOUNDATIONS,
    enrollmentId: randomUUID(),
    clientIds: [client.userId],
    firstWeek: 3,
    timetable,
    pauseCurrent: false,
  });
  const [first] = inProgramOrder(
    await readRows(server.services.db, client.scope, 'scheduledWorkouts'),
  );
  assert.partialDeepStrictEqual(first, { week: 3, date: '2027-03-01' });
});
