import { randomUUID } from 'node:crypto';
import * as routes from '@coached/domain/programs/routes';
import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import {
  enroll,
  FOUNDATIONS,
  sampleDay,
  sampleProgram,
  timetableFor,
} from '../../../harness/training.ts';
import { type AccessCase, type Cast, CLIENTS, writeCase } from '../case.ts';

function placement({ owner }: Cast) {
  return { timetable: timetableFor(FOUNDATIONS, owner.today()), pauseCurrent: true };
}

function enrolling(cast: Cast) {
  return { programId: FOUNDATIONS, enrollmentId: randomUUID(), ...placement(cast) };
}

async function pausing({ owner }: Cast) {
  const input = { enrollmentId: await enroll(owner), from: owner.today() };
  return { kind: 'action', action: 'pauseEnrollment', input } as const;
}

const from = '2027-03-01';
const PLAN_ACTIONS = [
  ['moveWorkout', { workoutId: 'a:b', from, date: from, time: '07:00' }],
  ['skipWorkout', { workoutId: 'a:b', skipped: true }],
  ['replanEnrollment', { enrollmentId: 'a', from, startDate: from, weekdays: [1], time: '07:00' }],
  ['endEnrollment', { enrollmentId: 'a', from, state: 'abandoned' }],
] as const;

export const cases: AccessCase[] = [
  ...PLAN_ACTIONS.map(([action, input]) =>
    writeCase(`action ${action}`, ['owner', 'coach'], ({ owner }) => [
      owner.scope,
      { kind: 'action', action, input },
    ]),
  ),
  { route: routes.startProgram, allowed: CLIENTS, input: enrolling },
  {
    route: routes.assignProgram,
    allowed: ['coach'],
    input: (cast) => ({ ...enrolling(cast), clientIds: [cast.owner.userId] }),
  },
  {
    route: routes.resumeEnrollment,
    allowed: ['owner', 'coach'],
    async input(cast) {
      const pause = await pausing(cast);
      await cast.owner.write(cast.owner.scope, pause);
      return {
        clientId: cast.owner.userId,
        enrollmentId: pause.input.enrollmentId,
        ...placement(cast),
      };
    },
  },
  writeCase('action pauseEnrollment', ['owner', 'coach'], async (cast) => [
    cast.owner.scope,
    await pausing(cast),
  ]),
  writeCase('create programs', ['coach'], ({ coach }) => [
    coach.account,
    createRow('programs', sampleProgram()),
  ]),
  writeCase('create programs', [], ({ owner }) => [
    owner.account,
    createRow('programs', sampleProgram()),
  ]),
  writeCase('edit programs', ['coach'], ({ coach }) => [
    coach.account,
    editRow('programs', 'a', { weeks: 2 }),
  ]),
  writeCase('edit programs', [], () => ['library', editRow('programs', FOUNDATIONS, { weeks: 2 })]),
  writeCase('delete programs', ['coach'], ({ coach }) => [
    coach.account,
    deleteRow('programs', 'a'),
  ]),
  writeCase('create programDays', ['coach'], ({ coach }) => [
    coach.account,
    createRow('programDays', sampleDay('a')),
  ]),
  writeCase('edit programDays', ['coach'], ({ coach }) => [
    coach.account,
    editRow('programDays', 'a', { day: 2 }),
  ]),
  writeCase('delete programDays', ['coach'], ({ coach }) => [
    coach.account,
    deleteRow('programDays', 'a'),
  ]),
];
