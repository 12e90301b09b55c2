import { toStored } from '@coached/domain/units/units';
import { round } from 'es-toolkit';

export type Measured = 'weight' | 'length' | 'distance';

interface KnownUnit {
  measures: Measured | 'percent' | 'seconds' | 'calories';
  /** In kilograms or metres. */
  size: number;
}

const UNITS: [spellings: string, measures: KnownUnit['measures'], size: number][] = [
  ['kg kgs kilogram kilograms', 'weight', 1],
  ['g', 'weight', 0.001],
  ['lb lbs pound pounds', 'weight', toStored(1, 'lb')],
  ['st stone', 'weight', toStored(14, 'lb')],
  ['cm centimeters centimetres', 'length', 0.01],
  ['in inch inches', 'length', toStored(1, 'in') / 100],
  ['m meters metres', 'distance', 1],
  ['yd yds yards', 'distance', toStored(36, 'in') / 100],
  ['ft feet', 'distance', toStored(12, 'in') / 100],
  ['km kilometers kilometres', 'distance', toStored(1, 'km')],
  ['mi miles', 'distance', toStored(1, 'mi')],
  ['% percent percentage pct', 'percent', 1],
  ['s sec', 'seconds', 1],
  ['kcal', 'calories', 1],
];

const BY_SPELLING = new Map(
  UNITS.flatMap(([spellings, measures, size]) =>
    spellings.split(' ').map((each) => [each, { measures, size }]),
  ),
);

export function unitNamed(spelling: string): KnownUnit | undefined {
  return BY_SPELLING.get(spelling) ?? BY_SPELLING.get(spelling.toLowerCase().replace(/\.$/, ''));
}

/** An amount in kilograms, centimetres or metres, or undefined if the unit is not one for that. */
export function converted(
  amount: number,
  spelling: string,
  measured: Measured,
): number | undefined {
  const unit = unitNamed(spelling);
  const fitting: string[] = measured === 'weight' ? ['weight'] : ['length', 'distance'];
  if (!unit || !fitting.includes(unit.measures)) return undefined;
  // Rounding takes off only what floating point adds.
  return round(amount * unit.size * (measured === 'length' ? 100 : 1), 9);
}
