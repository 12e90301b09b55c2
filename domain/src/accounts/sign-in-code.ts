import { stringWhere } from '../contract/fields.ts';
import { message } from '../strings/message.ts';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

/** People paste codes with spaces, and keyboards add capitals to addresses. */
export function normalizeCode(typed: string): string {
  return typed.normalize('NFKC').replaceAll(/[\s-]/g, '').toUpperCase();
}

export function normalizeEmail(typed: string): string {
  return typed.trim().toLowerCase();
}

export const signInCode = stringWhere(
  (typed) => new RegExp(`^\\d{${CODE_DIGITS}}$`).test(normalizeCode(typed)),
  message('accounts.code.form', { digits: CODE_DIGITS }),
);
