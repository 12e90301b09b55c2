import { notificationOf, remindersIn, STALE_MS, stretchIn } from '@coached/domain/reminders/coming';
import { sayWith } from '@coached/domain/strings/message';
import { addDays, dayIn } from '@coached/domain/time/day';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { chunk, memoize, partition } from 'es-toolkit';
import type { Job } from '../jobs/job.ts';
import { queuePushes } from '../notifications/deliver.ts';
import type { Services } from '../services.ts';
import { readAgendas } from './agendas.ts';
import { type Candidate, setAlarms, usersToLookAt } from './alarms.ts';
import { noteGiven } from './given.ts';

const USERS_AT_ONCE = 500;

async function remind({ db, clock, t }: Services, users: Candidate[]): Promise<void> {
  const now = clock();
  const until = addMs(now, DAY_MS);
  const stretchOf = memoize((timezone: string) =>
    stretchIn(timezone, addMs(now, -STALE_MS), until),
  );
  // Wide enough to hold that stretch in any zone.
  const today = dayIn('UTC', now);
  const agendaOf = await readAgendas(
    db,
    users.map(({ userId }) => userId),
    [addDays(today, -1), addDays(today, 2)],
  );

  const found = users.map(({ userId, timezone, sessionIds, scopeVersions }) => {
    const [due, [next]] = partition(
      remindersIn(stretchOf(timezone), agendaOf(userId)),
      ({ dueAt }) => dueAt <= now,
    );
    return {
      due: sessionIds.flatMap((sessionId) => due.map((reminder) => ({ ...reminder, sessionId }))),
      alarm: { userId, scopeVersions, ringsAt: next?.dueAt ?? until },
    };
  });

  await db.transaction().execute(async (transaction) => {
    await setAlarms(
      transaction,
      found.map(({ alarm }) => alarm),
    );
    const fresh = await noteGiven(
      transaction,
      found.flatMap(({ due }) => due),
    );
    const parcels = fresh.map((reminder) => ({
      sessionId: reminder.sessionId,
      notification: notificationOf(reminder, sayWith(t)),
      expiresAt: addMs(reminder.dueAt, STALE_MS),
    }));
    await queuePushes(transaction, parcels);
  });
}

export const sendReminders: Job<object> = {
  name: 'send-reminders',
  schedule: '* * * * *',
  async run(_, services) {
    const users = await usersToLookAt(services.db, services.clock());
    for (const some of chunk(users, USERS_AT_ONCE)) await remind(services, some);
  },
};
