import { Refusal } from '@coached/domain/contract/problem';
import { sayWith } from '@coached/domain/strings/message';
import { createTranslator } from '@coached/domain/strings/translator';
import { type Clock, toInstant } from '@coached/domain/time/instant';
import { AdminError } from './operating/error.ts';
import { dryRun } from './transfer/admin/dry-run.ts';
import { parseImportCommand } from './transfer/admin/options.ts';

const clock: Clock = () => toInstant(Date.now());

// npm runs scripts in the project's root, and says here where it was called from.
const folder = process.env.INIT_CWD ?? '.';
const args = process.argv.slice(2);

async function runImport(): Promise<object> {
  const { address, ...command } = parseImportCommand(args, folder);
  if (!address) return dryRun(command.path, command.answers, clock());
  // A dry run starts far sooner without the rest of the server.
  const { importIntoAccount } = await import('./transfer/admin/into-account.ts');
  return importIntoAccount({ ...command, address }, process.env, clock);
}

try {
  if (args[0] === 'import') {
    console.log(JSON.stringify(await runImport(), null, 2));
  } else {
    const { adminCommands } = await import('./operating/commands.ts');
    await adminCommands(process.env, clock, folder).parseAsync();
  }
} catch (error) {
  process.exitCode = 1;
  if (error instanceof Refusal) {
    console.error(sayWith(createTranslator('en').t)(error.problem.message));
  } else {
    console.error(error instanceof AdminError ? error.message : error);
  }
}
