import type { Form } from '../form/measures.ts';
import { bandUnderFeet } from '../gear/cables.ts';
import { backRest, benchAcross, block, seat, wall } from '../gear/furniture.ts';
import type { Gear } from '../gear/gear.ts';
import { hackSled, pressSled, shoulderPads } from '../gear/machines.ts';
import {
  barbell,
  cuppedDumbbell,
  dumbbells,
  kettlebells,
  sharedKettlebell,
  smithRails,
} from '../gear/weights.ts';
import type { ArmPose } from '../rig/arm.ts';
import type { LegPose } from '../rig/leg.ts';
import { carry, grasp, leg, planted, plumb, reach } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import type { Vector } from '../rig/vector.ts';
import {
  AT_SHOULDERS,
  BAR_IN_FRONT,
  BAR_ON_BACK,
  BELL_RACK,
  CROSSED,
  ELBOWS_OUT,
  GOBLET,
  OVERHAND,
} from './postures.ts';

const STANCE = planted(0, 0.19, { toeOut: 22 });
const BELOW_PARALLEL: Form = { end: { hipOverKnee: [-0.25, -0.02] } };
const BAR_OVER_MIDFOOT: Form = { ...BELOW_PARALLEL, always: { gripX: [0.01, 0.12] } };

/** `chest` is where the shoulders stay, at the top and the bottom, to keep the load over the feet. */
function squatKeys(
  top: Key,
  { lean = 32, knee = 124, chest = [0.02, 0.07] },
  bottom: Key = {},
): Key[] {
  const [high = 0, low = 0] = chest;
  return [
    { legs: STANCE, pitch: 2, hold: { knee: 4, chestX: high }, ...top },
    { pitch: lean * 0.75, nod: -lean * 0.3, hold: { knee: knee / 2 + 4, chestX: low } },
    { pitch: lean, nod: -lean * 0.45, hold: { knee, chestX: low }, ...bottom },
  ];
}

function frontLoaded(arms: ArmPose, gear: Gear): Motion {
  return {
    view: [50, 8],
    gear: [gear],
    keys: squatKeys({ arms }, { lean: 27, chest: [0, 0.02] }),
    form: BELOW_PARALLEL,
  };
}

function thruster(rack: Key, overhead: ArmPose, gear: Gear): Motion {
  return {
    view: [48, 8],
    gear: [gear],
    seconds: 1.6,
    poster: 0.88,
    keys: [
      {
        legs: STANCE,
        y: 0.4,
        x: -0.2,
        pitch: 24,
        nod: -10,
        hold: { knee: 122, chestX: -0.01 },
        ...rack,
      },
      { pitch: 16, hold: { knee: 66, chestX: -0.01 } },
      { pitch: -4, nod: -14, hold: { knee: 6, chestX: -0.04 } },
      { pitch: 0, nod: 0, arms: overhead, hold: { knee: 4, chestX: 0.02 } },
    ],
  };
}

const BACK_RACK = { arms: BAR_ON_BACK, thumb: OVERHAND, pitch: 7 };

function singleLegKeys(knee: number, lean: number, freeLeg: LegPose): Key[] {
  return [
    {
      z: 0.05,
      legs: planted(0, 0.08),
      leftLeg: leg(22, 6),
      arms: plumb(70, 0, 6),
      openHands: true,
      hold: { knee: 5, chestX: 0.02 },
    },
    { pitch: lean * 0.7, leftLeg: leg(80, 6), hold: { knee: knee / 2 + 6, chestX: 0.08 } },
    { pitch: lean, nod: -20, leftLeg: freeLeg, arms: plumb(88, 0, 6), hold: { knee, chestX: 0.1 } },
  ];
}

export function legPressKey(travel: number, heel = -135): Key {
  const ball: Vector = [travel * Math.SQRT1_2 - 0.06, 0.6 + travel * Math.SQRT1_2, 0.17];
  return {
    x: 0,
    y: 0.42,
    pitch: -62,
    nod: 10,
    arms: grasp([0.05, 0.4, 0.27], ELBOWS_OUT),
    legs: { kind: 'ball', point: ball, heel, toeOut: 0, knee: [-0.7, 0.7, 0.25] },
  };
}

