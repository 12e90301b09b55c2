import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import { DEFAULT_SETTINGS } from '@coached/domain/workouts/settings';
import { OWN_EXERCISE, squatLog } from '../../../harness/training.ts';
import { type AccessCase, writeCase } from '../case.ts';

export const cases: AccessCase[] = [
  writeCase('create workoutLogs', ['owner'], ({ owner }) => [
    owner.scope,
    createRow('workoutLogs', squatLog('2027-02-01', [[60, 5]])),
  ]),
  writeCase('edit workoutLogs', ['owner'], ({ owner }) => [
    owner.scope,
    editRow('workoutLogs', 'a', { note: 'Sore' }),
  ]),
  writeCase('delete workoutLogs', ['owner'], ({ owner }) => [
    owner.scope,
    deleteRow('workoutLogs', 'a'),
  ]),
  writeCase('create routines', ['owner'], ({ owner }) => [
    owner.scope,
    createRow('routines', { id: 'a', title: 'Legs', items: [] }),
  ]),
  writeCase('edit routines', ['owner'], ({ owner }) => [
    owner.scope,
    editRow('routines', 'a', { title: 'Arms' }),
  ]),
  writeCase('delete routines', ['owner'], ({ owner }) => [owner.scope, deleteRow('routines', 'a')]),
  writeCase('create trainingMaxes', ['owner', 'coach'], ({ owner }) => [
    owner.scope,
    createRow('trainingMaxes', { id: 'back-squat', weightKg: 100 }),
  ]),
  writeCase('create exerciseNotes', ['owner'], ({ owner }) => [
    owner.scope,
    createRow('exerciseNotes', { id: 'back-squat', note: 'Pin 7' }),
  ]),
  writeCase('create trainingSettings', ['owner'], ({ owner }) => [
    owner.account,
    createRow('trainingSettings', { ...DEFAULT_SETTINGS, id: owner.userId }),
  ]),
  writeCase('edit trainingSettings', ['owner'], ({ owner }) => [
    owner.account,
    editRow('trainingSettings', owner.userId, { logsRpe: true }),
  ]),
  writeCase('action saveOwnExercise', ['owner'], ({ owner }) => [
    owner.scope,
    { kind: 'action', action: 'saveOwnExercise', input: OWN_EXERCISE },
  ]),
  writeCase('action deleteOwnExercise', ['owner'], ({ owner }) => [
    owner.scope,
    { kind: 'action', action: 'deleteOwnExercise', input: { id: OWN_EXERCISE.id } },
  ]),
];
