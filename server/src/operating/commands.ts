import { resolve } from 'node:path';
import { createTranslator } from '@coached/domain/strings/translator';
import type { Command } from 'commander';
import { eraseAccount } from '../accounts/deletion/erase.ts';
import { createMailer } from '../mail/mailer.ts';
import { readSettings } from '../settings.ts';
import { accountAt, listAccounts, setSuspended } from './accounts.ts';
import { backUp, restore } from './backup.ts';
import { type AdminServices, connectAdmin } from './connect.ts';
import { AdminError } from './error.ts';
import type { Shell } from './shell.ts';

export function addOperatingCommands(
  admin: Command,
  { environment, clock, folder, print }: Shell,
): void {
  function add(
    usage: string,
    description: string,
    work: (services: AdminServices, argument: string) => Promise<unknown>,
  ): void {
    admin
      .command(usage)
      .description(description)
      .action(async (argument: string) => {
        await using services = await connectAdmin(readSettings(environment), clock);
        const result = await work(services, argument);
        if (result) print(result);
      });
  }

  add('accounts', 'list all accounts', ({ db }) => listAccounts(db));
  add('suspend <address>', 'sign an account out, and keep it out', (services, address) =>
    setSuspended(services, address, true),
  );
  add('unsuspend <address>', 'let it sign in again', (services, address) =>
    setSuspended(services, address, false),
  );
  add('delete <address>', 'erase an account for good', async (services, address) =>
    eraseAccount(services, await accountAt(services.db, address)),
  );
  add(
    'backup <folder>',
    'back up the database and media, and remove backups older than 30 days',
    async (services, to) => ({ backup: await backUp(services, resolve(folder, to)) }),
  );
  add('restore <backup>', 'restore a backup into an empty database', (services, backup) =>
    restore(services, resolve(folder, backup)),
  );

  admin
    .command('test-mail <address>')
    .description('send a mail, to check the settings')
    .action((to: string) => {
      const { t } = createTranslator('en');
      return createMailer(readSettings(environment))
        .send({
          to,
          subject: t('app.name'),
          text: t('app.testMail'),
        })
        .catch((error: Error) => {
          throw new AdminError(
            `The mail was not sent (${error.message}). Check SMTP_URL and MAIL_FROM.`,
          );
        });
    });
}
