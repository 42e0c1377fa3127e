import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberRead } from '@/api/generated';
import { removeMemberMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { DELETION_RECOVERIES } from '@/api/useRetryRecovery';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useNavigateBackIfFocused } from '@/components/useNavigateBackIfFocused';

export function RemoveMemberRow({ member }: { member: MemberRead }) {
  const { t } = useTranslation(['administration', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const navigateBackIfFocused = useNavigateBackIfFocused();
  const removal = useApiMutation({
    ...removeMemberMutation(),
    retryRecoveries: DELETION_RECOVERIES,
    topics: ['team', 'roster', 'timesheets', 'posts'],
    successMessage: t('removeMember.removed'),
    onSuccess: navigateBackIfFocused,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <ListRow
        icon="person-remove-outline"
        iconTone="danger"
        title={t('removeMember.title')}
        titleColor="danger"
        subtitle={t('removeMember.description')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('removeMember.confirmTitle', { name: member.displayName })}
        message={t('removeMember.confirmMessage')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate({ path: { member_id: member.id } })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
