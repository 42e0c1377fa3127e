import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DeliveryCreate, ItemRead } from '@/api/generated';
import { Card } from '@/components/Card';
import { FormNumberField } from '@/components/FormFields';
import { IconButton } from '@/components/IconButton';
import { NumberField } from '@/components/NumberField';
import { Text } from '@/components/Text';
import { formatMoneyInput } from '@/lib/numbers';
import { useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { formatOnHand, getUnitLabel } from '../units';
import type { DeliveryFormValues } from './deliverySchema';

interface DeliveryLineCardProps {
  control: Control<DeliveryFormValues, unknown, DeliveryCreate>;
  index: number;
  item: ItemRead;
  onRemove: () => void;
}

export function DeliveryLineCard({ control, index, item, onRemove }: DeliveryLineCardProps) {
  const { t } = useTranslation('inventory');
  const { currencySymbol } = useVenueFormat();
  const isManager = useHasRole('manager');
  const { field: qtyField, fieldState } = useController({ control, name: `lines.${index}.qty` });
  const { field: unitField } = useController({ control, name: `lines.${index}.unit` });
  const { ref: qtyRef, value: qtyText } = qtyField;
  const { name } = item;

  function changeQty(text: string) {
    qtyField.onChange(text);
    unitField.onChange(item.unit);
  }

  return (
    <Card contentClassName="gap-2 p-3.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-px">
          <Text variant="label">{name}</Text>
          <Text variant="caption">{formatOnHand(item)}</Text>
        </View>
        <IconButton icon="close" label={t('delivery.remove', { name })} onPress={onRemove} />
      </View>
      <View className="flex-row gap-3">
        <NumberField
          ref={qtyRef}
          value={qtyText}
          onChangeText={changeQty}
          error={fieldState.error?.message}
          label={t('delivery.qty')}
          aria-label={t('delivery.qtyOf', { name })}
          suffix={getUnitLabel(item.unit)}
          className="flex-1"
        />
        {isManager && (
          <FormNumberField
            control={control}
            name={`lines.${index}.costPerUnit`}
            label={t('delivery.cost')}
            aria-label={t('delivery.costOf', { name })}
            prefix={currencySymbol}
            placeholder={formatMoneyInput(item.costPerUnit)}
            className="flex-1"
          />
        )}
      </View>
    </Card>
  );
}
