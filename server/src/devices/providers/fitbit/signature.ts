import { createPublicKey, type KeyObject, verify } from 'node:crypto';
import protobuf from 'protobufjs';
import type { AdapterParts, HookRequest } from '../adapter.ts';
import { bodyOf, reach } from '../transport.ts';

const KEYSET_URL = 'https://www.gstatic.com/googlehealthapi/webhooks/webhooks_public_keyset.json';
/** A version byte and the key's id. */
const PREFIX_BYTES = 5;
const COORDINATE_BYTES = 32;

const TinkKey = protobuf.Type.fromJSON('TinkKey', {
  fields: { x: { id: 3, type: 'bytes' }, y: { id: 4, type: 'bytes' } },
});

interface Keyset {
  key: { keyId: number; status: string; keyData: { value: string } }[];
}

/** Tink writes an integer in however many bytes it needs. */
function coordinate(bytes: Uint8Array): string {
  return Buffer.concat([Buffer.alloc(COORDINATE_BYTES), bytes])
    .subarray(-COORDINATE_BYTES)
    .toString('base64url');
}

function publicKey(encoded: string): KeyObject {
  const { x, y } = TinkKey.toObject(TinkKey.decode(Buffer.from(encoded, 'base64')));
  return createPublicKey({
    format: 'jwk',
    key: { kty: 'EC', crv: 'P-256', x: coordinate(x), y: coordinate(y) },
  });
}

/** Google's keys rotate monthly, so they are fetched again when a signature names a new one. */
export function createSignatureCheck({
  at,
}: AdapterParts): (request: HookRequest) => Promise<boolean> {
  let keys = new Map<number, KeyObject>();
  return async ({ headers, body }) => {
    const signature = Buffer.from(String(headers['google-health-api-signature'] ?? ''), 'base64');
    if (signature.length <= PREFIX_BYTES) return false;
    const keyId = signature.readUInt32BE(1);
    if (!keys.has(keyId)) {
      const enabled = bodyOf(await reach<Keyset>(at(KEYSET_URL))).key.filter(
        ({ status }) => status === 'ENABLED',
      );
      keys = new Map(enabled.map((each) => [each.keyId, publicKey(each.keyData.value)]));
    }
    const key = keys.get(keyId);
    return key !== undefined && verify('sha256', body, key, signature.subarray(PREFIX_BYTES));
  };
}
