import { expect, test } from '../../harness/browser.ts';
import { goToTab, text } from '../../harness/steps.ts';
import { signUp } from '../accounts/steps.ts';

test('a new client with no code sees the empty plan, and the invite prompt in Chat', async ({
  open,
  server,
}) => {
  const page = await open(null);

  await signUp(page, server, { role: 'client' });

  await expect(text(page, 'No plan yet — browse programs or ask your coach.')).toBeVisible();
  await goToTab(page, 'Chat');
  await expect(text(page, 'Link a coach with an invite code.')).toBeVisible();
});