export const squats = {
  'back-squat': {
    view: [48, 8],
    gear: [barbell],
    seconds: 1.5,
    keys: squatKeys(BACK_RACK, { lean: 40, chest: [0.105, 0.095] }),
    form: BAR_OVER_MIDFOOT,
  },
  'front-squat': {
    view: [48, 8],
    gear: [barbell],
    seconds: 1.5,
    form: BAR_OVER_MIDFOOT,
    keys: squatKeys(
      { arms: carry([0.1, 0.06, -0.27], [1, 0.25, 0]), thumb: OVERHAND, pitch: -1 },
      { lean: 22, chest: [-0.02, -0.02] },
    ),
  },
  'box-squat': {
    view: [52, 10],
    gear: [barbell, block(-0.62, -0.22, 0.41)],
    seconds: 1.5,
    keys: squatKeys(
      { ...BACK_RACK, legs: planted(0, 0.27, { toeOut: 25 }) },
      { lean: 46, knee: 98, chest: [0.105, 0.06] },
    ),
    form: { end: { hipY: [0.48, 0.53] } },
  },
  'overhead-squat': {
    view: [42, 8],
    gear: [barbell],
    seconds: 1.5,
    form: BAR_OVER_MIDFOOT,
    keys: squatKeys(
      { arms: reach([-0.01, 1, 0.3], ELBOWS_OUT), thumb: OVERHAND },
      { lean: 28, knee: 128, chest: [0.04, 0.05] },
    ),
  },
  'smith-squat': {
    view: [38, 8],
    gear: [barbell, smithRails],
    seconds: 1.5,
    form: { always: { gripX: [-0.121, -0.119] } },
    keys: [
      { ...BACK_RACK, legs: STANCE, pitch: 2, hold: { knee: 5, gripX: -0.12 } },
      { pitch: 20, nod: -8, hold: { knee: 60, gripX: -0.12 } },
      { pitch: 28, nod: -12, hold: { knee: 112, gripX: -0.12 } },
    ],
  },
  'goblet-squat': frontLoaded(GOBLET, cuppedDumbbell),
  'dumbbell-front-squat': frontLoaded(AT_SHOULDERS, dumbbells),
  'kettlebell-goblet-squat': frontLoaded(
    carry([0.26, -0.02, -0.11], [0.1, -1, 0.2]),
    sharedKettlebell,
  ),
  'kettlebell-front-squat': frontLoaded(BELL_RACK, kettlebells),
  'band-squat': frontLoaded(carry([0.15, 0.02, 0.08], [0.3, -1, 0.1]), bandUnderFeet),
  'dumbbell-squat': {
    view: [55, 8],
    gear: [dumbbells],
    keys: squatKeys(
      { arms: plumb(11, 90, 4), legs: planted(0, 0.14, { toeOut: 10 }) },
      { lean: 38, knee: 112 },
    ),
  },
  'sumo-squat': {
    view: [25, 8],
    gear: [cuppedDumbbell],
    keys: squatKeys(
      { arms: reach([0.17, -1, -0.14], ELBOWS_OUT), legs: planted(0, 0.36, { toeOut: 42 }) },
      { lean: 24, knee: 100, chest: [0.02, 0.05] },
    ),
  },
  'bodyweight-squat': {
    view: [55, 8],
    form: BELOW_PARALLEL,
    keys: squatKeys(
      { arms: plumb(80, 0, 8), openHands: true },
      { lean: 36 },
      { arms: plumb(90, 0, 6) },
    ),
  },
  'chair-squat': {
    view: [58, 10],
    gear: [benchAcross(-0.4)],
    form: { end: { hipY: [0.5, 0.55] } },
    keys: squatKeys({ arms: CROSSED }, { lean: 42, knee: 100, chest: [0.02, 0.04] }),
  },
  'wall-sit': {
    view: [62, 8],
    gear: [wall(-0.115, 1.8)],
    play: 'hold',
    form: { end: { knee: [82, 98] } },
    keys: [{ x: 0, y: 0.78, legs: planted(0.43, 0.13), arms: CROSSED }, { y: 0.505 }],
  },
  'pistol-squat': {
    view: [62, 8],
    seconds: 1.7,
    keys: singleLegKeys(134, 38, leg(120, 4)),
    form: BELOW_PARALLEL,
  },
  'single-leg-box-squat': {
    view: [62, 10],
    gear: [block(-0.6, -0.2, 0.43)],
    seconds: 1.5,
    keys: singleLegKeys(105, 46, leg(116, 6)),
  },
  'leg-press': {
    view: [100, 10],
    gear: [backRest, seat, pressSled],
    keys: [legPressKey(0.79), legPressKey(0.52)],
    form: { always: { knee: [8, 115] } },
  },
  'hack-squat': {
    view: [58, 8],
    gear: [hackSled, shoulderPads(-0.16), block(0.28, 0.76, 0.14)],
    keys: [
      {
        x: -0.14,
        y: 0.84,
        pitch: -32,
        nod: 8,
        legs: planted(0.43, 0.17, { y: 0.14, toeOut: 14 }),
        arms: AT_SHOULDERS,
      },
      { x: 0.075, y: 0.495 },
    ],
  },
  'dumbbell-thruster': thruster(
    { arms: AT_SHOULDERS },
    carry([0.02, 1, 0.04], [1, 0, 0.5]),
    dumbbells,
  ),
  'barbell-thruster': thruster(
    { arms: BAR_IN_FRONT, thumb: OVERHAND },
    carry([0.07, 1, 0.09], [1, 0, 0.8]),
    barbell,
  ),
} satisfies Record<string, Motion>;
