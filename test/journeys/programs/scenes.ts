import { button, group } from '../../harness/steps.ts';
import { FOUNDATIONS } from '../../harness/training.ts';
import { demoRowId, type Scene } from '../../screens/scene.ts';
import { chooseFromMenu } from '../workouts/steps.ts';

const EDITOR = '/programs/back-from-a-break/edit';

export const scenes: Record<string, Scene> = {
  detail: { as: 'newClient', path: `/programs/${FOUNDATIONS}`, shows: 'Week 1' },
  start: { as: 'newClient', path: `/programs/${FOUNDATIONS}/start`, shows: 'Training days' },
  'start-second': {
    as: 'demoClient',
    path: '/programs/first-5k/start',
    act: (page) => button(page, 'Start program').click(),
    shows: 'Pause the current program?',
  },
  plan: { as: 'demoClient', path: '/train/plan', shows: 'Pause' },
  planned: {
    as: 'demoClient',
    path: '/train/plan',
    act: (page) =>
      button(page, /Week 4/)
        .first()
        .click(),
    shows: 'Start workout',
  },
  'coach-library': { as: 'demoCoach', path: '/programs', shows: 'Yours' },
  editor: { as: 'demoCoach', path: EDITOR, shows: 'Goblet squat' },
  'editor-exercise': {
    as: 'demoCoach',
    path: EDITOR,
    act: (page) =>
      button(group(page, 'Week 1'), /^Options for .*squat$/)
        .first()
        .click(),
    shows: 'Warm-up sets',
  },
  'editor-details': {
    as: 'demoCoach',
    path: EDITOR,
    act: (page) => chooseFromMenu(page, 'Back from a Break', 'Details'),
    shows: 'Description',
  },
  'exercise-editor': { as: 'demoCoach', path: '/exercises/back-squat/edit', shows: 'Set-up' },
  assign: {
    as: 'demoCoach',
    path: '/assign/back-from-a-break',
    act: (page) => page.getByRole('checkbox', { name: /Ben Okafor/ }).click(),
    shows: 'Assign to 1 client',
  },
  resume: {
    as: 'demoClient',
    path: async ({ demo }) => `/plans/${await demoRowId(demo, 'enrollments')}/resume`,
    shows: 'Training days',
  },
};
