import { circuit, everyMinute, work } from '../blocks.ts';
import { defineProgram, workout } from '../notation.ts';
import { WHOLE_BODY_WARM_UP } from '../warm-ups.ts';

export const kettlebellConditioning = defineProgram({
  id: 'kettlebell-conditioning',
  title: 'Kettlebell Conditioning',
  description:
    'For people who can hinge well and want short, hard sessions with a few kettlebells. Strength pairs come first. Then you start a set every minute, and rest for what is left of it.',
  level: 'intermediate',
  goal: 'fatLoss',
  equipment: 'gym',
  coverExerciseId: 'kettlebell-swing',
  progression: {
    lift: ['3x6-8', '3x6-8', '4x6-8', '2x6', '4x6-10', '4x6-10'],
    minute: ['8x10', '10x10', '10x12', '6x10', '12x12', '12x15'],
    pair: ['4x5', '5x5', '5x6', '3x5', '6x6', '7x6'],
  },
  notesFromWeek: {
    1: 'If a set takes more than half of its minute, use a lighter bell. Week 4 is lighter.',
  },
  week: ({ lift, minute, pair }) => [
    workout([1], 'Swing', [
      WHOLE_BODY_WARM_UP,
      circuit(['kettlebell-front-squat', 'kettlebell-row'], lift, 90),
      everyMinute(['kettlebell-swing'], minute),
      work('suitcase-carry', '2x40s', 45),
    ]),
    workout([3], 'Clean and press', [
      WHOLE_BODY_WARM_UP,
      circuit(['kettlebell-press', 'inverted-row'], lift, 90),
      everyMinute(['kettlebell-clean', 'squat-thrust'], pair),
      work('rack-carry', '3x40s', 45),
    ]),
    workout([5], 'Squat and push', [
      WHOLE_BODY_WARM_UP,
      circuit(['kettlebell-deadlift', 'reverse-lunge'], lift, 90),
      everyMinute(['kettlebell-goblet-squat', 'push-up', 'kettlebell-row'], pair),
    ]),
  ],
});
