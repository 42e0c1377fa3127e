import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMemberRead } from '@/api/generated';
import { listKiosksOptions } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateTopics } from '@/api/topics';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { PermissionGate } from '@/components/PermissionGate';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { confirmDiscard } from '@/components/unsavedInput';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { canEditMember } from '@/features/team/permissions';
import { PinSheet } from '@/features/team/PinSheet';
import { useMembers } from '@/features/team/useMembers';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

import { EnrolmentSheet } from './EnrolmentSheet';
import { KioskList } from './KioskList';

function MissingPinRow({ member, onSetPin }: { member: TeamMemberRead; onSetPin: () => void }) {
  const { t } = useTranslation('kiosk');
  const { role, member: ownMember } = useActiveVenue();
  const canSetPin = member.id === ownMember.id || canEditMember(role, member.role);
  return (
    <ListRow
      leading={<MemberAvatar memberId={member.id} name={member.displayName} />}
      title={member.displayName}
      subtitle={t(canSetPin ? 'settings.setPin' : 'settings.setsOwnPin')}
      onPress={canSetPin ? onSetPin : undefined}
    />
  );
}

function KioskSettings() {
  const { t } = useTranslation('kiosk');
  const query = useQuery(listKiosksOptions());
  const membersQuery = useMembers();
  const membersWithoutPin = membersQuery.data?.filter(({ hasPin }) => !hasPin) ?? [];
  const [isEnrolling, setIsEnrolling] = useState(false);
  const [selectedMember, setSelectedMember] = useState<TeamMemberRead | null>(null);

  async function openEnrolmentSheet() {
    if (await confirmDiscard()) setIsEnrolling(true);
  }

  return (
    <Screen
      title={t('settings.title')}
      subtitle={t('settings.subtitle')}
      isScrollable={false}
      footer={<Button label={t('enrolment.title')} onPress={openEnrolmentSheet} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(kiosks) => (
          <CardList
            header={<KioskList kiosks={kiosks} />}
            sections={[{ title: t('settings.missingPins'), items: membersWithoutPin }]}
            getKey={({ id }) => id}
            renderItem={(member) => (
              <MissingPinRow member={member} onSetPin={() => setSelectedMember(member)} />
            )}
            empty={
              <LoadFailureBanner
                query={membersQuery}
                message={t('settings.missingPinsNotLoaded')}
              />
            }
            onRefresh={() => invalidateTopics(['kiosk', 'team'])}
          />
        )}
      </QueryView>
      {selectedMember && (
        <PinSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
      {isEnrolling && <EnrolmentSheet onClose={() => setIsEnrolling(false)} />}
    </Screen>
  );
}

export function KioskSettingsScreen() {
  const { t } = useTranslation('kiosk');
  return (
    <PermissionGate title={t('settings.title')} isAllowed={useHasRole('manager')}>
      <KioskSettings />
    </PermissionGate>
  );
}
