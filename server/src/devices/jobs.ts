import { daysOfSpan, lastDays, spansOver } from '@coached/domain/devices/span';
import { addMs, HOUR_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { compact } from 'es-toolkit';
import type { Database } from '../database/schema.ts';
import { enqueue, type Job } from '../jobs/job.ts';
import { attend } from './attend.ts';
import type { Link } from './grants.ts';
import { adapterOf, offeredProviders } from './providers/adapters.ts';
import { isFault } from './providers/transport.ts';
import { type Errand, readSpan, syncLink } from './reading.ts';

const POLL_EVERY_MINUTES = 10;

export const syncProvider: Job<Errand> = {
  name: 'sync-provider',
  maxAttempts: 12,
  run: (errand, services) => syncLink(services, errand),
};

/** A burst of notifications about the same days comes to one reading. */
export function queueSync(db: Database, errand: Errand, delayMs?: number): Promise<void> {
  const { userId, provider, span, pushed } = errand;
  const key = pushed ? undefined : compact([userId, provider, span?.from, span?.through]).join(' ');
  return enqueue(db, syncProvider, errand, { key, delayMs });
}

/** One part of a new connection's history at a time, so that a rate limit costs only that part. */
export const backfill: Job<Link & { part: number }> = {
  name: 'backfill-provider',
  run: ({ part, ...link }, services) =>
    attend(services, link, async (attendance) => {
      const { adapter, today } = attendance;
      const spans = spansOver(
        daysOfSpan(lastDays(adapter.historyDays, today)),
        adapter.daysPerRead,
      );
      if (spans[part]) await readSpan(attendance, spans[part]);
      const next = part + 1;
      if (next >= spans.length)
        return attendance.note({ state: 'connected', backfillPercent: 100 });
      return attendance.note(
        { backfillPercent: Math.round((100 * next) / spans.length) },
        ({ db }) => enqueue(db, backfill, { ...link, part: next }),
      );
    }),
};

export const subscribeToProvider: Job<Link> = {
  name: 'subscribe-to-provider',
  maxAttempts: 12,
  run: (link, services) =>
    attend(services, link, async ({ adapter, visit }) => {
      // Polling still brings the data, so this is for the operator to hear of, and not the user.
      await adapter.subscribe?.(visit).catch((err: unknown) => {
        if (!isFault(err, 'refused')) throw err;
        services.log.warn(
          { err, provider: link.provider },
          'A provider refused to send notifications',
        );
      });
    }),
};

export const pollProviders: Job<object> = {
  name: 'poll-providers',
  schedule: `*/${POLL_EVERY_MINUTES} * * * *`,
  async run(_, services) {
    const now = services.clock();
    await services.db.deleteFrom('consents').where('expiresAt', '<', now).execute();
    for (const provider of offeredProviders(services.settings)) {
      const pollAt = addMs(now, adapterOf(services, provider).pollHours * HOUR_MS);
      await services.db.transaction().execute(async (db) => {
        const due = await db
          .updateTable('grants')
          .set({ pollAt })
          .where('provider', '=', provider)
          .where('pollAt', '<=', now)
          .returning('userId')
          .execute();
        // Spread out, to stay under the provider's limit for the whole server.
        for (const [nth, { userId }] of due.entries())
          await queueSync(
            db,
            { userId, provider },
            Math.round((nth / due.length) * POLL_EVERY_MINUTES * MINUTE_MS),
          );
      });
    }
  },
};
