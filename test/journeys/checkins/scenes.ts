import { button, choose } from '../../harness/steps.ts';
import { demoRowId, type Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  builder: {
    as: 'newCoach',
    path: '/programs?section=check-ins',
    act: (page) => button(page, /^Weekly check-in/).click(),
    shows: 'Question 1',
  },
  filling: {
    as: 'demoClient',
    path: '/',
    async act(page) {
      await button(page, /^Weekly check-in/).click();
      await choose(page.getByRole('radiogroup').first(), '4');
    },
    shows: 'Send to coach',
  },
  answers: {
    as: 'demoCoach',
    path: ({ demo }) => `/clients/${demo.members[0].id}/check-ins`,
    shows: 'How was your energy?',
  },
  answer: {
    as: 'demoClient',
    path: async ({ demo }) => `/check-in-answers/${await demoRowId(demo, 'checkInAnswers')}`,
    shows: 'How was your energy?',
  },
};
