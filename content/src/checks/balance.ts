import type { Goal } from '@coached/domain/accounts/profile';
import type { Muscle, Pattern } from '@coached/domain/exercises/exercise';
import type { Prescription } from '@coached/domain/programs/prescription';
import { intersection, sumBy } from 'es-toolkit';
import { WARM_UP_NOTE } from '../programs/warm-ups.ts';
import { unless } from './rule.ts';
import { ENTRIES } from './workout.ts';

const PUSHING: Pattern[] = ['horizontalPush', 'verticalPush'];
const PULLING: Pattern[] = ['horizontalPull', 'verticalPull'];
const KNEE_LED: Pattern[] = ['squat', 'lunge', 'kneeExtension'];
const HIP_LED: Pattern[] = ['hinge', 'hipExtension', 'kneeFlexion'];

const MOST_PUSH_TO_PULL = 2;
const MOST_KNEE_TO_HIP = 2.5;

const REGIONS: Record<string, Muscle[]> = {
  'hips and legs': ['glutes', 'hipFlexors', 'adductors', 'hamstrings'],
  trunk: ['lowerBack', 'upperBack', 'obliques', 'abs'],
  shoulders: ['shoulders', 'chest', 'lats'],
};

/** Whether one week's exercises suit the goal, and leave nothing out. */
export function balanceFaults(items: readonly Prescription[], goal: Goal): string[] {
  const work = items.flatMap(({ exerciseId, sets, notes }) => {
    const exercise = ENTRIES.get(exerciseId);
    return exercise && notes !== WARM_UP_NOTE ? { ...exercise, sets } : [];
  });
  const setsOf = (patterns: Pattern[]): number =>
    sumBy(work, ({ pattern, sets }) => (pattern && patterns.includes(pattern) ? sets : 0));
  const even = (what: string, one: number, other: number, mostTimes: number): string[] =>
    unless(
      Math.max(one, other) / Math.min(one, other) <= mostTimes,
      `${what} sets are ${one} to ${other}`,
    );

  if (goal === 'mobility') {
    const worked = work.flatMap(({ muscleGroups }) => muscleGroups);
    return Object.entries(REGIONS).flatMap(([region, muscles]) =>
      unless(intersection(worked, muscles).length > 0, `it leaves out the ${region}`),
    );
  }
  if (goal === 'endurance') {
    return [
      ...unless(setsOf(['cardio']) > 0, 'it has no cardio'),
      ...unless(setsOf([...KNEE_LED, ...HIP_LED]) > 0, 'it has no strength work for the legs'),
    ];
  }
  return [
    ...even('pushing and pulling', setsOf(PUSHING), setsOf(PULLING), MOST_PUSH_TO_PULL),
    ...even('knee-led and hip-led', setsOf(KNEE_LED), setsOf(HIP_LED), MOST_KNEE_TO_HIP),
  ];
}
