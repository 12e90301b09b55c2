import assert from 'node:assert/strict';
import { mkdir, mkdtempDisposable, readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createThrowawayDatabase } from '@coached/dev/databases';
import { listThreads } from '@coached/domain/chat/routes';
import { startSession } from '@coached/server/accounts/sessions';
import { findUserId } from '@coached/server/accounts/users';
import type { Settings } from '@coached/server/settings';
import { readRows } from '@coached/server/sync/read';
import { execaNode } from 'execa';
import { newDisk, openDevice } from '../harness/device.ts';
import { download } from '../harness/media.ts';
import { apiOf, newPerson } from '../harness/people.ts';
import { environmentOf } from '../harness/process.ts';
import { savePhoto } from '../harness/progress.ts';
import { startServer } from '../harness/server.ts';
import { refusalOf, serverForFile } from '../harness/suite.ts';
import { squatLog } from '../harness/training.ts';

const server = await serverForFile({ now: undefined });

async function admin(args: string[], elsewhere: Partial<Settings> = {}) {
  const { stdout } = await execaNode(new URL('../../server/src/admin.ts', import.meta.url), args, {
    env: environmentOf({ ...server.services.settings, ...elsewhere }),
  });
  return stdout && JSON.parse(stdout);
}

test('a suspended account is signed out, and cannot sign in until that is lifted', async () => {
  const { api, email, userId } = await newPerson(server, 'client');
  await admin(['suspend', email.toUpperCase()]);
  assert.partialDeepStrictEqual(await admin(['accounts']), [{ email, suspended: true }]);
  assert.equal((await refusalOf(api.call(listThreads, {}))).code, 'signed-out');
  assert.equal((await refusalOf(startSession(server.services, userId))).code, 'suspended');

  await admin(['unsuspend', email]);
  await startSession(server.services, userId);
});

test('a restored backup has its photos, regains later writes from devices, and revives no deleted account', async () => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'coached-backups-'));
  await mkdir(join(folder.path, 'coached-2020-01-01T00-00-00-000Z'));
  const [lifter, leaver] = [await newPerson(server, 'client'), await newPerson(server, 'client')];
  const { storageKey } = await savePhoto(server, lifter);
  const { backup } = await admin(['backup', folder.path]);
  assert.equal((await readdir(folder.path)).length, 1);

  const disk = newDisk();
  const log = squatLog(server.clock(), [[60, 5]]);
  const phone = await openDevice(server, lifter, { disk });
  await phone.command((command) => command.create(lifter.scope, 'workoutLogs', log));
  await phone.sync();
  await admin(['delete', leaver.email]);
  await admin(['backup', folder.path]);

  await assert.rejects(admin(['restore', backup]), /That database is in use/);
  await using empty = await createThrowawayDatabase();
  const storage = { databaseUrl: empty.url, mediaFolder: join(folder.path, 'restored') };
  await admin(['restore', backup], storage);
  await using restored = await startServer({
    beside: storage,
    environment: { MEDIA_FOLDER: storage.mediaFolder },
  });

  assert.equal(await findUserId(restored.services.db, leaver.email), undefined);
  assert.equal((await refusalOf(apiOf(restored, lifter).call(listThreads, {}))).code, 'signed-out');
  const account = { ...lifter, token: await startSession(restored.services, lifter.userId) };
  await (await openDevice(restored, account, { disk })).sync();
  assert.deepEqual(await readRows(restored.services.db, lifter.scope, 'workoutLogs'), [log]);
  assert.deepEqual(
    await download(restored, { ...account, api: apiOf(restored, account) }, storageKey),
    await download(server, lifter, storageKey),
  );
});
