import { atHeight, between, distance, FORWARD, length, RIGHT, type Vector } from '../rig/vector.ts';
import type { Solid } from '../shapes/solid.ts';
import { type Camera, extent } from './camera.ts';
import { BACKDROP, MAT, SHADOW } from './palette.ts';

const MAT_MARGIN = 0.08;
const HALF_MAT_WIDTH = 0.34;
const SHADOW_HEIGHT = 0.85;
const SHADOW_BLUR = 0.05;

/** The corners, in order, of a mat that lies under all these points. */
export function matUnder(points: readonly Vector[]): Vector[] {
  const edges = (axis: Vector): [number, number] => {
    const [least, most] = extent(points, axis);
    const half = Math.max(HALF_MAT_WIDTH, (most - least) / 2 + MAT_MARGIN);
    return [(least + most) / 2 - half, (least + most) / 2 + half];
  };
  const [back, front] = edges(FORWARD);
  const [left, right] = edges(RIGHT);
  return [
    [back, 0, left],
    [front, 0, left],
    [front, 0, right],
    [back, 0, right],
  ];
}

/** The RGB picture of the empty room. */
export function drawBackdrop(size: number, camera: Camera, mat: readonly Vector[]): Uint8Array {
  const corners = mat.map(camera.project);
  const edges = corners.map((from, index) => {
    const to = corners[(index + 1) % corners.length] ?? from;
    const [across, down] = [to[0] - from[0], to[1] - from[1]];
    const scale = size / Math.hypot(across, down);
    return (x: number, y: number): number =>
      (across * (y - from[1]) - down * (x - from[0])) * scale;
  });
  const picture = new Uint8Array(size * size * 3);
  for (let pixel = 0; pixel < size * size; pixel++) {
    let inside = Math.sign(edges.length);
    for (const edge of edges)
      inside = Math.min(inside, edge((pixel % size) / size, Math.floor(pixel / size) / size));
    picture.set(inside > 0 ? between(BACKDROP, MAT, inside) : BACKDROP, pixel * 3);
  }
  return picture;
}

/** Balls along a solid, which stand in for it when it casts its shadow. */
function blobsOf({ rings }: Solid): { at: Vector; radius: number }[] {
  const blobs = [];
  let last: Vector | undefined;
  for (const { at, front, side } of rings.slice(3, -3)) {
    const radius = Math.min(0.12, (length(front) + length(side)) / 2);
    const steps = last ? Math.floor(distance(last, at) / 0.025) : 1;
    for (let step = 1; step <= steps; step++)
      blobs.push({ at: between(last ?? at, at, step / steps), radius });
    if (steps > 0) last = at;
  }
  return blobs.filter(({ at, radius }) => radius > 0.012 && at[1] < SHADOW_HEIGHT);
}

/** Drops the solids straight onto the floor: darkest at contact, and fading with height. */
export function castShadows(
  picture: Uint8Array,
  size: number,
  camera: Camera,
  solids: readonly Solid[],
): void {
  const shade = new Float32Array(size * size);
  const pixelsPerMeter = (camera.project(camera.right)[0] - camera.project([0, 0, 0])[0]) * size;
  for (const { at, radius } of solids.flatMap(blobsOf)) {
    const gap = Math.max(0, at[1] - radius);
    const darkest = 0.12 * (1 - gap / SHADOW_HEIGHT) + 0.26 * Math.exp(-8 * gap);
    const [x, y] = camera.project(atHeight(at, 0));
    const halfWidth = (radius + SHADOW_BLUR) * pixelsPerMeter;
    const halfHeight = halfWidth * camera.toViewer[1] + size / 150;
    for (let row = Math.ceil(y * size - halfHeight); row < y * size + halfHeight; row++) {
      for (let column = Math.ceil(x * size - halfWidth); column < x * size + halfWidth; column++) {
        const inside =
          1 - ((column - x * size) / halfWidth) ** 2 - ((row - y * size) / halfHeight) ** 2;
        const pixel = row * size + column;
        if (inside > 0)
          shade[pixel] = Math.max(shade[pixel] ?? 0, darkest * inside * inside * (3 - 2 * inside));
      }
    }
  }
  for (let pixel = 0; pixel < shade.length; pixel++) {
    const share = shade[pixel] ?? 0;
    for (let channel = 0; share > 0 && channel < 3; channel++) {
      const index = pixel * 3 + channel;
      picture[index] = (picture[index] ?? 0) * (1 - share) + (SHADOW[channel] ?? 0) * share + 0.5;
    }
  }
}
