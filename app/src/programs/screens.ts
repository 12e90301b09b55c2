import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { ExerciseEditorScreen } from '../exercises/editor/editor-screen.tsx';
import { defineScreen, defineTab } from '../navigation/define.ts';
import { EditorScreen } from './editor/editor-screen.tsx';
import { AssignScreen } from './placing/assign-screen.tsx';
import { ResumeScreen } from './placing/resume-screen.tsx';
import { StartScreen } from './placing/start-screen.tsx';
import { PlannedScreen } from './plan/planned-screen.tsx';
import { ProgramScreen } from './program-screen.tsx';
import { ProgramsScreen } from './programs-screen.tsx';

export const programsTab = defineTab({
  path: 'programs',
  title: 'programs.library',
  role: 'coach',
  icon: CalendarDays,
  getComponent: () => ProgramsScreen,
});

export const programScreens = {
  Program: defineScreen({
    path: 'programs/:programId',
    under: ['Train', 'Programs'],
    getComponent: () => ProgramScreen,
  }),
  ProgramEditor: defineScreen({
    path: 'programs/:programId/edit',
    role: 'coach',
    under: ['Programs'],
    getComponent: () => EditorScreen,
  }),
  ExerciseEditor: defineScreen({
    path: 'exercises/:exerciseId/edit',
    role: 'coach',
    under: ['Programs'],
    getComponent: () => ExerciseEditorScreen,
  }),
  StartProgram: defineScreen({
    path: 'programs/:programId/start',
    role: 'client',
    under: ['Train'],
    getComponent: () => StartScreen,
  }),
  Assign: defineScreen({
    path: 'assign/:programId?',
    role: 'coach',
    getComponent: () => AssignScreen,
  }),
  ResumeProgram: defineScreen({
    path: 'plans/:enrollmentId/resume',
    under: ['Train', 'Clients'],
    getComponent: () => ResumeScreen,
  }),
  PlannedWorkout: defineScreen({
    path: 'planned/:workoutId',
    under: ['Train', 'Clients'],
    getComponent: () => PlannedScreen,
  }),
};
