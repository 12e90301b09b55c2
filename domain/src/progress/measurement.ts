import { day, type Infer, record, requiredText, rowId } from '../contract/fields.ts';
import { message } from '../strings/message.ts';
import { defineEntity } from '../sync/entity.ts';
import type { Day } from '../time/day.ts';
import { type Quantity, quantitySchema } from '../units/quantity.ts';

export const BODY_WEIGHT: Quantity = { dimension: 'weight', min: 20, max: 400 };
const BODY_FAT: Quantity = { dimension: 'percent', min: 2, max: 75 };
const BODY_LENGTH: Quantity = { dimension: 'length', min: 10, max: 300 };

const FIELDS = [
  'weightKg',
  'bodyFatPct',
  'waistCm',
  'hipCm',
  'chestCm',
  'armCm',
  'thighCm',
] as const;

const length = quantitySchema(BODY_LENGTH).nullable();

const schema = record({
  id: rowId,
  date: day,
  source: requiredText(40),
  weightKg: quantitySchema(BODY_WEIGHT).nullable(),
  bodyFatPct: quantitySchema(BODY_FAT).nullable(),
  waistCm: length,
  hipCm: length,
  chestCm: length,
  armCm: length,
  thighCm: length,
}).test('filled', message('progress.needsValue'), (row) =>
  FIELDS.some((field) => row[field] != null),
);

export type Measurement = Infer<typeof schema>;

export const measurements = defineEntity({
  schema,
  scopes: ['client'],
  writes: { by: ['owner'], create: 'lastWriteWins', edit: ['date', ...FIELDS], delete: true },
  shelf: { kind: 'history', field: 'date' },
});

export function manualMeasurement(
  id: string,
  date: Day,
  values: Partial<Pick<Measurement, (typeof FIELDS)[number]>>,
): Measurement {
  return {
    id,
    date,
    source: 'manual',
    weightKg: null,
    bodyFatPct: null,
    waistCm: null,
    hipCm: null,
    chestCm: null,
    armCm: null,
    thighCm: null,
    ...values,
  };
}
