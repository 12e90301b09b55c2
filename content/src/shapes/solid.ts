import { range } from 'es-toolkit';
import { type Frame, pointIn, WORLD } from '../rig/frame.ts';
import {
  across,
  between,
  cos,
  cross,
  distance,
  FORWARD,
  minus,
  plus,
  scaled,
  sin,
  towards,
  UP,
  type Vector,
} from '../rig/vector.ts';
import { type Profile, sectionAt, taper } from './profile.ts';

export type Material = 'body' | 'dark' | 'steel' | 'weight' | 'band' | 'wall';
export type BodyPart = 'head' | 'torso' | 'thigh' | 'shin' | 'upperArm' | 'forearm';

/** A cross-section: its centre and two half-axes. */
export interface Ring {
  at: Vector;
  front: Vector;
  side: Vector;
  along: number;
}

/** Everything drawn is a skin over rings. */
export interface Solid {
  rings: Ring[];
  /** A ring's points, in its half-axes. */
  outline: readonly (readonly [front: number, side: number])[];
  material: Material;
  part?: BodyPart;
}

function circle(points: number): Solid['outline'] {
  return range(points).map((index) => [cos((360 * index) / points), sin((360 * index) / points)]);
}

const ROUGH = circle(10);
const ROUND = circle(20);
export const SMOOTH = circle(36);

// Points close beside each corner keep the faces flat when normals are averaged.
const SQUARE = [0, 90, 180, 270].flatMap((turn) =>
  [-0.96, -0.95, 0.95, 0.96].map(
    (offset) => [cos(turn) - offset * sin(turn), sin(turn) + offset * cos(turn)] as const,
  ),
);

function outlineFor(radius: number): Solid['outline'] {
  if (radius < 0.027) return ROUGH;
  return radius < 0.09 ? ROUND : SMOOTH;
}

export function ring(frame: Frame, offset: Vector, depth: number, width: number, along = 0): Ring {
  return {
    at: pointIn(frame, offset),
    front: scaled(frame.front, depth),
    side: scaled(frame.side, width),
    along,
  };
}

function frameAlong(from: Vector, to: Vector, facing?: Vector): Frame {
  const up = towards(from, to);
  const front = across(facing ?? (Math.abs(up[1]) > 0.9 ? FORWARD : UP), up);
  return { at: from, front, up, side: cross(front, up) };
}

const CAP_ANGLES = [22, 45, 68, 89.9];

/** A profile along a bone, with rounded ends. */
export function flesh(bone: Frame, length: number, profile: Profile, material: Material): Solid {
  const ringAt = (along: number, capAngle: number): Ring => {
    const [depth, width, forward] = sectionAt(profile, along);
    const height = along * length + sin(capAngle) * Math.min(depth, width);
    return ring(
      bone,
      [forward, height, 0],
      depth * cos(capAngle),
      width * cos(capAngle),
      height / length,
    );
  };
  const steps = profile.length > 2 ? 12 : 1;
  const rings = [
    ...CAP_ANGLES.toReversed().map((angle) => ringAt(0, -angle)),
    ...range(steps + 1).map((step) => ringAt(step / steps, 0)),
    ...CAP_ANGLES.map((angle) => ringAt(1, angle)),
  ];
  return { rings, outline: outlineFor(profile[0][2]), material };
}

export function capsule(
  from: Vector,
  to: Vector,
  profile: Profile,
  material: Material,
  facing?: Vector,
): Solid {
  return flesh(frameAlong(from, to, facing), distance(from, to), profile, material);
}

export function ball(centre: Vector, radius: number, material: Material): Solid {
  return capsule(centre, plus(centre, UP, 0.001), taper(radius), material);
}

function bevelled(frame: Frame, length: number, depth: number, width: number): Ring[] {
  const bevel = Math.min(0.007, depth / 4, width / 4, length / 3);
  const end = (height: number, inward: number): Ring[] => [
    ring(frame, [0, height, 0], depth / 1000, width / 1000),
    ring(frame, [0, height, 0], depth - bevel * 1.2, width - bevel * 1.2),
    ring(frame, [0, height, 0], depth - bevel, width - bevel),
    ring(frame, [0, height + inward, 0], depth, width),
    ring(frame, [0, height + inward * 1.2, 0], depth, width),
  ];
  return [...end(0, bevel), ...end(length, -bevel).toReversed()];
}

export function rod(from: Vector, to: Vector, radius: number, material: Material = 'steel'): Solid {
  const rings = bevelled(frameAlong(from, to), distance(from, to), radius, radius);
  return { rings, outline: outlineFor(radius), material };
}

/** A board whose middle line runs between two points, and whose width runs left to right. */
export function board(
  from: Vector,
  to: Vector,
  width: number,
  thickness: number,
  material: Material,
): Solid {
  const frame = frameAlong(from, to, cross(WORLD.side, towards(from, to)));
  return {
    rings: bevelled(frame, distance(from, to), thickness / 2, width / 2),
    outline: SQUARE,
    material,
  };
}

/** An upright box between two opposite corners. */
export function box(corner: Vector, opposite: Vector, material: Material): Solid {
  const [x, , z] = between(corner, opposite);
  const [depth, , width] = minus(opposite, corner);
  return board([x, corner[1], z], [x, opposite[1], z], Math.abs(width), Math.abs(depth), material);
}
