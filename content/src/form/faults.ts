import { range, round, uniq, zip } from 'es-toolkit';
import type { Clip } from '../clips/clip.ts';
import { fixedBar } from '../gear/furniture.ts';
import { barbell, floorBarbell, shortBar } from '../gear/weights.ts';
import type { Animation } from '../rig/animate.ts';
import { jointsOf, type Skeleton } from '../rig/skeleton.ts';
import { distance } from '../rig/vector.ts';
import { bodySolids } from '../shapes/body.ts';
import { type Form, MEASURES } from './measures.ts';
import { HUMAN_JOINTS, PATTERN_FORM } from './patterns.ts';

const BARS = [barbell, floorBarbell, shortBar, fixedBar];
const SOLID_BAR: Form = { always: { barGap: [-0.03, Infinity] }, travel: { gripWidth: [0, 0.05] } };

function outside(
  what: string,
  values: number[],
  [least, most]: readonly [number, number],
): string[] {
  return uniq([Math.min(...values), Math.max(...values)])
    .filter((value) => !(value >= least && value <= most))
    .map((value) => `${what} is ${round(value, 3)}, outside ${least} to ${most}`);
}

function breaches(form: Form, { frames, start, end }: Animation): string[] {
  const limits: Partial<Record<string, Partial<Record<string, readonly [number, number]>>>> = form;
  return Object.entries(MEASURES).flatMap(([name, measure]) => {
    const always = (): number[] => uniq(frames).map(measure);
    const readings = {
      start: () => [measure(start)],
      end: () => [measure(end)],
      always,
      least: () => [Math.min(...always())],
      most: () => [Math.max(...always())],
      travel: () => [Math.max(...always()) - Math.min(...always())],
    };
    return Object.entries(readings).flatMap(([when, read]) => {
      const limit = limits[when]?.[name];
      return limit ? outside(`${name} (${when})`, read(), limit) : [];
    });
  });
}

function furthestMove(from: Skeleton, to: Skeleton): number {
  return Math.max(...zip(jointsOf(from), jointsOf(to)).map(([a, b]) => distance(a, b)));
}

function missedPins({ left, right }: Skeleton): number[] {
  return [left, right].flatMap((side) => [
    distance(side.grip.at, side.handTarget.at),
    distance(side.ankle.at, side.footTarget.at),
  ]);
}

function lowestPoint(frame: Skeleton): number {
  const rings = bodySolids(frame).flatMap((solid) => solid.rings);
  return Math.min(...rings.map(({ at, front, side }) => at[1] - Math.hypot(front[1], side[1])));
}

/** What no body can do, whatever the exercise. */
function impossibilities({ motion, animation: { frames, start } }: Clip): string[] {
  const distinct = uniq(frames);
  // The step from the last frame back to the first is among these, which makes the loop seamless.
  const steps = range(frames.length).map((index) =>
    furthestMove(frames.at(index - 1) ?? start, frames[index] ?? start),
  );
  const lowest = Math.min(...distinct.filter((_, index) => index % 2 === 0).map(lowestPoint));
  return [
    ...outside('the gap from a hand or foot to its place', distinct.flatMap(missedPins), [0, 0.02]),
    ...outside('the longest move in one frame', steps, [0, 0.3]),
    ...outside(
      'the whole movement',
      [Math.max(...distinct.map((frame) => furthestMove(start, frame)))],
      [0.05, 3],
    ),
    ...outside('the lowest point', [lowest], [-0.02, motion.gear?.length ? 1 : 0.02]),
  ];
}

/** Checks a clip's skeletons, so it needs no renderer. */
export function formFaults(clip: Clip): string[] {
  const { exercise, motion, animation } = clip;
  const holdsBar = motion.gear?.some((gear) => BARS.includes(gear));
  const forms = [
    HUMAN_JOINTS,
    exercise.pattern && PATTERN_FORM[exercise.pattern],
    holdsBar && SOLID_BAR,
    motion.form,
  ];
  return [
    ...impossibilities(clip),
    ...forms.flatMap((form) => (form ? breaches(form, animation) : [])),
  ];
}
