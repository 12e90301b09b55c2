import { manualMeasurement } from '@coached/domain/progress/measurement';
import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import { samplePhoto } from '../../../harness/progress.ts';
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
  writeCase('create progressPhotos', ['owner'], ({ owner }) => [
    owner.scope,
    createRow('progressPhotos', samplePhoto(owner)),
  ]),
  writeCase('edit progressPhotos', ['owner'], ({ owner }) => [
    owner.scope,
    editRow('progressPhotos', 'a', { pose: 'side' }),
  ]),
  writeCase('delete progressPhotos', ['owner'], ({ owner }) => [
    owner.scope,
    deleteRow('progressPhotos', 'a'),
  ]),
  writeCase('delete measurements', ['owner'], ({ owner }) => [
    owner.scope,
    deleteRow('measurements', 'a'),
  ]),
];
