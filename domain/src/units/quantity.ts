import type { NumberSchema } from 'yup';
import { decimal, integer } from '../contract/fields.ts';
import { type Message, message } from '../strings/message.ts';
import { parseClock } from './clock.ts';
import { type Dimension, toShown, toStored, type Unit, type UnitSystem, unitOf } from './units.ts';

/** A number that people enter. Its limits, in the stored unit, serve both form and server. */
export interface Quantity {
  dimension: Dimension;
  min: number;
  max: number;
}

export type Parsed = { value: number; error?: never } | { value?: never; error: Message };

function isWhole({ dimension }: Quantity): boolean {
  return dimension === 'reps' || dimension === 'sets' || dimension === 'duration';
}

export function quantitySchema(quantity: Quantity): NumberSchema<number> {
  return (isWhole(quantity) ? integer : decimal)(quantity.min, quantity.max);
}

/** Reads "62,5" and "62.5" alike. "1,000" could be one or a thousand, so it is refused. */
function parseDecimal(typed: string): Parsed {
  const digits = typed.normalize('NFKC').trim();
  if (/^[1-9]\d{0,2}([.,]\d{3})+$/.test(digits)) return { error: message('form.ambiguousNumber') };
  if (!/^-?(\d+([.,]\d*)?|[.,]\d+)$/.test(digits)) return { error: message('form.number') };
  return { value: Number(digits.replace(',', '.')) };
}

function parseDuration(typed: string): Parsed {
  const value = parseClock(typed);
  return value === undefined ? { error: message('form.duration') } : { value };
}

/** A length in inches may be written as 5'10 or 5 ft 10 in. */
function parseInches(typed: string): Parsed {
  const [, feet, inches = 0] =
    /^(\d)\s*(?:['’′]|ft)\s*(\d+)?\s*(?:["”″]|in)?$/i.exec(typed.trim()) ?? [];
  return feet ? { value: Number(feet) * 12 + Number(inches) } : parseDecimal(typed);
}

const PARSERS: Partial<Record<Unit, typeof parseDecimal>> = {
  seconds: parseDuration,
  in: parseInches,
};

/** Reads what a person typed in their own units, and gives it in the stored unit. */
export function parseQuantity(typed: string, quantity: Quantity, system: UnitSystem): Parsed {
  const unit = unitOf(quantity.dimension, system);
  const parsed = (PARSERS[unit] ?? parseDecimal)(typed);
  if (parsed.error) return parsed;
  if (isWhole(quantity) && !Number.isInteger(parsed.value)) {
    return { error: message('form.wholeNumber') };
  }
  const value = toStored(parsed.value, unit);
  if (value >= quantity.min && value <= quantity.max) return { value };
  // Rounded inwards, so that both ends are themselves accepted.
  const min = Math.ceil(toShown(quantity.min, unit, 4) * 10) / 10;
  const max = Math.floor(toShown(quantity.max, unit, 4) * 10) / 10;
  return { error: message('form.between', { min, max, symbol: unit }) };
}
