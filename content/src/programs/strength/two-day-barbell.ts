import { each, main } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';

export const twoDayBarbell = defineProgram({
  id: 'two-day-barbell',
  title: 'Two-Day Barbell',
  description:
    'For new lifters who can get to a gym only twice a week. Three big lifts a session, in sets of five. The app adds a little weight each time that you make every rep, and takes some off if you stall.',
  level: 'beginner',
  goal: 'strength',
  equipment: 'gym',
  coverExerciseId: 'trap-bar-deadlift',
  progression: {
    heavy: [
      '3x5',
      '3x5 add',
      '3x5 add',
      '3x5 add',
      '3x5 add',
      '2x5',
      '3x5 add',
      '3x5 add',
      '3x5 add',
      '3x5 add',
      '3x5 add',
      '2x5',
    ],
    extra: [
      '2x8-12',
      '2x8-12',
      '3x8-12',
      '3x8-12',
      '3x8-12',
      '2x8',
      '3x8-12',
      '3x8-12',
      '3x8-12',
      '3x8-12',
      '3x8-12',
      '2x8',
    ],
  },
  notesFromWeek: {
    1: 'Begin with weights that you could lift ten times.',
    2: 'Rest fully, and make each rep look like the one before.',
    6: 'A shorter week at the same weights.',
    7: 'If a rep slows to a grind, end the set there.',
    12: 'An easy week before your next program.',
  },
  week: ({ heavy, extra }) => [
    workout([1], 'Squat day', [
      main('back-squat', heavy, 180),
      main('bench-press', heavy, 150),
      each(['lat-pulldown', 'back-extension', 'dead-bug'], extra, 75),
    ]),
    workout([4], 'Deadlift day', [
      main('trap-bar-deadlift', heavy, 180),
      main('overhead-press', heavy, 150),
      each(['chest-supported-row', 'dumbbell-split-squat', 'pallof-press'], extra, 75),
    ]),
  ],
});
