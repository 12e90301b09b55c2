import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { defineScreen, defineTab } from '../navigation/define.ts';
import { LogScreen } from './log-screen.tsx';
import { PlayerScreen } from './player/player-screen.tsx';
import { SummaryScreen } from './summary-screen.tsx';
import { TrainScreen } from './train-screen.tsx';

export const trainTab = defineTab({
  path: 'train/:section?',
  title: 'workouts.train',
  role: 'client',
  icon: Dumbbell,
  component: TrainScreen,
});

export const workoutScreens = {
  Player: defineScreen({
    path: 'workout',
    title: 'workouts.workout',
    role: 'client',
    immersive: true,
    component: PlayerScreen,
  }),
  Summary: defineScreen({
    path: 'workouts/:logId/summary',
    title: 'workouts.summary',
    role: 'client',
    component: SummaryScreen,
  }),
  WorkoutLog: defineScreen({
    path: 'workouts/:logId',
    title: 'workouts.workout',
    under: ['Train', 'Clients'],
    component: LogScreen,
  }),
};
