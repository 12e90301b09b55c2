import { addDays } from '@coached/domain/time/day';
import { readRows } from '@coached/server/sync/read';
import { expect, test } from '../../harness/browser.ts';
import { coachAndClient } from '../../harness/people.ts';
import { button, choose, field, text } from '../../harness/steps.ts';
import { assignedSince, FOUNDATIONS } from '../../harness/training.ts';
import { chooseFromMenu } from '../workouts/steps.ts';
import { retype } from './steps.ts';

test("a coach gives a day a video, prints, duplicates and archives, then swaps in a client's plan and queues the next from its third week", async ({
  open,
  server,
}) => {
  const { coach, client } = await coachAndClient(server);
  const { program } = await assignedSince(server, coach, client, client.today(), [
    { notes: '<b>Easy</b>' },
  ]);
  const page = await open(coach, `/programs/${program.id}/edit`);
  await chooseFromMenu(page, 'Squats', 'Note, video and day');
  await field(page, 'Or a link to a video').fill('example.test/squats');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('link')).toHaveAttribute('href', 'https://example.test/squats');
  await button(page, 'Done').click();
  await button(page, 'Publish to 1 client').click();
  await expect(text(page, 'Published to 1 client')).toBeVisible();

  await chooseFromMenu(page, 'Own program', 'Print');
  await expect(page.frameLocator('iframe').locator('section')).toContainText(
    '<b>Easy</b>Back squat3 × 5',
  );
  await chooseFromMenu(page, 'Own program', 'Duplicate');
  await chooseFromMenu(page, 'Copy of Own program', 'Archive');
  await expect(text(page, '1 week · Archived')).toBeVisible();

  await page.goto(`/clients/${client.userId}/plan`);
  await chooseFromMenu(page, 'Own program', 'Swap an exercise');
  await button(page.getByRole('dialog'), /^Back squat/).click();
  await retype(page.getByRole('dialog'), 'Search exercises', 'leg press');
  await expect
    .poll(() => readRows(server.services.db, client.scope, 'scheduledWorkouts'))
    .toMatchObject([
      { videoKey: 'https://example.test/squats', items: [{ exerciseId: 'leg-press' }] },
    ]);
  await chooseFromMenu(page, 'Own program', 'Queue the next program');
  await field(page, 'Search programs').fill('Foundations of Strength');
  await button(page, /Foundations of Strength/)
    .first()
    .click();
  await expect(field(page, 'Start date')).toHaveValue(addDays(client.today(), 1));
  await button(page, 'Start from: Week 1').click();
  await choose(page.getByRole('dialog'), 'Week 3');
  await button(page, 'Assign to 1 client').click();
  await expect
    .poll(() => readRows(server.services.db, client.scope, 'enrollments'))
    .toContainEqual(expect.objectContaining({ programId: FOUNDATIONS, firstWeek: 3 }));
});
