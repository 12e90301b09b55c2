import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { execaNode } from 'execa';

const root = join(import.meta.dirname, '../..');

/** It lies here to find the same packages. */
export const copy = join(root, '.pseudo-locale');

/** Builds the web app again from another entry point, and leaves the real build alone. */
export default async function build() {
  for (const name of ['app.config.ts', 'build-web.ts', 'package.json', 'public'])
    await cp(join(root, 'app', name), join(copy, name), { recursive: true });
  await cp(join(import.meta.dirname, 'entry.tsx'), join(copy, 'index.tsx'));
  await execaNode(join(copy, 'build-web.ts'));
  return () => rm(copy, { recursive: true });
}
