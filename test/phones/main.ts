// The server cannot run inside Jest's sandbox, so it runs here, around it.
import { execa } from 'execa';
import { startServer } from '../harness/server.ts';
import { buildShowroom } from '../harness/showroom.ts';

/** Noon on a Monday in New York, which is where Expo's mock of a phone is. */
await using server = await startServer({ now: '2027-03-01T17:00:00.000Z' });

const { exitCode } = await execa({
  cwd: import.meta.dirname,
  env: { WORLD: JSON.stringify(await buildShowroom(server, 'America/New_York')) },
  preferLocal: true,
  stdio: 'inherit',
  reject: false,
})`jest ${process.argv.slice(2)}`;

process.exitCode = exitCode ?? 1;
