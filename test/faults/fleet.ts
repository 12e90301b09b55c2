import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createThrowawayDatabase } from '@coached/dev/databases';
import { startProviders } from '@coached/dev/devices/providers/start';
import { startMailbox } from '@coached/dev/mail/mailbox';
import { localSettings } from '@coached/dev/settings';
import { connectAdmin } from '@coached/server/operating/connect';
import { middayZone } from '../harness/people.ts';
import { spawnServer } from '../harness/process.ts';
import { movableClock, reservePort } from '../harness/server.ts';
import { faultyProxy } from './proxy.ts';

export type Fleet = Awaited<ReturnType<typeof startFleet>>;

/** Two production servers, with a proxy in front of each service that they use. Only they run jobs. */
export async function startFleet(environment: Record<string, string> = {}) {
  const stack = new AsyncDisposableStack();
  const ports = [await reservePort(), await reservePort()];
  const url = `http://localhost:${ports[0]}`;
  const clock = movableClock();
  const mailbox = stack.use(await startMailbox());
  const providers = stack.use(await startProviders(url, clock, middayZone()));
  const mail = stack.use(await faultyProxy(mailbox.url));
  const provider = stack.use(await faultyProxy(providers.environment.WITHINGS_URL));

  /** An empty database and media folder. */
  async function newStorage() {
    const settings = localSettings({
      DATABASE_URL: stack.use(await createThrowawayDatabase()).url,
      MEDIA_FOLDER: stack.use(await mkdtempDisposable(join(tmpdir(), 'coached-media-'))).path,
      PUBLIC_URL: url,
      SMTP_URL: mail.url,
    });
    return {
      services: stack.use(await connectAdmin(settings, clock)),
      database: stack.use(await faultyProxy(settings.databaseUrl)),
    };
  }

  const fleet = {
    url,
    mailbox,
    providers,
    mail,
    provider,
    ...(await newStorage()),
    processes: [] as Awaited<ReturnType<typeof spawnServer>>[],
    async spawn(index: number) {
      const own = {
        ...providers.environment,
        WITHINGS_URL: provider.url,
        DATABASE_URL: fleet.database.url,
        PORT: String(ports[index]),
        PGAPPNAME: String(index),
        METRICS_TOKEN: 'metrics',
        ...environment,
      };
      fleet.processes[index] = stack.use(await spawnServer(fleet, { environment: own }));
    },
    spawnBoth: () => Promise.all([fleet.spawn(0), fleet.spawn(1)]),
    async loseEverything() {
      await Promise.all(fleet.processes.map((each) => each.stop('SIGKILL')));
      Object.assign(fleet, await newStorage());
    },
    [Symbol.asyncDispose]: () => stack.disposeAsync(),
  };
  await fleet.spawnBoth();
  return fleet;
}

/** A process's metrics, by name. */
export async function metricsOf({ url }: { url: string }): Promise<Record<string, number>> {
  const reply = await fetch(`${url}/api/metrics`, { headers: { authorization: 'Bearer metrics' } });
  const lines = (await reply.text()).matchAll(/^(\w+) (.+)$/gm);
  return Object.fromEntries(lines.map(([, name, value]) => [name, Number(value)]));
}
