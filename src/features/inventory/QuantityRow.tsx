import { View } from 'react-native';

import type { ItemRead } from '@/api/generated';
import { NumberField, type NumberFieldProps } from '@/components/NumberField';
import { Text } from '@/components/Text';

import { getUnitLabel } from './units';

interface QuantityRowProps extends Omit<NumberFieldProps, 'label'> {
  item: ItemRead;
  caption?: string;
}

/** A list row with an item's name and a field for a quantity of it. */
export function QuantityRow({ item, caption, ...fieldProps }: QuantityRowProps) {
  return (
    <View className="flex-row items-center gap-3 px-3.5 py-2.5">
      <View className="flex-1 gap-px">
        <Text variant="label" numberOfLines={3}>
          {item.name}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      <NumberField
        {...fieldProps}
        label={item.name}
        isLabelHidden
        suffix={getUnitLabel(item.unit)}
        selectTextOnFocus
        className="w-[136px]"
        style={{ paddingLeft: 6, paddingRight: 6, textAlign: 'right' }}
      />
    </View>
  );
}
