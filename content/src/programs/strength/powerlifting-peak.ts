import { each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const powerliftingPeak = defineProgram({
  id: 'powerlifting-peak',
  title: 'Powerlifting Peak',
  description:
    'Ten weeks to a meet or a test of your best singles, for lifters who know their current ones. Fives give way to triples, doubles and singles, with a lighter week after each block.',
  level: 'advanced',
  goal: 'strength',
  equipment: 'gym',
  coverExerciseId: 'sumo-deadlift',
  progression: {
    heavy: [
      '4x5@72%',
      '5x5@75%',
      '5x4@79%',
      '3x3@68%',
      '5x3@82%',
      '4x3@85%',
      '4x2@88%',
      '3x1@92%',
      '2x2@70%',
      '3x1@91%',
    ],
    volume: ['3x6', '4x6', '4x5', '2x5', '4x4', '3x3', '3x2', '2x1', '2x3', '1x3'],
    extra: ['3x10', '3x10', '3x10', '2x8', '3x8', '3x8', '2x8', '2x6', '1x6', '1x6'],
  },
  notesFromWeek: {
    1: "After the day's first lift, leave three reps to spare.",
    10: 'Test week. For singles take 91 %, 97 %, then a new best. Keep all else easy.',
  },
  week: ({ heavy, volume, extra }) => [
    workout([1], 'Heavy squat', [
      main('back-squat', heavy, 240),
      work('romanian-deadlift', extra, 150),
      work('hanging-knee-raise', extra, 60),
    ]),
    workout([2], 'Heavy bench', [
      main('bench-press', heavy, 240),
      each(['barbell-row', 'dip'], extra, 120),
      work('face-pull', extra, 60),
    ]),
    workout([4], 'Heavy deadlift', [
      main('deadlift', heavy, 300, { alternativeIds: ['sumo-deadlift'] }),
      work('front-squat', volume, 180),
      work('lying-leg-curl', extra, 90),
    ]),
    workout([6], 'Bench practice', [
      main('bench-press', volume, 180),
      each(['overhead-press', 'pull-up'], extra, 120),
    ]),
  ],
});
