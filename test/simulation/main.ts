import { parseArgs } from 'node:util';
import { MONDAY_NOON, startServer } from '../harness/server.ts';
import { simulate } from './simulate.ts';

const { values } = parseArgs({
  options: { seeds: { type: 'string', default: '20' }, from: { type: 'string', default: '1' } },
});
const [seeds, from] = [Number(values.seeds), Number(values.from)];
if (!Number.isInteger(seeds) || !Number.isInteger(from) || seeds < 1) {
  throw new Error('Give whole numbers, as in: npm run simulate -- --seeds 50 --from 1');
}

await using server = await startServer();
for (let seed = from; seed < from + seeds; seed += 1) {
  server.clock.set(MONDAY_NOON);
  process.stdout.write(`Seed ${seed}: `);
  const writes = await simulate(server, seed);
  console.log(`${writes.length} writes, none lost or doubled; all devices agree`);
}
