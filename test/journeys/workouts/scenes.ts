import { button, field } from '../../harness/steps.ts';
import { saveLog, squatLog } from '../../harness/training.ts';
import type { Scene } from '../../screens/scene.ts';
import {
  chooseFromMenu,
  enrolledClient,
  followAlongClient,
  logSet,
  quickWorkout,
  setRow,
  supersetClient,
  withoutVideos,
} from './steps.ts';

export const scenes: Record<string, Scene> = {
  'routine-editor': {
    as: 'demoClient',
    path: '/train',
    async act(page) {
      await button(page, /^Hotel room/).click();
      await button(page, 'Edit').click();
    },
    shows: 'Reorder',
  },
  player: {
    as: 'demoClient',
    path: '/',
    async act(page) {
      await button(page, 'Start workout').click();
      await logSet(page, 1, { 'Weight (kg)': '65' });
    },
    shows: 'Skip',
  },
  'player-offline': {
    as: enrolledClient,
    path: '/',
    goesOffline: true,
    async act(page) {
      await withoutVideos(page);
      await button(page, 'Start workout').click();
      await field(setRow(page, 1), 'Weight (kg)').fill('-40');
    },
    shows: 'Video unavailable offline',
  },
  superset: {
    as: supersetClient,
    path: '/',
    async act(page) {
      await button(page, 'Start workout').click();
      await field(setRow(page, 1), 'Weight (kg)').fill('650');
      await setRow(page, 1).getByRole('checkbox').click();
    },
    shows: "It's right",
  },
  plates: {
    as: supersetClient,
    path: '/',
    async act(page) {
      await button(page, 'Start workout').click();
      await button(page, /^Each side/).click();
      await field(page.getByRole('dialog'), 'Weight (kg)').fill('138');
    },
    shows: /Nearest load/,
  },
  swap: {
    as: supersetClient,
    path: '/',
    async act(page) {
      await button(page, 'Start workout').click();
      await chooseFromMenu(page, 'Back squat', 'Swap exercise');
    },
    shows: 'Similar exercises',
  },
  'follow-along': {
    as: followAlongClient,
    path: '/',
    async act(page) {
      await button(page, 'Start workout').click();
      await button(page, 'Pause').click();
    },
    shows: 'Paused',
  },
  'timed-set': {
    as: supersetClient,
    path: '/',
    async act(page) {
      await button(page, 'Start workout').click();
      await button(page, /^Plank/).click();
      await button(page, 'Start the timer').click();
    },
    shows: 'Stop',
  },
  correction: {
    as: supersetClient,
    path: '/train/history',
    async act(page) {
      await button(page, /^Squats/).click();
      await chooseFromMenu(page, 'Squats', 'Correct sets');
    },
    shows: 'Discard changes',
  },
  'own-exercise': {
    as: 'newClient',
    path: '/train',
    async act(page) {
      await button(page, /^Start an empty workout/).click();
      await button(page, 'Add an exercise').click();
      await button(page, 'Create an exercise').click();
    },
    shows: 'Main muscles',
  },
  exercise: { as: 'demoClient', path: '/exercises/back-squat', shows: 'Volume' },
  'exercise-how-to': { as: 'demoCoach', path: '/exercises/deadlift', shows: 'How to do it' },
  muscles: {
    as: 'demoClient',
    path: '/muscles',
    act: (page) => button(page, 'Earlier week').click(),
    shows: 'Muscles worked',
  },
  settings: { as: 'demoClient', path: '/settings/workouts', shows: 'Bar and plates' },
  summary: {
    async as(stage) {
      const client = await enrolledClient(stage);
      await saveLog(client, squatLog('2026-01-05', [[60, 5]]));
      return client;
    },
    path: '/',
    act: (page) => quickWorkout(page, '65'),
    shows: 'First personal best',
  },
  history: { as: 'demoClient', path: '/train/history', shows: 'Weekly sets per muscle' },
  'history-empty': { as: 'newClient', path: '/train/history', shows: 'No workouts yet' },
  log: {
    as: 'demoClient',
    path: '/train/history',
    act: (page) =>
      button(page, /Squat and row/)
        .first()
        .click(),
    shows: 'Volume',
  },
};
