import { commit } from '@coached/dev/demo/step';
import { manualMeasurement } from '@coached/domain/progress/measurement';
import { createRow } from '@coached/domain/sync/change';
import { addDays } from '@coached/domain/time/day';
import { readRows } from '@coached/server/sync/read';
import sharp from 'sharp';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { phonePhoto } from '../../harness/media.ts';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import { savePhoto } from '../../harness/progress.ts';
import {
  button,
  choose,
  field,
  goOffline,
  goOnline,
  group,
  text,
  untilSynced,
} from '../../harness/steps.ts';
import { chooseFromLibrary } from './steps.ts';

test("measurements are added, corrected and deleted offline, in pounds, and beat a device's", async ({
  open,
  server,
}) => {
  const client = await newPerson(server, 'client', { units: 'imperial' });
  await commit(server.services, client.scope, [
    createRow(
      'measurements',
      manualMeasurement('old', addDays(client.today(), -200), { weightKg: 90.718474 }),
    ),
    createRow('measurements', {
      ...manualMeasurement('scale', client.today(), { weightKg: 68.0388555 }),
      source: 'withings',
    }),
  ]);
  const page = await open(client, '/progress', INSTALLED);
  const chart = page.getByRole('slider', { name: 'Weight' });
  const reads = (words: RegExp) => expect(chart).toHaveAttribute('aria-valuetext', words);
  await reads(/150\slb · Withings/);
  await page.getByRole('tab', { name: 'All' }).click();
  await expect(chart).toHaveAttribute('aria-valuemax', '2');
  await chart.hover({ position: { x: 20, y: 50 } });
  await reads(/200\slb · Entered by hand/);
  await goOffline(page);

  await button(page, 'Add').click();
  await field(page, 'Weight (lb)').fill('900');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter 44.1 to 881.8 lb.')).toBeVisible();
  await field(page, 'Weight (lb)').fill('151,5');
  await button(page, 'Save').click();
  await reads(/151.5\slb · Entered by hand/);

  await button(page, /^Today Entered by hand/).click();
  await field(page, 'Waist (in)').fill('32');
  await button(page, 'Save').click();
  await button(page, /^Today Entered by hand · Waist 32\sin/).click();
  await button(page, 'Delete').click();
  await chart.press('ArrowRight');
  await reads(/150\slb · Withings/);
  await button(page, 'Undo').click();
  await reads(/151.5\slb/);
  await goOnline(page);
  await untilSynced(page);
  expect(await readRows(server.services.db, client.scope, 'measurements')).toContainEqual(
    expect.objectContaining({ weightKg: expect.closeTo(68.719, 3), waistCm: 81.28 }),
  );
});

test('a photo added offline is upright with no location, survives a restart, and reaches the coach', async ({
  open,
  server,
}) => {
  const { coach, client } = await coachAndClient(server);
  const then = addDays(client.today(), -90);
  await savePhoto(server, client, { date: then });
  await commit(server.services, client.scope, [
    createRow('measurements', manualMeasurement('then', addDays(then, 2), { weightKg: 80 })),
    createRow('measurements', manualMeasurement('now', client.today(), { weightKg: 76.5 })),
  ]);
  const page = await open(client, '/progress/photos', INSTALLED);
  await expect(page.locator('img')).toHaveCount(1);
  await goOffline(page);
  await button(page, 'Add photo').click();
  await chooseFromLibrary(page, await phonePhoto());
  await button(page, 'Save').click();
  await expect(text(page, 'Pending')).toBeVisible();

  await page.reload();
  await expect(page.locator('img')).toHaveCount(2);
  const queued = await page
    .locator('img')
    .first()
    .evaluate(async ({ src }) => [...(await (await fetch(src)).bytes())]);
  const { width, height, exif } = await sharp(Buffer.from(queued)).metadata();
  expect([width, height, exif]).toEqual([1536, 2048, undefined]);
  await goOnline(page);
  await untilSynced(page);

  const desk = await open(coach, `/clients/${client.userId}/photos`);
  await button(desk, 'Compare').click();
  await expect(desk.getByRole('group').locator('img')).toHaveCount(2);
  await expect(group(desk, 'Time between')).toContainText('90 days');
  await expect(group(desk, 'Weight change')).toContainText('−3.5 kg');

  await button(page, /^Front, /)
    .first()
    .click();
  await button(page, /^Options for Front/).click();
  await button(page, 'Edit').click();
  await choose(page, 'Side');
  await button(page, 'Save').click();
  await button(page, /^Options for Side/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^(Front|Side), /)).toHaveCount(1);
  await expect(text(desk, "This doesn't exist, or was deleted.")).toBeVisible();
});
