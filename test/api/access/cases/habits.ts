import { randomUUID } from 'node:crypto';
import { habitCheck } from '@coached/domain/habits/check';
import { createRow, editRow } from '@coached/domain/sync/change';
import { sampleHabit } from '../../../harness/habits.ts';
import { sampleHabitTemplate } from '../../../harness/templates.ts';
import { type AccessCase, coachsOwnCases, writeCase } from '../case.ts';

const habitId = randomUUID();

export const cases: AccessCase[] = [
  ...coachsOwnCases('habitTemplates', sampleHabitTemplate(), { title: 'Walk' }),
  writeCase('create habits', ['owner', 'coach'], ({ owner }) => [
    owner.scope,
    createRow('habits', sampleHabit(owner.today())),
  ]),
  writeCase('create habits', ['coach'], ({ owner, coach }) => [
    owner.scope,
    createRow('habits', sampleHabit(owner.today(), { assignedBy: coach.userId })),
  ]),
  writeCase('edit habits', ['owner', 'coach'], ({ owner }) => [
    owner.scope,
    editRow('habits', habitId, { title: 'Walk' }),
  ]),
  writeCase('create habitChecks', ['owner'], ({ owner }) => [
    owner.scope,
    createRow('habitChecks', habitCheck(habitId, owner.today())),
  ]),
  writeCase('action rescheduleHabit', ['owner', 'coach'], ({ owner }) => [
    owner.scope,
    {
      kind: 'action',
      action: 'rescheduleHabit',
      input: { habitId, from: owner.today(), weekdays: [] },
    },
  ]),
  writeCase('action deleteHabit', ['owner'], ({ owner }) => [
    owner.scope,
    { kind: 'action', action: 'deleteHabit', input: { habitId } },
  ]),
];
