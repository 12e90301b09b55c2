import {
  choice,
  count,
  day,
  flag,
  type Infer,
  instant,
  list,
  opaque,
  record,
  rowId,
  uuid,
} from '../contract/fields.ts';
import { defineRoute } from '../contract/route.ts';
import { addDays, type Day, dayIn } from '../time/day.ts';
import type { Instant } from '../time/instant.ts';
import { ENTITY_NAMES } from './entities.ts';
import type { AnyRow } from './entity.ts';
import { scope } from './scope.ts';

const MAX_FOLLOWED_SCOPES = 200;
const RECENT_DAYS = 35;

/** The first day of history that belongs to the working set. */
export function recentSince(now: Instant): Day {
  return addDays(dayIn('UTC', now), -RECENT_DAYS);
}

const cursor = record({
  /** Changes when the server is restored from a backup. */
  epoch: uuid,
  version: count,
  /** Shelved rows still to come: those under a version, and for history, before a day. */
  backfill: record({ below: count, before: day }).nullable(),
});

const entry = record({
  entity: choice(ENTITY_NAMES),
  id: rowId,
  /** Null for a deleted row. */
  row: opaque<AnyRow>().nullable(),
});

const page = record({
  scope,
  cursor,
  /** The cursor sent belongs to a past that the server no longer has; this page starts afresh. */
  reset: flag,
  more: flag,
  entries: list(entry, Infinity),
});

export type Cursor = Infer<typeof cursor>;
export type FeedPage = Infer<typeof page>;

export const pullChanges = defineRoute({
  summary: 'Get what changed in the scopes that a device follows',
  method: 'POST',
  path: '/api/sync',
  input: record({
    scopes: list(record({ scope, cursor: cursor.nullable() }), MAX_FOLLOWED_SCOPES),
  }),
  output: record({
    now: instant,
    /** One for each scope with something new. */
    pages: list(page, MAX_FOLLOWED_SCOPES),
    /** Scopes that the caller may not read. A device drops them. */
    lost: list(scope, MAX_FOLLOWED_SCOPES),
  }),
  access: { role: 'any' },
});
