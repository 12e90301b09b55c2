import { mapValues } from 'es-toolkit';
import type { ObjectSchema, StringSchema } from 'yup';
import { day, record, text } from '../contract/fields.ts';
import { message } from '../strings/message.ts';
import type { Day } from '../time/day.ts';
import { parseQuantity } from '../units/quantity.ts';
import type { UnitSystem } from '../units/units.ts';
import { BODY_FIELDS, BODY_QUANTITIES, type BodyField, type BodyValues } from './measurement.ts';
import { type PhotoDetails, pose } from './photo.ts';

/** The values are as typed, in the user's units. */
export type MeasurementAnswers = { date: Day } & Record<BodyField, string>;

function dayUpTo(today: Day): StringSchema<Day> {
  return day.test('past', message('progress.inTheFuture'), (date) => date <= today);
}

export function measurementForm(system: UnitSystem, today: Day): ObjectSchema<MeasurementAnswers> {
  const values = mapValues(BODY_QUANTITIES, (quantity) =>
    text(20)
      .trim()
      .test((typed, { createError }) => {
        const { error } = parseQuantity(typed, quantity, system);
        return typed === '' || !error || createError({ message: error });
      }),
  );
  const weightKg = values.weightKg.test('filled', message('progress.needsValue'), (_, { parent }) =>
    BODY_FIELDS.some((field) => parent[field] !== ''),
  );
  return record({ date: dayUpTo(today), ...values, weightKg });
}

/** Only what was retyped, since reading a rounded figure back would change the stored one. */
export function changedValues(
  before: MeasurementAnswers,
  after: MeasurementAnswers,
  system: UnitSystem,
): BodyValues {
  return Object.fromEntries(
    BODY_FIELDS.filter((field) => before[field] !== after[field]).map((field) => [
      field,
      parseQuantity(after[field], BODY_QUANTITIES[field], system).value ?? null,
    ]),
  );
}

export function photoForm(today: Day): ObjectSchema<PhotoDetails> {
  return record({ date: dayUpTo(today), pose });
}
