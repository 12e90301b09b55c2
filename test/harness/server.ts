import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createThrowawayDatabase } from '@coached/dev/databases';
import { startProviders } from '@coached/dev/devices/providers/start';
import { startMailbox } from '@coached/dev/mail/mailbox';
import { createFakePushSender } from '@coached/dev/notifications/fake-sender';
import { localSettings } from '@coached/dev/settings';
import { toInstant } from '@coached/domain/time/instant';
import { createServer } from '@coached/server/server';
import getPort, { portNumbers } from 'get-port';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** Noon in UTC on a Monday. */
export const MONDAY_NOON = '2027-03-01T12:00:00.000Z';

/** A running clock that a test can set. */
export function movableClock(start?: string) {
  let offsetMs = start ? Date.parse(start) - Date.now() : 0;
  return Object.assign(() => toInstant(Date.now() + offsetMs), {
    set: (instant: string) => void (offsetMs = Date.parse(instant) - Date.now()),
    advance: (ms: number) => void (offsetMs += ms),
  });
}

/**
 * A server's port is part of its settings, so it is chosen before it is taken. Each process looks
 * in a range of its own, below those that the system hands out, so that nothing takes it meanwhile.
 */
export function reservePort() {
  const first = 12_000 + (process.pid % 400) * 50;
  return getPort({ port: portNumbers(first, first + 49) });
}

interface Options {
  /** Where the server's clock starts. Left out, it tells the real time. */
  now?: string;
  /** A server whose database this one shares, as a second process would. */
  beside?: { databaseUrl: string };
  environment?: Record<string, string>;
  /** Starts stand-ins for Garmin and the rest, whose users live in this zone. */
  withProviders?: { timezone: string };
  /** Another build of the web app. */
  webRoot?: string;
}

/** The real server on a throwaway database, sending its mail to a stand-in. */
export async function startServer({
  now,
  beside,
  environment,
  withProviders,
  webRoot,
}: Options = {}) {
  const stack = new AsyncDisposableStack();
  const databaseUrl = beside?.databaseUrl ?? stack.use(await createThrowawayDatabase()).url;
  const mailbox = stack.use(await startMailbox());
  const port = await reservePort();
  const url = `http://localhost:${port}`;
  const clock = movableClock(now);
  const providers = withProviders
    ? stack.use(await startProviders(url, clock, withProviders.timezone))
    : undefined;
  const settings = localSettings({
    ...providers?.environment,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    SMTP_URL: mailbox.url,
    MEDIA_FOLDER: stack.use(await mkdtempDisposable(join(tmpdir(), 'coached-media-'))).path,
    LOG_LEVEL: 'error',
    ...environment,
  });
  const pushSender = createFakePushSender();
  const { http, services } = await createServer({
    settings: { ...settings, webRoot: webRoot ?? settings.webRoot },
    clock,
    pushSender,
  });
  stack.defer(async () => {
    const closing = http.close();
    http.server.closeAllConnections();
    await closing;
  });
  await http.listen({ host: '127.0.0.1', port });
  return {
    url,
    databaseUrl,
    http,
    services,
    clock,
    mailbox,
    pushSender,
    providers,
    [Symbol.asyncDispose]: () => stack.disposeAsync(),
  };
}
