import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ItemRead, Unit } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { Stepper } from '@/components/Stepper';
import { showErrorToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { ItemPicker } from '@/features/inventory/ItemPicker';
import { ItemsGate } from '@/features/inventory/ItemsGate';
import { exceedsStock } from '@/features/inventory/stockRules';
import { TotalFooter } from '@/features/inventory/TotalFooter';
import { formatStock, getUnitLabel } from '@/features/inventory/units';
import { useIsAddingPhoto } from '@/features/photos/usePhotoCapture';
import { parseDecimal } from '@/lib/numbers';
import { useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { OptionalFields } from './OptionalFields';
import { ReasonField } from './ReasonField';
import { useLogWaste } from './useLogWaste';
import { useRecentItems } from './useRecentItems';
import { wasteSchema } from './wasteSchema';

const QTY_STEPS_BY_UNIT: Record<Unit, number> = {
  kg: 0.5,
  g: 50,
  l: 0.5,
  ml: 50,
  each: 1,
  case: 1,
};

function WasteForm({ items }: { items: ItemRead[] }) {
  const { t } = useTranslation(['waste', 'inventory']);
  const { formatCurrency } = useVenueFormat();
  const isManager = useHasRole('manager');
  const { itemId, answerId } = useLocalSearchParams<{ itemId?: string; answerId?: string }>();
  const recentItems = useRecentItems(items);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(wasteSchema),
    defaultValues: { itemId: itemId ?? '', qty: '1', photoId: null, note: '' },
  });
  const { field: itemField } = useController({ control, name: 'itemId' });
  const { field: qtyField } = useController({ control, name: 'qty' });
  const { discardDialog, leaveScreen } = useDiscardGuard(
    Object.keys(formState.dirtyFields).length > 0,
  );
  const isAddingPhoto = useIsAddingPhoto();
  const waste = useLogWaste(leaveScreen);

  const item = items.find(({ id }) => id === itemField.value);
  // The item's unit when it was picked or its quantity was last typed.
  const [enteredUnit, setEnteredUnit] = useState(item?.unit);
  const qty = Math.max(0, parseDecimal(qtyField.value) ?? 0);
  // Once the entry is queued, `item` already has it deducted.
  const isAboveStock = item && !waste.isPending && exceedsStock(item, qty);
  const submitForm = handleSubmit(
    (values) =>
      item
        ? waste.logWaste({ item, values: { ...values, unit: enteredUnit ?? item.unit, answerId } })
        : setError('itemId', { message: t('form.itemRequired') }),
    (errors) => {
      Keyboard.dismiss();
      // On a small phone, banners can push the reasons below the visible part of the form.
      if (errors.reason && !errors.itemId && !errors.qty) showErrorToast(t('form.reasonMissing'));
    },
  );

  function changeItem({ id, unit }: ItemRead) {
    itemField.onChange(id);
    setEnteredUnit(unit);
  }

  function changeQty(text: string) {
    qtyField.onChange(text);
    setEnteredUnit(item?.unit);
  }

  return (
    <Screen
      title={t('form.title')}
      subtitle={answerId ? t('form.linkedToReading') : item?.area}
      footer={
        <TotalFooter
          caption={
            item
              ? `${formatStock(qty, item.unit)} × ${formatCurrency(item.costPerUnit, 'unitCost')}`
              : t('form.cost')
          }
          total={formatCurrency(qty * (item?.costPerUnit ?? 0))}
          action={{
            label: t('form.save'),
            isLoading: waste.isPending,
            isDisabled: isAddingPhoto,
            onPress: submitForm,
          }}
        />
      }
    >
      <ItemPicker
        label={t('form.item')}
        placeholder={t('inventory:chooseItem')}
        error={formState.errors.itemId?.message}
        items={recentItems}
        suggestedItems={recentItems}
        value={itemField.value}
        onChange={changeItem}
      />
      <Stepper
        label={t('form.qty')}
        error={formState.errors.qty?.message}
        value={qtyField.value}
        onChangeText={changeQty}
        unit={item && getUnitLabel(item.unit, qty)}
        step={item && QTY_STEPS_BY_UNIT[item.unit]}
      />
      {isAboveStock && (
        <Banner
          isInline
          message={t(isManager ? 'form.aboveStock' : 'form.aboveStockForReview', {
            quantity: formatStock(item.onHand, item.unit),
          })}
        />
      )}
      <ReasonField control={control} />
      <OptionalFields control={control} />
      <ConfirmDialog
        isVisible={waste.isConfirming}
        title={t('form.confirmTitle')}
        message={t('form.confirmMessage', { name: item?.name })}
        confirmLabel={t('form.confirm')}
        onConfirm={waste.confirmEntry}
        onCancel={waste.cancelEntry}
      />
      {discardDialog}
    </Screen>
  );
}

export function LogWasteScreen() {
  const { t } = useTranslation('waste');
  return <ItemsGate title={t('form.title')}>{(items) => <WasteForm items={items} />}</ItemsGate>;
}
