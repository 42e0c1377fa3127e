import { useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FormTextField } from '@/components/FormFields';
import { matchesSearch } from '@/lib/search';

import { groupItems } from '../stockRules';
import { useItems } from '../useItems';
import type { ItemFormValues, ItemValues } from './itemSchema';

const MAX_SUGGESTION_COUNT = 12;

interface GroupNameFieldProps {
  control: Control<ItemFormValues, unknown, ItemValues>;
  name: 'area' | 'supplier';
  label: string;
  placeholder?: string;
}

/** A text field that offers the areas or suppliers of other items, so that spellings agree. */
export function GroupNameField({ control, name, ...fieldProps }: GroupNameFieldProps) {
  const { data: items } = useItems();
  const { field } = useController({ control, name });
  const usedNames = useMemo(
    () => groupItems(items ?? [], name).flatMap((group) => group.name || []),
    [items, name],
  );
  const suggestions = usedNames.includes(field.value)
    ? usedNames
    : usedNames.filter((usedName) => matchesSearch(field.value, usedName));

  return (
    <>
      <FormTextField control={control} name={name} {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === field.value}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
