import type { Form } from '../form/measures.ts';
import { bandBetween, bandFrom, bandUnderFeet, cable } from '../gear/cables.ts';
import { backRest, chestRest, seat } from '../gear/furniture.ts';
import { flyArms, levers, weights } from '../gear/machines.ts';
import { barbell, dumbbells, kettlebell, landmine, shortBar } from '../gear/weights.ts';
import type { ArmPose } from '../rig/arm.ts';
import { carry, planted, plumb, reach, swing } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import { UP } from '../rig/vector.ts';
import {
  BELL_RACK,
  BENT_OVER,
  ELBOWS_BACK,
  HANGING,
  ON_HIPS,
  OVERHAND,
  OVERHEAD,
  PRONE,
  SEATED,
  SOFT_KNEES,
  STAGGERED,
  UNDERHAND,
} from './postures.ts';

const LOCKED_OVERHEAD: Form = { end: { gripAhead: [-0.05, 0.08], elbow: [0, 10] } };
const TO_SHOULDER_HEIGHT: Form = {
  always: { elbow: [8, 25] },
  end: { elbowOverShoulder: [-0.05, 0.03] },
};

/** The head moves back to let the bar by. */
const BAR_PAST_FACE: Key[] = [
  { x: 0.04, y: 0.932, pitch: -7, nod: -10, arms: reach([0.12, 0.3, 0.09], [1, -0.6, 0.6]) },
  { x: 0.02, pitch: 1, nod: 3, shrug: 0.03, arms: reach([0, 1, 0.09], [0.4, 0, 1]) },
];
const BAR_RACKED = {
  pitch: -3,
  nod: -6,
  thumb: OVERHAND,
  arms: reach([0.135, 0.01, 0.09], [0.5, -1, 0.15]),
};

function pressKeys(body: Key, finishOut = 0.02): Key[] {
  return [
    { ...body, thumb: [-0.3, 0, -1], arms: reach([0.11, 0.16, 0.21], [0.4, -1, 0.7]) },
    { shrug: 0.025, arms: reach([0.02, 1, finishOut], [0.4, -0.2, 1]) },
  ];
}

const RAISE: Key[] = [{ ...SOFT_KNEES, arms: swing(11, 78, 16) }, { arms: swing(88, 76, 16) }];

function shrugKeys(standing: Key): Key[] {
  return [{ shrug: -0.02, ...standing }, { shrug: 0.07 }];
}

function proneRaise(from: ArmPose, to: ArmPose): Motion {
  return {
    view: [62, 36],
    mat: true,
    seconds: 1.1,
    keys: [
      { ...PRONE, thumb: [-1, 0, 0], arms: from },
      { bend: -8, nod: 0, spread: -0.03, arms: to },
    ],
  };
}

