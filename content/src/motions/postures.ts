import { bench } from '../gear/furniture.ts';
import type { LegPose } from '../rig/leg.ts';
import { ankleAt, carry, grasp, leg, palm, planted, plumb, reach } from '../rig/limbs.ts';
import type { Key } from '../rig/motion.ts';
import type { Vector } from '../rig/vector.ts';

export const OVERHAND: Vector = [0, 0, -1];
export const UNDERHAND: Vector = [0, 0, 1];
export const NEUTRAL: Vector = [0, 0, 0];

export const ELBOWS_DOWN: Vector = [0, -1, 0.3];
export const ELBOWS_BACK: Vector = [-1, -0.3, 0.3];
export const ELBOWS_OUT: Vector = [-0.2, -0.3, 1];

export const HANGING = plumb(8, 90, 5);
export const ON_HIPS = carry([0.03, -0.37, -0.01], [-0.4, 0, 1]);
export const CROSSED = carry([0.17, -0.05, -0.24], [0.4, -1, 0.5]);
export const CLASPED = carry([0.28, -0.06, -0.16], [0, -1, 0.5]);
export const GOBLET = carry([0.23, -0.03, -0.13], [0.1, -1, 0.2]);
export const BEHIND_HEAD = carry([-0.03, 0.22, -0.08], [0.5, 0, 1]);
export const BAR_ON_BACK = carry([-0.082, 0.06, 0.25], [-0.1, -1, 0.1]);
export const BAR_IN_FRONT = carry([0.125, 0.03, 0.09], [0.7, -1, 0.1]);
export const AT_SHOULDERS = carry([0.16, 0.07, 0.04], [0.6, -1, 0.1]);
export const BELL_RACK = carry([0.19, 0, -0.08], [0.2, -1, 0.1]);
export const OVERHEAD = reach([0, 1, 0.04], [0.6, 0, 1]);

/** A shin on the floor behind its knee, with the foot lying on its top. */
export function kneeling(kneeX: number): LegPose {
  return ankleAt([kneeX - 0.43, 0.06, 0.1], 155);
}

/** Hands and knees, with the knees at 0. */
export const ALL_FOURS = {
  x: 0,
  y: 0.485,
  pitch: 78,
  legs: kneeling(0),
  arms: palm([0.48, 0, 0.2], [-0.3, -1, 0.3]),
} satisfies Key;
export const TALL_KNEELING = { x: 0, y: 0.485, legs: kneeling(0) } satisfies Key;
export const SEATED = { x: 0, y: 0.525, legs: planted(0.45, 0.19, { toeOut: 12 }) } satisfies Key;
export const SOFT_KNEES = { pitch: 4, y: 0.928, x: 0 } satisfies Key;
export const STAGGERED = {
  x: 0,
  y: 0.89,
  pitch: 10,
  legs: planted(-0.32, 0.13, { heel: 22 }),
  leftLeg: planted(0.22, 0.13),
} satisfies Key;
export const BENT_OVER = {
  pitch: 66,
  nod: -10,
  y: 0.85,
  hold: { knee: 32, chestX: 0.22 },
} satisfies Key;

export const LEGS_LONG = ankleAt([0.858, 0.075, 0.1], -65);
/** On the back with the knees bent. */
export const SUPINE = {
  x: 0,
  y: 0.11,
  pitch: -90,
  nod: -6,
  legs: planted(0.48, 0.12),
  arms: palm([0.05, 0, 0.3], [-0.2, 0, 1]),
} satisfies Key;
export const PRONE = {
  x: 0,
  y: 0.11,
  pitch: 88,
  nod: -8,
  legs: ankleAt([-0.857, 0.065, 0.11], 150),
} satisfies Key;
/** On the left side, with the head on that arm. */
export const SIDE_LYING = {
  x: 0,
  y: 0.17,
  roll: -81,
  headTilt: -4,
  arms: ON_HIPS,
  leftArm: grasp([0.2, 0.04, 0.95], [-1, 0, 0]),
} satisfies Key;

export const ON_TOES = planted(0, 0.09, { heel: 72 });
export const HIGH_PLANK = {
  x: 0.95,
  y: 0.45,
  pitch: 72,
  nod: -6,
  legs: ON_TOES,
  arms: palm([1.4, 0, 0.21], [-0.6, -1, 0.3]),
  hold: { knee: 2, sag: 0, elbow: 6 },
} satisfies Key;

export const ON_BENCH = {
  x: 0,
  y: 0.542,
  pitch: -82,
  bend: -17,
  nod: 7,
  spread: -0.02,
  legs: planted(0.33, 0.29, { toeOut: 18 }),
} satisfies Key;
export const ON_INCLINE = {
  x: 0,
  y: 0.53,
  pitch: -56,
  legs: planted(0.48, 0.25, { toeOut: 15 }),
} satisfies Key;
export const flatBench = bench(-0.88, 0.13);

const BAR_HEIGHT = 2.3;

export function hangingFromBar(halfGrip: number, pole: Vector = [0.5, -0.45, 0.8]): Key {
  return {
    y: 1.15,
    pitch: -2,
    shrug: 0.04,
    thumb: OVERHAND,
    arms: grasp([0, BAR_HEIGHT, halfGrip], pole),
    legs: leg(8, 14, { toes: 32 }),
    hold: { elbow: 7, chestX: -0.02 },
  };
}
