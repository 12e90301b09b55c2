import type { Page } from '@playwright/test';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { newPerson } from '../../harness/people.ts';
import { button, choose, field, goToTab, heading, text } from '../../harness/steps.ts';
import { enrolledClient, withVideos } from '../workouts/steps.ts';

async function filterBy(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await choose(page, option);
}

async function expectToPlay(page: Page) {
  const decodedFrames = () =>
    page
      .locator('video')
      .evaluate((video: HTMLVideoElement) =>
        video.currentTime > 0 ? video.getVideoPlaybackQuality().totalVideoFrames : 0,
      );
  await expect.poll(decodedFrames).toBeGreaterThan(10);
}

test('an exercise is found by muscle, equipment and nickname, and its video plays online and then offline', async ({
  open,
  server,
}) => {
  const page = await open(await enrolledClient({ server }), '/', INSTALLED);
  await goToTab(page, 'Train', 'Exercises');
  await filterBy(page, 'Muscle', 'Quads');
  await filterBy(page, 'Equipment', 'Kettlebell');
  await expect(heading(page, '2 exercises')).toBeVisible();
  await field(page, 'Search exercises').fill('Squat (Barbell)');
  await expect(text(page, 'No exercise matches this search.')).toBeVisible();
  await filterBy(page, 'Equipment', 'Any equipment');
  await button(page, /^Back squat/).click();
  await expect(text(page, 'Letting the knees fall inward on the way up.')).toBeVisible();
  await expectToPlay(page);

  await button(page, 'Back').click();
  await withVideos(page);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto('/exercises/back-squat');
  await expectToPlay(page);
});

test('a client is offered programs for their goal and level, and can narrow the rest', async ({
  open,
  server,
}) => {
  const page = await open(
    await newPerson(server, 'client', { goal: 'mobility', level: 'advanced' }),
    '/train/library',
  );
  const programs = button(page, /min a week/);
  await expect(heading(page, 'Recommended for you')).toBeVisible();
  for (const [place, title] of ['Loaded Flow', 'Overhead Ready', 'Towards the Splits'].entries())
    await expect(programs.nth(place)).toContainText(title);

  await filterBy(page, 'Days a week', '6 days a week');
  await expect(programs).toHaveText([/Push, Pull, Legs/, /Morning Mobility/]);
  await filterBy(page, 'Equipment', 'No equipment');
  await programs.click();
  await expect(heading(page, 'Morning Mobility')).toBeVisible();
  await button(page, 'Start').click();
  await button(page, 'Start program').click();
  await button(page, /^(Start workout|Follow along)/)
    .first()
    .click();
  await expect(text(page, 'Cat-cow').first()).toBeVisible();
  await expectToPlay(page);
});

test("a coach's copy of a program is found by its days a week, after a new start too", async ({
  open,
  server,
}) => {
  const page = await open(await newPerson(server, 'coach'), '/programs/hotel-room');
  await button(page, 'Copy and edit').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.goto('/programs');
  await field(page, 'Search programs').fill('hotel');
  await filterBy(page, 'Days a week', '5 days a week');
  await expect(button(page, /Hotel Room/)).toHaveCount(2);
  await filterBy(page, 'Days a week', '2 days a week');
  await button(page, 'Clear filters').click();
  await expect(heading(page, 'Yours')).toBeVisible();

  await page.getByRole('tab', { name: 'Exercises' }).click();
  await button(page, /^Ab wheel rollout/).click();
  await expect(heading(page, 'Ab wheel rollout')).toBeVisible();
});
