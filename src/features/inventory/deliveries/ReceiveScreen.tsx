import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ItemRead } from '@/api/generated';
import { receiveDeliveryMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { EmptyView } from '@/components/EmptyView';
import { FormTextField } from '@/components/FormFields';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { parseDecimal } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { ItemPicker } from '../ItemPicker';
import { ItemsGate } from '../ItemsGate';
import { TotalFooter } from '../TotalFooter';
import { useCanManageStock } from '../useCanManageStock';
import { DeliveryLineCard } from './DeliveryLineCard';
import { createDeliveryLine, deliverySchema } from './deliverySchema';

/** Low items come first; once a delivery has a supplier, only that supplier's items are offered. */
function suggestItems(items: ItemRead[], supplier: string | undefined): ItemRead[] {
  return items
    .filter((item) => (supplier ? item.supplier === supplier : item.isLowStock))
    .sort((left, right) => Number(right.isLowStock) - Number(left.isLowStock));
}

function DeliveryForm({ items }: { items: ItemRead[] }) {
  const { t } = useTranslation('inventory');
  const { formatCurrency } = useVenueFormat();
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  // A line keeps its card if a manager archives the item while the form is open.
  const [initialItems] = useState(items);
  const [defaultValues] = useState(() => ({
    note: '',
    lines: items.filter(({ id }) => id === itemId).map(createDeliveryLine),
  }));
  const form = useForm({ resolver: zodResolver(deliverySchema), defaultValues });
  const { control, formState } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const lines = useWatch({ control, name: 'lines' });
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);
  const receive = useApiMutation({
    ...receiveDeliveryMutation(),
    form,
    topics: ['inventory'],
    successMessage: (movements) => t('delivery.received', { count: movements.length }),
    onSuccess: () => leaveScreen(),
  });

  const knownItems = [...items, ...initialItems];
  const findItem = (line?: { itemId: string }) => knownItems.find(({ id }) => id === line?.itemId);
  const remainingItems = items.filter(({ id }) => fields.every((line) => line.itemId !== id));
  const totalCost = lines.reduce((total, line) => {
    const costPerUnit = parseDecimal(line.costPerUnit) ?? findItem(line)?.costPerUnit ?? 0;
    return total + (parseDecimal(line.qty) ?? 0) * costPerUnit;
  }, 0);

  return (
    <Screen
      title={t('delivery.title')}
      footer={
        <TotalFooter
          caption={t('itemCount', { count: fields.length })}
          total={formatCurrency(totalCost)}
          action={{
            label: t('delivery.save'),
            variant: fields.length > 0 ? 'primary' : 'muted',
            isLoading: receive.isPending,
            onPress: form.handleSubmit((body) => receive.mutate({ body })),
          }}
        />
      }
    >
      {fields.map((line, index) => {
        const item = findItem(line);
        const lineProps = { control, index, onRemove: () => remove(index) };
        return item && <DeliveryLineCard key={line.id} item={item} {...lineProps} />;
      })}
      <ItemPicker
        // New suggestions start scrolled to the first one.
        key={fields.length}
        label={t(fields.length > 0 ? 'delivery.addAnother' : 'delivery.addFirst')}
        placeholder={t('chooseItem')}
        error={formState.errors.lines?.message ?? formState.errors.lines?.root?.message}
        items={remainingItems}
        suggestedItems={suggestItems(remainingItems, findItem(fields.at(-1))?.supplier)}
        value={undefined}
        onChange={(item) =>
          append(createDeliveryLine(item), { focusName: `lines.${fields.length}.qty` })
        }
      />
      {fields.length > 0 ? (
        <FormTextField
          control={control}
          name="note"
          label={t('delivery.note')}
          placeholder={t('delivery.notePlaceholder')}
        />
      ) : (
        <EmptyView
          icon="download-outline"
          title={t('delivery.emptyTitle')}
          message={t('delivery.emptyMessage')}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

export function ReceiveScreen() {
  const { t } = useTranslation('inventory');
  return (
    <ItemsGate title={t('delivery.title')} isAllowed={useCanManageStock()}>
      {(items) => <DeliveryForm items={items} />}
    </ItemsGate>
  );
}
