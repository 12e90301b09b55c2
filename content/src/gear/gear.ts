import type { Joint, Skeleton } from '../rig/skeleton.ts';
import { atHeight, between, plus, RIGHT, type Vector } from '../rig/vector.ts';
import { box, type Material, rod, type Solid } from '../shapes/solid.ts';

/** Equipment is placed from the figure: from this frame, or from the ends of the movement. */
export type Gear = (now: Skeleton, ends: { start: Skeleton; end: Skeleton }) => Solid[];

/** Halfway between a joint and its twin. */
export function middle({ left, right }: Skeleton, joint: Joint): Vector {
  return between(left[joint].at, right[joint].at);
}

/** A rod that runs left to right through a point. */
export function crossbar(
  centre: Vector,
  halfWidth: number,
  radius: number,
  material?: Material,
): Solid {
  return rod(plus(centre, RIGHT, -halfWidth), plus(centre, RIGHT, halfWidth), radius, material);
}

/** A leg from a point down to the floor, with a foot. */
export function post(top: Vector): Solid[] {
  const base = atHeight(top, 0);
  return [
    rod(base, top, 0.026),
    box(plus(base, [-0.03, 0, -0.2]), plus(base, [0.03, 0.04, 0.2]), 'steel'),
  ];
}
