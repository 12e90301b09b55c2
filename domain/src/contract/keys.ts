/** The keys of a table that is written out in the code, in their order. */
export function keysOf<Key extends string>(table: Record<Key, unknown>): readonly Key[] {
  // Object.keys forgets the keys' type.
  return Object.keys(table) as Key[];
}
