import { escape } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { Panel } from '../page.ts';
import { codeIn, type Mail, type Mailbox } from './mailbox.ts';

const SHOWN_MAILS = 20;

function article({ to, subject, text }: Mail): string {
  return `<article><h3>${escape(subject)}</h3><p>To ${escape(to)}</p><pre>${escape(text)}</pre></article>`;
}

export function mountMailPanel(http: FastifyInstance, { mails }: Mailbox): Panel {
  http.get('/dev/latest-code', () => {
    const mail = mails.findLast(codeIn);
    return mail ? { to: mail.to, code: codeIn(mail) } : {};
  });
  return {
    title: 'Mailbox',
    html: () => mails.slice(-SHOWN_MAILS).reverse().map(article).join('') || '<p>No mail yet.</p>',
  };
}
