import { attempt } from 'es-toolkit';
import { ValidationError } from 'yup';
import { type Message, message } from '../strings/message.ts';
import type { Schema } from './fields.ts';
import { Refusal } from './problem.ts';

/** Returns the value unchanged, or throws a Refusal that names the first wrong field. */
export function validate<Value>(schema: Schema<Value>, value: unknown): Value {
  try {
    // Strict, since casting would read "6 2" as 62.
    return schema.validateSync(value, { strict: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw invalidInput(messageIn(error.errors[0]), error.path);
  }
}

/** What is wrong with the value, if anything. */
export function faultIn(schema: Schema, value: unknown): Message | undefined {
  const [error] = attempt<unknown, Refusal>(() => validate(schema, value));
  return error?.problem.message;
}

function invalidInput(reason: Message, field?: string): Refusal {
  return new Refusal({ status: 400, code: 'invalid-input', message: reason, field });
}

/** yup types its messages as strings; ours are Messages (see fields.ts). */
export function messageIn(yupMessage: string | Message | undefined): Message {
  return typeof yupMessage === 'object' ? yupMessage : message('form.invalid');
}
