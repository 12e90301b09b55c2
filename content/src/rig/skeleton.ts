import { clamp, mapValues } from 'es-toolkit';
import { type Arm, placeArm } from './arm.ts';
import { BONES } from './bones.ts';
import { type Frame, mirroredFrame, moved, tilted, WORLD } from './frame.ts';
import { type Leg, placeLeg } from './leg.ts';
import { otherSide, type Pose } from './pose.ts';
import { plus, scaled, type Vector } from './vector.ts';

export type Joint = keyof (Arm & Leg);
export type Side = Record<Joint, Frame>;

export interface Skeleton {
  pose: Pose;
  pelvis: Frame;
  chest: Frame;
  head: Frame;
  right: Side;
  left: Side;
}

const SPINE_STEPS = 6;
const CHEST_HEIGHT = 0.5;

/** The spine so many metres above the hips. It bends between the waist and the ribs. */
export function spineAt(pose: Pose, height: number): Frame {
  const pelvis = tilted(
    { ...WORLD, at: [pose.x, pose.y, pose.z] },
    pose.roll,
    pose.pitch,
    pose.turn,
  );
  const axesAt = (along: number): Frame => {
    const share = clamp((along - 0.08) / 0.3, 0, 1);
    return tilted(pelvis, pose.sideBend * share, pose.bend * share, pose.twist * share);
  };
  const step = height / SPINE_STEPS;
  let { at } = pelvis;
  for (let index = 0.5; index < SPINE_STEPS; index++) at = plus(at, axesAt(index * step).up, step);
  return { ...axesAt(height), at };
}

function rightSide(pose: Pose, pelvis: Frame, chest: Frame): Side {
  const shoulder = moved(chest, [pose.spread, pose.shrug - 0.01, BONES.halfShoulders]);
  return {
    ...placeArm(pose.arms, shoulder, pose.thumb),
    ...placeLeg(pose.legs, moved(pelvis, [0, 0, BONES.halfHips])),
  };
}

function inMirror(trunk: Frame): Frame {
  const image = mirroredFrame(trunk);
  return { ...image, side: scaled(image.side, -1) };
}

export function skeletonOf(pose: Pose): Skeleton {
  const pelvis = spineAt(pose, 0);
  const chest = spineAt(pose, CHEST_HEIGHT);
  const neck = tilted(moved(chest, [0, 0.06, 0]), pose.headTilt, pose.nod, 0);
  return {
    pose,
    pelvis,
    chest,
    head: moved(neck, [0.015, 0.155, 0]),
    right: rightSide(pose, pelvis, chest),
    // The left side is the right side of the figure in a mirror.
    left: mapValues(rightSide(otherSide(pose), inMirror(pelvis), inMirror(chest)), mirroredFrame),
  };
}

export function jointsOf({ head, left, right }: Skeleton): Vector[] {
  return [head, ...Object.values(left), ...Object.values(right)].map(({ at }) => at);
}
