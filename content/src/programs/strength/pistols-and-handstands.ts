import { circuit, each, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LOWER_BODY_WARM_UP, UPPER_BODY_WARM_UP } from '../warm-ups.ts';

export const pistolsAndHandstands = defineProgram({
  id: 'pistols-and-handstands',
  title: 'Pistols and Handstands',
  description:
    'For people who can hold a wall handstand and squat to a chair on one leg. Frequent, crisp sets build the pistol squat, the handstand push-up and the Nordic curl, with easier volume behind them.',
  level: 'advanced',
  goal: 'strength',
  equipment: 'none',
  coverExerciseId: 'pistol-squat',
  progression: {
    skill: ['4x2', '5x2', '5x3', '3x2', '5x3', '5x4', '5x5', '3x3'],
    volume: ['3x8', '3x9', '3x10', '2x8', '3x10', '4x10', '4x12', '2x8'],
    core: ['3x25s', '3x30s', '3x35s', '2x25s', '3x40s', '3x45s', '3x50s', '2x30s'],
  },
  notesFromWeek: {
    1: 'Never take a skill to failure: shorten its range instead. Weeks 4 and 8 are light.',
  },
  week: ({ skill, volume, core }) => [
    workout([1], 'Handstand strength', [
      UPPER_BODY_WARM_UP,
      work('handstand-push-up', skill, 150),
      each(['diamond-push-up', 'doorway-row', 'prone-y-raise'], volume, 75),
      work('hollow-hold', core, 45),
    ]),
    workout([2], 'Pistol strength', [
      LOWER_BODY_WARM_UP,
      work('pistol-squat', skill, 120),
      each(['sliding-leg-curl', 'single-leg-calf-raise'], volume, 75),
    ]),
    workout([4], 'Pressing volume', [
      UPPER_BODY_WARM_UP,
      circuit(['pike-push-up', 'doorway-row'], volume, 90),
      circuit(['decline-push-up', 'prone-pulldown'], volume, 90),
    ]),
    workout([6], 'Nordic strength', [
      LOWER_BODY_WARM_UP,
      work('nordic-curl', skill, 150),
      each(['cossack-squat', 'single-leg-box-squat'], volume, 90),
      work('side-plank', core, 45),
    ]),
  ],
});
