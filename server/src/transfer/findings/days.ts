import type { Metric } from '@coached/domain/activity/activity';
import { MACRO_FIELDS, type Macros, macrosFrom } from '@coached/domain/nutrition/macros';
import {
  BODY_QUANTITIES,
  type BodyField,
  type BodyValues,
} from '@coached/domain/progress/measurement';
import type { Day } from '@coached/domain/time/day';
import { round } from 'es-toolkit';
import type { WrittenMoment } from '../sheets/dates.ts';
import type { Place, Placed, SkipRow } from './place.ts';

type OfDay<Values> = Map<Day, Placed<{ date: Day } & Values>>;

/** Gathers readings into the one row a day that a source has of each kind. */
export interface FoundDays {
  measurements: OfDay<BodyValues>;
  dailyActivities: OfDay<Partial<Record<Metric, number>>>;
  nutritionEntries: OfDay<Macros>;
  /** A day keeps its latest value of each field. */
  measure(place: Place, at: WrittenMoment, field: BodyField, value: number): void;
  addActivity(place: Place, date: Day, metric: Metric, amount: number | undefined): void;
  addFood(place: Place, date: Day, food: Partial<Macros>): void;
}

function rowOn<Values>(
  rows: OfDay<Values>,
  place: Place,
  blank: { date: Day } & NoInfer<Values>,
): Values {
  const row = rows.get(blank.date) ?? { place, value: blank };
  rows.set(blank.date, row);
  return row.value;
}

export function createFoundDays(skip: SkipRow): FoundDays {
  const latest = new Map<string, Placed<string>>();
  const days: FoundDays = {
    measurements: new Map(),
    dailyActivities: new Map(),
    nutritionEntries: new Map(),

    measure(place, { date, time }, field, value) {
      const { min, max } = BODY_QUANTITIES[field];
      if (!(value >= min && value <= max)) return skip(place, 'outsideLimits', field);
      const rival = latest.get(date + field);
      if (rival && rival.value > time) return skip(place, 'laterReading', field);
      if (rival) skip(rival.place, 'laterReading', field);
      latest.set(date + field, { place, value: time });
      rowOn(days.measurements, place, { date })[field] = value;
    },

    addActivity(place, date, metric, amount) {
      if (!amount) return skip(place, 'empty');
      const row = rowOn(days.dailyActivities, place, { date });
      row[metric] = (row[metric] ?? 0) + Math.round(amount);
    },

    addFood(place, date, food) {
      if (!MACRO_FIELDS.some((field) => food[field])) return skip(place, 'empty');
      const row = rowOn(days.nutritionEntries, place, { date, ...macrosFrom(() => 0) });
      for (const field of MACRO_FIELDS) row[field] = round(row[field] + (food[field] ?? 0), 6);
    },
  };
  return days;
}
