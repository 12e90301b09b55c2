import { readRows } from '@coached/server/sync/read';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { button, goOffline, goOnline, text, untilSynced } from '../../harness/steps.ts';
import { enrolledClient, finishEarly, logSet } from '../workouts/steps.ts';

test('3. Offline workout: a workout logged offline is pending, and syncs within a minute of going online', async ({
  open,
  server,
}) => {
  // Start: an enrolled client is offline.
  const client = await enrolledClient({ server });
  const page = await open(client, '/', INSTALLED);
  await untilSynced(page);
  await goOffline(page);

  // Action: log three sets, and finish.
  await button(page, 'Start workout').click();
  await logSet(page, 1, { 'Weight (kg)': '60' });
  await logSet(page, 2);
  await logSet(page, 3);
  await finishEarly(page);

  // Expected: pending, and synced within a minute of going online.
  await expect(text(page, 'Pending')).toBeVisible();
  await goOnline(page);
  await expect(text(page, 'Synced')).toBeVisible({ timeout: 60_000 });
  const set = { weightKg: 60, reps: 8 };
  expect(await readRows(server.services.db, client.scope, 'workoutLogs')).toMatchObject([
    { exercises: [{ sets: [set, set, set] }] },
  ]);
});
