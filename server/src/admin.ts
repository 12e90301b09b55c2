import { Refusal } from '@coached/domain/contract/problem';
import { sayWith } from '@coached/domain/strings/message';
import { createTranslator } from '@coached/domain/strings/translator';
import { toInstant } from '@coached/domain/time/instant';
import { Command } from 'commander';
import { AdminError } from './operating/error.ts';
import type { Shell } from './operating/shell.ts';
import { addImportCommand } from './transfer/admin/command.ts';

const shell: Shell = {
  environment: process.env,
  clock: () => toInstant(Date.now()),
  // npm runs scripts in the project's root, and says here where it was called from.
  folder: process.env.INIT_CWD ?? '.',
  print: (result) => console.log(JSON.stringify(result, null, 2)),
};

try {
  const admin = new Command('npm run admin --').showHelpAfterError();
  // A dry run starts far sooner without the rest of the server.
  if (process.argv[2] !== 'import')
    (await import('./operating/commands.ts')).addOperatingCommands(admin, shell);
  addImportCommand(admin, shell);
  await admin.parseAsync();
} catch (error) {
  process.exitCode = 1;
  if (error instanceof Refusal) {
    console.error(sayWith(createTranslator('en').t)(error.problem.message));
  } else {
    console.error(error instanceof AdminError ? error.message : error);
  }
}
