import { addDays } from '@coached/domain/time/day';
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
import { saveLog, squatLog } from '../../harness/training.ts';
import { expectExercises, retype } from '../programs/steps.ts';
import { chooseFromMenu, enrolledClient, finishEarly, logSet, setRow } from './steps.ts';

test('offline, a workout is built from nothing, saved as a routine, edited and started again', async ({
  open,
  server,
}) => {
  const client = await newPerson(server, 'client');
  const page = await open(client, '/train', INSTALLED);
  await untilSynced(page);
  await goOffline(page);
  await button(page, /^Start an empty workout/).click();
  await button(page, 'Add an exercise').click();
  await page.getByRole('searchbox').fill('back squat');
  await page.keyboard.press('Enter');
  await chooseFromMenu(page, 'Back squat', 'Swap exercise');
  await page.getByRole('searchbox').fill('goblet squat');
  await page.keyboard.press('Enter');
  await chooseFromMenu(page, 'Goblet squat', 'Notes and rest time');
  await field(page, 'Note for this workout').fill('Knee sore');
  await button(page, 'Done').click();
  await logSet(page, 1, { 'Weight (kg)': '24' });

  await button(page, 'Add an exercise').click();
  await page.getByRole('searchbox').fill('Keg toss');
  await button(page, 'Create an exercise').click();
  await button(page, 'Save').click();
  await chooseFromMenu(page, 'Keg toss', 'Notes and rest time');
  await field(page, 'Note for every time').fill('The blue keg');
  await button(page, 'Done').click();
  await logSet(page, 1, { 'Weight (kg)': '15', Reps: '6' });
  await chooseFromMenu(page, 'Keg toss', 'Move up');
  await chooseFromMenu(page, 'Keg toss', 'Remove exercise');
  await button(page, 'Undo').click();
  await chooseFromMenu(page, 'Keg toss', 'Superset with the next');
  await finishEarly(page);
  await expect(group(page, 'Goblet squat')).toContainText(/Superset A2.*Knee sore/);

  await chooseFromMenu(page, 'Workout', 'Save as a routine');
  await field(page, 'Name').fill('Strongman');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved under Train, in My plan')).toBeVisible();
  await button(page, 'Done').press('Enter');
  await goOnline(page);
  await page.goto('/train');
  await button(page, /^Strongman/).click();
  await button(page, 'Edit').click();
  const editor = page.getByRole('dialog');
  await field(editor, 'Name').fill('Yard work');
  await retype(editor, 'Add an exercise', 'plank 2x30s');
  await button(editor, 'Reorder').click();
  await button(editor, /^Drag Plank,/).hover();
  await page.mouse.down();
  const { x, y } = await button(editor, /^Drag Goblet squat,/).boundingBox();
  await page.mouse.move(x + 22, y + 14, { steps: 30 });
  await page.mouse.up();
  await expect(editor).toContainText(/Plank.*Goblet squat/);
  await button(editor, 'Done').click();
  await expectExercises(editor, ['Keg toss', 'Plank', 'Goblet squat']);
  await button(editor, 'Done').click();
  await button(page, /^Yard work/).click();
  await button(page, 'Start workout').click();
  await expect(text(page, 'The blue keg')).toBeVisible();
  await expect(field(setRow(page, 1), 'Weight (kg)')).toHaveValue('15');

  await button(page, 'Add an exercise').click();
  await page.getByRole('searchbox').fill('dips');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Dip')).toBeVisible();
  await logSet(page, 1);
  await finishEarly(page);
  await button(page, 'Keep').click();
  await button(page, 'Done').press('Enter');
  await expect(button(page, /^Yard work Today/)).toBeVisible();
  await expect(button(page, /^Yard work 4 exercises/)).toBeVisible();
  await expect
    .poll(() => readRows(server.services.db, client.scope, 'exercises'))
    .toMatchObject([{ name: 'Keg toss' }]);
});

test('offline, bests follow a log that is corrected, back-dated and deleted', async ({
  open,
  server,
}) => {
  const client = await newPerson(server, 'client');
  await saveLog(client, squatLog(addDays(client.today(), -400), [[60, 5]]));
  const { id } = await saveLog(client, squatLog(addDays(client.today(), -2), [[650, 5]]));
  const page = await open(client, '/train/history', INSTALLED);
  await expect(button(page, /^Squats/)).toHaveCount(2);
  await goOffline(page);
  await page.goto(`/workouts/${id}`);

  await chooseFromMenu(page, 'Squats', 'Correct sets');
  await field(setRow(page, 1), 'Weight (kg)').fill('65');
  await button(page, 'Save').click();
  await button(group(page, 'Back squat'), 'Back squat').click();
  await expect(group(page, 'Estimated max')).toContainText('75.8 kg');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /75\.8/);
  await button(page, 'Back').click();

  await expect(text(page, /Heaviest · was 60/)).toBeVisible();
  await chooseFromMenu(page, 'Squats', 'Change name or date');
  await field(page, 'Date').fill(addDays(client.today(), -500));
  await button(page, 'Save').click();
  await expect(text(page, /Heaviest · was 60/)).toBeHidden();

  await chooseFromMenu(page, 'Squats', 'Delete workout');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.goto('/exercises/back-squat');
  await expect(group(page, 'Heaviest')).toContainText('60 kg');
});

test('offline, a workout is skipped and moved, and the plan takes a holiday and is abandoned', async ({
  open,
  server,
}) => {
  const client = await enrolledClient({ server });
  const page = await open(client, '/', INSTALLED);
  await untilSynced(page);
  await goOffline(page);
  await chooseFromMenu(page, 'Squat and bench', 'Skip workout');
  await expect(text(page, 'Skipped')).toBeVisible();
  await chooseFromMenu(page, 'Squat and bench', "Don't skip it");
  await chooseFromMenu(page, 'Squat and bench', 'Move workout');
  await field(page, 'Date').fill(addDays(client.today(), -1));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Pick today or a later day.');
  await field(page, 'Date').fill(addDays(client.today(), 1));
  await button(page, 'Save').click();
  await expect(text(page, 'Rest day')).toBeVisible();

  await goToTab(page, 'Train');
  await button(page, 'Pause').click();
  await choose(page, 'Until a date');
  await button(page.getByRole('dialog'), 'Pause').click();
  await expect(text(page, /^Paused until/)).toBeVisible();
  await button(page, 'Resume').click();
  await expect(group(page, 'Calendar')).toContainText('Squat and benchToday');

  await chooseFromMenu(page, 'Foundations of Strength', 'Abandon program');
  await button(page, 'Abandon program').click();
  await expect(heading(page, 'Foundations of Strength')).toHaveCount(0);
  await goOnline(page);
  await expect
    .poll(() => readRows(server.services.db, client.scope, 'enrollments'))
    .toMatchObject([{ state: 'abandoned' }]);
});
