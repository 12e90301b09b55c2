import type { Form } from '../form/measures.ts';
import { benchAcross, block } from '../gear/furniture.ts';
import type { Gear } from '../gear/gear.ts';
import { barbell, cuppedDumbbell, dumbbells } from '../gear/weights.ts';
import type { ArmPose } from '../rig/arm.ts';
import { ankleAt, planted } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import { BAR_ON_BACK, CLASPED, GOBLET, HANGING, ON_HIPS, OVERHAND } from './postures.ts';

const KNEE_NEAR_FLOOR: Form = { end: { leftKneeY: [0.05, 0.16], shinTilt: [0, 28] } };

function splitSquat(arms: ArmPose, gear: Gear[]): Motion {
  return {
    view: [65, 8],
    gear,
    form: KNEE_NEAR_FLOOR,
    keys: [
      {
        x: 0,
        y: 0.83,
        pitch: 4,
        arms,
        legs: planted(0.38, 0.11),
        leftLeg: planted(-0.55, 0.11, { heel: 42, toeOut: 0 }),
      },
      { y: 0.515, pitch: 8, leftLeg: planted(-0.55, 0.11, { heel: 72, toeOut: 0 }) },
    ],
  };
}

/** `backZ` is how far out the back foot lands; below 0 it crosses behind the other. */
function reverseLunge(top: Key, gear: Gear[], backZ = 0.12): Motion {
  return {
    view: [backZ < 0 ? 22 : 56, 8],
    gear,
    seconds: 1.5,
    form: KNEE_NEAR_FLOOR,
    keys: [
      top,
      {
        x: -0.06,
        y: 0.9,
        pitch: 8,
        leftLeg: planted(-0.45, 0.1, { y: 0.07, heel: 35, toeOut: 0 }),
      },
      {
        x: -0.25,
        y: 0.76,
        z: (0.12 - backZ) / 4,
        leftLeg: planted(-0.88, backZ, { heel: 50, toeOut: 0 }),
      },
      {
        x: -0.34,
        y: 0.5,
        pitch: 12,
        nod: -6,
        leftLeg: planted(-0.88, backZ, { heel: 72, toeOut: 0 }),
      },
    ],
  };
}

function lateralLunge(arms: ArmPose, gear: Gear[]): Motion {
  return {
    view: [18, 8],
    gear,
    seconds: 1.5,
    form: { end: { leftKnee: [0, 22] } },
    keys: [
      { arms, leftLeg: planted(0, 0.12) },
      { z: 0.1, y: 0.89, pitch: 6, legs: planted(0.03, 0.48, { y: 0.1 }) },
      { x: -0.08, z: 0.4, y: 0.79, pitch: 18, legs: planted(0, 0.82, { toeOut: 14 }) },
      { x: -0.25, z: 0.6, y: 0.59, pitch: 40, nod: -20 },
    ],
  };
}

function stepUp(arms: ArmPose, gear: Gear[]): Motion {
  return {
    view: [66, 8],
    gear: [block(0.24, 0.68, 0.4), ...gear],
    seconds: 1.6,
    poster: 0.3,
    form: { end: { knee: [0, 12] } },
    keys: [
      {
        y: 0.925,
        pitch: 6,
        arms,
        legs: planted(0.38, 0.11, { y: 0.4 }),
        leftLeg: planted(-0.04, 0.11),
      },
      { x: 0.13, y: 0.98, pitch: 22, leftLeg: planted(-0.04, 0.11, { heel: 35 }) },
      { x: 0.3, y: 1.27, pitch: 12, leftLeg: planted(0.02, 0.11, { y: 0.43, heel: 28 }) },
      { x: 0.39, y: 1.333, pitch: 0, leftLeg: planted(0.38, 0.11, { y: 0.4 }) },
    ],
  };
}

function rearFootRaised(arms: ArmPose, gear: Gear[]): Motion {
  return {
    view: [68, 8],
    gear: [benchAcross(-0.6), ...gear],
    form: { end: { hipOverKnee: [-0.05, 0.08] } },
    keys: [
      {
        x: 0.08,
        y: 0.87,
        pitch: 8,
        arms,
        legs: planted(0.36, 0.11),
        leftLeg: ankleAt([-0.47, 0.5, 0.1], 148),
      },
      { x: -0.02, y: 0.54, pitch: 20, nod: -8 },
    ],
  };
}

