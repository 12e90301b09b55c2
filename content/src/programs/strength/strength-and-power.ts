import { each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LOWER_BODY_WARM_UP } from '../warm-ups.ts';

export const strengthAndPower = defineProgram({
  id: 'strength-and-power',
  title: 'Strength and Power',
  description:
    'For field and court athletes who already clean and squat well. Each day opens with something fast, then something heavy. The first block builds force, and the second turns it into speed.',
  level: 'advanced',
  goal: 'strength',
  equipment: 'gym',
  coverExerciseId: 'power-clean',
  progression: {
    fast: ['4x3@7', '5x3@7', '5x3@7.5', '3x2@6', '5x2@7.5', '6x2@8', '5x1@8.5', '3x2@6'],
    heavy: ['4x5@75%', '4x5@78%', '4x4@82%', '2x4@65%', '4x3@84%', '4x2@88%', '3x2@90%', '2x3@70%'],
    jumps: ['3x4', '4x4', '4x5', '2x3', '4x3', '5x3', '4x3', '2x3'],
    extra: ['3x6', '3x7', '3x8', '2x6', '3x6', '3x6', '2x6', '2x5'],
  },
  notesFromWeek: {
    1: 'End a fast lift as soon as the bar slows. Weeks 4 and 8 are light.',
  },
  week: ({ fast, heavy, jumps, extra }) => [
    workout([1], 'Clean and squat', [
      main('power-clean', fast, 150),
      main('back-squat', heavy, 210),
      each(['nordic-curl', 'ab-wheel-rollout'], extra, 90),
    ]),
    workout([2], 'Push press and pull', [
      main('push-press', fast, 150),
      each(['pull-up', 'incline-bench-press', 'cable-woodchop'], extra, 105),
    ]),
    workout([4], 'Jump and deadlift', [
      LOWER_BODY_WARM_UP,
      work('box-jump', jumps, 90),
      main('deadlift', heavy, 210),
      work('barbell-reverse-lunge', extra, 120),
    ]),
    workout([6], 'Hang clean and bench', [
      main('hang-power-clean', fast, 150),
      main('bench-press', heavy, 180),
      each(['dead-stop-row', 'dumbbell-step-up', 'one-arm-cable-row'], extra, 90),
    ]),
  ],
});
