import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { DESKTOP } from '../../harness/chromium.ts';
import { button, field, goOffline, goOnline, goToTab, group, text } from '../../harness/steps.ts';
import { signUp } from '../accounts/steps.ts';
import { logSet } from '../workouts/steps.ts';

test('a coach assigns a program, the client trains offline, and the coach sees it', async ({
  open,
  server,
}) => {
  const coach = await open(null, '/', { viewport: DESKTOP });
  await signUp(coach, server, { role: 'coach', name: 'Casey Coach' });

  await goToTab(coach, 'Library');
  await button(coach, 'New program').click();
  await field(coach, 'Name').fill('Starter');
  await button(coach, 'Create').click();
  await button(coach, 'Add a workout').click();
  await field(coach, 'Workout name').fill('Leg day');
  await field(coach, 'Add an exercise').fill('squat 2x5 60kg');
  await coach.keyboard.press('Enter');

  await goToTab(coach, 'Clients');
  await button(coach, 'Invite a client').click();
  await button(coach, 'Create an invite').click();
  const inviteCode = await coach.getByRole('heading', { name: /^[A-Z\d]{8}$/ }).innerText();
  await button(coach, 'Back').click();

  const client = await open(null, '/', INSTALLED);
  await signUp(client, server, { role: 'client', inviteCode });

  const row = button(coach, /Robin Client/);
  await row.click();
  await button(coach, 'Assign').click();
  await button(coach, /Starter/).click();
  await button(coach, 'Assign to 1 client').click();
  await expect(text(coach, 'Assigned to 1 client')).toBeVisible();
  await goToTab(coach, 'Clients');
  await expect(row).toContainText('Starter');
  await expect(row).not.toContainText('%');

  await expect(group(client, 'Leg day')).toContainText('2 × 5 · 60 kg');
  await goOffline(client);
  await client.reload();
  await button(client, 'Start workout').click();
  await logSet(client, 1);
  await logSet(client, 2, { 'Weight (kg)': '62,5' });
  await button(client, 'Finish').click();
  await expect(text(client, 'Pending')).toBeVisible();

  await goOnline(client);
  await expect(text(client, 'Synced')).toBeVisible();
  await expect(row).toContainText(/100\s%.*Today/, { timeout: 2000 });
  await row.click();
  await button(coach, /Leg day/).click();
  await expect(group(coach, 'Back squat')).toContainText('62.5 kg × 5');
});
