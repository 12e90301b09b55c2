import { notFound, Refusal, unreadable } from '@coached/domain/contract/problem';
import type { Provider } from '@coached/domain/devices/connection';
import { isEqual, uniqWith } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { isSameSecret } from '../http/secret.ts';
import type { Services } from '../services.ts';
import { returnFromConsent } from './consent.ts';
import { queueSync } from './jobs.ts';
import type { Cue } from './providers/adapter.ts';
import { adapterOf, callbackPath, offeredProviders, webhookPath } from './providers/adapters.ts';
import { ProviderFault } from './providers/transport.ts';

const MAX_WEBHOOK_BYTES = 10 * 1024 * 1024;

/** Those about users who are not connected are dropped. */
async function queueCues({ db }: Services, provider: Provider, cues: Cue[]): Promise<void> {
  const byUser = Map.groupBy(cues, ({ externalId }) => externalId);
  const grants = await db
    .selectFrom('grants')
    .select(['userId', 'externalId'])
    .where('provider', '=', provider)
    .where((where) => where('externalId', '=', where.fn.any(where.val([...byUser.keys()]))))
    .execute();
  await db.transaction().execute(async (transaction) => {
    for (const { userId, externalId } of grants) {
      for (const { span, pushed } of uniqWith(byUser.get(externalId) ?? [], isEqual))
        await queueSync(transaction, { userId, provider, span, pushed });
    }
  });
}

function mountProvider(http: FastifyInstance, services: Services, provider: Provider): void {
  const adapter = adapterOf(services, provider);
  const { publicUrl, devices: settings } = services.settings;
  const schema = { hide: true };

  // Withings tests both addresses with HEAD.
  http.head(callbackPath(provider), { schema }, (_, reply) => reply.send());
  http.get(callbackPath(provider), { schema }, async ({ url }, reply) =>
    reply.redirect(
      await returnFromConsent(services, provider, new URL(url, publicUrl).searchParams),
    ),
  );

  http.route<{ Params: { secret: string }; Body: Buffer | undefined }>({
    method: ['HEAD', 'POST'],
    url: webhookPath(provider, ':secret'),
    schema,
    bodyLimit: MAX_WEBHOOK_BYTES,
    async onRequest({ params }) {
      if (!isSameSecret(params.secret, settings.webhookSecret)) throw new Refusal(notFound);
    },
    async handler({ headers, body }, reply) {
      if (!body?.length) return reply.send();
      const { status, cues } = await adapter.hear({ headers, body }).catch((error: unknown) => {
        throw error instanceof ProviderFault ? error : new Refusal(unreadable);
      });
      await queueCues(services, provider, cues);
      return reply.status(status).send();
    },
  });
}

/** The addresses that providers call. Bodies stay as bytes, since Google signs those. */
export async function mountProviders(http: FastifyInstance, services: Services): Promise<void> {
  await http.register(async (own) => {
    own.removeAllContentTypeParsers();
    own.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
    for (const provider of offeredProviders(services.settings))
      mountProvider(own, services, provider);
  });
}
