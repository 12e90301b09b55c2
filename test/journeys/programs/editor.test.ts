import { expect, test } from '../../harness/browser.ts';
import { newPerson } from '../../harness/people.ts';
import { button, field, goOffline, goOnline, group, text } from '../../harness/steps.ts';

test("edits made offline outlive a reload, reach the coach's other device, and no other coach", async ({
  open,
  server,
}) => {
  const coach = await newPerson(server, 'coach');
  const page = await open(coach, '/programs/home-dumbbells');
  await button(page, 'Copy and edit').click();
  await button(group(page, 'Week 1'), /Full body A/).click();
  await goOffline(page);

  await button(page, 'Remove Glute bridge').click();
  await button(page, 'Move Dumbbell bench press up').click();
  await field(group(page, 'Goblet squat'), 'Load (kg)').pressSequentially('5000');
  await expect(page.getByRole('alert')).toContainText('Enter 0 to 1,000 kg.');
  await field(page, 'Workout name').fill('Push first');
  await page.keyboard.press('Escape');
  const edited =
    /Push firstDumbbell bench press2 × 8Goblet squat2 × 8One-arm dumbbell row2 × 8 each sideLateral/;
  await expect(group(page, 'Week 1')).toContainText(edited);

  await page.reload();
  await expect(group(page, 'Week 1')).toContainText(edited);
  await goOnline(page);
  await expect(group(await open(coach, page.url()), 'Week 1')).toContainText(edited);
  await expect(
    text(await open(await newPerson(server, 'coach'), page.url()), "You don't have access."),
  ).toBeVisible();
});

test('removing a workout can be undone', async ({ open, server }) => {
  const page = await open(await newPerson(server, 'coach'), '/programs/home-dumbbells');
  await button(page, 'Copy and edit').click();
  const workout = button(group(page, 'Week 1'), /Full body A/);
  await workout.click();
  await button(page, 'Remove workout').click();
  await expect(workout).toBeHidden();
  await button(page, 'Undo').click();
  await expect(workout).toContainText('Goblet squat');
});
