import { bandFrom, bandUnderFeet, cable } from '../gear/cables.ts';
import {
  bench,
  BENCH_HEIGHT,
  chestRest,
  doorPosts,
  fixedBar,
  pad,
  seat,
} from '../gear/furniture.ts';
import { levers, weights } from '../gear/machines.ts';
import {
  barbell,
  dumbbell,
  dumbbells,
  floorBarbell,
  kettlebell,
  landmine,
} from '../gear/weights.ts';
import { ankleAt, grasp, palm, planted, reach } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import type { Vector } from '../rig/vector.ts';
import {
  BENT_OVER,
  ELBOWS_DOWN,
  ELBOWS_OUT,
  ON_HIPS,
  OVERHAND,
  SEATED,
  STAGGERED,
} from './postures.ts';

function rowKeys(body: Key, from: Vector, to: Vector, pole: Vector = [-1, -0.4, 0.3]): Key[] {
  return [
    { ...body, spread: 0.03, arms: reach(from, pole) },
    { spread: -0.025, arms: reach(to, pole) },
  ];
}

function facePullKeys(): Key[] {
  return [
    {
      ...STAGGERED,
      pitch: -3,
      spread: 0.03,
      thumb: [-0.3, 0.3, -1],
      arms: reach([1, 0.16, -0.11], [0, -0.2, 1]),
    },
    { spread: -0.03, thumb: [-1, 0, -0.3], arms: reach([0.08, 0.24, 0.15], [-0.3, -0.3, 1]) },
  ];
}

const AT_LOW_PULLEY = { x: 0, y: 0.43, legs: ankleAt([0.78, 0.3, 0.14], -65) };
const lowRowStation = [
  bench(-0.3, 0.4, 0, 0.335),
  () => pad([0.84, 0.16, 0], [0.97, 0.44, 0], 0.46),
];

/** Straight from the heels to the head, hanging back from the hands. */
function bodyRowKeys(body: Key, elbow: number): Key[] {
  return [
    { ...body, spread: 0.03, hold: { knee: 2, sag: 0, elbow: 6 } },
    { spread: -0.025, hold: { knee: 2, sag: 0, elbow } },
  ];
}

