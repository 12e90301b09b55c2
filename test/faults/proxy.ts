import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { reservePort } from '../harness/server.ts';

/** Stands in front of a service of the test's, and can cut every connection to it. */
export async function cuttableProxy(address: string) {
  const { hostname, port } = new URL(address);
  const open = new Set<Socket>();
  let isCut = false;
  const proxy = createServer((near) => {
    if (isCut) return void near.destroy();
    open.add(near);
    return void pipeline(near, connect(Number(port || 5432), hostname), near, () =>
      open.delete(near),
    );
  });
  const ownPort = await reservePort();
  await once(proxy.listen(ownPort, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of open) socket.destroy();
  }
  return {
    url: Object.assign(new URL(address), { hostname: '127.0.0.1', port: ownPort }).href,
    cut,
    mend() {
      isCut = false;
    },
    [Symbol.dispose]() {
      cut();
      proxy.close();
    },
  };
}
