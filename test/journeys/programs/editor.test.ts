import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MEDIA_FOLDER } from '@coached/content/media';
import { link } from '@coached/dev/accounts/demo';
import { inProgramOrder } from '@coached/domain/programs/program';
import { addDays } from '@coached/domain/time/day';
import { readRows } from '@coached/server/sync/read';
import { range } from 'es-toolkit';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { DESKTOP, PHONE } from '../../harness/chromium.ts';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import {
  button,
  choose,
  field,
  goOffline,
  goOnline,
  goToTab,
  group,
  pickFile,
  text,
} from '../../harness/steps.ts';
import { assignDay, assignedSince } from '../../harness/training.ts';
import { chooseFromMenu } from '../workouts/steps.ts';
import { expectExercises, retype, twoDayProgram, typeLines } from './steps.ts';

test('four weeks of three five-exercise days are built by keyboard and assigned to ten clients in at most 25 clicks', async ({
  open,
  server,
}) => {
  const coach = await newPerson(server, 'coach');
  const clients = await Promise.all(range(10).map(() => newPerson(server, 'client')));
  for (const { userId } of clients) await link(server.services, coach.userId, userId);
  const page = await open(coach, '/', { viewport: DESKTOP });
  await page.evaluate(() => addEventListener('pointerdown', () => performance.mark('click'), true));

  await goToTab(page, 'Library');
  await button(page, 'New program').click();
  await retype(page.getByRole('dialog'), 'Name', 'Base block');
  for (const adding of [
    'Add a workout',
    'Rest: add a workout on day 3',
    'Rest: add a workout on day 5',
  ]) {
    await button(page, adding).click();
    await expect(field(page, 'Add an exercise').last()).toBeFocused();
    await typeLines(page, [
      'squat 4x6 100kg',
      'bench press 5×5 75%',
      'rdl 3x8-10 @RPE8 rest 90s',
      'db row 3x10',
      'plank 3 x 45s',
    ]);
  }
  await expect(group(page, 'Week 1')).toContainText(/Chest\s15/);
  await button(page, 'Copy with progression').click();
  await choose(page, '3');
  await field(page, '+ kg').click();
  await page.keyboard.type('2,5');
  await button(page, 'Copy').click();
  await button(page, 'Assign').click();
  await page.getByRole('switch', { name: 'All my clients' }).click();
  await button(page, 'Assign to 10 clients').click();
  await expect(text(page, 'Assigned to 10 clients')).toBeVisible();

  expect(
    await page.evaluate(() => performance.getEntriesByName('click').length),
  ).toBeLessThanOrEqual(25);
  const workouts = inProgramOrder(
    await readRows(server.services.db, clients[9].scope, 'scheduledWorkouts'),
  );
  expect(workouts.map(({ items }) => items.length)).toEqual(Array(12).fill(5));
  expect(workouts[11].items).toMatchObject([
    { exerciseId: 'back-squat', sets: 4, targetReps: 6, weightKg: 107.5 },
    { exerciseId: 'bench-press', percentOfMax: 75 },
    { exerciseId: 'romanian-deadlift', maxReps: 10, rpe: 8 },
    { targetReps: 10 },
    { exerciseId: 'plank', targetSeconds: 45 },
  ]);
});

