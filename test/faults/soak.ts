import assert from 'node:assert/strict';
import { once } from 'node:events';
import { listThreads } from '@coached/domain/chat/routes';
import { MEGABYTE } from '@coached/domain/media/limits';
import { MINUTE_MS } from '@coached/domain/time/instant';
import { delay, mean, range } from 'es-toolkit';
import { chatting, say } from '../harness/chat.ts';
import { apiOf, type Host } from '../harness/people.ts';
import { savePhoto } from '../harness/progress.ts';
import { openSocket } from '../harness/socket.ts';
import { refusalOf } from '../harness/suite.ts';
import { metricsOf, startFleet } from './fleet.ts';
import { startLoad } from './load.ts';

const MINUTES = 10;
/** Code is compiled and pools fill in the first minutes. */
const WARM_UP_MINUTES = 3;
const MOST_GROWTH = { heapMb: 1.05, residentMb: 1.15 };

// Garbage is collected often, so that the lowest reading of a minute is what is really held.
await using fleet = await startFleet({
  NODE_OPTIONS: '--expose-gc --import=data:text/javascript,setInterval(gc,5000).unref()',
});
await using load = await startLoad(fleet);
const { coach, client, scope } = await chatting(fleet);

/** What the steady load leaves out: sockets that come and go, chat, photos and refusals. */
async function visit(host: Host) {
  const socket = openSocket(host, coach);
  await once(socket, 'message');
  await say(client, scope, 'Done');
  await savePhoto(host, client);
  await refusalOf(apiOf(host).call(listThreads, {}));
  socket.close();
}

async function lowestOfMinute(server: { url: string }) {
  const readings = [];
  for (const end = Date.now() + MINUTE_MS; Date.now() < end; await delay(250)) {
    if (readings.length % 4 === 0) await visit({ ...fleet, url: server.url });
    readings.push(await metricsOf(server));
  }
  const lowest = (name: string) =>
    Math.round(Math.min(...readings.map((each) => each[name])) / MEGABYTE);
  return {
    heapMb: lowest('nodejs_heap_size_used_bytes'),
    residentMb: lowest('process_resident_memory_bytes'),
  };
}

const minutes = [];
for (const minute of range(1, MINUTES + 1)) {
  minutes.push(await Promise.all(fleet.processes.map(lowestOfMinute)));
  console.log(`Minute ${minute}`, JSON.stringify(minutes.at(-1)));
}
await load.converged();
console.log(
  `${load.lifters.flatMap(({ acknowledged }) => acknowledged).length} workouts, each there once`,
);

const [early, late] = [minutes.slice(WARM_UP_MINUTES, WARM_UP_MINUTES + 3), minutes.slice(-3)];
for (const [kind, most] of Object.entries(MOST_GROWTH)) {
  const level = (part: typeof minutes) => mean(part.flat().map((each) => each[kind]));
  assert.ok(
    level(late) <= level(early) * most,
    `${kind} grew from ${level(early)} to ${level(late)}`,
  );
}
