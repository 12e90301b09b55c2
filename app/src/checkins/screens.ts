import { defineScreen } from '../navigation/define.ts';
import { AnswerScreen } from './answers/answer-screen.tsx';
import { CheckInBuilderScreen } from './builder/builder-screen.tsx';
import { FillScreen } from './filling/fill-screen.tsx';

export const checkInScreens = {
  CheckInBuilder: defineScreen({
    path: 'check-in-forms/:formId',
    role: 'coach',
    under: ['Programs'],
    getComponent: () => CheckInBuilderScreen,
  }),
  CheckIn: defineScreen({
    path: 'check-ins/:checkInId',
    role: 'client',
    under: ['Today'],
    getComponent: () => FillScreen,
  }),
  CheckInAnswer: defineScreen({
    path: 'check-in-answers/:answerId',
    under: ['Today', 'Clients'],
    getComponent: () => AnswerScreen,
  }),
};
