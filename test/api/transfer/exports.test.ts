import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endCoachLink } from '@coached/domain/coaching/routes';
import { beginLogExport } from '@coached/domain/transfer/routes';
import { profileOf } from '@coached/server/accounts/users';
import { readRows } from '@coached/server/sync/read';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import { savePhoto } from '../../harness/progress.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import {
  exportOf,
  importFile,
  previewFile,
  STRONG_CSV,
  unzip,
  zipOf,
} from '../../harness/transfer.ts';

const server = await serverForFile();
const { db } = server.services;

test("a client's text never becomes a formula, and a coach's link ends with their access", async () => {
  const { coach, client } = await coachAndClient(server);
  await importFile(
    server,
    client,
    STRONG_CSV.replace('Feet flat', '=1+1').replace('Legs', '@Legs'),
    { weightUnit: 'kg' },
  );
  const { path } = await coach.api.call(beginLogExport, { clientId: client.userId });
  const sheet = await (await fetch(server.url + path)).text();
  assert.ok(
    sheet.includes(
      `2024-05-06,18:04,"Chest, back",47,Bench press,,1,warmup,45,12,,,,,"'=1+1\nSlow",Felt fresh`,
    ),
  );
  assert.ok(sheet.includes(`"'@Legs"`));
  await client.api.call(endCoachLink, { clientId: client.userId });
  assert.equal((await fetch(server.url + path)).status, 403);
});

test("an edited export reaches nobody else's rows, files or clients", async () => {
  const { coach, client: other } = await coachAndClient(server);
  const photo = await savePhoto(server, other);
  const person = await newPerson(server, 'client');
  const before = await profileOf(db, other.userId);
  const done = await importFile(
    server,
    person,
    await zipOf({
      ...(await unzip(await exportOf(server, person))),
      'records/client/profiles.json': JSON.stringify([
        { ...before, displayName: 'Changed', pictureKey: photo.storageKey },
      ]),
      'records/client/progress-photos.json': JSON.stringify([
        photo,
        { ...photo, scope: other.scope },
        null,
      ]),
    }),
  );
  assert.equal(done.state, 'done');
  assert.deepEqual(await profileOf(db, other.userId), before);
  assert.partialDeepStrictEqual(await profileOf(db, person.userId), {
    displayName: 'Changed',
    coachId: null,
    threadId: null,
    pictureKey: null,
  });
  assert.deepEqual(await readRows(db, person.scope, 'progressPhotos'), []);
  assert.equal(
    (await refusalOf(coach.api.call(beginLogExport, { clientId: person.userId }))).code,
    'no-access',
  );
});

test('an export with a broken picture changes nothing, and one from a later version says so', async () => {
  const [leaver, person] = [await newPerson(server, 'client'), await newPerson(server, 'client')];
  for (const pose of ['front', 'side'] as const) await savePhoto(server, leaver, { pose });
  const files = await unzip(await exportOf(server, leaver));
  const manifest = JSON.parse(String(files['coached.json']));

  const broken = await importFile(
    server,
    person,
    await zipOf({ ...files, [manifest.media[1].file]: 'no picture' }),
  );
  assert.equal(broken.problem?.key, 'media.notAnImage');
  assert.deepEqual(await readRows(db, person.scope, 'progressPhotos'), []);
  assert.deepEqual(
    await db.selectFrom('mediaFiles').selectAll().where('ownerId', '=', person.userId).execute(),
    [],
  );
  const newer = await previewFile(
    server,
    person,
    await zipOf({ 'coached.json': JSON.stringify({ ...manifest, version: 2 }) }),
  );
  assert.equal(newer.problem?.key, 'transfer.problems.newer');
});
