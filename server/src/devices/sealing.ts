import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Settings } from '../settings.ts';

function keyOf({ secret }: Settings): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'provider tokens', 32));
}

/** Encrypts a value, so that a copy of the database alone opens nobody's account at a provider. */
export function seal(settings: Settings, value: object): Promise<string> {
  return new CompactEncrypt(Buffer.from(JSON.stringify(value)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyOf(settings));
}

/** Gives nothing if the server's secret has changed since. */
export async function unseal<Value>(
  settings: Settings,
  sealed: string,
): Promise<Value | undefined> {
  const opened = await compactDecrypt(sealed, keyOf(settings)).catch(() => undefined);
  return opened && JSON.parse(Buffer.from(opened.plaintext).toString());
}
