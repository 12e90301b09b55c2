import { each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LOWER_BODY_WARM_UP, UPPER_BODY_WARM_UP } from '../warm-ups.ts';

export const oneSideAtATime = defineProgram({
  id: 'one-side-at-a-time',
  title: 'One Side at a Time',
  description:
    'For strong lifters away from a barbell. Single-leg and single-arm work, slow lowering and dead stops keep the effort high with the dumbbells that a home or hotel has.',
  level: 'advanced',
  goal: 'strength',
  equipment: 'dumbbells',
  coverExerciseId: 'single-leg-romanian-deadlift',
  progression: {
    heavy: ['4x6@7.5', '4x6@8', '5x5@8.5', '2x5@6', '5x5@8.5', '5x4@9'],
    skill: ['3x3', '3x4', '4x4', '2x3', '4x5', '5x5'],
    extra: ['3x8-10', '3x8-10', '3x8-10', '2x8', '3x6-8', '4x6-8'],
    walk: ['2x30s', '3x30s', '3x40s', '2x30s', '3x40s', '3x45s'],
  },
  notesFromWeek: {
    1: 'Start with your weaker side, and match its reps with the other. Week 4 is light.',
  },
  week: ({ heavy, skill, extra, walk }) => [
    workout([1], 'Knee strength', [
      LOWER_BODY_WARM_UP,
      work('pistol-squat', skill, 120),
      work('bulgarian-split-squat', heavy, 150, { tempo: '41X0' }),
      work('single-leg-hip-thrust', extra, 75),
    ]),
    workout([2], 'Flat press', [
      main('dumbbell-bench-press', heavy, 150, { tempo: '32X0' }),
      work('one-arm-dumbbell-row', heavy, 120),
      work('decline-push-up', extra, 90),
      work('overhead-carry', walk, 60),
    ]),
    workout([4], 'Hip strength', [
      main('single-leg-romanian-deadlift', heavy, 120),
      work('nordic-curl', skill, 150),
      each(['dumbbell-step-up', 'side-plank-leg-lift'], extra, 90),
    ]),
    workout([5], 'Overhead', [
      UPPER_BODY_WARM_UP,
      work('handstand-push-up', skill, 150),
      work('chest-supported-row', heavy, 120),
      each(['renegade-row', 'dumbbell-floor-press'], extra, 90),
    ]),
  ],
});
