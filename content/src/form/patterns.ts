import type { Pattern } from '@coached/domain/exercises/exercise';
import type { Form } from './measures.ts';

const FLAT_BACK = [0, 10] as const;
const NOT_CAVING = [-0.06, 0.2] as const;
const STRAIGHT = [0, 20] as const;

export const HUMAN_JOINTS: Form = {
  always: {
    knee: [0, 160],
    leftKnee: [0, 160],
    elbow: [0, 160],
    leftElbow: [0, 160],
    hip: [0, 160],
    spine: [0, 60],
  },
};

/** What holds for every exercise of a pattern. A motion adds what is particular to it. */
export const PATTERN_FORM: Record<Pattern, Form> = {
  squat: { always: { spine: FLAT_BACK }, most: { knee: [85, 150], kneeOutside: NOT_CAVING } },
  lunge: { always: { spine: FLAT_BACK, lean: [0, 45] }, most: { knee: [80, 140] } },
  hinge: { always: { spine: FLAT_BACK }, travel: { hip: [50, 140] }, least: { hip: [0, 25] } },
  hipExtension: {
    always: { spine: FLAT_BACK },
    travel: { hip: [35, 110] },
    least: { hip: [0, 15] },
  },
  hipSideways: { always: { spine: FLAT_BACK }, travel: { kneesApart: [0.15, 0.7] } },
  kneeExtension: { travel: { knee: [40, 110], hip: [0, 5] } },
  kneeFlexion: { travel: { knee: [55, 125], hip: [0, 20] } },
  calfRaise: { travel: { ankle: [30, 70], knee: [0, 20] } },
  horizontalPush: {
    least: { elbow: STRAIGHT },
    most: { elbow: [85, 150] },
    travel: { spine: [0, 3] },
  },
  verticalPush: {
    always: { spine: FLAT_BACK },
    least: { elbow: STRAIGHT },
    most: { elbow: [85, 160] },
  },
  horizontalPull: {
    always: { spine: FLAT_BACK },
    least: { elbow: STRAIGHT },
    most: { elbow: [85, 150] },
  },
  verticalPull: { least: { elbow: [0, 35] }, travel: { shoulder: [60, 170] } },
  fly: { always: { elbow: [5, 40] }, travel: { elbow: [0, 15], lean: [0, 2] } },
  shoulderRaise: { travel: { lean: [0, 10] } },
  curl: {
    least: { elbow: STRAIGHT },
    most: { elbow: [115, 145] },
    travel: { shoulder: [0, 12], lean: [0, 1] },
  },
  armExtension: {
    least: { elbow: STRAIGHT },
    most: { elbow: [80, 130] },
    travel: { shoulder: [0, 12], lean: [0, 1] },
  },
  brace: { always: { spine: [0, 30] } },
  trunkFlexion: {},
  rotation: {},
  carry: { always: { lean: [0, 5] }, travel: { elbow: [0, 2] } },
  jump: { travel: { lowerFootY: [0.08, 0.9] } },
  cardio: {},
  mobility: {},
  stretch: {},
};
