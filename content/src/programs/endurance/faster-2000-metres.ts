import { each, main, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { BACK_COOL_DOWN, LEG_COOL_DOWN, easyStart } from '../warm-ups.ts';

export const faster2000Metres = defineProgram({
  id: 'faster-2000-metres',
  title: 'A Faster 2,000 Metres',
  description:
    'For people who row with sound technique and want a better time. One long row builds the engine, one interval day sharpens it, and one day of lifting adds force. The last session is your test.',
  level: 'intermediate',
  goal: 'endurance',
  equipment: 'gym',
  coverExerciseId: 'rowing-machine',
  progression: {
    long: ['1x5000m', '1x6000m', '1x7000m', '1x5000m', '1x8000m', '1x9000m', '1x10000m', '1x4000m'],
    fast: ['5x500m', '6x500m', '4x750m', '3x500m', '5x750m', '4x1000m', '3x1250m', '1x2000m'],
    lift: ['3x8@7', '3x8@7.5', '3x8@8', '2x8@6', '3x6@7.5', '4x6@8', '4x5@8', '2x5@6'],
  },
  notesFromWeek: {
    1: 'Row long at 18 to 22 strokes a minute, and the intervals near your 2,000 m pace. Week 4 is lighter.',
    8: 'Test week. Hold your target pace for 1,500 m before you speed up.',
  },
  week: ({ long, fast, lift }) => [
    workout([1], 'Long row', [
      easyStart('rowing-machine'),
      work('rowing-machine', long, 0),
      BACK_COOL_DOWN,
    ]),
    workout([3], 'Strength', [
      main('trap-bar-deadlift', lift, 150),
      each(['leg-press', 'seated-cable-row', 'dumbbell-bench-press'], lift, 105),
      work('plank', '3x40s', 45),
    ]),
    workout([6], 'Race pace', [
      easyStart('rowing-machine'),
      work('rowing-machine', fast, 180),
      LEG_COOL_DOWN,
    ]),
  ],
});
