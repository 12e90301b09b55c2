import { defineTable, type Table } from './table.ts';

export const DRAFTS = 'drafts';

/** Something kept on this device alone, such as the running workout or an unsent text. */
export interface Draft<Value> {
  id: string;
  table: Table<Value>;
}

export function defineDraft<Value>(id: string): Draft<Value> {
  return { id, table: defineTable(DRAFTS) };
}
