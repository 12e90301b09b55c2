import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toInstant } from '@coached/domain/time/instant';
import type { ImportAnswers } from '@coached/domain/transfer/questions';
import { dryRun } from '@coached/server/transfer/admin/dry-run';

export async function read(content: string | Uint8Array, answers: ImportAnswers = {}) {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'coached-import-'));
  const path = join(folder.path, 'file');
  await writeFile(path, content);
  return JSON.parse(JSON.stringify(await dryRun(path, answers, toInstant('2027-03-01'))));
}

export function skips({ skipped }) {
  return skipped.map(({ line, reason }) => `${line} ${reason}`);
}
