import { manualMeasurement } from '@coached/domain/progress/measurement';
import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import { type AccessCase, writeCase } from '../case.ts';

export const cases: AccessCase[] = [
  writeCase('create measurements', ['owner'], ({ owner }) => [
    owner.scope,
    createRow('measurements', manualMeasurement('a', owner.today(), { weightKg: 70 })),
  ]),
  writeCase('edit measurements', ['owner'], ({ owner }) => [
    owner.scope,
    editRow('measurements', 'a', { weightKg: 71 }),
  ]),
  writeCase('delete measurements', ['owner'], ({ owner }) => [
    owner.scope,
    deleteRow('measurements', 'a'),
  ]),
];
