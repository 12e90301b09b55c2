import { compact } from 'es-toolkit';
import { type Schema, stringWhere } from './fields.ts';
import { faultIn } from './validate.ts';

export function linesIn(typed: string): string[] {
  return compact(typed.split('\n').map((line) => line.trim()));
}

/** Text whose lines must make a valid value for a record's one field, which is a list. */
export function typedLines(holder: Schema, field: string): Schema<string> {
  return stringWhere(() => true).test('lines', (typed, { createError }) => {
    const fault = faultIn(holder, { [field]: linesIn(typed) });
    return !fault || createError({ message: fault });
  });
}
