import assert from 'node:assert/strict';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { hasFailed } from '@coached/client/sync/unsent';
import { addDays } from '@coached/domain/time/day';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { until } from '../harness/device.ts';
import { sampleHabit } from '../harness/habits.ts';
import { download, plainImage, upload } from '../harness/media.ts';
import { takePhoto } from '../harness/progress.ts';
import { refusalOf } from '../harness/suite.ts';
import { startFleet } from './fleet.ts';
import { startLoad } from './load.ts';

test('while the media volume is full a photo stays on its device, and goes when there is room', async () => {
  await using fleet = await startFleet({
    NODE_OPTIONS: `--import=${import.meta.resolve('./full-volume.ts')}`,
  });
  await using load = await startLoad(fleet);
  const [{ person, phone }] = load.lifters;
  const { mediaFolder } = fleet.services.settings;
  await writeFile(join(mediaFolder, 'full'), '');

  const key = await takePhoto(phone, person.today());
  await until(phone, () => phone.uploads.waiting().some(hasFailed));
  const refusal = await refusalOf(upload(fleet, person, await plainImage().toBuffer()));
  assert.equal(refusal.code, 'server-full');
  await load.flowing();

  await rm(join(mediaFolder, 'full'));

  await load.converged();
  assert.equal((await sharp(await download(fleet, person, key)).metadata()).width, 600);
  assert.deepEqual(await readdir(join(mediaFolder, 'incoming')), []);
});

test('a full device says so, acknowledges nothing that it could not store, and carries on when there is room', async () => {
  await using fleet = await startFleet();
  await using load = await startLoad(fleet);
  const [{ phone, tablet, person, disk }] = load.lifters;

  await disk.run('pragma max_page_count = 1');
  // More than can fit in the gaps of the pages that it has.
  await tablet.command((command) => {
    for (const back of range(30))
      command.create(person.scope, 'habits', sampleHabit(addDays(person.today(), -back)));
  });
  await until(phone, () => phone.status().contact === 'storageFailed');

  await disk.run('pragma max_page_count = 1000000');

  await load.flowing();
  await load.converged();
  await until(phone, () => phone.rows(person.scope, 'habits').length === 30);
});
