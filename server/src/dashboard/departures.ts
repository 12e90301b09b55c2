import { WEEK_DAYS } from '@coached/domain/dashboard/facts';
import { type Dashboard, LISTED_DEPARTURES } from '@coached/domain/dashboard/routes';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { sql } from 'kysely';
import type { Services } from '../services.ts';

/** Those whose coaching has lately ended and who have not come back, newest first. */
export async function departuresOf(
  { db, clock }: Services,
  coachId: string,
): Promise<Dashboard['left']> {
  const { rows } = await sql<Dashboard['left'][number]>`
    select display_name, max(ended_at) as ended_at
    from coach_links link join profiles client on client.scope = 'client:' || client_id
    where link.coach_id = ${coachId} and client.coach_id is distinct from link.coach_id
      and ended_at > ${addMs(clock(), -WEEK_DAYS * DAY_MS)}
    group by client_id, display_name
    order by 2 desc limit ${LISTED_DEPARTURES}`.execute(db);
  return rows;
}
