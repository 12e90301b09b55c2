import {
  day,
  type Infer,
  list,
  record,
  requiredText,
  rowId,
  text,
  uuid,
} from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';

// These live in the coach's account, which no client's device can follow.
const ofCoach = { by: ['owner'], role: 'coach', create: 'lastWriteWins', delete: true } as const;

export const clientTag = requiredText(30);
export const clientNoteText = requiredText(5000);

/** Its id is the client's. */
export const clientTags = defineEntity({
  schema: record({ id: uuid, tags: list(clientTag, 20) }),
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

/** Its id is the client's and the kind of need. It holds while the need has this mark. */
export const dismissals = defineEntity({
  schema: record({ id: rowId, mark: text(240) }),
  scopes: ['account'],
  writes: { ...ofCoach, edit: [] },
});

/** A tag typed in another case is the one that is already in use. */
export function spelledAsUsed(typed: string, used: readonly string[]): string {
  const tag = typed.trim();
  return used.find((each) => each.toLowerCase() === tag.toLowerCase()) ?? tag;
}
