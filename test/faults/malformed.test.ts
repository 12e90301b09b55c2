import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isRefusal, serverError } from '@coached/domain/contract/problem';
import { uniqBy } from 'es-toolkit';
import { allCases, newCast } from '../api/access/cast.ts';
import type { TestPerson } from '../harness/people.ts';
import { serverForFile } from '../harness/suite.ts';

const server = await serverForFile();

const BAD_VALUES = [
  undefined,
  null,
  '',
  'a\0b',
  '\uD800',
  'constructor',
  '0000-00-00',
  '2027-02-30',
  '9999-12-31',
  '1000-01-01T00:00:00.000Z',
  -1,
  0.5,
  1e308,
  Number.MAX_SAFE_INTEGER,
  true,
  [],
  [null],
  {},
];

/** Every copy of a value in which one part has been replaced. */
function* spoiled(value: object, replacements: unknown[]): Generator<object> {
  for (const [key, part] of Object.entries(Array.isArray(value) ? value.slice(0, 1) : value)) {
    const deeper = typeof part === 'object' && part !== null ? spoiled(part, replacements) : [];
    for (const bad of [...replacements, ...deeper])
      yield Object.assign(structuredClone(value), { [key]: bad });
  }
}

async function versionsOf({ userId }: TestPerson) {
  return server.services.db
    .selectFrom('scopes')
    .select(['id', 'version'])
    .where('ownerId', '=', userId)
    .orderBy('id')
    .execute();
}

const callable = allCases.filter(({ allowed }) => allowed.length > 0);
for (const {
  route,
  allowed: [caller],
  input,
} of uniqBy(callable, (each) => each.route)) {
  test(`no malformed ${route.method} ${route.path} is a server error, or changes a stranger's rows`, async () => {
    const cast = await newCast(server);
    const valid = await input(cast, caller);
    const before = await versionsOf(cast.stranger);
    const failures: string[] = [];
    for (const bad of spoiled(valid, [...BAD_VALUES, cast.stranger.userId, cast.stranger.scope])) {
      await server.services.db.deleteFrom('rateLimits').execute();
      const fresh =
        'writeId' in valid && bad.writeId === valid.writeId
          ? { ...bad, writeId: randomUUID() }
          : bad;
      await cast[caller].api
        .call(route, fresh)
        .catch(
          (error: unknown) => isRefusal(error, serverError) && failures.push(JSON.stringify(fresh)),
        );
    }
    assert.deepEqual(failures.slice(0, 3), []);
    assert.deepEqual(await versionsOf(cast.stranger), before);
  });
}
