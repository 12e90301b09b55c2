import { link } from '@coached/dev/accounts/demo';
import { inviteCodeIn } from '@coached/domain/coaching/invite';
import { editRow } from '@coached/domain/sync/change';
import { readRows } from '@coached/server/sync/read';
import { range } from 'es-toolkit';
import { expect, test } from '../../harness/browser.ts';
import { DESKTOP, PHONE } from '../../harness/chromium.ts';
import { dailyBreakfast, ownTemplate } from '../../harness/nutrition.ts';
import { coachAndClient, newEmail, newPerson } from '../../harness/people.ts';
import { button, choose, field, goToTab, group, heading, text } from '../../harness/steps.ts';
import { assignDay, saveLog, squatLog } from '../../harness/training.ts';
import { retype } from '../programs/steps.ts';
import { chooseFromMenu } from '../workouts/steps.ts';

test('a program, a meal plan, a habit and an intake that are assigned to an invite are on Today at joining', async ({
  open,
  server,
}) => {
  const author = await newPerson(server, 'coach');
  await ownTemplate(server, author, dailyBreakfast('banana'));
  const coach = await open(author);
  await goToTab(coach, 'Library', 'Habits');
  await button(coach, 'New habit').click();
  await retype(coach, 'Name', 'Drink water');
  await expect(coach.getByRole('dialog')).toBeHidden();
  await field(coach, 'Name').fill('Drink wine');
  await expect(heading(coach, 'Drink wine')).toBeVisible();
  await button(coach, 'Undo').click();
  await expect(field(coach, 'Name')).toHaveValue('Drink water');
  await coach.getByRole('switch').click();
  const stored = () => readRows(server.services.db, author.account, 'habitTemplates');
  await expect.poll(stored).toMatchObject([{ reminderTime: '08:00' }]);
  await author.write(
    author.account,
    editRow('habitTemplates', (await stored())[0].id, { reminderTime: '08:30' }),
  );
  await expect(coach.locator('input[type=time]')).toHaveValue('08:30');
  await button(coach, 'Back').click();
  await expect(button(coach, /^Drink water/)).toContainText('8:30');

  const address = newEmail();
  await goToTab(coach, 'Clients');
  await button(coach, 'Invite a client').click();
  await field(coach, 'Name (optional)').fill('Robin');
  await field(coach, 'E-mail (optional)').fill(`mistyped-${address}`);
  await button(coach, 'Back').click();
  await button(coach, 'Keep editing').click();
  await button(coach, 'Create an invite').click();
  await button(coach, 'Edit name and e-mail').click();
  await field(coach, 'E-mail (optional)').fill(address);
  await button(coach, 'Save').click();
  for (const [kind, name] of [
    ['program', /Foundations of Strength/],
    ['meal plan', /^Plan/],
    ['habit', /^Drink water/],
    ['check-in', /^Intake/],
  ] as const) {
    await button(coach, `Assign a ${kind}`).click();
    if (kind === 'program') await field(coach, 'Search programs').fill('Foundations of Strength');
    await button(coach, name).first().click();
    await button(coach, 'Assign to 1 client').click();
  }
  await expect(button(coach, /^Remove/)).toHaveCount(4);
  await button(coach, 'Send by e-mail').click();
  const code = inviteCodeIn((await server.mailbox.take(address)).text);

  // Someone who has only coached so far becomes a client by accepting.
  const client = await open(await newPerson(server, 'coach'), `/join/${code}`);
  await button(client, 'Link coach').click();
  await expect(text(coach, 'This invite has been used.')).toBeVisible();
  for (const title of ['Squat and bench', 'Banana', 'Drink water', 'Intake'])
    await expect(text(client, title)).toBeVisible();
});

test('a coach works through their clients: needs, order, the week, tags and notes', async ({
  open,
  server,
}) => {
  const { coach, client } = await coachAndClient(server);
  const other = await newPerson(server, 'client', { displayName: 'Alex Other' });
  await link(server.services, coach.userId, other.userId);
  await assignDay(coach, client, {});
  const [{ id: scheduledWorkoutId }] = await readRows(
    server.services.db,
    client.scope,
    'scheduledWorkouts',
  );
  await saveLog(
    client,
    squatLog(
      server.clock(),
      [
        [60, 5],
        [60, 3],
      ],
      { date: client.today(), scheduledWorkoutId, note: 'Knee sore', effort: 5 },
    ),
  );

  const page = await open(coach, '/', { viewport: DESKTOP });
  const need = group(page, 'Alex Other: No plan');
  await button(need, 'Dismiss').click();
  await expect(need).toBeHidden();
  const rows = button(page, /Alex Other|Robin Client/);
  await expect(rows).toContainText(['Alex Other', 'Robin Client']);
  await button(page, 'Sort by Adherence').click();
  await expect(rows).toContainText(['Robin Client', 'Alex Other']);

  await rows.first().click();
  await expect(group(page, 'Squats')).toContainText(/Knee sore.*5 reps60\skg × 5.*60\skg × 3/);
  await expect(page.getByRole('img', { name: 'Short of the plan' })).toHaveCount(2);
  await chooseFromMenu(page, 'Robin Client', 'Tags');
  await field(page, 'New tag').fill('Rehab');
  await button(page, 'Done').click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await field(page, 'New note').fill('Ask about the knee');
  await button(page, 'Add note').click();
  const note = page.getByRole('textbox', { name: /^Note of/ });
  await expect(note).toHaveValue('Ask about the knee');

  await page.keyboard.press('j');
  await expect(heading(page, 'Alex Other')).toBeVisible();
  await expect(note).toBeHidden();
  await page.keyboard.press('k');
  await expect(note).toBeVisible();
  await page.setViewportSize(PHONE);
  await button(page, /^Next client/).click();
  await expect(heading(page, 'Alex Other')).toBeVisible();
  await page.setViewportSize(DESKTOP);

  await goToTab(page, 'Clients');
  await choose(page, 'Rehab');
  await expect(rows).toHaveText([/Robin Client/]);
});

test('the list beside an open client scrolls to them', async ({ open, server }) => {
  const coach = await newPerson(server, 'coach');
  const ids: string[] = [];
  for (const number of range(10, 50)) {
    const { userId } = await newPerson(server, 'client', { displayName: `Client ${number}` });
    await link(server.services, coach.userId, userId);
    ids.push(userId);
  }
  const page = await open(coach, `/clients/${ids.at(-1)}/week`, { viewport: DESKTOP });
  const list = page.getByRole('navigation', { name: 'Clients' });
  await expect(button(list, /Client 49/)).toBeInViewport();
});
