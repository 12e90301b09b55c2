import assert from 'node:assert/strict';
import { mkdir, mkdtempDisposable, readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createThrowawayDatabase } from '@coached/dev/databases';
import { DELETED_FOLDER } from '@coached/server/accounts/deletion/deleted';
import { startSession } from '@coached/server/accounts/sessions';
import { findUserId } from '@coached/server/accounts/users';
import { deleteAccount } from '../harness/deletion.ts';
import { until } from '../harness/device.ts';
import { download } from '../harness/media.ts';
import { apiOf, newPerson } from '../harness/people.ts';
import { admin } from '../harness/process.ts';
import { savePhoto, takePhoto } from '../harness/progress.ts';
import { eventually } from '../harness/providers.ts';
import { startServer } from '../harness/server.ts';
import { startFleet } from './fleet.ts';
import { startLoad } from './load.ts';

const newFolder = () => mkdtempDisposable(join(tmpdir(), 'coached-backups-'));

test("after yesterday's backup is restored, live devices sign in and bring back all that they wrote since", async () => {
  await using folder = await newFolder();
  await using fleet = await startFleet();
  await using load = await startLoad(fleet);
  const [{ person, phone, acknowledged, stored }] = load.lifters;
  const leaver = await newPerson(fleet, 'client');
  const early = (await savePhoto(fleet, person)).storageKey;
  await mkdir(join(folder.path, 'coached-2020-01-01T00-00-00-000Z'));
  const { backup } = await admin(fleet, ['backup', folder.path]);
  assert.equal((await readdir(folder.path)).length, 1);

  const late = await takePhoto(phone, person.today());
  await load.flowing();
  const corrected = acknowledged.at(-1);
  await until(phone, () => phone.uploads.waiting().length === 0);
  const photos = () => Promise.all([early, late].map((key) => download(fleet, person, key)));
  const before = await photos();
  await admin(fleet, ['delete', leaver.email]);
  await admin(fleet, ['backup', folder.path]);
  await assert.rejects(admin(fleet, ['restore', backup]), /That database is in use/);

  await fleet.loseEverything();
  await phone.command((command) =>
    command.edit(person.scope, 'workoutLogs', corrected, { note: 'Sore' }),
  );
  await admin(fleet, ['restore', backup]);
  await fleet.spawnBoth();

  assert.equal(await findUserId(fleet.services.db, leaver.email), undefined);
  for (const lifter of load.lifters) {
    for (const device of lifter.devices) {
      await until(device, () => device.status().contact === 'signedOut');
      await device.stop();
    }
    lifter.person.token = await startSession(fleet.services, lifter.person.userId);
    lifter.person.api = apiOf(fleet, lifter.person);
    for (const device of lifter.devices) device.start();
  }
  await load.flowing();
  await load.converged();
  assert.equal((await stored('workoutLogs')).find(({ id }) => id === corrected).note, 'Sore');
  assert.deepEqual(await photos(), before);
});

test('an account deleted after the last backup stays deleted, if the media folder has survived', async () => {
  await using folder = await newFolder();
  await using server = await startServer();
  const [stayer, leaver] = [await newPerson(server, 'client'), await newPerson(server, 'client')];
  const { backup } = await admin(server, ['backup', folder.path]);
  await deleteAccount(server, leaver);
  const marks = join(server.services.settings.mediaFolder, DELETED_FOLDER);
  await eventually(async () => assert.equal((await readdir(marks)).length, 1));

  await using empty = await createThrowawayDatabase();
  await admin(server, ['restore', backup], { databaseUrl: empty.url });

  const accounts = await admin(server, ['accounts'], { databaseUrl: empty.url });
  assert.deepEqual(
    accounts.map(({ email }) => email),
    [stayer.email],
  );
});
