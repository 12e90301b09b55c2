import type { ExerciseEntry } from './entry.ts';

export const core = {
  plank: {
    name: 'Plank',
    nicknames: ['forearm plank'],
    equipment: 'bodyweight',
    load: 'bodyweight',
    measure: 'time',
    level: 'beginner',
    muscleGroups: ['abs'],
    secondaryMuscles: ['obliques', 'shoulders'],
    cues: [
      'Rest on your forearms, elbows under your shoulders.',
      'Squeeze your glutes and keep your hips in line.',
      'Keep breathing; stop when your back starts to sag.',
    ],
  },
  'side-plank': {
    name: 'Side plank',
    nicknames: ['side bridge'],
    equipment: 'bodyweight',
    load: 'bodyweight',
    measure: 'time',
    level: 'beginner',
    muscleGroups: ['obliques'],
    secondaryMuscles: ['abs', 'glutes'],
    cues: [
      'Lie on your side with your elbow under your shoulder.',
      'Lift your hips until your body is straight.',
      'Hold for the full time on each side.',
    ],
  },
  'dead-bug': {
    name: 'Dead bug',
    nicknames: ['deadbug'],
    equipment: 'bodyweight',
    load: 'bodyweight',
    measure: 'reps',
    level: 'beginner',
    muscleGroups: ['abs'],
    secondaryMuscles: ['hipFlexors'],
    cues: [
      'Lie on your back with your arms up and knees over your hips.',
      'Lower one arm and the opposite leg, keeping your back on the floor.',
      'Breathe out as you reach. Count reps for each side.',
    ],
  },
  'hanging-knee-raise': {
    name: 'Hanging knee raise',
    nicknames: ['knee raise'],
    equipment: 'bodyweight',
    load: 'bodyweight',
    measure: 'reps',
    level: 'intermediate',
    muscleGroups: ['abs', 'hipFlexors'],
    secondaryMuscles: ['forearms'],
    cues: [
      'Hang still from a bar.',
      'Curl your knees to your chest, rolling your hips up.',
      'Lower slowly so that you do not swing.',
    ],
  },
} satisfies Record<string, ExerciseEntry>;
