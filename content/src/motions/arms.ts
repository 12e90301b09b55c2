import { bandFrom, bandUnderFeet, cable } from '../gear/cables.ts';
import { backRest, benchAcross, chestRest, pad, seat } from '../gear/furniture.ts';
import type { Gear } from '../gear/gear.ts';
import {
  barbell,
  camberedBar,
  cuppedDumbbell,
  dumbbell,
  dumbbells,
  shortBar,
} from '../gear/weights.ts';
import { pointIn } from '../rig/frame.ts';
import { grasp, planted, plumb, swing } from '../rig/limbs.ts';
import type { Motion } from '../rig/motion.ts';
import type { Vector } from '../rig/vector.ts';
import {
  BENT_OVER,
  ELBOWS_OUT,
  flatBench,
  NEUTRAL,
  ON_BENCH,
  OVERHAND,
  SEATED,
  STAGGERED,
  UNDERHAND,
} from './postures.ts';

function curl(thumb: Vector, gear: Gear[], azimuth = 48): Motion {
  return {
    view: [azimuth, 8],
    gear,
    poster: 0.7,
    keys: [{ thumb, arms: swing(7, 28, 14, 2) }, { arms: swing(14, 22, 135, 7) }],
  };
}

function pushdown(thumb: Vector, gear: Gear, finishOut = 0): Motion {
  return {
    view: [96, 8],
    gear: [gear],
    seconds: 1.1,
    poster: 0.6,
    keys: [
      { x: -0.04, y: 0.922, pitch: 12, thumb, arms: plumb(8, -20, 108, -10) },
      { arms: plumb(10, finishOut - 20, 5, -10) },
    ],
  };
}

function skullCrusher(thumb: Vector, gear: Gear): Motion {
  return {
    view: [62, 20],
    gear: [gear, flatBench],
    poster: 0.75,
    keys: [{ ...ON_BENCH, thumb, arms: swing(94, 0, 5) }, { arms: swing(104, 0, 104) }],
  };
}

const preacherPad: Gear = (_, { start: { right } }) => {
  const under = (along: number): Vector => {
    const [x, y] = pointIn(right.shoulder, [-0.078, along, 0]);
    return [x, y, 0];
  };
  return pad(under(0.13), under(0.35), 0.56);
};

export const arms = {
  'dumbbell-curl': {
    view: [40, 8],
    gear: [dumbbells],
    poster: 0.7,
    keys: [{ thumb: UNDERHAND, arms: swing(10, 65, 12, 14) }, { arms: swing(13, 35, 136, 12) }],
  },
  'hammer-curl': {
    view: [52, 8],
    gear: [dumbbells],
    poster: 0.7,
    keys: [{ arms: swing(7, 90, 6) }, { arms: swing(12, 30, 130) }],
  },
  'alternating-curl': {
    view: [36, 8],
    gear: [dumbbells],
    alternate: true,
    seconds: 1.1,
    poster: 0.85,
    keys: [
      { thumb: UNDERHAND, arms: swing(10, 65, 12, 14), leftArm: swing(10, 65, 12, 14) },
      { arms: swing(13, 35, 136, 8) },
    ],
  },
  'barbell-curl': curl(UNDERHAND, [barbell], 36),
  'ez-bar-curl': curl([0, 0, 0.7], [camberedBar], 30),
  'reverse-curl': curl(OVERHAND, [shortBar], 42),
  'cable-curl': curl(UNDERHAND, [cable([0.8, 0.14, 0], 'bar')], 66),
  'band-curl': curl(UNDERHAND, [bandUnderFeet]),
  'incline-curl': {
    view: [58, 10],
    gear: [dumbbells, seat, backRest],
    poster: 0.65,
    keys: [
      { ...SEATED, pitch: -32, nod: 8, thumb: UNDERHAND, arms: plumb(12, 90, 6, 14) },
      { arms: plumb(12, 75, 128, 14) },
    ],
  },
  'preacher-curl': {
    view: [56, 10],
    gear: [shortBar, seat, preacherPad],
    poster: 0.6,
    keys: [
      { ...SEATED, pitch: 14, thumb: UNDERHAND, arms: plumb(46, 0, 14) },
      { arms: plumb(46, 0, 122) },
    ],
  },
  'spider-curl': {
    view: [70, 8],
    gear: [dumbbells, chestRest],
    poster: 0.75,
    keys: [
      {
        x: 0,
        y: 0.78,
        pitch: 52,
        thumb: UNDERHAND,
        legs: planted(-0.56, 0.18, { heel: 42 }),
        arms: plumb(6, 50, 6),
      },
      { arms: plumb(8, 40, 128) },
    ],
  },
  'concentration-curl': {
    view: [8, 10],
    gear: [dumbbell, benchAcross(-0.02)],
    poster: 0.7,
    keys: [
      {
        ...SEATED,
        pitch: 44,
        twist: -10,
        legs: planted(0.36, 0.38, { toeOut: 32 }),
        thumb: [0.7, 0.7, 0.3],
        leftArm: grasp([0.33, 0.6, 0.3], ELBOWS_OUT),
        arms: plumb(2, 0, 8, -65),
      },
      { arms: plumb(2, 0, 128, -58) },
    ],
  },
  'triceps-pushdown': pushdown(OVERHAND, cable([0.55, 2, 0], 'bar')),
  'rope-pushdown': { ...pushdown(NEUTRAL, cable([0.55, 2, 0], 'rope'), 60), view: [122, 8] },
  'band-pushdown': pushdown(NEUTRAL, bandFrom([0.62, 1.9, 0]), 45),
  'overhead-triceps-extension': {
    view: [112, 8],
    gear: [cuppedDumbbell, seat],
    poster: 0.2,
    keys: [
      { ...SEATED, nod: 10, arms: swing(168, 0, 112, -26) },
      { arms: swing(166, -10, 60, -36) },
      { arms: swing(164, -32, 14, -70) },
    ],
  },
  'cable-overhead-extension': {
    view: [82, 8],
    gear: [cable([-0.85, 1.75, 0], 'rope')],
    poster: 0.4,
    keys: [
      { ...STAGGERED, y: 0.87, pitch: 34, arms: swing(156, 0, 116, -18) },
      { arms: swing(154, 0, 6, -18) },
    ],
  },
  'skull-crusher': skullCrusher(OVERHAND, shortBar),
  'dumbbell-skull-crusher': skullCrusher(NEUTRAL, dumbbells),
  'triceps-kickback': {
    view: [96, 10],
    gear: [dumbbells],
    seconds: 1.1,
    keys: [{ ...BENT_OVER, arms: swing(-16, -25, 86) }, { arms: swing(-18, -25, 4) }],
  },
} satisfies Record<string, Motion>;
