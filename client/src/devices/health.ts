import { isRefusal, Refusal } from '@coached/domain/contract/problem';
import type { DataKind } from '@coached/domain/devices/batch';
import { REPORTED_DAYS, sendReport } from '@coached/domain/devices/health/report';
import { type Gathered, summariseSamples } from '@coached/domain/devices/health/summarise';
import { endConnection, notConnected, nothingShared } from '@coached/domain/devices/routes';
import { lastDays, spanSince } from '@coached/domain/devices/span';
import { addDays, type Day, dayIn } from '@coached/domain/time/day';
import { earlier, type Instant, later } from '@coached/domain/time/instant';
import { instantAt } from '@coached/domain/time/zone';
import { compact } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Client } from '../client.ts';
import { defineDraft } from '../store/drafts.ts';
import { sharingRounds } from '../sync/rounds.ts';
import type { HealthStore } from './health-store.ts';

/** Health Connect gives no more than this from before it was connected. */
const HISTORY_DAYS = 30;

interface Bookmark {
  first: Day;
  /** Null until the server has had the first report. */
  readThrough: Day | null;
  cursors: Partial<Record<DataKind, string>>;
  foundNothing: boolean;
}

/** How far this phone has read its health store. It is there only while that is connected. */
export const healthBookmark = defineDraft<Bookmark>('health-bookmark');

export interface HealthSync {
  connect(): Promise<void>;
  /** Needs a connection. Without one nothing is lost: the store keeps it all until next time. */
  sync(): Promise<void>;
  disconnect(): Promise<void>;
}

export function createHealthSync(
  client: Client,
  store: HealthStore,
  zone: () => string,
): HealthSync {
  const inTurn = pLimit(1);
  const today = (): Day => dayIn(zone(), client.now());
  const midnight = (date: Day): Instant => instantAt(zone(), date, '00:00');
  const save = (bookmark: Bookmark | undefined): Promise<void> =>
    client.command((command) => command.setDraft(healthBookmark, bookmark));

  /** A deletion does not say of which day it was, so after one, every day within reach is read. */
  async function gather(
    kind: DataKind,
    bookmark: Bookmark,
    earliest: Day,
  ): Promise<Gathered & { cursor?: string }> {
    const changes =
      kind === 'steps'
        ? undefined
        : await store.changes(kind, bookmark.cursors[kind], midnight(earliest));
    const { cursor, starts = [], hasDeletions = false } = changes ?? {};
    const { from, through } = spanSince(bookmark.readThrough ?? earliest, today());
    const changedFrom = dayIn(zone(), starts.reduce(earlier, midnight(from)));
    const span = { from: hasDeletions ? earliest : later(earliest, changedFrom), through };
    const samples = await store.read(kind, {
      startedAt: midnight(addDays(span.from, -1)),
      endedAt: midnight(addDays(through, 1)),
    });
    return { kind, span, samples, hasDeletions, cursor };
  }

  async function report(bookmark: Bookmark): Promise<void> {
    const { kinds, since } = await store.access();
    const earliest = compact([
      bookmark.first,
      lastDays(REPORTED_DAYS, today()).from,
      since && addDays(dayIn(zone(), since), 1),
    ]).reduce(later);
    const gathered = await Promise.all(kinds.map((kind) => gather(kind, bookmark, earliest)));
    const connects = bookmark.readThrough === null;
    await client.api.call(sendReport, {
      source: store.name,
      connects,
      kinds,
      ...summariseSamples(gathered, zone()),
    });
    await save({
      ...bookmark,
      readThrough: today(),
      cursors: Object.fromEntries(gathered.map(({ kind, cursor }) => [kind, cursor])),
      foundNothing: gathered.every(({ samples }) => samples.length === 0),
    });
  }

  async function forget(): Promise<void> {
    await save(undefined);
    await store.setWaking(false);
  }

  async function sync(): Promise<void> {
    const bookmark = client.draft(healthBookmark);
    if (!bookmark) return;
    await report(bookmark).catch((error: unknown) => {
      if (!isRefusal(error, notConnected)) throw error;
      return forget();
    });
  }

  return {
    connect: () =>
      inTurn(async () => {
        await store.requestAccess();
        if ((await store.access()).kinds.length === 0) throw new Refusal(nothingShared);
        await report({
          first: lastDays(HISTORY_DAYS, today()).from,
          readThrough: null,
          cursors: {},
          foundNothing: false,
        });
        await store.setWaking(true);
      }),
    // A store tells of each type by itself, so many ask at once.
    sync: sharingRounds(inTurn, sync),
    disconnect: () =>
      inTurn(async () => {
        await client.api.call(endConnection, { id: store.name });
        await forget();
      }),
  };
}
