import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { CatalogueMenu } from './catalogue/CatalogueMenu';
import { StockList } from './StockList';
import { getStockValue } from './stockRules';
import { useItems } from './useItems';

const SKELETON = (
  <>
    <Skeleton height={66} />
    <Skeleton height={46} />
    <ListSkeleton rowCount={7} />
  </>
);

export function StockScreen() {
  const { t } = useTranslation('inventory');
  const { formatCurrency } = useVenueFormat();
  const isManager = useHasRole('manager');
  const isSupervisor = useHasRole('supervisor');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useItems();
  const items = query.data ?? [];
  const summary = t(isSupervisor ? 'stock.summaryWithValue' : 'itemCount', {
    count: items.length,
    value: formatCurrency(getStockValue(items), 'whole'),
  });

  return (
    <Screen
      title={t('stock.title')}
      subtitle={items.length > 0 && summary}
      isScrollable={false}
      actions={
        <>
          {isSupervisor && (
            <IconButton
              icon="bar-chart-outline"
              label={t('stock.wastageReport')}
              onPress={() => router.navigate('/waste/report')}
            />
          )}
          {isManager && (
            <IconButton icon="add" label={t('menu.title')} onPress={() => setIsMenuOpen(true)} />
          )}
        </>
      }
    >
      <QueryView query={query} skeleton={SKELETON}>
        {() => <StockList items={items} onRefresh={query.refetch} />}
      </QueryView>
      <CatalogueMenu isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}
