import { each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const heavyLightMedium = defineProgram({
  id: 'heavy-light-medium',
  title: 'Heavy, Light, Medium',
  description:
    'For lifters with a year of barbell work who like whole-body days. You squat and press three times a week at three different efforts, so that you practise often and still recover.',
  level: 'intermediate',
  goal: 'strength',
  equipment: 'gym',
  coverExerciseId: 'bench-press',
  progression: {
    heavy: ['4x5@76%', '4x5@78%', '4x5@80%', '2x5@68%', '5x3@83%', '5x3@85%', '4x2@89%', '2x3@70%'],
    light: ['3x5@6', '3x5@6', '3x5@6.5', '2x5@6', '3x4@6', '3x4@6.5', '3x3@6.5', '2x3@6'],
    medium: [
      '3x6@70%',
      '3x6@72%',
      '4x6@72%',
      '2x5@62%',
      '4x4@76%',
      '4x4@78%',
      '3x3@80%',
      '2x3@65%',
    ],
    extra: ['3x6-10', '3x6-10', '3x6-10', '2x6', '3x6-10', '3x6-10', '3x6-10', '2x6'],
  },
  notesFromWeek: {
    1: 'Keep the light day light, however good you feel. Weeks 4 and 8 are easy throughout.',
  },
  week: ({ heavy, light, medium, extra }) => [
    workout([1], 'Heavy', [
      main('back-squat', heavy, 210),
      main('bench-press', heavy, 180),
      each(['t-bar-row', 'back-extension'], extra, 90),
    ]),
    workout([3], 'Light, with deadlifts', [
      main('front-squat', light, 120),
      main('overhead-press', light, 120),
      main('deadlift', medium, 180),
      work('pull-up', extra, 120),
    ]),
    workout([5], 'Medium', [
      main('back-squat', medium, 150),
      main('bench-press', medium, 150),
      each(['one-arm-dumbbell-row', 'lying-leg-curl', 'cable-crunch'], extra, 75),
    ]),
  ],
});
