import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { LIBRARY, ownScopes, type Relation, type Scope } from '@coached/domain/sync/scope';
import { query } from '../database/query.ts';
import type { Database } from '../database/schema.ts';
import type { Actor } from '../http/handler.ts';

/** Who may read each scope but the library, as rows of `scope`, `user_id` and `relation`. */
export const SCOPE_READERS = `(
  select id as scope, owner_id as user_id, 'owner' as relation from scopes
  union all
  select scope, coach_id, 'coach' from profiles where coach_id is not null
  union all
  select scopes.id, client_id, case when ended_at is null then 'owner' else 'reader' end
  from scopes join coach_links on coach_links.id = link_id
  union all
  select scopes.id, coach_id, case when ended_at is null then 'coach' else 'reader' end
  from scopes join coach_links on coach_links.id = link_id
)`;

/** How the user stands to each of these scopes. Those that they may not read are left out. */
export async function relationsTo(
  db: Database,
  userId: string,
  scopes: readonly Scope[],
): Promise<Map<Scope, Relation>> {
  const relations = new Map<Scope, Relation>([[LIBRARY, 'reader']]);
  for (const scope of ownScopes(userId)) relations.set(scope, 'owner');
  const others = scopes.filter((scope) => !relations.has(scope));
  if (others.length === 0) return relations;
  const rows = await query<{ scope: Scope; relation: Relation }>(
    db,
    `select scope, relation from ${SCOPE_READERS} readers where scope = any($1) and user_id = $2`,
    [others, userId],
  );
  for (const { scope, relation } of rows) relations.set(scope, relation);
  return relations;
}

export async function requireClaims(db: Database, { userId, claims }: Actor): Promise<void> {
  const scopes = claims.map(({ scope }) => scope);
  const relations = await relationsTo(db, userId, scopes);
  for (const claim of claims) {
    const relation = relations.get(claim.scope);
    if (!relation || !claim.as.includes(relation)) throw new Refusal(noAccess);
  }
}
