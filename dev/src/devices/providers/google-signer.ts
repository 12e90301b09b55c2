import { generateKeyPairSync, randomInt, sign } from 'node:crypto';

interface Signer {
  keyset: object;
  signatureOf(body: string): string;
}

/** A protobuf field of bytes. Tink puts a zero before each integer, to keep it positive. */
function integerField(number: number, base64url = ''): Buffer {
  const bytes = Buffer.from(base64url, 'base64url');
  return Buffer.from([(number << 3) | 2, bytes.length + 1, 0, ...bytes]);
}

/** Signs as Google's Tink library does. */
export function createGoogleSigner(): Signer {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { x, y } = publicKey.export({ format: 'jwk' });
  const keyId = randomInt(2 ** 32);
  const prefix = Buffer.from([1, 0, 0, 0, 0]);
  prefix.writeUInt32BE(keyId, 1);
  const keyData = {
    typeUrl: 'type.googleapis.com/google.crypto.tink.EcdsaPublicKey',
    value: Buffer.concat([integerField(3, x), integerField(4, y)]).toString('base64'),
  };
  return {
    keyset: {
      primaryKeyId: keyId,
      key: [{ keyId, status: 'ENABLED', outputPrefixType: 'TINK', keyData }],
    },
    signatureOf: (body) =>
      Buffer.concat([prefix, sign('sha256', Buffer.from(body), privateKey)]).toString('base64'),
  };
}
