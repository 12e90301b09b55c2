import type { AdapterParts } from '../adapter.ts';
import { bodyOf, type FaultKind, ProviderFault, reach } from '../transport.ts';

const API = 'https://wbsapi.withings.net';

const STATUSES: [FaultKind, number[]][] = [
  ['expired', [100, 101, 102, 200, 401]],
  ['busy', [522, 601]],
  ['forbidden', [214, 277, 2553, 2554, 2555]],
];

interface Envelope<Body> {
  status: number;
  error?: string;
  body: Body;
}

/** Withings answers a failure with HTTP 200 too, and its status 503 is no outage but a bad field. */
export async function callWithings<Body>(
  { at }: AdapterParts,
  path: string,
  form: Record<string, string>,
  token?: string,
): Promise<Body> {
  const { status, error, body } = bodyOf(
    await reach<Envelope<Body>>(at(API + path), { form, token }),
  );
  if (status === 0) return body;
  if (status === 503 && error?.includes('refresh_token'))
    throw new ProviderFault('revoked', status);
  const [kind = 'refused'] = STATUSES.find(([, statuses]) => statuses.includes(status)) ?? [];
  throw new ProviderFault(kind, status);
}
