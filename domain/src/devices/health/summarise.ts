import { groupBy, omit, orderBy, sumBy, uniqBy } from 'es-toolkit';
import { sleepByDay } from '../../activity/sleep.ts';
import { type Macros, macrosFrom } from '../../nutrition/macros.ts';
import { type Day, dayIn } from '../../time/day.ts';
import { toStored } from '../../units/units.ts';
import type { DataKind } from '../batch.ts';
import { isWithin, type Span } from '../span.ts';
import { nightsIn } from './nights.ts';
import type { Report } from './report.ts';
import type { Period, Sample } from './sample.ts';

/** The samples of one kind, from the day before a span to its end. */
export interface Gathered {
  kind: DataKind;
  span: Span;
  samples: readonly Sample[];
  /** The store said that something of this kind was deleted. */
  hasDeletions: boolean;
}

type Dated<Kind extends DataKind> = Sample<Kind> & { date: Day };

function lastOfEachDay<Each extends Period & { date: Day }>(samples: Each[]): Each[] {
  return uniqBy(orderBy(samples, ['startedAt'], ['desc']), ({ date }) => date);
}

/** Two apps may hold the same meals, so the one with the fuller day stands. */
function foodByDay(samples: Dated<'nutrition'>[]): (Macros & { date: Day })[] {
  const totals = Object.values(groupBy(samples, ({ date, app }) => `${date} ${app}`)).flatMap(
    (foods) =>
      foods.slice(0, 1).map(({ date }) => ({
        date,
        ...macrosFrom((field) => sumBy(foods, (food) => food[field] ?? 0)),
      })),
  );
  return uniqBy(orderBy(totals, ['kcal'], ['desc']), ({ date }) => date).filter(
    ({ kcal }) => kcal > 0,
  );
}

/** Turns a health store's samples into days. */
export function summariseSamples(
  gathered: readonly Gathered[],
  timezone: string,
): Omit<Report, 'source' | 'connects' | 'kinds'> {
  const all = gathered.flatMap(({ samples }) => samples);
  const ofKind = <Kind extends DataKind>(kind: Kind): Sample<Kind>[] =>
    all.filter((sample): sample is Sample & Sample<Kind> => sample.kind === kind);
  const isAsked = (kind: DataKind, date: Day): boolean =>
    gathered.some((each) => each.kind === kind && isWithin(each.span, date));
  const dated = <Kind extends DataKind>(kind: Kind): Dated<Kind>[] =>
    ofKind(kind)
      .map((sample) => ({ ...sample, date: dayIn(timezone, sample.startedAt) }))
      .filter(({ date }) => isAsked(kind, date));
  const nights = nightsIn(ofKind('sleep')).map(({ wokeAt, seconds }) => ({
    date: dayIn(timezone, wokeAt),
    seconds,
  }));

  return {
    // HealthKit answers a refused read with no samples, so an empty answer alone deletes nothing.
    covers: gathered
      .filter(({ samples, hasDeletions }) => hasDeletions || samples.length > 0)
      .map(({ kind, span }) => ({ kind, ...span })),
    recordings: dated('workouts').map((workout) => omit(workout, ['kind'])),
    measurements: [
      ...lastOfEachDay(dated('weight')).map(({ date, value, unit }) => ({
        date,
        weightKg: toStored(value, unit),
      })),
      ...lastOfEachDay(dated('bodyFat')).map(({ date, percent }) => ({
        date,
        bodyFatPct: percent,
      })),
    ],
    dailyActivities: [
      ...dated('steps').flatMap(({ date, count }) =>
        count > 0 ? { date, steps: Math.round(count) } : [],
      ),
      ...sleepByDay(nights).filter(({ date }) => isAsked('sleep', date)),
    ],
    nutritionEntries: foodByDay(dated('nutrition')),
  };
}
