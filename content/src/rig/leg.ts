import { clamp } from 'es-toolkit';
import {
  type Aim,
  aimByAngles,
  type Angles,
  ANKLE_TO_BALL,
  BONES,
  LEG_BONES,
  placeBones,
} from './bones.ts';
import { directionIn, type Frame, moved, pointIn, tilted, WORLD } from './frame.ts';
import { type Blend, mix } from './mix.ts';
import {
  across,
  between,
  cross,
  distance,
  dot,
  length,
  minus,
  plus,
  scaled,
  towards,
  unit,
  type Vector,
} from './vector.ts';

interface PinnedFoot {
  /** Which point of the foot is pinned. */
  kind: 'ball' | 'ankle';
  point: Vector;
  /** How far the heel is raised: 90 points the toes at the floor. */
  heel: number;
  toeOut: number;
  /** Where the knee points. With no length, it follows the toes. */
  knee: Vector;
}

export type LegPose = ({ kind: 'free'; toes: number } & Angles) | PinnedFoot | Blend<LegPose>;

export interface Leg {
  hip: Frame;
  knee: Frame;
  ankle: Frame;
  ball: Frame;
  /** Where the pose wanted the ankle, which may be out of reach. */
  footTarget: Frame;
}

type FootAim = Aim & { foot: Frame; toeBend: number };

const MAX_TOE_BEND = 80;

function overToes(hip: Vector, ankle: Vector, foot: Frame): Vector {
  const ahead = unit(cross(foot.side, towards(hip, ankle)));
  const [, { at: knee }] = placeBones(hip, LEG_BONES, { target: ankle, pole: ahead }, -1);
  const middle = between(hip, ankle);
  const inside = dot(minus(ankle, knee), foot.side) * clamp(distance(knee, middle) / 0.3, 0, 1);
  return plus(minus(plus(knee, foot.side, inside), middle), ahead, 0.05);
}

function pinnedAim({ kind, point, heel, toeOut, knee }: PinnedFoot, hip: Vector): FootAim {
  const foot = tilted(tilted(WORLD, 0, 0, toeOut), 0, heel, 0);
  const target = kind === 'ball' ? minus(point, directionIn(foot, ANKLE_TO_BALL)) : point;
  // Past their limit the toes uncurl, and the foot comes to lie on its top.
  const toeBend = kind === 'ball' ? Math.max(0, Math.min(heel, 2 * MAX_TOE_BEND - heel)) : 0;
  const pole = plus(knee, unit(overToes(hip, target, foot)), Math.max(0, 1 - length(knee)));
  return { target, pole, foot, toeBend };
}

function aimOf(pose: LegPose, hip: Frame): FootAim {
  if (pose.kind === 'blend') return mix(aimOf(pose.from, hip), aimOf(pose.to, hip), pose.share);
  if (pose.kind !== 'free') return pinnedAim(pose, hip.at);
  const aim = aimByAngles(hip, LEG_BONES, pose, -1);
  const [, shin] = placeBones(hip.at, LEG_BONES, aim, -1);
  const foot = tilted({ ...shin, up: scaled(shin.up, -1) }, 0, pose.toes, 0);
  return { ...aim, foot, toeBend: 0 };
}

/** Places a right leg. `root` is the hip joint, with the pelvis's axes. */
export function placeLeg(pose: LegPose, root: Frame): Leg {
  const aim = aimOf(pose, root);
  const [hip, knee] = placeBones(root.at, LEG_BONES, aim, -1);
  const front = unit(aim.foot.front);
  const up = across(aim.foot.up, front);
  const ankle = { at: pointIn(knee, [0, BONES.shin, 0]), front, up, side: cross(front, up) };
  return {
    hip,
    knee,
    ankle,
    ball: tilted(moved(ankle, ANKLE_TO_BALL), 0, -aim.toeBend, 0),
    footTarget: { ...ankle, at: aim.target },
  };
}
