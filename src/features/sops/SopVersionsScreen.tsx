import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { listSopVersionsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Badge } from '@/components/Badge';
import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/joinDetails';
import { useVenueFormat } from '@/store/useVenueFormat';

export function SopVersionsScreen() {
  const { t } = useTranslation('sops');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatDateTime } = useVenueFormat();
  const query = useQuery(listSopVersionsOptions({ path: { sop_id: id } }));
  const currentVersion = query.data?.[0];

  return (
    <Screen title={t('versions.title')} subtitle={currentVersion?.title} isScrollable={false}>
      <QueryView query={query}>
        {(versions) => (
          <CardList
            sections={[{ items: versions }]}
            getKey={({ version }) => String(version)}
            onRefresh={query.refetch}
            renderItem={({ version, updatedByName, updatedAt, changeNote }) => (
              <ListRow
                title={t('version', { version })}
                titleAccessory={
                  version === currentVersion?.version && (
                    <Badge tone="success" label={t('versions.current')} />
                  )
                }
                subtitle={joinDetails(updatedByName, formatDateTime(updatedAt))}
                onPress={() => router.navigate(`/sops/${id}?version=${version}`)}
              >
                {changeNote && (
                  <Text numberOfLines={3} className="shrink">
                    {changeNote}
                  </Text>
                )}
              </ListRow>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
