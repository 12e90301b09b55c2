import { pointIn } from '../rig/frame.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import {
  angleBetween,
  between,
  dot,
  length,
  minus,
  plus,
  scaled,
  towards,
  UP,
} from '../rig/vector.ts';
import { bodySolids } from '../shapes/body.ts';

const BAR_RADIUS = 0.014;

/** From a bar that runs through both hands to the nearest skin of the trunk, head or legs. */
function barGap(skeleton: Skeleton): number {
  const { left, right } = skeleton;
  const axis = towards(left.grip.at, right.grip.at);
  const gaps = bodySolids(skeleton)
    .filter(
      ({ part }) => part === 'torso' || part === 'head' || part === 'thigh' || part === 'shin',
    )
    .flatMap(({ rings }) => rings)
    .map(({ at, front }) => {
      const offset = minus(at, right.grip.at);
      return length(plus(offset, axis, -dot(offset, axis))) - length(front) - BAR_RADIUS;
    });
  return Math.min(...gaps);
}

/** What a coach would look at, in degrees or metres. A limb is the right one unless it is named. */
export const MEASURES = {
  knee: ({ right }) => angleBetween(right.hip.up, right.knee.up),
  leftKnee: ({ left }) => angleBetween(left.hip.up, left.knee.up),
  elbow: ({ right }) => angleBetween(right.shoulder.up, right.elbow.up),
  leftElbow: ({ left }) => angleBetween(left.shoulder.up, left.elbow.up),
  hip: ({ right, pelvis }) => angleBetween(right.hip.up, scaled(pelvis.up, -1)),
  shoulder: ({ right, chest }) => angleBetween(right.shoulder.up, scaled(chest.up, -1)),
  ankle: ({ right }) => angleBetween(right.knee.up, right.ankle.front),
  spine: ({ pelvis, chest }) => angleBetween(pelvis.up, chest.up),
  lean: ({ chest }) => angleBetween(chest.up, UP),
  shinTilt: ({ right }) => 180 - angleBetween(right.knee.up, UP),
  forearmTilt: ({ right }) => angleBetween(right.elbow.up, UP),
  /** How far ankles, hips and shoulders are from one straight line. */
  bodyLine: ({ left, right, pelvis, chest }) =>
    angleBetween(
      minus(pelvis.at, between(left.ankle.at, right.ankle.at)),
      minus(chest.at, pelvis.at),
    ),
  /** How far the knee is outside the line of its foot. Below 0 it is caving in. */
  kneeOutside: ({ right }) => dot(minus(right.knee.at, right.ankle.at), right.ankle.side),
  kneesApart: ({ left, right }) => length(minus(left.knee.at, right.knee.at)),
  hipY: ({ pelvis }) => pelvis.at[1],
  chestY: ({ chest }) => chest.at[1],
  elbowY: ({ right }) => right.elbow.at[1],
  leftKneeY: ({ left }) => left.knee.at[1],
  lowerFootY: ({ left, right }) => Math.min(left.ball.at[1], right.ball.at[1]),
  gripWidth: ({ left, right }) => length(minus(left.grip.at, right.grip.at)),
  gripX: ({ right }) => right.grip.at[0],
  gripY: ({ right }) => right.grip.at[1],
  gripAhead: ({ right }) => right.grip.at[0] - right.shoulder.at[0],
  hipOverKnee: ({ right }) => right.hip.at[1] - right.knee.at[1],
  elbowOverShoulder: ({ right }) => right.elbow.at[1] - right.shoulder.at[1],
  chinOverGrip: ({ head, right }) => pointIn(head, [0.05, -0.115, 0])[1] - right.grip.at[1],
  barGap,
} satisfies Record<string, (skeleton: Skeleton) => number>;

export type Limits = Partial<Record<keyof typeof MEASURES, readonly [least: number, most: number]>>;

/** Limits in the first key, the last, and every frame; and on a measure's extremes and travel. */
export type Form = Partial<
  Record<'start' | 'end' | 'always' | 'least' | 'most' | 'travel', Limits>
>;
