import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostCommentRead } from '@/api/generated';
import { deletePostCommentMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { DELETION_RECOVERIES } from '@/api/useRetryRecovery';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { useVenueFormat } from '@/store/useVenueFormat';

export function CommentRow({ comment }: { comment: PostCommentRead }) {
  const { t } = useTranslation(['posts', 'common']);
  const { formatDateTime } = useVenueFormat();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deleteComment = useApiMutation({
    ...deletePostCommentMutation(),
    retryRecoveries: DELETION_RECOVERIES,
    topics: ['posts'],
    successMessage: t('comments.deleted'),
    onSettled: () => setIsConfirmingDeletion(false),
  });

  return (
    <View className="flex-row gap-3 py-3 pl-3.5 pr-2">
      <MemberAvatar memberId={comment.authorId} name={comment.authorName} size={32} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="captionStrong">{comment.authorName}</Text>
          <Text variant="caption">{formatDateTime(comment.createdAt)}</Text>
        </View>
        <Text selectable>{comment.body}</Text>
      </View>
      {comment.canDelete && (
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('comments.delete', { name: comment.authorName })}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        title={t('comments.deleteTitle')}
        confirmLabel={t('common:actions.delete')}
        isLoading={deleteComment.isPending}
        onConfirm={() => deleteComment.mutate({ path: { comment_id: comment.id } })}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </View>
  );
}
