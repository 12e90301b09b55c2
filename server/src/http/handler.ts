import type { Claim, PublicRoute, Route, SignedInRoute } from '@coached/domain/contract/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Session } from '../accounts/sessions.ts';
import type { Services } from '../services.ts';

/** JSON that PostgreSQL has already written, sent without being parsed and written again. */
export class JsonText {
  readonly json: string;

  constructor(json: string) {
    this.json = json;
  }
}

export interface PublicCall {
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Someone acting, and the scopes that they claim to be allowed to touch. */
export interface Actor {
  userId: string;
  claims: Claim[];
}

export interface Call extends PublicCall {
  session: Session;
  actor: Actor;
}

type Answer<Input, Output, Context> = (input: Input, call: Context) => Promise<Output | JsonText>;

export interface Handler {
  route: Route;
  answer(input: object, call: PublicCall): Promise<unknown>;
}

export function handle<Input extends object, Output>(
  route: SignedInRoute<Input, Output>,
  answer: Answer<Input, NoInfer<Output>, Call>,
): Handler {
  return { route, answer };
}

export function handlePublic<Input extends object, Output>(
  route: PublicRoute<Input, Output>,
  answer: Answer<Input, NoInfer<Output>, PublicCall>,
): Handler {
  return { route, answer };
}
