import { pointIn } from '../rig/frame.ts';
import { atHeight, between, plus, UP, type Vector } from '../rig/vector.ts';
import { board, box, rod, type Solid } from '../shapes/solid.ts';
import { crossbar, type Gear, middle, post } from './gear.ts';

export const BENCH_HEIGHT = 0.43;

/** A cushion between two points of its middle line, on a leg. */
export function pad(from: Vector, to: Vector, width = 0.28): Solid[] {
  return [board(from, to, width, 0.06, 'dark'), ...post(plus(between(from, to), UP, -0.02))];
}

/** A flat bench that runs front to back. */
export function bench(back: number, front: number, z = 0, height = BENCH_HEIGHT): Gear {
  return () => [
    box([back, height - 0.06, z - 0.14], [front, height, z + 0.14], 'dark'),
    ...[back + 0.13, front - 0.13].flatMap((x) => post([x, height - 0.05, z])),
  ];
}

/** A flat bench that runs left to right, with its middle at x. */
export function benchAcross(x: number, height = BENCH_HEIGHT): Gear {
  return () => [
    box([x - 0.15, height - 0.06, -0.52], [x + 0.15, height, 0.52], 'dark'),
    ...[-0.4, 0.4].flatMap((z) => [
      rod([x, 0, z], [x, height - 0.05, z], 0.026),
      box([x - 0.18, 0, z - 0.03], [x + 0.18, 0.04, z + 0.03], 'steel'),
    ]),
  ];
}

export function block(back: number, front: number, height: number, z = 0): Gear {
  return () => [box([back, 0, z - 0.27], [front, height, z + 0.27], 'weight')];
}

/** A stretch of wall whose face is at x, on the far side of it from the origin. */
export function wall(x: number, height = 1.9): Gear {
  return () => [box([x, 0, -0.55], [x + Math.sign(x) * 0.04, height, 0.55], 'wall')];
}

export const doorPosts: Gear = (_, { start }) =>
  [start.left, start.right].map(({ grip }) =>
    box(
      atHeight(plus(grip.at, [0, 0, -0.025]), 0),
      atHeight(plus(grip.at, [0.07, 0, 0.025]), 1.95),
      'wall',
    ),
  );

export const seat: Gear = (_, { start: { pelvis } }) =>
  pad(plus(pelvis.at, [-0.14, -0.125, 0]), plus(pelvis.at, [0.22, -0.125, 0]), 0.34);

export const backRest: Gear = (_, { start: { pelvis } }) => [
  board(pointIn(pelvis, [-0.14, -0.04, 0]), pointIn(pelvis, [-0.14, 0.8, 0]), 0.26, 0.06, 'dark'),
  ...post(pointIn(pelvis, [-0.185, 0.4, 0])),
];

export const chestRest: Gear = (_, { start: { pelvis } }) => [
  board(pointIn(pelvis, [0.15, 0.1, 0]), pointIn(pelvis, [0.15, 0.48, 0]), 0.22, 0.06, 'dark'),
  ...post(pointIn(pelvis, [0.195, 0.25, 0])),
];

/** A bar between two uprights, where the hands start. */
export const fixedBar: Gear = (_, { start }) => {
  const [x, y] = start.right.grip.at;
  return [
    crossbar(middle(start, 'grip'), 0.68, 0.016),
    ...[-0.68, 0.68].flatMap((z) => [
      rod([x, 0, z], [x, y + 0.05, z], 0.025, 'weight'),
      rod([x - 0.36, 0.025, z], [x + 0.36, 0.025, z], 0.025, 'weight'),
    ]),
  ];
};

export const parallelBars: Gear = (_, { start }) =>
  [start.left, start.right].flatMap(({ grip }) => {
    const at = (x: number): Vector => plus(grip.at, [x, 0, 0]);
    return [
      rod(at(-0.36), at(0.36), 0.019),
      ...[-0.33, 0.33].map((x) => rod(atHeight(at(x), 0), at(x), 0.022, 'weight')),
    ];
  });

/** A padded roller that holds the ankles down from behind. */
export const ankleAnchor: Gear = (_, { start: { right } }) => {
  const [x, y] = pointIn(right.knee, [-0.085, 0.37, 0]);
  return [crossbar([x, y, 0], 0.22, 0.05, 'weight'), ...post([x, y, 0])];
};

export const sliders: Gear = ({ left, right }) =>
  [left, right].map(({ ankle }) =>
    rod(atHeight(ankle.at, 0), atHeight(ankle.at, 0.015), 0.09, 'weight'),
  );
