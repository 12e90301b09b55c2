import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { link } from '@coached/dev/accounts/demo';
import { endCoachLink } from '@coached/domain/coaching/routes';
import { validate } from '@coached/domain/contract/validate';
import { features } from '@coached/server/features';
import { apiOf, coachAndClient, newPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import { type AccessCase, type Cast, EVERYONE } from './case.ts';

const server = await serverForFile();

const folder = new URL('cases/', import.meta.url);
const modules = await Promise.all(
  (await readdir(folder)).map((file) => import(new URL(file, folder).href)),
);
const cases: AccessCase[] = modules.flatMap((each) => each.cases);

async function newCast(): Promise<Cast> {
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

for (const { route } of features.flatMap(({ handlers = [] }) => handlers)) {
  test(`${route.method} ${route.path} admits only those it should`, async () => {
    const own = cases.filter((each) => each.route === route);
    assert.notEqual(own.length, 0, 'Every route needs a case in test/api/access/cases');
    for (const { allowed, input, refusedAs, recasts } of own) {
      let cast = await newCast();
      for (const caller of EVERYONE) {
        const api = caller === 'nobody' ? apiOf(server) : cast[caller].api;
        const call = api.call(route, await input(cast, caller));
        const denial = caller === 'nobody' ? 'signed-out' : 'no-access';
        const code = allowed.includes(caller) ? refusedAs : denial;
        if (code) assert.equal((await refusalOf(call)).code, code, `as ${caller}`);
        else validate(route.output, await call);
        if (recasts && !code) cast = await newCast();
      }
    }
  });
}
