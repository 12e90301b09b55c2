import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { MEDIA_FOLDER } from '@coached/content/media';
import { endCoachLink } from '@coached/domain/coaching/routes';
import { newKey, thumbnailOf } from '@coached/domain/media/key';
import { MEGABYTE } from '@coached/domain/media/limits';
import { beginDownload, beginUpload } from '@coached/domain/media/routes';
import { createRow, deleteRow } from '@coached/domain/sync/change';
import { DAY_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { sweepMedia } from '@coached/server/media/sweep';
import * as video from 'mediabunny';
import sharp from 'sharp';
import { download, phonePhoto, plainImage, upload } from '../../harness/media.ts';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import { samplePhoto, savePhoto } from '../../harness/progress.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';

const server = await serverForFile({ environment: { MEDIA_MB_PER_ACCOUNT: '600' } });
const statusOf = async (path: string | null, request?: RequestInit) =>
  (await fetch(server.url + path, request)).status;
const codeOf = async (call: Promise<unknown>) => (await refusalOf(call)).code;

test('a photo comes back upright, within 2048 px and with no location, and has a thumbnail', async () => {
  const person = await newPerson(server, 'client');
  const sent = await phonePhoto();
  assert.ok((await sharp(sent).metadata()).exif);
  const key = await upload(server, person, sent);
  for (const [each, size] of [
    [key, [1536, 2048]],
    [thumbnailOf(key), [360, 480]],
  ] as const) {
    const { width, height, exif, orientation } = await sharp(
      await download(server, person, each),
    ).metadata();
    assert.deepEqual([width, height, exif, orientation], [...size, undefined, undefined]);
  }
});

test('a video loses its metadata, keeps its length, and can be read in ranges', async () => {
  const person = await newPerson(server, 'coach');
  const open = (bytes: Buffer) =>
    new video.Input({ source: new video.BufferSource(bytes), formats: video.ALL_FORMATS });
  const input = open(await readFile(join(MEDIA_FOLDER, 'back-squat.mp4')));
  const output = new video.Output({
    format: new video.MovOutputFormat(),
    target: new video.BufferTarget(),
  });
  await (
    await video.Conversion.init({ input, output, tags: { comment: '+51.50-000.12/' } })
  ).execute();
  const sent = Buffer.from(output.target.buffer);
  assert.ok(sent.includes('+51.50-000.12/'));

  const key = await upload(server, person, sent, 'video');
  const stored = await download(server, person, key);
  assert.ok(!stored.includes('+51.50-000.12/'));
  assert.equal(await open(stored).computeDuration(), await open(sent).computeDuration());
  const { path } = await person.api.call(beginDownload, { key });
  const part = await fetch(server.url + path, { headers: { range: 'bytes=100-199' } });
  assert.deepEqual([part.status, part.headers.get('content-type')], [206, 'video/mp4']);
  assert.deepEqual(Buffer.from(await part.arrayBuffer()), stored.subarray(100, 200));
});

test('a signed URL is good for one file, one method and 15 minutes', async () => {
  const person = await newPerson(server, 'client');
  const [{ storageKey: key }, other] = [
    await savePhoto(server, person),
    await savePhoto(server, person),
  ];
  const { path } = await person.api.call(beginDownload, { key });
  assert.equal(await statusOf(path.replace(key, other.storageKey)), 403);
  assert.equal(await statusOf(path.replace(key, thumbnailOf(key))), 403);
  assert.equal(await statusOf(path.replace('expires=', 'expires=9')), 403);
  assert.equal(await statusOf(path.replace(/\?.*/, '')), 403);
  assert.equal(await statusOf(path, { method: 'PUT', body: 'other' }), 403);
  server.clock.advance(14 * MINUTE_MS);
  assert.equal(await statusOf(path), 200);
  server.clock.advance(MINUTE_MS);
  assert.equal(await statusOf(path), 403);
});

test('a file cannot be read until it is whole, nor replaced afterwards', async () => {
  const person = await newPerson(server, 'client');
  const body = await plainImage().toBuffer();
  const file = {
    key: newKey(person.userId, randomUUID()),
    kind: 'image',
    bytes: body.length,
  } as const;
  const { path } = await person.api.call(beginUpload, file);
  assert.equal(await statusOf(path, { method: 'PUT', body: body.subarray(0, 500) }), 400);
  assert.equal(await codeOf(download(server, person, file.key)), 'not-uploaded');
  assert.equal(await statusOf(path, { method: 'PUT', body }), 200);
  assert.equal(await statusOf(path, { method: 'PUT', body }), 403);
  assert.deepEqual(await person.api.call(beginUpload, file), { path: null });
});

test('a file of the wrong type, or past a limit, is refused with the reason', async () => {
  const person = await newPerson(server, 'client');
  const jpeg = await plainImage().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const vast = Buffer.from(jpeg);
  // The frame header now claims 20,000 by 20,000 pixels.
  vast.writeUInt32BE(0x4e204e20, vast.indexOf('ffc0', 0, 'hex') + 5);
  assert.equal(await codeOf(upload(server, person, svg)), 'not-an-image');
  assert.equal(await codeOf(upload(server, person, jpeg.subarray(0, 900))), 'not-an-image');
  assert.equal(await codeOf(upload(server, person, vast)), 'too-many-pixels');
  assert.equal(await codeOf(upload(server, person, jpeg, 'video')), 'not-a-video');
  const clip = await readFile(join(MEDIA_FOLDER, 'back-squat.mp4'));
  assert.equal(
    await codeOf(upload(server, person, clip.subarray(0, clip.length / 2), 'video')),
    'not-a-video',
  );

  const announce = (megabytes: number) =>
    person.api.call(beginUpload, {
      key: newKey(person.userId, randomUUID()),
      kind: 'video',
      bytes: megabytes * MEGABYTE,
    });
  assert.equal(await codeOf(announce(501)), 'too-large');
  const together = await Promise.allSettled([announce(400), announce(400)]);
  assert.deepEqual(
    together.flatMap((each) => (each.status === 'rejected' ? each.reason.problem.code : [])),
    ['account-full'],
  );
});

test('a former coach cannot win a photo back by naming it in a row of their own', async () => {
  const { coach, client } = await coachAndClient(server);
  const { storageKey } = await savePhoto(server, client);
  await client.api.call(endCoachLink, { clientId: client.userId });
  const copy = createRow('progressPhotos', samplePhoto(coach, { storageKey }));
  assert.equal(await codeOf(coach.write(coach.scope, copy)), 'no-access');
  assert.equal(await codeOf(download(server, coach, storageKey)), 'no-access');
});

test('the sweep removes deleted and abandoned files, and no others', async () => {
  const person = await newPerson(server, 'client');
  const [kept, deleted] = [await savePhoto(server, person), await savePhoto(server, person)];
  const abandoned = await upload(server, person, await plainImage().toBuffer());
  async function keysAfter(days: number) {
    server.clock.advance(days * DAY_MS);
    await sweepMedia.run({}, server.services);
    const names = await readdir(join(server.services.settings.mediaFolder, person.userId));
    return new Set(names.map((name) => newKey(person.userId, name)));
  }
  const withThumbnails = (...keys: string[]) => new Set([...keys, ...keys.map(thumbnailOf)]);

  await keysAfter(0);
  await person.write(person.scope, deleteRow('progressPhotos', deleted.id));
  assert.deepEqual(
    await keysAfter(0),
    withThumbnails(kept.storageKey, deleted.storageKey, abandoned),
  );
  assert.deepEqual(await keysAfter(1), withThumbnails(kept.storageKey, abandoned));
  assert.deepEqual(await keysAfter(30), withThumbnails(kept.storageKey));
});
