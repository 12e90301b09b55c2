import { DATA_KINDS, type DataKind } from '@coached/domain/devices/batch';
import { addMs, type Clock, SECOND_MS } from '@coached/domain/time/instant';
import { intersection } from 'es-toolkit';
import type { AdapterParts, Tokens } from './adapter.ts';
import { bodyOf, ProviderFault, reach } from './transport.ts';

export interface TokenReply {
  access_token: string;
  refresh_token?: string;
  expires_in: number;
  scope?: string;
  user_id?: string;
  error?: string;
}

/** A reply to a refresh may hold no refresh token, and then the old one still stands. */
export function tokensIn(reply: TokenReply, clock: Clock, old?: Tokens): Tokens {
  return {
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token ?? old?.refreshToken,
    expiresAt: addMs(clock(), reply.expires_in * SECOND_MS),
  };
}

type Fields = Record<string, string>;

export function consentQuery(
  { client, redirectUri }: AdapterParts,
  state: string,
  challenge?: string,
): Fields {
  return {
    response_type: 'code',
    client_id: client.client_id,
    redirect_uri: redirectUri,
    state,
    ...(challenge && { code_challenge: challenge, code_challenge_method: 'S256' }),
  };
}

export function codeForm(
  { client, redirectUri }: AdapterParts,
  code: string,
  verifier?: string,
): Fields {
  const proof = verifier && { code_verifier: verifier };
  return { ...client, grant_type: 'authorization_code', code, redirect_uri: redirectUri, ...proof };
}

export function refreshForm({ client }: AdapterParts, { refreshToken }: Tokens): Fields {
  if (!refreshToken) throw new ProviderFault('revoked');
  return { ...client, grant_type: 'refresh_token', refresh_token: refreshToken };
}

/** Wrong credentials are the operator's to mend, and no reason to ask users to reconnect. */
export async function requestTokens(url: string, form: Fields): Promise<TokenReply> {
  const reply = await reach<TokenReply>(url, { form });
  if (reply.status !== 400 && reply.status !== 401) return bodyOf(reply);
  throw new ProviderFault(
    reply.body?.error === 'invalid_client' ? 'refused' : 'revoked',
    reply.status,
  );
}

/** The kinds that the granted scopes bring. */
export function kindsGranted(
  scopes: Record<string, DataKind[]>,
  granted: string | undefined,
): DataKind[] {
  const names = granted?.split(/[ ,]/) ?? Object.keys(scopes);
  return intersection(
    DATA_KINDS,
    names.flatMap((name) => scopes[name] ?? []),
  );
}
