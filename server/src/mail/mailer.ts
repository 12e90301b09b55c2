import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async send(mail) {
      await transport.sendMail({ from: mailFrom, ...mail });
    },
  };
}
