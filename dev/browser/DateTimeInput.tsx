import type { DateTimePickerProps } from '@/device/DeviceServices';
import { format, isValid, parse } from 'date-fns';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = {
  height: 52,
  padding: '0 14px',
  border: '1px solid GrayText',
  borderRadius: 12,
  background: 'transparent',
  color: 'FieldText',
  colorScheme: 'light dark',
  font: '17px Inter_400Regular, sans-serif',
};

export function DateTimeInput(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, onValueChange } = props;
  const pattern = PATTERN_BY_MODE[mode];
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      style={INPUT_STYLE}
      onChange={(event) => {
        const parsedValue = parse(event.target.value, pattern, value);
        if (isValid(parsedValue)) onValueChange(parsedValue);
      }}
    />
  );
}
