import { nightsIn } from '@coached/domain/devices/health/nights';
import type { Sample } from '@coached/domain/devices/health/sample';
import { KILOJOULES_PER_KCAL, type MacroField } from '@coached/domain/nutrition/macros';
import type { BodyField } from '@coached/domain/progress/measurement';
import { type Day, isDay } from '@coached/domain/time/day';
import { type Instant, toInstant } from '@coached/domain/time/instant';
import { lowerCase, memoize, round, startCase, upperFirst } from 'es-toolkit';
import { clipped } from '../../files/clipped.ts';
import type { FilePart } from '../../files/parts.ts';
import type { FileFormat, Findings, SourceFindings } from '../../findings/findings.ts';
import type { Place, Placed } from '../../findings/place.ts';
import type { WrittenMoment } from '../../sheets/dates.ts';
import { converted } from '../../sheets/unit-names.ts';
import { createDailyTotals } from './daily-totals.ts';
import { readElements, type XmlElement } from './elements.ts';

const STAMP = /^(\d{4})-(\d\d)-(\d\d) (\d\d:\d\d:\d\d) ([+-]\d{4})$/;
const QUANTITY = 'HKQuantityTypeIdentifier';
const STEPS = `${QUANTITY}StepCount`;
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

const SECONDS_IN = new Map([
  ['s', 1],
  ['sec', 1],
  ['min', 60],
  ['hr', 3600],
]);

const BODY_TYPES = new Map<string, BodyField>([
  [`${QUANTITY}BodyMass`, 'weightKg'],
  [`${QUANTITY}BodyFatPercentage`, 'bodyFatPct'],
  [`${QUANTITY}WaistCircumference`, 'waistCm'],
]);

const FOOD_TYPES = new Map<string, MacroField>([
  [`${QUANTITY}DietaryEnergyConsumed`, 'kcal'],
  [`${QUANTITY}DietaryProtein`, 'proteinG'],
  [`${QUANTITY}DietaryCarbohydrates`, 'carbsG'],
  [`${QUANTITY}DietaryFatTotal`, 'fatG'],
]);

const KEPT_TYPES = new Set([STEPS, SLEEP, ...BODY_TYPES.keys(), ...FOOD_TYPES.keys()]);

type Attributes = XmlElement['attributes'];
type Stamp = WrittenMoment & { ms: number };

function inKcal(amount: number, unit: string | undefined): number {
  return unit === 'kJ' ? amount / KILOJOULES_PER_KCAL : amount;
}

function stageOf(value: string): Sample<'sleep'>['stage'] | undefined {
  if (value.endsWith('Awake')) return 'awake';
  if (!value.includes('Asleep')) return undefined;
  return /(Core|Deep|REM)$/.test(value) ? 'staged' : 'unstaged';
}

function bodyAmount(field: BodyField, amount: number, unit: string): number | undefined {
  // It says %, and holds a fraction.
  if (field === 'bodyFatPct') return round(amount * 100, 6);
  return converted(amount, unit, field === 'weightKg' ? 'weight' : 'length');
}

/** Newer exports give a workout's totals as its children, and older ones as its attributes. */
function totalsIn({ type = '', sum, unit }: Attributes): Attributes {
  if (type.endsWith('ActiveEnergyBurned'))
    return { totalEnergyBurned: sum, totalEnergyBurnedUnit: unit };
  return type.includes('Distance') ? { totalDistance: sum, totalDistanceUnit: unit } : {};
}

function addWorkout(found: SourceFindings, place: Place, start: Stamp, workout: Attributes): void {
  const { workoutActivityType = '', durationUnit = 'min', totalDistanceUnit = '' } = workout;
  found.workouts.addActivity(
    place,
    {
      start,
      end: Number(workout.duration) * (SECONDS_IN.get(durationUnit) ?? 0),
      title: upperFirst(lowerCase(workoutActivityType.replace('HKWorkoutActivityType', ''))),
    },
    {
      kcal: inKcal(Number(workout.totalEnergyBurned), workout.totalEnergyBurnedUnit) || undefined,
      distanceMeters:
        converted(Number(workout.totalDistance), totalDistanceUnit, 'distance') || undefined,
    },
  );
}

