import { choice, type Infer, instant, integer, record, rowId } from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';
import type { Instant } from '../time/instant.ts';
import type { PersonalBest } from './record.ts';

const schema = record({
  /** Its type and threshold, so that each is earned only once. */
  id: rowId,
  type: choice(['first_pb', 'pb_count', 'streak']),
  threshold: integer(1, 1000),
  earnedAt: instant,
  /** The id of the log or habit that earned it, which is where it is celebrated. */
  earnedBy: rowId,
});

export type Badge = Infer<typeof schema>;
export type Milestone = Pick<Badge, 'id' | 'type' | 'threshold'>;

export const badges = defineEntity({ schema, scopes: ['client'] });

function milestone(type: Badge['type'], threshold: number): Milestone {
  return { id: `${type}:${threshold}`, type, threshold };
}

export const BEST_MILESTONES = [
  milestone('first_pb', 1),
  milestone('pb_count', 10),
  milestone('pb_count', 25),
  milestone('pb_count', 50),
];

export const STREAK_MILESTONES = [7, 30, 100, 365].map((days) => milestone('streak', days));

export const MILESTONES = [...BEST_MILESTONES, ...STREAK_MILESTONES];

export function badgesForStreak(
  streak: { habitId: string; longest: number; at: Instant },
  earned: readonly Milestone[],
): Badge[] {
  return STREAK_MILESTONES.filter(
    ({ id, threshold }) => threshold <= streak.longest && !earned.some((badge) => badge.id === id),
  ).map((each) => ({ ...each, earnedAt: streak.at, earnedBy: streak.habitId }));
}

/** The badges that these bests earn, given the total that they bring the count to. */
export function badgesForBests(
  newBests: readonly PersonalBest[],
  total: number,
  earnedIds: readonly string[],
): Badge[] {
  const countBefore = total - newBests.length;
  return BEST_MILESTONES.flatMap((each) => {
    const best = newBests[Math.max(0, each.threshold - countBefore - 1)];
    if (!best || earnedIds.includes(each.id)) return [];
    return { ...each, earnedAt: best.achievedAt, earnedBy: best.workoutLogId };
  });
}
