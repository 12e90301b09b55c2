import { createInvite } from '@coached/domain/coaching/routes';
import { expect, test } from '../../harness/browser.ts';
import { newPerson } from '../../harness/people.ts';
import { button, field, text } from '../../harness/steps.ts';

test('2. Invite code: a client who enters an invite code appears on the dashboard, and the invite is used', async ({
  open,
  server,
}) => {
  // Start: a coach has a valid, unused invite.
  const coach = await newPerson(server, 'coach');
  const { code } = await coach.api.call(createInvite, {});
  const dashboard = await open(coach);
  await expect(text(dashboard, 'No clients yet')).toBeVisible();
  const client = await open(await newPerson(server, 'client'), '/chat');

  // Action: the client enters the code.
  await button(client, 'Enter an invite code').click();
  await field(client, 'Invite code').fill(code.toLowerCase());
  await expect(text(client, /^Casey Coach will be your coach, and will see/)).toBeVisible();
  await button(client, 'Link coach').click();
  await expect(text(client, 'Say hello to Casey Coach.')).toBeVisible();

  // Expected: the client is on the dashboard, and the invite is used.
  await expect(button(dashboard, /Robin Client/)).toBeVisible();
  await button(dashboard, 'Invite a client').click();
  await expect(text(dashboard, 'Used')).toBeVisible();
});
