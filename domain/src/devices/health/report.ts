import { mapValues } from 'es-toolkit';
import {
  choice,
  day,
  decimal,
  flag,
  type Infer,
  instant,
  list,
  nothing,
  record,
  requiredText,
  type Schema,
  text,
} from '../../contract/fields.ts';
import { defineRoute } from '../../contract/route.ts';
import { macroFields } from '../../nutrition/macros.ts';
import { message } from '../../strings/message.ts';
import { daysBetween, isDay } from '../../time/day.ts';
import { DATA_KINDS } from '../batch.ts';
import { dataKinds, HEALTH_STORES } from '../connection.ts';
import { SPORTS } from '../workout.ts';

/** No report reaches further back than this. */
export const REPORTED_DAYS = 90;

/** Any number at all: one outside its limits is left out on its own, and refuses nothing. */
const figure = decimal(-Number.MAX_VALUE, Number.MAX_VALUE);

function days<Item>(item: Schema<Item>): Schema<Item[] | undefined> {
  return list(item, 2 * REPORTED_DAYS).optional();
}

const cover = record({ kind: choice(DATA_KINDS), from: day, through: day }).test(
  'length',
  message('form.invalid'),
  ({ from, through }) =>
    isDay(from) && isDay(through) && daysBetween(from, through) < REPORTED_DAYS,
);

const recording = record({
  key: requiredText(100),
  sport: choice(SPORTS),
  date: day,
  startedAt: instant,
  endedAt: instant,
  device: text(500).optional(),
  kcal: figure.optional(),
  distanceMeters: figure.optional(),
});

/** What a phone has read from its health store, or heard from its watch. */
const report = record({
  source: choice([...HEALTH_STORES, 'appleWatch']),
  /** The user has just connected. Otherwise a store that was disconnected elsewhere is refused. */
  connects: flag,
  /** What may be read. With nothing, access was taken away. */
  kinds: dataKinds,
  covers: list(cover, DATA_KINDS.length).optional(),
  recordings: list(recording, 2000).optional(),
  measurements: days(
    record({ date: day, weightKg: figure.optional(), bodyFatPct: figure.optional() }),
  ),
  dailyActivities: days(
    record({ date: day, steps: figure.optional(), sleepMinutes: figure.optional() }),
  ),
  nutritionEntries: days(record({ date: day, ...mapValues(macroFields, () => figure) })),
});

export type Report = Infer<typeof report>;

export const sendReport = defineRoute({
  summary: "Store what a phone's health store or watch holds",
  method: 'POST',
  path: '/api/health-reports',
  input: report,
  output: nothing,
  access: { role: 'client' },
});
