import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

/** iOS's decimal pad has no minus sign, and only the locale's decimal separator. */
export const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface NumberFieldProps extends Omit<TextFieldProps, 'leading'> {
  /** The typed text; read it with `parseDecimal`. */
  value: string;
  onChangeText: (text: string) => void;
  /** Adds a ± button. */
  isSigned?: boolean;
}

export function NumberField({ isSigned = false, ...fieldProps }: NumberFieldProps) {
  const { t } = useTranslation();
  const { value, onChangeText } = fieldProps;
  const signButton = (
    <Touchable
      aria-label={t('fields.toggleSign')}
      onPress={() => onChangeText(/^[-−]/.test(value) ? value.slice(1) : `-${value}`)}
      className="w-[52px] rounded-control border border-border bg-surface"
      contentClassName="items-center justify-center"
    >
      <Text variant="heading">±</Text>
    </Touchable>
  );
  return (
    <TextField
      keyboardType={NUMBER_KEYBOARD_TYPE}
      autoCorrect={false}
      returnKeyType="done"
      maxLength={16}
      leading={isSigned && signButton}
      {...fieldProps}
    />
  );
}
