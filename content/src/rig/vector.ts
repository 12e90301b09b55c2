import { clamp } from 'es-toolkit';

/** Metres: x is forward, y up, and z the figure's right. Every angle is in degrees. */
export type Vector = readonly [x: number, y: number, z: number];

export const ORIGIN: Vector = [0, 0, 0];
export const FORWARD: Vector = [1, 0, 0];
export const UP: Vector = [0, 1, 0];
export const RIGHT: Vector = [0, 0, 1];

const RADIANS = Math.PI / 180;

export function sin(degrees: number): number {
  return Math.sin(degrees * RADIANS);
}

export function cos(degrees: number): number {
  return Math.cos(degrees * RADIANS);
}

export function plus(a: Vector, b: Vector, times = 1): Vector {
  return [a[0] + b[0] * times, a[1] + b[1] * times, a[2] + b[2] * times];
}

export function minus(a: Vector, b: Vector): Vector {
  return plus(a, b, -1);
}

export function scaled(a: Vector, times: number): Vector {
  return [a[0] * times, a[1] * times, a[2] * times];
}

export function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function length(a: Vector): number {
  return Math.sqrt(dot(a, a));
}

export function distance(a: Vector, b: Vector): number {
  return length(minus(a, b));
}

export function unit(a: Vector): Vector {
  return scaled(a, 1 / (length(a) || 1));
}

export function towards(from: Vector, to: Vector): Vector {
  return unit(minus(to, from));
}

/** The direction nearest to `a` that is square to the unit vector `axis`. */
export function across(a: Vector, axis: Vector): Vector {
  return unit(plus(a, axis, -dot(a, axis)));
}

export function between(a: Vector, b: Vector, share = 0.5): Vector {
  return plus(a, minus(b, a), share);
}

export function angleBetween(a: Vector, b: Vector): number {
  return Math.acos(clamp(dot(unit(a), unit(b)), -1, 1)) / RADIANS;
}

export function rotated(a: Vector, axis: Vector, degrees: number): Vector {
  const swung = plus(scaled(a, cos(degrees)), cross(axis, a), sin(degrees));
  return plus(swung, axis, dot(axis, a) * (1 - cos(degrees)));
}

export function mirrored([x, y, z]: Vector): Vector {
  return [x, y, -z];
}

export function atHeight([x, , z]: Vector, y: number): Vector {
  return [x, y, z];
}
