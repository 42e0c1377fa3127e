import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemDetail } from '@/api/generated';
import { Field } from '@/components/Field';
import { FormNumberField, FormTextField } from '@/components/FormFields';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useVenueFormat } from '@/store/useVenueFormat';

import { getUnitLabel, UNITS } from '../units';
import { GroupNameField } from './GroupNameField';
import type { ItemFormValues, ItemValues } from './itemSchema';

interface ItemFieldsProps {
  control: Control<ItemFormValues, unknown, ItemValues>;
  /** Absent for a new item. */
  item?: ItemDetail;
}

export function ItemFields({ control, item }: ItemFieldsProps) {
  const { t } = useTranslation('inventory');
  const { currencySymbol } = useVenueFormat();
  const { field: unitField } = useController({ control, name: 'unit' });
  const unitLabel = getUnitLabel(unitField.value);

  return (
    <>
      <FormTextField control={control} name="name" label={t('form.name')} autoFocus={!item} />
      <Field label={t('form.unit')} hint={item?.hasMovements ? t('form.unitFixed') : undefined}>
        {item?.hasMovements ? (
          <Text>{getUnitLabel(item.unit, 1)}</Text>
        ) : (
          <SegmentedControl
            options={UNITS.map((unit) => ({ value: unit, label: getUnitLabel(unit, 1) }))}
            value={unitField.value}
            onChange={unitField.onChange}
          />
        )}
      </Field>
      <View className="flex-row gap-3">
        <FormNumberField
          control={control}
          name="costPerUnit"
          label={t('form.cost')}
          hint={t(unitField.value === 'each' ? 'form.costEachHint' : 'form.costHint', {
            unit: getUnitLabel(unitField.value, 1),
          })}
          prefix={currencySymbol}
          className="flex-1"
        />
        <FormNumberField
          control={control}
          name="par"
          label={t('form.par')}
          hint={t('form.parHint')}
          suffix={unitLabel}
          className="flex-1"
        />
      </View>
      {!item && (
        <FormNumberField
          control={control}
          name="onHand"
          label={t('form.onHand')}
          placeholder="0"
          suffix={unitLabel}
        />
      )}
      <GroupNameField
        control={control}
        name="area"
        label={t('form.area')}
        placeholder={t('form.areaPlaceholder')}
      />
      <GroupNameField control={control} name="supplier" label={t('form.supplier')} />
    </>
  );
}
