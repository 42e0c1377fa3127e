import { useTranslation } from 'react-i18next';
import { useMaskedInputProps } from 'react-native-mask-input';

import { formatLocalTime } from '@/lib/dateFormat';
import { isLocalTime } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { has12HourClock } from '@/lib/locale';

import { TextField, type TextFieldProps } from './TextField';

const TIME_MASK = [/\d/, /\d/, ':', /\d/, /\d/];
// The device's own locale can default to 24 hours while its clock is set to 12.
const TWELVE_HOUR_LOCALE = 'en-US';

export interface TimeFieldProps extends TextFieldProps {
  /** The typed text; check it with `isLocalTime`. */
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * A typed 24-hour `HH:mm`. A first digit from 3 to 9 is the whole hour: 930 becomes 09:30.
 * On a device with a 12-hour clock, the hint starts with `value` in that format.
 */
export function TimeField({ value, onChangeText, hint, ...fieldProps }: TimeFieldProps) {
  const { t } = useTranslation();
  const maskedProps = useMaskedInputProps({
    value,
    mask: TIME_MASK,
    onChangeText: (maskedText) => onChangeText(maskedText),
  });

  function describeValue(): string {
    if (!isLocalTime(value)) return t('fields.timeFormat');
    return formatLocalTime(value, TWELVE_HOUR_LOCALE);
  }

  return (
    <TextField
      keyboardType="number-pad"
      selectTextOnFocus
      placeholder={t('fields.timePlaceholder')}
      {...fieldProps}
      hint={joinDetails(has12HourClock() && describeValue(), hint)}
      value={maskedProps.value}
      onChangeText={(text) => maskedProps.onChangeText(text.replace(/^[3-9]/, '0$&'))}
    />
  );
}
