import { Refusal, updateRequired } from '@coached/domain/contract/problem';
import { hasBody, OLDEST_API_VERSION, VERSION_HEADER } from '@coached/domain/contract/route';
import { validate } from '@coached/domain/contract/validate';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requireSession } from '../accounts/authenticate.ts';
import { requireRole } from '../accounts/roles.ts';
import type { Services } from '../services.ts';
import { requireClaims } from '../sync/access.ts';
import { requireModestShape, requireOwnOrigin } from './guards.ts';
import { type Call, type Handler, JsonText, type PublicCall } from './handler.ts';

function inputOf(request: FastifyRequest, { route }: Handler): object {
  const carried = hasBody(route) ? request.body : request.query;
  requireModestShape(carried);
  return validate(route.input, Object.assign({}, carried, request.params));
}

async function answer(handler: Handler, publicCall: PublicCall): Promise<unknown> {
  const { access } = handler.route;
  const { services, request } = publicCall;
  if (Number(request.headers[VERSION_HEADER]) < OLDEST_API_VERSION)
    throw new Refusal(updateRequired);
  requireOwnOrigin(request, services.settings);
  if (access === 'public') return handler.answer(inputOf(request, handler), publicCall);

  const session = await requireSession(publicCall);
  request.log = request.log.child({ userId: session.userId });
  await services.limiter.spendCall(session.userId);
  if (access.role !== 'any') await requireRole(services.db, session.userId, access.role);
  const input = inputOf(request, handler);
  const actor = { userId: session.userId, claims: access.claims?.(input, session.userId) ?? [] };
  await requireClaims(services.db, actor);
  const call: Call = { ...publicCall, session, actor };
  return handler.answer(input, call);
}

/** Serves a route of the contract: its access rule and its schema run before its handler. */
export function mountHandler(http: FastifyInstance, handler: Handler, services: Services): void {
  const { route } = handler;
  http.route({
    method: route.method,
    url: route.path,
    config: { contract: route },
    async handler(request, reply) {
      const output = await answer(handler, { services, request, reply });
      void reply.type('application/json').header('cache-control', 'no-store');
      return output instanceof JsonText ? output.json : output;
    },
  });
}
