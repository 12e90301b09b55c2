import { differenceBy, partition, pick, sortBy } from 'es-toolkit';
import { hash } from 'ohash';
import { type Change, changedFields, createRow, deleteRow, editRow } from '../sync/change.ts';
import { addDays, type Day } from '../time/day.ts';
import { later } from '../time/instant.ts';
import type { Enrollment, ScheduledWorkout } from './enrollment.ts';
import { type Program, type ProgramDay, trainingDays } from './program.ts';
import { positionOf, workoutFor } from './schedule.ts';
import { isIn, type Sheet, type Slot } from './sheet.ts';

/** Stands for all that a plan copies from a program, so that one that is behind can be told. */
export function revisionOf(program: Program, days: readonly ProgramDay[]): string {
  return hash([program.title, program.weeks, trainingDays(program, days)]);
}

/** One client's plan, with every one of its workouts. */
export interface Followed {
  enrollment: Enrollment;
  workouts: readonly ScheduledWorkout[];
  doneIds: ReadonlySet<string>;
  today: Day;
}

/**
 * A plan may have been moved, paused or put on other weekdays, so a slot is dated from the nearest
 * workout that is on the calendar, and from one on the same day of the week if there is any.
 */
function dateFor(slot: Slot, workouts: readonly ScheduledWorkout[]): Day | null {
  const gapTo = (other: Slot): number => positionOf(slot) - positionOf(other);
  const [nearest] = sortBy(workouts, [
    ({ day }) => day !== slot.day,
    (each) => Math.abs(gapTo(each)),
    gapTo,
  ]);
  return nearest?.date ? addDays(nearest.date, gapTo(nearest)) : null;
}

/** Brings a plan up to date with its program. Only days that have not happened change. */
export function republish(
  { enrollment, workouts, doneIds, today }: Followed,
  { program, days }: Sheet,
  revision: string,
): Change[] {
  const [open, past] = partition(
    workouts,
    ({ id, date }) => !doneIds.has(id) && (date ?? today) >= today,
  );

  const reached = Math.max(...past.filter(({ date }) => (date ?? today) <= today).map(positionOf));
  const isAhead = (slot: Slot, date: Day | null): boolean =>
    slot.week >= enrollment.firstWeek &&
    positionOf(slot) > reached &&
    (date === null || date >= later(today, enrollment.startDate));
  // A plan that another is to replace may not reach into that one's days.
  const within = (date: Day | null): Day | null =>
    date && (enrollment.state === 'active' || date < enrollment.stateFrom) ? date : null;

  const wanted = trainingDays(program, days).map((day) => workoutFor(enrollment, day, null));
  const changes = wanted.flatMap((next): Change[] => {
    const current = workouts.find(({ id }) => id === next.id);
    if (current && (current.tailored || !open.includes(current))) return [];
    const date = current && isIn(next, current) ? current.date : dateFor(next, workouts);
    if (!current)
      return isAhead(next, date)
        ? [createRow('scheduledWorkouts', { ...next, date: within(date) })]
        : [];
    // A day that is moved into the past stays where it is, so that the client does not lose it.
    const placed = isAhead(next, date)
      ? { date: within(date) }
      : pick(current, ['date', 'week', 'day']);
    const fields = changedFields(current, {
      ...next,
      ...placed,
      ...pick(current, ['time', 'skipped']),
    });
    return Object.keys(fields).length > 0 ? [editRow('scheduledWorkouts', next.id, fields)] : [];
  });
  const dropped = differenceBy(open, wanted, ({ id }) => id).filter(
    ({ tailored, skipped }) => !tailored && !skipped,
  );
  return [
    editRow('enrollments', enrollment.id, { ...pick(program, ['title', 'weeks']), revision }),
    ...changes,
    ...dropped.map(({ id }) => deleteRow('scheduledWorkouts', id)),
  ];
}
