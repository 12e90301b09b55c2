import { memoize } from 'es-toolkit';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { validate as isUuid } from 'uuid';
import * as yup from 'yup';
import { message } from '../strings/message.ts';
import { type Day, isDay } from '../time/day.ts';
import { type Instant, isInstant } from '../time/instant.ts';
import { isTimezone } from '../time/zone.ts';

const invalid = message('form.invalid');
const required = message('form.required');

// Every schema is built from this file, so every error is a Message and never a sentence.
yup.setLocale({
  mixed: {
    default: invalid,
    notType: invalid,
    oneOf: invalid,
    required,
    defined: required,
    notNull: required,
  },
  string: {
    matches: invalid,
    email: message('form.email'),
    max: ({ max }) => message('form.tooLong', { max }),
  },
  number: {
    integer: message('form.wholeNumber'),
    min: ({ min }) => message('form.atLeast', { min }),
    max: ({ max }) => message('form.atMost', { max }),
  },
  array: {
    min: ({ min }) => message('form.tooFew', { min }),
    max: ({ max }) => message('form.tooMany', { max }),
  },
  object: { noUnknown: message('form.unknownField') },
});

export type Schema<Value = unknown> = yup.Schema<Value>;
export type Infer<Of extends yup.ISchema<unknown>> = yup.InferType<Of>;
export type RecordSchema<Shape extends yup.ObjectShape> = yup.ObjectSchema<
  yup.InferType<ReturnType<typeof yup.object<yup.AnyObject, Shape>>>
>;

/** An object with these fields and no others. */
export function record<Shape extends yup.ObjectShape>(shape: Shape): RecordSchema<Shape> {
  // yup's chained types cannot be resolved while Shape is generic.
  return yup.object(shape).noUnknown().defined() as unknown as RecordSchema<Shape>;
}

/**
 * The same rules, for a record that comes many times over with most fields left out: yup takes as long
 * over an absent field as over any other. It keeps a schema for each mix, so the fields must be few.
 */
export function sparse<Value extends yup.AnyObject>(
  schema: yup.ObjectSchema<Value>,
): yup.ISchema<Value> {
  const optional = Object.entries(schema.describe().fields).flatMap(([name, field]) =>
    'optional' in field && field.optional ? name : [],
  );
  const without = memoize((names: string) => schema.omit(names.split(',')));
  // Only optional fields are dropped.
  return yup.lazy((value) =>
    without(optional.filter((name) => !(name in Object(value))).join()),
  ) as unknown as yup.ISchema<Value>;
}

export function list<Item>(
  item: yup.ISchema<Item>,
  max: number,
): yup.ArraySchema<Item[], yup.AnyObject> {
  return yup.array(item).max(max).defined();
}

export function stringWhere<Value extends string = string>(
  holds: (value: string) => boolean,
  otherwise = invalid,
): yup.StringSchema<Value> {
  const schema = yup.string().test('form', otherwise, (value) => value == null || holds(value));
  // `holds` is what makes the string a Value.
  return schema.defined() as yup.StringSchema<Value>;
}

export function choice<const Option extends string>(
  options: readonly Option[],
): yup.StringSchema<Option> {
  // yup's chained types cannot be resolved while Option is generic.
  return yup.string().oneOf(options).defined() as yup.StringSchema<Option>;
}

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\u{D800}-\u{DFFF}]/u;
// The longest emoji sequences take about this many code units.
const CODE_UNITS_PER_CHARACTER = 16;

/** What a person typed, of at most `max` characters as they would count them. It may be empty. */
export function text(max: number): yup.StringSchema<string> {
  const fits = (value: string): boolean =>
    value.length <= max ||
    (value.length <= max * CODE_UNITS_PER_CHARACTER && countGraphemes(value) <= max);
  return stringWhere(fits, message('form.tooLong', { max })).test(
    'storable',
    invalid,
    (value) => value == null || !UNSTORABLE.test(value),
  );
}

export function requiredText(max: number): yup.StringSchema<string> {
  return text(max).test('filled', required, (value) => value == null || value.trim() !== '');
}

export function decimal(min: number, max: number): yup.NumberSchema<number> {
  return yup.number().min(min).max(max).defined();
}

export function integer(min: number, max: number): yup.NumberSchema<number> {
  return decimal(min, max).integer();
}

/** JSON whose form another party defines and checks, such as a WebAuthn response. */
export function opaque<Value extends object>(): yup.MixedSchema<Value> {
  // The receiver checks the contents; here it only has to be an object.
  return yup.object().defined() as unknown as yup.MixedSchema<Value>;
}

export const flag = yup.boolean().defined();
export const count = integer(0, Number.MAX_SAFE_INTEGER);
export const uuid = stringWhere(isUuid);
/** A row's id: a UUID, a slug of bundled content, or a natural key whose parts colons join. */
export const rowId = stringWhere((value) => /^[a-z\d][\w:-]{0,239}$/i.test(value));
export const day = stringWhere<Day>(isDay, message('form.date'));
export const instant = stringWhere<Instant>(isInstant).meta({ instant: true });
export const timeOfDay = stringWhere(
  (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
  message('form.time'),
);
export const dayOfWeek = integer(1, 7);
export const weekdays = list(dayOfWeek, 7);
export const timezone = stringWhere(isTimezone);
export const email = yup.string().max(254).email().required();
export const nothing = record({});
