import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/queryState';

import { BottomSheet } from './BottomSheet';
import { type DropdownOption, OptionList } from './OptionList';
import { PickerField, type PickerFieldProps } from './PickerField';
import { QueryView } from './QueryView';
import { ListSkeleton } from './Skeleton';

export interface DropdownFieldProps<Value extends string> extends PickerFieldProps {
  options: readonly DropdownOption<Value>[];
  /** The source of `options`. Until it has data, the field shows its loading or failure state. */
  optionsQuery?: QueryState;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function DropdownField<Value extends string>({
  options,
  optionsQuery,
  value,
  onChange,
  ...fieldProps
}: DropdownFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const isUnloaded = optionsQuery !== undefined && optionsQuery.data === undefined;
  const statusText = t(optionsQuery?.error ? 'states.notLoaded' : 'states.loading');
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        placeholder={isUnloaded ? statusText : fieldProps.placeholder}
        valueText={selectedOption?.label}
        detail={selectedOption?.detail}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        {isUnloaded ? (
          <QueryView query={optionsQuery} skeleton={<ListSkeleton rowCount={3} />}>
            {() => null}
          </QueryView>
        ) : (
          <OptionList
            options={options}
            value={value}
            onChange={(selectedValue) => {
              setIsOpen(false);
              onChange(selectedValue);
            }}
          />
        )}
      </BottomSheet>
    </>
  );
}
