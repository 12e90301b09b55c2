import { day, type Infer, record, requiredText, rowId, text, uuid } from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';

// These live in the coach's account, which no client's device can follow. `clientId` is a user's id,
// or a pending client's invite's. It is never part of a row's id, which a tombstone would keep.
const ofCoach = { by: ['owner'], role: 'coach', create: 'lastWriteWins', delete: true } as const;

export const clientTag = requiredText(30);
export const clientNoteText = requiredText(5000);

export const clientTags = defineEntity({
  schema: record({ id: rowId, clientId: uuid, tag: clientTag }),
  scopes: ['account'],
  writes: { ...ofCoach, edit: [] },
});

const note = record({ id: rowId, clientId: uuid, date: day, text: clientNoteText });

export type ClientNote = Infer<typeof note>;

export const clientNotes = defineEntity({
  schema: note,
  scopes: ['account'],
  writes: { ...ofCoach, edit: ['text'] },
  shelf: { kind: 'group', field: 'clientId' },
});

/** It holds while the client's need of this kind has this mark. */
export const dismissals = defineEntity({
  schema: record({ id: rowId, clientId: uuid, kind: text(30), mark: text(240) }),
  scopes: ['account'],
  writes: { ...ofCoach, edit: [] },
});

/** A tag typed in another case is the one that is already in use. */
export function spelledAsUsed(typed: string, used: readonly string[]): string {
  const tag = typed.trim();
  return used.find((each) => each.toLowerCase() === tag.toLowerCase()) ?? tag;
}
