import { each } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import { FLOOR_WARM_UP } from '../warm-ups.ts';

export const eveningUnwind = defineProgram({
  id: 'evening-unwind',
  title: 'Evening Unwind',
  description:
    'For active people who never get round to stretching. Four quiet floor sessions a week, with holds that lengthen to over a minute. The timer tells you when to change.',
  level: 'intermediate',
  goal: 'mobility',
  equipment: 'none',
  coverExerciseId: 'childs-pose',
  progression: {
    holds: ['1x40/10', '1x50/10', '1x60/10', '1x40/10', '1x70/10', '1x80/10'],
  },
  notesFromWeek: {
    1: 'Settle at about six out of ten, and make each breath out longer than the breath in. Week 4 is shorter.',
  },
  week: ({ holds }) => [
    followAlong([1], 'Backs of the legs', [
      FLOOR_WARM_UP,
      each(
        ['downward-dog', 'half-split-stretch', 'seated-forward-fold', 'knee-to-chest-stretch'],
        holds,
      ),
    ]),
    followAlong([3], 'Hips', [
      FLOOR_WARM_UP,
      each(
        ['hip-flexor-stretch', 'butterfly-stretch', 'figure-four-stretch', 'lying-twist'],
        holds,
      ),
    ]),
    followAlong([5], 'Shoulders', [
      FLOOR_WARM_UP,
      each(
        ['cross-body-shoulder-stretch', 'triceps-stretch', 'neck-stretch', 'childs-pose'],
        holds,
      ),
    ]),
    followAlong([7], 'Spine', [
      FLOOR_WARM_UP,
      each(['thoracic-rotation', 'cobra', 'deep-squat-hold', 'lying-twist', 'childs-pose'], holds),
    ]),
  ],
});
