import type { Stamps } from '@coached/domain/sync/change';
import type { EntityName, Row } from '@coached/domain/sync/entities';
import type { Scope } from '@coached/domain/sync/scope';
import type { Kysely } from 'kysely';
import type { DB as Generated } from './generated.ts';

/** A synced table's type comes from its entity, which knows its enums and the shape of its JSON. */
type SyncedTables = {
  [Name in EntityName]: Row<Name> & { scope: Scope; version: number; stamps: Stamps };
};

export type Tables = Omit<Generated, EntityName> & SyncedTables;

/** The pool, or one transaction. */
export type Database = Kysely<Tables>;
