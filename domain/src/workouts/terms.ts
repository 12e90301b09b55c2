import { compact } from 'es-toolkit';
import { type Prescription, setTargets } from '../programs/prescription.ts';
import type { terms } from './term-strings.ts';

export type Term = keyof typeof terms;

export function blockTerm(size: number): 'superset' | 'circuit' {
  return size > 2 ? 'circuit' : 'superset';
}

/** The jargon that a prescription uses, so that a beginner meets only what they need. */
export function termsOf(item: Prescription): Term[] {
  const targets = setTargets(item);
  return compact([
    item.warmupSets !== undefined && 'warmup',
    targets.some(({ maxReps }) => maxReps) && 'range',
    targets.some(({ rpe }) => rpe) && 'rpe',
    targets.some(({ percentOfMax }) => percentOfMax) && 'percent',
    item.amrap && 'amrap',
    item.toFailure && 'failure',
    item.dropSets !== undefined && 'drop',
    item.tempo !== undefined && 'tempo',
    item.perSide && 'perSide',
    item.everySeconds !== undefined && 'emom',
  ] as const);
}
