import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Command } from 'commander';
import { AdminError } from '../../operating/error.ts';
import type { Shell } from '../../operating/shell.ts';
import { dryRun } from './dry-run.ts';
import { addAnswerOptions, answersIn } from './options.ts';

export function addImportCommand(
  admin: Command,
  { environment, clock, folder, print }: Shell,
): void {
  async function run(file: string, options: { email?: string; dryRun?: true }): Promise<void> {
    const path = resolve(folder, file);
    if (!statSync(path, { throwIfNoEntry: false })?.isFile())
      throw new AdminError(`There is no file at ${path}.`);
    const answers = answersIn(options);
    if (options.dryRun) return print(await dryRun(path, answers, clock()));
    if (!options.email) throw new AdminError('Add --email ADDRESS or --dry-run.');
    const { importIntoAccount } = await import('./into-account.ts');
    return print(
      await importIntoAccount({ path, answers, address: options.email }, environment, clock),
    );
  }

  addAnswerOptions(
    admin
      .command('import <file>')
      .description("import another app's export")
      .option('--email <address>', 'the account to import into')
      .option('--dry-run', 'print what was read, and store nothing')
      .action(run),
  );
}