export const rows = {
  'barbell-row': {
    view: [126, 14],
    gear: [barbell],
    keys: rowKeys({ ...BENT_OVER, thumb: OVERHAND }, [-0.03, -1, 0.1], [-0.13, -0.235, 0.1]),
    form: { end: { barGap: [-0.01, 0.04] } },
  },
  'dead-stop-row': {
    view: [52, 16],
    gear: [floorBarbell],
    seconds: 1,
    form: { start: { gripY: [0.21, 0.245] } },
    keys: rowKeys(
      { ...BENT_OVER, pitch: 84, thumb: OVERHAND, hold: { knee: 44, chestX: 0.24 } },
      [-0.06, -1, 0.15],
      [-0.12, -0.19, 0.15],
      [-1, -0.3, 0.6],
    ),
  },
  't-bar-row': {
    view: [72, 12],
    gear: [landmine([-1.45, 0.06, 0], 0.16)],
    keys: rowKeys(
      {
        ...BENT_OVER,
        pitch: 56,
        legs: planted(0, 0.24, { toeOut: 14 }),
        hold: { knee: 42, chestX: 0.17 },
      },
      [0.02, -1, -0.14],
      [-0.05, -0.35, -0.14],
      [-1, -0.3, 0.6],
    ),
  },
  'bent-over-dumbbell-row': {
    view: [108, 14],
    gear: [dumbbells],
    keys: rowKeys(BENT_OVER, [0, -1, 0.03], [-0.17, -0.22, 0.06]),
  },
  'chest-supported-row': {
    view: [104, 14],
    gear: [dumbbells, chestRest],
    keys: rowKeys(
      { x: 0, y: 0.76, pitch: 54, legs: planted(-0.58, 0.18, { heel: 42 }) },
      [0, -1, 0.05],
      [-0.16, -0.25, 0.08],
    ),
  },
  'one-arm-dumbbell-row': {
    view: [84, 14],
    gear: [dumbbell, bench(-0.55, 0.72, -0.13)],
    keys: rowKeys(
      {
        x: 0,
        y: 0.895,
        pitch: 77,
        legs: planted(-0.05, 0.28),
        leftLeg: ankleAt([-0.41, 0.49, 0.1], 155),
        leftArm: palm([0.54, BENCH_HEIGHT, 0.16], ELBOWS_DOWN),
      },
      [0.02, -1, 0.03],
      [-0.22, -0.18, 0.05],
    ),
  },
  'kettlebell-row': {
    view: [80, 12],
    gear: [kettlebell],
    keys: rowKeys(
      {
        x: -0.1,
        y: 0.78,
        pitch: 56,
        legs: planted(-0.52, 0.15, { heel: 14 }),
        leftLeg: planted(0.24, 0.13),
        leftArm: grasp([0.22, 0.62, 0.13], ELBOWS_OUT),
      },
      [0, -1, 0.03],
      [-0.17, -0.25, 0.07],
    ),
  },
  'seated-cable-row': {
    view: [108, 12],
    gear: [...lowRowStation, cable([1.15, 0.55, 0], 'bar')],
    keys: rowKeys(AT_LOW_PULLEY, [1, -0.2, -0.11], [0.2, -0.27, -0.11], [-1, -0.6, 0.55]),
  },
  'one-arm-cable-row': {
    view: [98, 8],
    gear: [cable([1.25, 1.1, 0.15], 'handle')],
    keys: rowKeys(
      { ...STAGGERED, leftArm: ON_HIPS },
      [1, -0.16, -0.02],
      [0.12, -0.28, 0.03],
      [-1, -0.8, 0.2],
    ),
  },
  'machine-row': {
    view: [118, 10],
    gear: [seat, chestRest, levers([0, -1, 0], 0.72), weights(1, 0, 'grip')],
    keys: rowKeys({ ...SEATED, pitch: 8 }, [1, -0.12, 0.06], [0.17, -0.18, 0.06], [-1, -0.7, 0.4]),
  },
  'band-row': {
    view: [100, 14],
    mat: true,
    gear: [bandUnderFeet],
    keys: rowKeys(
      { x: 0, y: 0.1, legs: ankleAt([0.83, 0.08, 0.1], -75) },
      [1, -0.2, -0.03],
      [0.13, -0.27, 0.02],
      [-1, -0.7, 0.25],
    ),
  },
  'inverted-row': {
    view: [62, 16],
    gear: [fixedBar],
    poster: 0.7,
    form: { always: { bodyLine: [0, 4] } },
    keys: bodyRowKeys(
      {
        x: 0.3,
        y: 0.25,
        pitch: -78,
        thumb: OVERHAND,
        legs: ankleAt([1.04, 0.085, 0.1], -55),
        arms: grasp([0, 0.98, 0.32], [-1, -0.5, 0.7]),
      },
      122,
    ),
  },
  'doorway-row': {
    view: [118, 8],
    gear: [doorPosts],
    poster: 0.3,
    form: { always: { bodyLine: [0, 4] } },
    keys: bodyRowKeys(
      { x: -0.3, y: 0.88, pitch: -20, arms: grasp([0.14, 1.22, 0.36], [-1, -0.8, 0.3]) },
      112,
    ),
  },
  'renegade-row': {
    view: [58, 16],
    gear: [dumbbells],
    alternate: true,
    seconds: 1,
    keys: [
      {
        x: 0.925,
        y: 0.5,
        pitch: 67.5,
        legs: planted(0, 0.2, { heel: 72 }),
        thumb: [0.38, 0.92, 0],
        arms: grasp([1.38, 0.056, 0.2], [-1, -0.6, 0.15]),
        leftArm: grasp([1.38, 0.056, 0.2], [-1, -0.6, 0.15]),
      },
      { twist: 6, arms: grasp([1.2, 0.47, 0.24], [-1, -0.4, 0.15]) },
    ],
  },
  'face-pull': { view: [128, 10], gear: [cable([1.2, 1.68, 0], 'rope')], keys: facePullKeys() },
  'band-face-pull': { view: [120, 10], gear: [bandFrom([1.2, 1.62, 0])], keys: facePullKeys() },
} satisfies Record<string, Motion>;
