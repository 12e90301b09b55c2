import { defineScreen } from '../navigation/define.ts';
import { HabitScreen } from './habit-screen.tsx';
import { HabitsScreen } from './habits-screen.tsx';
import { HabitBuilderScreen } from './templates/builder-screen.tsx';

export const habitScreens = {
  Habits: defineScreen({
    path: 'habits',
    role: 'client',
    under: ['Today'],
    getComponent: () => HabitsScreen,
  }),
  HabitBuilder: defineScreen({
    path: 'habit-templates/:templateId',
    role: 'coach',
    under: ['Programs'],
    getComponent: () => HabitBuilderScreen,
  }),
  Habit: defineScreen({
    path: 'habits/:habitId',
    under: ['Today', 'Clients'],
    getComponent: () => HabitScreen,
  }),
};
