import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemRead } from '@/api/generated';
import { StatTile } from '@/components/StatTile';
import { useVenueFormat } from '@/store/useVenueFormat';

import { getStockValue } from '../stockRules';
import { formatStock, formatUnitCost } from '../units';

export function ItemSummary({ item }: { item: ItemRead }) {
  const { t } = useTranslation('inventory');
  const { formatCurrency } = useVenueFormat();
  const { par, unit, isLowStock } = item;
  const parCaption = t(isLowStock ? 'detail.belowPar' : 'par', {
    quantity: formatStock(par, unit),
  });

  return (
    <View className="flex-row flex-wrap gap-3">
      <StatTile
        label={t('detail.onHand')}
        value={formatStock(item.onHand, unit)}
        caption={par > 0 ? parCaption : t('detail.noPar')}
        captionColor={isLowStock ? 'warning' : undefined}
      />
      <StatTile
        label={t('detail.value')}
        value={formatCurrency(getStockValue([item]))}
        caption={formatUnitCost(formatCurrency(item.costPerUnit, 'unitCost'), unit)}
      />
    </View>
  );
}
