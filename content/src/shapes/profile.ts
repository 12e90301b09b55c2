import { clamp } from 'es-toolkit';
import { minus, plus, scaled, type Vector } from '../rig/vector.ts';

type Station = readonly [along: number, halfDepth: number, halfWidth: number, forward: number];

/** A part's cross-sections, in order along it. */
export type Profile = readonly [Station, Station, ...Station[]];

function sizes([, ...rest]: Station): Vector {
  return rest;
}

/** Half-depth, half-width and forward offset, on a smooth curve through the stations. */
export function sectionAt(profile: Profile, along: number): Vector {
  const index = clamp(
    profile.findLastIndex(([at]) => at < along),
    0,
    profile.length - 2,
  );
  const [from = profile[0], to = from, after = to] = profile.slice(index);
  const before = profile[index - 1] ?? from;
  const gap = to[0] - from[0];
  const t = clamp((along - from[0]) / gap, 0, 1);
  const slope = (a: Station, b: Station): Vector =>
    scaled(minus(sizes(b), sizes(a)), gap / (b[0] - a[0]));
  const level = plus(sizes(from), minus(sizes(to), sizes(from)), t * t * (3 - 2 * t));
  return plus(
    plus(level, slope(before, to), t * (t - 1) ** 2),
    slope(from, after),
    t * t * (t - 1),
  );
}

export function taper(depth: number, width = depth, tipDepth = depth, tipWidth = width): Profile {
  return [
    [0, depth, width, 0],
    [1, tipDepth, tipWidth, 0],
  ];
}
