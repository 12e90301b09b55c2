import { covers, type Patch } from '../shapes/muscles.ts';
import type { Solid } from '../shapes/solid.ts';
import type { Camera } from './camera.ts';
import { eachTriangle, handedness, meshOf, type Vertex } from './mesh.ts';
import { type Paint, PAINTS } from './palette.ts';

/** The depth of a sample that nothing covers. */
export const EMPTY = -99;

export interface Tint {
  patch: Patch;
  paint: Paint;
}

/** A square of samples. Depth is kept for each, since a bar is both before and behind the body. */
export interface Raster {
  size: number;
  depths: Float32Array;
  colours: Uint8Array;
}

export function createRaster(size: number): Raster {
  return { size, depths: new Float32Array(size * size), colours: new Uint8Array(size * size * 3) };
}

function tintAt(tints: readonly Tint[], along: number, angle: number): Paint | undefined {
  for (const { patch, paint } of tints) if (covers(patch, along, angle)) return paint;
  return undefined;
}

function higher(a: Vertex, b: Vertex): Vertex {
  return a.y <= b.y ? a : b;
}

function lower(a: Vertex, b: Vertex): Vertex {
  return a.y <= b.y ? b : a;
}

/** Where an edge crosses a row. */
function crossing(from: Vertex, to: Vertex, y: number): number {
  return from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);
}

export function paintSolid(
  { size, depths, colours }: Raster,
  solid: Solid,
  camera: Camera,
  allTints: readonly Tint[],
): void {
  const plain = PAINTS[solid.material];
  const tints = allTints.filter(({ patch }) => patch.part === solid.part);
  const facing = handedness(solid);
  eachTriangle(meshOf(solid, camera), (a, b, c) => {
    const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
    if (area * facing >= 0) return;
    const highest = higher(a, higher(b, c));
    const lowest = lower(a, lower(b, c));
    const middle = lower(higher(a, b), higher(lower(a, b), c));
    const top = Math.max(0, Math.ceil(highest.y * size));
    const bottom = Math.min(size, lowest.y * size);
    for (let row = top; row < bottom; row++) {
      const y = row / size - a.y;
      const long = crossing(highest, lowest, row / size);
      const short =
        row / size < middle.y
          ? crossing(highest, middle, row / size)
          : crossing(middle, lowest, row / size);
      const right = Math.min(size - 1, Math.max(long, short) * size);
      for (
        let column = Math.max(0, Math.ceil(Math.min(long, short) * size));
        column <= right;
        column++
      ) {
        const x = column / size - a.x;
        const ofB = (x * (c.y - a.y) - (c.x - a.x) * y) / area;
        const ofC = ((b.x - a.x) * y - x * (b.y - a.y)) / area;
        const ofA = 1 - ofB - ofC;
        const sample = row * size + column;
        const depth = a.depth * ofA + b.depth * ofB + c.depth * ofC;
        if (depth <= (depths[sample] ?? EMPTY)) continue;
        depths[sample] = depth;
        const along = a.along * ofA + b.along * ofB + c.along * ofC;
        const paint = tintAt(tints, along, a.angle * ofA + b.angle * ofB + c.angle * ofC) ?? plain;
        const light = a.light * ofA + b.light * ofB + c.light * ofC;
        const lit = Math.min(1, Math.max(0, (light + 0.3) / 1.28));
        colours[sample * 3] = paint[0][0] * (1 - lit) + paint[1][0] * lit;
        colours[sample * 3 + 1] = paint[0][1] * (1 - lit) + paint[1][1] * lit;
        colours[sample * 3 + 2] = paint[0][2] * (1 - lit) + paint[1][2] * lit;
      }
    }
  });
}
