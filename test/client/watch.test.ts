import assert from 'node:assert/strict';
import { glob, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { serveWatch } from '@coached/client/devices/watch';
import { takePost } from '@coached/client/devices/watch-events';
import { watchPlan } from '@coached/client/devices/watch-plan';
import { changeWorkout, runningWorkout, startWorkout } from '@coached/client/workouts/player';
import { createStandInWatchLink } from '@coached/dev/devices/watch/link';
import { mountWatchPanel } from '@coached/dev/devices/watch/panel';
import { mountDevPage } from '@coached/dev/page';
import type { Message } from '@coached/domain/strings/message';
import { createTranslator } from '@coached/domain/strings/translator';
import { createRow } from '@coached/domain/sync/change';
import { WEEKDAYS } from '@coached/domain/time/day';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import { toggleSet } from '@coached/domain/workouts/running/tick';
import { readRows } from '@coached/server/sync/read';
import { round } from 'es-toolkit';
import Fastify from 'fastify';
import { openDevice } from '../harness/device.ts';
import { coachAndClient } from '../harness/people.ts';
import { eventually } from '../harness/providers.ts';
import { MONDAY_NOON } from '../harness/server.ts';
import { serverForFile } from '../harness/suite.ts';
import { assignDay, saveLog, squatLog } from '../harness/training.ts';

const server = await serverForFile();
const { db } = server.services;
const { t } = createTranslator('en');
const say = ({ key, values }: Message) => t(key, values ?? {});

const targets = new URL('../../app/targets/', import.meta.url);
const EXAMPLE = {
  account: '00000000-0000-4000-8000-000000000001',
  habit: '00000000-0000-4000-8000-000000000002',
  key: 'planned-1',
};

/** Someone whose best squat is 60 kg × 5, with a warm-up and two sets to do today, and a habit. */
async function lifter() {
  server.clock.set(MONDAY_NOON);
  const { coach, client } = await coachAndClient(server);
  await saveLog(client, squatLog('2027-02-22', [[60, 5]]));
  const item = {
    id: 'item-1',
    exerciseId: 'back-squat',
    sets: 2,
    warmupSets: 1,
    targetReps: 5,
    weightKg: 60,
    restSeconds: 90,
  };
  await assignDay(coach, client, { items: [item] });
  const schedules = [{ from: client.today(), weekdays: [...WEEKDAYS] }];
  const habit = {
    id: EXAMPLE.habit,
    title: 'Stretch',
    assignedBy: null,
    schedules,
    reminderTime: null,
    goal: null,
  };
  await client.write(client.scope, createRow('habits', habit));

  const phone = await openDevice(server, client);
  await phone.sync();
  const [planned] = phone.rows(client.scope, 'scheduledWorkouts');
  const stored = async (entity) => phone.sync().then(() => readRows(db, client.scope, entity));
  return {
    client,
    phone,
    planned,
    stored,
    todaysLogs: async () =>
      (await stored('workoutLogs')).filter(({ date }) => date === client.today()),
    /** The watch's own tests take the same plan, and make the same post. */
    async example(name: string) {
      const json = await readFile(new URL(`watch-tests/examples/${name}.json`, targets), 'utf8');
      return json.replaceAll(EXAMPLE.account, client.userId).replaceAll(EXAMPLE.key, planned.id);
    },
  };
}

const weightsIn = (log: WorkoutLog) =>
  log.exercises.flatMap(({ sets }) => sets.map(({ weightKg }) => weightKg));

test('the watch is sent the example plan', async () => {
  const { phone, example } = await lifter();
  assert.deepEqual(
    JSON.parse(JSON.stringify(watchPlan(phone, say))),
    JSON.parse(await example('plan')),
  );
});

test('the example post is stored once, and a repeat undoes no correction', async () => {
  const { client, phone, planned, example, stored, todaysLogs } = await lifter();
  await takePost(phone, await example('post'));
  const [log] = await todaysLogs();
  assert.partialDeepStrictEqual(log, {
    source: 'watch',
    scheduledWorkoutId: planned.id,
    startedAt: MONDAY_NOON,
    endedAt: '2027-03-01T12:10:00.000Z',
  });
  assert.deepEqual([weightsIn(log), log.exercises[0].sets[0].kind], [[40, 65, 65, 50], 'warmup']);
  assert.partialDeepStrictEqual(await stored('habitChecks'), [
    { habitId: EXAMPLE.habit, done: true },
  ]);
  assert.partialDeepStrictEqual(await stored('dailyActivities'), [
    { source: 'appleWatch', steps: 8500 },
  ]);

  const exercises = [{ ...log.exercises[0], sets: [{ id: 'item-1:1', weightKg: 62.5, reps: 5 }] }];
  await phone.command((command) =>
    command.edit(client.scope, 'workoutLogs', log.id, { exercises }),
  );
  await takePost(phone, await example('post'));
  assert.deepEqual((await todaysLogs()).map(weightsIn), [[62.5]]);
  assert.equal(watchPlan(phone, say).stored.length, 7);
});

test('sets join the workout running on the phone, where one already ticked stands', async () => {
  const { client, phone, planned, example, todaysLogs } = await lifter();
  await startWorkout(phone, { ...planned, scheduledWorkoutId: planned.id }, client.today());
  await changeWorkout(phone, runningWorkout, (workout) =>
    toggleSet(workout, 'item-1:1', phone.now()),
  );
  await takePost(phone, await example('post'));
  assert.deepEqual((await todaysLogs()).map(weightsIn), [[40, 60, 65, 50]]);
  assert.equal(phone.draft(runningWorkout), undefined);
});

test('sets of an exercise that was swapped on the phone are kept under their own name', async () => {
  const { client, phone, planned, example, todaysLogs } = await lifter();
  const items = [{ ...planned.items[0], exerciseId: 'front-squat' }];
  await startWorkout(phone, { ...planned, items, scheduledWorkoutId: planned.id }, client.today());
  await takePost(phone, await example('post'));
  const [log] = await todaysLogs();
  assert.deepEqual(
    [log.exercises.map(({ name }) => name), weightsIn(log)],
    [['Back squat'], [40, 65, 65, 50]],
  );
});

test('another account’s events, and another version’s, are left on the watch', async () => {
  const { client, phone, example, todaysLogs } = await lifter();
  const post = await example('post');
  await takePost(phone, post.replaceAll(client.userId, EXAMPLE.account));
  await takePost(phone, post.replace('"version": 1', '"version": 2'));
  assert.deepEqual([await todaysLogs(), watchPlan(phone, say).stored], [[], []]);
});

test('a workout logged on the watch face out of reach, and delivered twice, is one log with its bests', async (context) => {
  const { phone, stored, todaysLogs } = await lifter();
  const dev = Fastify({ forceCloseConnections: true });
  mountDevPage(dev, [mountWatchPanel(dev, server.clock)]);
  const url = await dev.listen({ host: '127.0.0.1', port: 0 });
  context.after(serveWatch(phone, createStandInWatchLink(url, 50), say));
  context.after(() => dev.close());

  const face = async () => (await dev.inject('/dev')).body;
  for (const name of [
    'Leave the phone',
    'Start',
    'Log set',
    'More kg',
    'More kg',
    'Log set',
    'Log set',
    'Finish',
    'Return to the phone',
  ]) {
    const [, path] = await eventually(
      async () =>
        new RegExp(`"${name}" formaction="(.+?)"`).exec(await face()) ?? assert.fail(name),
    );
    await dev.inject({ method: 'POST', url: path });
  }
  await eventually(async () => assert.doesNotMatch(await face(), /Saved here/));

  assert.deepEqual((await todaysLogs()).map(weightsIn), [[35, 65, 60]]);
  const bests = (await stored('personalBests')).map(({ kind, value }) => [kind, round(value, 3)]);
  assert.deepEqual(Object.fromEntries(bests), { maxWeight: 65, estOneRepMax: 75.833 });
  assert.deepEqual([bests.length, (await stored('badges')).length], [2, 1]);
});

test('the watch app’s Swift parses', async () => {
  registerDynamicLanguage({ swift });
  const files = await Array.fromAsync(glob('watch/**/*.swift', { cwd: targets }));
  assert.ok(files.includes('watch/CoachedApp.swift'));
  for (const file of files) {
    // The parser makes up for a missing token with an empty one.
    const faults = parse('swift', await readFile(new URL(file, targets), 'utf8'))
      .root()
      .findAll({ rule: { any: [{ kind: 'ERROR' }, { regex: '^$' }] } });
    assert.deepEqual(
      faults.map((fault) => `${file}:${fault.range().start.line + 1}`),
      [],
    );
  }
});
