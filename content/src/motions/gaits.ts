import { treadmill } from '../gear/cardio.ts';
import type { Gear } from '../gear/gear.ts';
import { dumbbell, dumbbells, kettlebell, kettlebells } from '../gear/weights.ts';
import type { ArmPose } from '../rig/arm.ts';
import type { LegPose } from '../rig/leg.ts';
import { ankleAt, leg, planted, plumb, swing } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import { STANDING } from '../rig/pose.ts';
import { BELL_RACK, OVERHEAD } from './postures.ts';

// The camera travels with the figure, so a planted foot slides back. Each list is one step, from
// the right foot's landing to just before the left's.

function walkKeys(body: Key, armSwing = 0): Key[] {
  const arms = (share: number): Key =>
    armSwing === 0
      ? {}
      : {
          arms: swing(-armSwing * share - 4, -8 * share, 30 - 10 * share),
          leftArm: swing(armSwing * share - 4, 8 * share, 30 + 10 * share),
        };
  return [
    {
      ...body,
      x: 0,
      y: 0.885,
      pitch: 3,
      legs: ankleAt([0.28, 0.082, 0.09], -14),
      leftLeg: planted(-0.34, 0.09, { heel: 24 }),
      ...arms(1),
    },
    {
      y: 0.915,
      legs: planted(0.125, 0.09),
      leftLeg: planted(-0.38, 0.09, { y: 0.03, heel: 50 }),
      ...arms(0.7),
    },
    {
      y: 0.93,
      legs: planted(-0.03, 0.09),
      leftLeg: planted(-0.1, 0.09, { y: 0.05, heel: 20 }),
      ...arms(0),
    },
    {
      y: 0.915,
      legs: planted(-0.185, 0.09, { heel: 5 }),
      leftLeg: planted(0.2, 0.09, { y: 0.045, heel: -6 }),
      ...arms(-0.7),
    },
  ];
}

/** Bent arms, with the right one back when `share` is 1. */
function pumping(share: number): Key {
  return {
    arms: swing(-10 - 34 * share, 0, 92, -10),
    leftArm: swing(-10 + 34 * share, 0, 92, -10),
  };
}

function runKeys(floor: number, stride: number): Key[] {
  const foot = (x: number, y: number, heel: number): LegPose =>
    planted(x * stride, 0.08, { y: floor + y * stride, heel, toeOut: 2 });
  return [
    {
      x: 0,
      y: floor + 0.895,
      pitch: 8 * stride,
      nod: -5,
      legs: foot(0.17, 0, 0),
      leftLeg: foot(-0.56, 0.25, 85),
      ...pumping(0.6),
    },
    { y: floor + 0.865, legs: foot(-0.1, 0, 6), leftLeg: foot(-0.24, 0.26, 65), ...pumping(-0.1) },
    { y: floor + 0.9, legs: foot(-0.4, 0, 48), leftLeg: foot(0.12, 0.22, 22), ...pumping(-0.8) },
    { y: floor + 0.945, legs: foot(-0.58, 0.13, 75), leftLeg: foot(0.28, 0.1, -2), ...pumping(-1) },
  ];
}

function gait(seconds: number, keys: Key[], gear: Gear[] = [], azimuth = 66): Motion {
  return {
    view: [azimuth, 8],
    play: 'flow',
    alternate: true,
    seconds,
    keys,
    gear,
    poster: seconds > 0.45 ? 0 : 0.85,
  };
}

/** The legs change sides, but the load does not. */
function oneSidedCarry(arms: ArmPose, load: Gear): Motion {
  const step = walkKeys({ arms, leftArm: swing(20, 90, 8) });
  const next = step.map(({ legs = STANDING.legs, leftLeg, ...key }) => ({
    ...key,
    legs: leftLeg ?? legs,
    leftLeg: legs,
  }));
  return {
    view: [40, 8],
    play: 'flow',
    seconds: 1.25,
    keys: [...step, ...next],
    gear: [load],
    poster: 0,
  };
}

function onTheSpot(seconds: number, lifted: LegPose, heel: number): Motion {
  const standing = planted(0, 0.1, { heel });
  return {
    view: [62, 8],
    play: 'steps',
    alternate: true,
    seconds,
    keys: [
      { y: 0.92, legs: standing, leftLeg: standing, ...pumping(0) },
      { y: 0.932 + heel / 500, legs: lifted, ...pumping(1) },
    ],
  };
}

export const gaits = {
  walk: gait(0.55, walkKeys({}, 24)),
  run: gait(0.38, runKeys(0, 1)),
  sprint: gait(0.3, runKeys(0, 1.25), [], 78),
  'treadmill-run': gait(0.38, runKeys(0.14, 0.9), [treadmill], 84),
  'farmers-carry': gait(0.6, walkKeys({ arms: plumb(10, 90, 4) }), [dumbbells], 52),
  'suitcase-carry': oneSidedCarry(plumb(11, 90, 4), kettlebell),
  'overhead-carry': oneSidedCarry(OVERHEAD, dumbbell),
  'rack-carry': gait(0.6, walkKeys({ arms: BELL_RACK }), [kettlebells], 46),
  march: onTheSpot(0.75, leg(72, 85), 0),
  'high-knees': onTheSpot(0.42, leg(98, 100), 24),
  'heel-flick': onTheSpot(0.58, leg(8, 130, { toes: 35 }), 24),
} satisfies Record<string, Motion>;
