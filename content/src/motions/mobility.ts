import { range } from 'es-toolkit';
import { bandBetween } from '../gear/cables.ts';
import { wall } from '../gear/furniture.ts';
import type { ArmPose } from '../rig/arm.ts';
import { ankleAt, carry, leg, palm, planted, plumb, reach, swing } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import { cos, sin } from '../rig/vector.ts';
import {
  ALL_FOURS,
  BEHIND_HEAD,
  CLASPED,
  ELBOWS_DOWN,
  ELBOWS_OUT,
  kneeling,
  ON_HIPS,
  OVERHAND,
  SUPINE,
} from './postures.ts';

const CIRCLE = range(0, 360, 20);
const FOLDED = { x: -0.12, y: 0.9, pitch: 118, bend: 42, nod: 10 };

const LOW_LUNGE = {
  x: 0,
  y: 0.42,
  pitch: 70,
  nod: -10,
  legs: planted(0.42, 0.3, { toeOut: 12 }),
  leftLeg: planted(-0.92, 0.1, { heel: 66, toeOut: 0 }),
} satisfies Key;
export const HALF_KNEELING = {
  x: 0,
  y: 0.485,
  legs: planted(0.45, 0.12),
  leftLeg: kneeling(0),
} satisfies Key;

function handsAt(right: number, left: number, chestX: number, heel: number): Key {
  const hand = (x: number): ArmPose => palm([x, 0, 0.21], [0, -1, 0.4]);
  return {
    arms: hand(right),
    leftArm: hand(left),
    legs: planted(0, 0.1, { heel }),
    hold: { knee: 10, chestX, chestY: 0.54 },
  };
}

