import { range } from 'es-toolkit';
import { bike, CRANK, rower, skippingRope } from '../gear/cardio.ts';
import { block } from '../gear/furniture.ts';
import type { LegPose } from '../rig/leg.ts';
import { ankleAt, carry, grasp, palm, planted, plumb, reach, swing } from '../rig/limbs.ts';
import type { Motion } from '../rig/motion.ts';
import { cos, plus, sin, type Vector } from '../rig/vector.ts';
import { CLASPED, ELBOWS_BACK, ELBOWS_DOWN, HIGH_PLANK, ON_TOES, OVERHAND } from './postures.ts';

const FEET = planted(0, 0.16, { toeOut: 12 });
const LOADED = {
  x: -0.2,
  y: 0.6,
  pitch: 42,
  nod: -20,
  legs: FEET,
  arms: swing(-18, 0, 12),
  openHands: true,
};
const TAKE_OFF = {
  x: 0.04,
  y: 0.99,
  pitch: 5,
  nod: 0,
  legs: planted(0, 0.16, { toeOut: 12, heel: 38 }),
  arms: swing(76, 10, 25),
};

/** A point of a circle in the side view, going forward over the top. */
function round(centre: Vector, radius: number, angle: number): Vector {
  return plus(centre, [sin(angle), cos(angle), 0], radius);
}

function pedal(angle: number): LegPose {
  const [x, y] = round(CRANK, 0.16, angle);
  return planted(x - 0.135, 0.12, { y, heel: 18 - 12 * sin(angle), toeOut: 0 });
}

const HANDS_DOWN = palm([0.42, 0, 0.24], [-0.6, -1, 0.4]);
const CROUCH = {
  x: -0.09,
  y: 0.43,
  pitch: 72,
  bend: 16,
  nod: -20,
  legs: planted(0, 0.17, { heel: 22, toeOut: 18 }),
  arms: HANDS_DOWN,
};
const KICKING = {
  x: -0.07,
  y: 0.66,
  pitch: 102,
  bend: 0,
  legs: planted(-0.55, 0.12, { y: 0.16, heel: 70 }),
};
const KICKED_BACK = {
  x: -0.055,
  y: 0.425,
  pitch: 72.5,
  bend: 0,
  nod: -6,
  legs: planted(-1, 0.1, { heel: 72 }),
};
const UPRIGHT = {
  x: 0.02,
  y: 0.93,
  pitch: 0,
  bend: 0,
  nod: 0,
  legs: FEET,
  arms: swing(8, 40, 10),
  openHands: true,
};
const STOOPING = { x: -0.16, y: 0.55, pitch: 56, bend: 12, legs: FEET, arms: plumb(-8, 0, 62) };

const PLANK = { ...HIGH_PLANK, hold: {}, x: 0.945, y: 0.46, pitch: 75 };
const GUARD = carry([0.22, 0.1, -0.09], [0.2, -1, 0.1]);
const PUNCH = reach([1, 0.05, -0.14], [0, -1, 0.8]);
const ROWING_FEET = ankleAt([0.82, 0.26, 0.11], -45);

