import { circuit } from '../blocks.ts';
import { defineProgram, followAlong } from '../notation.ts';
import { LEG_COOL_DOWN, UPPER_BODY_WARM_UP, WHOLE_BODY_WARM_UP } from '../warm-ups.ts';

export const hardIntervals = defineProgram({
  id: 'hard-intervals',
  title: 'Hard Intervals',
  description:
    'For fit people with healthy knees and little time. Two days of short, all-out bursts alternate with two of steadier strength rounds, so that your legs get a break from jumping. Follow the timer.',
  level: 'advanced',
  goal: 'fatLoss',
  equipment: 'none',
  coverExerciseId: 'burpee',
  progression: {
    bursts: ['4x20/20', '5x20/15', '6x20/10', '3x20/20', '6x25/10'],
    rounds: ['3x40/20', '3x45/15', '4x40/20', '2x40/20', '4x45/15'],
  },
  notesFromWeek: {
    1: 'In the bursts, go as fast as you can land quietly. Week 4 is light.',
  },
  week: ({ bursts, rounds }) => [
    followAlong([1], 'Jumps', [
      WHOLE_BODY_WARM_UP,
      circuit(['burpee', 'skater-hop', 'mountain-climber', 'jump-lunge'], bursts, 60),
      LEG_COOL_DOWN,
    ]),
    followAlong([2], 'Upper-body rounds', [
      UPPER_BODY_WARM_UP,
      circuit(
        ['push-up', 'doorway-row', 'glute-bridge', 'hollow-hold', 'prone-pulldown'],
        rounds,
        45,
      ),
    ]),
    followAlong([4], 'Fast feet', [
      WHOLE_BODY_WARM_UP,
      circuit(['high-knees', 'jump-squat', 'plank-jack', 'tuck-jump'], bursts, 60),
      LEG_COOL_DOWN,
    ]),
    followAlong([6], 'Whole-body rounds', [
      WHOLE_BODY_WARM_UP,
      circuit(
        ['cossack-squat', 'pike-push-up', 'sliding-leg-curl', 'doorway-row', 'bicycle-crunch'],
        rounds,
        45,
      ),
    ]),
  ],
});
