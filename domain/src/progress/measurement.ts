import { mapValues } from 'es-toolkit';
import { day, type Infer, record, requiredText, rowId } from '../contract/fields.ts';
import { keysOf } from '../contract/keys.ts';
import { message } from '../strings/message.ts';
import { defineEntity } from '../sync/entity.ts';
import type { Day } from '../time/day.ts';
import { type Quantity, quantitySchema } from '../units/quantity.ts';

export const BODY_WEIGHT: Quantity = { dimension: 'weight', min: 20, max: 400 };
const BODY_FAT: Quantity = { dimension: 'percent', min: 2, max: 75 };
const BODY_LENGTH: Quantity = { dimension: 'length', min: 10, max: 300 };

export const BODY_QUANTITIES = {
  weightKg: BODY_WEIGHT,
  bodyFatPct: BODY_FAT,
  waistCm: BODY_LENGTH,
  hipCm: BODY_LENGTH,
  chestCm: BODY_LENGTH,
  armCm: BODY_LENGTH,
  thighCm: BODY_LENGTH,
};

export type BodyField = keyof typeof BODY_QUANTITIES;
export const BODY_FIELDS = keysOf(BODY_QUANTITIES);

const schema = record({
  id: rowId,
  date: day,
  source: requiredText(40),
  // Rows from before a quantity was added lack it: on devices, in exports and from older apps.
  ...mapValues(BODY_QUANTITIES, (quantity) => quantitySchema(quantity).nullable().optional()),
}).test('filled', message('progress.needsValue'), (row) =>
  BODY_FIELDS.some((field) => row[field] != null),
);

export type Measurement = Infer<typeof schema>;
export type BodyValues = Partial<Pick<Measurement, BodyField>>;

export const measurements = defineEntity({
  schema,
  scopes: ['client'],
  writes: { by: ['owner'], create: 'lastWriteWins', edit: ['date', ...BODY_FIELDS], delete: true },
  shelf: { kind: 'history', field: 'date' },
});

export function manualMeasurement(id: string, date: Day, values: BodyValues): Measurement {
  return { id, date, source: 'manual', ...mapValues(BODY_QUANTITIES, () => null), ...values };
}

export function isManual({ source }: Pick<Measurement, 'source'>): boolean {
  return source === 'manual';
}
