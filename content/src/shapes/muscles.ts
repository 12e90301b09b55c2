import type { Muscle } from '@coached/domain/exercises/exercise';
import type { BodyPart } from './solid.ts';

/** An oval on a part. Round it, 0° is the front, 90° the outside and 180° the back. */
export interface Patch {
  part: BodyPart;
  along: number;
  halfLength: number;
  angle: number;
  halfAngle: number;
}

function patch(
  part: BodyPart,
  along: number,
  halfLength: number,
  angle: number,
  halfAngle: number,
): Patch {
  return { part, along, halfLength, angle, halfAngle };
}

function onTorso(along: number, halfLength: number, angle: number, halfAngle: number): Patch[] {
  return [angle, -angle].map((each) => patch('torso', along, halfLength, each, halfAngle));
}

export const PATCHES: Record<Muscle, Patch[]> = {
  chest: onTorso(0.415, 0.08, 37, 35),
  lats: onTorso(0.29, 0.125, 122, 34),
  upperBack: onTorso(0.47, 0.095, 153, 26),
  lowerBack: onTorso(0.2, 0.11, 164, 15),
  shoulders: [patch('upperArm', 0.06, 0.32, 85, 168)],
  biceps: [patch('upperArm', 0.64, 0.28, 0, 72)],
  triceps: [patch('upperArm', 0.64, 0.3, 175, 84)],
  forearms: [patch('forearm', 0.36, 0.32, 45, 170)],
  abs: onTorso(0.19, 0.14, 24, 23),
  obliques: onTorso(0.18, 0.1, 73, 26),
  glutes: [...onTorso(0.01, 0.115, 116, 64), patch('thigh', -0.02, 0.23, 145, 80)],
  quads: [patch('thigh', 0.54, 0.37, 12, 72)],
  hamstrings: [patch('thigh', 0.56, 0.33, 160, 68)],
  adductors: [patch('thigh', 0.42, 0.32, -88, 42)],
  hipFlexors: [...onTorso(0.02, 0.07, 42, 22), patch('thigh', 0.05, 0.17, 15, 55)],
  calves: [patch('shin', 0.36, 0.29, 180, 105)],
  shins: [patch('shin', 0.45, 0.33, 25, 48)],
};

export function covers(
  { along, halfLength, angle, halfAngle }: Patch,
  atAlong: number,
  atAngle: number,
): boolean {
  const lengthways = Math.abs(atAlong - along) / halfLength;
  if (lengthways > 1) return false;
  const round = Math.abs(((atAngle - angle + 540) % 360) - 180) / halfAngle;
  // A power of 2.5 makes the oval a little square, and this spelling of it is quick.
  return lengthways * lengthways * Math.sqrt(lengthways) + round * round * Math.sqrt(round) < 1;
}
