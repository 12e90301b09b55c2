import { stringWhere } from '../contract/fields.ts';

/**
 * A row lives in one scope for life, and whoever may read a scope reads all of it: everyone the
 * library, an owner their account, a client and their current coach the client's scope, and the two
 * people of a coach link its thread.
 */
export type Scope = 'library' | `account:${string}` | `client:${string}` | `thread:${string}`;
export type ScopeKind = 'library' | 'account' | 'client' | 'thread';

/** How a user who may read a scope stands to it. A thread's owner is its client. */
export type Relation = 'owner' | 'coach' | 'reader';

export const LIBRARY = 'library' satisfies Scope;

export const scope = stringWhere<Scope>((value) =>
  /^(library|(account|client|thread):[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/.test(value),
);

export function accountScope(userId: string): Scope {
  return `account:${userId}`;
}

export function clientScope(userId: string): Scope {
  return `client:${userId}`;
}

export function threadScope(threadId: string): Scope {
  return `thread:${threadId}`;
}

export function ownScopes(userId: string): Scope[] {
  return [accountScope(userId), clientScope(userId)];
}

export function kindOf(of: Scope): ScopeKind {
  // Every Scope begins with its kind.
  return of.split(':')[0] as ScopeKind;
}

/** The id of the user or the thread whose scope it is. */
export function idIn(of: Scope): string {
  return of.slice(of.indexOf(':') + 1);
}
