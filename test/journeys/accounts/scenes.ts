import { createInvite } from '@coached/domain/coaching/routes';
import { newEmail, newPerson } from '../../harness/people.ts';
import { button, field } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';
import { verifyNewAddress } from './steps.ts';

export const scenes: Record<string, Scene> = {
  'sign-in': { as: 'nobody', path: '/', shows: 'Sign in with a passkey' },
  'sign-in-failing': {
    as: 'nobody',
    path: '/',
    async act(page) {
      await page.context().setOffline(true);
      await button(page, 'Sign in with a passkey').click();
    },
    shows: "Can't sign in right now",
  },
  'sign-up': {
    as: 'nobody',
    path: '/',
    async act(page, { server }) {
      const { code } = await (await newPerson(server, 'coach')).api.call(createInvite, {});
      await page.goto(`/join/${code}`);
    },
    shows: /will be your coach/,
  },
  'wrong-code': {
    as: 'nobody',
    path: '/',
    async act(page) {
      await field(page, 'E-mail').fill(newEmail());
      await button(page, 'E-mail me a code').click();
      await field(page, 'Code').fill('123');
      await button(page, 'Continue').click();
    },
    shows: 'Enter the 6 digits from the e-mail.',
  },
  passkey: {
    as: 'nobody',
    path: '/',
    act: (page, { server }) => verifyNewAddress(page, server, { role: 'coach' }),
    shows: 'Create a passkey',
  },
  onboarding: {
    as: ({ server }) => newPerson(server, 'client', { onboarded: false }),
    path: '/',
    shows: 'About you',
  },
};
