import { addDays, weekdayOf } from '@coached/domain/time/day';
import { readRows } from '@coached/server/sync/read';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { newPerson } from '../../harness/people.ts';
import {
  button,
  choose,
  field,
  goOffline,
  goOnline,
  goToTab,
  group,
  heading,
  text,
  untilSynced,
} from '../../harness/steps.ts';
import { enrolledClient } from '../workouts/steps.ts';

test('the library filters by level and goal, and a second program asks to pause the first', async ({
  open,
  server,
}) => {
  const page = await open(await enrolledClient({ server }), '/train/library');
  await button(page, /^Level/).click();
  await choose(page, 'Beginner');
  await expect(text(page, 'Powerlifting Peak')).toBeHidden();
  await button(page, /^Goal/).click();
  await choose(page, 'Endurance');
  await expect(text(page, 'Home Dumbbells')).toBeHidden();

  await button(page, /First 5K/).click();
  await button(page, 'Start').click();
  await button(page, 'Start program').click();
  await expect(page.getByRole('dialog')).toContainText('Foundations of Strength will be paused');
  await button(page, 'Pause and continue').click();

  await expect(group(page, 'Run and hips')).toBeVisible();
  await goToTab(page, 'Train', 'My plan');
  await expect(group(page, 'Foundations of Strength')).toContainText('Paused');
});

test('the weekdays follow the start date, and others can be picked', async ({ open, server }) => {
  const client = await newPerson(server, 'client');
  const page = await open(client, '/programs/home-dumbbells/start');
  const monday = addDays(client.today(), 8 - weekdayOf(client.today()));
  await field(page, 'Start date').fill(monday);
  await field(page, 'Time of day').fill('07:15');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Mon', 'Thu']);

  await field(page, 'Saturday').click();
  await button(page, 'Start program').click();
  await expect(page.getByRole('alert')).toHaveText('Pick 2 days of the week.');
  await field(page, 'Thursday').press('Space');
  await button(page, 'Start program').click();
  await expect(heading(page, 'Today')).toBeVisible();

  const workouts = await readRows(server.services.db, client.scope, 'scheduledWorkouts');
  expect(new Set(workouts.map(({ date, time }) => `${date && weekdayOf(date)} ${time}`))).toEqual(
    new Set(['1 07:15', '6 07:15']),
  );
});

test('a program pauses offline, and resuming says that it needs a connection', async ({
  open,
  server,
}) => {
  const page = await open(await enrolledClient({ server }), '/train', INSTALLED);
  await untilSynced(page);
  await goOffline(page);
  await button(page, 'Pause').click();
  await button(page.getByRole('dialog'), 'Pause').click();
  await button(page, 'Resume').click();
  await button(page, 'Resume program').click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection');

  await goOnline(page);
  await button(page, 'Resume program').click();
  await expect(group(page, 'Foundations of Strength')).toContainText('Active · 0 of 24 done');
});

test("every screen has an address, and the browser's Back and reload work", async ({
  open,
  server,
}) => {
  const page = await open(await newPerson(server, 'client'));
  await button(page, 'Browse programs').click();
  await field(page, 'Search programs').fill('5k');
  await button(page, /First 5K/).click();
  await expect(page).toHaveURL('/programs/first-5k');
  await page.goBack();
  await expect(page).toHaveURL('/train/library');
  await page.goForward();
  await expect(heading(page, 'First 5K')).toBeVisible();
  await page.reload();
  await button(page, 'Back').click();
  await expect(heading(page, 'Today')).toBeVisible();
});
