import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
import {
  listPostCommentsOptions,
  markPostReadMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { invalidateTopics } from '@/api/topics';
import { useApiMutation } from '@/api/useApiMutation';
import { useIsOnline } from '@/api/useIsOnline';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { radii } from '@/theme/tokens';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PostActions } from './PostActions';
import { PostCard } from './PostCard';
import { PostReaders } from './PostReaders';
import { usePost } from './usePost';

function PostComments({ postId }: { postId: string }) {
  const { t } = useTranslation('posts');
  const query = useQuery(listPostCommentsOptions({ path: { post_id: postId } }));
  return (
    <>
      <SectionHeader title={t('comments.title')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(comments) =>
          comments.length === 0 ? (
            <Text variant="caption">{t('comments.empty')}</Text>
          ) : (
            <RowGroup>
              {comments.map((comment) => (
                <CommentRow key={comment.id} comment={comment} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}

/** Marks the post and its notifications as read once it is on screen and the device is online. */
function useReadReceipt(postId: string | undefined): void {
  const isOnline = useIsOnline();
  const { mutate: markRead } = useApiMutation({
    ...markPostReadMutation(),
    topics: ['posts', 'notifications'],
    handledErrorCodes: 'all',
  });
  useEffect(() => {
    if (postId && isOnline) markRead({ path: { post_id: postId } });
  }, [postId, isOnline, markRead]);
}

export function PostScreen() {
  const { t } = useTranslation('posts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  const post = query.data;
  useReadReceipt(post?.id);

  if (query.error && toApiError(query.error).status === 404) {
    return (
      <Screen title={t('title')}>
        <EmptyView
          icon="megaphone-outline"
          tone="neutral"
          title={t('removed.title')}
          message={t('removed.message')}
          action={{ label: t('removed.action'), onPress: () => router.dismissTo('/noticeboard') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t(post ? `kinds.${post.kind}` : 'title')}
      subtitle={post && (post.departmentName ?? t('everyone'))}
      actions={post && <PostActions post={post} />}
      footer={post && <CommentComposer postId={id} />}
      onRefresh={() => invalidateTopics(['posts'])}
    >
      <QueryView query={query} skeleton={<Skeleton height={180} radius={radii.card} />}>
        {(loadedPost) => (
          <>
            <PostCard post={loadedPost} />
            {loadedPost.canManage && <PostReaders postId={id} />}
            <PostComments postId={id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
