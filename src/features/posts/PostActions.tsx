import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostRead } from '@/api/generated';
import { deletePostMutation, updatePostMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { DELETION_RECOVERIES } from '@/api/useRetryRecovery';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { useNavigateBackIfFocused } from '@/components/useNavigateBackIfFocused';

/** The app bar's pin and delete buttons, each only for those who may use it. */
export function PostActions({ post }: { post: PostRead }) {
  const { t } = useTranslation(['posts', 'common']);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const path = { post_id: post.id };

  const updatePost = useApiMutation({
    ...updatePostMutation(),
    topics: ['posts'],
    successMessage: ({ isPinned }) => t(isPinned ? 'actions.pinned' : 'actions.unpinned'),
  });
  const navigateBackIfFocused = useNavigateBackIfFocused();
  const deletePost = useApiMutation({
    ...deletePostMutation(),
    retryRecoveries: DELETION_RECOVERIES,
    topics: ['posts'],
    successMessage: t('actions.deleted'),
    onSettled: () => setIsConfirmingDeletion(false),
    onSuccess: navigateBackIfFocused,
  });

  return (
    <>
      {post.canManage && (
        <IconButton
          icon={post.isPinned ? 'pushpin' : 'pushpin-outline'}
          variant={post.isPinned ? 'soft' : 'muted'}
          label={t(post.isPinned ? 'actions.unpin' : 'actions.pin')}
          isDisabled={updatePost.isPending}
          onPress={() => updatePost.mutate({ path, body: { isPinned: !post.isPinned } })}
        />
      )}
      {post.canDelete && (
        <IconButton
          icon="trash-outline"
          label={t('actions.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        title={t('actions.deleteTitle')}
        message={t('actions.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletePost.isPending}
        onConfirm={() => deletePost.mutate({ path })}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
