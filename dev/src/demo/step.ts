import type { Change } from '@coached/domain/sync/change';
import type { Scope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { earlier, type Instant } from '@coached/domain/time/instant';
import type { Services } from '@coached/server/services';
import { commitChanges } from '@coached/server/sync/commit';
import { type WriterServices, writeScopes } from '@coached/server/sync/writer';
import type { DemoClient } from './people.ts';

export interface Member extends DemoClient {
  id: string;
  timezone: string;
  joinedOn: Day;
  today: Day;
}

export interface Demo {
  services: Services;
  coachId: string;
  members: Member[];
}

/** Brings one feature's demo data up to today. It runs at every start, so it adds only what is missing. */
export type DemoStep = (demo: Demo) => Promise<void>;

/** The same services, with the clock turned back. */
export function at(services: Services, instant: Instant): Services {
  return { ...services, clock: () => earlier(instant, services.clock()) };
}

export async function commit(
  services: WriterServices,
  scope: Scope,
  changes: Change[],
): Promise<void> {
  if (changes.length === 0) return;
  await writeScopes(services, [scope], (writer) => commitChanges(writer, scope, changes));
}
