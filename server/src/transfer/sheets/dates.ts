import { type Day, isDay } from '@coached/domain/time/day';
import { DAY_MS, type Instant, SECOND_MS, toInstant } from '@coached/domain/time/instant';
import { instantAt } from '@coached/domain/time/zone';
import type { Doubts } from '../findings/doubts.ts';
import { lettersOf, monthNamedIn } from './months.ts';

/** A date as a file writes it. */
export interface WrittenMoment {
  date: Day;
  /** `HH:MM:SS`. Noon, where the file gives none. */
  time: string;
  /** Its offset from UTC, where the file gives one. */
  offset?: string;
}

const TIME =
  /T?(?<!\d)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(Z|UTC|GMT)?([+-]\d\d:?\d\d)?/i;
/** A spreadsheet that has lost a date's format shows the days since this one. */
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function dayOf(year: number, month: number, dayOfMonth: number): Day | undefined {
  const century = year < 70 ? 2000 : 1900;
  const written = `${year < 100 ? century + year : year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;
  return isDay(written) ? written : undefined;
}

function parseDay(written: string, doubts: Doubts): Day | undefined {
  const numbers = (written.replace(/^(\d{4})(\d\d)(\d\d)\b/, '$1-$2-$3').match(/\d+/g) ?? []).map(
    Number,
  );
  const [first = NaN, second = NaN, third = NaN] = numbers;
  if (numbers.length === 2) {
    const month = monthNamedIn(lettersOf(written)) ?? NaN;
    return first > 31 ? dayOf(first, month, second) : dayOf(second, month, first);
  }
  if (numbers.length !== 3) return undefined;
  if (first > 31) return dayOf(first, second, third);

  const dayFirst = dayOf(third, second, first);
  const monthFirst = dayOf(third, first, second);
  if (dayFirst === monthFirst) return dayFirst;
  if (dayFirst && monthFirst)
    return doubts.ask('dateOrder') === 'day-first' ? dayFirst : monthFirst;
  doubts.notice('dateOrder', dayFirst ? 'day-first' : 'month-first');
  return dayFirst ?? monthFirst;
}

export function parseMoment(written: string, doubts: Doubts): WrittenMoment | undefined {
  if (/^[2-5]\d{4}([.,]\d+)?$/.test(written)) {
    const days = Number(written.replace(',', '.'));
    const spelt = toInstant(
      SPREADSHEET_EPOCH_MS + Math.round((days * DAY_MS) / SECOND_MS) * SECOND_MS,
    );
    return parseMoment(spelt.slice(0, Number.isInteger(days) ? 10 : 19), doubts);
  }
  const [, hours = '12', minutes = '00', seconds = '00', half, utc, offset] =
    TIME.exec(written) ?? [];
  const afternoon = half?.toLowerCase() === 'p' ? 12 : 0;
  const hour = half ? (Number(hours) % 12) + afternoon : Number(hours);
  const date = parseDay(written.replace(TIME, ' '), doubts);
  const time = `${twoDigits(hour)}:${minutes}:${seconds}`;
  if (!date || hour > 23 || Number.isNaN(Date.parse(`${date}T${time}${offset ?? 'Z'}`)))
    return undefined;
  return { date, time, offset: offset ?? (utc && 'Z') };
}

export function instantOf({ date, time, offset }: WrittenMoment, zone: string): Instant {
  return offset ? toInstant(`${date}T${time}${offset}`) : instantAt(zone, date, time);
}
