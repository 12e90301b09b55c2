import { sleepByDay } from '@coached/domain/activity/sleep';
import type { Readings } from '@coached/domain/devices/batch';
import { daysOfSpan, type Span, spansOver } from '@coached/domain/devices/span';
import { deviceWorkout, type Sport } from '@coached/domain/devices/workout';
import { addDays, dayIn, toDay } from '@coached/domain/time/day';
import { mapValues, sortBy, uniqBy } from 'es-toolkit';
import type { AdapterParts, SpanReader, Visit } from '../adapter.ts';
import { fromUnix, toUnix } from '../time.ts';
import { allPages } from '../transport.ts';
import { callWithings } from './api.ts';

const MEASURE_TYPES = { weightKg: 1, bodyFatPct: 6 };
/** The scale could not tell who in the household stood on it. */
const UNSURE_WHO = 1;
const NO_ACTIVITY = 128;

const SPORTS: Record<number, Sport> = {
  1: 'walk',
  2: 'run',
  3: 'hike',
  6: 'ride',
  7: 'swim',
  16: 'strength',
  18: 'elliptical',
  19: 'pilates',
  28: 'yoga',
  187: 'row',
  306: 'walk',
  307: 'run',
  308: 'ride',
};

interface Group {
  attrib: number;
  date: number;
  timezone?: string;
  measures: { type: number; value: number; unit: number }[];
}

interface Period {
  id: number;
  category: number;
  timezone?: string;
  startdate: number;
  enddate: number;
  data?: Partial<
    Record<'total_sleep_time' | 'asleepduration' | 'calories' | 'distance', number | null>
  >;
}

type Page<Row> = { more?: boolean | number; offset?: number } & Partial<
  Record<'measuregrps' | 'activities' | 'series', Row[]>
>;

function measured({ measures }: Group, type: number): number | undefined {
  const measure = measures.find((each) => each.type === type);
  return measure && Number(`${measure.value}e${measure.unit}`);
}

function dated({ from, through }: Span): Record<string, string> {
  return { startdateymd: from, enddateymd: through };
}

/** Withings may date a night or a late workout by its other end, or in another zone. */
function widened({ from, through }: Span): Span {
  return { from: addDays(from, -1), through: addDays(through, 1) };
}

export function withingsReaders(parts: AdapterParts): SpanReader[] {
  function rowsOf<Row>(visit: Visit, path: string, form: Record<string, string>): Promise<Row[]> {
    return allPages(async (offset) => {
      const page = await visit.withToken((token) =>
        callWithings<Page<Row>>(parts, path, { ...form, ...(offset && { offset }) }, token),
      );
      const items = page.measuregrps ?? page.activities ?? page.series;
      return { items, next: page.more ? String(page.offset) : undefined };
    });
  }

  async function readBody(visit: Visit, span: Span): Promise<Readings> {
    const groups = await rowsOf<Group>(visit, '/measure', {
      action: 'getmeas',
      meastypes: Object.values(MEASURE_TYPES).join(),
      // The other category holds the user's goals.
      category: '1',
      startdate: toUnix(addDays(span.from, -1)),
      enddate: toUnix(addDays(span.through, 2)),
    });
    const own = groups.filter(({ attrib }) => attrib !== UNSURE_WHO);
    return {
      measurements: sortBy(own, ['date']).map((group) => ({
        date: dayIn(group.timezone ?? visit.timezone, fromUnix(group.date)),
        ...mapValues(MEASURE_TYPES, (type) => measured(group, type)),
      })),
    };
  }

  async function readSteps(visit: Visit, span: Span): Promise<Readings> {
    const form = { action: 'getactivity', data_fields: 'steps', ...dated(span) };
    const days = await rowsOf<{ date: string; steps?: number }>(visit, '/v2/measure', form);
    // A day can have a row for each tracker, and the last one here stands.
    return {
      dailyActivities: sortBy(days, ['steps']).map(({ date, steps }) => ({
        date: toDay(date),
        steps,
      })),
    };
  }

  async function readSleep(visit: Visit, span: Span): Promise<Readings> {
    const form = { action: 'getsummary', data_fields: 'total_sleep_time,asleepduration' };
    const weeks = await Array.fromAsync(spansOver(daysOfSpan(widened(span)), 7), (week) =>
      rowsOf<Period>(visit, '/v2/sleep', { ...form, ...dated(week) }),
    );
    const sleeps = uniqBy(weeks.flat(), ({ id }) => id).map(({ timezone, enddate, data }) => ({
      date: dayIn(timezone ?? visit.timezone, fromUnix(enddate)),
      seconds: data?.total_sleep_time || (data?.asleepduration ?? 0),
    }));
    return { dailyActivities: sleepByDay(sleeps) };
  }

  async function readWorkouts(visit: Visit, span: Span): Promise<Readings> {
    const form = {
      action: 'getworkouts',
      data_fields: 'calories,distance',
      ...dated(widened(span)),
    };
    const workouts = await rowsOf<Period>(visit, '/v2/measure', form);
    return {
      workoutLogs: workouts
        .filter(({ category }) => category !== NO_ACTIVITY)
        .map(({ id, category, timezone, startdate, enddate, data }) =>
          deviceWorkout('withings', {
            key: id,
            date: dayIn(timezone ?? visit.timezone, fromUnix(startdate)),
            startedAt: fromUnix(startdate),
            endedAt: fromUnix(enddate),
            title: parts.t(`devices.sports.${SPORTS[category] ?? 'other'}`),
            kcal: data?.calories,
            distanceMeters: data?.distance,
          }),
        ),
    };
  }

  return [
    { kinds: ['weight', 'bodyFat'], read: readBody },
    { kinds: ['steps'], read: readSteps },
    { kinds: ['sleep'], read: readSleep },
    { kinds: ['workouts'], read: readWorkouts },
  ];
}