test('exercises and days are dragged, in the grid and in the list, and a drag can be undone', async ({
  open,
  server,
}) => {
  const coach = await newPerson(server, 'coach');
  const page = await open(coach, await twoDayProgram(coach), { viewport: DESKTOP });
  const [squats, presses] = [group(page, 'Squats'), group(page, 'Presses')];

  await text(squats, 'Back squat').dragTo(text(presses, 'Bench press'));
  await expectExercises(presses, ['Back squat', 'Bench press']);
  await button(page, 'Undo').click();
  await expectExercises(squats, ['Back squat']);
  await text(squats, 'Day 1').dragTo(button(page, 'Rest: add a workout on day 4'));
  await expect(squats).toContainText('Day 4');

  await page.setViewportSize(PHONE);
  await chooseFromMenu(page, 'Week 1', 'Drag to reorder');
  await button(page, /^Drag Bench press,/).hover();
  await page.mouse.down();
  const { x, y } = await button(page, /^Drag Back squat,/).boundingBox();
  await page.mouse.move(x + 22, y + 30, { steps: 30 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toContainText(/Back squat.*Bench press/);
  await button(page, /^Drag Bench press,/).press('ArrowUp');
  await expect(page.getByRole('dialog')).toContainText(/Bench press.*Back squat/);
  await expect(button(page, /^Drag Bench press,/)).toBeFocused();
  await button(page, 'Close').click();
  await expectExercises(squats, ['Bench press', 'Back squat']);
});

for (const [width, viewport] of Object.entries({ desk: DESKTOP, phone: PHONE })) {
  test(`at ${width} width, a published edit changes tomorrow and leaves yesterday`, async ({
    open,
    server,
  }) => {
    const { coach, client } = await coachAndClient(server);
    const { program } = await assignedSince(server, coach, client, addDays(client.today(), -1), [
      {},
      { day: 3 },
    ]);
    const sets = async () =>
      inProgramOrder(await readRows(server.services.db, client.scope, 'scheduledWorkouts')).map(
        ({ items }) => items[0].sets,
      );
    const page = await open(coach, `/programs/${program.id}/edit`, { viewport });
    await expect(text(page, 'Published to 1 client')).toBeVisible();

    for (const index of range(2))
      await retype(group(page, 'Squats').nth(index), 'Prescription of Back squat', '5x5');
    await expect(text(page, 'Draft')).toBeVisible();
    await expect(field(page, 'Prescription of Back squat').last()).toHaveValue('5×5 rest 90s');
    expect(await sets()).toEqual([3, 3]);
    await button(page, 'Publish to 1 client').click();

    await expect(text(page, 'Published to 1 client')).toBeVisible();
    expect(await sets()).toEqual([3, 5]);
  });
}

test("a day pasted offline outlives a reload, and reaches the coach's other device and no other coach", async ({
  open,
  server,
}) => {
  const coach = await newPerson(server, 'coach');
  const page = await open(coach, await twoDayProgram(coach), INSTALLED);
  await chooseFromMenu(page, 'Squats', 'Paste a workout');
  await goOffline(page);
  await field(page, 'One exercise a line').fill(
    'Exercise\tSets\tReps\nLeg press\t3\t12\nMoon walk\t2\t10\nPlank\t2\tages',
  );
  await expect(page.getByRole('listitem')).toContainText([
    '3 × 12',
    'No exercise matches "Moon walk".',
    'was not understood',
  ]);
  await button(page, 'Add 1 exercise').click();
  await retype(group(page, 'Squats'), 'Prescription of Leg press', '3x12 @8');
  await expect(page.getByRole('alert')).toContainText('Give "8" its unit');

  await page.reload();
  await expectExercises(group(page, 'Squats'), ['Back squat', 'Leg press']);
  await goOnline(page);
  await expectExercises(group(await open(coach, page.url()), 'Squats'), [
    'Back squat',
    'Leg press',
  ]);
  await expect(
    text(await open(await newPerson(server, 'coach'), page.url()), "You don't have access."),
  ).toBeVisible();
});

test("a coach's own exercise, with its video, reaches the client whose day is tailored with it", async ({
  open,
  server,
}) => {
  const { coach, client } = await coachAndClient(server);
  await assignDay(coach, client, {});
  const page = await open(coach, '/programs?section=exercises');
  await button(page, 'New exercise').click();
  await retype(page, 'Name', 'Zebra lift');
  await field(page, 'Cues, one a line').fill('Stand tall');
  const buffer = await readFile(join(MEDIA_FOLDER, 'back-squat.mp4'));
  await Promise.all([
    page.waitForResponse(
      (response) => response.request().method() === 'PUT' && response.url().includes('/media/'),
    ),
    pickFile(page, 'Choose a video', {
      name: 'lift.mp4',
      mimeType: 'video/mp4',
      buffer,
    }),
  ]);
  const howTo = page.url().replace('/edit', '');

  const [{ id }] = await readRows(server.services.db, client.scope, 'scheduledWorkouts');
  await page.goto(`/planned/${id}?clientId=${client.userId}`);
  await chooseFromMenu(page, 'Squats', 'Tailor this day');
  await retype(page.getByRole('dialog'), 'Add an exercise', 'zebra 2x12');
  await button(page, 'Done').click();

  const phone = await open(client);
  await expect(group(phone, 'Squats')).toContainText(/Tailored.*Zebra lift2 × 12/);
  await phone.goto(howTo);
  await expect(text(phone, 'Stand tall')).toBeVisible();
  await expect(phone.locator('video')).toHaveJSProperty('readyState', 4);
});
