import { bandBetween, cable } from '../gear/cables.ts';
import { backRest, benchAcross, seat } from '../gear/furniture.ts';
import type { Gear } from '../gear/gear.ts';
import { kneePads, weights } from '../gear/machines.ts';
import { barbell, levelDumbbell } from '../gear/weights.ts';
import type { LegPose } from '../rig/leg.ts';
import { carry, grasp, leg, planted } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import {
  ALL_FOURS,
  CLASPED,
  CROSSED,
  ELBOWS_BACK,
  ELBOWS_DOWN,
  ELBOWS_OUT,
  kneeling,
  ON_HIPS,
  OVERHAND,
  SIDE_LYING,
  SUPINE,
} from './postures.ts';

const ON_LAP = carry([0.12, -0.47, 0.12], ELBOWS_OUT);

function thrust(top: Key, gear: Gear[], raised: Key = {}): Motion {
  return {
    view: [50, 16],
    gear: [benchAcross(-0.56, 0.38), ...gear],
    form: { end: { shinTilt: [0, 14] } },
    keys: [
      {
        y: 0.2,
        pitch: -46,
        nod: 10,
        thumb: OVERHAND,
        legs: planted(0.44, 0.16, { toeOut: 10 }),
        hold: { chestX: -0.43, chestY: 0.56 },
        ...top,
      },
      { pitch: -90, nod: 32, hold: { chestX: -0.5, chestY: 0.495 }, ...raised },
    ],
  };
}

export const SHOULDERS_DOWN = { chestX: -0.5, chestY: 0.11 };

function bridge(lying: Key, gear: Gear[] = [], raised: Key = {}): Motion {
  return {
    view: [gear.length > 0 ? 48 : 80, 16],
    mat: true,
    gear,
    keys: [
      { ...SUPINE, legs: planted(0.4, 0.12), hold: SHOULDERS_DOWN, ...lying },
      { pitch: -119, nod: 36, ...raised },
    ],
  };
}

function hipMachine(from: number, to: number, face: 1 | -1): Motion {
  const thighs = (plane: number): LegPose => leg(80, 85, { plane, roll: plane, toes: 0 });
  return {
    view: [20, 18],
    gear: [seat, backRest, kneePads(face), weights(-0.35, -0.6, 'knee')],
    keys: [
      { x: 0, y: 0.6, pitch: -12, arms: grasp([0, 0.5, 0.26], ELBOWS_BACK), legs: thighs(from) },
      { legs: thighs(to) },
    ],
    poster: face === 1 ? 1 : 0.2,
  };
}

const HALF_SQUAT = { x: -0.14, y: 0.8, pitch: 28, nod: -14, arms: CLASPED };

export const hips = {
  'hip-thrust': thrust({ arms: carry([0.125, -0.38, 0.12], ELBOWS_OUT) }, [barbell], {
    arms: ON_LAP,
  }),
  'dumbbell-hip-thrust': thrust(
    { arms: carry([0.17, -0.33, -0.03], ELBOWS_OUT) },
    [levelDumbbell],
    { arms: carry([0.16, -0.46, -0.03], ELBOWS_OUT) },
  ),
  'single-leg-hip-thrust': thrust({ arms: CROSSED, leftLeg: leg(95, 90) }, [], {
    leftLeg: leg(80, 90),
  }),
  'glute-bridge': bridge({}),
  'single-leg-glute-bridge': bridge({ leftLeg: leg(55, 4) }, [], { leftLeg: leg(6, 4) }),
  'barbell-glute-bridge': bridge({ arms: ON_LAP, thumb: OVERHAND }, [barbell]),
  'donkey-kick': {
    view: [100, 12],
    mat: true,
    seconds: 1.1,
    keys: [
      { ...ALL_FOURS, leftLeg: kneeling(0), legs: leg(78, 94, { toes: 55 }) },
      { legs: leg(-8, 90, { toes: 0 }) },
    ],
  },
  'fire-hydrant': {
    view: [148, 18],
    mat: true,
    seconds: 1.1,
    keys: [
      { ...ALL_FOURS, leftLeg: kneeling(0), legs: leg(78, 94, { toes: 55 }) },
      { legs: leg(80, 92, { plane: 65, roll: 65, toes: 45 }) },
    ],
  },
  'cable-kickback': {
    view: [100, 8],
    gear: [cable([0.68, 0.12, 0], 'cuff')],
    keys: [
      {
        x: -0.04,
        y: 0.92,
        pitch: 32,
        nod: -10,
        arms: grasp([0.78, 1.2, 0.09], ELBOWS_DOWN),
        leftLeg: planted(0, 0.1),
        legs: leg(66, 66, { toes: -5 }),
      },
      { legs: leg(28, 50, { toes: -5 }) },
      { legs: leg(-10, 8, { toes: 0 }) },
    ],
  },
  'cable-hip-abduction': {
    view: [168, 8],
    gear: [cable([0.1, 0.12, -0.62], 'cuff')],
    keys: [
      {
        z: -0.04,
        y: 0.93,
        arms: ON_HIPS,
        leftArm: grasp([0.12, 1.2, 0.67], ELBOWS_DOWN),
        leftLeg: planted(0, 0.09),
        legs: leg(14, 12, { plane: -10, toes: -4 }),
      },
      { roll: -7, legs: leg(34, 4, { plane: 80, toes: 0 }) },
    ],
  },
  'side-lying-leg-raise': {
    view: [170, 18],
    mat: true,
    keys: [
      {
        ...SIDE_LYING,
        leftLeg: leg(16, 30, { plane: -30 }),
        legs: leg(0, 3, { plane: 90, toes: 0 }),
      },
      { legs: leg(48, 3, { plane: 94, toes: 0 }) },
    ],
  },
  clamshell: {
    view: [24, 14],
    mat: true,
    seconds: 1.1,
    keys: [
      {
        ...SIDE_LYING,
        leftLeg: leg(48, 95, { plane: -9 }),
        legs: leg(48, 95, { plane: 0, roll: -2 }),
      },
      { legs: leg(48, 95, { plane: 54, roll: 56 }) },
    ],
  },
  'band-lateral-walk': {
    view: [156, 10],
    gear: [bandBetween('knee')],
    seconds: 1.5,
    poster: 0.5,
    keys: [
      { ...HALF_SQUAT, legs: planted(0, 0.15), leftLeg: planted(0, 0.15) },
      { z: 0.04, legs: planted(0, 0.34, { y: 0.06 }) },
      { z: 0.19, y: 0.78, legs: planted(0, 0.53) },
      { z: 0.34, y: 0.8, leftLeg: planted(0, -0.04, { y: 0.06 }) },
      { z: 0.38, leftLeg: planted(0, -0.23) },
    ],
  },
  'hip-abduction-machine': hipMachine(4, 42, 1),
  'hip-adduction-machine': hipMachine(46, 4, -1),
} satisfies Record<string, Motion>;
