import type { Profile } from '@coached/domain/accounts/profile';
import { Refusal } from '@coached/domain/contract/problem';
import { makeRoom } from '@coached/domain/programs/enroll';
import type { Timetable } from '@coached/domain/programs/enrollment';
import { enrollmentsInTheWay, type Plan, PLAN_TABLES } from '@coached/domain/programs/plan';
import { planInTheWay, startsInPast } from '@coached/domain/programs/routes';
import { message } from '@coached/domain/strings/message';
import { recentSince } from '@coached/domain/sync/feed';
import { clientScope } from '@coached/domain/sync/scope';
import { type Day, dayIn } from '@coached/domain/time/day';
import type { Instant } from '@coached/domain/time/instant';
import { profileOf } from '../accounts/users.ts';
import { commitChanges } from '../sync/commit.ts';
import { readWorkingSet } from '../sync/read.ts';
import type { Writer } from '../sync/writer.ts';

export interface Placing {
  actorId: string;
  clientIds: readonly string[];
  timetable: Timetable;
  pauseCurrent: boolean;
}

interface Obstacle {
  clientId: string;
  name: string;
  title: string;
}

export function readPlan({ db, now }: Writer, clientId: string): Promise<Plan> {
  return readWorkingSet(db, clientScope(clientId), PLAN_TABLES, recentSince(now));
}

export function requireNotPast(
  startDate: Day,
  { timezone, displayName: name }: Profile,
  now: Instant,
): void {
  if (startDate >= dayIn(timezone, now)) return;
  throw new Refusal({ ...startsInPast, message: message('programs.startsInPast', { name }) });
}

function refuseOver([first, ...rest]: Obstacle[], actorId: string): void {
  if (!first) return;
  const { clientId, name, title } = first;
  const key = clientId === actorId ? 'programs.inTheWay.own' : 'programs.inTheWay.clients';
  const values = { name, title, count: rest.length + 1, others: rest.length };
  throw new Refusal({ ...planInTheWay, message: message(key, values) });
}

/** Frees these clients' calendars for a plan. Unless told to pause, it refuses if one is in use. */
export async function clearCalendars(writer: Writer, placing: Placing): Promise<void> {
  const { startDate } = placing.timetable;
  const obstacles: Obstacle[] = [];
  for (const clientId of placing.clientIds) {
    const profile = await profileOf(writer.db, clientId);
    requireNotPast(startDate, profile, writer.now);
    const plan = await readPlan(writer, clientId);
    const [current] = enrollmentsInTheWay(plan, startDate);
    if (current && !placing.pauseCurrent)
      obstacles.push({ clientId, name: profile.displayName, title: current.title });
    else await commitChanges(writer, clientScope(clientId), makeRoom(plan, startDate));
  }
  refuseOver(obstacles, placing.actorId);
}
