import { type Infer, instant, list, nothing, record, requiredText } from '../contract/fields.ts';
import { defineRoute } from '../contract/route.ts';

const held = record({ key: requiredText(300), dueAt: instant });

export type HeldReminder = Infer<typeof held>;

export const holdReminders = defineRoute({
  summary: 'List the reminders that this device shows by itself, so that they are not pushed to it',
  method: 'PUT',
  path: '/api/session/reminders',
  input: record({ held: list(held, 200) }),
  output: nothing,
  access: { role: 'any' },
});
