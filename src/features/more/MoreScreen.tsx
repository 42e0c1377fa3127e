import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDecidableRequests } from '@/features/approvals/useDecidableRequests';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { useActiveVenue } from '@/store/activeVenue';

import { listModules, type ModuleLink } from './modules';

function ModuleCard({ name, icon, path, count }: ModuleLink & { count: number }) {
  const { t } = useTranslation('more');
  const title = t(`modules.${name}.title`);
  return (
    <Card
      accessibilityLabel={count > 0 ? t('titleWithCount', { title, count }) : title}
      onPress={() => router.navigate(path)}
      className="grow basis-[40%]"
      contentClassName="gap-2.5 p-3.5"
    >
      <View className="flex-row items-start justify-between gap-1">
        <IconTile icon={icon} />
        {count > 0 && <Badge tone="warning" label={String(count)} />}
      </View>
      <View>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{t(`modules.${name}.hint`)}</Text>
      </View>
    </Card>
  );
}

export function MoreScreen() {
  const { t } = useTranslation(['more', 'common']);
  const { venue, member, role } = useActiveVenue();
  const requestCount = useDecidableRequests().length;
  return (
    <Screen title={t('title')} subtitle={venue.name}>
      <RowGroup>
        <ListRow
          leading={<MemberAvatar memberId={member.id} name={member.displayName} />}
          title={member.displayName}
          subtitle={t(`common:roles.${role}`)}
          onPress={() => router.navigate(`/team/${member.id}`)}
        />
        <ListRow
          icon="business-outline"
          title={t('switchVenue')}
          subtitle={t('switchVenueHint')}
          onPress={() => router.navigate('/venues')}
        />
      </RowGroup>
      <View className="flex-row flex-wrap gap-3">
        {listModules(role).map((module) => (
          <ModuleCard
            key={module.name}
            {...module}
            count={module.name === 'requests' ? requestCount : 0}
          />
        ))}
      </View>
    </Screen>
  );
}
