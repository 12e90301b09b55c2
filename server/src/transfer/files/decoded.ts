import { Refusal } from '@coached/domain/contract/problem';
import { notUnicode } from '@coached/domain/transfer/problems';
import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import type { FilePart } from './parts.ts';

const HEAD_BYTES = 16 * 1024;

function decoderFor(start: Uint8Array, options?: TextDecoderOptions): TextDecoder {
  return new TextDecoder(getBOMEncoding(start) ?? 'utf-8', options);
}

/** Enough of a file's start to recognise it by. */
export async function headOf(part: FilePart): Promise<string> {
  let start = Buffer.alloc(0);
  for await (const bytes of part.chunks()) {
    start = Buffer.concat([start, bytes]).subarray(0, HEAD_BYTES);
    if (start.length === HEAD_BYTES) break;
  }
  return decoderFor(start).decode(start);
}

export async function* decoded(part: FilePart): AsyncIterable<string> {
  let decoder: TextDecoder | undefined;
  try {
    for await (const bytes of part.chunks()) {
      decoder ??= decoderFor(bytes, { fatal: true });
      yield decoder.decode(bytes, { stream: true });
    }
    decoder?.decode();
  } catch (error) {
    throw error instanceof TypeError ? new Refusal(notUnicode) : error;
  }
}
