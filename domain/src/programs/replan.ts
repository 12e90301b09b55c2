import { choice, day, flag, record, rowId, timeOfDay } from '../contract/fields.ts';
import { message } from '../strings/message.ts';
import { defineAction } from '../sync/action.ts';
import { editRow } from '../sync/change.ts';
import { timetable } from './enrollment.ts';
import { comingWorkouts, enrollmentIdOf, PLAN_TABLES } from './plan.ts';
import { rescheduleWorkouts } from './schedule.ts';

// `from` is the client's today. Nothing before it changes, so a miss stays a miss.

const ON_THE_PLAN = { by: ['owner', 'coach'], reads: PLAN_TABLES } as const;
const past = message('programs.pastDay');

export const moveForm = record({ date: day, time: timeOfDay });

export const moveWorkout = defineAction({
  ...ON_THE_PLAN,
  summary: 'Move a coming workout to another day or time',
  input: record({ workoutId: rowId, from: day, date: day, time: timeOfDay }).test(
    'coming',
    past,
    (input) => !(input?.date < input?.from),
  ),
  subject: ({ workoutId }) => enrollmentIdOf(workoutId),
  run: (plan, { workoutId, from, date, time }) =>
    comingWorkouts(plan, from)
      .filter(({ id }) => id === workoutId)
      .map(({ id }) => editRow('scheduledWorkouts', id, { date, time })),
});

export const skipWorkout = defineAction({
  ...ON_THE_PLAN,
  summary: 'Skip a workout, or take the skip back',
  input: record({ workoutId: rowId, skipped: flag }),
  subject: ({ workoutId }) => enrollmentIdOf(workoutId),
  run: (_, { workoutId, skipped }) => [editRow('scheduledWorkouts', workoutId, { skipped })],
});

/** With a later start date, this is a break: the calendar is empty until then. */
export const replanEnrollment = defineAction({
  ...ON_THE_PLAN,
  summary: "Lay a program's coming workouts out on another timetable",
  input: record({ enrollmentId: rowId, from: day, ...timetable }).test(
    'coming',
    past,
    (input) => !(input?.startDate < input?.from),
  ),
  subject: ({ enrollmentId }) => enrollmentId,
  run(plan, { enrollmentId, from, ...chosen }) {
    const enrollment = plan.enrollments.find(({ id }) => id === enrollmentId);
    const coming = comingWorkouts(plan, from).filter((each) => each.enrollmentId === enrollmentId);
    if (!enrollment || coming.length === 0) return [];
    const { startDate, weekdays, time } = chosen;
    const isActive = enrollment.state === 'active';
    // A plan that another is to replace may not reach into that one's days.
    const moved = rescheduleWorkouts(coming, chosen).map(({ id, date }) => ({
      id,
      date: isActive || (date && date < enrollment.stateFrom) ? date : null,
    }));
    const state = moved.some(({ date }) => date === null) ? 'paused' : enrollment.state;
    return [
      editRow('enrollments', enrollmentId, {
        weekdays,
        time,
        ...(isActive ? { stateFrom: startDate } : { state }),
      }),
      ...moved.map(({ id, date }) => editRow('scheduledWorkouts', id, { date, time })),
    ];
  },
});

export const endEnrollment = defineAction({
  ...ON_THE_PLAN,
  summary: 'Complete or abandon a program',
  input: record({ enrollmentId: rowId, from: day, state: choice(['completed', 'abandoned']) }),
  subject: ({ enrollmentId }) => enrollmentId,
  run: (plan, { enrollmentId, from, state }) => [
    editRow('enrollments', enrollmentId, { state, stateFrom: from }),
    ...comingWorkouts(plan, from)
      .filter((each) => each.enrollmentId === enrollmentId)
      .map(({ id }) => editRow('scheduledWorkouts', id, { date: null })),
  ],
});
