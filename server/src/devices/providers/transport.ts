import { attempt, compact } from 'es-toolkit';

const TIMEOUT_MS = 15_000;

/**
 * `expired` is of an access token, and `revoked` of the whole grant. `forbidden` is a kind of data
 * that the user does not share, and `refused` anything else that another try would not mend.
 */
export type FaultKind = 'expired' | 'revoked' | 'forbidden' | 'noProfile' | 'busy' | 'refused';

/** It never quotes the provider, whose words can hold a token or a health value. */
export class ProviderFault extends Error {
  readonly kind: FaultKind;
  readonly code: string;

  constructor(kind: FaultKind, status?: number) {
    super(kind);
    this.kind = kind;
    this.code = compact(['provider', kind, status]).join('-');
  }
}

export function isFault(error: unknown, ...kinds: FaultKind[]): boolean {
  return error instanceof ProviderFault && kinds.includes(error.kind);
}

/** For `catch`: lets these faults pass. */
export function excusing(...kinds: FaultKind[]): (error: unknown) => undefined {
  return (error) => {
    if (!isFault(error, ...kinds)) throw error;
  };
}

export interface Sending {
  method?: 'POST' | 'DELETE';
  token?: string;
  headers?: Record<string, string>;
  form?: Record<string, string>;
  json?: object;
}

export interface ProviderReply<Body> {
  status: number;
  headers: Headers;
  /** Missing unless it was JSON. */
  body: Body | undefined;
}

/** Follows no redirect, so a token goes only where it was addressed. */
export async function reach<Body>(
  url: string,
  sending: Sending = {},
): Promise<ProviderReply<Body>> {
  const { token, form, json } = sending;
  const sent = form ? new URLSearchParams(form) : json && JSON.stringify(json);
  try {
    const response = await fetch(url, {
      method: sending.method ?? (sent ? 'POST' : 'GET'),
      headers: {
        accept: 'application/json',
        ...(json && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...sending.headers,
      },
      body: sent,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const received = await response.text();
    const [, body] = attempt((): Body => JSON.parse(received));
    return { status: response.status, headers: response.headers, body: body ?? undefined };
  } catch {
    throw new ProviderFault('busy');
  }
}

export function requireSuccess({ status }: { status: number }): void {
  if (status === 401) throw new ProviderFault('expired', status);
  if (status === 408 || status === 429 || status >= 500) throw new ProviderFault('busy', status);
  if (status >= 400) throw new ProviderFault('refused', status);
}

/** A page in place of JSON is an outage. Read as "no data", it would delete what was imported. */
export function bodyOf<Body>(reply: ProviderReply<Body>): Body {
  requireSuccess(reply);
  if (reply.body === undefined) throw new ProviderFault('busy', reply.status);
  return reply.body;
}

const MAX_PAGES = 200;

export async function allPages<Item>(
  readPage: (
    next: string | undefined,
  ) => Promise<{ items: Item[] | undefined; next: string | undefined }>,
): Promise<Item[]> {
  const pages = [await readPage(undefined)];
  for (let next; (next = pages.at(-1)?.next);) {
    if (pages.length === MAX_PAGES) throw new ProviderFault('refused');
    pages.push(await readPage(next));
  }
  return pages.flatMap(({ items }) => items ?? []);
}
