import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { listItemsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useHasRole } from '@/store/activeVenue';

import { formatOnHand } from '../units';
import { useSetArchived } from './useSetArchived';

export function ArchivedItemsScreen() {
  const { t } = useTranslation('inventory');
  const isManager = useHasRole('manager');
  const query = useQuery(listItemsOptions({ query: { archived: true } }));
  const setArchived = useSetArchived();

  return (
    <Screen title={t('archive.title')} isScrollable={false}>
      <QueryView query={query}>
        {(items) => (
          <CardList
            sections={[{ items }]}
            getKey={(item) => item.id}
            onRefresh={query.refetch}
            empty={
              <EmptyView
                icon="archive-outline"
                title={t('archive.empty')}
                message={t('archive.hint')}
              />
            }
            renderItem={(item) => (
              <ListRow
                title={item.name}
                subtitle={formatOnHand(item)}
                onPress={() => router.navigate(`/items/${item.id}`)}
                actions={
                  isManager && (
                    <Button
                      variant="soft"
                      size="small"
                      label={t('archive.restore')}
                      accessibilityLabel={t('archive.restoreItem', { name: item.name })}
                      onPress={() => setArchived.mutate({ id: item.id, archived: false })}
                    />
                  )
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
