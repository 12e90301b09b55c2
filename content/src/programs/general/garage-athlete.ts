import { circuit, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { WHOLE_BODY_WARM_UP } from '../warm-ups.ts';

export const garageAthlete = defineProgram({
  id: 'garage-athlete',
  title: 'Garage Athlete',
  description:
    'For experienced trainees with dumbbells, a bench and three hours a week. Every session goes from power to strength to a short, hard finish, so that nothing is lost if you miss a day.',
  level: 'advanced',
  goal: 'general',
  equipment: 'dumbbells',
  coverExerciseId: 'renegade-row',
  progression: {
    fast: ['3x4', '4x4', '5x4', '2x4', '5x5', '6x4'],
    heavy: ['3x6-8', '4x6-8', '4x6-8', '2x6', '4x6-10', '5x6-10'],
    finish: ['3x30/15', '4x30/15', '4x35/15', '2x30/15', '5x30/10', '5x40/10'],
  },
  notesFromWeek: {
    1: 'Make every power rep as fast as the first. Week 4 is light.',
  },
  week: ({ fast, heavy, finish }) => [
    workout([1], 'Snatch and squat', [
      WHOLE_BODY_WARM_UP,
      work('dumbbell-snatch', fast, 75),
      circuit(['bulgarian-split-squat', 'one-arm-dumbbell-row'], heavy, 105),
      circuit(['burpee', 'farmers-carry'], finish, 30),
    ]),
    workout([3], 'Jump and press', [
      WHOLE_BODY_WARM_UP,
      work('tuck-jump', fast, 75),
      circuit(['dumbbell-bench-press', 'single-leg-romanian-deadlift'], heavy, 105),
      circuit(['renegade-row', 'high-knees'], finish, 30),
    ]),
    workout([5], 'Bound and lift', [
      WHOLE_BODY_WARM_UP,
      work('skater-hop', fast, 75),
      circuit(['arnold-press', 'dumbbell-step-up', 'chest-supported-row'], heavy, 105),
      circuit(['dumbbell-thruster', 'hollow-hold'], finish, 30),
    ]),
  ],
});
