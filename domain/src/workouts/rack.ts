import { memoize, minBy, orderBy, range, round } from 'es-toolkit';
import { choice, type Infer, integer, list, record } from '../contract/fields.ts';
import type { Exercise } from '../exercises/exercise.ts';
import { type Quantity, quantitySchema } from '../units/quantity.ts';
import { toStored, UNIT_SYSTEMS, unitOf, type UnitSystem } from '../units/units.ts';

export const RACK_QUANTITIES = {
  barKg: { dimension: 'weight', min: 0, max: 50 },
  dumbbellStepKg: { dimension: 'weight', min: 0.2, max: 20 },
  machineStepKg: { dimension: 'weight', min: 0.2, max: 20 },
} as const satisfies Record<string, Quantity>;

export const MAX_PAIRS = 10;

const plate = record({
  weightKg: quantitySchema({ dimension: 'weight', min: 0.1, max: 50 }),
  pairs: integer(0, MAX_PAIRS),
});

/** What a lifter can load. */
export const rack = record({
  /** What the plates are marked in. */
  units: choice(UNIT_SYSTEMS),
  barKg: quantitySchema(RACK_QUANTITIES.barKg),
  plates: list(plate, 12),
  dumbbellStepKg: quantitySchema(RACK_QUANTITIES.dumbbellStepKg),
  machineStepKg: quantitySchema(RACK_QUANTITIES.machineStepKg),
});

export type Rack = Infer<typeof rack>;
type Equipped = Pick<Exercise, 'equipment'>;

function usualRack(
  units: UnitSystem,
  [bar, dumbbellStep, machineStep]: [number, number, number],
  plates: Record<number, number>,
): Rack {
  const kg = (shown: number): number => toStored(shown, unitOf('weight', units));
  const stock = Object.entries(plates).map(([size, pairs]) => ({
    weightKg: kg(Number(size)),
    pairs,
  }));
  return {
    units,
    barKg: kg(bar),
    plates: orderBy(stock, ['weightKg'], ['desc']),
    dumbbellStepKg: kg(dumbbellStep),
    machineStepKg: kg(machineStep),
  };
}

export const USUAL_RACKS = {
  metric: usualRack('metric', [20, 2, 2.5], {
    25: 0,
    20: 8,
    15: 1,
    10: 2,
    5: 2,
    2.5: 2,
    1.25: 2,
    1: 0,
    0.5: 0,
    0.25: 0,
  }),
  imperial: usualRack('imperial', [45, 5, 5], {
    55: 0,
    45: 8,
    35: 1,
    25: 2,
    15: 0,
    10: 2,
    5: 2,
    2.5: 2,
    1.25: 0,
    0.5: 0,
  }),
};

export interface Loading {
  totalKg: number;
  /** On each side, heaviest first. */
  platesKg: number[];
}

/** Every total that the bar can hold, each with its fewest plates. Heaviest-first would miss some. */
function findLoadings({ barKg, plates }: Rack): Loading[] {
  const byTotal = new Map<number, Loading>([[round(barKg, 2), { totalKg: barKg, platesKg: [] }]]);
  for (const { weightKg, pairs } of orderBy(plates, ['weightKg'], ['asc'])) {
    for (const lighter of Array.from(byTotal.values())) {
      for (const count of range(1, pairs + 1)) {
        const totalKg = lighter.totalKg + 2 * count * weightKg;
        const known = byTotal.get(round(totalKg, 2));
        if (known && known.platesKg.length < lighter.platesKg.length + count) continue;
        const platesKg = [...range(count).map(() => weightKg), ...lighter.platesKg];
        byTotal.set(round(totalKg, 2), { totalKg, platesKg });
      }
    }
  }
  return orderBy([...byTotal.values()], ['totalKg'], ['asc']);
}

// Every set of a workout asks, and a lifter has few racks.
const loadings = memoize(findLoadings, { getCacheKey: (from) => JSON.stringify(from) });

/** The nearest that the bar and plates come to a weight; of two as near, the lighter. */
export function loadBar(weightKg: number, from: Rack): Loading {
  const nearest = minBy(loadings(from), ({ totalKg }) => round(Math.abs(totalKg - weightKg), 3));
  return nearest ?? { totalKg: from.barKg, platesKg: [] };
}

export function isSameWeight(aKg: number, bKg: number): boolean {
  return Math.abs(aKg - bKg) < 0.005;
}

function stepKgOf({ equipment }: Equipped, from: Rack): number {
  return equipment === 'dumbbell' || equipment === 'kettlebell'
    ? from.dumbbellStepKg
    : from.machineStepKg;
}

export function loadableKg(weightKg: number, exercise: Equipped, from: Rack): number {
  if (exercise.equipment === 'barbell') return loadBar(weightKg, from).totalKg;
  const stepKg = stepKgOf(exercise, from);
  return Math.max(1, Math.round(weightKg / stepKg)) * stepKg;
}

/** A part of a weight, as near as it can be loaded, and never more than the whole. */
export function shareKg(fullKg: number, share: number, exercise: Equipped, from: Rack): number {
  return Math.min(fullKg, loadableKg(fullKg * share, exercise, from));
}

/** A load changed by about this much. A change too small to load becomes the smallest that can be. */
export function changedLoadKg(
  weightKg: number,
  byKg: number,
  exercise: Equipped,
  from: Rack,
): number {
  const wantedKg = weightKg + byKg;
  const stepKg = stepKgOf(exercise, from);
  // Someone who lifted less than the bar has a lighter one.
  const loads =
    exercise.equipment === 'barbell' && weightKg >= from.barKg
      ? loadings(from).map(({ totalKg }) => totalKg)
      : [-1, 0, 1].map((steps) => Math.max(0, Math.round(wantedKg / stepKg) + steps) * stepKg);
  const beyond = loads.filter((kg) => !isSameWeight(kg, weightKg) && kg > weightKg === byKg > 0);
  return minBy(beyond, (kg) => Math.abs(kg - wantedKg)) ?? weightKg;
}
