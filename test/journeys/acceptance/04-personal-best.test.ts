import { readRows } from '@coached/server/sync/read';
import { expect, test } from '../../harness/browser.ts';
import { button, goToTab, group, text } from '../../harness/steps.ts';
import { saveLog, squatLog } from '../../harness/training.ts';
import { enrolledClient, quickWorkout } from '../workouts/steps.ts';

test('4. Personal best: 65 kg × 5 after 60 kg × 5 is a personal best, and its badge appears once', async ({
  open,
  server,
}) => {
  // Start: the stored best is 60 kg × 5.
  const client = await enrolledClient({ server });
  await saveLog(client, squatLog('2026-01-05', [[60, 5]]));
  const page = await open(client);

  // Action: log 65 kg × 5.
  await quickWorkout(page, '65', '5');

  // Expected: a new best, and its badge once.
  await expect(text(page, 'Synced')).toBeVisible();
  await expect(text(page, /Heaviest · was 60\skg/)).toBeVisible();
  await expect(text(page, 'First personal best')).toHaveCount(1);
  expect(await readRows(server.services.db, client.scope, 'badges')).toMatchObject([
    { type: 'first_pb' },
  ]);

  await button(page, 'Done').click();
  await goToTab(page, 'Progress', 'Personal bests');
  await expect(group(page, 'Back squat')).toContainText('65 kg');
  await goToTab(page, 'Progress', 'Badges');
  await expect(group(page, 'First personal best')).toContainText('Earned');
});
