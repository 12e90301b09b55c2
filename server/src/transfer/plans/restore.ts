import { profiles } from '@coached/domain/accounts/profile';
import { validate } from '@coached/domain/contract/validate';
import { claimsToName, ownerOf } from '@coached/domain/media/key';
import { type Change, deleteRow, editRow } from '@coached/domain/sync/change';
import { ENTITY_NAMES, type EntityName, entityOf } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import { clientScope } from '@coached/domain/sync/scope';
import { severed } from '@coached/domain/sync/sever';
import { camelCase, partition, pick, sortBy, sumBy } from 'es-toolkit';
import { profileOf } from '../../accounts/users.ts';
import type { Database } from '../../database/schema.ts';
import { commitChanges } from '../../sync/commit.ts';
import { readStates } from '../../sync/read.ts';
import type { Writer } from '../../sync/writer.ts';
import { OWN_SCOPES, type OwnKind } from '../archive/layout.ts';
import { type Archive, type ArchiveTable, readingsIn } from '../archive/read.ts';
import { countReadings, type Planned, previewOf, type Undoing } from './plan.ts';
import { missingMedia } from './restore-media.ts';

export interface ArchivePlan {
  kind: 'archive';
  profile?: AnyRow;
  tables: ArchiveTable[];
  media: Archive['media'];
}

/** Steps must not tick habits afresh, nor logs earn badges afresh. */
const RESTORED_FIRST = new Set<EntityName>(['dailyActivities', 'badges']);

/** Rows name each other by text. A column of UUIDs names a user, or something else beyond the scope. */
async function outwardFields(db: Database): Promise<Set<string>> {
  const tables = await db.introspection.getTables();
  return new Set(
    tables.flatMap(({ name, columns }) =>
      columns
        .filter(({ dataType }) => dataType.endsWith('uuid'))
        .map((column) => `${camelCase(name)}.${camelCase(column.name)}`),
    ),
  );
}

/** Keeps the rows that the account lacks, with every tie to another person or their files cut. */
export async function planRestore(
  db: Database,
  userId: string,
  archive: Archive,
): Promise<Planned<ArchivePlan>> {
  const outward = await outwardFields(db);
  const { skipped } = archive;
  const [[own], rest] = partition(archive.tables, ({ entity }) => entity === 'profiles');

  function untied(entity: EntityName, row: AnyRow): AnyRow | undefined {
    const isTie = (value: string, field: string): boolean =>
      outward.has(`${entity}.${field}`)
        ? value !== userId
        : Boolean(entityOf(entity).media?.includes(field)) &&
          claimsToName(value).length > 0 &&
          ownerOf(value) !== userId;
    return severed(entity, row, isTie);
  }

  const tables: ArchiveTable[] = [];
  for (const { kind, entity, rows } of rest) {
    const states = await readStates(
      db,
      OWN_SCOPES[kind](userId),
      entity,
      rows.map(({ value }) => value.id),
    );
    const fresh = rows.flatMap(({ value, place }) => {
      const isHere = states.get(value.id)?.kind === 'live';
      const row = isHere ? undefined : untied(entity, value);
      if (!row) skipped.push({ ...place, reason: isHere ? 'duplicate' : 'otherPerson' });
      return row ? { value: row, place } : [];
    });
    tables.push({ kind, entity, rows: fresh });
  }

  const { counts, dates } = countReadings(readingsIn(tables));
  const rowsOf = (...names: EntityName[]): number =>
    sumBy(tables, ({ entity, rows }) => (names.includes(entity) ? rows.length : 0));
  const counted = rowsOf(
    'workoutLogs',
    'measurements',
    'nutritionEntries',
    'dailyActivities',
    'programs',
  );
  const [first] = own?.rows ?? [];
  return {
    plan: {
      kind: 'archive',
      profile: first && untied('profiles', first.value),
      tables,
      media: archive.media,
    },
    preview: previewOf({
      sources: ['coached'],
      counts: {
        ...counts,
        programs: rowsOf('programs'),
        files: (await missingMedia(db, archive.media)).length,
        otherRecords: rowsOf(...ENTITY_NAMES) - counted,
      },
      dates,
      skipped,
    }),
  };
}

/** Sets only what a user may edit, and so grants no role. Gives the change that puts it back. */
async function restoreProfile(writer: Writer, userId: string, exported: AnyRow): Promise<Change> {
  const profile = validate(profiles.schema, exported);
  const editable = profiles.writes?.edit ?? [];
  const before = await profileOf(writer.db, userId);
  await commitChanges(writer, clientScope(userId), [
    editRow('profiles', userId, pick(profile, editable)),
  ]);
  return editRow('profiles', userId, pick(before, editable));
}

/** The effects of a coach's content reach their clients' rows, which an import must not. */
export function withoutEffects(writer: Writer): Writer {
  return { ...writer, effects: {} };
}

export async function storeRestore(
  writer: Writer,
  userId: string,
  plan: ArchivePlan,
): Promise<Undoing> {
  const undoing: Record<OwnKind, Change[]> = { account: [], client: [] };
  if (plan.profile) undoing.client.push(await restoreProfile(writer, userId, plan.profile));
  for (const { kind, entity, rows } of sortBy(plan.tables, [
    (table) => !RESTORED_FIRST.has(table.entity),
  ])) {
    const creates = rows.map(({ value }): Change => ({
      kind: 'create',
      entity,
      id: value.id,
      row: value,
    }));
    await commitChanges(
      kind === 'account' ? withoutEffects(writer) : writer,
      OWN_SCOPES[kind](userId),
      creates,
    );
    for (const { id } of creates) undoing[kind].push(deleteRow(entity, id));
  }
  return undoing;
}
