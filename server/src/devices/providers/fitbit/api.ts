import type { AdapterParts } from '../adapter.ts';
import { bodyOf, type FaultKind, ProviderFault, reach, type Sending } from '../transport.ts';

const API = 'https://health.googleapis.com/v4/users/me';

const REASONS: Record<string, FaultKind> = {
  ACCOUNT_NOT_LINKED: 'noProfile',
  ACCESS_TOKEN_SCOPE_INSUFFICIENT: 'forbidden',
  MISSING_OAUTH_SCOPE: 'forbidden',
  RESOURCE_PERMISSION_DENIED: 'forbidden',
};

interface Failed {
  error?: { details?: { reason?: string }[] };
}

export async function callGoogle<Body>(
  { at }: AdapterParts,
  path: string,
  sending: Sending,
  query?: Record<string, string>,
): Promise<Body> {
  const reply = await reach<Body & Failed>(at(`${API}/${path}`, query), sending);
  const [kind] =
    reply.body?.error?.details?.flatMap(({ reason = '' }) => REASONS[reason] ?? []) ?? [];
  if (kind) throw new ProviderFault(kind, reply.status);
  return bodyOf(reply);
}
