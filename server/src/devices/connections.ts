import {
  type Connectable,
  type DeviceConnection,
  REPORTED_SKIPS,
  unconnected,
} from '@coached/domain/devices/connection';
import type { CheckedBatch } from '@coached/domain/devices/limits';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { compact, union } from 'es-toolkit';
import { replaceRows } from '../sync/put.ts';
import { readRow } from '../sync/read.ts';
import type { Writer } from '../sync/writer.ts';
import { ingest } from './ingest.ts';

/** Changes what the Devices screen says of a connection. The writer holds the user's account. */
export async function noteConnection(
  writer: Writer,
  userId: string,
  id: Connectable,
  change: (connection: DeviceConnection) => Partial<DeviceConnection>,
): Promise<void> {
  const scope = accountScope(userId);
  const stored = await readRow(writer.db, scope, 'connections', id);
  const before = stored ?? unconnected(id);
  await replaceRows(writer, scope, 'connections', {
    before: compact([stored]),
    after: [{ ...before, ...change(before) }],
  });
}

/** Stores what a connection brought, and notes when, and what had to be left out. */
export async function storeBatch(
  writer: Writer,
  userId: string,
  id: Connectable,
  batch: CheckedBatch,
): Promise<void> {
  await ingest(writer, clientScope(userId), batch);
  await noteConnection(writer, userId, id, ({ skipped }) => ({
    lastSyncAt: writer.now,
    delayed: false,
    skipped: union(
      skipped,
      batch.skipped.map(({ date }) => date),
    )
      .sort((a, b) => a.localeCompare(b))
      .slice(-REPORTED_SKIPS),
  }));
}
