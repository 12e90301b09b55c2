import type { Form } from '../form/measures.ts';
import { bandFrom, bandFromBar, cable } from '../gear/cables.ts';
import { fixedBar, seat } from '../gear/furniture.ts';
import type { Gear } from '../gear/gear.ts';
import { kneePad, thighRoller, weights } from '../gear/machines.ts';
import { carry, leg, reach, swing } from '../rig/limbs.ts';
import type { Key, Motion } from '../rig/motion.ts';
import type { Vector } from '../rig/vector.ts';
import { hangingFromBar, OVERHAND, PRONE, SEATED, TALL_KNEELING, UNDERHAND } from './postures.ts';

const CHIN_OVER_BAR: Form = { start: { elbow: [0, 10] }, end: { chinOverGrip: [0, 0.12] } };

function pullUp(hang: Key, gear: Gear[], elbow = 141): Motion {
  return {
    view: [148, 5],
    gear: [fixedBar, ...gear],
    seconds: 1.5,
    poster: 0.75,
    form: CHIN_OVER_BAR,
    keys: [
      hang,
      { pitch: -10, shrug: 0, bend: -3, hold: { elbow: 74, chestX: -0.14 } },
      { pitch: -13, shrug: -0.015, bend: -6, nod: -4, hold: { elbow, chestX: -0.13 } },
    ],
  };
}

function pulldownKeys(body: Key, out: number, pole: Vector): Key[] {
  return [
    { ...body, pitch: -6, shrug: 0.04, arms: reach([0.14, 1, out], pole) },
    {
      pitch: -16,
      bend: -6,
      shrug: -0.015,
      arms: reach([0.16, 0.02, out], [pole[0] - 0.7, -1, pole[2]]),
    },
  ];
}

const pulldownStation = [seat, thighRoller, cable([0.12, 2.05, 0], 'bar', 0.7)];

export const pulls = {
  'pull-up': pullUp(hangingFromBar(0.34), []),
  'chin-up': {
    ...pullUp({ ...hangingFromBar(0.2, [1, -0.8, 0.2]), thumb: UNDERHAND }, [], 152),
    view: [128, 5],
  },
  'wide-grip-pull-up': pullUp(hangingFromBar(0.47, [0.2, -0.7, 0.8]), [], 121),
  'band-assisted-pull-up': { ...pullUp(hangingFromBar(0.32), [bandFromBar], 143), view: [124, 5] },
  'assisted-pull-up': pullUp({ ...hangingFromBar(0.34), legs: leg(-4, 94, { toes: 50 }) }, [
    kneePad,
    weights(0.5, 0, 'knee'),
  ]),
  'scapular-pull-up': {
    view: [160, 5],
    gear: [fixedBar],
    seconds: 0.9,
    keys: [
      { ...hangingFromBar(0.3), shrug: 0.07 },
      { shrug: -0.025, pitch: -9, bend: -6, hold: { elbow: 7, chestX: -0.07 } },
    ],
  },
  'dead-hang': {
    view: [34, 5],
    gear: [fixedBar],
    play: 'hold',
    keys: [
      { ...hangingFromBar(0.26), shrug: 0 },
      { shrug: 0.07, legs: leg(3, 6, { toes: 25 }) },
    ],
  },
  'lat-pulldown': {
    view: [140, 8],
    gear: pulldownStation,
    poster: 0.7,
    keys: pulldownKeys({ ...SEATED, thumb: OVERHAND }, 0.22, [0.4, -0.4, 0.8]),
  },
  'close-grip-pulldown': {
    view: [112, 8],
    gear: pulldownStation,
    poster: 0.7,
    keys: pulldownKeys(SEATED, -0.11, [1, -0.3, 0.4]),
  },
  'underhand-pulldown': {
    view: [124, 8],
    gear: pulldownStation,
    poster: 0.6,
    keys: pulldownKeys({ ...SEATED, thumb: UNDERHAND }, 0.03, [1, -0.3, 0.15]),
  },
  'band-pulldown': {
    view: [112, 8],
    gear: [bandFrom([0.75, 1.95, 0])],
    poster: 0.7,
    keys: [
      {
        ...TALL_KNEELING,
        pitch: 8,
        thumb: OVERHAND,
        shrug: 0.03,
        arms: reach([0.34, 1, 0.03], [0.3, -0.5, 1]),
      },
      { shrug: -0.01, arms: reach([0.14, -0.02, 0.16], [-0.4, -1, 0.5]) },
    ],
  },
  'straight-arm-pulldown': {
    view: [98, 8],
    gear: [cable([1.15, 2, 0], 'bar')],
    poster: 0.4,
    form: { always: { elbow: [5, 20] } },
    keys: [
      { pitch: 28, thumb: OVERHAND, arms: swing(142, 0, 12), hold: { knee: 22, chestX: 0.12 } },
      { arms: swing(14, 0, 12) },
    ],
  },
  'prone-pulldown': {
    view: [118, 36],
    mat: true,
    keys: [
      { ...PRONE, bend: -10, nod: 0, thumb: OVERHAND, arms: carry([0, 1, 0.12], [-0.2, -0.3, 1]) },
      { bend: -20, arms: carry([-0.02, 0.04, 0.2], [-0.4, -1, 0.4]) },
    ],
  },
} satisfies Record<string, Motion>;
