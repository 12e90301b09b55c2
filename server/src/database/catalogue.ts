import { ENTITY_NAMES, entityOf } from '@coached/domain/sync/entities';
import type { Tables } from './schema.ts';

/**
 * Whose rows a table holds, by the column that tells. Export and erasure walk these. Of several
 * users, the first owns the row and exports it, and it is erased with any of them.
 */
export type Holder<Column = string> =
  | { user: readonly Column[] }
  | { scope: Column }
  | { email: Column }
  | 'nobody';

export interface TableDeclaration<Column = string> {
  holder: Holder<Column>;
  /** Columns that hold the key of a media file. */
  media?: readonly Column[];
}

export type TableDeclarations = {
  [Table in keyof Tables]?: TableDeclaration<keyof Tables[Table] & string>;
};

export function catalogueOf(
  features: readonly { tables?: TableDeclarations }[],
): Map<string, TableDeclaration> {
  return new Map<string, TableDeclaration>([
    ...ENTITY_NAMES.map(
      (name) => [name, { holder: { scope: 'scope' }, media: entityOf(name).media }] as const,
    ),
    ...features.flatMap(({ tables = {} }) => Object.entries(tables)),
  ]);
}
