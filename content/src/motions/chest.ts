import type { Form } from '../form/measures.ts';
import { bandFrom, cables } from '../gear/cables.ts';
import { backRest, bench, seat } from '../gear/furniture.ts';
import { flyArms, levers, shinRoller, weights } from '../gear/machines.ts';
import { barbell, cuppedDumbbell, dumbbells, smithRails } from '../gear/weights.ts';
import type { ArmPose } from '../rig/arm.ts';
import { leg, reach, swing } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import { cos, sin, UP, type Vector } from '../rig/vector.ts';
import {
  flatBench,
  ON_BENCH,
  ON_INCLINE,
  OVERHAND,
  SEATED,
  STAGGERED,
  SUPINE,
} from './postures.ts';

const TUCKED: Vector = [-0.62, -0.5, 0.75];
const BAR_TO_CHEST: Form = {
  start: { gripAhead: [-0.04, 0.04] },
  end: { barGap: [-0.01, 0.025], forearmTilt: [0, 22] },
};

/** From straight arms over the shoulders, down to `[x, y]` from them, with hands `out` wider. */
function barPressKeys(lying: Key, [x, y, out]: Vector, pole = TUCKED): Key[] {
  return [
    { ...lying, thumb: OVERHAND, arms: reach([0, 1, out], pole) },
    { arms: reach([x, y, out], pole) },
  ];
}

function dumbbellPressKeys(lying: Key, bottom: Vector): Key[] {
  return [
    { ...lying, thumb: [0, 0.3, -1], arms: reach([0, 1, 0], TUCKED) },
    { arms: reach(bottom, TUCKED) },
  ];
}

function flyKeys(lying: Key): Key[] {
  const arms = (fromUpright: number): ArmPose =>
    reach(
      [0.02, 0.62 * cos(fromUpright), 0.62 * sin(fromUpright)],
      [-sin(fromUpright), -0.1, cos(fromUpright)],
    );
  return [-10, 13, 36, 59, 82].map((angle) => ({ ...lying, thumb: UP, arms: arms(angle) }));
}

function forwardPressKeys(body: Key, finishOut: number): Key[] {
  return [
    { ...body, thumb: OVERHAND, arms: reach([0.17, -0.1, 0.14], TUCKED) },
    { arms: reach([1, -0.06, finishOut], TUCKED) },
  ];
}

const ON_DECLINE = { x: 0, y: 0.72, pitch: -106, legs: leg(4, 92, { toes: 0 }) };

