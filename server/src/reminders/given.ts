import type { HeldReminder } from '@coached/domain/reminders/routes';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';

type Given = HeldReminder & { sessionId: string };

/**
 * Notes that devices have these reminders, and gives back those that they did not have. The
 * table's key is what makes a reminder reach a device once, however many servers try.
 */
export async function noteGiven<Each extends Given>(db: Database, all: Each[]): Promise<Each[]> {
  const records = all.map(({ sessionId, key, dueAt }) => ({ sessionId, key, dueAt }));
  const { rows } = await sql<{ pair: string }>`
    insert into given_reminders
    select id, user_id, key, "dueAt"
    from json_to_recordset(${JSON.stringify(records)}) as given("sessionId" uuid, key text, "dueAt" timestamptz)
    join sessions on id = "sessionId" order by id, key
    on conflict do nothing
    returning session_id || key as pair`.execute(db);
  const fresh = new Set(rows.map(({ pair }) => pair));
  return all.filter(({ sessionId, key }) => fresh.has(sessionId + key));
}
