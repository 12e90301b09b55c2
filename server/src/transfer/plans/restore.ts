import type { Profile } from '@coached/domain/accounts/profile';
import { claimsToName, ownerOf } from '@coached/domain/media/key';
import { ENTITY_NAMES, type EntityName, entityOf } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import { clientScope } from '@coached/domain/sync/scope';
import { severed } from '@coached/domain/sync/sever';
import { dayIn } from '@coached/domain/time/day';
import type { ImportPreview } from '@coached/domain/transfer/preview';
import { camelCase, partition, sumBy, union } from 'es-toolkit';
import { coachProblem } from '../../accounts/admission.ts';
import { emailOf, profileOf } from '../../accounts/users.ts';
import { PRIVATE_ENTITIES } from '../../dashboard/private-rows.ts';
import type { Database } from '../../database/schema.ts';
import { readStates } from '../../sync/read.ts';
import type { ArchivedClient } from '../archive/clients.ts';
import { OWN_SCOPES } from '../archive/layout.ts';
import { type Archive, archivedRows, type ArchiveTable, readingsIn } from '../archive/read.ts';
import type { SkippedRow } from '../findings/place.ts';
import type { ImportServices } from '../imports/record.ts';
import { countReadings, type Planned, previewOf } from './plan.ts';
import { planClients } from './restore-clients.ts';
import { missingMedia } from './restore-media.ts';
import { endMealPlans } from './running-plans.ts';

export interface ArchivePlan {
  kind: 'archive';
  profile?: Profile;
  tables: ArchiveTable[];
  clients: ArchivedClient[];
  media: Archive['media'];
}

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

/** The rows that the account lacks, with every tie cut but those to the user and their own clients. */
async function lackedRows(
  db: Database,
  userId: string,
  { tables, skipped }: Pick<Archive, 'tables' | 'skipped'>,
  idsHere: ReadonlyMap<string, string>,
): Promise<ArchiveTable[]> {
  const outward = await outwardFields(db);

  function untied(entity: EntityName, row: AnyRow): AnyRow | undefined {
    if (PRIVATE_ENTITIES.some((each) => each === entity)) {
      const clientId = idsHere.get(String(row.clientId));
      return clientId ? { ...row, clientId } : undefined;
    }
    const isTie = (value: string, field: string): boolean =>
      outward.has(`${entity}.${field}`)
        ? value !== userId
        : Boolean(entityOf(entity).media?.includes(field)) &&
          claimsToName(value).length > 0 &&
          ownerOf(value) !== userId;
    return severed(entity, row, isTie);
  }

  const lacked: ArchiveTable[] = [];
  for (const { kind, entity, rows } of tables) {
    const states = await readStates(
      db,
      OWN_SCOPES[kind](userId),
      entity,
      rows.map(({ value }) => value.id),
    );
    const fresh = rows.flatMap(({ value, place }) => {
      const isHere = entity !== 'profiles' && states.get(value.id)?.kind === 'live';
      const row = isHere ? undefined : untied(entity, value);
      if (!row) skipped.push({ ...place, reason: isHere ? 'duplicate' : 'otherPerson' });
      return row ? { value: row, place } : [];
    });
    lacked.push({ kind, entity, rows: fresh });
  }
  return lacked;
}

function restorePreview(
  { tables, clients }: ArchivePlan,
  files: number,
  skipped: readonly SkippedRow[],
): ImportPreview {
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
  return previewOf({
    sources: ['coached'],
    counts: {
      ...counts,
      clients: clients.length,
      programs: rowsOf('programs'),
      files,
      otherRecords: rowsOf(...ENTITY_NAMES) - counted,
    },
    dates,
    skipped,
  });
}

export async function planRestore(
  { db, clock, settings }: ImportServices,
  userId: string,
  archive: Archive,
): Promise<Planned<ArchivePlan>> {
  const { skipped, media } = archive;
  const [own, address] = [await profileOf(db, userId), await emailOf(db, userId)];
  const wanted = archivedRows(archive.tables, 'profiles').flatMap((each) => each.roles);
  const roles = union(
    wanted.filter((role) => !coachProblem(settings, address, role)),
    own.roles,
  );

  const [clients, barred] = partition(archive.clients, () => roles.includes('coach'));
  for (const { place } of barred) skipped.push({ ...place, reason: 'notCoach' });
  const { invited, idsHere } = await planClients(db, userId, { clients, skipped });

  const lacked = await lackedRows(db, userId, archive, idsHere);
  const [exported] = archivedRows(lacked, 'profiles');
  const tables = lacked.filter(({ entity }) => entity !== 'profiles');
  const plan: ArchivePlan = {
    kind: 'archive',
    profile: exported && { ...exported, roles },
    tables: await endMealPlans(
      db,
      clientScope(userId),
      { tables, skipped },
      dayIn(own.timezone, clock()),
    ),
    clients: invited,
    media,
  };
  return { plan, preview: restorePreview(plan, (await missingMedia(db, media)).length, skipped) };
}
