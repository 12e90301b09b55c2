import { claimsToCoach, recipientFields } from '../coaching/assignment.ts';
import { flag, type Infer, list, nothing, record, rowId, text, uuid } from '../contract/fields.ts';
import { defineProblem } from '../contract/problem.ts';
import { claimToBeOrCoach, defineRoute } from '../contract/route.ts';
import { clientScope } from '../sync/scope.ts';
import { timetable } from './enrollment.ts';
import { weeks } from './program.ts';

export const emptyProgram = defineProblem(422, 'empty-program', 'programs.empty');
export const startsInPast = defineProblem(422, 'starts-in-past', 'programs.startsInPast');
/** Its message names who or what is in the way. Send again with `pauseCurrent` to go ahead. */
export const planInTheWay = defineProblem(409, 'plan-in-the-way', 'programs.inTheWay.own');

const placement = { timetable: record(timetable), pauseCurrent: flag };

/** The caller makes the enrollment's id, so that a repeated request enrolls nobody twice. */
const enrolling = { programId: rowId, enrollmentId: uuid, ...placement };

export const startProgram = defineRoute({
  summary: 'Start a program from the library, or one of your own',
  method: 'POST',
  path: '/api/programs/:programId/enrollments',
  input: record(enrolling),
  output: nothing,
  access: {
    role: 'client',
    claims: (_, userId) => [{ scope: clientScope(userId), as: ['owner'] }],
  },
});

export const assignProgram = defineRoute({
  summary: 'Assign a program to clients',
  method: 'POST',
  path: '/api/programs/:programId/assignments',
  input: record({
    ...enrolling,
    firstWeek: weeks.optional(),
    ...recipientFields,
  }),
  output: nothing,
  access: {
    role: 'coach',
    claims: claimsToCoach,
  },
});

export const resumeEnrollment = defineRoute({
  summary: "Lay a paused program's remaining workouts out again",
  method: 'POST',
  path: '/api/clients/:clientId/enrollments/:enrollmentId/resume',
  input: record({ clientId: uuid, enrollmentId: rowId, ...placement }),
  output: nothing,
  access: {
    role: 'any',
    claims: ({ clientId }) => claimToBeOrCoach(clientId),
  },
});

const follower = record({ clientId: uuid, enrollmentId: rowId, revision: text(100) });
export type Follower = Infer<typeof follower>;

export const listFollowers = defineRoute({
  summary: "List the caller's clients who are on a program, and the state of it that each has",
  method: 'GET',
  path: '/api/programs/:programId/assignments',
  input: record({ programId: rowId }),
  output: record({ followers: list(follower, Infinity) }),
  access: { role: 'coach' },
});

export const publishProgram = defineRoute({
  summary: "Bring a program's edits to the coming days of the caller's clients who are on it",
  method: 'POST',
  path: '/api/programs/:programId/publications',
  input: record({ programId: rowId }),
  output: nothing,
  access: { role: 'coach' },
});
