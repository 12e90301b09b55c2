import { defineScreen } from '../navigation/define.ts';
import { AnswerScreen } from './answers/answer-screen.tsx';
import { CheckInBuilderScreen } from './builder/builder-screen.tsx';
import { FillScreen } from './filling/fill-screen.tsx';

export const checkInScreens = {
  CheckInBuilder: defineScreen({
    path: 'check-in-forms/:formId',
    title: 'checkIns.checkIn',
    role: 'coach',
    under: ['Programs'],
    getComponent: () => CheckInBuilderScreen,
  }),
  CheckIn: defineScreen({
    path: 'check-ins/:checkInId',
    title: 'checkIns.checkIn',
    role: 'client',
    under: ['Today'],
    getComponent: () => FillScreen,
  }),
  CheckInAnswer: defineScreen({
    path: 'check-in-answers/:answerId',
    title: 'checkIns.checkIn',
    under: ['Today', 'Clients'],
    getComponent: () => AnswerScreen,
  }),
};
