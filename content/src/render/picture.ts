import { uniq } from 'es-toolkit';
import type { Clip } from '../clips/clip.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { bodySolids } from '../shapes/body.ts';
import { PATCHES } from '../shapes/muscles.ts';
import { cameraFor } from './camera.ts';
import { castShadows, drawBackdrop, matUnder } from './floor.ts';
import { surfaceOf } from './mesh.ts';
import { OUTLINE, PAINTS } from './palette.ts';
import { createRaster, EMPTY, paintSolid, type Raster } from './raster.ts';

const EDGE_DEPTH = 0.035;
const EDGE_INK = 0.5;
const TOUCHES_MAT_BELOW = 0.2;

/** Mixes a quarter of a sample into its pixel, inked if the depth jumps there. */
function addSample(sums: Float32Array, sample: number, { size, depths, colours }: Raster): void {
  const twice = 2 * (depths[sample] ?? EMPTY);
  const sideways = twice - (depths[sample - 2] ?? EMPTY) - (depths[sample + 2] ?? EMPTY);
  const upward =
    twice - (depths[sample - 2 * size] ?? EMPTY) - (depths[sample + 2 * size] ?? EMPTY);
  const ink = Math.max(sideways, upward) > EDGE_DEPTH ? EDGE_INK : 0;
  for (let channel = 0; channel < 3; channel++) {
    const own = colours[sample * 3 + channel] ?? 0;
    sums[channel] = (sums[channel] ?? 0) + (own * (1 - ink) + (OUTLINE[channel] ?? 0) * ink) / 4;
  }
}

/** Averages each four samples into a pixel, over what the picture already shows. */
function layOver(picture: Uint8Array, raster: Raster): void {
  const { size, depths } = raster;
  const sums = new Float32Array(3);
  for (let row = 2; row < size - 2; row += 2) {
    for (let column = 2; column < size - 2; column += 2) {
      const first = row * size + column;
      if (
        depths[first] === EMPTY &&
        depths[first + size + 1] === EMPTY &&
        depths[first + 1] === EMPTY &&
        depths[first + size] === EMPTY
      )
        continue;
      let uncovered = 0;
      for (let corner = 0; corner < 4; corner++) {
        const sample = first + (corner >> 1) * size + (corner & 1);
        if (depths[sample] === EMPTY) uncovered += 0.25;
        else addSample(sums, sample, raster);
      }
      for (let channel = 0; channel < 3; channel++) {
        const index = (((row * size) >> 2) + (column >> 1)) * 3 + channel;
        picture[index] = (sums[channel] ?? 0) + (picture[index] ?? 0) * uncovered;
        sums[channel] = 0;
      }
    }
  }
}

/** Sets the stage for these frames, and returns what draws any of them as a square of RGB bytes. */
export function createPainter(
  { exercise, motion, gearAt }: Clip,
  frames: readonly Skeleton[],
  size: number,
): (frame: Skeleton) => Uint8Array {
  const samples = uniq(frames).filter((_, index) => index % 3 === 0);
  const body = samples.flatMap(bodySolids).flatMap(surfaceOf).flat();
  const gear = samples.flatMap(gearAt).flatMap(surfaceOf).flat();
  const mat = motion.mat ? matUnder(body.filter(([, y]) => y < TOUCHES_MAT_BELOW)) : [];
  const camera = cameraFor(motion.view, body.concat(gear, mat));
  const backdrop = drawBackdrop(size, camera, mat);
  const raster = createRaster(size * 2);
  const tints = [
    ...exercise.muscleGroups
      .flatMap((muscle) => PATCHES[muscle])
      .map((patch) => ({ patch, paint: PAINTS.primary })),
    ...exercise.secondaryMuscles
      .flatMap((muscle) => PATCHES[muscle])
      .map((patch) => ({ patch, paint: PAINTS.secondary })),
  ];
  return (frame) => {
    const solids = [...bodySolids(frame), ...gearAt(frame)];
    raster.depths.fill(EMPTY);
    for (const solid of solids) paintSolid(raster, solid, camera, tints);
    const picture = backdrop.slice();
    castShadows(picture, size, camera, solids);
    layOver(picture, raster);
    return picture;
  };
}
