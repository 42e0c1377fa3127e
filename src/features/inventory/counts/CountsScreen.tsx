import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ItemRead } from '@/api/generated';
import { listStockCountsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CURSOR_PAGINATION, listPageItems } from '@/api/pagination';
import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/joinDetails';
import { useVenueFormat } from '@/store/useVenueFormat';

import { ItemsGate } from '../ItemsGate';
import { useCanManageStock } from '../useCanManageStock';
import { CountAreas } from './CountAreas';

function CountList({ items }: { items: ItemRead[] }) {
  const { t } = useTranslation('inventory');
  const { formatDateTime, formatCurrency } = useVenueFormat();
  const query = useInfiniteQuery({
    ...listStockCountsInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: listPageItems,
  });

  return (
    <Screen title={t('count.title')} isScrollable={false}>
      <CardList
        header={
          <>
            <CountAreas items={items} />
            <SectionHeader title={t('count.past')} />
          </>
        }
        sections={[{ items: query.data ?? [] }]}
        getKey={(count) => count.id}
        onRefresh={query.refetch}
        pagedQuery={query}
        empty={
          <QueryView query={query}>
            {() => <Text color="textMuted">{t('count.noPast')}</Text>}
          </QueryView>
        }
        renderItem={(count) => (
          <ListRow
            title={count.area || t('noArea')}
            subtitle={joinDetails(formatDateTime(count.completedAt), count.memberName)}
            value={formatCurrency(count.varianceCost)}
            valueCaption={t('itemCount', { count: count.lineCount })}
            onPress={() => router.navigate(`/stock-counts/${count.id}`)}
          />
        )}
      />
    </Screen>
  );
}

export function CountsScreen() {
  const { t } = useTranslation('inventory');
  return (
    <ItemsGate title={t('count.title')} isAllowed={useCanManageStock()}>
      {(items) => <CountList items={items} />}
    </ItemsGate>
  );
}
