import { createRequiredContext } from '../ui/required-context.ts';

export interface Session {
  email: string;
  /** Remembers the address that the account has just moved to. */
  noteEmail(email: string): Promise<void>;
  /** Needs a connection. Wipes the account's data from this device. */
  signOut(): Promise<void>;
  /** Goes to the sign-in screen after a sign-in has lapsed, keeping everything on the device. */
  signInAgain(): Promise<void>;
}

export const [SessionContext, useSession] = createRequiredContext<Session>('Session');
