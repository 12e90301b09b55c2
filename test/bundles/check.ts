import assert from 'node:assert/strict';
import { glob, mkdtempDisposable, readFile } from 'node:fs/promises';
import { registerHooks } from 'node:module';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { kilobytesToSignIn, SIGN_IN_BUDGET_KB } from '../harness/bundle.ts';

// Checks that the app bundles for phones, that the built web app is small enough, and that nothing
// shipped holds development code. Build the web app first.

const root = fileURLToPath(new URL('../..', import.meta.url));
const web = join(root, 'app/dist');

function assertShippable(name: string, sources: string[], entry: RegExp) {
  assert.ok(
    sources.some((source) => entry.test(source)),
    `The sources of ${name} were not found`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/?(dev|test|bench)\//.test(source)),
    [],
    `${name} holds development code`,
  );
  console.log(`${name}: ${sources.length} modules, none for development`);
}

async function sourcesIn(pattern: string) {
  const maps = await Array.fromAsync(glob(pattern), async (file) =>
    JSON.parse(await readFile(file, 'utf8')),
  );
  return maps.flatMap(
    (map): string[] => map.sources ?? map.sections.flatMap((section) => section.map.sources),
  );
}

const serverSources = new Set<string>();
registerHooks({
  load(url, context, next) {
    if (url.startsWith('file:')) serverSources.add(relative(root, fileURLToPath(url)));
    return next(url, context);
  },
});
for await (const file of glob(join(root, 'server/src/**/*.ts'), {
  exclude: ['**/main.ts', '**/admin.ts', '**/*.test.ts'].map((each) => join(root, each)),
}))
  await import(file);
assertShippable('The server', [...serverSources], /^server\/src\/server\.ts/);

assertShippable('The web app', await sourcesIn(join(web, '**/*.js.map')), /^\/?app\/index\.tsx/);
const signInKb = await kilobytesToSignIn();
console.log(
  `JavaScript up to the sign-in screen: ${signInKb} kB gzipped, of ${SIGN_IN_BUDGET_KB} allowed`,
);
assert.ok(signInKb <= SIGN_IN_BUDGET_KB);

await using phones = await mkdtempDisposable(join(tmpdir(), 'coached-bundles-'));
await execa({
  cwd: join(root, 'app'),
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://coached.example',
  },
  preferLocal: true,
})`expo export --platform ios --platform android --source-maps --no-bytecode --no-minify --output-dir ${phones.path}`;
for (const platform of ['ios', 'android']) {
  assertShippable(
    `The ${platform} app`,
    await sourcesIn(join(phones.path, `**/${platform}/*.map`)),
    /^\/?app\/index\.tsx/,
  );
}
