import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { sum } from 'es-toolkit';

export const SIGN_IN_BUDGET_KB = 500;

const web = new URL('../../app/dist/', import.meta.url);

/** The gzipped JavaScript that the built web app loads before it shows the sign-in screen. */
export async function kilobytesToSignIn() {
  const page = await readFile(new URL('index.html', web), 'utf8');
  const sizes = await Array.fromAsync(
    page.matchAll(/<script src="([^"]+)"/g),
    async ([, path]) => gzipSync(await readFile(new URL(`.${path}`, web))).length,
  );
  return Math.round(sum(sizes) / 1000);
}
