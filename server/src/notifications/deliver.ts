import type { Notification } from '@coached/domain/notifications/notification';
import type { PushAddress } from '@coached/domain/notifications/routes';
import { type Instant, secondsBetween } from '@coached/domain/time/instant';
import { chunk } from 'es-toolkit';
import type { Database } from '../database/schema.ts';
import { enqueue, type Job } from '../jobs/job.ts';
import type { Services } from '../services.ts';
import type { Outcome } from './sender.ts';

const PUSHES_AT_ONCE = 100;

/** A notification on its way to one signed-in device. */
export interface Parcel {
  sessionId: string;
  notification: Notification;
  /** It is dropped if it has not arrived by then. */
  expiresAt: Instant;
}

/** Sends each parcel once, and gives back those that are worth another try. */
async function deliver(
  { db, clock, log, pushSender }: Services,
  parcels: Parcel[],
): Promise<Parcel[]> {
  const addresses = await db
    .selectFrom('pushAddresses')
    .selectAll()
    .where((where) =>
      where('sessionId', '=', where.fn.any(where.val(parcels.map(({ sessionId }) => sessionId)))),
    )
    .$castTo<PushAddress & { sessionId: string }>()
    .execute();
  const again: Parcel[] = [];

  async function send(parcel: Parcel): Promise<void> {
    const address = addresses.find(({ sessionId }) => sessionId === parcel.sessionId);
    const ttlSeconds = secondsBetween(clock(), parcel.expiresAt);
    if (!address || ttlSeconds <= 0) return;
    const { to, service, keys } = address;
    const outcome = await pushSender
      .send({ to, ...parcel.notification }, { service, keys, ttlSeconds })
      .catch((err: unknown): Outcome => {
        log.warn({ err, service }, 'A push service could not be reached');
        return { state: 'busy' };
      });
    if (outcome.state === 'busy') again.push(parcel);
    if (outcome.state === 'refused')
      log.error({ service, reason: outcome.reason }, 'A push was refused');
    if (outcome.state === 'rejected')
      await db.deleteFrom('pushAddresses').where('to', '=', to).execute();
  }

  await Promise.all(parcels.map(send));
  return again;
}

export const pushAgain: Job<Parcel> = {
  name: 'push-again',
  maxAttempts: 10,
  async run(parcel, services) {
    if ((await deliver(services, [parcel])).length > 0) throw new Error('The push service is busy');
  },
};

export const pushMany: Job<{ parcels: Parcel[] }> = {
  name: 'push-many',
  // A second run would repeat the pushes that went through.
  maxAttempts: 1,
  async run({ parcels }, services) {
    for (const parcel of await deliver(services, parcels))
      await enqueue(services.db, pushAgain, parcel);
  },
};

/** Pass the transaction that causes them. */
export async function queuePushes(db: Database, parcels: Parcel[]): Promise<void> {
  for (const some of chunk(parcels, PUSHES_AT_ONCE)) await enqueue(db, pushMany, { parcels: some });
}
