import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { claimToBeOrCoach } from '@coached/domain/contract/route';
import { dayIn } from '@coached/domain/time/day';
import { beginExport, beginLogExport } from '@coached/domain/transfer/routes';
import { compact, deburr } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { profileOf } from '../accounts/users.ts';
import { type Call, handle } from '../http/handler.ts';
import type { Limit } from '../http/limiter.ts';
import { type Signed, signedKey, signedPath } from '../media/signing.ts';
import type { Services } from '../services.ts';
import { requireClaims } from '../sync/access.ts';
import { logsAsCsv } from './archive/spreadsheets.ts';
import { exportZip } from './archive/write.ts';

const EXPORTS_PATH = '/api/exports/';
const EXPORTS_PER_ACCOUNT: Limit = { name: 'exports', tries: 100, perSeconds: 3600 };

/** The link names the session, so that it stops working when the device signs out. */
async function linkFor({ services, session }: Call, clientId?: string): Promise<{ path: string }> {
  return {
    path: signedPath(services, 'GET', compact([session.id, clientId]).join('/'), EXPORTS_PATH),
  };
}

export const exportHandlers = [
  handle(beginExport, (_, call) => linkFor(call)),
  handle(beginLogExport, ({ clientId }, call) => linkFor(call, clientId)),
];

export function mountExports(app: FastifyInstance, services: Services): void {
  const { db, clock, limiter } = services;
  app.get<Signed>(`${EXPORTS_PATH}*`, { exposeHeadRoute: false }, async (request, reply) => {
    const [sessionId = '', clientId] = signedKey(services, 'GET', request).split('/');
    const { userId } = await db
      .selectFrom('sessions')
      .select('userId')
      .where('id', '=', sessionId)
      .executeTakeFirstOrThrow(() => new Refusal(noAccess));
    await requireClaims(db, { userId, claims: claimToBeOrCoach(clientId ?? userId) });
    await limiter.spend(EXPORTS_PER_ACCOUNT, userId);

    const person = await profileOf(db, clientId ?? userId);
    const name = [
      'coached',
      ...(deburr(person.displayName)
        .toLowerCase()
        .match(/[a-z\d]+/g) ?? []),
      dayIn(person.timezone, clock()),
    ].join('-');
    const [extension, type, body] = clientId
      ? ['csv', 'text/csv; charset=utf-8', await logsAsCsv(db, clientId)]
      : ['zip', 'application/zip', await exportZip(services, userId)];
    return reply
      .type(type)
      .headers({
        'cache-control': 'no-store',
        'content-disposition': `attachment; filename="${name}.${extension}"`,
      })
      .send(body);
  });
}
