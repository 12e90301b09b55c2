import type { MessagePort } from 'node:worker_threads';
import { type Problem, Refusal } from '@coached/domain/contract/problem';
import { partsOfFile } from '../files/parts.ts';
import type { ReadingTerms } from '../findings/findings.ts';
import type { Gathered } from '../findings/gathered.ts';
import { gatherFindings } from './gather.ts';

export interface GatherTask {
  path: string;
  terms: ReadingTerms;
  /** It is sent the share of the file that has been read. */
  progress: MessagePort;
}

/** A refusal is returned, since an error loses its class between threads. */
export type GatherResult = { gathered: Gathered } | { problem: Problem };

export default async function gatherInThread({
  path,
  terms,
  progress,
}: GatherTask): Promise<GatherResult> {
  let told = 0;
  function tell(share: number): void {
    if (Math.abs(share - told) < 0.01) return;
    told = share;
    progress.postMessage(share);
  }
  try {
    return { gathered: await gatherFindings(await partsOfFile(path), terms, tell) };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.problem };
    throw error;
  }
}
