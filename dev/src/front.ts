import { readFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import proxy from '@fastify/http-proxy';
import Fastify from 'fastify';

/** Metro serves its entry as /dev/app.tsx.bundle, so the server's pages under /dev have no dot. */
const SERVER_PATHS = /^\/(api\/|\.well-known\/|dev(\/[^.?]*)?(\?|$))/;

interface Front {
  port: number;
  host: string;
  serverPort: number;
  metroPort: number;
  /** Requests wait for this. */
  ready: Promise<void>;
}

/** Puts the server and Metro behind one origin, as the built app and its API are in production. */
export async function startFront({
  port,
  host,
  serverPort,
  metroPort,
  ready,
}: Front): Promise<void> {
  const front = Fastify();
  front.addHook('onRequest', () => ready);
  front.get('/sw.js', async (_, reply) =>
    reply
      .type('text/javascript')
      .send(await readFile(new URL('../service-worker.js', import.meta.url))),
  );
  await front.register(proxy, {
    upstream: '',
    websocket: true,
    replyOptions: {
      getUpstream: ({ url }) =>
        SERVER_PATHS.test(url) ? `http://127.0.0.1:${serverPort}` : `http://localhost:${metroPort}`,
    },
  });
  await front.listen({ port, host });
}

export function lanAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  const address = interfaces.find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  if (address) return address;
  console.error(
    'This machine is on no network: join the same Wi-Fi as the phone, or leave out --lan.',
  );
  return process.exit(1);
}
