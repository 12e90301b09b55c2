import {
  type Aim,
  aimByAngles,
  type Angles,
  ARM_TO_GRIP,
  type BonePair,
  BONES,
  placeBones,
  span,
} from './bones.ts';
import { directionIn, type Frame, pointIn, WORLD } from './frame.ts';
import { type Blend, mix } from './mix.ts';
import { across, between, cross, length, ORIGIN, plus, unit, UP, type Vector } from './vector.ts';

export type ArmPose =
  | ({ kind: 'swing' | 'plumb' } & Angles)
  // `straight` is 1 for a straight arm, so it stays 1 all the way between two straight arms.
  | { kind: 'reach' | 'carry'; point: Vector; pole: Vector; straight: number }
  | { kind: 'grasp'; point: Vector; pole: Vector }
  | { kind: 'palm'; point: Vector; pole: Vector; fingers: Vector }
  | Blend<ArmPose>;

export interface Arm {
  shoulder: Frame;
  elbow: Frame;
  /** `up` runs along the fingers, and `side` to the thumb. */
  wrist: Frame;
  grip: Frame;
  /** Where the pose wanted the hand, which may be out of reach. */
  handTarget: Frame;
}

export const ARMS_LENGTH = span(ARM_TO_GRIP, 4);

/** Changes the longer of x and y to straighten the arm, and so keeps the width of the grip. */
export function atArmsLength([x, y, z]: Vector): Vector {
  const rest = (other: number): number => Math.sqrt(ARMS_LENGTH ** 2 - other ** 2 - z ** 2);
  return Math.abs(x) > Math.abs(y)
    ? [Math.sign(x) * rest(y), y, z]
    : [x, Math.sign(y) * rest(x), z];
}

/** `fingers` is as long as the palm is pressed flat: 0 for a free hand, 1 on the floor. */
function aimOf(pose: ArmPose, shoulder: Frame): Aim & { fingers: Vector } {
  const upright = { ...WORLD, at: shoulder.at };
  switch (pose.kind) {
    case 'blend':
      return mix(aimOf(pose.from, shoulder), aimOf(pose.to, shoulder), pose.share);
    case 'swing':
      return { ...aimByAngles(shoulder, ARM_TO_GRIP, pose, 1), fingers: ORIGIN };
    case 'plumb':
      return { ...aimByAngles(upright, ARM_TO_GRIP, pose, 1), fingers: ORIGIN };
    default: {
      const origin = { reach: upright, carry: shoulder, grasp: WORLD, palm: WORLD }[pose.kind];
      return {
        target: pointIn(
          origin,
          'straight' in pose && pose.straight === 1 ? atArmsLength(pose.point) : pose.point,
        ),
        pole: directionIn(shoulder, pose.pole),
        fingers: pose.kind === 'palm' ? pose.fingers : ORIGIN,
      };
    }
  }
}

/** A flat palm is placed by its wrist; any other hand by its grip, which keeps the wrist straight. */
export function armBones(pressed: number): BonePair {
  return [BONES.upperArm, BONES.forearm + BONES.wristToGrip * (1 - pressed)];
}

/** Places a right arm. `root` is the shoulder joint, with the chest's axes. */
export function placeArm(pose: ArmPose, root: Frame, thumb: Vector): Arm {
  const aim = aimOf(pose, root);
  const pressed = length(aim.fingers);
  const bones = armBones(pressed);
  const [shoulder, elbow] = placeBones(root.at, bones, aim, 1);
  const up = unit(plus(aim.fingers, elbow.up, 1 - pressed));
  const freeThumb = plus(directionIn(root, thumb), elbow.front, Math.max(0.01, 1 - length(thumb)));
  const flatThumb = plus(cross(UP, up), [0, 0, -Math.abs(up[1])]);
  const side = across(between(freeThumb, flatThumb, pressed), up);
  const wrist = { at: pointIn(elbow, [0, BONES.forearm, 0]), front: cross(side, up), up, side };
  return {
    shoulder,
    elbow,
    wrist,
    grip: { ...wrist, at: pointIn(elbow, [0, bones[1], 0]) },
    handTarget: { ...wrist, at: aim.target },
  };
}
