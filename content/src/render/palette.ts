import type { Vector } from '../rig/vector.ts';
import type { Material } from '../shapes/solid.ts';

/** Red, green and blue, from 0 to 255. */
export type Colour = Vector;
export type Paint = readonly [shaded: Colour, lit: Colour];

function colour(hex: number): Colour {
  return [hex >> 16, (hex >> 8) & 255, hex & 255];
}

export const PAINTS: Record<Material | 'primary' | 'secondary', Paint> = {
  body: [colour(0x7484a3), colour(0xe6ecf5)],
  primary: [colour(0xc9252b), colour(0xff6a45)],
  secondary: [colour(0xe88a55), colour(0xffcba0)],
  dark: [colour(0x161d2e), colour(0x46536f)],
  steel: [colour(0x566179), colour(0xb4bed0)],
  weight: [colour(0x0b5560), colour(0x22a3a6)],
  band: [colour(0x4a2f9e), colour(0x9677f0)],
  wall: [colour(0xb9cdd3), colour(0xdfecee)],
};

export const BACKDROP = colour(0xf5f6f9);
export const MAT = colour(0xbfe3e3);
export const OUTLINE = colour(0x2c3654);
export const SHADOW = colour(0x1e2d55);
