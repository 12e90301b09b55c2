import { GOALS, LEVELS } from '@coached/domain/accounts/profile';
import { PROGRAM_EQUIPMENT, weeksOf } from '@coached/domain/programs/program';
import { inRange, uniq } from 'es-toolkit';
import type { BundledProgram } from '../programs/notation.ts';
import { balanceFaults } from './balance.ts';
import { progressionFaults } from './progression.ts';
import { about, shared, unless } from './rule.ts';
import { workoutFaults } from './workout.ts';

const LEAST_FOLLOW_ALONG = 12;

export function programFaults({ program, days }: BundledProgram): string[] {
  const weeks = weeksOf(program, days);
  const weeklyItems = weeks.map((week) => week.days.flatMap(({ items }) => items));
  const faults = [
    ...unless(inRange(weeks.length, 4, 17), 'it is not 4 to 16 weeks long'),
    ...unless(
      weeks.every((week) => inRange(week.days.length, 2, 7)),
      'a week does not have 2 to 6 days',
    ),
    ...days.flatMap((day) => about(day.title, workoutFaults(day, program))),
    ...weeklyItems.flatMap((items) => balanceFaults(items, program.goal)),
    ...progressionFaults(weeklyItems),
  ];
  return about(program.id, uniq(faults));
}

/** Whatever someone's goal, level and equipment, the library has a program for them. */
export function rangeFaults(bundled: readonly BundledProgram[]): string[] {
  const programs = bundled.map(({ program }) => program);
  const offered = new Set(
    programs.map(({ goal, level, equipment }) => `${goal}, ${level}, ${equipment}`),
  );
  const wanted = GOALS.flatMap((goal) =>
    LEVELS.flatMap((level) =>
      PROGRAM_EQUIPMENT.map((equipment) => `${goal}, ${level}, ${equipment}`),
    ),
  );
  const followAlong = programs.filter(({ outline }) => outline?.followAlong);
  return [
    ...wanted.flatMap((kind) => unless(offered.has(kind), `No program is for ${kind}`)),
    ...unless(
      followAlong.length >= LEAST_FOLLOW_ALONG,
      `Only ${followAlong.length} programs are follow-along`,
    ),
    ...shared(
      'a title',
      programs.map(({ id, title }) => [id, title]),
    ),
    ...shared(
      'a cover',
      programs.map(({ id, coverExerciseId }) => [id, String(coverExerciseId)]),
    ),
  ];
}
