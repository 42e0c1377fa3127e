import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getItemOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { joinDetails } from '@/lib/joinDetails';
import { useHasRole } from '@/store/activeVenue';

import { useCanManageStock } from '../useCanManageStock';
import { useItems } from '../useItems';
import { EditItemSheet } from './EditItemSheet';
import { ItemHistory } from './ItemHistory';
import { ItemSummary } from './ItemSummary';
import { StockChart } from './StockChart';
import { useSetArchived } from './useSetArchived';

function ItemActions({ itemId }: { itemId: string }) {
  const { t } = useTranslation('inventory');
  const params = { itemId };
  return (
    <View className="flex-row flex-wrap gap-2">
      {useCanManageStock() && (
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('actions.receive')}
          onPress={() => router.navigate({ pathname: '/deliveries/new', params })}
          className="grow"
        />
      )}
      <Button
        icon="trash-outline"
        label={t('actions.logWaste')}
        onPress={() => router.navigate({ pathname: '/waste/new', params })}
        className="grow"
      />
    </View>
  );
}

export function ItemScreen() {
  const { t } = useTranslation('inventory');
  const { id } = useLocalSearchParams<{ id: string }>();
  const isManager = useHasRole('manager');
  const [isEditing, setIsEditing] = useState(false);
  const setArchived = useSetArchived();
  const { data: detail, ...detailQuery } = useQuery(getItemOptions({ path: { item_id: id } }));
  // The list is stored for offline use and has the queued writes applied.
  const item = useItems().data?.find((candidate) => candidate.id === id) ?? detail;
  const restoreAction = {
    label: t('archive.restore'),
    onPress: () => setArchived.mutate({ id, archived: false }),
  };

  return (
    <Screen
      title={item?.name ?? t('detail.title')}
      subtitle={joinDetails(item?.area, item?.supplier)}
      isScrollable={false}
      actions={
        isManager &&
        detail && (
          <IconButton
            icon="create-outline"
            label={t('form.editTitle')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
      banner={
        item?.archived && (
          <Banner
            icon="archive-outline"
            message={t('archive.banner')}
            action={isManager ? restoreAction : undefined}
          />
        )
      }
      footer={item && !item.archived && <ItemActions itemId={id} />}
    >
      <QueryView query={{ ...detailQuery, data: item }}>
        {(loadedItem) => (
          <ItemHistory
            itemId={id}
            header={
              <>
                <ItemSummary item={loadedItem} />
                {isManager && (
                  <LoadFailureBanner
                    query={{ ...detailQuery, data: detail }}
                    message={t('detail.notLoaded')}
                  />
                )}
                {detail?.hasMovements && <StockChart item={detail} />}
              </>
            }
          />
        )}
      </QueryView>
      {isEditing && detail && <EditItemSheet item={detail} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
