import type { LiveEvent } from '@coached/domain/sync/live';
import type { Scope } from '@coached/domain/sync/scope';
import type { Clock } from '@coached/domain/time/instant';
import { createNanoEvents } from 'nanoevents';
import { v7 } from 'uuid';
import { type Api, createApi } from './api.ts';
import { createMediaCache, type MediaCache } from './media/cache.ts';
import type { Files } from './media/files.ts';
import { createUploadQueue, type UploadQueue, uploads } from './media/uploads.ts';
import type { Storage } from './storage/storage.ts';
import { upgradeStore } from './storage/upgrade.ts';
import { type Draft, DRAFTS } from './store/drafts.ts';
import { createDeviceStore, type Tabs } from './store/store.ts';
import { runCommand, type Work } from './sync/command.ts';
import { createEngine, type Engine, type SyncStatus } from './sync/engine.ts';
import { type Following, startFollowing } from './sync/following.ts';
import { keepInSync, type Network, type Running } from './sync/keep-in-sync.ts';
import { type Entry, outbox } from './sync/outbox.ts';
import { createReading, type Reading } from './sync/reading.ts';
import { heldScopes } from './sync/rows.ts';
import { discard, retryFailed } from './sync/unsent.ts';

export interface ClientParts {
  account: { userId: string; token?: string };
  storage: Storage;
  files: Files;
  tabs?: Tabs;
  network: Network;
  clock: Clock;
  randomBytes(count: number): Uint8Array;
}

/** How much of a scope has reached this device. */
export type Arrived = 'nothing' | 'workingSet' | 'everything';

/** One account's app on one device, without its screens. */
export interface Client extends Reading {
  userId: string;
  api: Api;
  media: MediaCache;
  uploads: UploadQueue;
  now: Clock;
  newId(): string;
  /** Calls back when anything that the client can tell has changed. */
  subscribe(listener: () => void): () => void;
  onLive(listener: (event: LiveEvent) => void): () => void;
  /** Works offline. When it resolves, what it did is on disk and will reach the server. */
  command(work: Work): Promise<void>;
  draft<Value>(draft: Draft<Value>): Value | undefined;
  arrived(scope: Scope): Arrived;
  visit: Following['visit'];
  outbox(): readonly Entry[];
  retryFailed(): Promise<void>;
  discard(writeId: string): Promise<void>;
  status(): SyncStatus;
  sync(): Promise<void>;
  catchUp: Engine['catchUp'];
  /** From now until `stop`, the client syncs by itself. */
  start(): void;
  /** Ends all work. The storage stays open, for its owner to close or erase. */
  stop(): Promise<void>;
}

export async function openClient(parts: ClientParts): Promise<Client> {
  const { account, clock } = parts;
  const network = { ...parts.network, account };
  const store = createDeviceStore(parts.storage, parts.tabs);
  const { view } = store;
  const events = createNanoEvents<{ change(): void; live(event: LiveEvent): void }>();
  const newId = (): string => v7({ msecs: Date.parse(clock()), random: parts.randomBytes(16) });
  const api = createApi(network);
  const device = { userId: account.userId, api, store, clock, newId, isOnline: network.isOnline };

  // If this read fails, so will the next round of sync, which shows it.
  parts.tabs?.listen((operations) => void store.refresh(operations).catch(() => {}));
  await upgradeStore(store);
  await store.load(
    [outbox.name, uploads.name, heldScopes.name, DRAFTS].map((table) => ({ table })),
  );
  const following = await startFollowing(device);
  const reading = createReading(store);
  const engine = createEngine(device, following, () => events.emit('change'));
  view.subscribe(() => events.emit('change'));
  const mediaParts = { ...device, files: parts.files, serverUrl: network.serverUrl };
  const media = createMediaCache(mediaParts);
  const queue = createUploadQueue(mediaParts, () => events.emit('change'));
  let running: Running | undefined;

  /** Files move beside sync, so that no write waits behind a long video. */
  async function moveFiles(): Promise<void> {
    const { contact, lost } = engine.status();
    if (contact === 'online') await Promise.all([media.dropFilesOf(lost), queue.send()]);
  }

  return {
    ...reading,
    userId: account.userId,
    api,
    media,
    uploads: { ...queue, add: (uri, kind) => queue.add(uri, kind).finally(() => running?.nudge()) },
    now: clock,
    newId,
    subscribe: (listener) => events.on('change', listener),
    onLive: (listener) => events.on('live', listener),
    async command(work) {
      const before = outbox.all(view);
      await runCommand(device, reading, work);
      if (outbox.all(view) !== before) running?.nudge();
    },
    draft: ({ table, id }) => table.one(view, id),
    arrived(scope) {
      const cursor = heldScopes.one(view, scope)?.cursor;
      if (!cursor) return 'nothing';
      return cursor.backfill ? 'workingSet' : 'everything';
    },
    async visit(scope) {
      const leave = await following.visit(scope);
      running?.nudge();
      return leave;
    },
    outbox: () => outbox.all(view),
    async retryFailed() {
      await Promise.all([retryFailed(store), queue.retryFailed()]);
      running?.nudge();
    },
    discard: (writeId) => discard(store, writeId),
    status: engine.status,
    sync: engine.sync,
    catchUp: engine.catchUp,
    start() {
      running ??= keepInSync({
        engine,
        store,
        network,
        onEvent: (event) => events.emit('live', event),
        // It fails only with the device's storage, and is tried again after the next round.
        afterRound: () => void moveFiles().catch(() => {}),
      });
    },
    async stop() {
      running?.stop();
      running = undefined;
      await Promise.all([engine.halt(), queue.halt()]);
    },
  };
}
