import { STATUS_CODES } from 'node:http';
import {
  notFound,
  type Problem,
  PROBLEM_CONTENT_TYPE,
  Refusal,
  serverError,
  serverFull,
  tooLarge,
  tooManyRequests,
  unreadable,
} from '@coached/domain/contract/problem';
import { sayWith } from '@coached/domain/strings/message';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { i18n } from 'i18next';
import { logSecurityEvent } from './logging.ts';

const LOCK_NOT_AVAILABLE = '55P03';
const CALLER_LEFT = 'ERR_STREAM_PREMATURE_CLOSE';
const NO_ROOM = new Set(['ENOSPC', 'EDQUOT']);

type Failure = Refusal | FastifyError;

function problemOf(error: Failure): Problem {
  if (error instanceof Refusal) return error.problem;
  if (error.code === LOCK_NOT_AVAILABLE) return tooManyRequests;
  if (error.code === CALLER_LEFT) return unreadable;
  if (NO_ROOM.has(error.code)) return serverFull;
  const { statusCode: status = serverError.status } = error;
  if (status >= serverError.status) return serverError;
  return [tooLarge, notFound].find((known) => known.status === status) ?? { ...unreadable, status };
}

/** Answers any error with an RFC 9457 problem document. */
export function problemSender(
  t: i18n['t'],
): (error: Failure, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const problem = problemOf(error);
    if (problem === serverError || problem === serverFull)
      request.log.error({ err: error }, 'A request failed');
    else logSecurityEvent(request, 'refused', { code: problem.code });
    void reply
      .status(problem.status)
      .type(PROBLEM_CONTENT_TYPE)
      .header('cache-control', 'no-store')
      .send({
        type: 'about:blank',
        title: STATUS_CODES[problem.status],
        detail: sayWith(t)(problem.message),
        ...problem,
      });
  };
}
