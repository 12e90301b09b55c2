import { choice, type Infer, record, rowId } from '../contract/fields.ts';
import type { Instant } from '../time/instant.ts';

export const ANDROID_CHANNEL = 'default';

export const REMINDER_KINDS = ['workout', 'meal', 'habit', 'checkIn', 'measure'] as const;

/** What a notification is about, which decides the screen that a tap opens. */
export const subject = record({
  kind: choice([...REMINDER_KINDS, 'rest', 'message', 'reply']),
  id: rowId,
});

export type Subject = Infer<typeof subject>;

/** It shows on a locked screen and passes through a push service, so it holds no health value. */
export interface Notification {
  title: string;
  body: string;
  data: Subject;
}

export interface LocalNotification extends Notification {
  id: string;
  at: Instant;
}
