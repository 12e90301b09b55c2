import type { Form } from '../form/measures.ts';
import { BENCH_HEIGHT, benchAcross, parallelBars, wall } from '../gear/furniture.ts';
import type { Gear } from '../gear/gear.ts';
import { kneePad, weights } from '../gear/machines.ts';
import type { LegPose } from '../rig/leg.ts';
import { grasp, leg, palm, planted } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import { UP, type Vector } from '../rig/vector.ts';
import { HIGH_PLANK } from './postures.ts';

const RIGID: Form = { always: { bodyLine: [0, 4] } };
const HALF_OUT: Vector = [-0.9, -0.5, 0.55];

function pushUp(top: Key, elbow: number, gear: Gear[] = []): Motion {
  return {
    view: [56, 14],
    gear,
    poster: 0.5,
    form: RIGID,
    ...(gear.length === 0 && { mat: true }),
    keys: [
      { ...HIGH_PLANK, spread: 0.02, ...top },
      { spread: -0.015, hold: { knee: 2, sag: 0, elbow } },
    ],
  };
}

function dipKeys(legs: LegPose): Key[] {
  return [
    {
      y: 1.35,
      pitch: 6,
      arms: grasp([0, 1.2, 0.27], [-1, 0, 0.15]),
      legs,
      hold: { elbow: 6, chestX: 0.03 },
    },
    { pitch: 28, nod: -12, hold: { elbow: 104, chestX: 0.2 } },
  ];
}

export const pushUps = {
  'push-up': {
    ...pushUp({ arms: palm([1.36, 0, 0.31], HALF_OUT) }, 122),
    form: { ...RIGID, end: { chestY: [0.14, 0.25] } },
  },
  'wide-push-up': {
    ...pushUp({ arms: palm([1.4, 0, 0.46], [-0.8, -0.2, 1]) }, 106),
    view: [30, 16],
  },
  'diamond-push-up': {
    ...pushUp({ arms: palm([1.33, 0, 0.075], [-0.6, -1, 0.5], [1, 0, -0.5]) }, 118),
    view: [32, 14],
  },
  'incline-push-up': pushUp(
    {
      x: 0.7,
      y: 0.7,
      pitch: 50,
      legs: planted(0, 0.09, { heel: 50 }),
      arms: palm([1.29, BENCH_HEIGHT, 0.3], HALF_OUT),
    },
    118,
    [benchAcross(1.36)],
  ),
  'decline-push-up': pushUp(
    {
      y: 0.6,
      pitch: 90,
      legs: planted(0, 0.09, { y: BENCH_HEIGHT, heel: 80 }),
      nod: -18,
      arms: palm([1.38, 0, 0.31], HALF_OUT),
    },
    112,
    [benchAcross(0.12)],
  ),
  'wall-push-up': {
    ...pushUp(
      {
        x: 0.2,
        y: 0.9,
        pitch: 14,
        legs: planted(0, 0.1, { heel: 10 }),
        arms: palm([0.87, 1.22, 0.28], [-0.5, -1, 0.6], UP),
      },
      104,
      [wall(0.9)],
    ),
    view: [104, 8],
  },
  'knee-push-up': {
    view: [62, 14],
    mat: true,
    poster: 0.4,
    form: { always: { hip: [0, 6] } },
    keys: [
      {
        y: 0.3,
        pitch: 55,
        nod: -6,
        legs: leg(0, 62, { toes: 40 }),
        arms: palm([0.77, 0, 0.29], HALF_OUT),
        hold: { kneeX: 0, kneeY: 0.055 },
      },
      { pitch: 80, legs: leg(0, 40, { toes: 40 }) },
    ],
  },
  'pike-push-up': {
    view: [78, 10],
    mat: true,
    poster: 0.6,
    keys: [
      {
        x: 0.5,
        y: 0.9,
        pitch: 138,
        legs: planted(0, 0.1, { heel: 48 }),
        arms: palm([1.16, 0, 0.27], [0.6, -1, 0.5]),
        hold: { knee: 4, elbow: 8, chestX: 0.88 },
      },
      { legs: planted(0, 0.1, { heel: 66 }), nod: -10, hold: { knee: 4, elbow: 108, chestX: 1.1 } },
    ],
  },
  'handstand-push-up': {
    view: [118, 8],
    gear: [wall(0.28, 2.2)],
    seconds: 1.5,
    poster: 0.6,
    keys: [
      {
        y: 1.1,
        pitch: 188,
        legs: leg(0, 3, { toes: 35 }),
        arms: palm([0, 0, 0.3], [1, -0.3, 0.6]),
        x: 0.1,
        hold: { elbow: 6, chestX: 0.03 },
      },
      { pitch: 184, hold: { elbow: 100, chestX: 0.12 } },
    ],
  },
  dip: {
    view: [58, 8],
    gear: [parallelBars],
    keys: dipKeys(leg(16, 62, { toes: 30 })),
    form: { end: { elbowOverShoulder: [-0.1, 0.03] } },
  },
  'assisted-dip': {
    view: [62, 8],
    gear: [parallelBars, kneePad, weights(0.55, 0, 'knee')],
    keys: dipKeys(leg(14, 96, { toes: 50 })),
  },
  'bench-dip': {
    view: [66, 10],
    gear: [benchAcross(-0.15)],
    keys: [
      {
        y: 0.55,
        pitch: -6,
        arms: palm([-0.08, BENCH_HEIGHT, 0.23], [-1, 0, 0.1]),
        legs: planted(0.72, 0.12),
        hold: { elbow: 8, chestX: 0.07 },
      },
      { pitch: 2, hold: { elbow: 96, chestX: 0.15 } },
    ],
  },
} satisfies Record<string, Motion>;
