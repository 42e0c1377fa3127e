import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InviteRead } from '@/api/generated';
import {
  listInvitesOptions,
  revokeInviteMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { combineQueries } from '@/api/queryState';
import { useApiMutation } from '@/api/useApiMutation';
import { DELETION_RECOVERIES } from '@/api/useRetryRecovery';
import { CardList } from '@/components/CardList';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { useDepartments } from '@/features/venues/useDepartments';
import { formatDate } from '@/lib/dateFormat';
import { useVenueFormat } from '@/store/useVenueFormat';

import { describeAssignment } from './describeAssignment';
import { useMembers } from './useMembers';
import { useShareInvites } from './useShareInvites';

export function OpenInviteList() {
  const { t } = useTranslation('team');
  const { toLocalDate } = useVenueFormat();
  const query = useQuery(listInvitesOptions());
  const { data: departments = [] } = useDepartments();
  const membersQuery = useMembers();
  const shareInvites = useShareInvites();
  const [revokedInvite, setRevokedInvite] = useState<InviteRead | null>(null);
  const revocation = useApiMutation({
    ...revokeInviteMutation(),
    retryRecoveries: DELETION_RECOVERIES,
    topics: ['team'],
    successMessage: t('invite.revoked'),
    onSettled: () => setRevokedInvite(null),
  });

  function renderInvite(invite: InviteRead) {
    const { code } = invite;
    const linkedMember = membersQuery.data?.find(({ id }) => id === invite.memberId);
    const recipient = linkedMember
      ? t('invite.forMember', { name: linkedMember.displayName })
      : describeAssignment(invite, departments);
    const expiry = t('invite.expires', { date: formatDate(toLocalDate(invite.expiresAt)) });
    return (
      <ListRow
        title={code}
        subtitle={`${recipient}\n${expiry}`}
        actions={
          <>
            <IconButton
              icon="share-outline"
              variant="soft"
              label={t('invite.shareCode', { code })}
              onPress={() => shareInvites([invite])}
            />
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={t('invite.revoke', { code })}
              onPress={() => setRevokedInvite(invite)}
            />
          </>
        }
      />
    );
  }

  return (
    <>
      <QueryView query={combineQueries(query, membersQuery)}>
        {(invites) => (
          <CardList
            sections={[{ items: invites }]}
            getKey={({ id }) => id}
            renderItem={renderInvite}
            onRefresh={query.refetch}
            empty={
              <EmptyView
                icon="key-outline"
                title={t('invite.emptyTitle')}
                message={t('invite.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      {revokedInvite && (
        <ConfirmDialog
          isVisible
          title={t('invite.revokeTitle', { code: revokedInvite.code })}
          message={t('invite.revokeMessage')}
          confirmLabel={t('invite.revokeConfirm')}
          isDestructive
          isLoading={revocation.isPending}
          onConfirm={() => revocation.mutate({ path: { invite_id: revokedInvite.id } })}
          onCancel={() => setRevokedInvite(null)}
        />
      )}
    </>
  );
}
