import { defineScreen } from '../navigation/define.ts';
import { InviteScreen } from './invite-screen.tsx';
import { JoinScreen } from './join-screen.tsx';

export const coachingScreens = {
  Invite: defineScreen({
    path: 'invite',
    title: 'coaching.invite.title',
    role: 'coach',
    component: InviteScreen,
  }),
  Join: defineScreen({
    path: 'join/:code?',
    title: 'coaching.join.title',
    role: 'client',
    component: JoinScreen,
  }),
};
