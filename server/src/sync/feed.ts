import { type Cursor, type FeedPage, recentSince } from '@coached/domain/sync/feed';
import { kindOf, type Scope } from '@coached/domain/sync/scope';
import type { Instant } from '@coached/domain/time/instant';
import { uniqBy } from 'es-toolkit';
import { query } from '../database/query.ts';
import type { Database } from '../database/schema.ts';
import { JsonText } from '../http/handler.ts';
import type { Services } from '../services.ts';
import { relationsTo } from './access.ts';
import { feedQueries, PAGE_ROWS, type PageResult } from './feed-queries.ts';
import type { Counter } from './writer.ts';

type Page = Omit<FeedPage, 'entries'> & Pick<PageResult, 'entries'>;

interface Followed {
  scope: Scope;
  cursor: Cursor | null;
}

async function read(db: Database, text: string, values: unknown[]): Promise<PageResult> {
  const [result] = await query<PageResult>(db, text, values);
  if (!result) throw new Error('An aggregate gave no row');
  return result;
}

async function firstPage(db: Database, { scope, cursor }: Followed, now: Instant): Promise<Page> {
  const before = recentSince(now);
  const { workingSet } = feedQueries(kindOf(scope));
  const { epoch, head, entries } = await read(db, workingSet, [scope, before, null]);
  const backfill = { below: head + 1, before };
  return {
    scope,
    cursor: { epoch, version: head, backfill },
    reset: cursor !== null,
    more: true,
    entries,
  };
}

export function readNewer(db: Database, scope: Scope, after: number): Promise<PageResult> {
  return read(db, feedQueries(kindOf(scope)).newer, [scope, null, after]);
}

async function newerPage(db: Database, scope: Scope, cursor: Cursor): Promise<Page> {
  const { head, size, highest, entries } = await readNewer(db, scope, cursor.version);
  const version = size === PAGE_ROWS ? highest : head;
  const more = version < head || cursor.backfill !== null;
  return { scope, cursor: { ...cursor, version }, reset: false, more, entries };
}

/** A shelved row that changes meanwhile takes a new version, and so comes with the newer pages. */
async function olderPage(db: Database, scope: Scope, cursor: Cursor): Promise<Page | undefined> {
  if (!cursor.backfill) return undefined;
  const { below, before } = cursor.backfill;
  const { older } = feedQueries(kindOf(scope));
  const { size, lowest, entries } = await read(db, older, [scope, before, below]);
  const more = size === PAGE_ROWS;
  const backfill = more ? { below: lowest, before } : null;
  return { scope, cursor: { ...cursor, backfill }, reset: false, more, entries };
}

function nextPage(
  { db, clock }: Services,
  followed: Followed,
  head: Counter,
): Promise<Page | undefined> {
  const { scope, cursor } = followed;
  if (cursor?.epoch !== head.epoch || cursor.version > head.version) {
    return firstPage(db, followed, clock());
  }
  return cursor.version < head.version
    ? newerPage(db, scope, cursor)
    : olderPage(db, scope, cursor);
}

/** Adds a member that is already JSON to an object's JSON. */
function withJson(object: object, member: string, json: string): string {
  return `${JSON.stringify(object).slice(0, -1)},"${member}":${json}}`;
}

export async function readFeed(
  services: Services,
  userId: string,
  following: readonly Followed[],
): Promise<JsonText> {
  const { db, clock } = services;
  const scopes = following.map(({ scope }) => scope);
  const relations = await relationsTo(db, userId, scopes);
  const heads = await query<Counter>(
    db,
    'select id, epoch, version from scopes where id = any($1)',
    [scopes.filter((scope) => relations.has(scope))],
  );
  const lost: Scope[] = [];
  const pages: string[] = [];
  for (const followed of uniqBy(following, ({ scope }) => scope)) {
    const head = heads.find(({ id }) => id === followed.scope);
    if (!head) lost.push(followed.scope);
    const page = head && (await nextPage(services, followed, head));
    if (page) pages.push(withJson({ ...page, entries: undefined }, 'entries', page.entries));
  }
  return new JsonText(withJson({ now: clock(), lost }, 'pages', `[${pages.join(',')}]`));
}
