import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { setTags } from '@coached/client/dashboard/tags';
import { loadDemo } from '@coached/dev/demo/demo';
import { commit } from '@coached/dev/demo/step';
import { deleteAccountWithCode } from '@coached/domain/accounts/deletion-routes';
import { bareExercise } from '@coached/domain/exercises/own';
import { newKey } from '@coached/domain/media/key';
import { createRow } from '@coached/domain/sync/change';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { DAY_MS } from '@coached/domain/time/instant';
import { mailCode } from '@coached/server/accounts/codes';
import { profileOf } from '@coached/server/accounts/users';
import { catalogueOf } from '@coached/server/database/catalogue';
import { query } from '@coached/server/database/query';
import { features } from '@coached/server/features';
import { enqueue } from '@coached/server/jobs/job';
import { readRows } from '@coached/server/sync/read';
import { WORKINGS } from '@coached/server/transfer/archive/records';
import { kebabCase, snakeCase } from 'es-toolkit';
import { deleteAccount } from '../../harness/deletion.ts';
import { openDevice } from '../../harness/device.ts';
import { plainImage, upload } from '../../harness/media.ts';
import { newPerson, signedInAs } from '../../harness/people.ts';
import { connectProvider, eventually } from '../../harness/providers.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import { exportOf, unzip } from '../../harness/transfer.ts';

const server = await serverForFile({ withProviders: { timezone: 'UTC' } });
const { services } = server;
const { db } = services;
const demo = await loadDemo(services, 'UTC');

/** Every table and file that holds any of these words. */
async function tracesOf(words: string[]) {
  const traces = (await readdir(services.settings.mediaFolder, { recursive: true })).filter(
    (path) => words.some((word) => path.includes(word)),
  );
  for (const table of [
    ...catalogueOf(features).keys().map(snakeCase),
    'graphile_worker._private_jobs',
  ]) {
    const rows = await query(db, `select from ${table} each where each::text like any($1)`, [
      words.map((word) => `%${word}%`),
    ]);
    if (rows.length > 0) traces.push(table);
  }
  return traces;
}

async function eraseAndSearch(userId: string) {
  const person = await signedInAs(server, userId);
  const words = [userId, person.email];
  await upload(server, person, await plainImage().toBuffer());
  await enqueue(db, mailCode, { email: person.email }, { delayMs: DAY_MS });
  assert.ok((await tracesOf(words)).length > 15);
  await deleteAccount(server, person);
  await eventually(async () => assert.deepEqual(await tracesOf(words), []));
}

test("an export holds every table that has rows of the user's, and no credential", async () => {
  for (const userId of [demo.coachId, demo.members[0].id]) {
    const files = await unzip(await exportOf(server, await signedInAs(server, userId)));
    for (const [table, { holder }] of catalogueOf(features)) {
      if (holder === 'nobody' || 'email' in holder || WORKINGS.has(table)) continue;
      const owner = snakeCase('user' in holder ? holder.user[0] : holder.scope);
      const rows = await query(
        db,
        `select from ${snakeCase(table)} where ${table === 'messages' ? 'id' : owner}::text like $1`,
        [`%${userId}%`],
      );
      const exported = Object.entries(files).flatMap(([name, content]) =>
        name.endsWith(`/${kebabCase(table)}.json`) ? JSON.parse(String(content)) : [],
      );
      assert.equal(exported.length, rows.length, table);
    }
    assert.doesNotMatch(String(files['records/other/sessions.json']), /hash/i);
  }
});

test('a wrong code deletes nothing, and an account that is only unknown wipes no device', async () => {
  const person = await newPerson(server, 'client');
  assert.equal(
    (await refusalOf(person.api.call(deleteAccountWithCode, { code: '000000' }))).code,
    'wrong-code',
  );
  assert.ok(await profileOf(db, person.userId));
  const device = await openDevice(server, { userId: randomUUID(), token: 'old' });
  await device.sync();
  assert.equal(device.status().contact, 'signedOut');
});

test('deleting an account revokes its connections', async () => {
  const person = await newPerson(server, 'client');
  const { wearer } = await connectProvider(server, person, 'fitbit');
  assert.notEqual(wearer.scopes, null);
  await deleteAccount(server, person);
  await eventually(() => assert.equal(wearer.scopes, null));
});

test('no table or file holds anything of a deleted client, and their other device is told', async () => {
  const { id } = demo.members[0];
  const device = await openDevice(server, await signedInAs(server, id));
  const desk = await openDevice(server, await signedInAs(server, demo.coachId));
  const account = accountScope(demo.coachId);
  const tagged = () => desk.rows(account, 'clientTags').filter(({ clientId }) => clientId === id);
  await desk.command(({ create }) =>
    create(account, 'dismissals', { id: desk.newId(), clientId: id, kind: 'missed', mark: '' }),
  );
  await desk.sync();
  // This one is still on the coach's device when the client goes.
  await setTags(desk, id, ['In person', 'Late']);
  assert.equal(tagged().length, 2);

  await eraseAndSearch(id);
  await desk.sync();
  await device.sync();

  assert.deepEqual(
    [tagged(), desk.rows(account, 'dismissals'), await tracesOf([id])],
    [[], [], []],
  );
  assert.equal(device.status().contact, 'accountDeleted');
});

test('nothing is left of a deleted coach, and their clients keep their history, plan and cues', async () => {
  const { id } = demo.members[1];
  const home = clientScope(id);
  const videoKey = newKey(demo.coachId, randomUUID());
  const filmed = bareExercise({
    id: 'sled-drag',
    name: 'Sled drag',
    measure: 'time',
    load: 'weighted',
    cues: ['Stay low'],
    videoKey,
  });
  await commit(services, home, [createRow('exercises', filmed)]);
  const kept = () =>
    Promise.all(
      (['workoutLogs', 'scheduledWorkouts', 'habits', 'mealPlans'] as const).map(
        async (entity) => (await readRows(db, home, entity)).length,
      ),
    );
  const before = await kept();
  const device = await openDevice(server, await signedInAs(server, id));
  await device.sync();

  await eraseAndSearch(demo.coachId);

  await device.sync();
  assert.deepEqual(await kept(), before);
  assert.equal(device.rows(home, 'profiles')[0].coachId, null);
  assert.deepEqual(
    device.rows(home, 'exercises').find((each) => each.id === filmed.id),
    { ...filmed, videoKey: null },
  );
  assert.ok(
    device
      .rows(home, 'enrollments')
      .some((plan) => plan.state === 'active' && plan.assignedBy === null),
  );
  assert.deepEqual(await db.selectFrom('communities').selectAll().execute(), []);
});
