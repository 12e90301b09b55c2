import { getDashboard } from '@coached/domain/dashboard/routes';
import { type AccessCase, COACHES } from '../case.ts';

export const cases: AccessCase[] = [{ route: getDashboard, allowed: COACHES, input: () => ({}) }];
