import { choice, flag, type Infer, record, timeOfDay } from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';
import { addDays, dayIn } from '../time/day.ts';
import { type Instant, later } from '../time/instant.ts';
import { instantAt, timeIn } from '../time/zone.ts';

const schema = record({
  id: choice(['only']),
  hasQuietHours: flag,
  quietFrom: timeOfDay,
  quietUntil: timeOfDay,
  /** Whether a message's words may pass through a push service, and show on a locked screen. */
  showsText: flag,
  mailsUnread: flag,
});

export type NotificationSettings = Infer<typeof schema>;

export const notificationSettings = defineEntity({
  schema,
  scopes: ['account'],
  writes: {
    by: ['owner'],
    create: 'append',
    edit: ['hasQuietHours', 'quietFrom', 'quietUntil', 'showsText', 'mailsUnread'],
  },
});

/** An account has no row until it first changes one of these. */
export const USUAL_NOTIFICATIONS: NotificationSettings = {
  id: 'only',
  hasQuietHours: false,
  quietFrom: '22:00',
  quietUntil: '07:00',
  showsText: false,
  mailsUnread: true,
};

/** The first moment from `now` on that is outside quiet hours. */
export function afterQuietHours(
  { hasQuietHours, quietFrom, quietUntil }: NotificationSettings,
  timezone: string,
  now: Instant,
): Instant {
  if (!hasQuietHours) return now;
  const time = timeIn(timezone, now);
  const isQuiet =
    quietFrom <= quietUntil
      ? quietFrom <= time && time < quietUntil
      : quietFrom <= time || time < quietUntil;
  if (!isQuiet) return now;
  // When clocks go back, a time comes twice, and its first coming may have passed.
  return later(
    now,
    instantAt(timezone, addDays(dayIn(timezone, now), time < quietUntil ? 0 : 1), quietUntil),
  );
}
