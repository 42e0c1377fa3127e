import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemRead } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useDeviceServices } from '@/device/useDeviceServices';
import { formatPlainDate } from '@/lib/dateFormat';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { ItemsGate } from '../ItemsGate';
import { QuantityRow } from '../QuantityRow';
import { groupItems } from '../stockRules';
import { TotalFooter } from '../TotalFooter';
import { formatUnbrokenStock } from '../units';
import { useCanManageStock } from '../useCanManageStock';
import { formatOrder } from './orderText';
import { useOrderQuantities } from './useOrderQuantities';

function OrderList({ lowItems }: { lowItems: ItemRead[] }) {
  const { t } = useTranslation(['inventory', 'common']);
  const { venue } = useActiveVenue();
  const { today, formatCurrency } = useVenueFormat();
  const { files } = useDeviceServices();
  const { getText, getQty, getError, setText, markShared, isDirty } = useOrderQuantities(lowItems);
  const { discardDialog } = useDiscardGuard(isDirty);
  const [supplier, setSupplier] = useState<string>();

  const groups = groupItems(lowItems, 'supplier');
  const selectedGroup = groups.find(({ name }) => name === supplier);
  const visibleItems = selectedGroup?.items ?? lowItems;
  const orderedItems = visibleItems.filter((item) => getQty(item) > 0);
  const totalCost = orderedItems.reduce(
    (total, item) => total + getQty(item) * item.costPerUnit,
    0,
  );
  const heading = t('order.heading', { venue: venue.name, date: formatPlainDate(today) });
  const share = useApiMutation({
    mutationFn: () => files.shareText(formatOrder(heading, orderedItems, getQty)),
    onSuccess: (isShared) => isShared && markShared(visibleItems),
  });

  const supplierChips = (
    <ChipRow>
      <Chip
        label={t('stock.all')}
        isSelected={!selectedGroup}
        onPress={() => setSupplier(undefined)}
      />
      {groups.map(({ name }) => (
        <Chip
          key={name}
          label={name || t('order.noSupplier')}
          isSelected={name === supplier}
          onPress={() => setSupplier(name)}
        />
      ))}
    </ChipRow>
  );
  const footer = (
    <TotalFooter
      caption={t('itemCount', { count: orderedItems.length })}
      total={formatCurrency(totalCost)}
      action={{
        label: t('order.share'),
        isDisabled: orderedItems.length === 0 || visibleItems.some(getError),
        onPress: () => share.mutate(),
      }}
    />
  );

  return (
    <Screen
      title={t('order.title')}
      subtitle={t('order.subtitle')}
      isScrollable={false}
      footer={lowItems.length > 0 && footer}
    >
      <CardList
        header={groups.length > 1 && supplierChips}
        sections={(selectedGroup ? [selectedGroup] : groups).map(({ name, items }) => ({
          title: name || t('order.noSupplier'),
          items,
        }))}
        getKey={(item) => item.id}
        empty={
          <EmptyView
            icon="checkmark"
            tone="success"
            title={t('order.emptyTitle')}
            message={t('order.emptyMessage')}
          />
        }
        renderItem={(item) => (
          <QuantityRow
            // A recycled field would keep the focus and type into another item.
            key={item.id}
            item={item}
            caption={t('order.line', {
              onHand: formatUnbrokenStock(item.onHand, item.unit),
              par: formatUnbrokenStock(item.par, item.unit),
            })}
            value={getText(item)}
            error={getError(item)}
            onChangeText={(text) => setText(item, text)}
          />
        )}
      />
      {discardDialog}
    </Screen>
  );
}

export function OrderListScreen() {
  const { t } = useTranslation('inventory');
  return (
    <ItemsGate title={t('order.title')} isAllowed={useCanManageStock()}>
      {(items) => <OrderList lowItems={items.filter((item) => item.isLowStock)} />}
    </ItemsGate>
  );
}
