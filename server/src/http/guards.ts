import { noAccess, Refusal, tooLarge } from '@coached/domain/contract/problem';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings.ts';

const MAX_NESTING = 16;
const MAX_LIST_LENGTH = 10_000;

/** Whatever a route's schema allows, and before it spends time on the parts. */
export function requireModestShape(value: unknown, depth = 1): void {
  if (typeof value !== 'object' || value === null) return;
  const parts = Object.values(value);
  if (depth > MAX_NESTING || parts.length > MAX_LIST_LENGTH) throw new Refusal(tooLarge);
  for (const part of parts) requireModestShape(part, depth + 1);
}

/** Another site's page may neither use a browser's cookie nor sign that browser in. */
export function requireOwnOrigin({ headers }: FastifyRequest, { publicUrl }: Settings): void {
  const { authorization, origin = publicUrl, 'sec-fetch-site': site } = headers;
  if (!authorization && origin !== publicUrl && site !== 'same-origin') throw new Refusal(noAccess);
}
