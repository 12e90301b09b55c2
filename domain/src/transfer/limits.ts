import { type Problem, tooLarge } from '../contract/problem.ts';
import { MEGABYTE } from '../media/limits.ts';
import { message, type MessageKey } from '../strings/message.ts';

const GIGABYTE = 1024 * MEGABYTE;
const MAX_GIGABYTES = 16;
const MAX_TEXT_MEGABYTES = 128;

/** Of a file, and of all that it unpacks to. */
export const MAX_IMPORT_BYTES = MAX_GIGABYTES * GIGABYTE;
/** Of the spreadsheets in one import, or the records in an export of ours. */
export const MAX_TEXT_BYTES = MAX_TEXT_MEGABYTES * MEGABYTE;
export const MAX_ZIP_ENTRIES = 50_000;
export const MAX_ROSTER_CLIENTS = 1000;

function pastLimit(key: MessageKey, max: number): Problem {
  return { ...tooLarge, message: message(key, { max }) };
}

export const fileTooLarge = pastLimit('transfer.problems.tooLarge', MAX_GIGABYTES);
export const textTooLarge = pastLimit('transfer.problems.textTooLarge', MAX_TEXT_MEGABYTES);
export const tooManyEntries = pastLimit('transfer.problems.tooManyEntries', MAX_ZIP_ENTRIES);
export const rosterTooLong = pastLimit('transfer.problems.rosterTooLong', MAX_ROSTER_CLIENTS);
