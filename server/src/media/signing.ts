import { createHmac } from 'node:crypto';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { MINUTE_MS } from '@coached/domain/time/instant';
import type { FastifyRequest } from 'fastify';
import { isSameSecret } from '../http/secret.ts';
import type { Services } from '../services.ts';

export const FILES_PATH = '/api/media/files/';

const VALID_MS = 15 * MINUTE_MS;

type Method = 'GET' | 'PUT';

export interface Signed {
  Params: { '*': string };
  Querystring: { expires?: unknown; signature?: unknown };
}

function signatureOf({ settings }: Services, method: Method, key: string, expires: number): string {
  return createHmac('sha256', settings.secret)
    .update(`media ${method} ${expires} ${key}`)
    .digest('base64url');
}

export function signedPath(
  services: Services,
  method: Method,
  key: string,
  base = FILES_PATH,
): string {
  const expires = Date.parse(services.clock()) + VALID_MS;
  return `${base}${key}?expires=${expires}&signature=${signatureOf(services, method, key, expires)}`;
}

/** The key that a request's signature is for. */
export function signedKey(
  services: Services,
  method: Method,
  { params, query }: FastifyRequest<Signed>,
): string {
  const expires = Number(query.expires);
  const right = signatureOf(services, method, params['*'], expires);
  const isGenuine = isSameSecret(String(query.signature), right);
  if (isGenuine && expires > Date.parse(services.clock())) return params['*'];
  throw new Refusal(noAccess);
}
