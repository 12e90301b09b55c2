import { doorPosts, wall } from '../gear/furniture.ts';
import type { Gear } from '../gear/gear.ts';
import { ankleAt, carry, grasp, leg, palm, planted, reach, swing } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import { UP, type Vector } from '../rig/vector.ts';
import { HALF_KNEELING } from './mobility.ts';
import {
  ALL_FOURS,
  ELBOWS_BACK,
  ELBOWS_DOWN,
  ELBOWS_OUT,
  HIGH_PLANK,
  LEGS_LONG,
  ON_HIPS,
  OVERHAND,
  PRONE,
  STAGGERED,
  SUPINE,
} from './postures.ts';

function standing(view: Motion['view'], keys: Key[], gear: Gear[] = []): Motion {
  return { view, keys, gear, play: 'hold', seconds: 1.5 };
}

function onMat(view: Motion['view'], keys: Key[]): Motion {
  return { ...standing(view, keys), mat: true };
}

const SITTING = { x: 0, y: 0.1, legs: LEGS_LONG, openHands: true, thumb: OVERHAND };
const LYING_LONG = { ...SUPINE, leftLeg: LEGS_LONG };

/** Both hands at one place, a little to each side of it. */
function holding([x, y, z]: Vector): Key {
  return {
    arms: grasp([x, y, z + 0.06], ELBOWS_OUT),
    leftArm: grasp([x, y, 0.06 - z], ELBOWS_OUT),
  };
}

