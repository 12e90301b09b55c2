import type { Profile, Role } from '@coached/domain/accounts/profile';
import { manualMeasurement } from '@coached/domain/progress/measurement';
import { createRow, editRow } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import { dayIn } from '@coached/domain/time/day';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { createUser, findUserId, profileOf } from '@coached/server/accounts/users';
import { issueInvite } from '@coached/server/coaching/invites';
import { linkByInvite } from '@coached/server/coaching/links';
import type { Services } from '@coached/server/services';
import { writeScopes } from '@coached/server/sync/writer';
import { v7 as newId } from 'uuid';
import { CLIENTS, COACH, type DemoClient, emailOf } from '../demo/people.ts';
import { at, commit, type Demo, type Member } from '../demo/step.ts';

/** Makes an account that has been through onboarding. */
export async function createPerson(
  services: Services,
  { email, role, ...answers }: { email: string; role: Role; timezone: string } & Partial<Profile>,
): Promise<string> {
  const id = await createUser(services, { email, role, timezone: answers.timezone });
  await commit(services, clientScope(id), [
    editRow('profiles', id, { onboarded: true, ...answers }),
  ]);
  return id;
}

export async function link(services: Services, coachId: string, clientId: string): Promise<void> {
  const { code } = await issueInvite(services.db, coachId, services.clock());
  await writeScopes(services, [clientScope(clientId)], (writer) =>
    linkByInvite(writer, clientId, code),
  );
}

async function join(now: Services, coachId: string, client: DemoClient): Promise<string> {
  const services = at(now, addMs(now.clock(), -client.joinedDaysAgo * DAY_MS));
  const { timezone } = await profileOf(services.db, coachId);
  const { name: displayName, goal, level, units = 'metric', weightKg } = client;
  const answers = { displayName, goal, level, units, timezone };
  const id = await createPerson(services, { email: emailOf(client), role: 'client', ...answers });
  await link(services, coachId, id);
  const weighIn = manualMeasurement(newId(), dayIn(timezone, services.clock()), { weightKg });
  await commit(services, clientScope(id), [createRow('measurements', weighIn)]);
  return id;
}

async function memberOf(services: Services, coachId: string, client: DemoClient): Promise<Member> {
  const { db, clock } = services;
  const id = (await findUserId(db, emailOf(client))) ?? (await join(services, coachId, client));
  const { timezone } = await profileOf(db, id);
  const { createdAt } = await db
    .selectFrom('users')
    .select('createdAt')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...client,
    id,
    timezone,
    joinedOn: dayIn(timezone, createdAt),
    today: dayIn(timezone, clock()),
  };
}

export async function gatherPeople(services: Services, timezone: string): Promise<Demo> {
  const email = emailOf(COACH);
  const coachId =
    (await findUserId(services.db, email)) ??
    (await createPerson(services, {
      email,
      role: 'coach',
      displayName: COACH.name,
      timezone,
    }));
  const members = await Promise.all(CLIENTS.map((client) => memberOf(services, coachId, client)));
  return { services, coachId, members };
}
