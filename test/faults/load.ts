import assert from 'node:assert/strict';
import { StorageFailure } from '@coached/client/storage/failure';
import type { EntityName } from '@coached/domain/sync/entities';
import { addMs, DAY_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { readRows } from '@coached/server/sync/read';
import { delay, isEqual, range, sortBy } from 'es-toolkit';
import { newDisk, openDevice, until } from '../harness/device.ts';
import { newPerson } from '../harness/people.ts';
import { squatLog } from '../harness/training.ts';
import type { Fleet } from './fleet.ts';

const PAUSE_MS = 400;
/** So that a slow machine catches up. */
const MOST_UNSENT = 10;

/** Someone who logs ever heavier squats on a phone at one server, and has a tablet at the other. */
async function startLifter(fleet: Fleet, index: number) {
  const person = await newPerson(fleet, 'client');
  const { scope } = person;
  const disk = newDisk();
  const hostAt = (nth: number) => ({ ...fleet, url: fleet.processes[nth % 2].url });
  const phone = await openDevice(hostAt(index), person, { disk });
  const tablet = await openDevice(hostAt(index + 1), person);
  const devices = [phone, tablet];
  for (const device of devices) await device.sync().then(device.start);

  const since = addMs(fleet.services.clock(), -20 * DAY_MS);
  const acknowledged: string[] = [];
  async function lift() {
    if (phone.outbox().length >= MOST_UNSENT) return;
    const nth = acknowledged.length;
    const log = squatLog(addMs(since, nth * MINUTE_MS), [[(200 + nth) / 10, 1]]);
    try {
      await phone.command((command) => command.create(scope, 'workoutLogs', log));
      acknowledged.push(log.id);
    } catch (error) {
      if (!(error instanceof StorageFailure)) throw error;
    }
  }
  const rest = new AbortController();
  const lifting = (async () => {
    while (!rest.signal.aborted) await Promise.all([lift(), delay(PAUSE_MS)]);
  })();
  const stored = (entity: EntityName) => readRows(fleet.services.db, scope, entity);

  return {
    person,
    phone,
    tablet,
    devices,
    disk,
    acknowledged,
    stored,
    async converged() {
      rest.abort();
      await lifting;
      await until(phone, () => phone.outbox().length + phone.uploads.waiting().length === 0);
      const ids = (await stored('workoutLogs')).map(({ id }) => id);
      assert.deepEqual(ids.toSorted(), acknowledged.toSorted());
      const bests = (await stored('personalBests')).filter(({ kind }) => kind === 'maxWeight');
      assert.equal(bests.length, acknowledged.length - 1);
      for (const entity of ['workoutLogs', 'personalBests'] as const) {
        const rows = sortBy(await stored(entity), ['id']);
        for (const device of devices)
          await until(device, () => isEqual(sortBy(device.rows(scope, entity), ['id']), rows));
      }
    },
    async [Symbol.asyncDispose]() {
      rest.abort();
      await Promise.all([lifting, phone.stop(), tablet.stop()]);
    },
  };
}

/** Four lifters on real clients, who between them finish up to ten workouts a second. */
export async function startLoad(fleet: Fleet) {
  const lifters = await Promise.all(range(4).map((index) => startLifter(fleet, index)));
  /** Waits until a workout logged from now on has reached each tablet. */
  const flowing = () =>
    Promise.all(
      lifters.map(({ person, tablet, acknowledged: { length } }) =>
        until(tablet, () => tablet.rows(person.scope, 'workoutLogs').length > length),
      ),
    );
  await flowing();
  return {
    lifters,
    flowing,
    /** Ends the load. Every acknowledged write must be there once, and every device agree. */
    converged: () => Promise.all(lifters.map((each) => each.converged())),
    [Symbol.asyncDispose]: () => Promise.all(lifters.map((each) => each[Symbol.asyncDispose]())),
  };
}
