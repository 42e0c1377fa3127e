import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemRead } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { joinDetails } from '@/lib/joinDetails';
import { formatCurrency } from '@/lib/numbers';
import { useActiveVenue } from '@/store/activeVenue';

import { formatStock, formatUnitCost } from './units';

export const ItemRow = memo(function ItemRow({ item }: { item: ItemRead }) {
  const { t } = useTranslation('inventory');
  const { currency } = useActiveVenue().venue;
  const isStacked = useIsLargeText();
  const { unit, par, onHand, isLowStock } = item;
  const cost = formatUnitCost(formatCurrency(item.costPerUnit, currency, 'unitCost'), unit);

  return (
    <ListRow
      title={item.name}
      titleAccessory={isLowStock && <Badge tone="warning" label={t('low')} />}
      subtitle={joinDetails(par > 0 && t('par', { quantity: formatStock(par, unit) }), cost)}
      onPress={() => router.navigate(`/items/${item.id}`)}
      trailing={
        <View className={clsx('min-w-[72px] gap-1.5', !isStacked && 'items-end')}>
          <Text variant="label" isTabular color={onHand < 0 ? 'danger' : 'text'}>
            {formatStock(onHand, unit)}
          </Text>
          {par > 0 && (
            <View className="w-[72px]" aria-hidden>
              <ProgressBar
                label={t('shareOfPar')}
                progress={onHand / par}
                tone={isLowStock ? 'warning' : 'success'}
              />
            </View>
          )}
        </View>
      }
    />
  );
});
