import type { LiveEvent, ThreadEvent } from '@coached/domain/sync/live';
import type { Scope } from '@coached/domain/sync/scope';
import type { Database } from '../database/schema.ts';
import { PAGE_ROWS } from '../sync/feed-queries.ts';
import { readNewer } from '../sync/feed.ts';

function typeOf(entries: ThreadEvent['entries']): ThreadEvent['type'] {
  if (entries.some(({ row }) => row?.readAt === null)) return 'message.new';
  return entries.some(({ row }) => row === null) ? 'message.deleted' : 'read';
}

/** What has happened in a thread since a version. A message is too large to travel in its signal. */
export async function threadEvent(db: Database, channel: Scope, after: number): Promise<LiveEvent> {
  const page = await readNewer(db, channel, after);
  if (page.size === PAGE_ROWS) return { type: 'moved', scope: channel };
  const entries: ThreadEvent['entries'] = JSON.parse(page.entries);
  const cursor = { epoch: page.epoch, version: page.head, backfill: null };
  return { type: typeOf(entries), channel, after, cursor, entries };
}
