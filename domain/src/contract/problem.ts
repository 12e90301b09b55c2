import { type Message, message, type MessageKey } from '../strings/message.ts';

/** Why a request was refused: the members that we add to an RFC 9457 problem document. */
export interface Problem {
  status: number;
  /** Stable; programs branch on it. */
  code: string;
  message: Message;
  /** The path of the input that was wrong. */
  field?: string;
}

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export class Refusal extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.field ? `${problem.code} at ${problem.field}` : problem.code);
    this.problem = problem;
  }
}

export function defineProblem(status: number, code: string, key: MessageKey): Problem {
  return { status, code, message: message(key) };
}

export function isRefusal(error: unknown, problem: Problem): boolean {
  return error instanceof Refusal && error.problem.code === problem.code;
}

export const unreadable = defineProblem(400, 'unreadable', 'problems.unreadable');
export const signedOut = defineProblem(401, 'signed-out', 'problems.signedOut');
export const noAccess = defineProblem(403, 'no-access', 'problems.noAccess');
export const notFound = defineProblem(404, 'not-found', 'problems.notFound');
export const tooLarge = defineProblem(413, 'too-large', 'problems.tooLarge');
export const updateRequired = defineProblem(426, 'update-required', 'sync.advice.updateRequired');
export const tooManyRequests = defineProblem(429, 'too-many-requests', 'problems.tooManyRequests');
export const serverError = defineProblem(500, 'server-error', 'problems.serverError');
export const notReady = defineProblem(503, 'not-ready', 'problems.serverError');
export const serverFull = defineProblem(507, 'server-full', 'problems.serverFull');
