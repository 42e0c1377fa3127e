import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { TeamMemberRead } from '@/api/generated';
import {
  createMemberInviteMutation,
  listInvitesOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';

import { InviteCodesSheet } from './InviteCodesSheet';
import { PinRow } from './PinRow';

function MemberInviteRow({ memberId }: { memberId: string }) {
  const { t } = useTranslation('team');
  const { data: invites } = useQuery(listInvitesOptions());
  const openCode = invites?.find((invite) => invite.memberId === memberId)?.code;
  const creation = useApiMutation({ ...createMemberInviteMutation(), topics: ['team'] });

  function createInvite() {
    if (!creation.isPending) creation.mutate({ path: { member_id: memberId } });
  }

  return (
    <>
      <ListRow
        icon="paper-plane-outline"
        title={t('member.invite')}
        subtitle={
          openCode
            ? t('member.inviteReplaces', { code: openCode })
            : t(invites ? 'member.inviteDescription' : 'member.inviteMayReplace')
        }
        onPress={createInvite}
      />
      {creation.data && <InviteCodesSheet invites={[creation.data]} onClose={creation.reset} />}
    </>
  );
}

interface MemberDetailsProps {
  member: TeamMemberRead;
  canEdit: boolean;
  onEdit: () => void;
}

/** What only managers see of `member`. */
export function MemberDetails({ member, canEdit, onEdit }: MemberDetailsProps) {
  const { t } = useTranslation('team');
  return (
    <RowGroup>
      {member.email && (
        <ListRow icon="mail-outline" title={t('member.email')} subtitle={member.email} />
      )}
      {!member.userId && member.active && canEdit && <MemberInviteRow memberId={member.id} />}
      <ListRow
        icon="id-card-outline"
        title={t('fields.payrollId')}
        subtitle={member.payrollId ?? t('member.notSet')}
        onPress={canEdit ? onEdit : undefined}
      />
      {canEdit && <PinRow member={member} />}
      <ListRow
        icon="time-outline"
        title={t('member.timesheet')}
        subtitle={t('member.timesheetDescription')}
        onPress={() => router.navigate(`/timesheets/${member.id}`)}
      />
    </RowGroup>
  );
}