export const chest = {
  'bench-press': {
    view: [32, 32],
    gear: [barbell, flatBench],
    seconds: 1.5,
    poster: 0.4,
    keys: barPressKeys(ON_BENCH, [0.13, 0.18, 0.22]),
    form: BAR_TO_CHEST,
  },
  'close-grip-bench-press': {
    view: [40, 30],
    gear: [barbell, flatBench],
    seconds: 1.5,
    poster: 0.4,
    keys: barPressKeys(ON_BENCH, [0.2, 0.185, 0.03], [-0.6, -1, 0.35]),
    form: { end: { barGap: [-0.01, 0.025] } },
  },
  'incline-bench-press': {
    view: [38, 18],
    gear: [barbell, seat, backRest],
    seconds: 1.5,
    poster: 0.3,
    keys: barPressKeys(ON_INCLINE, [0.125, 0.085, 0.22], [-0.3, -0.9, 0.6]),
    form: BAR_TO_CHEST,
  },
  'decline-bench-press': {
    view: [56, 26],
    gear: [barbell, backRest, shinRoller(1)],
    seconds: 1.5,
    poster: 0.3,
    keys: barPressKeys(ON_DECLINE, [0.1, 0.185, 0.22]),
    form: BAR_TO_CHEST,
  },
  'smith-bench-press': {
    view: [30, 24],
    gear: [barbell, flatBench, smithRails],
    poster: 0.4,
    form: { end: { barGap: [-0.01, 0.025] } },
    keys: [
      { ...ON_BENCH, thumb: OVERHAND, arms: reach([0.12, 1, 0.22], TUCKED) },
      { arms: reach([0.12, 0.18, 0.22], TUCKED) },
    ],
  },
  'dumbbell-bench-press': {
    view: [36, 30],
    gear: [dumbbells, flatBench],
    poster: 0.5,
    keys: dumbbellPressKeys(ON_BENCH, [0.13, 0.19, 0.23]),
    form: { end: { forearmTilt: [0, 18] } },
  },
  'incline-dumbbell-press': {
    view: [40, 16],
    gear: [dumbbells, seat, backRest],
    poster: 0.5,
    keys: dumbbellPressKeys(ON_INCLINE, [0.09, 0.15, 0.23]),
    form: { end: { forearmTilt: [0, 22] } },
  },
  'dumbbell-floor-press': {
    view: [52, 28],
    gear: [dumbbells],
    mat: true,
    poster: 0.4,
    keys: dumbbellPressKeys(SUPINE, [0.16, 0.27, 0.24]),
    form: { end: { elbowY: [0.03, 0.07] } },
  },
  'dumbbell-squeeze-press': {
    view: [48, 30],
    gear: [dumbbells, flatBench],
    poster: 0.4,
    keys: [
      { ...ON_BENCH, thumb: UP, arms: reach([0.04, 1, -0.132], TUCKED) },
      { arms: reach([0.14, 0.24, -0.132], [-0.3, -0.8, 0.8]) },
    ],
  },
  'machine-chest-press': {
    view: [52, 10],
    gear: [seat, backRest, levers(UP, 0.8), weights(-0.5, -0.5, 'grip')],
    poster: 0.6,
    keys: forwardPressKeys({ ...SEATED, pitch: -8 }, 0.1),
  },
  'cable-chest-press': {
    view: [56, 8],
    gear: cables([-0.7, 1.3, 0.55]),
    keys: forwardPressKeys(STAGGERED, -0.07),
  },
  'band-chest-press': {
    view: [62, 8],
    gear: [bandFrom([-0.9, 1.25, 0])],
    keys: forwardPressKeys(STAGGERED, 0.04),
  },
  'dumbbell-fly': {
    view: [20, 32],
    gear: [dumbbells, flatBench],
    seconds: 1.5,
    poster: 0.85,
    keys: flyKeys(ON_BENCH),
  },
  'incline-dumbbell-fly': {
    view: [24, 16],
    gear: [dumbbells, seat, backRest],
    seconds: 1.5,
    poster: 0.85,
    keys: flyKeys(ON_INCLINE),
  },
  'cable-crossover': {
    view: [16, 8],
    gear: cables([-0.25, 1.9, 1.05]),
    poster: 0.4,
    keys: [
      { ...STAGGERED, pitch: 18, thumb: UP, arms: swing(88, 88, 28) },
      { arms: swing(62, 0, 24, -80) },
    ],
  },
  'low-cable-fly': {
    view: [18, 8],
    gear: cables([-0.4, 0.15, 0.9]),
    poster: 0.7,
    keys: [
      { ...STAGGERED, pitch: 5, thumb: [0, 0.6, 1], arms: swing(36, 105, 20) },
      { arms: swing(84, -4, 22, -50) },
    ],
  },
  'pec-deck': {
    view: [24, 10],
    gear: [seat, backRest, flyArms(-0.3), weights(-0.5, 0, 'grip')],
    poster: 0.3,
    keys: [
      { ...SEATED, pitch: -3, thumb: UP, arms: swing(80, 92, 24) },
      { arms: swing(80, 0, 24, -88) },
    ],
  },
  'dumbbell-pullover': {
    view: [74, 20],
    gear: [cuppedDumbbell, bench(-0.8, 0.13)],
    seconds: 1.6,
    poster: 0.7,
    keys: [0, 20, 40, 60, 80].map((angle) => ({
      ...ON_BENCH,
      arms: reach([-0.6 * sin(angle), 0.6 * cos(angle), -0.14], [0, 0, 1]),
    })),
  },
} satisfies Record<string, Motion>;
