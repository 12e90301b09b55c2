import { getMonitoring } from '@coached/domain/monitoring/routes';
import { type AccessCase, EVERYONE } from '../case.ts';

export const cases: AccessCase[] = [{ route: getMonitoring, allowed: EVERYONE, input: () => ({}) }];
