import {
  FORWARD,
  mirrored,
  ORIGIN,
  plus,
  RIGHT,
  rotated,
  scaled,
  UP,
  type Vector,
} from './vector.ts';

/** A place and three axes. Along a bone, `up` runs from its root to its tip. */
export interface Frame {
  at: Vector;
  front: Vector;
  up: Vector;
  side: Vector;
}

export const WORLD: Frame = { at: ORIGIN, front: FORWARD, up: UP, side: RIGHT };

export function directionIn({ front, up, side }: Frame, [x, y, z]: Vector): Vector {
  return plus(plus(scaled(front, x), up, y), side, z);
}

export function pointIn(frame: Frame, offset: Vector): Vector {
  return plus(frame.at, directionIn(frame, offset));
}

export function moved(frame: Frame, offset: Vector): Frame {
  return { ...frame, at: pointIn(frame, offset) };
}

export function turned({ at, front, up, side }: Frame, axis: Vector, degrees: number): Frame {
  if (degrees === 0) return { at, front, up, side };
  return {
    at,
    front: rotated(front, axis, degrees),
    up: rotated(up, axis, degrees),
    side: rotated(side, axis, degrees),
  };
}

/** Leans to its right, then forward, then turns to its right. */
export function tilted(frame: Frame, roll: number, pitch: number, turn: number): Frame {
  const rolled = turned(frame, frame.front, roll);
  const pitched = turned(rolled, rolled.side, -pitch);
  return turned(pitched, pitched.up, -turn);
}

export function mirroredFrame({ at, front, up, side }: Frame): Frame {
  return { at: mirrored(at), front: mirrored(front), up: mirrored(up), side: mirrored(side) };
}
