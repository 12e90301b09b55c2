import type { Joint, Skeleton } from '../rig/skeleton.ts';
import {
  atHeight,
  distance,
  mirrored,
  plus,
  towards,
  unit,
  UP,
  type Vector,
} from '../rig/vector.ts';
import { ball, box, rod, type Solid } from '../shapes/solid.ts';
import { crossbar, type Gear, middle, post } from './gear.ts';

/** A weight stack between two guides, lifted by so many metres. */
export function stack(base: Vector, height: number, lifted: number): Solid[] {
  const at = (x: number, y: number, z: number): Vector => plus(base, [x, y, z]);
  return [
    box(at(-0.12, 0, -0.19), at(0.12, 0.04, 0.19), 'steel'),
    box(at(-0.06, height, -0.13), at(0.06, height + 0.04, 0.13), 'steel'),
    ...[-0.09, 0.09].map((z) => rod(at(0, 0, z), at(0, height, z), 0.015)),
    ...[0, 1, 2, 3, 4, 5].map((plate) => {
      const y = 0.05 + plate * 0.06 + (plate > 1 ? lifted : 0);
      return box(at(-0.06, y, -0.15), at(0.06, y + 0.052, 0.15), 'weight');
    }),
  ];
}

/** What is on the cable's end: where it is clipped on, and what to draw there. */
const ATTACHMENTS = {
  bar: (now) => ({
    clip: middle(now, 'grip'),
    solids: [crossbar(middle(now, 'grip'), Math.abs(now.right.grip.at[2]) + 0.1, 0.014)],
  }),
  rope(now, pulley) {
    const clip = plus(middle(now, 'grip'), towards(middle(now, 'grip'), pulley), 0.18);
    return {
      clip,
      solids: [now.left, now.right].map(({ grip }) => rod(grip.at, clip, 0.013, 'dark')),
    };
  },
  handle: ({ right: { grip } }) => ({
    clip: grip.at,
    solids: [rod(plus(grip.at, grip.side, -0.07), plus(grip.at, grip.side, 0.07), 0.018, 'dark')],
  }),
  leftHandle: ({ left: { grip } }) => ({
    clip: grip.at,
    solids: [rod(plus(grip.at, grip.side, -0.07), plus(grip.at, grip.side, 0.07), 0.018, 'dark')],
  }),
  cuff({ right: { ankle, knee } }) {
    const clip = plus(ankle.at, knee.up, -0.03);
    return { clip, solids: [rod(clip, plus(clip, knee.up, -0.05), 0.042, 'weight')] };
  },
} satisfies Record<string, (now: Skeleton, pulley: Vector) => { clip: Vector; solids: Solid[] }>;

/** A cable from a pulley, whose tower stands `setBack` further from the figure. */
export function cable(pulley: Vector, attachment: keyof typeof ATTACHMENTS, setBack = 0.14): Gear {
  const base = plus(atHeight(pulley, 0), unit(atHeight(pulley, 0)), setBack);
  const paidOut = (frame: Skeleton): number =>
    distance(pulley, ATTACHMENTS[attachment](frame, pulley).clip);
  return (now, { start, end }) => {
    const { clip, solids } = ATTACHMENTS[attachment](now, pulley);
    const lifted = Math.max(0, paidOut(now) - Math.min(paidOut(start), paidOut(end))) / 2;
    return [
      ...solids,
      rod(pulley, clip, 0.006, 'dark'),
      ball(pulley, 0.04, 'dark'),
      rod(pulley, atHeight(base, pulley[1]), 0.02),
      crossbar(atHeight(base, pulley[1]), 0.11, 0.025),
      ...stack(base, Math.max(1.9, pulley[1]), lifted + 0.02),
    ];
  };
}

/** A cable in each hand. */
export function cables(rightPulley: Vector): Gear[] {
  return [cable(rightPulley, 'handle'), cable(mirrored(rightPulley), 'leftHandle')];
}

function strand(from: Vector, to: Vector): Solid {
  return rod(from, to, 0.011, 'band');
}

export const bandUnderFeet: Gear = ({ left, right }) =>
  [left, right].map((side) => strand(side.ball.at, side.grip.at));

export function bandBetween(joint: Joint): Gear {
  return ({ left, right }) => [strand(left[joint].at, right[joint].at)];
}

/** A band tied to a post, and held in these hands. */
export function bandFrom(
  anchor: Vector,
  hands: readonly ('left' | 'right')[] = ['left', 'right'],
): Gear {
  return (now) => [
    ...post(plus(anchor, UP, 0.12)),
    ball(anchor, 0.04, 'band'),
    ...hands.map((hand) => strand(anchor, now[hand].grip.at)),
  ];
}

/** A long band from the middle of a pull-up bar to the feet. */
export const bandFromBar: Gear = (now) =>
  [now.left, now.right].map((side) => strand(middle(now, 'grip'), side.ball.at));
