import { stringWhere } from '../contract/fields.ts';

/**
 * A row lives in one scope for life, and whoever may read a scope reads all of it: everyone the
 * library, an owner their account, and a client and their current coach the client's scope.
 */
export type Scope = 'library' | `account:${string}` | `client:${string}`;
export type ScopeKind = 'library' | 'account' | 'client';

/** How a user who may read a scope stands to it. */
export type Relation = 'owner' | 'coach' | 'reader';

export const LIBRARY = 'library' satisfies Scope;

export const scope = stringWhere<Scope>((value) =>
  /^(library|(account|client):[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/.test(value),
);

export function accountScope(userId: string): Scope {
  return `account:${userId}`;
}

export function clientScope(userId: string): Scope {
  return `client:${userId}`;
}

export function ownScopes(userId: string): Scope[] {
  return [accountScope(userId), clientScope(userId)];
}

export function kindOf(of: Scope): ScopeKind {
  // Every Scope begins with its kind.
  return of.split(':')[0] as ScopeKind;
}
