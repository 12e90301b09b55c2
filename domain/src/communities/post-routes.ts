import { flag, type Infer, list, nothing, record, stringWhere, uuid } from '../contract/fields.ts';
import { defineProblem } from '../contract/problem.ts';
import { defineRoute } from '../contract/route.ts';
import { claimsToName } from '../media/key.ts';
import { post, postContent, postText } from './post.ts';

export const POSTS_PER_PAGE = 20;
export const LISTED_REPLIES = 50;

export const blankPost = defineProblem(422, 'blank-post', 'communities.blank');

const cursor = stringWhere((value) => /^\d{1,15}$/.test(value));
const onPost = record({ postId: uuid });

/** The first page of a feed has the pinned post as well. */
const page = record({ items: list(post, POSTS_PER_PAGE + 1), next: cursor.nullable() });
export type PostPage = Infer<typeof page>;

export const listPosts = defineRoute({
  summary: "Get a page of a community's feed, newest first. For its members",
  method: 'GET',
  path: '/api/communities/:communityId/posts',
  input: record({ communityId: uuid, cursor: cursor.optional() }),
  output: page,
  access: { role: 'any' },
});

export const listReported = defineRoute({
  summary: "Get a page of a community's reported posts and comments. For its owner",
  method: 'GET',
  path: '/api/communities/:communityId/reported',
  input: record({ communityId: uuid, cursor: cursor.optional() }),
  output: page,
  access: { role: 'coach' },
});

export const getPost = defineRoute({
  summary: 'Get one post',
  method: 'GET',
  path: '/api/posts/:postId',
  input: onPost,
  output: post,
  access: { role: 'any' },
});

export const listComments = defineRoute({
  summary: "Get a page of a post's comments, oldest first",
  method: 'GET',
  path: '/api/posts/:postId/comments',
  input: record({ postId: uuid, cursor: cursor.optional() }),
  output: page,
  access: { role: 'any' },
});

const newPost = record({ id: uuid, communityId: uuid, parentId: uuid.nullable(), ...postContent });
export type NewPost = Infer<typeof newPost>;

export const createPost = defineRoute({
  summary: 'Post to a community, or with a parent, comment. Sending one id again makes no copy',
  method: 'POST',
  path: '/api/communities/:communityId/posts',
  input: newPost,
  output: nothing,
  access: { role: 'any', claims: ({ imageKey }) => claimsToName(imageKey) },
});

export const editPost = defineRoute({
  summary: "Change the text of the caller's post or comment",
  method: 'PATCH',
  path: '/api/posts/:postId',
  input: record({ postId: uuid, text: postText }),
  output: nothing,
  access: { role: 'any' },
});

export const deletePost = defineRoute({
  summary: "Delete a post or comment. For its author, and its community's owner",
  method: 'DELETE',
  path: '/api/posts/:postId',
  input: onPost,
  output: nothing,
  access: { role: 'any' },
});

export const setLiked = defineRoute({
  summary: 'Like a post or comment, or take that back',
  method: 'PUT',
  path: '/api/posts/:postId/like',
  input: record({ postId: uuid, liked: flag }),
  output: nothing,
  access: { role: 'any' },
});

export const setPinned = defineRoute({
  summary: "Pin a post in place of any other, or unpin it. For its community's owner",
  method: 'PUT',
  path: '/api/posts/:postId/pin',
  input: record({ postId: uuid, pinned: flag }),
  output: nothing,
  access: { role: 'coach' },
});

export const reportPost = defineRoute({
  summary: "Report someone else's post or comment. The third member's report hides it",
  method: 'POST',
  path: '/api/posts/:postId/reports',
  input: onPost,
  output: nothing,
  access: { role: 'any' },
});

export const restorePost = defineRoute({
  summary: "Set a post's reports aside, and show it again. For its community's owner",
  method: 'DELETE',
  path: '/api/posts/:postId/reports',
  input: onPost,
  output: nothing,
  access: { role: 'coach' },
});

export const listReplies = defineRoute({
  summary: 'List the newest unseen comments on posts that the caller wrote or commented on',
  method: 'GET',
  path: '/api/replies',
  input: nothing,
  output: record({ replies: list(post, LISTED_REPLIES) }),
  access: { role: 'any' },
});

export const markRepliesSeen = defineRoute({
  summary: "Note that the caller has seen a post's comments",
  method: 'DELETE',
  path: '/api/replies/:postId',
  input: onPost,
  output: nothing,
  access: { role: 'any' },
});
