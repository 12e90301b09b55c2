import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import type { Api } from '@coached/client/api';
import { statusOf } from '@coached/client/sync/failures';
import { acceptInvite } from '@coached/domain/coaching/routes';
import { isRefusal, tooManyRequests } from '@coached/domain/contract/problem';
import type { Route } from '@coached/domain/contract/route';
import { setPushAddress } from '@coached/domain/notifications/routes';
import { catalogueOf } from '@coached/server/database/catalogue';
import { query } from '@coached/server/database/query';
import { features } from '@coached/server/features';
import { attemptAsync, flattenObject, pick, snakeCase, uniq, uniqBy } from 'es-toolkit';
import { type AccessCase, SIGNED_IN } from '../api/access/case.ts';
import { allCases, newCast } from '../api/access/cast.ts';
import { eventually } from '../harness/providers.ts';
import { serverForFile } from '../harness/suite.ts';

const server = await serverForFile({ environment: { CALLS_PER_MINUTE: '1000000' } });
const { db } = server.services;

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
/** What holds a UUID, or is an invite's code. */
const ID = /[\da-f]{8}-[\da-f]{4}-|^[A-Z\d]{8}$/;

/** Every copy of a value in which one part has been replaced. */
function* spoiled(value: object, replacementsFor: (part: unknown) => unknown[]): Generator<object> {
  for (const [key, part] of Object.entries(Array.isArray(value) ? value.slice(0, 1) : value)) {
    const deeper = typeof part === 'object' && part !== null ? spoiled(part, replacementsFor) : [];
    for (const bad of [...replacementsFor(part), ...deeper])
      yield Object.assign(structuredClone(value), { [key]: bad });
  }
}

const THEIR_SCOPES = `select id from scopes where owner_id = any($1) union select 'thread:' || id from coach_links where client_id = any($1)`;
const THEIR_ROWS = [...catalogueOf(features)]
  .flatMap(([table, { holder }]) => {
    if (holder === 'nobody' || 'email' in holder) return [];
    const isTheirs =
      'user' in holder
        ? `array[${holder.user.map(snakeCase).join()}] && $1::uuid[]`
        : `${snakeCase(holder.scope)} in (${THEIR_SCOPES})`;
    return `select '${table}' || held::text as row from ${snakeCase(table)} held where ${isTheirs}`;
  })
  .join(' union all ');

/** Another practice, in which the same call has been made, with every id that this involved. */
async function bystandersOf({ route, allowed: [caller], input }: AccessCase) {
  const cast = await newCast(server);
  const used = await input(cast, caller);
  const output = await cast[caller].api.call(route, used).catch(() => ({}));
  // Some cases can be set up only once.
  const [, unused] = await attemptAsync(async () => input(cast, caller));
  const people = [cast.owner, cast.coach].map(({ userId, scope, account }) => [
    userId,
    scope,
    account,
  ]);
  const values = Object.values(
    flattenObject({ people, used, unused, made: pick(output, ['id', 'code']) }),
  );
  return {
    inputs: [used, unused ?? used],
    ids: uniq(values.filter((value) => typeof value === 'string' && ID.test(value))),
    rows: () => query(db, `${THEIR_ROWS} order by 1`, [SIGNED_IN.map((each) => cast[each].userId)]),
  };
}

const jobsDone = () =>
  eventually(async () =>
    assert.deepEqual(
      await query(
        db,
        'select from graphile_worker.jobs where run_at <= now() and last_error is null',
        [],
      ),
      [],
    ),
  );

async function statusFor(api: Api, route: Route, input: object): Promise<number> {
  const [error] = await attemptAsync(() => api.call(route, input));
  // Half of a surrogate pair cannot even be put in a path.
  if (!error || error instanceof URIError) return 200;
  if (!isRefusal(error, tooManyRequests)) return statusOf(error) ?? 500;
  await db.deleteFrom('rateLimits').execute();
  return statusFor(api, route, input);
}

/** Whoever holds an invite's code may use it up, and whoever holds a device's push token is at that device. */
const BY_SECRET = new Set([acceptInvite, setPushAddress]);

const callable = allCases.filter(({ allowed }) => allowed.length > 0);
for (const accessCase of uniqBy(callable, (each) => each.route)) {
  const {
    route,
    allowed: [caller],
    input,
  } = accessCase;
  test(`no malformed ${route.method} ${route.path} is a server error, or changes another's rows`, async () => {
    const [cast, bystanders] = await Promise.all([newCast(server), bystandersOf(accessCase)]);
    const valid = await input(cast, caller);
    await jobsDone();
    const before = await bystanders.rows();
    const theirIds = (part: unknown) => {
      if (Array.isArray(part)) return part.length === 0 ? bystanders.ids.map((id) => [id]) : [];
      return part === null || typeof part === 'string' ? bystanders.ids : [];
    };
    const failures: string[] = [];
    for (const bad of [
      ...bystanders.inputs,
      ...spoiled(valid, theirIds),
      ...spoiled(valid, () => BAD_VALUES),
    ]) {
      const fresh =
        'writeId' in valid && bad.writeId === valid.writeId
          ? { ...bad, writeId: randomUUID() }
          : bad;
      if ((await statusFor(cast[caller].api, route, fresh)) >= 500)
        failures.push(JSON.stringify(fresh));
    }
    await jobsDone();
    assert.deepEqual(failures.slice(0, 3), []);
    if (!BY_SECRET.has(route)) assert.deepEqual(await bystanders.rows(), before);
  });
}
