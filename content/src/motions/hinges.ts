import type { Form } from '../form/measures.ts';
import { bandUnderFeet, cable } from '../gear/cables.ts';
import { ankleAnchor, block, pad } from '../gear/furniture.ts';
import type { Gear } from '../gear/gear.ts';
import {
  barbell,
  dumbbell,
  dumbbells,
  floorBarbell,
  kettlebell,
  sharedKettlebell,
  swungKettlebell,
  trapBar,
} from '../gear/weights.ts';
import type { ArmPose } from '../rig/arm.ts';
import { BONES } from '../rig/bones.ts';
import { ankleAt, carry, leg, planted, plumb, reach, swing } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import {
  BAR_IN_FRONT,
  BAR_ON_BACK,
  BEHIND_HEAD,
  BELL_RACK,
  CROSSED,
  ELBOWS_BACK,
  ELBOWS_DOWN,
  ELBOWS_OUT,
  NEUTRAL,
  OVERHAND,
  OVERHEAD,
} from './postures.ts';

const STRAIGHT_ARMS: Form = { always: { elbow: [0, 6] } };

type Stage = readonly [lean: number, knee: number, chestX: number, gripX: number];

/** Straight arms carry the load, so its height follows from the body and they never bend. */
function liftKeys(first: Key, halfGrip: number, stages: Stage[]): Key[] {
  return stages.map(([lean, knee, chestX, gripX], index) => ({
    ...(index === 0 && { x: -0.2, y: 0.7, thumb: OVERHAND, ...first }),
    pitch: lean,
    nod: -lean / 5,
    arms: reach([gripX - chestX, -1, halfGrip - BONES.halfShoulders], [-1, -0.6, 0.3]),
    hold: { knee, chestX },
  }));
}

function fromFloor(barHeight: number): Form {
  return {
    ...STRAIGHT_ARMS,
    start: { gripY: [barHeight - 0.012, barHeight + 0.015], hipOverKnee: [0.02, 0.4] },
    end: { knee: [0, 6] },
  };
}

const ABOVE_KNEES: Stage[] = [
  [50, 42, 0.15, 0.1],
  [26, 25, 0.115, 0.115],
  [-1, 3, 0, 0.12],
];
const ROMANIAN: Stage[] = [
  [0, 8, 0.01, 0.125],
  [40, 22, 0.15, 0.09],
  [78, 28, 0.21, 0.085],
];
const BOW: Key[] = [
  { pitch: 42, hold: { knee: 20, chestX: 0.17 } },
  { pitch: 76, nod: -12, hold: { knee: 25, chestX: 0.24 } },
];
const WIDE = planted(0, 0.25, { toeOut: 18 });

function singleLegHinge(arms: ArmPose, gear: Gear[]): Motion {
  return {
    view: [72, 8],
    gear,
    seconds: 1.6,
    keys: [
      {
        z: 0.04,
        arms,
        legs: planted(0, 0.09),
        leftLeg: leg(4, 62, { toes: 0 }),
        hold: { knee: 10, chestX: 0.03 },
      },
      { pitch: 80, nod: -8, leftLeg: leg(0, 6, { toes: 0 }), hold: { knee: 22, chestX: 0.36 } },
    ],
  };
}

function swingKeys(leftArm: ArmPose | null): Key[] {
  const arms = (x: number, y: number): ArmPose =>
    reach([x, y, leftArm ? -0.19 : -0.15], [-0.3, -1, 1]);
  return [
    {
      legs: WIDE,
      thumb: OVERHAND,
      leftArm,
      y: 0.8,
      pitch: 68,
      nod: -16,
      arms: arms(-0.33, -1),
      hold: { knee: 46, chestX: 0.2 },
    },
    { pitch: 36, arms: arms(0.02, -1), hold: { knee: 32, chestX: 0.14 } },
    { pitch: 4, nod: 0, arms: arms(0.42, -1), hold: { knee: 8, chestX: 0.02 } },
    { pitch: -3, arms: arms(1, -0.27), hold: { knee: 4, chestX: -0.01 } },
    { arms: arms(1, -0.04) },
  ];
}

