import { pick } from 'es-toolkit';
import { notFound, Refusal } from '../contract/problem.ts';
import { type Change, createRow, editRow } from '../sync/change.ts';
import type { Day } from '../time/day.ts';
import { completedIds } from '../workouts/log.ts';
import type { Enrollment, Timetable } from './enrollment.ts';
import { pauseFrom } from './pause.ts';
import type { Plan } from './plan.ts';
import { type Program, type ProgramDay, trainingDays } from './program.ts';
import { revisionOf } from './publish.ts';
import { emptyProgram } from './routes.ts';
import { rescheduleWorkouts, scheduleWorkouts } from './schedule.ts';

/** Frees the calendar from a day on: what reaches past it is paused, and what ends before, completed. */
export function makeRoom(plan: Plan, from: Day): Change[] {
  return plan.enrollments.flatMap(({ id, state }) => {
    const pause = pauseFrom(plan, id, from);
    if (pause.length > 0 || state !== 'active') return pause;
    return [editRow('enrollments', id, { state: 'completed', stateFrom: from })];
  });
}

export interface Enrolling {
  id: string;
  program: Program;
  days: readonly ProgramDay[];
  timetable: Timetable;
  assignedBy: string | null;
  firstWeek?: number;
}

export function enroll({
  id,
  program,
  days,
  timetable,
  assignedBy,
  firstWeek = 1,
}: Enrolling): Change[] {
  const training = trainingDays(program, days).filter(({ week }) => week >= firstWeek);
  if (training.length === 0) throw new Refusal(emptyProgram);
  const enrollment: Enrollment = {
    id,
    programId: program.id,
    assignedBy,
    ...pick(program, ['title', 'weeks']),
    firstWeek,
    revision: revisionOf(program, days),
    swaps: [],
    ...timetable,
    state: 'active',
    stateFrom: timetable.startDate,
  };
  return [
    createRow('enrollments', enrollment),
    ...scheduleWorkouts(enrollment, training).map((each) => createRow('scheduledWorkouts', each)),
  ];
}

export function resume(plan: Plan, enrollmentId: string, timetable: Timetable): Change[] {
  const done = completedIds(plan.workoutLogs);
  const waiting = plan.scheduledWorkouts.filter(
    (each) => each.enrollmentId === enrollmentId && each.date === null && !done.has(each.id),
  );
  if (waiting.length === 0) throw new Refusal(notFound);
  const { startDate, weekdays, time } = timetable;
  return [
    editRow('enrollments', enrollmentId, { state: 'active', stateFrom: startDate, weekdays, time }),
    ...rescheduleWorkouts(waiting, timetable).map(({ id, date }) =>
      editRow('scheduledWorkouts', id, { date, time }),
    ),
  ];
}
