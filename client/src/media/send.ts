import { defineProblem, isRefusal, noAccess, Refusal } from '@coached/domain/contract/problem';
import type { MediaKind } from '@coached/domain/media/limits';
import { beginUpload } from '@coached/domain/media/routes';
import pRetry from 'p-retry';
import { answerTo } from '../api.ts';
import type { Transfer } from './files.ts';
import type { MediaParts } from './parts.ts';

const fileLost = defineProblem(410, 'file-lost', 'media.lost');

export interface Outgoing {
  key: string;
  kind: MediaKind;
  bytes: number;
}

/** Gets a file to the server, or rejects with a Refusal or a NoAnswer. */
export async function sendFile(
  { api, files, serverUrl }: MediaParts,
  file: Outgoing,
  transfer: Transfer,
): Promise<void> {
  if (!(await files.uriOf(file.key))) throw new Refusal(fileLost);

  async function withNewUrl(): Promise<void> {
    const { path } = await api.call(beginUpload, file);
    if (path !== null) await answerTo(files.upload(file.key, serverUrl + path, transfer));
  }

  // A URL can expire while the app is asleep.
  await pRetry(withNewUrl, {
    retries: 1,
    minTimeout: 0,
    shouldRetry: ({ error }) => isRefusal(error, noAccess),
  });
}
