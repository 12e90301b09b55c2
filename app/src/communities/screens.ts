import UsersRound from 'lucide-react-native/icons/users-round';
import { defineScreen, defineTab } from '../navigation/define.ts';
import { CommunitiesBadge } from './badge.tsx';
import { CommunitiesScreen } from './communities-screen.tsx';
import { CommunityScreen } from './community-screen.tsx';
import { MembersScreen } from './moderation/members-screen.tsx';
import { ReportsScreen } from './moderation/reports-screen.tsx';
import { PostScreen } from './posts/post-screen.tsx';

export const communitiesTab = defineTab({
  path: 'communities',
  title: 'communities.title',
  role: 'coach',
  icon: UsersRound,
  badge: CommunitiesBadge,
  getComponent: () => CommunitiesScreen,
});

const under = ['Chat', 'Communities'];

export const communityScreens = {
  Community: defineScreen({
    path: 'communities/:communityId',
    under,
    getComponent: () => CommunityScreen,
  }),
  Post: defineScreen({
    path: 'posts/:postId',
    under,
    getComponent: () => PostScreen,
  }),
  Reports: defineScreen({
    path: 'communities/:communityId/reports',
    role: 'coach',
    under,
    getComponent: () => ReportsScreen,
  }),
  Members: defineScreen({
    path: 'communities/:communityId/members',
    role: 'coach',
    under,
    getComponent: () => MembersScreen,
  }),
};
