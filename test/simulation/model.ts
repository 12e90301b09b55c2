import assert from 'node:assert/strict';
import { ENTITY_NAMES, entityOf, parentOf } from '@coached/domain/sync/entities';
import type { Write } from '@coached/domain/sync/write';
import type { Database } from '@coached/server/database/schema';
import { readRow } from '@coached/server/sync/read';

interface Modelled {
  write: Write;
  createdAt?: string;
  deletedAt?: string;
  fields: Map<string, { value: unknown; stamp: string }>;
}

/**
 * What the rows must be after these writes, in the order that they reached the server and with
 * the stamps that it gave them. It states the conflict rules again, on purpose without their code.
 */
function modelOf(writes: Write[]) {
  const rows = new Map<string, Modelled>();
  for (const write of writes) {
    const { scope, intent, stamp } = write;
    if (intent.kind === 'action') continue;
    const key = `${scope} ${intent.entity} ${intent.id}`;
    // A row that no device can create was made by the server, before any of this.
    const row = rows.get(key) ?? {
      write,
      fields: new Map(),
      createdAt: entityOf(intent.entity).writes?.create ? undefined : '',
    };
    rows.set(key, row);
    const isLive = row.createdAt !== undefined;

    if (intent.kind === 'delete') {
      if (stamp >= (row.createdAt ?? row.deletedAt ?? ''))
        rows.set(key, { write, deletedAt: stamp, fields: new Map() });
      continue;
    }
    const appends = entityOf(intent.entity).writes?.create === 'append';
    if (intent.kind === 'create' && isLive && appends) continue;
    if (intent.kind === 'create' && !isLive && stamp >= (row.deletedAt ?? ''))
      row.createdAt = stamp;
    if (row.createdAt === undefined) continue;
    for (const [field, value] of Object.entries(
      intent.kind === 'create' ? intent.row : intent.fields,
    )) {
      if (stamp >= (row.fields.get(field)?.stamp ?? row.createdAt))
        row.fields.set(field, {
          value,
          stamp: appends && intent.kind === 'create' && field !== 'id' ? '' : stamp,
        });
    }
    row.createdAt = row.fields.get('id')?.stamp ?? row.createdAt;
  }
  return rows;
}

export async function assertServerMatchesModel(db: Database, writes: Write[]) {
  const rows = modelOf(writes);
  for (const [key, { write, createdAt, fields }] of rows) {
    const { scope, intent } = write;
    if (intent.kind === 'action') continue;
    const parent = parentOf(intent.entity);
    const isOrphan =
      parent &&
      rows.get(`${scope} ${parent.entity} ${String(fields.get(parent.field)?.value)}`)?.deletedAt;
    const stored = await readRow(db, scope, intent.entity, intent.id);
    if (createdAt === undefined || isOrphan)
      assert.equal(stored, undefined, `${key} should be gone`);
    else
      for (const [field, { value }] of fields)
        if (!(field in (entityOf(intent.entity).writes?.onArrival?.(write.stamp) ?? {})))
          assert.deepEqual(stored?.[field], value, `${key} has the wrong ${field}`);
  }
}

export const WRITTEN_ENTITIES = ENTITY_NAMES.filter((name) => entityOf(name).writes);
