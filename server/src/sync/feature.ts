import { pullChanges } from '@coached/domain/sync/feed';
import { writeRoutes } from '@coached/domain/sync/write-routes';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import type { Job } from '../jobs/job.ts';
import { acceptWrite } from './accept.ts';
import { readFeed } from './feed.ts';
import { mountSocket } from './socket.ts';
import { writeAs } from './writer.ts';

/** A write repeated even later than this still loses to newer ones, by its stamp. */
const REMEMBER_WRITES_MS = 90 * DAY_MS;

const forgetOldWrites: Job<never> = {
  name: 'forget-old-writes',
  schedule: '20 3 * * *',
  async run(_, { db, clock }) {
    const cutoff = addMs(clock(), -REMEMBER_WRITES_MS);
    await db.deleteFrom('writes').where('receivedAt', '<', cutoff).execute();
  },
};

export const sync: Feature = {
  tables: {
    scopes: { holder: { user: ['ownerId'] } },
    tombstones: { holder: { scope: 'scope' } },
    writes: { holder: { user: ['userId'] } },
  },
  jobs: [forgetOldWrites],
  mount: mountSocket,
  handlers: [
    handle(pullChanges, ({ scopes }, { services, actor }) =>
      readFeed(services, actor.userId, scopes),
    ),
    ...writeRoutes().map((route) =>
      handle(route, (input, { services, actor }) => {
        const write = { ...input, intent: route.intentOf(input) };
        return writeAs(services, actor, (writer) => acceptWrite(writer, actor.userId, write));
      }),
    ),
  ],
};
