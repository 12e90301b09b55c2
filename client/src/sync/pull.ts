import { type FeedPage, pullChanges } from '@coached/domain/sync/feed';
import type { ThreadEvent } from '@coached/domain/sync/live';
import type { Scope } from '@coached/domain/sync/scope';
import { difference, isEqual, uniq } from 'es-toolkit';
import { resendUploaded } from '../media/uploads.ts';
import type { Operation, Reader } from '../storage/storage.ts';
import type { Store } from '../store/store.ts';
import type { Device } from './device.ts';
import { type Entry, forgetOldSettled, outbox, resendAcknowledged, settle } from './outbox.ts';
import { clearRows, confirmedRows, dropScope, type Held, heldScopes } from './rows.ts';
import { learnServerTime } from './stamps.ts';

export interface Pulled {
  more: boolean;
  /** Whatever is still to come is old history. */
  isCurrent: boolean;
  lost: Scope[];
}

/** Scopes that were closed before their history had arrived take turns, so that an open one waits less. */
async function cursorsFor(
  reader: Reader,
  wanted: readonly Scope[],
): Promise<{ asked: Held[]; waiting: Scope[] }> {
  const held = new Map((await heldScopes.list(reader)).map(({ scope, cursor }) => [scope, cursor]));
  const writtenTo = (await outbox.list(reader)).map(({ write }) => write.scope);
  const needed = [...wanted, ...writtenTo];
  const waiting = difference([...held.keys()], needed)
    .filter((scope) => held.get(scope)?.backfill)
    .slice(1);
  const asked = difference(uniq([...needed, ...held.keys()]), waiting).map((scope) => ({
    scope,
    cursor: held.get(scope) ?? null,
  }));
  return { asked, waiting };
}

function storePage(page: FeedPage, held: Held | undefined, entries: readonly Entry[]): Operation[] {
  const { scope, cursor } = page;
  return [
    ...(page.reset ? clearRows(scope) : []),
    ...page.entries.map(({ entity, id, row }) => {
      const table = confirmedRows(scope, entity);
      return row ? table.put(id, row) : table.delete(id);
    }),
    heldScopes.put(scope, { ...held, scope, cursor }),
    ...entries.flatMap((entry) => (entry.write.scope === scope ? settle(entry, cursor) : [])),
  ];
}

function forgetLost(lost: readonly Scope[], entries: readonly Entry[]): Operation[] {
  const done = entries.filter(
    ({ write, delivery }) => lost.includes(write.scope) && delivery.state === 'sent',
  );
  return [...lost.flatMap(dropScope), ...done.map(({ write }) => outbox.delete(write.writeId))];
}

/** Fetches one page of each scope that has moved, and stores them with their cursors, all at once. */
export async function pull(
  { api, store, clock, newId }: Device,
  wanted: readonly Scope[],
): Promise<Pulled> {
  const { asked, waiting } = await store.read((reader) => cursorsFor(reader, wanted));
  const { now, pages, lost } = await api.call(pullChanges, { scopes: asked });
  const deviceNow = clock();

  await store.write(async (reader) => {
    const entries = await outbox.list(reader);
    const steps = [forgetLost(lost, entries), await forgetOldSettled(reader, now)];
    let wasReset = false;
    for (const page of pages) {
      const held = await heldScopes.get(reader, page.scope);
      const from = asked.find(({ scope }) => scope === page.scope);
      // Another tab got there first. Applying this page now could bring an older row back.
      if (!isEqual(held?.cursor ?? null, from?.cursor)) continue;
      steps.push(storePage(page, held, entries));
      wasReset ||= page.reset;
    }
    if (wasReset) steps.push(await resendAcknowledged(reader, newId), await resendUploaded(reader));
    return [...steps.flat(), await learnServerTime(reader, now, deviceNow)];
  });
  const unfinished = pages.filter((page) => page.more);
  const isCurrent = unfinished.every(
    ({ scope, cursor }) =>
      cursor.version === asked.find((each) => each.scope === scope)?.cursor?.version,
  );
  return { more: unfinished.length + waiting.length > 0, isCurrent, lost };
}

/** Stores a page that the socket brought, if it follows on. Tells whether the device now has it. */
export async function takeThreadEvent(
  store: Store,
  { channel: scope, after, cursor, entries }: ThreadEvent,
): Promise<boolean> {
  let hasIt = false;
  await store.write(async (reader) => {
    const held = await heldScopes.get(reader, scope);
    if (held?.cursor?.epoch !== cursor.epoch || held.cursor.backfill || held.cursor.version < after)
      return [];
    hasIt = true;
    if (held.cursor.version >= cursor.version) return [];
    return storePage(
      { scope, cursor, entries, reset: false, more: false },
      held,
      await outbox.list(reader),
    );
  });
  return hasIt;
}
