import * as routes from '@coached/domain/communities/routes';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { sql } from 'kysely';
import { holdsText } from '../database/text.ts';
import { handle } from '../http/handler.ts';
import type { Limit } from '../http/limiter.ts';
import { requireStanding } from './access.ts';
import { communitiesWhere, openCommunity } from './directory.ts';
import { addMember } from './member-handlers.ts';

const SAVES_PER_COACH: Limit = { name: 'communities', tries: 100, perSeconds: 24 * 3600 };

export const communityHandlers = [
  handle(routes.listCommunities, async ({ query }, { services: { db }, actor }) => ({
    communities: await communitiesWhere(
      db,
      actor.userId,
      sql`${holdsText('name', query)} or ${holdsText('description', query)}`,
    ),
  })),

  handle(routes.getCommunity, ({ communityId }, { services, actor }) =>
    openCommunity(services.db, actor.userId, communityId),
  ),

  handle(
    routes.saveCommunity,
    async ({ communityId, ...details }, { services, actor: { userId } }) => {
      await services.limiter.spend(SAVES_PER_COACH, userId);
      await services.db.transaction().execute(async (db) => {
        await db
          .insertInto('communities')
          .values({ ...details, id: communityId, ownerId: userId })
          .onConflict((conflict) =>
            conflict.column('id').doUpdateSet(details).where('communities.ownerId', '=', userId),
          )
          .returning('id')
          .executeTakeFirstOrThrow(() => new Refusal(noAccess));
        await addMember(db, communityId, userId);
      });
      return {};
    },
  ),

  handle(routes.closeCommunity, async ({ communityId }, { services: { db }, actor }) => {
    await requireStanding(db, actor.userId, communityId, 'owner');
    await db.deleteFrom('communities').where('id', '=', communityId).execute();
    return {};
  }),
];
