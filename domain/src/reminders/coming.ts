import { sortBy } from 'es-toolkit';
import type { Notification, Subject } from '../notifications/notification.ts';
import type { Message, Say } from '../strings/message.ts';
import { type Day, dayIn, daysBetween, daysFrom } from '../time/day.ts';
import { addMs, type Instant, MINUTE_MS } from '../time/instant.ts';
import { instantAt } from '../time/zone.ts';
import { type Agenda, ITEMS } from './items.ts';
import { MAX_LEAD_MINUTES, settingOf } from './setting.ts';

/** A reminder this late is dropped. */
export const STALE_MS = 15 * MINUTE_MS;

export interface Reminder {
  /** Its item and its instant. Each device gets each key once. */
  key: string;
  dueAt: Instant;
  title: Message;
  body: Message;
  data: Subject;
}

/** A stretch of time in one zone. Zone arithmetic is slow, so people in that zone can share it. */
export interface Stretch {
  from: Instant;
  until: Instant;
  days: Day[];
  instantAt(day: Day, time: string): Instant;
}

export function stretchIn(timezone: string, from: Instant, until: Instant): Stretch {
  const first = dayIn(timezone, from);
  const last = dayIn(timezone, addMs(until, MAX_LEAD_MINUTES * MINUTE_MS));
  const known: Record<string, Instant> = {};
  return {
    from,
    until,
    days: daysFrom(first, daysBetween(first, last) + 1),
    instantAt: (day, time) => (known[`${day} ${time}`] ??= instantAt(timezone, day, time)),
  };
}

/** Soonest first, leaving out what is done, moved, paused or switched off. */
export function remindersIn(stretch: Stretch, agenda: Agenda): Reminder[] {
  const reminders = ITEMS.flatMap(([kind, itemsOn]) => {
    const setting = settingOf(agenda.reminderSettings, kind);
    return (setting.enabled ? stretch.days : []).flatMap((day) =>
      itemsOn(day, agenda, setting).map(({ id, time, leadMinutes = 0, title, body }) => {
        const dueAt = addMs(stretch.instantAt(day, time), -leadMinutes * MINUTE_MS);
        return { key: `${kind} ${id} ${dueAt}`, dueAt, title, body, data: { kind, id } };
      }),
    );
  });
  return sortBy(
    reminders.filter(({ dueAt }) => dueAt > stretch.from && dueAt <= stretch.until),
    ['dueAt', 'key'],
  );
}

export function notificationOf({ title, body, data }: Reminder, say: Say): Notification {
  return { title: say(title), body: say(body), data };
}
