import type { NamedPerson } from '@coached/domain/accounts/profile';
import { LOOK_BACK_DAYS } from '@coached/domain/dashboard/facts';
import type { DashboardClient } from '@coached/domain/dashboard/routes';
import { type ClientSummary, summarize } from '@coached/domain/dashboard/summary';
import { addDays, type Day, dayIn, daysFrom } from '@coached/domain/time/day';
import type { Instant } from '@coached/domain/time/instant';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';
import type { Services } from '../services.ts';
import { CLIENT_FACTS, type GatheredFacts } from './facts.ts';

type Gathered = NamedPerson & { basis: string } & (
    | { summary: ClientSummary; facts: null }
    | { summary: null; facts: GatheredFacts }
  );

/** A client's kept summary while nothing of theirs has changed, and otherwise the facts for a new one. */
async function gather(db: Database, coachId: string, now: Instant): Promise<Gathered[]> {
  const zones = await db
    .selectFrom('profiles')
    .select('timezone')
    .distinct()
    .where('coachId', '=', coachId)
    .execute();
  const calendars = zones.map(({ timezone }) => ({ timezone, today: dayIn(timezone, now) }));
  const { rows } = await sql<Gathered>`
    select client.id, client.display_name, client.picture_key, state.basis, kept.summary,
      case when kept.summary is null then ${CLIENT_FACTS} end as facts
    from profiles client
    join json_to_recordset(${JSON.stringify(calendars)})
      as calendar(timezone text, today date) using (timezone)
    join scopes own on own.id = client.scope
    join scopes thread on thread.link_id = client.thread_id
    cross join lateral (
      select concat_ws(' ', calendar.today, own.epoch, own.version, thread.epoch, thread.version) as basis
    ) state
    left join client_summaries kept on kept.client_id = own.owner_id and kept.basis = state.basis
    where client.coach_id = ${coachId}
    order by lower(client.display_name), client.id`.execute(db);
  return rows;
}

interface Kept {
  id: string;
  basis: string;
  summary: ClientSummary;
}

async function keep(db: Database, summaries: Kept[]): Promise<void> {
  if (summaries.length === 0) return;
  // In one order, or two requests at once could deadlock.
  await sql`
    insert into client_summaries
    select * from json_to_recordset(${JSON.stringify(summaries)}) as fresh(id uuid, basis text, summary json)
    where exists (select from users where id = fresh.id)
    order by id
    on conflict (client_id) do update set basis = excluded.basis, summary = excluded.summary`.execute(
    db,
  );
}

export async function dashboardClients(
  { db, clock }: Services,
  coachId: string,
): Promise<DashboardClient[]> {
  const windowOf = memoize((today: Day) =>
    daysFrom(addDays(today, 1 - LOOK_BACK_DAYS), LOOK_BACK_DAYS),
  );
  const fresh: Kept[] = [];
  const clients = (await gather(db, coachId, clock())).map((row) => {
    const { id, displayName, pictureKey, basis } = row;
    const summary = row.facts
      ? summarize({ ...row.facts, window: windowOf(row.facts.today) })
      : row.summary;
    if (row.facts) fresh.push({ id, basis, summary });
    return { id, displayName, pictureKey, ...summary };
  });
  await keep(db, fresh);
  return clients;
}
