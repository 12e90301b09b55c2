import type { Day } from '@coached/domain/time/day';
import { maxBy, memoize } from 'es-toolkit';
import type { Place, Placed } from '../../findings/place.ts';

type Totals<Field extends string> = Partial<Record<Field, number>>;

export interface DailyTotals<Field extends string> {
  add(place: Place, date: Day, recorder: string, field: Field, amount: number): void;
  /** Two apps or devices may record the same thing, so each day takes the one with most of this. */
  fullest(field: Field): { place: Place; date: Day; totals: Totals<Field> }[];
}

export function createDailyTotals<Field extends string>(): DailyTotals<Field> {
  const byDay = new Map<Day, Placed<Map<string, Totals<Field>>>>();
  // A name is a slice of the text around it, and keeps all that in memory. So only its first copy is kept.
  const firstCopyOf = memoize((name: string) => name);
  return {
    add(place, date, recorder, field, amount) {
      const day = byDay.get(date) ?? { place, value: new Map<string, Totals<Field>>() };
      const totals: Totals<Field> = day.value.get(recorder) ?? {};
      totals[field] = (totals[field] ?? 0) + amount;
      day.value.set(firstCopyOf(recorder), totals);
      byDay.set(date, day);
    },
    fullest: (field) =>
      Array.from(byDay, ([date, { place, value }]) => ({
        place,
        date,
        totals: maxBy([...value.values()], (totals) => totals[field] ?? 0) ?? {},
      })),
  };
}
