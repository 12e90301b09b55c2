import { create, get, isSupported } from 'react-native-passkeys';
import type { Passkeys } from './platform.ts';

// For privacy, platforms do not tell a refusal from a time-out or from having no passkey.
const refused = (): null => null;

// The options are the server's WebAuthn JSON, which the library takes unchanged.
export const passkeys: Passkeys | undefined = isSupported()
  ? {
      create: (options) => create(options as Parameters<typeof create>[0]).catch(refused),
      get: (options) => get(options as Parameters<typeof get>[0]).catch(refused),
    }
  : undefined;
