import { text as wholeText } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { Schema } from '@coached/domain/contract/fields';
import { Refusal } from '@coached/domain/contract/problem';
import { validate } from '@coached/domain/contract/validate';
import type { Readings } from '@coached/domain/devices/batch';
import { ownerOf } from '@coached/domain/media/key';
import { entitiesIn, type EntityName, entityOf, type Row } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import { MAX_TEXT_BYTES, textTooLarge } from '@coached/domain/transfer/limits';
import { damagedFile, newerExport } from '@coached/domain/transfer/problems';
import { attempt, isPlainObject, sumBy } from 'es-toolkit';
import type { FilePart } from '../files/parts.ts';
import type { Placed, SkippedRow } from '../findings/place.ts';
import { archivedClient, type ArchivedClient } from './clients.ts';
import {
  ARCHIVE_VERSION,
  type ArchiveManifest,
  folderOf,
  MANIFEST_FILE,
  manifestSchema,
  OWN_KINDS,
  type OwnKind,
  recordsFile,
  upgradedRow,
} from './layout.ts';

const ROWS_AT_A_TIME = 20;

/** They follow from logs and checks. */
const DERIVED = new Set<EntityName>(['exerciseRecords', 'personalBests', 'habitRecords']);

export interface ArchiveTable {
  kind: OwnKind;
  entity: EntityName;
  rows: Placed<AnyRow>[];
}

export interface Archive {
  media: ArchiveManifest['media'];
  tables: ArchiveTable[];
  clients: Placed<ArchivedClient>[];
  skipped: SkippedRow[];
}

/** The parts of an export of ours by name, even if it was unpacked and zipped again inside a folder. */
export function archiveParts(parts: readonly FilePart[]): Map<string, FilePart> | undefined {
  const manifest = parts.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST_FILE}`))?.name;
  if (!manifest) return undefined;
  return new Map(
    parts.map((part) => [part.name?.slice(manifest.length - MANIFEST_FILE.length) ?? '', part]),
  );
}

function refuse(): never {
  throw new Refusal(damagedFile);
}

async function jsonIn(part: FilePart, rewrite = (json: string): string => json): Promise<unknown> {
  const json = rewrite(await wholeText(part.chunks()));
  return attempt<unknown, Error>(() => JSON.parse(json))[1] ?? refuse();
}

async function manifestIn(parts: ReadonlyMap<string, FilePart>): Promise<ArchiveManifest> {
  const manifest = await jsonIn(parts.get(MANIFEST_FILE) ?? refuse());
  if (isPlainObject(manifest) && manifest.version > ARCHIVE_VERSION) throw new Refusal(newerExport);
  return attempt(() => validate(manifestSchema, manifest))[1] ?? refuse();
}

/** Reads an export's rows, each checked by its schema. Its owner's id becomes `userId` wherever it stands. */
export async function readArchive(
  parts: ReadonlyMap<string, FilePart>,
  userId?: string,
): Promise<Archive> {
  if (
    sumBy([...parts], ([name, { bytes }]) => (name.endsWith('.json') ? bytes : 0)) > MAX_TEXT_BYTES
  )
    throw new Refusal(textTooLarge);
  const manifest = await manifestIn(parts);
  if (manifest.media.some(({ key, file }) => ownerOf(key) !== manifest.userId || !parts.has(file)))
    refuse();
  const adopted = (json: string): string =>
    json.replaceAll(manifest.userId, userId ?? manifest.userId);
  const skipped: SkippedRow[] = [];

  async function rowsIn<Value>(file: string, schema: Schema<Value>): Promise<Placed<Value>[]> {
    const part = parts.get(file);
    const values = part ? await jsonIn(part, adopted) : [];
    const rows: Placed<Value>[] = [];
    for (const [index, written] of (Array.isArray(values) ? values : refuse()).entries()) {
      // Each row has a line to itself, under the opening bracket.
      const place = { file, line: index + 2 };
      const [, value] = attempt(() =>
        validate(schema, upgradedRow(written, file, manifest.version)),
      );
      if (value) rows.push({ place, value });
      else skipped.push({ ...place, reason: 'outsideLimits' });
      if (index % ROWS_AT_A_TIME === 0) await setImmediate();
    }
    return rows;
  }

  const tables: ArchiveTable[] = [];
  for (const kind of OWN_KINDS) {
    for (const entity of entitiesIn(kind).filter(
      (each) => !DERIVED.has(each) && folderOf(kind, each) === kind,
    )) {
      const rows = await rowsIn(recordsFile(kind, entity), entityOf(entity).schema);
      // Every entity's schema has an id.
      if (rows.length > 0) tables.push({ kind, entity, rows: rows as Placed<AnyRow>[] });
    }
  }
  return {
    media: manifest.media.map((each) => ({ ...each, key: adopted(each.key) })),
    tables,
    clients: await rowsIn(recordsFile('account', 'clients'), archivedClient),
    skipped,
  };
}

export function archivedRows<Name extends EntityName>(
  tables: readonly ArchiveTable[],
  name: Name,
): Row<Name>[] {
  // Each row was checked by its entity's schema.
  return tables.flatMap(({ entity, rows }) =>
    entity === name ? rows.map(({ value }) => value as Row<Name>) : [],
  );
}

export function readingsIn(tables: readonly ArchiveTable[]): Readings {
  // Each row was checked by its entity's schema.
  return Object.fromEntries(
    tables.map(({ entity, rows }) => [entity, rows.map(({ value }) => value)]),
  );
}
