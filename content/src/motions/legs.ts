import { ankleAnchor, backRest, bench, block, seat, sliders, wall } from '../gear/furniture.ts';
import type { Gear } from '../gear/gear.ts';
import {
  calfTower,
  pressSled,
  shinRoller,
  shoulderPads,
  thighRoller,
  weights,
} from '../gear/machines.ts';
import { dumbbells } from '../gear/weights.ts';
import type { LegPose } from '../rig/leg.ts';
import { ankleAt, carry, grasp, leg, palm, planted, swing } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import { UP } from '../rig/vector.ts';
import { SHOULDERS_DOWN } from './hips.ts';
import { CROSSED, ELBOWS_BACK, ELBOWS_DOWN, HANGING, ON_HIPS, SUPINE } from './postures.ts';
import { legPressKey } from './squats.ts';

function calfRaise(standing: Key, gear: Gear[], step = 0): Motion {
  const feet = (heel: number): LegPose => planted(0, 0.1, { y: step, heel });
  return {
    view: [112, 8],
    seconds: 1,
    gear: step > 0 ? [block(0.09, 0.4, step), ...gear] : gear,
    keys: [
      {
        y: 0.93 + step,
        legs: feet(step > 0 ? -18 : 0),
        hold: { knee: 4, chestX: 0.06 },
        ...standing,
      },
      { legs: feet(40), hold: { knee: 4, chestX: 0.1 } },
    ],
  };
}

const IN_LEG_MACHINE = { x: 0, y: 0.66, pitch: -12, arms: grasp([0.04, 0.56, 0.25], ELBOWS_BACK) };
const KNEES_STAY = { kneeX: 0, kneeY: 0.055 };

/** Kneeling, and straight from the knees to the head while leaning so far forward. */
function kneelingLean(lean: number): Key {
  return { y: 0.48, pitch: lean, legs: leg(0, 91 - lean, { toes: 62 }), hold: KNEES_STAY };
}

export const legs = {
  'leg-extension': {
    view: [60, 10],
    gear: [seat, backRest, shinRoller(1), weights(-0.3, -0.55, 'ankle')],
    keys: [
      { ...IN_LEG_MACHINE, legs: leg(78, 98, { toes: 0 }) },
      { legs: leg(78, 5, { toes: 0 }) },
    ],
  },
  'seated-leg-curl': {
    view: [78, 6],
    gear: [seat, backRest, shinRoller(-1), thighRoller, weights(-0.45, -0.55, 'ankle')],
    poster: 0.6,
    keys: [
      { ...IN_LEG_MACHINE, legs: leg(78, 8, { toes: 0 }) },
      { legs: leg(78, 108, { toes: 0 }) },
    ],
  },
  'lying-leg-curl': {
    view: [98, 18],
    gear: [bench(-0.38, 0.62, 0, 0.6), shinRoller(-1), weights(0.6, -0.55, 'ankle')],
    poster: 0.7,
    keys: [
      {
        x: 0,
        y: 0.71,
        pitch: 89,
        nod: -10,
        arms: grasp([0.72, 0.45, 0.2], [0, -1, 0.6]),
        legs: leg(4, 6, { toes: 5 }),
      },
      { legs: leg(4, 115, { toes: 5 }) },
    ],
  },
  'nordic-curl': {
    view: [98, 12],
    mat: true,
    gear: [ankleAnchor],
    seconds: 2,
    poster: 0.7,
    keys: [
      { ...kneelingLean(2), arms: swing(15, 10, 115), openHands: true },
      { ...kneelingLean(60), arms: swing(48, 15, 88) },
    ],
  },
  'reverse-nordic': {
    view: [68, 10],
    mat: true,
    seconds: 1.6,
    keys: [
      { ...kneelingLean(0), arms: CROSSED },
      { ...kneelingLean(-46), nod: 18 },
    ],
  },
  'sliding-leg-curl': {
    view: [82, 14],
    gear: [sliders],
    seconds: 1.5,
    poster: 0.6,
    keys: [
      {
        ...SUPINE,
        pitch: -95,
        nod: 4,
        legs: ankleAt([0.84, 0.09, 0.11], -60),
        hold: SHOULDERS_DOWN,
      },
      { pitch: -118, nod: 36, legs: ankleAt([0.34, 0.09, 0.11], -22) },
    ],
  },
  'standing-calf-raise': calfRaise(
    { arms: carry([0.28, 0.1, -0.06], ELBOWS_DOWN) },
    [shoulderPads(0.52), calfTower],
    0.12,
  ),
  'bodyweight-calf-raise': calfRaise({ arms: ON_HIPS }, []),
  'dumbbell-calf-raise': calfRaise({ arms: HANGING }, [dumbbells]),
  'single-leg-calf-raise': calfRaise(
    { arms: palm([0.5, 1.42, 0.2], ELBOWS_DOWN, UP), leftLeg: leg(5, 80) },
    [wall(0.53, 2)],
    0.12,
  ),
  'seated-calf-raise': {
    view: [84, 8],
    gear: [seat, thighRoller, block(0.5, 0.76, 0.1)],
    seconds: 1,
    keys: [
      {
        x: 0,
        y: 0.58,
        pitch: 4,
        arms: grasp([0.33, 0.75, 0.18], ELBOWS_BACK),
        legs: planted(0.41, 0.11, { y: 0.1, heel: -16 }),
      },
      {
        arms: grasp([0.3, 0.83, 0.18], ELBOWS_BACK),
        legs: planted(0.41, 0.11, { y: 0.1, heel: 38 }),
      },
    ],
  },
  'leg-press-calf-raise': {
    view: [100, 10],
    gear: [backRest, seat, pressSled],
    seconds: 1,
    keys: [legPressKey(0.785, -150), legPressKey(0.885, -104)],
  },
  'tibialis-raise': {
    view: [66, 8],
    gear: [wall(-0.115)],
    seconds: 0.9,
    keys: [
      { x: 0, y: 0.872, arms: CROSSED, legs: ankleAt([0.32, 0.076, 0.11], 0) },
      { legs: ankleAt([0.32, 0.082, 0.11], -42) },
    ],
  },
} satisfies Record<string, Motion>;
