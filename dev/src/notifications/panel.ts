import type { Push } from '@coached/server/notifications/sender';
import { escape } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { Panel } from '../page.ts';
import type { FakePushSender } from './fake-sender.ts';

const SHOWN_PUSHES = 20;

function article(push: Push): string {
  return `<article><h3>${escape(push.title)}</h3><pre>${escape(JSON.stringify(push, null, 2))}</pre></article>`;
}

export function mountPushPanel(http: FastifyInstance, { pushes }: FakePushSender): Panel {
  const collected = new WeakSet<Push>();
  http.get<{ Querystring: { to?: string } }>('/dev/new-pushes', ({ query }) => {
    const fresh = pushes.filter((push) => push.to === query.to && !collected.has(push));
    for (const push of fresh) collected.add(push);
    return fresh;
  });
  return {
    title: 'Pushes',
    html: () =>
      pushes.slice(-SHOWN_PUSHES).reverse().map(article).join('') ||
      '<p>None yet. Allow notifications in the app, under Settings → Reminders.</p>',
  };
}
