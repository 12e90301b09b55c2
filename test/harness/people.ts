import { randomUUID } from 'node:crypto';
import { createApi } from '@coached/client/api';
import { createPerson, link } from '@coached/dev/accounts/demo';
import type { Profile, Role } from '@coached/domain/accounts/profile';
import { accountScope, clientScope, type Scope } from '@coached/domain/sync/scope';
import type { Intent, Write } from '@coached/domain/sync/write';
import { callFor } from '@coached/domain/sync/write-routes';
import { dayIn } from '@coached/domain/time/day';
import { startSession } from '@coached/server/accounts/sessions';
import { emailOf, profileOf } from '@coached/server/accounts/users';
import type { TestServer } from './server.ts';

export type Host = Pick<TestServer, 'url' | 'services'>;
export type TestPerson = Awaited<ReturnType<typeof newPerson>>;

/** A zone in which it is about noon, so that no test runs across midnight. */
export function middayZone(now = new Date().toISOString()) {
  const hoursWest = new Date(now).getUTCHours() - 12;
  return hoursWest === 0 ? 'UTC' : `Etc/GMT${hoursWest > 0 ? '+' : ''}${hoursWest}`;
}

export function newEmail() {
  return `${randomUUID().slice(0, 13)}@example.test`;
}

export function apiOf({ url }: Pick<Host, 'url'>, account?: { userId: string; token?: string }) {
  return createApi({ serverUrl: url, fetch, account });
}

/** Someone who has signed up and been through onboarding. */
export async function newPerson(server: Host, role: Role, answers: Partial<Profile> = {}) {
  const { services } = server;
  const email = newEmail();
  const { timezone = middayZone(services.clock()) } = answers;
  const displayName = role === 'coach' ? 'Casey Coach' : 'Robin Client';
  const userId = await createPerson(services, { email, role, displayName, ...answers, timezone });
  return signedInAs(server, userId);
}

export async function signedInAs(server: Host, userId: string) {
  const { services } = server;
  const email = await emailOf(services.db, userId);
  const { timezone } = await profileOf(services.db, userId);
  const token = await startSession(services, userId);
  const api = apiOf(server, { userId, token });
  return {
    userId,
    email,
    token,
    api,
    scope: clientScope(userId),
    account: accountScope(userId),
    today: () => dayIn(timezone, services.clock()),
    /** Sends one write, as a device would. */
    write(scope: Scope, intent: Intent, envelope: Partial<Write> = {}) {
      const { route, input } = callFor({
        writeId: randomUUID(),
        stamp: services.clock(),
        scope,
        intent,
        ...envelope,
      });
      return api.call(route, input);
    },
  };
}

export async function coachAndClient(server: Host, clientAnswers: Partial<Profile> = {}) {
  const coach = await newPerson(server, 'coach');
  const client = await newPerson(server, 'client', clientAnswers);
  await link(server.services, coach.userId, client.userId);
  return { coach, client };
}
