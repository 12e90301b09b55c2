import { armBones } from './arm.ts';
import { LEG_BONES, span } from './bones.ts';
import type { Pose } from './pose.ts';
import { type Skeleton, skeletonOf } from './skeleton.ts';
import {
  cross,
  distance,
  dot,
  FORWARD,
  length,
  minus,
  RIGHT,
  scaled,
  UP,
  type Vector,
} from './vector.ts';

/** By how many metres a skeleton misses each thing that a pose can ask for. */
const MISSES = {
  knee: ({ right }, bend) => distance(right.hip.at, right.footTarget.at) - span(LEG_BONES, bend),
  elbow: ({ right, pose }, bend) =>
    distance(right.shoulder.at, right.handTarget.at) -
    span(armBones(pose.arms.kind === 'palm' ? 1 : 0), bend),
  gripX: ({ right }, x) => right.handTarget.at[0] - x,
  gripY: ({ right }, y) => right.handTarget.at[1] - y,
  chestX: ({ chest }, x) => chest.at[0] - x,
  chestY: ({ chest }, y) => chest.at[1] - y,
  kneeX: ({ right }, x) => right.knee.at[0] - x,
  kneeY: ({ right }, y) => right.knee.at[1] - y,
  /** How far the hips are in front of the line from ankles to shoulders. */
  sag: ({ right, chest }, sag) => dot(minus(right.hip.at, right.footTarget.at), chest.front) - sag,
} satisfies Record<string, (skeleton: Skeleton, wanted: number) => number>;

export type Holds = Partial<Record<keyof typeof MISSES, number>>;

/**
 * A pose and what must hold in it. One hold frees the pelvis's y, a second its x, and a third its
 * pitch; the pose's own values are then only the first guess.
 */
export interface HeldPose extends Pose {
  hold: Holds;
}

const NUDGE = 1e-5;
const MAX_STEP = 0.08;
const MAX_STEPS = 80;
const DEGREES_PER_METER = 60;

function shifted(pose: HeldPose, [y, x, pitch]: Vector): HeldPose {
  return { ...pose, y: pose.y + y, x: pose.x + x, pitch: pose.pitch + pitch * DEGREES_PER_METER };
}

function missesOf(pose: HeldPose): Vector {
  const skeleton = skeletonOf(pose);
  const wanted: Partial<Record<string, number>> = pose.hold;
  const [first = 0, second = 0, third = 0] = Object.entries(MISSES).flatMap(([name, miss]) =>
    wanted[name] === undefined ? [] : miss(skeleton, wanted[name]),
  );
  return [first, second, third];
}

/** Moves the pelvis until the holds are true, by Newton's method with capped steps. */
export function solved(guess: HeldPose): HeldPose {
  const unknowns = Object.keys(guess.hold).length;
  let pose = guess;
  for (let steps = 0; steps < MAX_STEPS; steps++) {
    const misses = missesOf(pose);
    if (length(misses) < 1e-6) return pose;
    const slope = (axis: Vector, position: number): Vector =>
      position < unknowns
        ? scaled(minus(missesOf(shifted(pose, scaled(axis, NUDGE))), misses), 1 / NUDGE)
        : axis;
    const [a, b, c] = [slope(FORWARD, 0), slope(UP, 1), slope(RIGHT, 2)];
    const step = scaled(
      [dot(misses, cross(b, c)), dot(misses, cross(c, a)), dot(misses, cross(a, b))],
      -1 / dot(a, cross(b, c)),
    );
    pose = shifted(pose, scaled(step, Math.min(1, MAX_STEP / length(step))));
  }
  throw new Error(`No pose holds ${JSON.stringify(guess.hold)}`);
}
