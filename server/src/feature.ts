import type { LiveEvent } from '@coached/domain/sync/live';
import type { Scope, ScopeKind } from '@coached/domain/sync/scope';
import type { FastifyInstance } from 'fastify';
import type { TableDeclarations } from './database/catalogue.ts';
import type { Database } from './database/schema.ts';
import type { Handler } from './http/handler.ts';
import type { Job } from './jobs/job.ts';
import type { Services } from './services.ts';
import type { Effects } from './sync/writer.ts';

/** Everything that one feature adds to the server. */
export interface Feature {
  handlers?: Handler[];
  jobs?: Job<never>[];
  /** They can wait long on another service or a large file, so they run apart from mail and reminders. */
  hasSlowJobs?: boolean;
  effects?: Effects;
  /** Its tables that are not synced. A synced table is declared by its entity. */
  tables?: TableDeclarations;
  /** Whether it lets a user see a file. Synced rows need none: their readers see what they name. */
  grantsMedia?(db: Database, userId: string, key: string): Promise<boolean>;
  /** What sockets are told when a scope of this kind has moved on from a version, in place of only that. */
  liveEvents?: Partial<
    Record<ScopeKind, (db: Database, scope: Scope, after: number) => Promise<LiveEvent>>
  >;
  /** For what the contract cannot describe: files, sockets, and paths that others dictate. */
  mount?(http: FastifyInstance, services: Services): void | Promise<void>;
}

export function effectsOf(features: readonly Feature[]): Effects {
  return Object.fromEntries(features.flatMap(({ effects = {} }) => Object.entries(effects)));
}
