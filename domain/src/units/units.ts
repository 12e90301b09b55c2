import { round } from 'es-toolkit';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** How many of the stored unit (kilograms, centimetres, metres, grams) each shown unit is. */
const SIZES = {
  kg: 1,
  lb: 0.45359237,
  cm: 1,
  in: 2.54,
  m: 1,
  km: 1000,
  mi: 1609.344,
  kcal: 1,
  g: 1,
  oz: 28.349523125,
  percent: 1,
  reps: 1,
  sets: 1,
  seconds: 1,
};

export type Unit = keyof typeof SIZES;

export function isUnit(name: string): name is Unit {
  return Object.keys(SIZES).includes(name);
}

const UNITS = {
  weight: { metric: 'kg', imperial: 'lb' },
  length: { metric: 'cm', imperial: 'in' },
  distance: { metric: 'km', imperial: 'mi' },
  // Tracks and rowing machines are marked in metres everywhere.
  shortDistance: { metric: 'm', imperial: 'm' },
  energy: { metric: 'kcal', imperial: 'kcal' },
  grams: { metric: 'g', imperial: 'g' },
  food: { metric: 'g', imperial: 'oz' },
  percent: { metric: 'percent', imperial: 'percent' },
  reps: { metric: 'reps', imperial: 'reps' },
  sets: { metric: 'sets', imperial: 'sets' },
  duration: { metric: 'seconds', imperial: 'seconds' },
} as const satisfies Record<string, Record<UnitSystem, Unit>>;

export type Dimension = keyof typeof UNITS;

export function unitOf(dimension: Dimension, system: UnitSystem): Unit {
  return UNITS[dimension][system];
}

/** Nobody runs 0.06 miles, or weighs out 0.1 oz of paprika. */
export function dimensionFor(stored: number, dimension: Dimension): Dimension {
  if (dimension === 'distance' && stored < SIZES.km) return 'shortDistance';
  return dimension === 'food' && stored < SIZES.oz ? 'grams' : dimension;
}

export function toStored(shown: number, unit: Unit): number {
  return shown * SIZES[unit];
}

export function toShown(stored: number, unit: Unit, decimals = 2): number {
  return round(stored / SIZES[unit], decimals);
}
