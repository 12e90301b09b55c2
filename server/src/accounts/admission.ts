import type { Role } from '@coached/domain/accounts/profile';
import { coachingClosed, signUpClosed } from '@coached/domain/accounts/routes';
import type { Problem } from '@coached/domain/contract/problem';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';

/** An empty list admits everyone. An entry is an address, or a whole domain as `@example.com`. */
function isListed(entries: readonly string[], address: string): boolean {
  const forms = [address, address.slice(address.lastIndexOf('@'))];
  return entries.length === 0 || entries.some((entry) => forms.includes(entry.toLowerCase()));
}

export function coachProblem(
  { coachEmails }: Pick<Settings, 'coachEmails'>,
  address: string,
  role: Role,
): Problem | undefined {
  return role === 'coach' && !isListed(coachEmails, address) ? coachingClosed : undefined;
}

/** Why the operator's settings keep someone from signing up. A coach's invite to their address lets them in. */
export async function signUpProblem(
  { db, settings, clock }: Services,
  address: string,
  role: Role,
): Promise<Problem | undefined> {
  const invites = db
    .selectFrom('invites')
    .select('code')
    .where('email', '=', address)
    .where('expiresAt', '>', clock());
  const isAdmitted = isListed(settings.signUpEmails, address) || (await invites.executeTakeFirst());
  return isAdmitted ? coachProblem(settings, address, role) : signUpClosed;
}