export const mobility = {
  'cat-cow': {
    view: [86, 10],
    mat: true,
    seconds: 1.9,
    keys: [
      { ...ALL_FOURS, pitch: 98, bend: -42, nod: -26 },
      { pitch: 50, bend: 58, nod: 30 },
    ],
  },
  'thoracic-rotation': {
    view: [42, 16],
    mat: true,
    seconds: 1.6,
    keys: [
      {
        ...ALL_FOURS,
        pitch: 83,
        twist: -22,
        leftArm: palm([0.48, 0, 0.14], ELBOWS_DOWN),
        arms: BEHIND_HEAD,
      },
      { pitch: 62, twist: 58 },
    ],
  },
  'arm-circle': {
    view: [26, 8],
    play: 'flow',
    seconds: 1.2,
    poster: 0,
    keys: CIRCLE.map((angle) => ({
      openHands: true,
      arms: swing(90 + 22 * cos(angle), 86 + 22 * sin(angle), 4),
    })),
  },
  'hip-circle': {
    view: [24, 10],
    play: 'flow',
    seconds: 2.4,
    poster: 0.25,
    keys: CIRCLE.map((angle) => ({
      x: 0.02 + 0.1 * cos(angle),
      z: 0.11 * sin(angle),
      y: 0.895,
      pitch: -12 * cos(angle),
      roll: -12 * sin(angle),
      arms: ON_HIPS,
      legs: planted(0, 0.2),
    })),
  },
  'leg-swing': {
    view: [74, 8],
    play: 'steps',
    seconds: 1.5,
    keys: [
      {
        pitch: 8,
        arms: ON_HIPS,
        leftArm: swing(75, 90, 10),
        leftLeg: planted(0, 0.08),
        roll: -3,
        y: 0.936,
        legs: leg(-22, 22, { toes: 0 }),
      },
      { pitch: -6, legs: leg(66, 12, { toes: -8 }) },
    ],
  },
  'side-leg-swing': {
    view: [12, 8],
    play: 'steps',
    seconds: 1.5,
    keys: [
      { arms: ON_HIPS, y: 0.93, leftLeg: planted(0, 0.08), legs: ankleAt([0.26, 0.18, -0.2], 0) },
      { roll: -10, y: 0.945, legs: ankleAt([0.16, 0.4, 0.7], 0) },
    ],
  },
  'wall-slide': {
    view: [24, 6],
    gear: [wall(-0.125, 2.1)],
    seconds: 1.6,
    poster: 0.3,
    keys: [
      { x: 0, y: 0.89, legs: planted(0.18, 0.13), openHands: true, arms: swing(52, 96, 118, 92) },
      { shrug: 0.03, arms: swing(150, 96, 26, 98) },
    ],
  },
  'ankle-rock': {
    view: [84, 8],
    mat: true,
    seconds: 1.1,
    keys: [
      { ...HALF_KNEELING, legs: planted(0.36, 0.12), arms: ON_HIPS },
      { x: 0.19, y: 0.44, pitch: 10 },
    ],
  },
  'lunge-with-rotation': {
    view: [70, 12],
    mat: true,
    seconds: 1.8,
    keys: [
      {
        ...LOW_LUNGE,
        pitch: 80,
        twist: -12,
        openHands: true,
        leftArm: palm([0.46, 0, 0.08], ELBOWS_DOWN),
        arms: swing(80, -10, 95, -70),
      },
      { pitch: 66, twist: 30, arms: swing(80, 55, 60, -20) },
      { pitch: 54, twist: 72, nod: 0, arms: swing(104, 96, 4) },
    ],
  },
  inchworm: {
    view: [80, 10],
    mat: true,
    seconds: 2.6,
    poster: 0.3,
    keys: [
      { x: 0.05, y: 0.9, pitch: 128, bend: 26, ...handsAt(0.48, 0.48, 0.36, 8) },
      { bend: 18, ...handsAt(0.76, 0.48, 0.6, 20) },
      { bend: 10, ...handsAt(0.76, 1.02, 0.88, 36) },
      { bend: 4, ...handsAt(1.28, 1.02, 1.15, 52) },
      { bend: 0, ...handsAt(1.28, 1.4, 1.33, 66) },
      { ...handsAt(1.4, 1.4, 1.4, 72), x: 0.945, y: 0.45, pitch: 74, hold: {} },
    ],
  },
  'deep-squat-hold': {
    view: [32, 8],
    play: 'hold',
    seconds: 1.6,
    form: { end: { hipOverKnee: [-0.3, -0.1] } },
    keys: [
      { arms: CLASPED, legs: planted(0, 0.22, { toeOut: 28 }), hold: { knee: 6, chestX: 0.03 } },
      { pitch: 26, hold: { knee: 80, chestX: 0.07 } },
      {
        pitch: 28,
        bend: 8,
        nod: -20,
        arms: carry([0.26, -0.08, -0.16], [0.2, -0.7, 1]),
        hold: { knee: 143, chestX: 0.1 },
      },
    ],
  },
  'knee-roll': {
    view: [-14, 38],
    mat: true,
    play: 'steps',
    alternate: true,
    seconds: 1.8,
    keys: [
      {
        ...SUPINE,
        y: 0.15,
        pitch: -94,
        turn: 58,
        twist: -58,
        openHands: true,
        arms: swing(80, 96, 4),
        legs: leg(78, 105),
      },
    ],
  },
  'standing-twist': {
    view: [14, 10],
    play: 'steps',
    alternate: true,
    seconds: 1.1,
    keys: [{ y: 0.915, turn: 18, twist: 46, legs: planted(0, 0.2), arms: swing(78, 62, 118, -22) }],
  },
  'band-pass-through': {
    view: [44, 8],
    gear: [bandBetween('grip')],
    seconds: 2,
    poster: 0.6,
    keys: range(20, 261, 20).map((angle) => ({
      thumb: OVERHAND,
      arms: carry([0.5 * sin(angle), -0.5 * cos(angle), 0.39], [0, 0, 1]),
    })),
  },
  'roll-down': {
    view: [84, 8],
    seconds: 2.4,
    poster: 0.6,
    keys: [
      { openHands: true, thumb: OVERHAND, arms: plumb(6, 30, 6) },
      { x: 0, y: 0.925, pitch: 8, bend: 44, nod: 36 },
      { x: -0.08, y: 0.915, pitch: 56, bend: 58, nod: 26 },
      { ...FOLDED, pitch: 92, bend: 52, arms: plumb(8, 0, 22) },
    ],
  },
  'knee-hug': {
    view: [58, 8],
    alternate: true,
    seconds: 1.2,
    keys: [
      { leftLeg: planted(0, 0.12) },
      {
        legs: leg(70, 90),
        arms: reach([0.3, -0.46, 0.02], ELBOWS_OUT),
        leftArm: reach([0.3, -0.46, -0.1], ELBOWS_OUT),
      },
      {
        pitch: -4,
        legs: leg(122, 130),
        arms: reach([0.42, -0.27, -0.05], ELBOWS_OUT),
        leftArm: reach([0.42, -0.27, -0.23], ELBOWS_OUT),
      },
    ],
  },
  'hip-opener': {
    view: [18, 8],
    play: 'steps',
    alternate: true,
    seconds: 2,
    keys: [
      { arms: ON_HIPS, leftLeg: planted(0, 0.12) },
      { z: -0.05, legs: leg(92, 100) },
      { legs: leg(88, 100, { plane: 72, roll: 72 }) },
    ],
  },
  'adductor-rock': {
    view: [30, 20],
    mat: true,
    seconds: 1.5,
    keys: [
      { ...ALL_FOURS, leftLeg: kneeling(0), legs: planted(0, 0.835, { knee: [1, 0.5, 0] }) },
      { x: -0.22, y: 0.41, pitch: 76 },
    ],
  },
} satisfies Record<string, Motion>;
