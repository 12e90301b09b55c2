import { expect, test } from '../../harness/browser.ts';
import { button, field, goOffline, text, untilSynced } from '../../harness/steps.ts';
import { saveLog, squatLog } from '../../harness/training.ts';
import { enrolledClient, finishEarly, logSet, setRow } from './steps.ts';

test('the video really plays', async ({ open, server }) => {
  const page = await open(await enrolledClient({ server }));
  await button(page, 'Start workout').click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test("offline, the cues and last time's numbers stay, and a best is celebrated at once", async ({
  open,
  server,
}) => {
  const client = await enrolledClient({ server });
  await saveLog(client, squatLog('2026-01-05', [[60, 8]]));
  const page = await open(client);
  await untilSynced(page);
  await goOffline(page);
  await button(page, 'Start workout').click();
  await expect(text(page, 'Video unavailable offline')).toBeVisible();
  await expect(text(page, /sit between your heels/)).toBeVisible();
  await expect(setRow(page, 1)).toContainText('60 × 8');

  await logSet(page, 1, { 'Weight (kg)': '65' });
  await finishEarly(page);
  await expect(text(page, 'First personal best')).toBeVisible();
});

test('a workout outlives a reload, and a bad value keeps its message and spoils no other set', async ({
  open,
  server,
}) => {
  const page = await open(await enrolledClient({ server }), '/', { locale: 'de-DE' });
  await button(page, 'Start workout').click();
  await field(setRow(page, 3), 'Reps').fill('10,000');
  await logSet(page, 1, { 'Weight (kg)': '62.5' });
  await page.reload();

  await expect(setRow(page, 1).getByRole('checkbox')).toBeChecked();
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(field(setRow(page, 2), 'Weight (kg)')).toHaveValue('62,5');
  await expect(setRow(page, 3).getByRole('alert')).toContainText('no thousands separator');
});
