import type { ObjectSchema } from 'yup';
import type { Role } from '../accounts/profile.ts';
import type { Claim } from '../contract/route.ts';
import type { Instant } from '../time/instant.ts';
import type { Relation, ScopeKind } from './scope.ts';

export interface AnyRow {
  id: string;
  [field: string]: unknown;
}

export interface WriteRules<Editable> {
  by: readonly Relation[];
  role?: Role;
  /** What a second create of one id does: nothing, or an edit. Left out, devices create none. */
  create?: 'append' | 'lastWriteWins';
  /**
   * The fields that the server sets on a new row, from the time that it arrives, which must be what
   * it is shelved under. A device sends such rows strictly in the order that it made them.
   */
  onArrival?(at: Instant): Record<string, unknown>;
  edit: readonly Editable[];
  delete?: boolean;
  /** What else a writer must be, to write the row with this `id` and give it these values. */
  claims?(values: Record<string, unknown>): Claim[];
}

/**
 * Rows that pile up are shelved under one field. They reach a new device behind its working set,
 * and leave its storage only when asked for. The recent days of `history` stay in the working set.
 */
export interface Shelf<Field> {
  kind: 'history' | 'group';
  field: Field;
}

/** A synced table. Its routes, feed, place on the device and hooks all follow from this. */
export interface Entity<Row extends AnyRow = AnyRow, Editable = keyof Row & string> {
  schema: ObjectSchema<Row>;
  scopes: readonly ScopeKind[];
  /** Left out where only the server writes. */
  writes?: WriteRules<Editable>;
  /** The row that this one belongs to. It is sent after its parent, and deleted with it. */
  parent?: { entity: { schema: unknown }; field: keyof Row & string };
  shelf?: Shelf<keyof Row & string>;
  /** Fields that hold the key of a media file, which the row's readers may see. Index each. */
  media?: readonly (keyof Row & string)[];
}

export function defineEntity<Row extends AnyRow, const Editable extends keyof Row = never>(
  entity: Entity<Row, Editable>,
): Entity<Row, Editable> {
  return entity;
}
