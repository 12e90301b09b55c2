import { type ArmPose, ARMS_LENGTH, atArmsLength } from './arm.ts';
import { ANKLE_TO_BALL } from './bones.ts';
import type { LegPose } from './leg.ts';
import { cos, FORWARD, length, ORIGIN, plus, sin, unit, UP, type Vector } from './vector.ts';

// The words in which motions place limbs. For either side, z runs outward. A `pole` is where the
// elbow points, in the chest's axes.

const WRIST_HEIGHT = 0.03;
const BALL_HEIGHT = 0.025;

/** An offset that is too far gives a straight arm, so an x or y of 1 means "all the way". */
function withinReach(offset: Vector): { point: Vector; straight: number } {
  return length(offset) > ARMS_LENGTH
    ? { point: atArmsLength(offset), straight: 1 }
    : { point: offset, straight: 0 };
}

/** An arm by its angles to the chest. */
export function swing(lift: number, plane: number, elbow: number, roll = 0): ArmPose {
  return { kind: 'swing', lift, plane, bend: elbow, roll };
}

/** An arm by its angles to a plumb line, however the chest leans. */
export function plumb(lift: number, plane: number, elbow: number, roll = 0): ArmPose {
  return { kind: 'plumb', lift, plane, bend: elbow, roll };
}

/** A hand so far from its shoulder, in the room's axes. */
export function reach(offset: Vector, pole: Vector): ArmPose {
  return { kind: 'reach', ...withinReach(offset), pole };
}

/** A hand so far from its shoulder, in the chest's axes. */
export function carry(offset: Vector, pole: Vector): ArmPose {
  return { kind: 'carry', ...withinReach(offset), pole };
}

/** A hand at a place in the room. */
export function grasp(point: Vector, pole: Vector): ArmPose {
  return { kind: 'grasp', point, pole };
}

/** A hand flat on a surface. */
export function palm(surface: Vector, pole: Vector, fingers = FORWARD): ArmPose {
  return { kind: 'palm', point: plus(surface, UP, WRIST_HEIGHT), pole, fingers: unit(fingers) };
}

/** A foot on a surface `y` high. It pivots on its ball, and is flat with its ankle over x and z. */
export function planted(
  x: number,
  z: number,
  { y = 0, heel = 0, toeOut = 6, knee = ORIGIN } = {},
): LegPose {
  const [toBall] = ANKLE_TO_BALL;
  const point: Vector = [x + toBall * cos(toeOut), y + BALL_HEIGHT, z + toBall * sin(toeOut)];
  return { kind: 'ball', point, heel, toeOut, knee };
}

/** An ankle at a place in the room. */
export function ankleAt(point: Vector, heel: number, { toeOut = 0, knee = ORIGIN } = {}): LegPose {
  return { kind: 'ankle', point, heel, toeOut, knee };
}

/** A leg by its angles to the pelvis. `toes` points the foot. */
export function leg(hip: number, knee: number, { plane = 0, roll = 0, toes = 15 } = {}): LegPose {
  return { kind: 'free', lift: hip, plane, bend: knee, roll, toes };
}
