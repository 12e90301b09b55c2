import type { Motion } from '../rig/motion.ts';
import { cos, cross, dot, sin, unit, UP, type Vector } from '../rig/vector.ts';

const FILLED = 0.88;

/** Orthographic and still. */
export interface Camera {
  right: Vector;
  up: Vector;
  toViewer: Vector;
  /** Across and down the picture, from 0 to 1, and metres towards the viewer. */
  project: (point: Vector) => Vector;
}

export function extent(points: readonly Vector[], axis: Vector): [least: number, most: number] {
  let [least, most] = [Infinity, -Infinity];
  for (const point of points) {
    least = Math.min(least, dot(point, axis));
    most = Math.max(most, dot(point, axis));
  }
  return [least, most];
}

/** The camera that just takes in all these points. */
export function cameraFor([azimuth, elevation]: Motion['view'], points: readonly Vector[]): Camera {
  const toViewer: Vector = [
    cos(azimuth) * cos(elevation),
    sin(elevation),
    sin(azimuth) * cos(elevation),
  ];
  const right = unit(cross(UP, toViewer));
  const up = cross(toViewer, right);
  const [leftmost, rightmost] = extent(points, right);
  const [bottom, top] = extent(points, up);
  const scale = FILLED / Math.max(rightmost - leftmost, top - bottom);
  return {
    right,
    up,
    toViewer,
    project: (point) => [
      0.5 + (dot(point, right) - (leftmost + rightmost) / 2) * scale,
      0.5 - (dot(point, up) - (bottom + top) / 2) * scale,
      dot(point, toViewer),
    ],
  };
}
