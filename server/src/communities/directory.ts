import type { Community } from '@coached/domain/communities/community';
import { LISTED_COMMUNITIES } from '@coached/domain/communities/routes';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { clientScope } from '@coached/domain/sync/scope';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/schema.ts';
import { communitiesOpenTo, MEMBERS } from './access.ts';

/** The user's own first, then those that share their goal, and then the largest. */
export async function communitiesWhere(
  db: Database,
  userId: string,
  condition: RawBuilder<unknown>,
): Promise<Community[]> {
  const { rows } = await sql<Community>`
    select community.id, name, description, community.goal, audience, member_count,
      owner.display_name as owner_name,
      case when owner_id = ${userId} then 'owner' when joined then 'member' else 'visitor' end as standing,
      (
        select count(distinct post_id) from reports join posts on posts.id = post_id
        where owner_id = ${userId} and community_id = community.id and not reviewed
      ) as to_review
    from ${communitiesOpenTo(userId)} community
    join profiles owner on owner.scope = 'client:' || owner_id
    cross join lateral (
      select count(*) as member_count, bool_or(user_id = ${userId}) as joined
      from ${MEMBERS} member where community_id = community.id
    ) members
    where ${condition}
    order by joined desc,
      (community.goal = (select goal from profiles where scope = ${clientScope(userId)})) is true desc,
      member_count desc, name, community.id
    limit ${LISTED_COMMUNITIES}`.execute(db);
  return rows;
}

export async function openCommunity(
  db: Database,
  userId: string,
  communityId: string,
): Promise<Community> {
  const [found] = await communitiesWhere(db, userId, sql`community.id = ${communityId}`);
  if (!found) throw new Refusal(noAccess);
  return found;
}
