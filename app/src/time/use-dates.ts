import { addDays, type Day, daysBetween, toDay } from '@coached/domain/time/day';
import { clockTimeMs } from '@coached/domain/time/instant';
import { memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  dayOfMonth: { day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

const A_SUNDAY = toDay('2023-12-31');

// A day has no zone, so it is both read and written as UTC. Formatters are slow to make.
const formatters = memoize((locale: string) =>
  memoize((style: Style) => new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' })),
);

export interface Dates {
  day(day: Day, style: Exclude<Style, 'time'>): string;
  weekday(weekday: number, style: Extract<Style, `weekday${string}`>): string;
  /** From `HH:MM`. */
  time(time: string): string;
  /** "Today", "Yesterday" or "Tomorrow", or else the date. */
  near(day: Day, today: Day): string;
  /** "Today", "Yesterday", or how many days ago. */
  ago(day: Day, today: Day): string;
}

export function useDates(): Dates {
  const { t, i18n } = useTranslation();
  return useMemo(() => {
    const formatter = formatters(i18n.language);
    const day: Dates['day'] = (value, style) =>
      formatter(style).format(new Date(`${value}T00:00:00Z`));
    const names = [t('app.yesterday'), t('app.today'), t('app.tomorrow')];
    return {
      day,
      weekday: (weekday, style) => day(addDays(A_SUNDAY, weekday), style),
      time: (time) => formatter('time').format(clockTimeMs(time)),
      near(value, today) {
        const gap = daysBetween(today, value);
        return names[gap + 1] ?? day(value, Math.abs(gap) < 180 ? 'short' : 'withYear');
      },
      ago(value, today) {
        const gap = daysBetween(today, value);
        return names[gap + 1] ?? t('app.daysAgo', { count: -gap });
      },
    };
  }, [t, i18n.language]);
}
