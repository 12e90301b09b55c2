import { holdReminders } from '@coached/domain/reminders/routes';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import type { Job } from '../jobs/job.ts';
import { noteGiven } from './given.ts';
import { sendReminders } from './send.ts';

const forgetOldReminders: Job<never> = {
  name: 'forget-old-reminders',
  schedule: '50 3 * * *',
  async run(_, { db, clock }) {
    await db.deleteFrom('givenReminders').where('dueAt', '<', addMs(clock(), -DAY_MS)).execute();
  },
};

export const reminders: Feature = {
  tables: {
    givenReminders: { holder: { user: ['userId'] } },
    reminderAlarms: { holder: { user: ['userId'] } },
  },
  jobs: [sendReminders, forgetOldReminders],
  handlers: [
    handle(holdReminders, async ({ held }, { services, session: { id: sessionId } }) => {
      await services.db.transaction().execute(async (db) => {
        await db
          .deleteFrom('givenReminders')
          .where('sessionId', '=', sessionId)
          .where('dueAt', '>', services.clock())
          .execute();
        await noteGiven(
          db,
          held.map((each) => ({ ...each, sessionId })),
        );
      });
      return {};
    }),
  ],
};