export const shoulders = {
  'overhead-press': {
    view: [42, 6],
    gear: [barbell],
    seconds: 1.5,
    keys: [BAR_RACKED, ...BAR_PAST_FACE],
    form: LOCKED_OVERHEAD,
  },
  'push-press': {
    view: [50, 6],
    gear: [barbell],
    seconds: 1.6,
    poster: 0.25,
    form: LOCKED_OVERHEAD,
    keys: [
      { ...BAR_RACKED, legs: planted(0, 0.14, { toeOut: 14 }), y: 0.932 },
      { x: -0.04, y: 0.8 },
      { x: 0.02, y: 0.925 },
      ...BAR_PAST_FACE,
    ],
  },
  'dumbbell-shoulder-press': {
    view: [26, 6],
    gear: [dumbbells],
    poster: 0.4,
    keys: pressKeys({}),
    form: LOCKED_OVERHEAD,
  },
  'seated-dumbbell-press': {
    view: [32, 8],
    gear: [dumbbells, seat, backRest],
    poster: 0.4,
    keys: pressKeys({ ...SEATED, pitch: -6 }),
    form: LOCKED_OVERHEAD,
  },
  'machine-shoulder-press': {
    view: [44, 8],
    gear: [seat, backRest, levers([-1, 0, 0], 0.7), weights(-0.7, 0, 'grip')],
    poster: 0.4,
    keys: pressKeys({ ...SEATED, pitch: -8 }, 0.19),
  },
  'band-overhead-press': {
    view: [30, 6],
    gear: [bandUnderFeet],
    poster: 0.6,
    keys: pressKeys({ legs: planted(0, 0.17), y: 0.93 }, 0.1),
    form: LOCKED_OVERHEAD,
  },
  'arnold-press': {
    view: [26, 8],
    gear: [dumbbells, seat, backRest],
    seconds: 1.6,
    poster: 0.1,
    form: LOCKED_OVERHEAD,
    keys: [
      { ...SEATED, pitch: -5, thumb: UNDERHAND, arms: reach([0.24, 0.08, -0.03], [0.6, -1, 0]) },
      { thumb: [-1, 0, -0.3], arms: reach([0.17, 0.28, 0.2], [0.5, -1, 0.8]) },
      { thumb: OVERHAND, shrug: 0.025, arms: OVERHEAD },
    ],
  },
  'kettlebell-press': {
    view: [34, 6],
    gear: [kettlebell],
    form: LOCKED_OVERHEAD,
    keys: [
      { arms: BELL_RACK, leftArm: swing(20, 90, 10) },
      { arms: reach([0.17, 0.3, 0.14], [0.7, -1, 0.6]) },
      { arms: OVERHEAD },
    ],
  },
  'landmine-press': {
    view: [78, 8],
    gear: [landmine([1.95, 0.06, 0.17], -0.3)],
    keys: [
      { ...STAGGERED, pitch: 4, leftArm: ON_HIPS, arms: reach([0.2, -0.03, -0.02], [0, -1, 0.15]) },
      { pitch: 12, spread: 0.03, arms: reach([1, 0.41, -0.02], [0.3, -1, 0.5]) },
    ],
  },
  'lateral-raise': { view: [14, 8], gear: [dumbbells], keys: RAISE, form: TO_SHOULDER_HEIGHT },
  'band-lateral-raise': {
    view: [18, 8],
    gear: [bandUnderFeet],
    keys: RAISE,
    form: TO_SHOULDER_HEIGHT,
  },
  'cable-lateral-raise': {
    view: [12, 8],
    gear: [cable([0.24, 0.14, -0.6], 'handle')],
    form: TO_SHOULDER_HEIGHT,
    keys: [
      { ...SOFT_KNEES, leftArm: ON_HIPS, arms: swing(14, -10, 16) },
      { arms: swing(46, 64, 16) },
      { arms: swing(88, 76, 16) },
    ],
  },
  'front-raise': {
    view: [56, 8],
    gear: [dumbbells],
    form: TO_SHOULDER_HEIGHT,
    keys: [{ thumb: OVERHAND, arms: swing(10, 0, 10) }, { arms: swing(86, 0, 10) }],
  },
  'reverse-fly': {
    view: [28, 26],
    gear: [dumbbells],
    keys: [
      { ...BENT_OVER, pitch: 72, thumb: UP, spread: 0.02, arms: plumb(6, 90, 20, -90) },
      { spread: -0.03, arms: plumb(92, 90, 20, -90) },
    ],
  },
  'reverse-pec-deck': {
    view: [148, 12],
    gear: [seat, chestRest, flyArms(0.75), weights(0.9, 0, 'grip')],
    keys: [
      { ...SEATED, pitch: 4, thumb: UP, spread: 0.02, arms: swing(88, 4, 16, -86) },
      { spread: -0.03, arms: swing(86, 96, 16) },
    ],
  },
  'band-pull-apart': {
    view: [32, 14],
    gear: [bandBetween('grip')],
    poster: 0.75,
    keys: [
      { spread: 0.02, arms: swing(84, 4, 10, -86) },
      { spread: -0.02, arms: swing(84, 80, 10, -10) },
    ],
  },
  'upright-row': {
    view: [26, 8],
    gear: [shortBar],
    form: { end: { elbowOverShoulder: [-0.08, 0.04] } },
    keys: [
      { thumb: OVERHAND, arms: reach([0.12, -1, 0.04], [-0.3, 0.2, 1]) },
      { arms: reach([0.17, -0.17, 0.04], [0, 0.15, 1]) },
    ],
  },
  'barbell-shrug': {
    view: [152, 8],
    gear: [barbell],
    seconds: 0.8,
    keys: shrugKeys({ thumb: OVERHAND, arms: reach([0.125, -1, 0.07], ELBOWS_BACK) }),
  },
  'dumbbell-shrug': {
    view: [150, 8],
    gear: [dumbbells],
    seconds: 0.8,
    keys: shrugKeys({ arms: HANGING }),
  },
  'band-external-rotation': {
    view: [16, 14],
    gear: [bandFrom([0.3, 1.11, -0.8], ['right'])],
    form: { always: { elbow: [85, 95] } },
    keys: [{ leftArm: ON_HIPS, arms: swing(6, 60, 90, -45) }, { arms: swing(6, 60, 90, 62) }],
  },
  'prone-y-raise': proneRaise(
    carry([0.08, 1, 0.36], [-0.3, 0, 1]),
    carry([-0.11, 1, 0.36], [-0.3, 0, 1]),
  ),
  'prone-t-raise': proneRaise(swing(90, 83, 3), swing(90, 112, 3)),
} satisfies Record<string, Motion>;
