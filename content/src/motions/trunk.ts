import { cable } from '../gear/cables.ts';
import { fixedBar } from '../gear/furniture.ts';
import { dumbbell } from '../gear/weights.ts';
import type { ArmPose } from '../rig/arm.ts';
import type { LegPose } from '../rig/leg.ts';
import { ankleAt, carry, leg, planted, plumb, reach, swing } from '../rig/limbs.ts';
import type { Motion } from '../rig/motion.ts';
import { UP } from '../rig/vector.ts';
import { SHOULDERS_DOWN } from './hips.ts';
import {
  BEHIND_HEAD,
  CROSSED,
  ELBOWS_OUT,
  hangingFromBar,
  SUPINE,
  TALL_KNEELING,
} from './postures.ts';

const POINTED = { toes: 40 };
const CURLED = { ...SUPINE, bend: 30, nod: 14 };

function hangingRaise(legs: LegPose): Motion {
  return {
    view: [52, 5],
    gear: [fixedBar],
    keys: [
      { ...hangingFromBar(0.26), legs: leg(3, 5, POINTED) },
      { pitch: -30, bend: 24, legs, hold: { elbow: 7, chestX: -0.1 } },
    ],
  };
}

/** Both hands on one handle, at arm's length, `rise` above the shoulders. */
function bothHands(rise: number): ArmPose {
  return carry([Math.sqrt(0.58 ** 2 - rise ** 2), rise, -0.17], [0, -1, 0.7]);
}

export const trunk = {
  crunch: {
    view: [66, 22],
    mat: true,
    seconds: 1,
    keys: [
      { ...SUPINE, nod: 2, arms: BEHIND_HEAD },
      { bend: 38, nod: 12 },
    ],
  },
  'sit-up': {
    view: [70, 16],
    mat: true,
    seconds: 1.5,
    poster: 0.7,
    keys: [
      { ...SUPINE, legs: planted(0.58, 0.12), arms: CROSSED },
      { pitch: -76, bend: 38, nod: 14 },
      { pitch: -18, bend: 22, nod: 0 },
    ],
  },
  'reverse-crunch': {
    view: [78, 18],
    mat: true,
    keys: [
      { ...SUPINE, legs: leg(85, 95), hold: SHOULDERS_DOWN },
      { pitch: -132, bend: 44, legs: leg(98, 105) },
    ],
  },
  'bicycle-crunch': {
    view: [56, 26],
    mat: true,
    play: 'steps',
    alternate: true,
    seconds: 1,
    keys: [
      {
        ...CURLED,
        bend: 38,
        twist: 34,
        arms: BEHIND_HEAD,
        legs: leg(108, 105, POINTED),
        leftLeg: leg(22, 6, POINTED),
      },
    ],
  },
  'v-up': {
    view: [80, 14],
    mat: true,
    seconds: 1.1,
    keys: [
      { ...SUPINE, openHands: true, arms: swing(174, 0, 4), legs: leg(1, 2, POINTED) },
      { pitch: -52, bend: 24, nod: 6, arms: swing(82, 0, 4), legs: leg(92, 2, POINTED) },
    ],
  },
  'lying-leg-raise': {
    view: [76, 18],
    mat: true,
    seconds: 1.5,
    poster: 0.7,
    keys: [{ ...SUPINE, legs: leg(6, 4, POINTED) }, { legs: leg(88, 4, POINTED) }],
  },
  'flutter-kick': {
    view: [76, 18],
    mat: true,
    play: 'steps',
    alternate: true,
    seconds: 0.45,
    keys: [{ ...CURLED, bend: 16, legs: leg(32, 3, POINTED), leftLeg: leg(10, 3, POINTED) }],
  },
  'toe-reach': {
    view: [76, 16],
    mat: true,
    seconds: 1,
    keys: [
      { ...SUPINE, openHands: true, arms: swing(88, 0, 4), legs: leg(88, 5) },
      { bend: 44, nod: 6, arms: swing(104, -6, 4) },
    ],
  },
  'heel-tap': {
    view: [40, 42],
    mat: true,
    play: 'steps',
    alternate: true,
    seconds: 0.8,
    keys: [
      {
        ...CURLED,
        bend: 24,
        sideBend: 26,
        openHands: true,
        legs: planted(0.38, 0.15),
        arms: reach([1, -0.1, -0.04], ELBOWS_OUT),
        leftArm: reach([1, -0.1, 0.16], ELBOWS_OUT),
      },
    ],
  },
  'hanging-knee-raise': hangingRaise(leg(92, 105, POINTED)),
  'hanging-leg-raise': { ...hangingRaise(leg(72, 4, POINTED)), seconds: 1.5 },
  'cable-crunch': {
    view: [76, 8],
    mat: true,
    gear: [cable([0.72, 1.9, 0], 'rope', 0.25)],
    poster: 0.7,
    keys: [
      {
        ...TALL_KNEELING,
        x: -0.08,
        y: 0.475,
        pitch: 26,
        arms: carry([0.13, 0.2, -0.08], [1, -0.6, 0.1]),
      },
      { pitch: 46, bend: 58, nod: 14 },
    ],
  },
  'russian-twist': {
    view: [38, 18],
    mat: true,
    play: 'steps',
    alternate: true,
    seconds: 1,
    keys: [
      {
        x: 0,
        y: 0.11,
        pitch: -40,
        bend: 8,
        twist: 52,
        nod: 12,
        arms: carry([0.36, -0.22, -0.16], ELBOWS_OUT),
        legs: ankleAt([0.66, 0.085, 0.1], -30),
      },
    ],
  },
  'cable-woodchop': {
    view: [8, 8],
    gear: [cable([0.25, 1.95, -1.1], 'handle')],
    poster: 0.15,
    keys: [
      {
        x: 0,
        y: 0.9,
        z: -0.04,
        turn: -16,
        twist: -38,
        legs: planted(0, 0.27, { toeOut: 14 }),
        thumb: UP,
        arms: bothHands(0.3),
      },
      { x: -0.03, y: 0.885, z: 0, turn: 0, twist: 0, pitch: 6, arms: bothHands(-0.1) },
      { x: -0.07, y: 0.84, z: 0.07, turn: 24, twist: 38, pitch: 14, arms: bothHands(-0.4) },
    ],
  },
  'dumbbell-side-bend': {
    view: [10, 6],
    gear: [dumbbell],
    keys: [
      { arms: plumb(7, 90, 4), leftArm: BEHIND_HEAD, sideBend: -6 },
      { sideBend: 30, arms: plumb(1, 90, 4) },
    ],
  },
} satisfies Record<string, Motion>;