export const lunges = {
  'split-squat': splitSquat(ON_HIPS, []),
  'dumbbell-split-squat': splitSquat(HANGING, [dumbbells]),
  'bulgarian-split-squat': rearFootRaised(HANGING, [dumbbells]),
  'bodyweight-bulgarian-split-squat': rearFootRaised(ON_HIPS, []),
  'reverse-lunge': reverseLunge({ arms: ON_HIPS }, []),
  'dumbbell-reverse-lunge': reverseLunge({ arms: HANGING }, [dumbbells]),
  'barbell-reverse-lunge': reverseLunge({ arms: BAR_ON_BACK, thumb: OVERHAND, pitch: 5 }, [
    barbell,
  ]),
  'curtsy-lunge': reverseLunge({ arms: CLASPED }, [], -0.36),
  'forward-lunge': {
    view: [66, 8],
    seconds: 1.4,
    alternate: true,
    form: KNEE_NEAR_FLOOR,
    keys: [
      { arms: CLASPED, leftLeg: planted(0, 0.12) },
      { x: 0.14, y: 0.915, legs: planted(0.42, 0.12, { y: 0.16, heel: -8 }) },
      { x: 0.45, y: 0.76, legs: planted(0.92, 0.12), leftLeg: planted(0, 0.12, { heel: 35 }) },
      { x: 0.56, y: 0.52, pitch: 6, leftLeg: planted(0, 0.12, { heel: 72 }) },
    ],
  },
  // The camera travels with the figure, so the planted feet slide back.
  'walking-lunge': {
    view: [68, 8],
    gear: [dumbbells],
    play: 'flow',
    alternate: true,
    seconds: 2.2,
    poster: 0.6,
    keys: [
      {
        x: 0,
        y: 0.925,
        pitch: 4,
        arms: HANGING,
        legs: planted(-0.08, 0.11, { y: 0.12, heel: 25 }),
        leftLeg: planted(0, 0.11),
      },
      {
        y: 0.89,
        legs: planted(0.33, 0.11, { y: 0.12, heel: -8 }),
        leftLeg: planted(-0.24, 0.11, { heel: 6 }),
      },
      { y: 0.74, legs: planted(0.45, 0.11), leftLeg: planted(-0.47, 0.11, { heel: 40 }) },
      { y: 0.52, pitch: 8, legs: planted(0.37, 0.11), leftLeg: planted(-0.55, 0.11, { heel: 72 }) },
      { y: 0.6, pitch: 15, legs: planted(0.31, 0.11), leftLeg: planted(-0.61, 0.11, { heel: 68 }) },
      {
        y: 0.82,
        pitch: 13,
        legs: planted(0.15, 0.11),
        leftLeg: planted(-0.62, 0.11, { y: 0.04, heel: 62 }),
      },
    ],
  },
  'lateral-lunge': lateralLunge(CLASPED, []),
  'dumbbell-lateral-lunge': lateralLunge(GOBLET, [cuppedDumbbell]),
  'cossack-squat': {
    view: [14, 10],
    alternate: true,
    seconds: 1.5,
    form: { end: { hipOverKnee: [-0.2, 0], leftKnee: [0, 25] } },
    keys: [
      { x: 0, y: 0.81, pitch: 5, arms: CLASPED, legs: planted(0, 0.52, { toeOut: 25 }) },
      { x: -0.1, z: 0.19, y: 0.655, pitch: 24 },
      {
        x: -0.17,
        z: 0.355,
        y: 0.37,
        pitch: 36,
        nod: -20,
        leftLeg: ankleAt([0, 0.08, 0.52], -55, { toeOut: 55, knee: [0.4, 1, 0] }),
      },
    ],
  },
  'step-up': stepUp(ON_HIPS, []),
  'dumbbell-step-up': stepUp(HANGING, [dumbbells]),
} satisfies Record<string, Motion>;
