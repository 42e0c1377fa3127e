import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateTopics } from '@/api/topics';
import { Banner } from '@/components/Banner';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

import { EditMemberSheet } from './EditMemberSheet';
import { MemberAccess } from './MemberAccess';
import { MemberCard } from './MemberCard';
import { MemberDetails } from './MemberDetails';
import { canEditMember } from './permissions';
import { RateHistory } from './RateHistory';
import { UpcomingShifts } from './UpcomingShifts';
import { useMembers } from './useMembers';

export function MemberScreen() {
  const { t } = useTranslation('team');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role, member: ownMember } = useActiveVenue();
  const isManager = useHasRole('manager');
  // The profile is read from the team list, so it opens at once and offline.
  const query = useMembers({ includeInactive: true });
  const [isEditing, setIsEditing] = useState(false);
  const member = query.data?.find((candidate) => candidate.id === id);
  const canEdit = member !== undefined && canEditMember(role, member.role);
  const isSelf = id === ownMember.id;
  const openEditor = () => setIsEditing(true);

  return (
    <Screen
      title={t('member.title')}
      onRefresh={() => invalidateTopics(['team', 'roster'])}
      actions={
        (canEdit || (isSelf && isManager)) && (
          <IconButton icon="create-outline" label={t('member.edit')} onPress={openEditor} />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          member ? (
            <>
              <MemberCard member={member} />
              {isManager && !canEdit && (
                <Banner
                  isInline
                  tone="neutral"
                  message={t(isSelf ? 'member.ownerOnlyForSelf' : 'member.ownerOnly')}
                />
              )}
              {isManager && <MemberDetails member={member} canEdit={canEdit} onEdit={openEditor} />}
              {isManager && <RateHistory member={member} canEdit={canEdit} />}
              <UpcomingShifts memberId={member.id} dayCount={7} />
              {canEdit && !isSelf && <MemberAccess member={member} />}
              {isEditing && <EditMemberSheet member={member} onClose={() => setIsEditing(false)} />}
            </>
          ) : (
            <EmptyView icon="person-outline" tone="neutral" title={t('member.notFound')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
