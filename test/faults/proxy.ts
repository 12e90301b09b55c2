import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands in front of a service of the test's, and can cut it off or leave its callers waiting. */
export async function faultyProxy(address: string) {
  const { hostname, port } = new URL(address);
  const open = new Set<Socket>();
  let state: 'sound' | 'cut' | 'hung' = 'sound';
  const proxy = createServer((near) => {
    open.add(near.on('close', () => open.delete(near)).on('error', () => {}));
    if (state === 'cut') near.destroy();
    else if (state === 'hung') near.resume();
    else pipeline(near, connect(Number(port || 5432), hostname), near, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function become(next: typeof state) {
    state = next;
    if (next !== 'sound') for (const socket of open) socket.destroy();
  }
  return {
    url: Object.assign(new URL(address), { hostname: '127.0.0.1', port: proxy.address().port })
      .href,

    cut: () => become('cut'),
    hang: () => become('hung'),
    /** Whoever was left waiting goes on waiting. */
    mend: () => become('sound'),
    [Symbol.dispose]() {
      become('cut');
      proxy.close();
    },
  };
}
