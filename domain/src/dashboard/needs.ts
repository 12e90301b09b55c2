import { maxBy, sortBy, takeRightWhile, takeWhile, uniqBy } from 'es-toolkit';
import { ADHERENCE_DAYS, adherencePercent, markOf } from '../programs/adherence.ts';
import { excerpt } from '../strings/excerpt.ts';
import type { Row } from '../sync/entities.ts';
import { type Day, dayIn, daysBetween } from '../time/day.ts';
import { type ClientFacts, WEEK_DAYS } from './facts.ts';

const MISSES_IN_A_ROW = 2;
const FALL_POINTS = 25;
const STALL_WORKOUTS = 2;
const QUOTED_LENGTH = 60;

/** The most pressing first. */
const NEED_KINDS = [
  'message',
  'missed',
  'formVideo',
  'checkIn',
  'noPlan',
  'planEnding',
  'falling',
  'stalled',
  'best',
] as const;

/** A reason for a coach to look at a client. Its `mark` changes when there is something new to it. */
export type Need = { mark: string } & (
  | { kind: 'message' | 'formVideo'; date: Day; text: string }
  | { kind: 'planEnding'; date: Day }
  | { kind: 'missed'; count: number }
  | { kind: 'checkIn'; answerId: string; title: string; date: Day }
  | { kind: 'noPlan'; endedOn: Day | null }
  | { kind: 'falling'; from: number; to: number }
  | { kind: 'stalled'; exerciseId: string; name: string; count: number }
  | { kind: 'best'; count: number; newest: ClientFacts['bests'][number] }
);

/** A run of misses says more than the fall in adherence that it causes. */
function slipping({ planned, window, today }: ClientFacts): Need | undefined {
  const past = planned.filter((workout) => markOf(workout, today) !== 'planned');
  const mark = past.findLast(({ done }) => !done)?.date;
  if (!mark) return undefined;
  const count = takeRightWhile(past, ({ done }) => !done).length;
  if (count >= MISSES_IN_A_ROW) return { kind: 'missed', mark, count };
  const from = adherencePercent(
    planned.filter(({ date }) => !window.slice(-ADHERENCE_DAYS).includes(date)),
    window,
  );
  const to = adherencePercent(planned, window.slice(-ADHERENCE_DAYS));
  const isFalling = from !== null && to !== null && from - to >= FALL_POINTS;
  return isFalling ? { kind: 'falling', mark, from, to } : undefined;
}

function runningOut({ lastPlannedDate: date, today }: ClientFacts): Need | undefined {
  if (!date || date < today) return { kind: 'noPlan', mark: date ?? '', endedOn: date };
  return daysBetween(today, date) < WEEK_DAYS
    ? { kind: 'planEnding', mark: date, date }
    : undefined;
}

/** A message that is still unread was not answered by a broadcast that came after it. */
function waiting({ thread, timezone }: ClientFacts): Need | undefined {
  const { askedAt, filmedAt, unread } = thread;
  const answeredAt = thread.answeredAt ?? '';
  if (!askedAt || (askedAt < answeredAt && unread === 0)) return undefined;
  const asked = { mark: askedAt, text: excerpt(thread.asked ?? '', QUOTED_LENGTH) };
  return filmedAt && filmedAt > answeredAt
    ? { ...asked, kind: 'formVideo', date: dayIn(timezone, filmedAt) }
    : { ...asked, kind: 'message', date: dayIn(timezone, askedAt) };
}

function checkedIn({ answers, thread }: ClientFacts): Need | undefined {
  const [newest] = answers;
  if (!newest || thread.topicIds.includes(newest.id)) return undefined;
  return {
    kind: 'checkIn',
    mark: newest.id,
    answerId: newest.id,
    title: newest.title,
    date: newest.date,
  };
}

function stalled({ shortLifts }: ClientFacts): Need | undefined {
  const lift = maxBy(shortLifts, ({ missStreak }) => missStreak);
  if (!lift || lift.missStreak < STALL_WORKOUTS) return undefined;
  const { id: exerciseId, name, missStreak: count } = lift;
  return { kind: 'stalled', mark: `${exerciseId} ${count}`, exerciseId, name, count };
}

/** One set can beat three kinds of best, so it is exercises that are counted. */
function unpraised({ bests, thread }: ClientFacts): Need | undefined {
  const fresh = takeWhile(bests, ({ workoutLogId }) => !thread.topicIds.includes(workoutLogId));
  const [newest] = fresh;
  const count = uniqBy(fresh, ({ exerciseId }) => exerciseId).length;
  return newest && { kind: 'best', mark: newest.workoutLogId, count, newest };
}

export function needsOf(facts: ClientFacts): Need[] {
  return [waiting, slipping, checkedIn, runningOut, stalled, unpraised].flatMap(
    (rule) => rule(facts) ?? [],
  );
}

export interface OpenNeed<Of> {
  id: string;
  client: Of;
  need: Need;
}

/** The most pressing kind first, and within a kind, the earliest date. */
export function openNeeds<Of extends { id: string; needs: Need[] }>(
  clients: readonly Of[],
  dismissed: readonly Row<'dismissals'>[],
): OpenNeed<Of>[] {
  const marks = new Set(dismissed.map(({ clientId, kind, mark }) => `${clientId}:${kind} ${mark}`));
  const all = clients.flatMap((client) =>
    client.needs.map((need) => ({ id: `${client.id}:${need.kind}`, client, need })),
  );
  return sortBy(
    all.filter(({ id, need }) => !marks.has(`${id} ${need.mark}`)),
    [({ need }) => NEED_KINDS.indexOf(need.kind), ({ need }) => ('date' in need ? need.date : '')],
  );
}
