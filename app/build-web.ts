import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { execa } from 'execa';
import { generateSW } from 'workbox-build';

/** It is of no use offline, and most servers never ask for it. */
const SENTRY = '**/sentry-*.js';

const dist = join(import.meta.dirname, 'dist');

await execa({
  cwd: import.meta.dirname,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  preferLocal: true,
  stderr: 'inherit',
})`expo export --platform web --source-maps`;

// A new worker waits until the app tells it to take over, which it never does during a workout.
const { count, warnings } = await generateSW({
  globDirectory: dist,
  globPatterns: ['**/*.{html,js,css,woff2,png,svg,webmanifest}'],
  globIgnores: [SENTRY],
  // Chromium compiles a script ahead only if it is cached under the very address that it runs from.
  dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
  swDest: join(dist, 'sw.js'),
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|\.well-known)\//],
  importScripts: ['/bypass-worker.js', '/push-worker.js'],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

for await (const file of glob('**/*.{html,js,css}', { cwd: dist, exclude: [SENTRY] })) {
  const path = join(dist, file);
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, gzipSync(bytes, { level: 9 }));
  await writeFile(`${path}.br`, brotliCompressSync(bytes));
}
console.log(`Built the web app: ${count} files in app/dist`);
