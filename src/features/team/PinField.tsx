import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMaskedInputProps } from 'react-native-mask-input';

import { PIN_LENGTH } from '@/components/PinKeypad';
import { TextField } from '@/components/TextField';

const PIN_MASK = Array.from({ length: PIN_LENGTH }, () => /\d/);

/** The `pin` of the enclosing FormProvider. */
export function PinField({ label, autoFocus }: { label: string; autoFocus?: boolean }) {
  const { t } = useTranslation('team');
  const { control } = useFormContext<{ pin: string }>();
  const { field, fieldState } = useController({ control, name: 'pin' });
  const { value, onChangeText } = useMaskedInputProps({
    mask: PIN_MASK,
    value: field.value,
    onChangeText: (pin) => field.onChange(pin),
  });

  return (
    <TextField
      label={label}
      hint={t('fields.pinHint')}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      secureTextEntry
      keyboardType="number-pad"
      autoComplete="off"
    />
  );
}
