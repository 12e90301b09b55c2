import { expect, type Page } from '@playwright/test';
import { newEmail } from '../../harness/people.ts';
import type { TestServer } from '../../harness/server.ts';
import { button, choose, field, heading } from '../../harness/steps.ts';

/** Gives the browser a fingerprint reader, whose owner accepts or refuses each prompt. */
export async function addAuthenticator(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('WebAuthn.enable');
  const { authenticatorId } = await cdp.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    accept: (isUserVerified: boolean) =>
      cdp.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
  };
}

export async function enterMailedCode(page: Page, server: TestServer, email: string) {
  await field(page, 'Code').fill(await server.mailbox.takeCode(email));
  await button(page, 'Continue').click();
}

interface Newcomer {
  role: 'client' | 'coach';
  name?: string;
  inviteCode?: string;
}

/** From the sign-in screen up to the offer of a passkey. */
export async function verifyNewAddress(
  page: Page,
  server: TestServer,
  { role, inviteCode }: Newcomer,
) {
  const email = newEmail();
  await button(page, 'Create an account').click();
  await field(page, 'E-mail').fill(email);
  await choose(page, `I'm a ${role}`);
  if (inviteCode) await field(page, 'Invite code (optional)').fill(inviteCode);
  await button(page, 'Continue').click();
  await enterMailedCode(page, server, email);
  return email;
}

export async function onboard(page: Page, { role, name = 'Robin Client' }: Newcomer) {
  await field(page, 'Your name').fill(name);
  if (role === 'client') {
    await choose(page, 'Strength');
    await choose(page, 'Beginner');
    await field(page, 'Starting weight (kg)').fill('71,4');
  }
  await button(page, 'Get started').click();
  await expect(heading(page, role === 'client' ? 'Today' : 'Clients')).toBeVisible();
}

export async function signUp(page: Page, server: TestServer, newcomer: Newcomer) {
  const authenticator = await addAuthenticator(page);
  const email = await verifyNewAddress(page, server, newcomer);
  await button(page, 'Create a passkey').click();
  await onboard(page, newcomer);
  return { email, authenticator };
}

export async function signOut(page: Page) {
  await button(page, 'Account and settings').click();
  await button(page, 'Sign out').click();
}

/** As if they had signed in long ago. */
export function forgetProof({ services }: TestServer, { userId }: { userId: string }) {
  return services.db
    .updateTable('sessions')
    .set({ provedAt: null })
    .where('userId', '=', userId)
    .execute();
}
