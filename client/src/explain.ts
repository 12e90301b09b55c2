import { Refusal } from '@coached/domain/contract/problem';
import { type Message, message } from '@coached/domain/strings/message';
import { NoAnswer } from './api.ts';
import { StorageFailure } from './storage/failure.ts';

/** What to tell the user about an error. */
export function explain(error: unknown): Message {
  if (error instanceof Refusal) return error.problem.message;
  if (error instanceof NoAnswer) return message('problems.unreachable');
  return message(error instanceof StorageFailure ? 'problems.deviceError' : 'problems.unexpected');
}
