import { intersection, partition, pick, range, sumBy } from 'es-toolkit';
import {
  choice,
  flag,
  type Infer,
  integer,
  list,
  record,
  rowId,
  stringWhere,
  text,
} from '../contract/fields.ts';
import { keysOf } from '../contract/keys.ts';
import type { Exercise } from '../exercises/exercise.ts';
import { message } from '../strings/message.ts';
import { type Quantity, quantitySchema } from '../units/quantity.ts';
import { rpe, SET_QUANTITIES } from '../workouts/set.ts';

export const PRESCRIBED_QUANTITIES = {
  sets: { dimension: 'sets', min: 1, max: 30 },
  targetReps: { ...SET_QUANTITIES.reps, min: 1 },
  targetSeconds: { ...SET_QUANTITIES.seconds, min: 1 },
  targetMeters: SET_QUANTITIES.distanceMeters,
  weightKg: SET_QUANTITIES.weightKg,
  percentOfMax: { dimension: 'percent', min: 1, max: 150 },
  restSeconds: { dimension: 'duration', min: 0, max: 1800 },
  everySeconds: { dimension: 'duration', min: 10, max: 1800 },
} as const satisfies Record<string, Quantity>;

/** What may differ from set to set. The load is the first given of weight, percentage and RPE. */
const setTarget = {
  targetReps: quantitySchema(PRESCRIBED_QUANTITIES.targetReps).optional(),
  /** Makes a range, from `targetReps` up to this. */
  maxReps: quantitySchema(PRESCRIBED_QUANTITIES.targetReps).optional(),
  /** Alone, it makes any exercise a timed one: 40 seconds of push-ups. With rest, an interval. */
  targetSeconds: quantitySchema(PRESCRIBED_QUANTITIES.targetSeconds).optional(),
  targetMeters: quantitySchema(PRESCRIBED_QUANTITIES.targetMeters).optional(),
  weightKg: quantitySchema(PRESCRIBED_QUANTITIES.weightKg).optional(),
  /** Of the lifter's training max, or else of their estimated max. */
  percentOfMax: quantitySchema(PRESCRIBED_QUANTITIES.percentOfMax).optional(),
  rpe: rpe.optional(),
};

export const PROGRESSION_QUANTITIES = {
  stepKg: { dimension: 'weight', min: 0.1, max: 50 },
  afterMisses: { dimension: 'reps', min: 1, max: 5 },
  percent: { dimension: 'percent', min: 1, max: 50 },
} as const satisfies Record<string, Quantity>;

const progression = record({
  /** `load` adds a step once every rep is made. `reps` first climbs to the top of the range. */
  rule: choice(['load', 'reps']),
  stepKg: quantitySchema(PROGRESSION_QUANTITIES.stepKg),
  /** Takes this share off the load after so many workouts in a row with missed reps. */
  backOff: record({
    afterMisses: quantitySchema(PROGRESSION_QUANTITIES.afterMisses),
    percent: quantitySchema(PROGRESSION_QUANTITIES.percent),
  }).optional(),
});

export const MAX_EXTRA_SETS = 6;

const whichSets = choice(['last', 'all']);

/** One exercise of a program's day, and what to do with it. */
export const prescription = record({
  id: rowId,
  exerciseId: rowId,
  /** Working sets. In a superset or circuit, the rounds. */
  sets: quantitySchema(PRESCRIBED_QUANTITIES.sets),
  ...setTarget,
  /** For a pyramid or a wave: the nth entry overrides the targets above for the nth working set. */
  perSet: list(record(setTarget), PRESCRIBED_QUANTITIES.sets.max).optional(),
  /** Extra sets before the working ones. The player ramps their loads up. */
  warmupSets: integer(1, MAX_EXTRA_SETS).optional(),
  /** Extra sets straight after the last working one, each lighter. */
  dropSets: integer(1, MAX_EXTRA_SETS).optional(),
  /** As many reps as possible; `targetReps` is then the least. */
  amrap: whichSets.optional(),
  toFailure: whichSets.optional(),
  /** Seconds down, at the bottom, up and at the top, with X for "fast": `31X0`. */
  tempo: stringWhere((value) => /^[\dX]{4}$/.test(value), message('programs.badTempo')).optional(),
  /** The reps or the time are for each side. */
  perSide: flag.optional(),
  /** After each set. In a superset or circuit, before the next exercise: 0 goes straight on. */
  restSeconds: quantitySchema(PRESCRIBED_QUANTITIES.restSeconds),
  /** A set and its rest together take this long, whatever `restSeconds` says: 60 for an EMOM. */
  everySeconds: quantitySchema(PRESCRIBED_QUANTITIES.everySeconds).optional(),
  /** Neighbours with the same group take turns, a set each: two are a superset, more a circuit. */
  group: rowId.optional(),
  progression: progression.optional(),
  /** The exercises that the coach would have it swapped for, best first. */
  alternativeIds: list(rowId, 10).optional(),
  notes: text(500).optional(),
}).test('range', message('programs.badRange'), (item) =>
  [item, ...(Array.isArray(item.perSet) ? item.perSet : [])].every((each) => {
    const { targetReps, maxReps } = { ...item, ...each };
    return maxReps === undefined || (targetReps !== undefined && maxReps >= targetReps);
  }),
);

