import { bodyweightBurn } from './bodyweight-burn.ts';
import { firstFiveK } from './first-5k.ts';
import { foundationsOfStrength } from './foundations-of-strength.ts';
import { homeDumbbells } from './home-dumbbells.ts';
import { powerliftingPeak } from './powerlifting-peak.ts';
import { upperLower } from './upper-lower.ts';

export const programs = [
  bodyweightBurn,
  firstFiveK,
  foundationsOfStrength,
  homeDumbbells,
  powerliftingPeak,
  upperLower,
];
