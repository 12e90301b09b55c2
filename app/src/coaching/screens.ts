import { defineScreen } from '../navigation/define.ts';
import { AssignTemplateScreen } from './assigning/assign-template-screen.tsx';
import { InviteScreen } from './invite-screen.tsx';
import { JoinScreen } from './join-screen.tsx';
import { PendingScreen } from './pending/pending-screen.tsx';

export const coachingScreens = {
  Invite: defineScreen({
    path: 'invite',
    role: 'coach',
    getComponent: () => InviteScreen,
  }),
  PendingClient: defineScreen({
    path: 'pending-clients/:inviteId',
    role: 'coach',
    under: ['Clients'],
    getComponent: () => PendingScreen,
  }),
  AssignTemplate: defineScreen({
    path: 'assign-template/:kind/:templateId?',
    role: 'coach',
    getComponent: () => AssignTemplateScreen,
  }),
  Join: defineScreen({
    path: 'join/:code?',
    getComponent: () => JoinScreen,
  }),
};
