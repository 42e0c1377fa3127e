import { clsx } from 'clsx';
import { View } from 'react-native';

import type { ItemRead } from '@/api/generated';
import { NumberField, type NumberFieldProps } from '@/components/NumberField';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';

import { getUnitLabel } from './units';

interface QuantityRowProps extends Omit<NumberFieldProps, 'label'> {
  item: ItemRead;
  caption?: string;
}

/** A list row with an item's name and a field for a quantity of it. */
export function QuantityRow({ item, caption, ...fieldProps }: QuantityRowProps) {
  const isStacked = useIsLargeText();
  return (
    <View className={clsx('px-3.5 py-2.5', isStacked ? 'gap-1' : 'flex-row items-center gap-3')}>
      <View className={clsx('gap-px', !isStacked && 'flex-1')}>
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
        className={isStacked ? undefined : 'w-[136px]'}
        style={{ paddingLeft: 6, paddingRight: 6, textAlign: 'right' }}
      />
    </View>
  );
}
