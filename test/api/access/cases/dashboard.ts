import { randomUUID } from 'node:crypto';
import { getDashboard } from '@coached/domain/dashboard/routes';
import { toDay } from '@coached/domain/time/day';
import { type AccessCase, COACHES, coachsOwnCases } from '../case.ts';

const id = randomUUID();

export const cases: AccessCase[] = [
  { route: getDashboard, allowed: COACHES, input: () => ({}) },
  ...coachsOwnCases('clientTags', { id, clientId: id, tag: 'Online' }),
  ...coachsOwnCases(
    'clientNotes',
    { id, clientId: id, date: toDay('2027-03-01'), text: 'Knee' },
    { text: 'Hip' },
  ),
  ...coachsOwnCases('dismissals', { id, clientId: id, kind: 'missed', mark: '' }),
];
