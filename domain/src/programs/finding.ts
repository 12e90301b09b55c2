import { sortBy, words } from 'es-toolkit';
import { LEVELS, type Profile } from '../accounts/profile.ts';
import { plain } from '../strings/plain.ts';
import type { Program } from './program.ts';

export interface ProgramFilter extends Partial<Pick<Program, 'level' | 'goal' | 'equipment'>> {
  daysPerWeek?: number;
  query?: string;
}

/** What onboarding asked. Either may have been skipped. */
export type Answers = Pick<Profile, 'goal' | 'level'>;

export function matchesFilter(program: Program, filter: ProgramFilter): boolean {
  const { level, goal, equipment, daysPerWeek, query = '' } = filter;
  return (
    (!level || program.level === level) &&
    (!goal || program.goal === goal) &&
    (!equipment || program.equipment === equipment) &&
    (!daysPerWeek || program.outline?.daysPerWeek === daysPerWeek) &&
    words(plain(query)).every((word) => plain(program.title).includes(word))
  );
}

/** Someone who gave no level is taken for a beginner, and with no goal, to want general fitness. */
function assumed({ goal, level }: Answers): Pick<Program, 'goal' | 'level'> {
  return { goal: goal ?? 'general', level: level ?? 'beginner' };
}

export function isRecommended(program: Program, answers: Answers): boolean {
  const { goal, level } = assumed(answers);
  return program.goal === goal && program.level === level;
}

/** Their own level first, then easier ones, and harder ones last; within each, their goal first. */
export function bestFitFirst(programs: readonly Program[], answers: Answers): Program[] {
  const { goal, level } = assumed(answers);
  const stepsUp = (program: Program): number =>
    LEVELS.indexOf(program.level) - LEVELS.indexOf(level);
  return sortBy(programs, [
    (program) => stepsUp(program) > 0,
    (program) => Math.abs(stepsUp(program)),
    (program) => program.goal !== goal,
    'title',
  ]);
}
