import { useTranslation } from 'react-i18next';

import type { PostRead } from '@/api/generated';
import { updatePostMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useVenueFormat } from '@/store/useVenueFormat';

export function FaultStatus({ post }: { post: PostRead }) {
  const { t } = useTranslation('posts');
  const { formatDateTime } = useVenueFormat();
  const update = useApiMutation({
    ...updatePostMutation(),
    topics: ['posts'],
    successMessage: ({ fixedAt }) => t(fixedAt ? 'fault.fixed' : 'fault.reopened'),
  });

  function setFixed(isFixed: boolean) {
    update.mutate({ path: { post_id: post.id }, body: { isFixed } });
  }

  if (post.fixedAt) {
    return (
      <Banner
        isInline
        tone="success"
        icon="checkmark-circle"
        message={t('fault.fixedBy', { name: post.fixedByName, time: formatDateTime(post.fixedAt) })}
        action={{ label: t('fault.reopen'), onPress: () => setFixed(false) }}
      />
    );
  }
  return (
    <Button
      variant="soft"
      icon="checkmark"
      label={t('fault.markFixed')}
      isLoading={update.isPending}
      onPress={() => setFixed(true)}
    />
  );
}