export const conditioning = {
  cycling: {
    view: [76, 8],
    gear: [bike],
    play: 'flow',
    seconds: 1,
    poster: 0.3,
    keys: range(0, 360, 15).map((angle) => ({
      x: 0,
      y: 1.04,
      pitch: 34,
      bend: 12,
      nod: -26,
      thumb: OVERHAND,
      arms: grasp([0.74, 1.06, 0.2], ELBOWS_DOWN),
      legs: pedal(angle),
      leftLeg: pedal(angle + 180),
    })),
  },
  'rowing-machine': {
    view: [84, 10],
    gear: [rower],
    seconds: 1.2,
    poster: 0.85,
    keys: [
      {
        x: 0.44,
        y: 0.44,
        pitch: 24,
        nod: -14,
        thumb: OVERHAND,
        legs: ROWING_FEET,
        arms: reach([1, -0.2, 0.03], ELBOWS_BACK),
      },
      { x: 0.12, pitch: 18 },
      { x: -0.012, pitch: -10, nod: 0, arms: reach([0.54, -0.24, 0.03], ELBOWS_BACK) },
      { pitch: -24, nod: 12, arms: reach([0.22, -0.15, 0.03], [-1, -0.5, 0.5]) },
    ],
  },
  skipping: {
    view: [40, 8],
    gear: [skippingRope([0.18, -0.45, 0])],
    play: 'flow',
    seconds: 0.75,
    poster: 0.12,
    keys: range(0, 360, 20).map((angle) => {
      const rise = -0.07 * cos(angle);
      return {
        y: 0.985 + rise,
        legs: planted(0, 0.08, { y: Math.max(0, rise * 1.2), heel: 24 }),
        arms: reach(round([0.18, -0.44, 0.18], 0.035, angle), ELBOWS_BACK),
      };
    }),
  },
  'jumping-jack': {
    view: [12, 6],
    seconds: 0.5,
    keys: [
      { y: 0.93, openHands: true, legs: planted(0, 0.09, { heel: 10 }), arms: swing(8, 90, 8, 80) },
      { y: 1.01, legs: planted(0, 0.25, { y: 0.06, heel: 26 }), arms: swing(88, 90, 12, 85) },
      { y: 0.87, legs: planted(0, 0.4, { heel: 10, toeOut: 20 }), arms: swing(160, 90, 24, 90) },
    ],
  },
  'step-jack': {
    view: [12, 6],
    seconds: 0.7,
    alternate: true,
    keys: [
      {
        y: 0.925,
        openHands: true,
        legs: planted(0, 0.1),
        leftLeg: planted(0, 0.1),
        arms: swing(8, 90, 8, 80),
      },
      { y: 0.91, legs: planted(0, 0.32, { y: 0.05, heel: 16 }), arms: swing(84, 90, 12, 85) },
      { y: 0.87, legs: planted(0, 0.52, { heel: 30 }), arms: swing(156, 90, 20, 90) },
    ],
  },
  'mountain-climber': {
    view: [74, 10],
    mat: true,
    play: 'flow',
    alternate: true,
    seconds: 0.5,
    keys: [
      { ...PLANK, x: 0.9, y: 0.58, pitch: 89, legs: planted(0.2, 0.09, { y: 0.09, heel: 78 }) },
      {
        x: 0.91,
        y: 0.54,
        pitch: 84,
        legs: planted(0.62, 0.09, { y: 0.08, heel: 95 }),
        leftLeg: ON_TOES,
      },
      {},
    ],
  },
  'plank-jack': {
    view: [128, 26],
    mat: true,
    seconds: 0.42,
    keys: [
      PLANK,
      { y: 0.5, pitch: 80, x: 0.93, legs: planted(0, 0.24, { y: 0.07, heel: 72 }) },
      { y: 0.46, pitch: 75, legs: planted(0.04, 0.4, { heel: 72 }) },
    ],
  },
  'squat-thrust': {
    view: [72, 10],
    seconds: 1.5,
    poster: 0.72,
    keys: [UPRIGHT, STOOPING, CROUCH, KICKING, KICKED_BACK],
  },
  burpee: {
    view: [70, 10],
    play: 'flow',
    seconds: 3.6,
    keys: [
      { ...UPRIGHT, y: 0.88, x: -0.03, pitch: 10 },
      STOOPING,
      CROUCH,
      KICKING,
      KICKED_BACK,
      { x: -0.008, y: 0.2, pitch: 88 },
      KICKED_BACK,
      KICKING,
      CROUCH,
      STOOPING,
      { ...TAKE_OFF, bend: 0 },
      { y: 1.18, legs: planted(0, 0.14, { y: 0.19, heel: 42 }), arms: swing(168, 20, 8) },
    ],
  },
  'skater-hop': {
    view: [14, 8],
    play: 'flow',
    alternate: true,
    seconds: 0.9,
    poster: 0.67,
    keys: [
      {
        x: -0.05,
        y: 1,
        pitch: 18,
        nod: -12,
        legs: planted(-0.05, 0.3, { y: 0.13, heel: 25 }),
        leftLeg: planted(-0.05, 0.3, { y: 0.13, heel: 25 }),
        arms: swing(20, 40, 40),
        leftArm: swing(20, 40, 40),
      },
      {
        z: 0.36,
        x: -0.1,
        y: 0.86,
        pitch: 28,
        legs: planted(0, 0.52),
        leftLeg: planted(-0.3, -0.22, { y: 0.18, heel: 45 }),
        arms: swing(-20, -30, 30),
        leftArm: swing(40, -10, 50),
      },
      {
        z: 0.46,
        x: -0.16,
        y: 0.74,
        pitch: 42,
        twist: 14,
        leftLeg: planted(-0.55, -0.72, { y: 0.06, heel: 55 }),
        arms: swing(-45, -40, 20),
        leftArm: swing(55, -30, 50),
      },
      {
        z: 0.34,
        x: -0.1,
        y: 0.85,
        pitch: 30,
        twist: 5,
        leftLeg: planted(-0.25, -0.1, { y: 0.18, heel: 40 }),
        arms: swing(-15, -30, 30),
        leftArm: swing(35, 0, 45),
      },
    ],
  },
  'shadow-boxing': {
    view: [58, 8],
    play: 'steps',
    seconds: 1.5,
    keys: [
      {
        x: 0,
        y: 0.885,
        pitch: 6,
        turn: 20,
        nod: 6,
        arms: GUARD,
        leftArm: GUARD,
        legs: planted(-0.26, 0.16, { heel: 18, toeOut: 30 }),
        leftLeg: planted(0.2, 0.12, { toeOut: -10 }),
      },
      { twist: 14, leftArm: PUNCH },
      { twist: 0, leftArm: GUARD },
      {
        x: 0.04,
        turn: -6,
        twist: -20,
        arms: PUNCH,
        legs: planted(-0.26, 0.16, { heel: 40, toeOut: 4 }),
      },
    ],
  },
  'jump-squat': {
    view: [56, 8],
    seconds: 1.6,
    poster: 0.5,
    play: 'flow',
    keys: [
      { ...LOADED, y: 0.54 },
      { x: -0.12, y: 0.72, pitch: 30, arms: swing(20, 0, 20) },
      TAKE_OFF,
      {
        y: 1.22,
        pitch: 0,
        legs: planted(0, 0.16, { y: 0.23, heel: 42 }),
        arms: swing(155, 10, 15),
      },
      { ...TAKE_OFF, arms: swing(90, 10, 25) },
      { ...LOADED, x: -0.14, y: 0.7, pitch: 30, arms: swing(30, 0, 25) },
      { ...LOADED, y: 0.56, arms: swing(-15, 0, 15) },
    ],
  },
  'tuck-jump': {
    view: [62, 8],
    play: 'flow',
    seconds: 1.6,
    poster: 0.4,
    keys: [
      { ...LOADED, y: 0.7, x: -0.15, pitch: 32 },
      TAKE_OFF,
      {
        x: -0.04,
        y: 1.3,
        pitch: 8,
        legs: planted(0.08, 0.13, { y: 0.82, heel: 30 }),
        arms: swing(55, 15, 50),
      },
      { ...TAKE_OFF, arms: swing(40, 10, 40) },
      { ...LOADED, y: 0.72, x: -0.14, pitch: 28, arms: swing(20, 0, 30) },
      { y: 0.78, arms: swing(-10, 0, 20) },
    ],
  },
  'box-jump': {
    view: [76, 8],
    gear: [block(0.48, 0.98, 0.45)],
    play: 'flow',
    seconds: 3.4,
    poster: 0.36,
    keys: [
      UPRIGHT,
      LOADED,
      { ...TAKE_OFF, x: 0.16, y: 0.98, pitch: 14 },
      {
        x: 0.36,
        y: 1.3,
        pitch: 24,
        legs: planted(0.42, 0.16, { y: 0.66, heel: 15 }),
        arms: swing(90, 10, 40),
      },
      {
        x: 0.47,
        y: 1.1,
        pitch: 36,
        nod: -16,
        legs: planted(0.66, 0.16, { y: 0.45 }),
        arms: swing(85, 5, 30),
      },
      { x: 0.58, y: 1.28, pitch: 16, arms: swing(40, 10, 20) },
      { x: 0.67, y: 1.378, pitch: 0, nod: 0, arms: UPRIGHT.arms },
      { x: 0.56, y: 1.3, pitch: 14, leftLeg: planted(0.22, 0.16, { y: 0.44, heel: 25 }) },
      { x: 0.3, y: 0.96, pitch: 20, leftLeg: planted(0, 0.16, { heel: 30, toeOut: 12 }) },
      {
        x: 0.1,
        y: 0.92,
        pitch: 8,
        leftLeg: FEET,
        legs: planted(0.26, 0.16, { y: 0.47, heel: 12 }),
      },
      { ...UPRIGHT, leftLeg: FEET },
    ],
  },
  'jump-lunge': {
    view: [68, 8],
    play: 'flow',
    alternate: true,
    seconds: 1,
    poster: 0.5,
    keys: [
      {
        x: 0,
        y: 1.1,
        pitch: 5,
        arms: CLASPED,
        legs: planted(-0.05, 0.11, { y: 0.16, heel: 35 }),
        leftLeg: planted(-0.05, 0.11, { y: 0.16, heel: 35 }),
      },
      { y: 0.82, legs: planted(0.36, 0.11), leftLeg: planted(-0.54, 0.11, { heel: 48 }) },
      { y: 0.54, pitch: 10, leftLeg: planted(-0.54, 0.11, { heel: 72 }) },
      { y: 0.6 },
      {
        y: 0.87,
        pitch: 6,
        legs: planted(0.36, 0.11, { heel: 22 }),
        leftLeg: planted(-0.54, 0.11, { heel: 55 }),
      },
    ],
  },
  'pogo-hop': {
    view: [80, 8],
    play: 'steps',
    seconds: 0.55,
    keys: [
      { y: 0.92, arms: swing(-8, 0, 88), legs: planted(0, 0.1, { heel: 8 }) },
      { y: 1.1, x: 0.05, arms: swing(10, 0, 92), legs: planted(0, 0.1, { y: 0.1, heel: 36 }) },
    ],
  },
} satisfies Record<string, Motion>;
