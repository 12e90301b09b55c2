import { type Frame, pointIn } from '../rig/frame.ts';
import type { Joint, Skeleton } from '../rig/skeleton.ts';
import {
  across,
  atHeight,
  between,
  distance,
  plus,
  RIGHT,
  towards,
  UP,
  type Vector,
} from '../rig/vector.ts';
import { board, rod, type Solid } from '../shapes/solid.ts';
import { stack } from './cables.ts';
import { pad } from './furniture.ts';
import { crossbar, type Gear, middle, post } from './gear.ts';

function centred(frame: Frame, offset: Vector): Vector {
  const [x, y] = pointIn(frame, offset);
  return [x, y, 0];
}

/** A machine's weights, which rise as a joint leaves where it began. */
export function weights(x: number, z: number, joint: Joint): Gear {
  return ({ right }, { start }) =>
    stack([x, 0, z], 1.35, distance(right[joint].at, start.right[joint].at) / 2);
}

/** A handle in each hand, on arms hinged so far off to one side of the hands' path. */
export function levers(direction: Vector, length: number): Gear {
  return (now, { start, end }) => {
    const [from, to] = [middle(start, 'grip'), middle(end, 'grip')];
    const hinge = plus(between(from, to), across(direction, towards(from, to)), length);
    const halfWidth = start.right.grip.at[2] + 0.1;
    return [
      crossbar(hinge, halfWidth, 0.026),
      ...post(plus(hinge, RIGHT, -halfWidth)),
      ...[now.left, now.right].flatMap(({ grip }) => {
        const outward = Math.sign(grip.at[2]);
        const corner = plus(grip.at, RIGHT, outward * 0.1);
        return [
          rod(plus(grip.at, RIGHT, -outward * 0.06), corner, 0.017, 'dark'),
          rod(corner, plus(hinge, RIGHT, outward * halfWidth), 0.022, 'weight'),
        ];
      }),
    ];
  };
}

/** Handles that hang from hinges over the shoulders, carried by a post at x. */
export function flyArms(x: number): Gear {
  return (now, { start }) => {
    const top = atHeight(start.chest.at, 1.55);
    return [
      ...post([x, 1.55, 0]),
      rod([x, 1.55, 0], top, 0.026),
      crossbar(top, 0.2, 0.026),
      ...[now.left, now.right].flatMap(({ grip, shoulder }) => [
        rod(atHeight(shoulder.at, 1.55), atHeight(grip.at, 1.55), 0.02, 'weight'),
        rod(atHeight(grip.at, 1.56), plus(grip.at, UP, -0.08), 0.017, 'weight'),
      ]),
    ];
  };
}

/** A roller on the front (1) or back (-1) of the ankles, hinged beside the knees. */
export function shinRoller(face: 1 | -1): Gear {
  return ({ right: { knee } }) => {
    const roller = centred(knee, [face * 0.085, 0.37, 0]);
    const hinge = plus(centred(knee, [0, 0, 0]), RIGHT, -0.24);
    return [
      crossbar(roller, 0.22, 0.052, 'weight'),
      rod(hinge, plus(roller, RIGHT, -0.24), 0.02),
      ...post(hinge),
    ];
  };
}

/** A roller that lies on the thighs, just above the knees. */
export const thighRoller: Gear = ({ right: { hip } }) => {
  const roller = centred(hip, [0.115, 0.33, 0]);
  return [crossbar(roller, 0.26, 0.05, 'dark'), ...post(roller)];
};

/** Pads outside (1) or inside (-1) the knees. */
export function kneePads(face: 1 | -1): Gear {
  return ({ left, right, pelvis }) =>
    [left, right].flatMap(({ knee }) => [
      rod(
        pointIn(knee, [0, 0.03, face * 0.05]),
        pointIn(knee, [0, 0.03, face * 0.09]),
        0.1,
        'weight',
      ),
      rod(pointIn(knee, [0, 0.1, face * 0.07]), plus(pelvis.at, UP, -0.22), 0.018),
    ]);
}

function rails(from: Vector, to: Vector, halfWidth: number): Solid[] {
  return [-halfWidth, halfWidth].flatMap((z) => {
    const [a, b] = [plus(from, RIGHT, z), plus(to, RIGHT, z)];
    return [rod(a, b, 0.022), rod(atHeight(a, 0), a, 0.022), rod(atHeight(b, 0), b, 0.022)];
  });
}

/** A loaded plate under the feet, on rails that rise at 45 degrees. */
export const pressSled: Gear = ({ right: { ball } }) => {
  const at = (along: number, out: number): Vector =>
    plus(centred(ball, [0, 0, 0]), [out - along, out + along, 0], Math.SQRT1_2);
  return [
    board(at(-0.26, 0.045), at(0.2, 0.045), 0.62, 0.04, 'steel'),
    board(at(-0.5, 0.12), at(0, 0.12), 0.5, 0.1, 'dark'),
    crossbar(at(-0.12, 0.26), 0.46, 0.024),
    ...[-0.34, 0.34].map((z) => crossbar(plus(at(-0.12, 0.26), RIGHT, z), 0.03, 0.18, 'weight')),
    ...rails([0.36, 0.42, 0], [1.2, 1.26, 0], 0.22),
  ];
};

/** A loaded back rest with shoulder pads, sliding on rails. */
export const hackSled: Gear = ({ pelvis }, { start, end }) => [
  board(pointIn(pelvis, [-0.14, -0.08, 0]), pointIn(pelvis, [-0.14, 0.8, 0]), 0.36, 0.06, 'dark'),
  crossbar(pointIn(pelvis, [-0.27, 0.45, 0]), 0.5, 0.024),
  ...[-0.4, 0.4].map((z) => crossbar(pointIn(pelvis, [-0.27, 0.45, z]), 0.03, 0.16, 'weight')),
  ...rails(pointIn(end.pelvis, [-0.2, -0.25, 0]), pointIn(start.pelvis, [-0.2, 0.9, 0]), 0.16),
];

/** Pads on the shoulders, whose arms run so far forward (or back) to the machine. */
export function shoulderPads(length: number): Gear {
  return ({ chest }: Skeleton) =>
    [-0.14, 0.14].flatMap((z) => [
      rod(pointIn(chest, [-0.1, 0.09, z]), pointIn(chest, [0.1, 0.09, z]), 0.048, 'dark'),
      rod(pointIn(chest, [0, 0.09, z]), pointIn(chest, [length, 0.09, z * 0.65]), 0.02),
    ]);
}

export const calfTower: Gear = ({ chest }, { start }) =>
  stack([0.6, 0, 0], 1.9, chest.at[1] - start.chest.at[1] + 0.02);

/** A machine's pad, which carries the shins. */
export const kneePad: Gear = ({ right: { knee } }) => {
  const [x, y] = knee.at;
  return pad([x - 0.3, y - 0.085, 0], [x + 0.1, y - 0.085, 0], 0.38);
};
