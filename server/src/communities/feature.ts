import type { Feature } from '../feature.ts';
import { grantsMedia } from './access.ts';
import { communityHandlers } from './community-handlers.ts';
import { memberHandlers } from './member-handlers.ts';
import { moderationHandlers } from './moderation-handlers.ts';
import { postHandlers } from './post-handlers.ts';
import { pushReply, replyHandlers } from './replies.ts';

export const communities: Feature = {
  tables: {
    communities: { holder: { user: ['ownerId'] } },
    memberships: { holder: { user: ['userId'] } },
    posts: { holder: { user: ['authorId'] }, media: ['imageKey'] },
    likes: { holder: { user: ['userId'] } },
    reports: { holder: { user: ['userId'] } },
    blocks: { holder: { user: ['userId'] } },
    unseenReplies: { holder: { user: ['userId'] } },
  },
  jobs: [pushReply],
  grantsMedia,
  handlers: [
    ...communityHandlers,
    ...memberHandlers,
    ...postHandlers,
    ...moderationHandlers,
    ...replyHandlers,
  ],
};
