import { useMemo } from 'react';

import type { ItemRead } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { DropdownField, type DropdownFieldProps } from '@/components/DropdownField';

import { formatOnHand } from './units';

const MAX_SUGGESTION_COUNT = 8;

interface ItemPickerProps extends Omit<DropdownFieldProps<string>, 'options' | 'onChange'> {
  items: readonly ItemRead[];
  /** The first few are offered as chips, which pick an item in one tap. */
  suggestedItems: readonly ItemRead[];
  onChange: (item: ItemRead) => void;
}

export function ItemPicker({ items, suggestedItems, onChange, ...fieldProps }: ItemPickerProps) {
  const options = useMemo(
    () =>
      items.map((item) => ({
        value: item.id,
        label: item.name,
        // Formatted on access, since only the visible options of thousands need it.
        get detail() {
          return formatOnHand(item);
        },
      })),
    [items],
  );

  function selectItem(itemId: string) {
    const item = items.find(({ id }) => id === itemId);
    if (item) onChange(item);
  }

  return (
    <>
      <DropdownField {...fieldProps} options={options} onChange={selectItem} />
      {suggestedItems.length > 0 && (
        <ChipRow>
          {suggestedItems.slice(0, MAX_SUGGESTION_COUNT).map((item) => (
            <Chip
              key={item.id}
              label={item.name}
              isSelected={fieldProps.value === undefined ? undefined : item.id === fieldProps.value}
              onPress={() => onChange(item)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
