import { cross, dot, minus, ORIGIN, plus, scaled, unit, type Vector } from '../rig/vector.ts';
import type { Solid } from '../shapes/solid.ts';
import type { Camera } from './camera.ts';

export interface Vertex {
  /** In the picture, from 0 to 1. */
  x: number;
  y: number;
  depth: number;
  /** How squarely it faces the light, from -1 to 1. */
  light: number;
  /** Where it is on its solid, for painting muscles. */
  along: number;
  angle: number;
}

export function surfaceOf({ rings, outline }: Solid): Vector[][] {
  return rings.map(({ at, front, side }) =>
    outline.map(([a, b]) => plus(plus(at, front, a), side, b)),
  );
}

/** 1 or -1: left limbs are mirror images, whose rings run the other way round. */
export function handedness({ rings }: Solid): number {
  const [first, middle, last] = [rings[0], rings[rings.length >> 1], rings.at(-1)];
  if (!first || !middle || !last) return 1;
  return Math.sign(dot(cross(middle.front, middle.side), minus(last.at, first.at)));
}

/** A row of vertices for each ring, ending with its first again so that angles do not wrap. */
export function meshOf(solid: Solid, camera: Camera): Vertex[][] {
  const { right, up, toViewer, project } = camera;
  const lamp = scaled(
    unit(plus(plus(scaled(right, -0.4), up, 0.68), toViewer, 0.62)),
    handedness(solid),
  );
  const surface = surfaceOf(solid);
  const count = solid.outline.length;
  return solid.rings.map(({ along }, row) => {
    const pointAt = (step: number, index: number): Vector =>
      (surface[row + step] ?? surface[row])?.[index % count] ?? ORIGIN;
    const vertices: Vertex[] = [];
    for (let index = 0; index <= count; index++) {
      const round = minus(pointAt(0, index + 1), pointAt(0, index + count - 1));
      const lengthways = minus(pointAt(1, index), pointAt(row === 0 ? 0 : -1, index));
      const seen = project(pointAt(0, index));
      const light = dot(unit(cross(round, lengthways)), lamp);
      vertices.push({
        x: seen[0],
        y: seen[1],
        depth: seen[2],
        light,
        along,
        angle: (360 * index) / count,
      });
    }
    return vertices;
  });
}

export function eachTriangle(
  mesh: Vertex[][],
  visit: (a: Vertex, b: Vertex, c: Vertex) => void,
): void {
  let below: Vertex[] = [];
  for (const row of mesh) {
    for (let index = 1; index < below.length; index++) {
      const a = below[index - 1];
      const b = below[index];
      const c = row[index];
      const d = row[index - 1];
      if (!a || !b || !c || !d) continue;
      visit(a, b, c);
      visit(a, c, d);
    }
    below = row;
  }
}
