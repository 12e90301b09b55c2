import { randomUUID } from 'node:crypto';
import { bareExercise } from '@coached/domain/exercises/own';
import { newKey } from '@coached/domain/media/key';
import * as routes from '@coached/domain/programs/routes';
import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import {
  assignedSince,
  enroll,
  FOUNDATIONS,
  OWN_EXERCISE,
  sampleDay,
  sampleProgram,
  timetableFor,
} from '../../../harness/training.ts';
import { type AccessCase, type Cast, CLIENTS, COACHES, writeCase } from '../case.ts';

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
const emptyDay = { title: 'Legs', notes: '', items: [] };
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
  { route: routes.listFollowers, allowed: COACHES, input: () => ({ programId: FOUNDATIONS }) },
  {
    route: routes.publishProgram,
    allowed: ['coach'],
    async input({ server, coach, owner }) {
      const { program } = await assignedSince(server, coach, owner, owner.today(), [{}]);
      return { programId: program.id };
    },
  },
  writeCase('action reviseItems', ['coach'], ({ coach }) => [
    coach.account,
    {
      kind: 'action',
      action: 'reviseItems',
      input: { programId: 'a', dayId: 'b', before: [], after: [] },
    },
  ]),
  writeCase('action tailorWorkout', ['coach'], ({ owner }) => [
    owner.scope,
    {
      kind: 'action',
      action: 'tailorWorkout',
      input: { workoutId: 'a:b', from, before: emptyDay, after: emptyDay },
    },
  ]),
  writeCase('action swapInPlan', ['coach'], ({ owner }) => [
    owner.scope,
    {
      kind: 'action',
      action: 'swapInPlan',
      input: { enrollmentId: 'a', from, swap: { fromId: 'b', toId: 'c' } },
    },
  ]),
  writeCase('create exercises', ['coach'], ({ coach }) => [
    coach.account,
    createRow('exercises', bareExercise(OWN_EXERCISE)),
  ]),
  writeCase('edit exercises', ['coach'], ({ coach }) => [
    coach.account,
    editRow('exercises', 'a', { name: 'Lift' }),
  ]),
  writeCase('edit exercises', [], () => [
    'library',
    editRow('exercises', 'plank', { name: 'Lift' }),
  ]),
  writeCase('edit exercises', [], ({ coach, owner }) => [
    coach.account,
    editRow('exercises', 'a', { videoKey: newKey(owner.userId, randomUUID()) }),
  ]),
  writeCase('delete exercises', ['coach'], ({ coach }) => [
    coach.account,
    deleteRow('exercises', 'a'),
  ]),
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
