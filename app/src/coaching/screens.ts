import { defineScreen } from '../navigation/define.ts';
import { AssignTemplateScreen } from './assigning/assign-template-screen.tsx';
import { InviteScreen } from './invite-screen.tsx';
import { JoinScreen } from './join-screen.tsx';
import { PendingScreen } from './pending/pending-screen.tsx';

export const coachingScreens = {
  Invite: defineScreen({
    path: 'invite',
    title: 'coaching.invite.title',
    role: 'coach',
    getComponent: () => InviteScreen,
  }),
  PendingClient: defineScreen({
    path: 'pending-clients/:inviteId',
    title: 'coaching.pending.title',
    role: 'coach',
    under: ['Clients'],
    getComponent: () => PendingScreen,
  }),
  AssignTemplate: defineScreen({
    path: 'assign-template/:kind/:templateId?',
    title: 'programs.assign.action',
    role: 'coach',
    getComponent: () => AssignTemplateScreen,
  }),
  Join: defineScreen({
    path: 'join/:code?',
    title: 'coaching.join.title',
    role: 'client',
    getComponent: () => JoinScreen,
  }),
};
