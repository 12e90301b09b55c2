import { expect, test } from '../../harness/browser.ts';
import { goToTab, text } from '../../harness/steps.ts';
import { signUp } from '../accounts/steps.ts';

test('1. New client, fresh install: a new client with no code sees the empty plan, and the invite prompt in Chat', async ({
  open,
  server,
}) => {
  // Start: a fresh install with no account.
  const page = await open(null);

  // Action: sign up as a client, with no code.
  await signUp(page, server, { role: 'client' });

  // Expected: the empty plan on Today, and the invite prompt in Chat.
  await expect(text(page, 'No plan yet — browse programs or ask your coach.')).toBeVisible();
  await goToTab(page, 'Chat');
  await expect(text(page, 'Link a coach with an invite code.')).toBeVisible();
});
