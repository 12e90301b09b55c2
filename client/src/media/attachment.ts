import { Refusal } from '@coached/domain/contract/problem';
import type { MediaKind } from '@coached/domain/media/limits';
import { NoAnswer } from '../api.ts';
import type { Client } from '../client.ts';

/** A file that has been picked, and is not yet in the upload queue. */
export interface Attachment {
  kind: MediaKind;
  uri: string;
  width: number;
  height: number;
}

/** For what needs a connection anyway: gives the key once the server has the file, or leaves nothing queued. */
export async function uploadNow({ uploads }: Client, { uri, kind }: Attachment): Promise<string> {
  const key = await uploads.add(uri, kind);
  await uploads.send();
  const { delivery } = uploads.waiting().find((upload) => upload.key === key) ?? {};
  if (!delivery) return key;
  await uploads.discard(key);
  throw delivery.state === 'refused' ? new Refusal(delivery.problem) : new NoAnswer(undefined);
}
