import { useTranslation } from 'react-i18next';
import { useMaskedInputProps } from 'react-native-mask-input';

import { formatLocalTime } from '@/lib/dateFormat';
import { isLocalTime, type LocalTime } from '@/lib/dates';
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

function addTwelveHours(time: LocalTime): LocalTime {
  const hour = (Number(time.slice(0, 2)) + 12) % 24;
  return String(hour).padStart(2, '0') + time.slice(2);
}

/**
 * A typed 24-hour `HH:mm`. A first digit from 3 to 9 is the whole hour: 930 becomes 09:30.
 * On a device with a 12-hour clock, the hint starts with `value` in that format, and `error`
 * ends with the AM and PM forms of `value`, because 5:00 PM is often typed as 05:00.
 */
export function TimeField({ value, onChangeText, hint, error, ...fieldProps }: TimeFieldProps) {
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

  function formatError(): string | undefined {
    if (!error || !has12HourClock() || !isLocalTime(value)) return error;
    const otherTime = addTwelveHours(value);
    return t('fields.timeError', {
      error,
      time: value,
      reading: formatLocalTime(value, TWELVE_HOUR_LOCALE),
      otherTime,
      otherReading: formatLocalTime(otherTime, TWELVE_HOUR_LOCALE),
    });
  }

  return (
    <TextField
      keyboardType="number-pad"
      selectTextOnFocus
      placeholder={t('fields.timePlaceholder')}
      {...fieldProps}
      hint={joinDetails(has12HourClock() && describeValue(), hint)}
      error={formatError()}
      value={maskedProps.value}
      onChangeText={(text) => maskedProps.onChangeText(text.replace(/^[3-9]/, '0$&'))}
    />
  );
}
