import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { DepartmentRead, TeamMemberRead } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { useActiveVenue } from '@/store/activeVenue';

import { describeAssignment } from './describeAssignment';
import { MemberAvatar } from './MemberAvatar';

interface MemberRowProps {
  member: TeamMemberRead;
  departments: DepartmentRead[];
}

/** Omits `hourlyRate`, since a manager's screen can be visible to nearby staff. */
export function MemberRow({ member, departments }: MemberRowProps) {
  const { t } = useTranslation('team');
  const isSelf = useActiveVenue().member.id === member.id;
  const isRateMissing = member.active && member.hourlyRate === null && member.role !== 'owner';

  return (
    <ListRow
      leading={<MemberAvatar memberId={member.id} name={member.displayName} />}
      title={member.displayName}
      titleAccessory={isSelf && <Badge label={t('you')} tone="primary" />}
      subtitle={describeAssignment(member, departments)}
      trailing={isRateMissing && <Badge label={t('noRate')} tone="warning" />}
      hasChevron
      onPress={() => router.navigate(`/team/${member.id}`)}
    />
  );
}
