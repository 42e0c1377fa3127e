import { useState } from 'react';

import { BottomSheet } from './BottomSheet';
import { type DropdownOption, OptionList } from './OptionList';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface DropdownFieldProps<Value extends string> extends PickerFieldProps {
  options: readonly DropdownOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function DropdownField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: DropdownFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={selectedOption?.label}
        detail={selectedOption?.detail}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <OptionList
          options={options}
          value={value}
          onChange={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      </BottomSheet>
    </>
  );
}
