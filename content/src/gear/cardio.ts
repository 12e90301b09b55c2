import { range } from 'es-toolkit';
import { between, cos, FORWARD, minus, plus, sin, unit, UP, type Vector } from '../rig/vector.ts';
import { board, box, rod } from '../shapes/solid.ts';
import { crossbar, type Gear, middle, post } from './gear.ts';

export const treadmill: Gear = () => [
  box([-0.9, 0, -0.36], [0.8, 0.12, 0.36], 'steel'),
  box([-0.86, 0.12, -0.28], [0.66, 0.14, 0.28], 'dark'),
  ...[-0.33, 0.33].map((z) => rod([0.74, 0.1, z], [0.64, 1.2, z], 0.025, 'weight')),
  board([0.56, 1.16, 0], [0.74, 1.36, 0], 0.7, 0.05, 'dark'),
];

export const CRANK: Vector = [0.24, 0.32, 0];

export const bike: Gear = ({ left, right, pelvis }) => {
  const saddle = plus(pelvis.at, UP, -0.11);
  const bars: Vector = [right.grip.at[0], right.grip.at[1], 0];
  const hub: Vector = [0.8, 0.3, 0];
  return [
    board(plus(saddle, FORWARD, -0.12), plus(saddle, FORWARD, 0.14), 0.14, 0.05, 'dark'),
    rod(saddle, CRANK, 0.03),
    rod(CRANK, between(hub, bars), 0.035),
    rod(hub, bars, 0.03),
    rod(CRANK, [-0.2, 0.05, 0], 0.03),
    crossbar(bars, 0.26, 0.016, 'dark'),
    crossbar(hub, 0.025, 0.24, 'weight'),
    ...post(hub),
    ...post([-0.2, 0.06, 0]),
    ...[left, right].flatMap(({ ball }) => {
      const pedal = plus(ball.at, UP, -0.035);
      return [rod(CRANK, pedal, 0.014), crossbar(pedal, 0.05, 0.016, 'weight')];
    }),
  ];
};

export const rower: Gear = (now) => {
  const [x] = now.pelvis.at;
  const fan: Vector = [1.2, 0.42, 0];
  return [
    board([-0.3, 0.26, 0], [1.1, 0.26, 0], 0.08, 0.06, 'steel'),
    board([x - 0.14, 0.32, 0], [x + 0.14, 0.32, 0], 0.3, 0.05, 'dark'),
    board([0.8, 0.13, 0], [1.02, 0.35, 0], 0.38, 0.03, 'dark'),
    ...post([-0.26, 0.26, 0]),
    ...post(fan),
    crossbar(fan, 0.09, 0.22, 'weight'),
    crossbar(middle(now, 'grip'), 0.26, 0.015, 'dark'),
    rod(middle(now, 'grip'), plus(fan, UP, 0.2), 0.006, 'dark'),
  ];
};

/** The rope goes round as the hands do: it points the way that they are off their middle place. */
export function skippingRope(handsCentre: Vector): Gear {
  return ({ right, chest }) => {
    const [x, y, halfWidth] = right.grip.at;
    const [outX, outY] = minus(minus(right.grip.at, chest.at), handsCentre);
    const out = unit([outX, outY, 0]);
    const at = (step: number): Vector =>
      plus([x, y, halfWidth * cos(step * 10)], out, 1.03 * Math.abs(sin(step * 10)) ** 0.8);
    return range(18).map((step) => rod(at(step), at(step + 1), 0.008, 'band'));
  };
}