export const stretches = {
  'hip-flexor-stretch': onMat(
    [-62, 8],
    [
      { ...HALF_KNEELING, legs: planted(0.52, 0.12), arms: ON_HIPS },
      { x: 0.16, y: 0.452, pitch: -6, bend: 4 },
    ],
  ),
  'childs-pose': onMat(
    [92, 18],
    [
      { ...ALL_FOURS, pitch: 82, arms: palm([0.68, 0, 0.2], [0, -0.3, 1]) },
      { x: -0.18, y: 0.45, pitch: 88, bend: 10 },
      {
        x: -0.33,
        y: 0.32,
        pitch: 88,
        bend: 24,
        nod: -10,
        arms: palm([0.68, 0, 0.2], [-0.2, 0, 1]),
      },
    ],
  ),
  'downward-dog': onMat(
    [86, 8],
    [
      { ...HIGH_PLANK, hold: { knee: 3, elbow: 5, sag: -0.05 } },
      {
        nod: 0,
        shrug: 0.03,
        x: 0.55,
        y: 0.78,
        pitch: 130,
        legs: planted(0, 0.09, { heel: 20 }),
        hold: { knee: 3, elbow: 5, chestX: 0.99 },
      },
    ],
  ),
  cobra: onMat(
    [68, 12],
    [
      { ...PRONE, arms: palm([0.44, 0, 0.25], [-1, -0.7, 0.15]) },
      { pitch: 72, bend: -44, nod: -8 },
    ],
  ),
  'standing-forward-fold': standing(
    [88, 8],
    [
      { openHands: true, arms: reach([0.05, -1, 0.02], ELBOWS_OUT) },
      { x: -0.12, y: 0.918, pitch: 62, bend: 10, arms: reach([-0.18, -0.54, -0.02], ELBOWS_OUT) },
      { x: -0.11, pitch: 118, bend: 38, nod: 10, arms: reach([-0.2, -0.4, -0.03], ELBOWS_OUT) },
    ],
  ),
  'seated-forward-fold': onMat(
    [84, 12],
    [
      { ...SITTING, arms: grasp([0.36, 0.2, 0.14], ELBOWS_OUT) },
      { pitch: 34, bend: 30, arms: grasp([0.84, 0.24, 0.13], ELBOWS_OUT) },
    ],
  ),
  'straddle-stretch': onMat(
    [26, 22],
    [
      {
        ...SITTING,
        legs: ankleAt([0.6, 0.075, 0.7], -70, { toeOut: 45 }),
        arms: grasp([0.3, 0.1, 0.12], ELBOWS_OUT),
      },
      { pitch: 40, bend: 18, nod: -10, arms: palm([0.7, 0, 0.15], ELBOWS_OUT) },
    ],
  ),
  'butterfly-stretch': onMat(
    [22, 18],
    [
      {
        ...SITTING,
        openHands: false,
        pitch: 8,
        legs: ankleAt([0.3, 0.075, 0.06], 0, { knee: [0, 1, 0.8] }),
        arms: grasp([0.36, 0.12, 0.08], ELBOWS_OUT),
      },
      { pitch: 24, bend: 8, legs: ankleAt([0.3, 0.075, 0.06], 0, { knee: [0, 0.22, 1] }) },
    ],
  ),
  'quad-stretch': standing(
    [80, 8],
    [
      {
        z: -0.04,
        leftLeg: planted(0, 0.09),
        leftArm: swing(70, 60, 10),
        legs: leg(14, 95, { toes: 40 }),
        arms: reach([-0.1, -1, 0.02], ELBOWS_BACK),
      },
      { pitch: 5, legs: leg(-6, 148, { toes: 55 }), arms: grasp([-0.25, 0.9, 0.12], ELBOWS_BACK) },
    ],
  ),
  'calf-stretch': standing(
    [100, 8],
    [
      {
        x: -0.1,
        y: 0.865,
        pitch: 10,
        legs: planted(-0.43, 0.11, { toeOut: 0 }),
        leftLeg: planted(0.2, 0.11),
        arms: palm([0.53, 1.3, 0.2], ELBOWS_DOWN, UP),
      },
      { x: 0.01, y: 0.812, pitch: 22, nod: -8 },
    ],
    [wall(0.56)],
  ),
  'figure-four-stretch': onMat(
    [48, 28],
    [
      {
        ...SUPINE,
        leftLeg: planted(0.48, 0.1),
        legs: ankleAt([0.19, 0.5, -0.12], -60, { toeOut: -30, knee: [0.3, 0.2, 1] }),
      },
      {
        leftLeg: leg(108, 95),
        legs: ankleAt([-0.19, 0.44, -0.14], -100, { toeOut: -10, knee: [0.3, 0.3, 1] }),
        ...holding([-0.02, 0.37, -0.09]),
      },
    ],
  ),
  'pigeon-stretch': onMat(
    [64, 18],
    [
      {
        x: 0,
        y: 0.22,
        pitch: 52,
        bend: -14,
        legs: ankleAt([0.24, 0.07, -0.16], 0, { toeOut: -50, knee: [0.8, -0.22, 0.7] }),
        leftLeg: ankleAt([-0.83, 0.06, 0.09], 155),
        arms: palm([0.42, 0, 0.28], [-0.3, -1, 0.5]),
      },
      { y: 0.19, pitch: 68, bend: 8, arms: palm([0.74, 0, 0.18], [0.6, -1, 0.4]) },
    ],
  ),
  'knee-to-chest-stretch': onMat(
    [74, 20],
    [
      { ...LYING_LONG, legs: leg(92, 110), ...holding([0, 0.45, 0.09]) },
      { legs: leg(134, 132), ...holding([-0.2, 0.48, 0.09]) },
    ],
  ),
  'lying-hamstring-stretch': onMat(
    [72, 16],
    [
      { ...LYING_LONG, legs: leg(88, 80), ...holding([0.02, 0.38, 0.09]) },
      { legs: leg(98, 5, { toes: -8 }), ...holding([-0.02, 0.42, 0.09]) },
    ],
  ),
  'half-split-stretch': onMat(
    [82, 10],
    [
      { ...HALF_KNEELING, legs: ankleAt([0.66, 0.078, 0.11], 0), arms: ON_HIPS },
      {
        x: -0.1,
        y: 0.472,
        pitch: 58,
        bend: 12,
        legs: ankleAt([0.66, 0.08, 0.11], -58),
        openHands: true,
        arms: reach([0.08, -0.56, 0.02], ELBOWS_BACK),
      },
    ],
  ),
  'lying-twist': onMat(
    [20, 42],
    [
      { ...LYING_LONG, openHands: true, arms: swing(86, 96, 4), legs: leg(85, 100) },
      { y: 0.155, pitch: -95, turn: -68, twist: 68, legs: leg(82, 95, { plane: -34, roll: -30 }) },
    ],
  ),
  'side-stretch': standing(
    [8, 6],
    [
      {
        y: 0.925,
        legs: planted(0, 0.17),
        openHands: true,
        leftArm: ON_HIPS,
        arms: swing(160, 90, 14, 90),
      },
      { z: 0.05, roll: -4, y: 0.92, sideBend: -32, arms: swing(172, 90, 32, 90) },
    ],
  ),
  'cross-body-shoulder-stretch': standing(
    [26, 10],
    [
      { openHands: true, arms: swing(86, 0, 6), leftArm: carry([0.25, -0.25, -0.15], ELBOWS_DOWN) },
      {
        spread: 0.03,
        arms: swing(88, -66, 6, -66),
        leftArm: carry([0.2, 0.03, -0.12], [0.4, -1, 0]),
      },
    ],
  ),
  'triceps-stretch': standing(
    [140, 8],
    [
      {
        openHands: true,
        arms: swing(160, 0, 40),
        leftArm: carry([0.16, 0.42, -0.05], [0.3, 0, 1]),
      },
      {
        nod: 10,
        arms: carry([-0.15, 0.03, -0.13], [0.1, 1, -0.05]),
        leftArm: carry([-0.02, 0.35, -0.27], [0.2, 0.5, 1]),
      },
    ],
  ),
  'chest-opener': standing(
    [66, 8],
    [
      { arms: carry([-0.17, -0.53, -0.16], [-0.5, 0, 1]) },
      { bend: -12, nod: -6, spread: -0.035, arms: carry([-0.38, -1, -0.16], [-0.5, 0, 1]) },
    ],
  ),
  'doorway-chest-stretch': standing(
    [28, 8],
    [
      {
        ...STAGGERED,
        x: -0.04,
        pitch: 2,
        openHands: true,
        arms: grasp([-0.02, 1.68, 0.5], [0, -1, 0.8]),
      },
      { x: 0.04, y: 0.875, pitch: 9, spread: -0.03 },
    ],
    [doorPosts],
  ),
  'neck-stretch': standing(
    [168, 6],
    [
      { openHands: true, leftArm: carry([0, 0.35, -0.17], [0.1, 0, 1]) },
      {
        headTilt: -32,
        shrug: -0.015,
        leftArm: carry([0, 0.34, -0.09], [0.1, 0, 1]),
        arms: swing(18, 100, 3),
      },
    ],
  ),
} satisfies Record<string, Motion>;
