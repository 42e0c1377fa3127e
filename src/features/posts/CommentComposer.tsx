import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createPostCommentMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { TEXT_LIMITS } from '@/lib/fieldSchemas';

const INPUT_STYLE = { minHeight: 48, maxHeight: 120 };

export function CommentComposer({ postId }: { postId: string }) {
  const { t } = useTranslation('posts');
  const [body, setBody] = useState('');
  const { addRecordId, clearRecordIds } = useRecordIds();
  const hasText = body.trim() !== '';
  const { discardDialog } = useDiscardGuard(hasText);
  const createComment = useApiMutation({
    ...createPostCommentMutation(),
    topics: ['posts'],
    successMessage: t('comments.sent'),
    // The member may have typed on while the comment was being sent.
    onSuccess(_comment, { body: sent }) {
      setBody((text) => text.replace(sent.body, '').trimStart());
      clearRecordIds();
    },
  });

  function changeBody(text: string) {
    setBody(text);
    // The next text is a new comment, even if it equals one whose reply was lost.
    if (text.trim() === '') clearRecordIds();
  }

  return (
    <View className="flex-row items-center gap-2">
      <TextField
        className="flex-1"
        label={t('comments.label')}
        isLabelHidden
        placeholder={t('comments.label')}
        multiline
        maxLength={TEXT_LIMITS.note}
        style={INPUT_STYLE}
        value={body}
        onChangeText={changeBody}
      />
      <IconButton
        variant="primary"
        icon="arrow-up"
        label={t('comments.send')}
        isDisabled={!hasText || createComment.isPending}
        onPress={() =>
          createComment.mutate({ path: { post_id: postId }, body: addRecordId({ body }) })
        }
      />
      {discardDialog}
    </View>
  );
}
