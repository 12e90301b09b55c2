import {
  choice,
  flag,
  type Infer,
  integer,
  record,
  timeOfDay,
  weekdays,
} from '../contract/fields.ts';
import { REMINDER_KINDS } from '../notifications/notification.ts';
import { defineEntity } from '../sync/entity.ts';

export const LEAD_MINUTES = [0, 10, 30, 60, 120];
export const MAX_LEAD_MINUTES = 120;

const schema = record({
  id: choice(REMINDER_KINDS),
  enabled: flag,
  /** How long before a workout or a meal. */
  leadMinutes: integer(0, MAX_LEAD_MINUTES),
  /** For check-ins and measuring, and for habits that have no time of their own. */
  time: timeOfDay,
  /** For measuring. */
  weekdays,
});

export type ReminderSetting = Infer<typeof schema>;
export type ReminderKind = ReminderSetting['id'];

export const reminderSettings = defineEntity({
  schema,
  scopes: ['account'],
  writes: {
    by: ['owner'],
    create: 'append',
    edit: ['enabled', 'leadMinutes', 'time', 'weekdays'],
  },
});

const USUAL: Record<ReminderKind, Partial<ReminderSetting>> = {
  workout: {},
  meal: { enabled: false },
  habit: { time: '20:00' },
  checkIn: { time: '09:00' },
  measure: { enabled: false },
};

/** A kind has no row until it is first changed. */
export function settingOf(stored: readonly ReminderSetting[], kind: ReminderKind): ReminderSetting {
  return (
    stored.find(({ id }) => id === kind) ?? {
      id: kind,
      enabled: true,
      leadMinutes: 30,
      time: '07:30',
      weekdays: [1],
      ...USUAL[kind],
    }
  );
}
