import { chatting } from '../../harness/chat.ts';
import { button, goOffline, text } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';
import { writeMessage } from './steps.ts';

export const scenes: Record<string, Scene> = {
  'no-coach': { as: 'newClient', path: '/chat', shows: 'Link a coach with an invite code.' },
  full: { as: 'demoClient', path: '/chat', shows: /Keep the weight where it is/ },
  offline: {
    as: async ({ server }) => (await chatting(server)).client,
    path: '/chat',
    goesOffline: true,
    async act(page) {
      await text(page, 'No messages yet').waitFor();
      await goOffline(page);
      await writeMessage(page, 'No signal in the basement');
    },
    shows: 'No signal in the basement',
  },
  inbox: { as: 'demoCoach', path: '/messages', shows: 'Ben Okafor' },
  thread: {
    as: 'demoCoach',
    path: '/messages',
    act: (page) => button(page, /^Ana Kovač/).click(),
    shows: /^Keep the weight where it is/,
  },
  broadcast: { as: 'demoCoach', path: '/messages/new', shows: 'Ben Okafor' },
  settings: { as: 'demoCoach', path: '/settings/notifications', shows: 'Quiet hours' },
};
