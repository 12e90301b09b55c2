import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { ExerciseScreen } from '../exercises/page/exercise-screen.tsx';
import { defineScreen, defineTab } from '../navigation/define.ts';
import { CorrectionScreen } from './log/correction-screen.tsx';
import { LogScreen } from './log/log-screen.tsx';
import { SummaryScreen } from './log/summary-screen.tsx';
import { MusclesScreen } from './muscles/muscles-screen.tsx';
import { PlayerScreen } from './player/player-screen.tsx';
import { WorkoutSettingsScreen } from './settings/settings-screen.tsx';
import { TrainScreen } from './train-screen.tsx';

export const trainTab = defineTab({
  path: 'train/:section?',
  title: 'workouts.train',
  role: 'client',
  icon: Dumbbell,
  builtAhead: true,
  getComponent: () => TrainScreen,
});

export const workoutScreens = {
  Player: defineScreen({
    path: 'workout',
    role: 'client',
    immersive: true,
    getComponent: () => PlayerScreen,
  }),
  Summary: defineScreen({
    path: 'workouts/:logId/summary',
    role: 'client',
    getComponent: () => SummaryScreen,
  }),
  WorkoutLog: defineScreen({
    path: 'workouts/:logId',
    under: ['Train', 'Clients'],
    getComponent: () => LogScreen,
  }),
  CorrectLog: defineScreen({
    path: 'workouts/:logId/correct',
    role: 'client',
    under: ['Train'],
    getComponent: () => CorrectionScreen,
  }),
  Exercise: defineScreen({
    path: 'exercises/:exerciseId',
    getComponent: () => ExerciseScreen,
  }),
  Muscles: defineScreen({
    path: 'muscles',
    under: ['Train', 'Clients'],
    getComponent: () => MusclesScreen,
  }),
  WorkoutSettings: defineScreen({
    path: 'settings/workouts',
    role: 'client',
    getComponent: () => WorkoutSettingsScreen,
  }),
};
