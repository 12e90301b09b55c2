import { readdir } from 'node:fs/promises';
import { link } from '@coached/dev/accounts/demo';
import { endCoachLink } from '@coached/domain/coaching/routes';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import type { TestServer } from '../../harness/server.ts';
import type { AccessCase, Cast } from './case.ts';

const folder = new URL('cases/', import.meta.url);
const modules = await Promise.all(
  (await readdir(folder)).map((file) => import(new URL(file, folder).href)),
);

export const allCases: AccessCase[] = modules.flatMap((each) => each.cases);

export async function newCast(server: TestServer): Promise<Cast> {
  const [{ coach: formerCoach, client: owner }, coach, anotherCoach, stranger] = await Promise.all([
    coachAndClient(server),
    newPerson(server, 'coach'),
    newPerson(server, 'coach'),
    newPerson(server, 'client'),
  ]);
  await owner.api.call(endCoachLink, { clientId: owner.userId });
  await link(server.services, coach.userId, owner.userId);
  return { server, owner, coach, formerCoach, anotherCoach, stranger };
}
