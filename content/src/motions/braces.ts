import type { Form } from '../form/measures.ts';
import { cable } from '../gear/cables.ts';
import { parallelBars } from '../gear/furniture.ts';
import { abWheel } from '../gear/weights.ts';
import type { ArmPose } from '../rig/arm.ts';
import type { LegPose } from '../rig/leg.ts';
import { ankleAt, carry, grasp, leg, palm, planted, reach, swing } from '../rig/limbs.ts';
import type { Motion } from '../rig/motion.ts';
import { UP } from '../rig/vector.ts';
import {
  ALL_FOURS,
  ELBOWS_BACK,
  ELBOWS_DOWN,
  HIGH_PLANK,
  kneeling,
  ON_HIPS,
  OVERHAND,
  PRONE,
  SUPINE,
} from './postures.ts';

const STRAIGHT: Form = { end: { bodyLine: [0, 6] } };
const ARMS_UP = swing(90, 0, 4);
const TABLE_TOP = leg(90, 90);

function onForearms(elbowX: number): ArmPose {
  return grasp([elbowX + 0.32, 0.04, 0.11], [1, -0.8, 0.15]);
}

function legOut(angle: number): LegPose {
  return leg(angle, 2, { plane: 90, toes: 0 });
}

/** On the left forearm. */
const SIDE_PLANK = {
  x: 0,
  y: 0.385,
  roll: -72.5,
  sideBend: 0,
  arms: ON_HIPS,
  leftArm: grasp([0.32, 0.04, 0.51], [-1, 0, 1]),
  legs: legOut(-4),
  leftLeg: legOut(-1),
};

