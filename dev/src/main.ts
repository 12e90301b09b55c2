import { exitWithAdvice } from '@coached/server/start-up-advice';
import { execa } from 'execa';
import getPort from 'get-port';
import pRetry from 'p-retry';
import { createDatabaseIfMissing, DATABASE_URL } from './databases.ts';
import { lanAddress, startFront } from './front.ts';

const port = Number(process.env.PORT ?? 3000);
const publicUrl = `http://localhost:${port}`;
const lan = process.argv.includes('--lan') ? lanAddress() : undefined;
const [serverPort, metroPort] = [await getPort(), await getPort()];
const ready = Promise.withResolvers<void>();

try {
  await createDatabaseIfMissing(DATABASE_URL);
  await startFront({
    port,
    host: lan ? '0.0.0.0' : 'localhost',
    serverPort,
    metroPort,
    ready: ready.promise,
  });
} catch (error) {
  exitWithAdvice(error, { databaseUrl: DATABASE_URL, port });
}

const run = execa({
  cwd: new URL('..', import.meta.url),
  preferLocal: true,
  stdout: 'inherit',
  stderr: 'inherit',
  reject: false,
});
const server = run({
  env: { DATABASE_URL, PUBLIC_URL: publicUrl, PORT: String(serverPort) },
})`${process.execPath} --watch --watch-preserve-output src/server.ts`;
const metro = run({
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    // One bundle holds every screen, so that all of them open offline.
    EXPO_NO_METRO_LAZY: '1',
    EXPO_PUBLIC_SERVER_URL: lan ? `http://${lan}:${port}` : publicUrl,
  },
})`expo start --dev-client ${lan ? '--lan' : '--localhost'} --port ${metroPort}`;
void Promise.race([server, metro]).then(({ exitCode }) => process.exit(exitCode ?? 1));

async function load(url: string): Promise<string> {
  const response = await pRetry(() => fetch(url), {
    retries: Infinity,
    minTimeout: 200,
    factor: 1,
  });
  return response.text();
}

/** Asking for the bundle now spares the first visitor a blank page while it is built. */
async function buildBundle(): Promise<void> {
  const metroUrl = `http://localhost:${metroPort}`;
  const script = /<script src="([^"]+)"/.exec(await load(metroUrl))?.[1];
  if (script) await load(metroUrl + script);
}

await Promise.all([load(`http://127.0.0.1:${serverPort}/api/health`), buildBundle()]);
ready.resolve();
console.log(`\nCoached is running at ${publicUrl}\nDemo accounts and mail: ${publicUrl}/dev`);
if (lan) console.log(`In a development build on a phone, open http://${lan}:${metroPort}`);
