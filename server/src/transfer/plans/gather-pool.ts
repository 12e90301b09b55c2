import { MessageChannel } from 'node:worker_threads';
import { Refusal } from '@coached/domain/contract/problem';
import { MINUTE_MS } from '@coached/domain/time/instant';
import { once } from 'es-toolkit';
import { Piscina } from 'piscina';
import type { ReadingTerms } from '../findings/findings.ts';
import type { Gathered } from '../findings/gathered.ts';
import type { GatherResult, GatherTask } from './gather-worker.ts';

const readers = once(
  () =>
    new Piscina<GatherTask, GatherResult>({
      filename: new URL('./gather-worker.ts', import.meta.url).href,
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: MINUTE_MS,
    }),
);

/** Reads a file in another thread, so that a long one holds up no request. */
export async function gatherFile(
  path: string,
  terms: ReadingTerms,
  onProgress: (share: number) => void,
): Promise<Gathered> {
  const { port1: heard, port2: progress } = new MessageChannel();
  heard.on('message', onProgress);
  const result = await readers()
    .run({ path, terms, progress }, { transferList: [progress] })
    .finally(() => heard.off('message', onProgress).close());
  if ('problem' in result) throw new Refusal(result.problem);
  return result.gathered;
}
