import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { loadDemo } from '@coached/dev/demo/demo';
import { commit } from '@coached/dev/demo/step';
import { deleteAccountWithCode } from '@coached/domain/accounts/deletion-routes';
import { bareExercise } from '@coached/domain/exercises/own';
import { newKey } from '@coached/domain/media/key';
import { createRow } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import { DAY_MS } from '@coached/domain/time/instant';
import { undoImport } from '@coached/domain/transfer/routes';
import { mailCode } from '@coached/server/accounts/codes';
import { startSession } from '@coached/server/accounts/sessions';
import { emailOf, profileOf } from '@coached/server/accounts/users';
import { catalogueOf } from '@coached/server/database/catalogue';
import { query } from '@coached/server/database/query';
import { features } from '@coached/server/features';
import { enqueue } from '@coached/server/jobs/job';
import { readRows } from '@coached/server/sync/read';
import { WORKINGS } from '@coached/server/transfer/archive/records';
import { kebabCase, mapValues, pickBy, snakeCase } from 'es-toolkit';
import { deleteAccount } from '../../harness/deletion.ts';
import { openDevice } from '../../harness/device.ts';
import { plainImage, upload } from '../../harness/media.ts';
import { apiOf, newPerson } from '../../harness/people.ts';
import { connectProvider, eventually } from '../../harness/providers.ts';
import { startServer } from '../../harness/server.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import { exportOf, importFile, unzip } from '../../harness/transfer.ts';

const server = await serverForFile({ withProviders: { timezone: 'UTC' } });
const { services } = server;
const { db } = services;
const demo = await loadDemo(services, 'UTC');

async function signedIn(userId: string) {
  const token = await startSession(services, userId);
  return { userId, token, email: await emailOf(db, userId), api: apiOf(server, { userId, token }) };
}

/** Every table and file that holds any of these words. */
async function tracesOf(words: string[]) {
  const traces = (await readdir(services.settings.mediaFolder, { recursive: true })).filter(
    (path) => words.some((word) => path.includes(word)),
  );
  for (const table of [
    ...catalogueOf(features).keys().map(snakeCase),
    'graphile_worker._private_jobs',
  ]) {
    // A coach's devices learn that a client's tags are gone from a tombstone, whose key is that client's id.
    const searched = table === 'tombstones' ? 'scope' : 'each::text';
    const rows = await query(db, `select from ${table} each where ${searched} like any($1)`, [
      words.map((word) => `%${word}%`),
    ]);
    if (rows.length > 0) traces.push(table);
  }
  return traces;
}

async function eraseAndSearch(userId: string) {
  const person = await signedIn(userId);
  const words = [userId, person.email];
  await upload(server, person, await plainImage().toBuffer());
  await enqueue(db, mailCode, { email: person.email }, { delayMs: DAY_MS });
  assert.ok((await tracesOf(words)).length > 15);
  await deleteAccount(server, person);
  await eventually(async () => assert.deepEqual(await tracesOf(words), []));
}

/** What a zip holds of the user's own scopes and files, without the ids of people. */
async function contentsOf(zip: Buffer, userId: string) {
  const files = pickBy(
    await unzip(zip),
    (_, name) =>
      /^(media|records\/(account|client))\//.test(name) &&
      !/connections|scheduled-messages|client-|dismissals/.test(name),
  );
  const withoutTies = (key: string, value: unknown) =>
    ['coachId', 'threadId', 'assignedBy'].includes(key) && value !== 'me' ? null : value;
  return mapValues(
    files,
    (content, name) =>
      name.startsWith('media') || JSON.parse(String(content).replaceAll(userId, 'me'), withoutTies),
  );
}

test("an export holds every table that has rows of the user's, and no credential", async () => {
  for (const userId of [demo.coachId, demo.members[0].id]) {
    const files = await unzip(await exportOf(server, await signedIn(userId)));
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

test('an export, imported on another server and exported again, holds the same, and can be undone', async () => {
  await using elsewhere = await startServer({ now: server.clock() });
  for (const userId of [demo.coachId, demo.members[0].id]) {
    const zip = await exportOf(server, await signedIn(userId));
    const arrival = await newPerson(elsewhere, userId === demo.coachId ? 'coach' : 'client');
    const { id, state } = await importFile(elsewhere, arrival, zip);
    assert.equal(state, 'done');
    const held = async () => contentsOf(await exportOf(elsewhere, arrival), arrival.userId);
    const [sent, arrived] = [await contentsOf(zip, userId), await held()];
    assert.deepEqual(Object.keys(arrived), Object.keys(sent));
    for (const name of Object.keys(sent))
      assert.deepEqual({ [name]: arrived[name] }, { [name]: sent[name] });

    await arrival.api.call(undoImport, { id });
    assert.deepEqual(
      Object.keys(await held()).filter((name) => name.startsWith('records')),
      ['records/client/profiles.json'],
    );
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
  const device = await openDevice(server, await signedIn(id));
  await eraseAndSearch(id);
  await device.sync();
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
  const device = await openDevice(server, await signedIn(id));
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