export type Prescription = Infer<typeof prescription>;
export type SetTarget = Pick<Prescription, keyof typeof setTarget>;

const SET_TARGET_FIELDS = keysOf(setTarget);

/** What is asked of each working set. */
export function setTargets(item: Prescription): SetTarget[] {
  return range(item.sets).map((nth) => ({
    ...pick(item, SET_TARGET_FIELDS),
    ...item.perSet?.[nth],
  }));
}

/** The least that any set asks for, which is 0 if one has no target. */
export function fewestReps(item: Prescription): number {
  return Math.min(...setTargets(item).map(({ targetReps = 0 }) => targetReps));
}

/** What the sets are measured in: time if nothing else is asked, and otherwise the exercise's own. */
export function measureOf(target: SetTarget, exercise: Exercise): Exercise['measure'] {
  return target.targetSeconds && !target.targetReps && !target.targetMeters
    ? 'time'
    : exercise.measure;
}

/** Gathers neighbours of one group into a block. Any other exercise is a block by itself. */
export function blocksOf<Item>(
  items: readonly Item[],
  groupOf: (item: Item) => string | undefined,
): Item[][] {
  const blocks: Item[][] = [];
  let previous: string | undefined;
  for (const item of items) {
    const group = groupOf(item);
    if (group !== undefined && group === previous) blocks.at(-1)?.push(item);
    else blocks.push([item]);
    previous = group;
  }
  return blocks;
}

const USUAL = {
  reps: { sets: 3, targetReps: 10, restSeconds: 90 },
  time: { sets: 3, targetSeconds: 30, restSeconds: 60 },
  distance: { sets: 1, targetMeters: 2000, restSeconds: 0 },
};

export function usualPrescription(
  id: string,
  exercise: Pick<Exercise, 'id' | 'measure'>,
): Prescription {
  return { id, exerciseId: exercise.id, ...USUAL[exercise.measure] };
}

/** Moves one item up (a negative step) or down the list. */
export function movedItem(items: Prescription[], id: string, step: number): Prescription[] {
  const to = Math.max(0, items.findIndex((item) => item.id === id) + step);
  const [moved, others] = partition(items, (item) => item.id === id);
  return [...others.slice(0, to), ...moved, ...others.slice(to)];
}

/** Joins an item to the next in a superset or circuit, or parts them. */
export function withJoin(
  items: Prescription[],
  id: string,
  isJoined: boolean,
  newGroup: string,
): Prescription[] {
  const index = items.findIndex((item) => item.id === id);
  const pair = items.slice(index, index + 2);
  const touched = blocksOf(items, ({ group }) => group)
    .filter((block) => intersection(block, pair).length > 0)
    .flat();
  return items.map((item, nth) =>
    touched.includes(item) && (isJoined || nth > index) ? { ...item, group: newGroup } : item,
  );
}

const SECONDS_PER_REP = 4;
const SECONDS_PER_METER = 0.36;
const SET_UP_SECONDS = 90;
const EXTRA_SET_SECONDS = 60;

/** How long one set takes: its time, or else an estimate. */
export function workSeconds(target: SetTarget & Pick<Prescription, 'perSide'>): number {
  const { targetSeconds, targetReps = 0, targetMeters = 0, perSide } = target;
  const estimate = Math.round(targetReps * SECONDS_PER_REP + targetMeters * SECONDS_PER_METER);
  return (targetSeconds ?? estimate) * (perSide ? 2 : 1);
}

/** Roughly how long these take, rounded up to five minutes. */
export function estimatedMinutes(items: readonly Prescription[]): number {
  const seconds = sumBy(items, ({ sets, restSeconds, everySeconds, ...target }) => {
    const extraSets = (target.warmupSets ?? 0) + (target.dropSets ?? 0);
    const setUp = target.group || target.targetSeconds ? 0 : SET_UP_SECONDS;
    const each = everySeconds ?? workSeconds(target) + restSeconds;
    return setUp + extraSets * EXTRA_SET_SECONDS + sets * each;
  });
  return Math.ceil(seconds / 300) * 5;
}
