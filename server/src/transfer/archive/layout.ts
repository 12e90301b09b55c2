import {
  choice,
  count,
  type Infer,
  instant,
  list,
  record,
  text,
  uuid,
} from '@coached/domain/contract/fields';
import { keysOf } from '@coached/domain/contract/keys';
import { uploadKey } from '@coached/domain/media/key';
import { MEDIA_KINDS } from '@coached/domain/media/limits';
import type { EntityName } from '@coached/domain/sync/entities';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { MAX_ZIP_ENTRIES } from '@coached/domain/transfer/limits';
import { kebabCase } from 'es-toolkit';

export const MANIFEST_FILE = 'coached.json';

/** Add one whenever a released row changes its form. The first leads from version 1 to 2. */
const UPGRADES: ((row: unknown, file: string) => unknown)[] = [];

export const ARCHIVE_VERSION = UPGRADES.length + 1;

export function upgradedRow(written: unknown, file: string, version: number): unknown {
  return UPGRADES.slice(version - 1).reduce((row, upgrade) => upgrade(row, file), written);
}

export const manifestSchema = record({
  format: choice(['coached-export']),
  version: count,
  exportedAt: instant,
  userId: uuid,
  media: list(
    record({ key: uploadKey, kind: choice(MEDIA_KINDS), file: text(100) }),
    MAX_ZIP_ENTRIES,
  ),
});

export type ArchiveManifest = Infer<typeof manifestSchema>;

/** The scopes that a user owns, by the folder that holds their tables. */
export const OWN_SCOPES = { account: accountScope, client: clientScope };
export const OWN_KINDS = keysOf(OWN_SCOPES);

export type OwnKind = (typeof OWN_KINDS)[number];

/** They are the user's own, but mean something only beside this server's grants and threads. */
const SERVER_BOUND = new Set<EntityName>(['connections', 'scheduledMessages', 'dismissals']);

export function folderOf(kind: OwnKind, entity: EntityName): OwnKind | 'other' {
  return SERVER_BOUND.has(entity) ? 'other' : kind;
}

/** `other` is for what is tied to the server or to other people on it. It can be read, and is not restored. */
export function recordsFile(folder: OwnKind | 'other', table: string): string {
  return `records/${folder}/${kebabCase(table)}.json`;
}