export const braces = {
  plank: {
    view: [72, 10],
    mat: true,
    play: 'hold',
    form: STRAIGHT,
    keys: [
      {
        ...HIGH_PLANK,
        y: 0.3,
        pitch: 82,
        arms: onForearms(1.46),
        hold: { knee: 32, sag: 0.03, chestY: 0.35 },
      },
      { hold: { knee: 2, sag: 0, chestY: 0.355 } },
    ],
  },
  'knee-plank': {
    view: [72, 10],
    mat: true,
    play: 'hold',
    form: { end: { hip: [0, 6] } },
    keys: [
      {
        y: 0.15,
        pitch: 64,
        legs: leg(-16, 12, { toes: 60 }),
        arms: onForearms(0.87),
        hold: { kneeX: 0, kneeY: 0.055 },
      },
      { pitch: 71, legs: leg(0, 21, { toes: 60 }) },
    ],
  },
  'high-plank': {
    view: [68, 10],
    mat: true,
    play: 'hold',
    form: STRAIGHT,
    keys: [{ ...HIGH_PLANK, hold: { knee: 58, sag: -0.06, elbow: 6 } }, { hold: HIGH_PLANK.hold }],
  },
  'side-plank': {
    view: [10, 12],
    mat: true,
    play: 'hold',
    form: STRAIGHT,
    keys: [
      { ...SIDE_PLANK, y: 0.21, roll: -68, sideBend: 24, legs: legOut(8), leftLeg: legOut(-16) },
      SIDE_PLANK,
    ],
  },
  'side-plank-leg-lift': {
    view: [10, 12],
    mat: true,
    keys: [{ ...SIDE_PLANK, arms: swing(100, 90, 4), openHands: true }, { legs: legOut(36) }],
  },
  'shoulder-tap': {
    view: [36, 12],
    mat: true,
    alternate: true,
    seconds: 0.7,
    form: STRAIGHT,
    keys: [
      {
        ...HIGH_PLANK,
        legs: planted(0, 0.17, { heel: 72 }),
        leftArm: HIGH_PLANK.arms,
        openHands: true,
      },
      { hold: {}, arms: carry([0.12, -0.02, -0.28], [1, -1, 0.3]) },
    ],
  },
  'bear-hold': {
    view: [76, 10],
    mat: true,
    play: 'hold',
    seconds: 0.8,
    form: { end: { leftKneeY: [0.09, 0.17] } },
    keys: [
      { ...ALL_FOURS, legs: planted(-0.55, 0.1, { heel: 76, toeOut: 0 }) },
      { y: 0.56, pitch: 87 },
    ],
  },
  'dead-bug': {
    view: [72, 22],
    mat: true,
    alternate: true,
    keys: [
      {
        ...SUPINE,
        openHands: true,
        arms: ARMS_UP,
        leftArm: ARMS_UP,
        legs: TABLE_TOP,
        leftLeg: TABLE_TOP,
      },
      { leftArm: swing(172, 0, 4), legs: leg(10, 4) },
    ],
  },
  'bird-dog': {
    view: [80, 12],
    mat: true,
    alternate: true,
    keys: [
      { ...ALL_FOURS, openHands: true, leftLeg: kneeling(0) },
      { leftArm: reach([0.42, -0.36, 0], ELBOWS_DOWN), legs: ankleAt([-0.7, 0.25, 0.1], 125) },
      { leftArm: reach([1, 0.04, 0], [1, 0, 0.5]), legs: ankleAt([-0.858, 0.5, 0.1], 100) },
    ],
  },
  'hollow-hold': {
    view: [78, 16],
    mat: true,
    play: 'hold',
    keys: [
      { ...SUPINE, openHands: true, arms: swing(176, 0, 4), legs: leg(-1, 2, { toes: 40 }) },
      { bend: 26, nod: 14, arms: swing(166, 0, 4), legs: leg(20, 2, { toes: 45 }) },
    ],
  },
  superman: {
    view: [96, 22],
    mat: true,
    keys: [
      {
        ...PRONE,
        openHands: true,
        thumb: OVERHAND,
        arms: swing(170, 8, 4),
        legs: leg(1, 2, { toes: 60 }),
      },
      { bend: -20, nod: 0, arms: swing(176, 8, 4), legs: leg(-16, 2, { toes: 60 }) },
    ],
  },
  'reverse-plank': {
    view: [80, 12],
    mat: true,
    play: 'hold',
    form: STRAIGHT,
    keys: [
      {
        x: 0,
        y: 0.15,
        pitch: -40,
        nod: 14,
        legs: ankleAt([0.85, 0.08, 0.09], -50),
        arms: palm([-0.42, 0, 0.23], [-1, 0.5, 0.2]),
        hold: { knee: 3, elbow: 6, sag: -0.58 },
      },
      { nod: 8, legs: ankleAt([0.85, 0.08, 0.09], -18), hold: { knee: 3, elbow: 6, sag: 0 } },
    ],
  },
  'ab-wheel-rollout': {
    view: [76, 10],
    mat: true,
    gear: [abWheel],
    seconds: 1.7,
    poster: 0.75,
    keys: [
      {
        y: 0.48,
        pitch: 56,
        bend: 12,
        thumb: OVERHAND,
        legs: leg(48, 84, { toes: 70 }),
        arms: grasp([0.56, 0.1, 0.11], ELBOWS_DOWN),
        hold: { kneeX: 0, kneeY: 0.055, elbow: 8 },
      },
      { bend: 8, legs: leg(32, 54, { toes: 70 }), arms: grasp([1.1, 0.1, 0.11], [0.5, -1, 0.5]) },
      { bend: 4, legs: leg(14, 32, { toes: 70 }), arms: grasp([1.45, 0.1, 0.11], [1, -0.3, 0.5]) },
    ],
  },
  'pallof-press': {
    view: [44, 12],
    gear: [cable([0.25, 1.25, -1], 'handle')],
    keys: [
      {
        x: -0.03,
        y: 0.9,
        pitch: 5,
        legs: planted(0, 0.2),
        thumb: UP,
        arms: reach([0.2, -0.15, -0.16], [-0.4, -1, 0.6]),
      },
      { arms: reach([1, -0.1, -0.16], [0, -1, 0.6]) },
    ],
  },
  'l-sit': {
    view: [62, 10],
    gear: [parallelBars],
    play: 'hold',
    form: { end: { hip: [80, 100], elbow: [0, 10] } },
    keys: [
      {
        y: 0.5,
        shrug: -0.02,
        arms: grasp([0, 0.34, 0.26], ELBOWS_BACK),
        legs: leg(105, 120, { toes: 30 }),
        hold: { elbow: 5, chestX: -0.01 },
      },
      { pitch: 6, legs: leg(96, 2, { toes: 45 }), hold: { elbow: 5, chestX: -0.05 } },
    ],
  },
} satisfies Record<string, Motion>;
