import type { Role } from '../accounts/profile.ts';
import { accountScope, clientScope, type Relation, type Scope } from '../sync/scope.ts';
import type { Schema } from './fields.ts';

/** A scope that a call touches, and how the caller must stand to it. */
export interface Claim {
  scope: Scope;
  as: readonly Relation[];
}

export function claimToBe(userId: string): Claim[] {
  return [{ scope: accountScope(userId), as: ['owner'] }];
}

export function claimToBeOrCoach(clientId: string): Claim[] {
  return [{ scope: clientScope(clientId), as: ['owner', 'coach'] }];
}

export interface SignedInAccess<Input> {
  role: Role | 'any';
  /** Checked before the handler runs, and again under the lock if it writes. */
  claims?(input: Input, userId: string): Claim[];
}

export type Access<Input> = 'public' | SignedInAccess<Input>;

/**
 * One call of the API. Input fields that the path names travel in the path; the rest travel in
 * the query (GET, DELETE), where they must be strings, or else in the body.
 */
export interface Route<Input = object, Output = unknown, Rule = Access<Input>> {
  summary: string;
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  path: `/api/${string}`;
  input: Schema<Input>;
  output: Schema<Output>;
  access: Rule;
}

export type PublicRoute<Input, Output> = Route<Input, Output, 'public'>;
export type SignedInRoute<Input, Output> = Route<Input, Output, SignedInAccess<NoInfer<Input>>>;

export function defineRoute<Input, Output>(
  route: SignedInRoute<Input, Output>,
): SignedInRoute<Input, Output> {
  return route;
}

export function definePublicRoute<Input, Output>(
  route: Omit<PublicRoute<Input, Output>, 'access'>,
): PublicRoute<Input, Output> {
  return { ...route, access: 'public' };
}

export function hasBody(route: Pick<Route, 'method'>): boolean {
  return route.method !== 'GET' && route.method !== 'DELETE';
}

export function pathFields(route: Pick<Route, 'path'>): string[] {
  return route.path
    .split('/')
    .filter((part) => part.startsWith(':'))
    .map((part) => part.slice(1));
}

/** Names the account that a request is for, so that one account's writes never reach another. */
export const ACCOUNT_HEADER = 'coached-account';

/** An app says which API it was built for. Raise the oldest when a change would mislead earlier apps. */
export const VERSION_HEADER = 'coached-api-version';
export const API_VERSION = 1;
export const OLDEST_API_VERSION = 1;
