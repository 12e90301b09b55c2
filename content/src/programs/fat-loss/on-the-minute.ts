import { everyMinute } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { LEG_COOL_DOWN, WHOLE_BODY_WARM_UP } from '../warm-ups.ts';

export const onTheMinute = defineProgram({
  id: 'on-the-minute',
  title: 'On the Minute',
  description:
    'For fit lifters who like a clock. Each minute starts a new exercise, and what is left of it is your rest. Sessions grow from sixteen minutes of work to twenty-eight.',
  level: 'advanced',
  goal: 'fatLoss',
  equipment: 'dumbbells',
  coverExerciseId: 'dumbbell-snatch',
  progression: {
    both: ['4x10', '5x10', '5x12', '3x10', '6x12', '7x12'],
    sides: ['4x5', '5x5', '5x6', '3x5', '6x6', '7x6'],
  },
  notesFromWeek: {
    1: 'Pick weights that leave fifteen seconds of each minute. Week 4 is light.',
  },
  week: ({ both, sides }) => [
    workout([1], 'Thrusters', [
      WHOLE_BODY_WARM_UP,
      everyMinute(
        ['dumbbell-thruster', 'bent-over-dumbbell-row', 'dumbbell-romanian-deadlift', 'v-up'],
        both,
      ),
    ]),
    workout([2], 'Snatches', [
      WHOLE_BODY_WARM_UP,
      everyMinute(['dumbbell-snatch', 'burpee', 'dumbbell-reverse-lunge', 'renegade-row'], sides),
    ]),
    workout([4], 'Squats and presses', [
      WHOLE_BODY_WARM_UP,
      everyMinute(['dumbbell-front-squat', 'push-up', 'dumbbell-hip-thrust', 'squat-thrust'], both),
    ]),
    workout([6], 'One side at a time', [
      WHOLE_BODY_WARM_UP,
      everyMinute(
        ['dumbbell-step-up', 'one-arm-dumbbell-row', 'dumbbell-shoulder-press', 'tuck-jump'],
        sides,
      ),
      LEG_COOL_DOWN,
    ]),
  ],
});
