import { expect, test } from '../../harness/browser.ts';
import { coachAndClient } from '../../harness/people.ts';
import { button, heading, text } from '../../harness/steps.ts';
import { chooseFromMenu } from '../workouts/steps.ts';

test('when a client ends the link, their coach loses the open page at once', async ({
  open,
  server,
}) => {
  const { coach, client } = await coachAndClient(server);
  const coachPage = await open(coach, `/clients/${client.userId}`);
  await expect(heading(coachPage, 'Robin Client')).toBeVisible();

  const clientPage = await open(client, '/settings');
  await button(clientPage, 'End coaching').click();
  await button(clientPage.getByRole('dialog'), 'End coaching').click();

  await expect(text(clientPage, 'Link a coach')).toBeVisible();
  await expect(text(coachPage, "You don't have access.")).toBeVisible();

  await button(coachPage, 'Go home').click();
  const notice = text(coachPage, 'Coaching has ended with Robin Client');
  await expect(notice).toBeVisible();
  await button(coachPage, 'Dismiss').click();
  await expect(notice).toBeHidden();
});

test('a coach can end the link too', async ({ open, server }) => {
  const { coach } = await coachAndClient(server);
  const page = await open(coach);
  await button(page, /Robin Client/).click();
  await chooseFromMenu(page, 'Robin Client', 'End coaching');
  await button(page.getByRole('dialog'), 'End coaching').click();
  await expect(text(page, 'No clients yet')).toBeVisible();
});
