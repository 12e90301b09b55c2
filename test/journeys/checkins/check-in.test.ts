import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { plainImage } from '../../harness/media.ts';
import { coachAndClient } from '../../harness/people.ts';
import {
  button,
  choose,
  field,
  goOffline,
  goOnline,
  goToTab,
  group,
  text,
} from '../../harness/steps.ts';
import { chooseFromLibrary } from '../progress/steps.ts';

test('a coach builds a check-in, the client answers it offline, and the coach replies', async ({
  open,
  server,
}) => {
  const people = await coachAndClient(server);
  const coach = await open(people.coach);
  await goToTab(coach, 'Library', 'Check-ins');
  await button(coach, /^Weekly check-in/).click();
  await button(coach, 'Remove Question 1').click();
  await expect(field(coach, 'Question 1')).toHaveValue('How did you sleep?');
  await button(coach, 'Undo').click();
  await expect(field(coach, 'Question 1')).toHaveValue('How was your energy?');
  await button(coach, 'Text').click();
  await field(coach, 'Question 9').fill('How is the hip?');
  await button(coach, 'Assign').click();
  await coach.getByRole('checkbox', { name: /Robin Client/ }).click();
  await button(coach, 'Assign to 1 client').click();
  await expect(text(coach, 'Assigned to 1 client')).toBeVisible();
  await field(coach, 'Question 9').fill('How is the knee?');
  await button(coach, 'Publish to 1 client').click();
  await expect(text(coach, 'Published to 1 client')).toBeVisible();
  await coach.goto('/clients');

  const client = await open(people.client, '/', INSTALLED);
  await button(client, /^Weekly check-in/).click();
  await goOffline(client);
  await choose(client.getByRole('radiogroup', { name: 'How was your energy?' }), '4');
  await field(client, 'How is the knee?').fill('Much better');
  await field(client, 'Weight (kg)').fill('900');
  await button(client, 'Add photo').click();
  await chooseFromLibrary(client, await plainImage().toBuffer());
  await button(client, 'Save').click();
  await expect(button(client, /^Front/)).toBeVisible();
  await client.reload();
  await button(client, 'Send to coach').click();
  await expect(text(client, /^Enter 20 to 400/)).toBeVisible();
  await field(client, 'Weight (kg)').fill('71,5');
  await button(client, 'Send to coach').click();
  await expect(text(client, 'Pending')).toBeVisible();
  await goOnline(client);

  await button(group(coach, 'Robin Client: Check-in to review'), 'Review').click();
  await expect(group(coach, 'How is the knee?')).toContainText('Much better');
  await expect(group(coach, 'Measurements')).toContainText('71.5 kg');
  await expect(group(coach, 'Progress photos').getByRole('img', { name: /^Front/ })).toBeVisible();
  await field(coach, 'Message').fill('Glad to hear it');
  await button(coach, 'Send').click();
  await expect(text(client, 'Glad to hear it')).toBeVisible();
  await button(coach, 'Back').click();
  await expect(group(coach, 'Needs you today')).not.toContainText('Check-in to review');

  await button(client, 'Back').click();
  await goToTab(client, 'Progress');
  await expect(text(client, '71.5 kg').first()).toBeVisible();
});
