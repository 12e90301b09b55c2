import { button, field, goOffline, untilSynced } from '../../harness/steps.ts';
import { saveLog, squatLog } from '../../harness/training.ts';
import type { Scene } from '../../screens/scene.ts';
import { enrolledClient, logSet, quickWorkout, setRow } from './steps.ts';

export const scenes: Record<string, Scene> = {
  player: {
    as: 'demoClient',
    path: '/',
    async act(page) {
      await button(page, 'Start workout').click();
      await logSet(page, 1);
    },
    shows: 'Skip',
  },
  'player-offline': {
    as: enrolledClient,
    path: '/',
    async act(page) {
      await untilSynced(page);
      await goOffline(page);
      await button(page, 'Start workout').click();
      await field(setRow(page, 1), 'Weight (kg)').fill('-40');
    },
    shows: 'Video unavailable offline',
  },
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
  history: { as: 'demoClient', path: '/train/history', shows: 'Synced' },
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
