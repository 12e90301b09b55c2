import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { commit } from '@coached/dev/demo/step';
import { seededRandom } from '@coached/dev/random';
import { MESSAGES_PER_MINUTE } from '@coached/domain/chat/routes';
import { thumbnailOf } from '@coached/domain/media/key';
import { createRow } from '@coached/domain/sync/change';
import { pullChanges } from '@coached/domain/sync/feed';
import { LIBRARY } from '@coached/domain/sync/scope';
import { query } from '@coached/server/database/query';
import { chunk, delay, range, round, sum } from 'es-toolkit';
import sharp from 'sharp';
import { historyOf, randomLog, SIZES } from '../../bench/history.ts';
import { metricsOf, startFleet } from '../faults/fleet.ts';
import { chatting, say } from '../harness/chat.ts';
import { download, upload } from '../harness/media.ts';
import { diaryRows } from '../harness/nutrition.ts';
import { newPerson } from '../harness/people.ts';
import { openSocket } from '../harness/socket.ts';
import { enroll, saveLog } from '../harness/training.ts';

// Prints the figures of docs/capacity.md. It reads /proc, so it needs Linux and a local PostgreSQL.
const CALLS = 150;
const SOCKETS = 2000;

await using fleet = await startFleet({
  CALLS_PER_MINUTE: '1000000',
  NODE_OPTIONS: "--expose-gc --import=data:text/javascript,process.on('SIGWINCH',()=>gc())",
});
const {
  services,
  processes: [server, idle],
} = fleet;
const { db, clock } = services;
const random = seededRandom(7);

async function databaseGrowth(work: () => Promise<unknown>) {
  const bytes = async () =>
    (await query(db, 'select pg_database_size(current_database()) as bytes', []))[0].bytes;
  const before = await bytes();
  await work();
  return (await bytes()) - before;
}

async function cpuMs(pid: number) {
  const [user, system] = (await readFile(`/proc/${pid}/stat`, 'utf8'))
    .split(') ')[1]
    .split(' ')
    .slice(11);
  return 10 * (Number(user) + Number(system));
}

async function cpuByProcess() {
  const backends = await query(
    db,
    'select pid from pg_stat_activity where datname = current_database()',
    [],
  );
  const pids = [server.pid, ...backends.map(({ pid }) => pid)];
  return new Map(
    await Promise.all(pids.map(async (pid) => [pid, await cpuMs(pid).catch(() => 0)])),
  );
}

async function cost(name: string, call: () => Promise<unknown>, times = CALLS) {
  const repeat = async () => {
    for (const _ of range(times)) await call();
  };
  await repeat();
  const before = await cpuByProcess();
  const bytes = await databaseGrowth(repeat);
  const [own, ...backends] = [...(await cpuByProcess())].map(([pid, ms]) =>
    Math.max(0, ms - (before.get(pid) ?? 0)),
  );
  console.log(name, {
    serverMs: round(own / times, 1),
    databaseMs: round(sum(backends) / times, 1),
    bytes: round(bytes / times),
  });
}

async function residentBytes() {
  process.kill(idle.pid, 'SIGWINCH');
  await delay(1000);
  return (await metricsOf(idle)).process_resident_memory_bytes;
}

const { coach, client, scope } = await chatting(fleet);
const historyBytes = await databaseGrowth(async () => {
  for (const changes of chunk(historyOf('usual', random, clock()), 1000))
    await commit(services, client.scope, changes);
});
console.log('A year of history, bytes', round(historyBytes / SIZES.usual.years));
await enroll(client);
await query(db, 'vacuum analyze', []);

const following = [LIBRARY, client.scope, client.account, scope];
const counters = await db.selectFrom('scopes').selectAll().where('id', 'in', following).execute();
const scopes = counters.map(({ id, epoch, version }) => ({
  scope: id,
  cursor: { epoch, version, backfill: null },
}));
await cost('Ask for changes', () => client.api.call(pullChanges, { scopes }), 10 * CALLS);
await cost('Save a workout', () => saveLog(client, randomLog(random, clock())));
await cost('Log a food', () =>
  client.write(client.scope, createRow('foodEntries', diaryRows(randomUUID()).foodEntries)),
);
await cost(
  'Send a message',
  () => say(coach, scope, 'Good work today. Add 2.5 kg to the squat next time.'),
  MESSAGES_PER_MINUTE / 2,
);
await cost(
  'Start a program, for a new account',
  async () => enroll(await newPerson(fleet, 'client')),
  20,
);

// Noise stands in for a photograph's detail, at the largest size that is kept.
const noise = { type: 'gaussian', mean: 128, sigma: 7 } as const;
const photo = await sharp({
  create: { width: 1536, height: 2048, channels: 3, background: 'grey', noise },
})
  .jpeg({ quality: 85 })
  .toBuffer();
await cost('Upload a photo', () => upload(fleet, client, photo), 10);
const key = await upload(fleet, client, photo);
const files = await Promise.all(
  [key, thumbnailOf(key)].map((each) => download(fleet, client, each)),
);
console.log('A photo and its thumbnail, bytes', sum(files.map(({ length }) => length)));

const atRest = await residentBytes();
for (const _ of range(SOCKETS / 50)) {
  const person = await newPerson(fleet, 'client');
  await Promise.all(range(50).map(() => once(openSocket(idle, person), 'message')));
}
console.log('A server at rest, bytes', atRest);
console.log('A socket, bytes', round(((await residentBytes()) - atRest) / SOCKETS));
