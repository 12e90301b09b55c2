import type { Instant } from '@coached/domain/time/instant';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';

export interface Candidate {
  userId: string;
  timezone: string;
  sessionIds: string[];
  scopeVersions: number;
}

/**
 * The users with a device to push to, whose alarm has rung or whose rows have changed since it was
 * set. Going by versions means that no feature has to report a change that moves a reminder.
 */
export async function usersToLookAt(db: Database, now: Instant): Promise<Candidate[]> {
  const { rows } = await sql<Candidate>`
    select user_id, timezone, session_ids, moved.scope_versions
    from (select user_id, array_agg(session_id) as session_ids from push_addresses group by 1) devices
    join (select owner_id as user_id, sum(version)::bigint as scope_versions from scopes group by 1) moved
      using (user_id)
    left join reminder_alarms alarm using (user_id)
    join profiles on profiles.scope = 'client:' || user_id
    where alarm.rings_at <= ${now} or alarm.scope_versions is distinct from moved.scope_versions
    order by user_id`.execute(db);
  return rows;
}

export async function setAlarms(
  db: Database,
  alarms: { userId: string; ringsAt: Instant; scopeVersions: number }[],
): Promise<void> {
  await sql`
    insert into reminder_alarms
    select alarm.* from json_to_recordset(${JSON.stringify(alarms)})
      as alarm("userId" uuid, "ringsAt" timestamptz, "scopeVersions" bigint)
    join users on users.id = "userId" order by 1
    on conflict (user_id) do update
      set rings_at = excluded.rings_at, scope_versions = excluded.scope_versions`.execute(db);
}
