import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMemberRead } from '@/api/generated';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { RemoveMemberRow } from '@/features/administration/RemoveMemberRow';

import { useMemberUpdate } from './useMemberUpdate';

export function MemberAccess({ member }: { member: TeamMemberRead }) {
  const { t } = useTranslation('team');
  const { displayName: name } = member;
  const [isConfirming, setIsConfirming] = useState(false);
  const reactivation = useMemberUpdate(member.id, {
    successMessage: t('member.reactivated', { name }),
  });
  const deactivation = useMemberUpdate(member.id, {
    successMessage: t('member.deactivated', { name }),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <SectionHeader title={t('member.accessSection')} variant="overline" />
      <RowGroup>
        {member.active ? (
          <ListRow
            icon="pause-outline"
            iconTone="warning"
            title={t('member.deactivate')}
            subtitle={t('member.deactivateDescription')}
            onPress={() => setIsConfirming(true)}
          />
        ) : (
          <ListRow
            icon="play-outline"
            iconTone="success"
            title={t('member.reactivate')}
            subtitle={t('member.reactivateDescription')}
            onPress={() => reactivation.mutate({ active: true })}
          />
        )}
        <RemoveMemberRow member={member} />
      </RowGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('member.deactivateTitle', { name })}
        message={t('member.deactivateMessage')}
        confirmLabel={t('member.deactivate')}
        isDestructive
        isLoading={deactivation.isPending}
        onConfirm={() => deactivation.mutate({ active: false })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
