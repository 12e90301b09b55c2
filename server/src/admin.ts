import { Refusal } from '@coached/domain/contract/problem';
import { createTranslator } from '@coached/domain/strings/translator';
import { type Clock, toInstant } from '@coached/domain/time/instant';
import { dryRun } from './transfer/admin/dry-run.ts';
import { AdminError, parseImportCommand } from './transfer/admin/options.ts';

const clock: Clock = () => toInstant(Date.now());

async function run(): Promise<object> {
  // npm runs scripts in the project's root, and says here where it was called from.
  const { address, ...command } = parseImportCommand(
    process.argv.slice(2),
    process.env.INIT_CWD ?? '.',
  );
  if (!address) return dryRun(command.path, command.answers, clock());
  // A dry run starts far sooner without the rest of the server.
  const { importIntoAccount } = await import('./transfer/admin/into-account.ts');
  return importIntoAccount({ ...command, address }, process.env, clock);
}

try {
  console.log(JSON.stringify(await run(), null, 2));
} catch (error) {
  process.exitCode = 1;
  if (error instanceof Refusal) {
    const { key, values = {} } = error.problem.message;
    console.error(createTranslator('en').t(key, values));
  } else {
    console.error(error instanceof AdminError ? error.message : error);
  }
}
