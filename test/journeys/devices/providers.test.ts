import { readRows } from '@coached/server/sync/read';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { newPerson } from '../../harness/people.ts';
import { button, field, goToTab, group, text, untilInstalled } from '../../harness/steps.ts';
import { enroll } from '../../harness/training.ts';

test('a client connects Garmin, sees its steps and run, counts the run, and disconnects', async ({
  open,
  server,
}) => {
  const client = await newPerson(server, 'client');
  await enroll(client);
  const garmin = server.providers.byName.get('garmin');
  const wearer = garmin.named(client.email);
  const date = client.today();
  wearer.days.set(date, {
    date,
    steps: 8412,
    sleepMinutes: 425,
    runs: [{ id: 1, time: '07:30', minutes: 30, meters: 5000, kcal: 300 }],
  });

  // The way back from Garmin leads through the server, and the installed app must let it pass.
  const page = await open(client, '/progress/activity', INSTALLED);
  await untilInstalled(page);
  await button(page, 'Connect a device').click();
  await button(page, 'Connect Garmin').click();
  await expect(text(page, /^Your coach, .* will see them/)).toBeVisible();
  await button(page, 'Agree and continue').click();
  await field(page, 'Account').fill(client.email);
  await page.getByRole('checkbox', { name: /^Invent/ }).uncheck();
  await button(page, 'Allow').click();
  await expect(text(group(page, 'Garmin'), /^Last sync: Today/)).toBeVisible();
  await expect(page).toHaveURL('/settings/devices');

  await button(page, 'Back').click();
  await expect(button(page, /^Sleep 7\sh 5\smin Garmin/)).toBeVisible();
  await button(page, 'Steps 8,412 Garmin').click();
  await expect(page.getByRole('slider', { name: 'Steps' })).toHaveAttribute(
    'aria-valuetext',
    /8,412 steps · Garmin/,
  );

  await goToTab(page, 'Train', 'History');
  await button(page, /^Run Today · 30\smin · 5\skm · Garmin/).click();
  await button(page, 'Count as a planned workout').click();
  await button(page.getByRole('dialog'), 'Squat and bench Today').click();
  await expect(button(page, 'Counts as Squat and bench')).toBeVisible();

  await page.goto('/settings/devices');
  await button(page, 'Disconnect Garmin').click();
  await button(page, 'Disconnect').click();
  await expect(button(page, 'Connect Garmin')).toBeVisible();
  await expect.poll(() => wearer.scopes).toBeNull();
  expect(await readRows(server.services.db, client.scope, 'workoutLogs')).toMatchObject([
    { title: 'Run', scheduledWorkoutId: expect.any(String) },
  ]);
});
