import { circuit } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import {
  FLOOR_WARM_UP,
  LOWER_BODY_WARM_UP,
  UPPER_BODY_WARM_UP,
  WHOLE_BODY_WARM_UP,
} from '../warm-ups.ts';

export const twentyMinuteDumbbells = defineProgram({
  id: 'twenty-minute-dumbbells',
  title: 'Twenty-Minute Dumbbells',
  description:
    'For people who would rather train a little every weekday than a lot twice a week. Each guided session has one theme and takes about twenty minutes, warm-up included.',
  level: 'intermediate',
  goal: 'general',
  equipment: 'dumbbells',
  coverExerciseId: 'bent-over-dumbbell-row',
  progression: {
    moves: ['3x35/25', '3x40/20', '4x40/20', '2x40/20', '4x45/15'],
  },
  notesFromWeek: {
    1: 'Keep a lighter and a heavier pair to hand. Week 4 is shorter.',
  },
  week: ({ moves }) => [
    followAlong([1], 'Legs', [
      LOWER_BODY_WARM_UP,
      circuit(
        [
          'dumbbell-front-squat',
          'dumbbell-romanian-deadlift',
          'forward-lunge',
          'dumbbell-calf-raise',
        ],
        moves,
        40,
      ),
    ]),
    followAlong([2], 'Push and pull', [
      UPPER_BODY_WARM_UP,
      circuit(
        [
          'dumbbell-floor-press',
          'bent-over-dumbbell-row',
          'dumbbell-shoulder-press',
          'reverse-fly',
        ],
        moves,
        40,
      ),
    ]),
    followAlong([3], 'Core', [
      FLOOR_WARM_UP,
      circuit(['plank', 'bicycle-crunch', 'superman', 'farmers-carry'], moves, 40),
    ]),
    followAlong([4], 'Hips and arms', [
      LOWER_BODY_WARM_UP,
      circuit(['dumbbell-hip-thrust', 'hammer-curl', 'sumo-squat', 'triceps-kickback'], moves, 40),
    ]),
    followAlong([5], 'Sweat', [
      WHOLE_BODY_WARM_UP,
      circuit(
        ['dumbbell-thruster', 'high-knees', 'bent-over-dumbbell-row', 'squat-thrust'],
        moves,
        40,
      ),
    ]),
  ],
});
