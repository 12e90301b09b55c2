import { readFile } from 'node:fs/promises';
import type { Settings } from '@coached/server/settings';
import { execaNode } from 'execa';
import pRetry from 'p-retry';
import manifest from '../../package.json' with { type: 'json' };
import type { Host } from './people.ts';
import { reservePort } from './server.ts';

const SERVER_ENTRY = new URL('../../server/src/main.ts', import.meta.url);

/** Those of `npm start`. */
const nodeOptions = manifest.scripts.start.match(/--\S+/g) ?? [];

export function environmentOf(settings: Settings) {
  return {
    DATABASE_URL: settings.databaseUrl,
    PUBLIC_URL: settings.publicUrl,
    SECRET: settings.secret,
    SMTP_URL: settings.smtpUrl,
    MAIL_FROM: settings.mailFrom,
    MEDIA_FOLDER: settings.mediaFolder,
    CALLS_PER_MINUTE: String(settings.callsPerMinute),
  };
}

/** A process of its own beside a server, on the same database: the production server, unless told otherwise. */
export async function spawnServer(
  { services: { settings } }: Pick<Host, 'services'>,
  {
    entry = SERVER_ENTRY,
    environment = {},
  }: { entry?: URL; environment?: Record<string, string> } = {},
) {
  const port = environment.PORT ?? (await reservePort());
  const url = `http://localhost:${port}`;
  const env = { ...environmentOf(settings), PUBLIC_URL: url, PORT: String(port), ...environment };
  const child = execaNode(entry, {
    env,
    nodeOptions,
    buffer: false,
    stderr: 'inherit',
    reject: false,
  });
  const logged: Buffer[] = [];
  child.stdout.on('data', (bytes: Buffer) => logged.push(bytes));
  await pRetry(() => fetch(`${url}/api/health`), { retries: 300, minTimeout: 200, factor: 1 });
  function stop(signal: 'SIGTERM' | 'SIGKILL') {
    child.kill(signal);
    return child;
  }
  return {
    url,
    pid: child.pid,
    /** Its memory now, or at its peak. Linux only. */
    async megabytes(measure: 'VmRSS' | 'VmHWM') {
      const status = await readFile(`/proc/${child.pid}/status`, 'utf8');
      return Number(new RegExp(`${measure}:\\s+(\\d+)`).exec(status)?.[1]) / 1024;
    },
    log: () => Buffer.concat(logged).toString(),
    stop,
    async [Symbol.asyncDispose]() {
      await stop('SIGKILL');
    },
  };
}

/** Runs `npm run admin` with a server's settings, and gives what it printed. */
export async function admin(
  { services }: Pick<Host, 'services'>,
  args: string[],
  elsewhere: Partial<Settings> = {},
) {
  const { stdout } = await execaNode(new URL('admin.ts', SERVER_ENTRY), args, {
    env: environmentOf({ ...services.settings, ...elsewhere }),
  });
  return stdout && JSON.parse(stdout);
}
