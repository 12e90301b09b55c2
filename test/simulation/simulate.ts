import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import type { Client } from '@coached/client/client';
import { seededRandom } from '@coached/dev/random';
import { addRole } from '@coached/domain/accounts/routes';
import { entitiesIn } from '@coached/domain/sync/entities';
import { kindOf, type Scope } from '@coached/domain/sync/scope';
import type { Write } from '@coached/domain/sync/write';
import { addMs, DAY_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { readRows } from '@coached/server/sync/read';
import { sortBy, uniq } from 'es-toolkit';
import { newDisk, openDevice } from '../harness/device.ts';
import { coachAndClient, type TestPerson } from '../harness/people.ts';
import type { TestServer } from '../harness/server.ts';
import { assertServerMatchesModel } from './model.ts';
import type { SimulatedFeature, World } from './move.ts';
import { type Send, unreliableNetwork } from './network.ts';

const folder = new URL('features/', import.meta.url);
const features: SimulatedFeature[] = await Promise.all(
  (await readdir(folder))
    .toSorted()
    .map(async (file) => (await import(new URL(file, folder).href)).feature),
);

const STEPS = 200;

async function assertConverged({ server }: World, device: Client, scopes: Scope[]) {
  assert.deepEqual(device.outbox(), [], 'a write was never settled');
  for (const scope of scopes) {
    for (const entity of entitiesIn(kindOf(scope))) {
      await device.loadShelf(scope, entity, '');
      const stored = await readRows(server.services.db, scope, entity);
      assert.deepEqual(
        sortBy(device.rows(scope, entity), ['id']),
        sortBy(stored, ['id']),
        `a device's ${entity} differ from the server's`,
      );
    }
  }
}

/**
 * Runs three real clients against the real server over a bad network, then checks that no saved
 * write was lost or doubled and that all agree. `send` is the wire itself. It gives the writes made.
 */
export async function simulate(
  server: TestServer,
  seed: number,
  send: Send = fetch,
): Promise<Write[]> {
  const random = seededRandom(seed);
  const { coach, client: athlete } = await coachAndClient(server);
  await athlete.api.call(addRole, { role: 'coach' });
  const world = { server, coach, athlete };
  const saved = new Map<string, Write>();
  const accepted = new Map<string, Write>();

  const network = unreliableNetwork(random, async (url, request) => {
    const response = await send(url, request);
    const write = saved.get(
      /writeId\W+([\w-]{36})/.exec(JSON.stringify([url, request.body]))?.[1] ?? '',
    );
    if (write && response.ok && !accepted.has(write.writeId)) {
      accepted.set(write.writeId, { ...write, stamp: (await response.clone().json()).stamp });
    }
    return response;
  });

  async function newPhone(owner: TestPerson) {
    const disk = newDisk();
    const clock = Object.assign(() => addMs(server.clock(), clock.errorMs), { errorMs: 0 });
    const boot = () => openDevice(server, owner, { disk, clock, network });
    const phone = { owner, clock, boot, device: await boot() };
    await phone.device.visit(athlete.scope);
    return phone;
  }
  const phones = [await newPhone(athlete), await newPhone(athlete), await newPhone(coach)];
  for (const feature of features)
    await feature.prepare?.(
      world,
      phones.map(({ device }) => device),
    );

  network.turnBad();
  for (let step = 0; step < STEPS; step += 1) {
    server.clock.advance(random.integer(1, 10) * MINUTE_MS);
    const phone = phones[random.integer(0, 4) % 3];
    const { device, owner } = phone;
    const roll = random.integer(1, 100);
    if (roll <= 55) {
      const move = random.pick(
        features.flatMap((each) => (owner === coach ? each.coachMoves : each.athleteMoves) ?? []),
      );
      await device.command((command) => move?.({ ...world, device, command, random }));
      for (const { write } of device.outbox()) saved.set(write.writeId, write);
    } else if (roll <= 85) await device.sync();
    else if (roll <= 92) await network.deliverOneLate();
    else if (roll <= 96) phone.clock.errorMs = random.integer(-3 * DAY_MS, 3 * DAY_MS);
    else {
      phone.device = await phone.boot();
      await phone.device.visit(athlete.scope);
    }
  }

  await network.mend();
  for (const { device } of [...phones, ...phones]) await device.sync();

  const { db } = server.services;
  const recorded = await db
    .selectFrom('writes')
    .select('id')
    .where('userId', 'in', [athlete.userId, coach.userId])
    .execute();
  assert.deepEqual(
    recorded.map(({ id }) => id).toSorted(),
    [...saved.keys()].toSorted(),
    'a saved write was lost or doubled',
  );
  await assertServerMatchesModel(db, [...accepted.values()]);
  const written = [...saved.values()].map(({ scope }) => scope);
  for (const { device, owner } of phones) {
    const held = written.filter((scope) => device.arrived(scope) !== 'nothing');
    await assertConverged(world, device, uniq([athlete.scope, owner.account, ...held]));
  }
  for (const feature of features) await feature.check?.(world);
  return [...saved.values()];
}
