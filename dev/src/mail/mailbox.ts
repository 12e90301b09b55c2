import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailbox extends AsyncDisposable {
  url: string;
  /** Oldest first. */
  mails: Mail[];
  /** Waits for the first mail to this address that has not been taken. */
  take(to: string): Promise<Mail>;
  /** Takes mails to this address until one holds a sign-in code. */
  takeCode(to: string): Promise<string>;
}

export function codeIn(mail: Mail): string | undefined {
  return /\b\d{6}\b/.exec(mail.subject)?.[0];
}

/** An SMTP server that keeps what it is sent. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: Mail[] = [];
  const taken = new Set<Mail>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) mails.push({ to: address, subject, text });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A TCP server's address is never a string.
  const { port } = smtp.server.address() as AddressInfo;

  async function take(to: string): Promise<Mail> {
    const mail = mails.find((each) => each.to === to && !taken.has(each));
    if (!mail) return once(arrivals, 'mail').then(() => take(to));
    taken.add(mail);
    return mail;
  }

  const takeCode = async (to: string): Promise<string> => codeIn(await take(to)) ?? takeCode(to);

  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    take,
    takeCode,
    [Symbol.asyncDispose]: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