async function readHealthExport(part: FilePart, findings: Findings): Promise<void> {
  const found = findings.open('appleHealth');
  const steps = createDailyTotals<'steps'>();
  const food = createDailyTotals<MacroField>();
  const sleep: Sample<'sleep'>[] = [];
  /** Where each start and end of sleep is written, and as what day. */
  const sleepEdges = new Map<Instant, Placed<Day>>();
  const otherTypes = new Set<string>();
  const knownDay = memoize((written: string) => (isDay(written) ? written : undefined));
  let exportedMs = Infinity;

  function stampOf(written = ''): Stamp | undefined {
    const [, year, month, dayOfMonth, time = '', offset] = STAMP.exec(written) ?? [];
    const date = knownDay(`${year}-${month}-${dayOfMonth}`);
    const ms = Date.parse(`${date}T${time}${offset}`);
    return date && !Number.isNaN(ms) ? { date, time, offset, ms } : undefined;
  }

  function addSleep(place: Place, start: Stamp, { value = '', endDate }: Attributes): void {
    const end = stampOf(endDate);
    if (!end || end.ms < start.ms) return findings.skip(place, 'date');
    const stage = stageOf(value);
    if (!stage) return;
    const [startedAt, endedAt] = [toInstant(start.ms), toInstant(end.ms)];
    sleep.push({ kind: 'sleep', stage, startedAt, endedAt });
    sleepEdges
      .set(startedAt, { place, value: start.date })
      .set(endedAt, { place, value: end.date });
  }

  function addQuantity(
    place: Place,
    start: Stamp,
    { type = '', unit = '', sourceName = '', value }: Attributes,
  ): void {
    const amount = Number(value);
    if (!Number.isFinite(amount)) return findings.skip(place, 'number');
    const [bodyField, foodField] = [BODY_TYPES.get(type), FOOD_TYPES.get(type)];
    if (foodField) return food.add(place, start.date, sourceName, foodField, inKcal(amount, unit));
    if (!bodyField) return steps.add(place, start.date, sourceName, 'steps', amount);
    const stored = bodyAmount(bodyField, amount, unit);
    if (stored === undefined) findings.skip(place, 'unit', bodyField);
    else found.days.measure(place, start, bodyField, stored);
  }

  await readElements(part, ({ name, attributes, line }, parent) => {
    const { type = '' } = attributes;
    if (name === 'ExportDate') exportedMs = stampOf(attributes.value)?.ms ?? Infinity;
    if (name === 'WorkoutStatistics' && parent)
      Object.assign(parent.attributes, totalsIn(attributes));
    // A record inside a Correlation is at the top level too.
    if (parent?.name !== 'HealthData' || (name !== 'Record' && name !== 'Workout')) return;
    if (name === 'Record' && !KEPT_TYPES.has(type)) return void otherTypes.add(type);

    const place = { file: part.name, line };
    const start = stampOf(attributes.startDate);
    if (!start) findings.skip(place, 'date');
    else if (start.ms > exportedMs || start.date > findings.lastDay) findings.skip(place, 'future');
    else if (name === 'Workout') addWorkout(found, place, start, attributes);
    else if (type === SLEEP) addSleep(place, start, attributes);
    else addQuantity(place, start, attributes);
  });

  for (const { place, date, totals } of steps.fullest('steps'))
    found.days.addActivity(place, date, 'steps', totals.steps);
  for (const { place, date, totals } of food.fullest('kcal'))
    found.days.addFood(place, date, totals);
  for (const { wokeAt, seconds } of nightsIn(sleep)) {
    const woke = sleepEdges.get(wokeAt);
    if (woke) found.days.addActivity(woke.place, woke.value, 'sleepMinutes', seconds / 60);
  }
  for (const type of otherTypes)
    findings.unread.add(startCase(clipped(type, 100).replace(/^HK\w*?(Identifier|DataType)/, '')));
}

export const healthExportFormat: FileFormat = (_, head) =>
  /^\s*</.test(head) && /<(!DOCTYPE\s+)?HealthData\b/.test(head)
    ? { isKeptWhole: false, read: readHealthExport }
    : undefined;
