import { median } from 'es-toolkit';
import { estimatedMinutes } from './prescription.ts';
import type { Program, ProgramDay } from './program.ts';
import { dayNumbers } from './schedule.ts';

export type ProgramOutline = NonNullable<Program['outline']>;

export function outlineOf(days: readonly ProgramDay[]): ProgramOutline {
  const minutes = days.map(({ items }) => estimatedMinutes(items));
  return {
    daysPerWeek: dayNumbers(days).length,
    minutes: days.length === 0 ? 0 : Math.ceil(median(minutes) / 5) * 5,
    followAlong: days.length > 0 && days.every(({ followAlong }) => followAlong),
  };
}