const CLEAN_FINISH: Key[] = [
  {
    pitch: -6,
    nod: 0,
    shrug: 0.05,
    legs: planted(0, 0.12, { heel: 30 }),
    arms: reach([0.18, -0.52, 0.09], [-0.4, 0.3, 1]),
    hold: { knee: 5, chestX: -0.02 },
  },
  { arms: reach([0.17, -0.2, 0.09], [-0.1, 0.5, 1]), hold: { knee: 22, chestX: -0.03 } },
  {
    pitch: 12,
    nod: -8,
    shrug: 0,
    legs: planted(0, 0.17, { toeOut: 15 }),
    arms: BAR_IN_FRONT,
    hold: { knee: 68, chestX: -0.03 },
  },
  { pitch: 0, nod: 0, hold: { knee: 4, chestX: -0.02 } },
  {},
  { arms: reach([0.22, -0.25, 0.09], [-0.5, -0.4, 1]) },
];

export const hinges = {
  deadlift: {
    view: [54, 12],
    gear: [floorBarbell],
    seconds: 1.5,
    poster: 0.1,
    form: fromFloor(0.225),
    keys: liftKeys({}, 0.26, [[66, 80, 0.15, 0.1], [61, 60, 0.16, 0.095], ...ABOVE_KNEES]),
  },
  'sumo-deadlift': {
    view: [28, 12],
    gear: [floorBarbell],
    seconds: 1.5,
    poster: 0.1,
    form: fromFloor(0.225),
    keys: liftKeys({ legs: planted(0, 0.42, { toeOut: 40 }) }, 0.18, [
      [54, 80, 0.12, 0.1],
      [42, 52, 0.13, 0.1],
      [22, 28, 0.1, 0.115],
      [-1, 3, 0, 0.125],
    ]),
  },
  'trap-bar-deadlift': {
    view: [42, 16],
    gear: [trapBar],
    seconds: 1.5,
    poster: 0.15,
    form: fromFloor(0.225),
    keys: liftKeys({ thumb: NEUTRAL }, 0.31, [
      [55, 94, 0.1, 0.06],
      [40, 55, 0.1, 0.06],
      [0, 3, 0.03, 0.05],
    ]),
  },
  'deficit-deadlift': {
    view: [50, 12],
    gear: [floorBarbell, block(-0.16, 0.3, 0.07)],
    seconds: 1.6,
    poster: 0,
    form: fromFloor(0.225),
    keys: liftKeys({ legs: planted(0, 0.12, { y: 0.07 }) }, 0.26, [
      [70, 87, 0.175, 0.12],
      [63, 62, 0.16, 0.1],
      ...ABOVE_KNEES,
    ]),
  },
  'block-pull': {
    view: [46, 12],
    gear: [floorBarbell, block(-0.12, 0.32, 0.22, 0.78), block(-0.12, 0.32, 0.22, -0.78)],
    poster: 0,
    form: fromFloor(0.445),
    keys: liftKeys({}, 0.26, [[56, 48, 0.155, 0.1], ...ABOVE_KNEES.slice(1)]),
  },
  'romanian-deadlift': {
    view: [56, 10],
    gear: [barbell],
    seconds: 1.6,
    keys: liftKeys({}, 0.26, ROMANIAN),
    form: { always: { elbow: [0, 6], knee: [5, 30] } },
  },
  'dumbbell-romanian-deadlift': {
    view: [70, 8],
    gear: [dumbbells],
    seconds: 1.6,
    form: STRAIGHT_ARMS,
    keys: liftKeys(
      {},
      0.18,
      ROMANIAN.map(([lean, knee, chestX, gripX]) => [lean, knee, chestX, gripX + 0.04]),
    ),
  },
  'kettlebell-deadlift': {
    view: [48, 10],
    gear: [sharedKettlebell],
    poster: 0.1,
    form: fromFloor(0.26),
    keys: liftKeys({ legs: WIDE }, 0.04, [
      [66, 72, 0.15, 0.08],
      [44, 42, 0.14, 0.1],
      [0, 3, 0.01, 0.18],
    ]),
  },
  'single-leg-romanian-deadlift': singleLegHinge(plumb(5, 60, 4), [dumbbells]),
  'single-leg-hinge': singleLegHinge(swing(75, 90, 8), []),
  'good-morning': {
    view: [56, 8],
    gear: [barbell],
    seconds: 1.6,
    keys: [
      { arms: BAR_ON_BACK, thumb: OVERHAND, pitch: 6, hold: { knee: 8, chestX: 0.09 } },
      ...BOW,
    ],
  },
  'band-good-morning': {
    view: [70, 8],
    gear: [bandUnderFeet],
    keys: [
      { arms: carry([0.14, 0.02, -0.08], ELBOWS_DOWN), hold: { knee: 8, chestX: 0.03 } },
      ...BOW,
    ],
  },
  'hip-hinge': {
    view: [75, 8],
    keys: [{ arms: BEHIND_HEAD, hold: { knee: 8, chestX: 0.03 } }, ...BOW],
  },
  'kettlebell-swing': {
    view: [62, 8],
    gear: [swungKettlebell],
    seconds: 0.85,
    keys: swingKeys(null),
  },
  'one-arm-kettlebell-swing': {
    view: [48, 8],
    gear: [swungKettlebell],
    seconds: 0.85,
    keys: swingKeys(swing(35, 110, 12)),
  },
  'cable-pull-through': {
    view: [70, 8],
    gear: [cable([-1.05, 0.15, 0], 'rope')],
    poster: 0,
    keys: liftKeys({ legs: WIDE, thumb: NEUTRAL }, 0.04, [
      [72, 36, 0.26, -0.1],
      [40, 24, 0.2, 0.04],
      [4, 5, 0.09, 0.19],
    ]),
  },
  'back-extension': {
    view: [92, 8],
    gear: [
      () => [
        ...pad([-0.06, 0.69, 0], [0.08, 0.83, 0], 0.4),
        ...pad([-0.76, 0.33, 0], [-0.54, 0.11, 0], 0.4),
      ],
      ankleAnchor,
    ],
    seconds: 1.5,
    keys: [
      {
        x: 0,
        y: 0.93,
        pitch: 128,
        bend: 8,
        arms: CROSSED,
        legs: ankleAt([-0.607, 0.323, 0.1], 45),
      },
      { pitch: 46, bend: 0 },
    ],
    form: { end: { hip: [0, 8] } },
  },
  'power-clean': {
    view: [46, 10],
    gear: [floorBarbell],
    play: 'flow',
    seconds: 3.6,
    poster: 0.5,
    keys: [
      ...liftKeys({}, 0.28, [
        [64, 85, 0.15, 0.11],
        [64, 85, 0.15, 0.11],
        [50, 42, 0.15, 0.1],
      ]),
      ...CLEAN_FINISH,
      ...liftKeys({}, 0.28, [
        [6, 18, 0.02, 0.15],
        [50, 42, 0.15, 0.11],
      ]),
    ],
  },
  'hang-power-clean': {
    view: [46, 10],
    gear: [barbell],
    play: 'flow',
    seconds: 3.4,
    poster: 0.33,
    keys: [
      ...liftKeys({}, 0.28, [
        [0, 6, 0.01, 0.13],
        [46, 40, 0.15, 0.11],
      ]),
      ...CLEAN_FINISH,
      ...liftKeys({}, 0.28, [
        [6, 18, 0.02, 0.15],
        [0, 6, 0.01, 0.13],
      ]),
    ],
  },
  'kettlebell-clean': {
    view: [42, 8],
    gear: [kettlebell],
    seconds: 1,
    keys: [
      {
        legs: WIDE,
        leftArm: swing(35, 100, 12),
        y: 0.8,
        pitch: 62,
        nod: -14,
        arms: reach([-0.2, -1, -0.18], ELBOWS_BACK),
        hold: { knee: 48, chestX: 0.18 },
      },
      {
        pitch: 10,
        nod: 0,
        arms: reach([0.24, -0.48, -0.1], [-1, -1, 0.3]),
        hold: { knee: 14, chestX: 0.05 },
      },
      { pitch: -2, arms: BELL_RACK, hold: { knee: 5, chestX: 0 } },
    ],
  },
  'dumbbell-snatch': {
    view: [36, 8],
    gear: [dumbbell],
    seconds: 1.4,
    keys: [
      {
        legs: WIDE,
        thumb: OVERHAND,
        leftArm: swing(35, 110, 12),
        x: -0.2,
        y: 0.6,
        pitch: 60,
        nod: -16,
        arms: reach([-0.03, -1, -0.17], ELBOWS_OUT),
        hold: { knee: 92, chestX: 0.15 },
      },
      {
        pitch: 24,
        nod: -4,
        arms: reach([0.08, -1, -0.1], ELBOWS_OUT),
        hold: { knee: 36, chestX: 0.1 },
      },
      {
        pitch: -2,
        nod: 0,
        arms: reach([0.2, -0.14, -0.02], [-0.2, 0.5, 1]),
        hold: { knee: 6, chestX: 0.01 },
      },
      { pitch: 5, arms: reach([0.17, 0.33, 0.02], [0, -0.4, 1]), hold: { knee: 34, chestX: 0.02 } },
      { pitch: 0, arms: OVERHEAD, hold: { knee: 5, chestX: 0.02 } },
    ],
  },
} satisfies Record<string, Motion>;
