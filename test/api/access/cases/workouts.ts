import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import { squatLog } from '../../../harness/training.ts';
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
];
