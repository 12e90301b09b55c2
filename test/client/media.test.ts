import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endCoachLink } from '@coached/domain/coaching/routes';
import { bundledKey } from '@coached/domain/media/bundled';
import { MEGABYTE } from '@coached/domain/media/limits';
import { MINUTE_MS } from '@coached/domain/time/instant';
import { newDisk, openDevice, until } from '../harness/device.ts';
import { newFiles } from '../harness/files.ts';
import { download, plainImage } from '../harness/media.ts';
import { coachAndClient, newPerson } from '../harness/people.ts';
import { savePhoto } from '../harness/progress.ts';
import { serverForFile } from '../harness/suite.ts';

const server = await serverForFile();
const picked = URL.createObjectURL(new Blob([await plainImage().toBuffer()]));
const offline = { fetch: () => Promise.reject(new Error('No network')), isOnline: () => false };

test('a file added offline survives a restart, and goes by itself once online', async (t) => {
  const person = await newPerson(server, 'client');
  const phone = { disk: newDisk(), files: newFiles() };
  const before = await openDevice(server, person, { ...phone, network: offline });
  const key = await before.uploads.add(picked, 'image');
  await before.uploads.send();
  assert.deepEqual(before.uploads.waiting()[0].delivery, { state: 'pending', tries: 0 });
  assert.equal(await before.media.uriOf(key), `device:${key}`);

  const after = await openDevice(server, person, phone);
  t.after(() => after.stop());
  after.start();
  await until(after, () => after.uploads.waiting().length === 0);
  assert.ok((await download(server, person, key)).length > 0);
});

test('an upload whose URL has expired gets a new one', async () => {
  const statuses: number[] = [];
  const files = newFiles(async (url, request) => {
    if (statuses.length === 0) server.clock.advance(16 * MINUTE_MS);
    const response = await fetch(url, request);
    statuses.push(response.status);
    return response;
  });
  const { uploads } = await openDevice(server, await newPerson(server, 'client'), { files });
  await uploads.add(picked, 'image');
  await uploads.send();
  assert.deepEqual([statuses, uploads.waiting()], [[403, 200], []]);
});

test('a failing upload stays queued, and a refused one says why and holds up no other', async () => {
  let isDown = true;
  const files = newFiles(async (url, request) =>
    isDown ? new Response('', { status: 502 }) : fetch(url, request),
  );
  const { uploads } = await openDevice(server, await newPerson(server, 'client'), { files });
  const key = await uploads.add('data:,not a picture', 'image');
  await uploads.add(picked, 'image');
  for (let tries = 0; tries < 3; tries += 1) await uploads.send();
  assert.deepEqual(
    uploads.waiting().map(({ delivery }) => delivery.state),
    ['failed', 'failed'],
  );

  isDown = false;
  await uploads.send();
  assert.equal(uploads.waiting().length, 1);
  assert.partialDeepStrictEqual(uploads.waiting()[0], {
    key,
    delivery: { problem: { code: 'not-an-image' } },
  });
  await uploads.discard(key);
  assert.deepEqual([uploads.waiting(), files.keys().includes(key)], [[], false]);
});

test('kept files stay within their cap, and outlast newer ones in a full cache', async () => {
  const person = await newPerson(server, 'client');
  const real = newFiles();
  const files = {
    ...real,
    download: (key, url) => real.download(key, url).then(() => 60 * MEGABYTE),
  };
  const disk = newDisk();
  const { media } = await openDevice(server, person, { disk, files });
  const [squat, bench, deadlift] = ['back-squat.mp4', 'bench-press.mp4', 'deadlift.mp4'].map(
    bundledKey,
  );
  await media.keepOffline([squat, bundledKey('missing.mp4'), bench, deadlift], 150 * MEGABYTE);
  const photos = [await savePhoto(server, person), await savePhoto(server, person)];
  for (const { storageKey } of photos) await media.uriOf(storageKey);
  assert.deepEqual(files.keys(), [squat, bench, photos[1].storageKey]);

  const later = await openDevice(server, person, { disk, files, network: offline });
  await later.media.keepOffline([squat, bench]);
  for (const key of [squat, bench, photos[1].storageKey])
    assert.equal(await later.media.uriOf(key), `device:${key}`);
});

test("a former coach's device drops the client's photos", async (t) => {
  const { coach, client } = await coachAndClient(server);
  const { storageKey } = await savePhoto(server, client);
  const removed = Promise.withResolvers();
  const device = await openDevice(server, coach, {
    files: { ...newFiles(), remove: async (key) => removed.resolve(key) },
  });
  await device.visit(client.scope);
  assert.equal(await device.media.uriOf(storageKey), `device:${storageKey}`);
  await client.api.call(endCoachLink, { clientId: client.userId });
  t.after(() => device.stop());
  device.start();
  assert.equal(await removed.promise, storageKey);
});
