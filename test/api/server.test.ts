import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDatabaseIfMissing } from '@coached/dev/databases';
import { catalogueOf } from '@coached/server/database/catalogue';
import { features } from '@coached/server/features';
import { startUpAdvice } from '@coached/server/start-up-advice';
import { camelCase } from 'es-toolkit';
import { reservePort } from '../harness/server.ts';
import { serverForFile } from '../harness/suite.ts';

const server = await serverForFile();

test('every table declares whose rows it holds', async () => {
  const tables = await server.services.db.introspection.getTables();
  const names = tables
    .filter(({ schema, isView }) => schema === 'public' && !isView)
    .map(({ name }) => camelCase(name));
  assert.deepEqual([...catalogueOf(features).keys()].toSorted(), names.toSorted());
});

test('the OpenAPI document describes every route of the contract', async () => {
  const { paths } = (await server.http.inject('/api/openapi.json')).json();
  for (const { route } of features.flatMap(({ handlers = [] }) => handlers)) {
    const operation = paths[route.path.replaceAll(/:(\w+)/g, '{$1}')][route.method.toLowerCase()];
    assert.equal(operation.summary, route.summary);
  }
  const { schema } = paths['/api/sign-in-codes'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['email']);
});

test('whatever goes wrong with a request, the answer is a problem document', async () => {
  const post = (payload: string, type = 'application/json') =>
    ({
      method: 'POST',
      url: '/api/sign-in-codes',
      headers: { 'content-type': type },
      payload,
    }) as const;
  const cases = [
    [post('{"email":"nobody"}'), 400, 'invalid-input'],
    [post('[1]'), 400, 'invalid-input'],
    [post('{'), 400, 'unreadable'],
    [post('{}', 'text/plain'), 415, 'unreadable'],
    [post(' '.repeat(2 ** 20 + 1)), 413, 'too-large'],
    ['/api/nothing-here', 404, 'not-found'],
    ['/api/invites/%E0%A4%A', 400, 'unreadable'],
  ] as const;
  for (const [request, status, code] of cases) {
    const reply = await server.http.inject(request);
    assert.match(String(reply.headers['content-type']), /^application\/problem\+json/);
    assert.partialDeepStrictEqual(reply.json(), { status, code });
  }
  assert.equal(
    (await server.http.inject(cases[0][0])).json().detail,
    'Enter an e-mail address, like name@example.com.',
  );
});

test('an unreachable database and a refused login each get a sentence that says what to do', async () => {
  async function adviceFor(parts: Partial<URL>) {
    const databaseUrl = Object.assign(new URL(server.databaseUrl), parts).href;
    const error = await createDatabaseIfMissing(databaseUrl).catch((reason: unknown) => reason);
    return startUpAdvice(error, { databaseUrl, port: 3000 }) ?? '';
  }
  assert.match(
    await adviceFor({ hostname: 'localhost', port: String(await reservePort()) }),
    /^PostgreSQL did not answer at .*: start it/,
  );
  assert.match(
    await adviceFor({ username: 'nobody' }),
    /^PostgreSQL refused the login "nobody": set DATABASE_URL/,
  );
});
