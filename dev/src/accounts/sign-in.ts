import { notFound, Refusal } from '@coached/domain/contract/problem';
import { signIn } from '@coached/server/accounts/authenticate';
import { findUserId } from '@coached/server/accounts/users';
import type { Server } from '@coached/server/server';
import { CLIENTS, COACH, emailOf } from '../demo/people.ts';
import type { Panel } from '../page.ts';

const DEMO_ACCOUNTS = new Map([
  ['coach', COACH],
  ['client', CLIENTS[0]],
]);

/** A browser gets a cookie and is sent on to the app; a phone asks for a token instead. */
export function mountDemoSignIn({ http, services }: Server): Panel {
  http.get<{ Querystring: { as?: string; transport?: string } }>(
    '/dev/sign-in',
    async (request, reply) => {
      const person = DEMO_ACCOUNTS.get(request.query.as ?? '');
      const userId = person && (await findUserId(services.db, emailOf(person)));
      if (!userId) throw new Refusal(notFound);
      const call = { services, request, reply };
      if (request.query.transport === 'token') return signIn(call, userId, 'token');
      await signIn(call, userId, 'cookie');
      return reply.redirect('/');
    },
  );
  const links = [...DEMO_ACCOUNTS].map(
    ([role, { name }]) =>
      `<li><a href="/dev/sign-in?as=${role}">Sign in as the ${role}</a>, ${name}</li>`,
  );
  return { title: 'Demo accounts', html: () => `<ul>${links.join('')}</ul>` };
}
