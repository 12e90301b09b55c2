import { defineScreen } from '../navigation/define.ts';
import { HabitScreen } from './habit-screen.tsx';
import { HabitsScreen } from './habits-screen.tsx';
import { HabitBuilderScreen } from './templates/builder-screen.tsx';

export const habitScreens = {
  Habits: defineScreen({
    path: 'habits',
    title: 'habits.title',
    role: 'client',
    under: ['Today'],
    component: HabitsScreen,
  }),
  HabitBuilder: defineScreen({
    path: 'habit-templates/:templateId',
    title: 'habits.habit',
    role: 'coach',
    under: ['Programs'],
    component: HabitBuilderScreen,
  }),
  Habit: defineScreen({
    path: 'habits/:habitId',
    title: 'habits.habit',
    under: ['Today', 'Clients'],
    component: HabitScreen,
  }),
};
