import { randomBytes } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import { type Client, type ClientParts, openClient } from '@coached/client/client';
import { openSqliteStorage, type SqliteFile } from '@coached/client/storage/sqlite';
import type { StoredRecord } from '@coached/client/storage/storage';
import type { Network } from '@coached/client/sync/keep-in-sync';
import { newFiles } from './files.ts';
import type { Host } from './people.ts';

/** SQLite in memory. It outlives the storages opened on it, as a phone's disk outlives its app. */
export function newDisk(path = ':memory:'): SqliteFile {
  const db = new DatabaseSync(path);
  return {
    run: async (statement, values = []) =>
      db
        .prepare(statement)
        .all(...values)
        .map((row) => ({ ...row }) as unknown as StoredRecord),
    isInTransaction: async () => db.isTransaction,
    close: async () => {},
    delete: async () => db.exec('drop table records'),
  };
}

interface Options extends Partial<Pick<ClientParts, 'clock' | 'tabs' | 'storage' | 'files'>> {
  disk?: SqliteFile;
  network?: Partial<Network>;
}

/** The real client, as a phone runs it. Until `start` is called, it syncs only when told to. */
export async function openDevice(
  server: Host,
  account: ClientParts['account'],
  { disk = newDisk(), network, ...parts }: Options = {},
) {
  return openClient({
    account,
    storage: await openSqliteStorage(disk),
    files: newFiles(),
    clock: server.services.clock,
    randomBytes,
    network: {
      serverUrl: server.url,
      fetch,
      openSocket: (url, headers) => new WebSocket(url, { headers } as never),
      isOnline: () => true,
      onWake: () => () => {},
      ...network,
    },
    ...parts,
  });
}

/** Resolves once the client's state meets the condition. */
export function until(client: Client, holds: () => unknown) {
  const { promise, resolve } = Promise.withResolvers<void>();
  const check = () => holds() && resolve();
  check();
  return promise.finally(client.subscribe(check));
}
