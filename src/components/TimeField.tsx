import { useTranslation } from 'react-i18next';
import { useMaskedInputProps } from 'react-native-mask-input';

import { TextField, type TextFieldProps } from './TextField';

const TIME_MASK = [/\d/, /\d/, ':', /\d/, /\d/];

export interface TimeFieldProps extends TextFieldProps {
  /** The typed text; check it with `isLocalTime`. */
  value: string;
  onChangeText: (text: string) => void;
}

/** A typed 24-hour `HH:mm`. A first digit from 3 to 9 is the whole hour: 930 becomes 09:30. */
export function TimeField({ value, onChangeText, ...fieldProps }: TimeFieldProps) {
  const { t } = useTranslation();
  const maskedProps = useMaskedInputProps({
    value,
    mask: TIME_MASK,
    onChangeText: (maskedText) => onChangeText(maskedText),
  });
  return (
    <TextField
      keyboardType="number-pad"
      selectTextOnFocus
      placeholder={t('fields.timePlaceholder')}
      {...fieldProps}
      value={maskedProps.value}
      onChangeText={(text) => maskedProps.onChangeText(text.replace(/^[3-9]/, '0$&'))}
    />
  );
}
