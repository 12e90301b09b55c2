import type { ArmPose } from './arm.ts';
import type { LegPose } from './leg.ts';
import { planted, swing } from './limbs.ts';
import { mix, mixLimbs } from './mix.ts';
import { ORIGIN, type Vector } from './vector.ts';

/** Angles are positive forward, or to the figure's right. */
export interface Pose {
  /** The pelvis: its place, then its lean sideways and forward, and its turn. */
  x: number;
  y: number;
  z: number;
  roll: number;
  pitch: number;
  turn: number;
  /** The spine, from pelvis to chest. */
  sideBend: number;
  bend: number;
  twist: number;
  /** The head, on the chest. */
  headTilt: number;
  nod: number;
  /** The shoulder blades, in metres up and forward. */
  shrug: number;
  spread: number;
  /** Both arms, unless the left has a pose of its own; likewise the legs. */
  arms: ArmPose;
  leftArm: ArmPose | null;
  legs: LegPose;
  leftLeg: LegPose | null;
  /** Where thumbs point, in the chest's axes. With no length the grip is neutral. */
  thumb: Vector;
  openHands: boolean;
}

export const STANDING: Pose = {
  x: 0.02,
  y: 0.933,
  z: 0,
  roll: 0,
  pitch: 0,
  turn: 0,
  sideBend: 0,
  bend: 0,
  twist: 0,
  headTilt: 0,
  nod: 0,
  shrug: 0,
  spread: 0,
  arms: swing(7, 90, 6),
  leftArm: null,
  legs: planted(0, 0.12),
  leftLeg: null,
  thumb: ORIGIN,
  openHands: false,
};

/** The same pose on the other side. */
export function otherSide<Posed extends Pose>(pose: Posed): Posed {
  return {
    ...pose,
    z: -pose.z,
    roll: -pose.roll,
    turn: -pose.turn,
    sideBend: -pose.sideBend,
    twist: -pose.twist,
    headTilt: -pose.headTilt,
    arms: pose.leftArm ?? pose.arms,
    leftArm: pose.arms,
    legs: pose.leftLeg ?? pose.legs,
    leftLeg: pose.legs,
  };
}

export function poseBetween<Posed extends Pose>(from: Posed, to: Posed, share: number): Posed {
  return {
    ...mix(from, to, share),
    arms: mixLimbs(from.arms, to.arms, share),
    leftArm: mixLimbs(from.leftArm ?? from.arms, to.leftArm ?? to.arms, share),
    legs: mixLimbs(from.legs, to.legs, share),
    leftLeg: mixLimbs(from.leftLeg ?? from.legs, to.leftLeg ?? to.legs, share),
  };
}
