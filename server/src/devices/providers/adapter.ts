import type { IncomingHttpHeaders } from 'node:http';
import type { DataKind, Readings } from '@coached/domain/devices/batch';
import type { Span } from '@coached/domain/devices/span';
import type { Clock, Instant } from '@coached/domain/time/instant';
import type { Services } from '../../services.ts';
import type { DeviceSettings } from '../settings.ts';

export interface Tokens {
  accessToken: string;
  refreshToken: string | undefined;
  expiresAt: Instant;
}

/** One user's leave to read, at one provider. */
export interface Permit {
  externalId: string;
  tokens: Tokens;
}

/** Calls on one user's behalf. */
export interface Visit {
  externalId: string;
  timezone: string;
  /** Hands `call` a fresh token, and tries once more with a newer one if that is turned down. */
  withToken<Result>(call: (accessToken: string) => Promise<Result>): Promise<Result>;
}

export interface SpanReader {
  kinds: DataKind[];
  /** All that the provider has of these kinds on these days. It may give other days too. */
  read(visit: Visit, span: Span): Promise<Readings>;
}

export interface HookRequest {
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** A provider's word that something has changed: on these days, or as `pushed` says, or lately. */
export interface Cue {
  externalId: string;
  span?: Span;
  pushed?: object;
}

/** All that is particular to one provider. Each call rejects with a `ProviderFault`. */
export interface Adapter {
  historyDays: number;
  daysPerRead: number;
  pollHours: number;
  consentUrl(state: string, challenge: string): string;
  exchange(code: string, verifier: string): Promise<Permit & { kinds: DataKind[] }>;
  refresh(permit: Permit): Promise<Tokens>;
  revoke(permit: Permit): Promise<unknown>;
  revokesByAccessToken?: boolean;
  /** Asks for a new user's notifications. */
  subscribe?(visit: Visit): Promise<void>;
  /** What the user shares now, where that can change without a new consent. */
  sharedKinds?(visit: Visit): Promise<DataKind[]>;
  readers: SpanReader[];
  readPushed?(visit: Visit, pushed: object): Promise<Readings>;
  hear(request: HookRequest): Promise<{ status: number; cues: Cue[] }>;
}

export interface AdapterParts {
  /** As OAuth names them. */
  client: { client_id: string; client_secret: string };
  redirectUri: string;
  webhookUrl: string;
  settings: DeviceSettings;
  clock: Clock;
  t: Services['t'];
  /** The provider's address, or the same path where the settings point. */
  at(url: string, query?: Record<string, string> | string[][]): string;
}
