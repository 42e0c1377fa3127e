import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemRead } from '@/api/generated';
import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { EmptyView } from '@/components/EmptyView';
import { NoMatchesView } from '@/components/NoMatchesView';
import { SearchField } from '@/components/SearchField';

import { ItemRow } from './ItemRow';
import { NoItemsView } from './NoItemsView';
import { StockActions } from './StockActions';
import { groupItems } from './stockRules';
import { useItemSearch } from './useItemSearch';

const LOW_STOCK_FILTER = 'low';
const AREA_FILTER_PREFIX = 'area:';

function matchesFilter(item: ItemRead, filter: string): boolean {
  if (filter === LOW_STOCK_FILTER) return item.isLowStock;
  return filter === '' || filter === AREA_FILTER_PREFIX + item.area;
}

interface StockListProps {
  items: ItemRead[];
  onRefresh: () => unknown;
}

export function StockList({ items, onRefresh }: StockListProps) {
  const { t } = useTranslation('inventory');
  const { filter = '' } = useLocalSearchParams<{ filter?: string }>();
  const [searchText, setSearchText] = useState('');
  const matchingItems = useItemSearch(items, searchText);

  const filters = useMemo(
    () => [
      { value: '', label: t('stock.all') },
      {
        value: LOW_STOCK_FILTER,
        label: t('stock.lowStock', { count: items.filter((item) => item.isLowStock).length }),
      },
      ...groupItems(items, 'area').map(({ name }) => ({
        value: AREA_FILTER_PREFIX + name,
        label: name || t('noArea'),
      })),
    ],
    [items, t],
  );
  const sections = useMemo(() => {
    const visibleItems = matchingItems.filter((item) => matchesFilter(item, filter));
    return groupItems(visibleItems, 'area').map((group) => ({
      title: group.name || t('noArea'),
      items: group.items,
    }));
  }, [matchingItems, filter, t]);

  function renderEmptyState() {
    if (items.length === 0) return <NoItemsView />;
    if (filter === LOW_STOCK_FILTER && !searchText) {
      return <EmptyView icon="checkmark" tone="success" title={t('stock.nothingLow')} />;
    }
    return <NoMatchesView />;
  }

  return (
    <CardList
      sections={sections}
      getKey={(item) => item.id}
      renderItem={(item) => <ItemRow item={item} />}
      onRefresh={onRefresh}
      empty={renderEmptyState()}
      header={
        items.length > 0 && (
          <>
            <StockActions />
            <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
            <ChipRow>
              {filters.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  isSelected={value === filter}
                  onPress={() => router.setParams({ filter: value })}
                />
              ))}
            </ChipRow>
          </>
        )
      }
    />
  );
}
