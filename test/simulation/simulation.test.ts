import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ACTION_NAMES } from '@coached/domain/sync/actions';
import { difference } from 'es-toolkit';
import { serverForFile } from '../harness/suite.ts';
import { WRITTEN_ENTITIES } from './model.ts';
import type { Send } from './network.ts';
import { simulate } from './simulate.ts';

const server = await serverForFile();

test('over a bad network, no write of any kind is lost or doubled, and all devices converge', async () => {
  const writes = [];
  for (const seed of [1, 2, 3]) writes.push(...(await simulate(server, seed)));
  const exercised = writes.map(({ intent }) =>
    intent.kind === 'action' ? intent.action : intent.entity,
  );
  assert.deepEqual(
    difference([...WRITTEN_ENTITIES, ...ACTION_NAMES], exercised),
    [],
    'these have no move in test/simulation/features',
  );
});

test('it catches a sync that gives each try of a write a new id', async () => {
  const broken: Send = (url, request) =>
    fetch(url, {
      ...request,
      body:
        typeof request.body === 'string'
          ? request.body.replace(/(?<="writeId":")[\w-]+/, randomUUID())
          : undefined,
    });
  await assert.rejects(simulate(server, 1, broken), /lost or doubled/);
});

test('it catches a feed that leaves deletes out', async () => {
  const broken: Send = async (url, request) => {
    const response = await fetch(url, request);
    if (!url.endsWith('/api/sync')) return response;
    const feed = await response.json();
    for (const page of feed.pages) page.entries = page.entries.filter(({ row }) => row !== null);
    return Response.json(feed);
  };
  await assert.rejects(simulate(server, 1, broken), /differ from the server's/);
});
