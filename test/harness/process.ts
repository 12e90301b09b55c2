import { execaNode } from 'execa';
import pRetry from 'p-retry';
import type { Host } from './people.ts';
import { reservePort } from './server.ts';

const SERVER_ENTRY = new URL('../../server/src/main.ts', import.meta.url);

/** A process of its own beside a server, on the same database: the production server, unless told otherwise. */
export async function spawnServer(
  { services: { settings } }: Pick<Host, 'services'>,
  entry = SERVER_ENTRY,
) {
  const port = await reservePort();
  const url = `http://localhost:${port}`;
  const env = {
    DATABASE_URL: settings.databaseUrl,
    PUBLIC_URL: url,
    PORT: String(port),
    SECRET: settings.secret,
    SMTP_URL: settings.smtpUrl,
    MAIL_FROM: settings.mailFrom,
    MEDIA_FOLDER: settings.mediaFolder,
  };
  const child = execaNode(entry, { env, stdout: 'ignore', stderr: 'inherit', reject: false });
  await pRetry(() => fetch(`${url}/api/health`), { retries: 300, minTimeout: 200, factor: 1 });
  return {
    url,
    pid: child.pid,
    async [Symbol.asyncDispose]() {
      child.kill('SIGKILL');
      await child;
    },
  };
}
