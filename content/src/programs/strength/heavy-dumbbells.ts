import { circuit, each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const heavyDumbbells = defineProgram({
  id: 'heavy-dumbbells',
  title: 'Heavy Dumbbells',
  description:
    'For home lifters with a bench who have outgrown beginner plans. One-leg lifts and pauses make moderate dumbbells heavy. Two lower-body and two upper-body days move from eights to fives.',
  level: 'intermediate',
  goal: 'strength',
  equipment: 'dumbbells',
  coverExerciseId: 'one-arm-dumbbell-row',
  progression: {
    heavy: ['3x8@7', '4x8@7.5', '4x7@8', '2x6@6', '4x6@8', '5x5@8.5'],
    extra: ['3x8-10', '3x8-10', '3x8-10', '2x8', '3x6-8', '3x6-8'],
    hold: ['2x30s', '3x30s', '3x40s', '2x30s', '3x40s', '3x45s'],
  },
  notesFromWeek: {
    1: 'If your heaviest dumbbells are too light, take four seconds to lower them. Week 4 is for recovery.',
  },
  week: ({ heavy, extra, hold }) => [
    workout([1], 'Split squat', [
      main('bulgarian-split-squat', heavy, 120),
      work('dumbbell-romanian-deadlift', extra, 120),
      work('side-plank', hold, 45),
    ]),
    workout([2], 'Bench and row', [
      main('dumbbell-bench-press', heavy, 150, { tempo: '21X0' }),
      work('one-arm-dumbbell-row', heavy, 90),
      circuit(['dumbbell-skull-crusher', 'reverse-fly'], extra, 75),
    ]),
    workout([4], 'Front squat', [
      main('dumbbell-front-squat', heavy, 150, { tempo: '32X0' }),
      each(['single-leg-romanian-deadlift', 'dumbbell-hip-thrust'], extra, 90),
      work('farmers-carry', hold, 60),
    ]),
    workout([5], 'Press and pull', [
      main('dumbbell-shoulder-press', heavy, 150),
      work('chest-supported-row', heavy, 120),
      circuit(['dumbbell-pullover', 'hammer-curl'], extra, 75),
    ]),
  ],
});
