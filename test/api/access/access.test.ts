import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validate } from '@coached/domain/contract/validate';
import { features } from '@coached/server/features';
import { apiOf } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import { EVERYONE } from './case.ts';
import { allCases, newCast } from './cast.ts';

const server = await serverForFile();

for (const { route } of features.flatMap(({ handlers = [] }) => handlers)) {
  test(`${route.method} ${route.path} admits only those it should`, async () => {
    const own = allCases.filter((each) => each.route === route);
    assert.notEqual(own.length, 0, 'Every route needs a case in test/api/access/cases');
    for (const { allowed, input, refusedAs, recasts } of own) {
      let cast = await newCast(server);
      for (const caller of EVERYONE) {
        const api = caller === 'nobody' ? apiOf(server) : cast[caller].api;
        const call = api.call(route, await input(cast, caller));
        const denial = caller === 'nobody' ? 'signed-out' : 'no-access';
        const code = allowed.includes(caller) ? refusedAs : denial;
        if (code) assert.equal((await refusalOf(call)).code, code, `as ${caller}`);
        else validate(route.output, await call);
        if (recasts && !code) cast = await newCast(server);
      }
    }
  });
}
