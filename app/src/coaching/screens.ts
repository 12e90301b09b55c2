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
    component: InviteScreen,
  }),
  PendingClient: defineScreen({
    path: 'pending-clients/:inviteId',
    title: 'coaching.pending.title',
    role: 'coach',
    under: ['Clients'],
    component: PendingScreen,
  }),
  AssignTemplate: defineScreen({
    path: 'assign-template/:kind/:templateId?',
    title: 'programs.assign.action',
    role: 'coach',
    component: AssignTemplateScreen,
  }),
  Join: defineScreen({
    path: 'join/:code?',
    title: 'coaching.join.title',
    role: 'client',
    component: JoinScreen,
  }),
};
