import { formatDate, formatLocalTime } from '@/lib/dateFormat';

import { PickerField, type PickerFieldProps } from './PickerField';
import { type DateTimePickerOptions, useDateTimePicker } from './useDateTimePicker';

const MODES = {
  date: { icon: 'calendar-outline', formatValue: formatDate },
  time: { icon: 'time-outline', formatValue: formatLocalTime },
} as const;

export type DateTimeFieldProps = PickerFieldProps & DateTimePickerOptions;

export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps) {
  const { icon, formatValue } = MODES[mode];
  const { openPicker, picker } = useDateTimePicker({
    label: fieldProps.label,
    mode,
    value,
    onChange,
    minimumDate,
    maximumDate,
  });
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={icon}
        valueText={value ? formatValue(value) : undefined}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
