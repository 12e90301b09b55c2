import type { Day } from '@coached/domain/time/day';
import type { Clock } from '@coached/domain/time/instant';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Authority, Form, Wearer } from './authority.ts';

export interface StandInParts {
  http: FastifyInstance;
  clock: Clock;
  /** Where its users live. */
  timezone: string;
  /** What an operator would have entered at the provider. */
  webhook: { url: string; secret: string };
}

export interface ProviderStandIn extends Authority {
  /** Sends Coached the notification that the provider would, after this day has changed. */
  notify(wearer: Wearer, date: Day): Promise<unknown>;
}

export interface Call {
  Body: Form;
  Querystring: Form;
  Params: Form;
}

export const TROUBLE_STATUS = { outage: 503, rateLimit: 429 };

export function postJson(
  url: string,
  body: unknown,
  headers?: Record<string, string>,
): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** A token endpoint as RFC 6749 has it. */
export function tokenEndpoint(
  authority: Authority,
  extras: (wearer: Wearer) => object,
): (request: FastifyRequest<Call>, reply: FastifyReply) => FastifyReply {
  return ({ body }, reply) => {
    const issued = authority.grant(body);
    if (typeof issued === 'string')
      return reply.status(issued === 'invalid_client' ? 401 : 400).send({ error: issued });
    const { wearer, ...tokens } = issued;
    return reply.send({ ...tokens, token_type: 'Bearer', ...extras(wearer) });
  };
}
