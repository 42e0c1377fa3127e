import type { PostCommentRead, PostRead } from '@/api/generated';
import { isOpenFault } from '@/features/posts/postKinds';
import { isRoleAtLeast } from '@/store/activeVenue';

import type { FakeState } from '../state';
import { findRecord, getRecord, type Handlers } from '../types';

export function buildPost(fields: Partial<PostRead> = {}): PostRead {
  return {
    id: 'post-wedding',
    kind: 'announcement',
    departmentId: null,
    departmentName: null,
    authorId: 'member-manager',
    authorName: 'Marcus Reid',
    title: 'Wedding on Saturday',
    body: '120 covers. Briefing at 14:00 in the dining room.',
    photoId: null,
    isPinned: false,
    fixedAt: null,
    fixedByName: null,
    createdAt: new Date().toISOString(),
    commentCount: 0,
    isUnread: true,
    canDelete: false,
    canManage: false,
    ...fields,
  };
}

export function createPostsHandlers(state: FakeState): Handlers<'posts'> {
  let posts = [
    buildPost(),
    buildPost({ id: 'post-leak', kind: 'fault', title: 'Dishwasher is leaking', body: '' }),
  ];
  let comments: (PostCommentRead & { postId: string })[] = [];
  let recordCount = 0;

  return {
    listPosts: ({ query }) => ({
      items: posts.filter(({ kind }) => !query.kind || kind === query.kind),
      nextCursor: null,
    }),
    listFeaturedPosts: () => posts.filter((post) => post.isPinned || isOpenFault(post)),
    listHandoverNotes: () => posts.filter(({ kind, isUnread }) => kind === 'handover' && isUnread),
    getPost({ path, member }) {
      const post = getRecord(posts, path.post_id);
      const isManager = isRoleAtLeast(member.role, 'manager');
      const canManage = isManager && post.kind === 'announcement';
      return { ...post, canManage, canDelete: isManager || post.authorId === member.id };
    },
    createPost({ body, member }) {
      const existingPost = findRecord(posts, body.id);
      if (existingPost) return existingPost;
      const post = buildPost({
        ...body,
        id: body.id ?? `post-${++recordCount}`,
        departmentName: state.departments.find(({ id }) => id === body.departmentId)?.name ?? null,
        authorId: member.id,
        authorName: member.displayName,
        isUnread: false,
      });
      posts.unshift(post);
      return post;
    },
    updatePost({ path, body, member }) {
      const post = getRecord(posts, path.post_id);
      post.isPinned = body.isPinned ?? post.isPinned;
      post.fixedAt = body.isFixed ? new Date().toISOString() : null;
      post.fixedByName = body.isFixed ? member.displayName : null;
      return post;
    },
    deletePost({ path }) {
      posts = posts.filter(({ id }) => id !== path.post_id);
    },
    markPostRead({ path }) {
      getRecord(posts, path.post_id).isUnread = false;
    },
    listPostReaders: ({ member }) =>
      state.members
        .filter(({ id }) => id !== member.id)
        .map(({ id, displayName, role }) => ({
          memberId: id,
          displayName,
          readAt: role === 'staff' ? null : new Date().toISOString(),
        })),
    listPostComments: ({ path }) => comments.filter(({ postId }) => postId === path.post_id),
    createPostComment({ path, body, member }) {
      const existingComment = findRecord(comments, body.id);
      if (existingComment) return existingComment;
      const comment = {
        ...body,
        id: body.id ?? `comment-${++recordCount}`,
        postId: path.post_id,
        authorId: member.id,
        authorName: member.displayName,
        createdAt: new Date().toISOString(),
        canDelete: true,
      };
      comments.push(comment);
      return comment;
    },
    deletePostComment({ path }) {
      comments = comments.filter(({ id }) => id !== path.comment_id);
    },
  };
}
