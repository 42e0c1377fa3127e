import { clsx } from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Field, type FieldProps, getInputBoxClassName } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useInputAppearance } from './useInputAppearance';
import { useInputFocus } from './useInputFocus';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** A currency symbol, drawn at the start of the box. */
  prefix?: string;
  /** A unit, drawn at the end of the box. */
  suffix?: string | null;
  /** A control drawn before the box. */
  leading?: ReactNode;
}

const MULTILINE_STYLE = { minHeight: 96, textAlignVertical: 'top' } as const;

export function TextField({
  label,
  isLabelHidden,
  isRequired,
  hint,
  error,
  className,
  prefix,
  suffix,
  leading,
  secureTextEntry,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const inputStyle = useInputAppearance();
  const { isFocused, focusProps } = useInputFocus(inputProps);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field {...{ label, isLabelHidden, isRequired, hint, error, className }}>
      <View className="flex-row gap-2">
        {leading}
        <View
          className={clsx(
            'flex-1 flex-row items-center',
            getInputBoxClassName(Boolean(error), isFocused),
            inputProps.editable === false && 'opacity-60',
          )}
        >
          {prefix ? (
            <Text color="textMuted" className="-mr-2.5 pl-3.5">
              {prefix}
            </Text>
          ) : null}
          <TextInput
            aria-label={label}
            {...inputStyle}
            {...inputProps}
            {...focusProps}
            style={[inputStyle.style, inputProps.multiline && MULTILINE_STYLE, style]}
            secureTextEntry={secureTextEntry && !isRevealed}
          />
          {suffix ? (
            <Text color="textMuted" className="pr-3.5">
              {suffix}
            </Text>
          ) : null}
          {secureTextEntry && (
            <View className="pr-1">
              <IconButton
                variant="plain"
                icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                label={t(isRevealed ? 'fields.hideSecret' : 'fields.showSecret')}
                onPress={() => setIsRevealed(!isRevealed)}
              />
            </View>
          )}
        </View>
      </View>
    </Field>
  );
}
