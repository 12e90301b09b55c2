import { clamp } from 'es-toolkit';
import { directionIn, type Frame, turned } from './frame.ts';
import { across, cos, cross, distance, plus, scaled, sin, towards, type Vector } from './vector.ts';

/** A figure about 1.77 m tall. */
export const BONES = {
  thigh: 0.43,
  shin: 0.43,
  upperArm: 0.31,
  forearm: 0.26,
  wristToGrip: 0.07,
  halfHips: 0.088,
  halfShoulders: 0.19,
};

export const ANKLE_TO_BALL: Vector = [0.135, -0.05, 0];

export type BonePair = readonly [upper: number, lower: number];

export const LEG_BONES: BonePair = [BONES.thigh, BONES.shin];
export const ARM_TO_GRIP: BonePair = [BONES.upperArm, BONES.forearm + BONES.wristToGrip];

/** Where a limb should end, and which way its elbow or knee should point. */
export interface Aim {
  target: Vector;
  pole: Vector;
}

/** A limb given by its joints. With all of them at 0 it hangs straight down. */
export interface Angles {
  lift: number;
  /** Which way it is lifted: 0 forward, 90 outward. */
  plane: number;
  /** Outward rotation about the upper bone. */
  roll: number;
  bend: number;
}

/** From root to tip, when the joint between is bent by so much. */
export function span([upper, lower]: BonePair, bend: number): number {
  return Math.sqrt(upper ** 2 + lower ** 2 + 2 * upper * lower * cos(bend));
}

/** `folds` is 1 for an elbow, which closes forward, and -1 for a knee. */
export function aimByAngles(root: Frame, bones: BonePair, angles: Angles, folds: 1 | -1): Aim {
  const { lift, plane, roll, bend } = angles;
  const axis = directionIn(root, [-sin(plane), 0, cos(plane)]);
  const upper = turned(turned(root, root.up, -roll), axis, lift);
  const tip: Vector = [folds * bones[1] * sin(bend), -bones[0] - bones[1] * cos(bend), 0];
  return {
    target: plus(root.at, directionIn(upper, tip)),
    pole: directionIn(upper, [-folds * cos(bend / 2), -sin(bend / 2), 0]),
  };
}

/** Two-bone IK. Fronts come from the hinge, so muscles keep their side when the limb straightens. */
export function placeBones(
  root: Vector,
  [upper, lower]: BonePair,
  { target, pole }: Aim,
  folds: 1 | -1,
): [upper: Frame, lower: Frame] {
  const line = towards(root, target);
  const reach = clamp(distance(root, target), 0.06, upper + lower - 1e-7);
  const along = (upper ** 2 - lower ** 2 + reach ** 2) / (2 * reach);
  const out = across(pole, line);
  const joint = plus(plus(root, line, along), out, Math.sqrt(Math.max(0, upper ** 2 - along ** 2)));
  const side = scaled(cross(out, line), folds);
  const bone = (at: Vector, tip: Vector): Frame => {
    const up = towards(at, tip);
    return { at, front: cross(side, up), up, side };
  };
  return [bone(root, joint), bone(joint, plus(root, line, reach))];
}
