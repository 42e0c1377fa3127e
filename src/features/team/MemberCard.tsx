import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamMemberRead } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DepartmentDot } from '@/components/DepartmentDot';
import { Text } from '@/components/Text';
import { useDepartments } from '@/features/venues/useDepartments';

import { filterDepartments } from './describeAssignment';
import { MemberAvatar } from './MemberAvatar';

export function MemberCard({ member }: { member: TeamMemberRead }) {
  const { t } = useTranslation(['team', 'common']);
  const departments = filterDepartments(useDepartments().data ?? [], member.departmentIds);

  return (
    <Card contentClassName="flex-row items-center gap-4 p-4">
      <MemberAvatar memberId={member.id} name={member.displayName} size={64} />
      <View className="flex-1 gap-1.5">
        <Text role="heading" variant="title">
          {member.displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5">
          <Badge label={t(`common:roles.${member.role}`)} tone="primary" />
          {!member.active && <Badge label={t('deactivated')} tone="danger" />}
          {departments.map(({ id, name, color }) => (
            <View key={id} className="shrink flex-row items-center gap-1.5">
              <DepartmentDot color={color} />
              <Text variant="caption" className="shrink">
                {name}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
