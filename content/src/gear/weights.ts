import { windowed, zip } from 'es-toolkit';
import { type Frame, pointIn } from '../rig/frame.ts';
import {
  across,
  atHeight,
  plus,
  RIGHT,
  scaled,
  towards,
  unit,
  UP,
  type Vector,
} from '../rig/vector.ts';
import { taper } from '../shapes/profile.ts';
import { ball, capsule, rod, type Solid } from '../shapes/solid.ts';
import { type Gear, middle, post } from './gear.ts';

const DOWN = scaled(UP, -1);

function sleeves(centre: Vector, axis: Vector, inner: number, plateRadius: number): Solid[] {
  return [-1, 1].flatMap((side) => {
    const at = (offset: number): Vector => plus(centre, axis, side * (inner + offset));
    return [
      rod(at(-0.03), at(0), 0.036),
      rod(at(0), at(0.055), plateRadius, 'weight'),
      rod(at(0.055), at(0.09), 0.04, 'dark'),
      rod(at(0.09), at(inner / 3), 0.024),
    ];
  });
}

function loadedBar(inner: number, plateRadius: number): Gear {
  return (now) => {
    const centre = middle(now, 'grip');
    const axis = towards(now.left.grip.at, now.right.grip.at);
    return [
      rod(plus(centre, axis, -inner), plus(centre, axis, inner), 0.014),
      ...sleeves(centre, axis, inner, plateRadius),
    ];
  };
}

/** Smaller plates hide less of the lifter, so full ones are only for lifts from the floor. */
export const barbell = loadedBar(0.7, 0.17);
export const floorBarbell = loadedBar(0.7, 0.225);
export const shortBar = loadedBar(0.46, 0.11);

function bentRod(points: Vector[], radius: number): Solid[] {
  return windowed(points, 2).flatMap(([from, to]) =>
    from && to ? capsule(from, to, taper(radius), 'steel') : [],
  );
}

export const camberedBar: Gear = (now) => {
  const centre = middle(now, 'grip');
  const bends = [-0.46, -0.33, -0.26, -0.15, -0.06, 0.06, 0.15, 0.26, 0.33, 0.46];
  const rises = [0, 0, -0.02, 0.045, 0, 0, 0.045, -0.02, 0, 0];
  return [
    ...bentRod(
      zip(rises, bends).map(([y, z]) => plus(centre, [0, y, z])),
      0.014,
    ),
    ...sleeves(centre, RIGHT, 0.46, 0.11),
  ];
};

export const trapBar: Gear = (now) => {
  const centre = middle(now, 'grip');
  const half = now.right.grip.at[2];
  const hexagon: Vector[] = [
    [0, 0, 0.56],
    [0.33, 0, half],
    [0.33, 0, -half],
    [0, 0, -0.56],
    [-0.33, 0, -half],
    [-0.33, 0, half],
    [0, 0, 0.56],
  ];
  return [
    ...bentRod(
      hexagon.map((corner) => plus(centre, corner)),
      0.016,
    ),
    ...[-half, half].map((z) =>
      rod(plus(centre, [-0.33, 0, z]), plus(centre, [0.33, 0, z]), 0.014),
    ),
    ...sleeves(centre, RIGHT, 0.59, 0.225),
  ];
};

export const smithRails: Gear = (_, { start }) => {
  const [x] = start.right.grip.at;
  return [...post([x, 2, -0.62]), ...post([x, 2, 0.62]), rod([x, 2, -0.64], [x, 2, 0.64], 0.026)];
};

/** A bar with one end hinged on the floor, held near the other in the right hand. */
export function landmine(hinge: Vector, plateBeyondHand: number): Gear {
  return ({ right }) => {
    const hand: Vector = [right.grip.at[0], right.grip.at[1], hinge[2]];
    const at = (offset: number): Vector => plus(hand, towards(hinge, hand), offset);
    return [
      ball(hinge, 0.06, 'dark'),
      rod(hinge, at(Math.max(0.05, plateBeyondHand + 0.15)), 0.018),
      rod(at(plateBeyondHand), at(plateBeyondHand + 0.06), 0.15, 'weight'),
    ];
  };
}

function dumbbellAt(centre: Vector, axis: Vector, radius = 0.056): Solid[] {
  const at = (offset: number): Vector => plus(centre, axis, offset);
  return [
    rod(at(-0.07), at(0.07), 0.014),
    rod(at(0.068), at(0.135), radius, 'weight'),
    rod(at(-0.135), at(-0.068), radius, 'weight'),
  ];
}

export const dumbbell: Gear = ({ right }) => dumbbellAt(right.grip.at, right.grip.side);
export const dumbbells: Gear = ({ left, right }) =>
  [left, right].flatMap(({ grip }) => dumbbellAt(grip.at, grip.side));
/** One dumbbell, hanging by its top end from both hands. */
export const cuppedDumbbell: Gear = (now) =>
  dumbbellAt(plus(middle(now, 'grip'), DOWN, 0.05), UP, 0.07);
/** One dumbbell, with a hand on each end. */
export const levelDumbbell: Gear = (now) => dumbbellAt(middle(now, 'grip'), RIGHT, 0.07);

function kettlebellAt(handle: Vector, width: Vector, hang: Vector): Solid[] {
  const at = (out: number, down: number): Vector =>
    plus(plus(handle, across(width, hang), out), hang, down);
  return [
    ball(at(0, 0.16), 0.095, 'weight'),
    ...bentRod(
      [at(-0.06, 0.1), at(-0.08, 0.03), at(-0.055, 0), at(0.055, 0), at(0.08, 0.03), at(0.06, 0.1)],
      0.015,
    ),
  ];
}

/** The bell hangs below a low hand, and rolls round to the back of the forearm as that turns up. */
function kettlebellIn(grip: Frame, elbow: Frame): Solid[] {
  const raised = Math.min(1, Math.max(0, elbow.up[1] + 0.5));
  const resting = towards(grip.at, pointIn(elbow, [-0.05, 0.22, 0.11]));
  return kettlebellAt(grip.at, grip.side, unit(plus(scaled(DOWN, 1 - raised), resting, raised)));
}

export const kettlebell: Gear = ({ right }) => kettlebellIn(right.grip, right.elbow);
export const kettlebells: Gear = ({ left, right }) =>
  [left, right].flatMap(({ grip, elbow }) => kettlebellIn(grip, elbow));
export const sharedKettlebell: Gear = (now) => kettlebellAt(middle(now, 'grip'), RIGHT, DOWN);
/** Flung out in line with the right arm, on the body's middle line. */
export const swungKettlebell: Gear = ({ right: { grip } }) =>
  kettlebellAt([grip.at[0], grip.at[1], 0], RIGHT, unit([grip.up[0], grip.up[1], 0]));

export const abWheel: Gear = (now) => {
  const at = (z: number): Vector => plus(atHeight(middle(now, 'grip'), 0.1), RIGHT, z);
  return [rod(at(-0.16), at(0.16), 0.014), rod(at(-0.03), at(0.03), 0.1, 'weight')];
};
