import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { describeInvalidDecimal, formatDecimalInput, parseDecimal } from '@/lib/numbers';
import { fontFamilies } from '@/theme/tokens';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { NUMBER_KEYBOARD_TYPE } from './NumberField';
import { Text } from './Text';
import { useInputAppearance } from './useInputAppearance';
import { useInputFocus } from './useInputFocus';

const FIGURE_FONT_SIZE = 36;
const DIGIT_WIDTH = 24;
const SEPARATOR_WIDTH = 12;

/** A TextInput does not size to its text, and the unit must follow the last digit. */
function estimateTextWidth(text: string): number {
  return [...text].reduce(
    (width, character) => width + (/[.,]/.test(character) ? SEPARATOR_WIDTH : DIGIT_WIDTH),
    4,
  );
}

interface StepperProps extends FieldProps {
  /** The typed text; read it with `parseDecimal`. */
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  step?: number;
  min?: number;
}

/** A large number that can be typed, or changed with − and +. */
export function Stepper({
  value,
  onChangeText,
  unit,
  step = 1,
  min = 0,
  ...fieldProps
}: StepperProps) {
  const { t } = useTranslation();
  const inputStyle = useInputAppearance();
  const { focusProps } = useInputFocus({ value, selectTextOnFocus: true });
  const [rejectedText, setRejectedText] = useState<string>();
  const currentValue = value.trim() === '' ? 0 : parseDecimal(value);
  const error = value === rejectedText ? describeInvalidDecimal(value) : fieldProps.error;

  function changeValue(delta: number) {
    if (currentValue === null) setRejectedText(value);
    else onChangeText(formatDecimalInput(Math.max(min, currentValue + delta)));
  }

  return (
    <Field {...fieldProps} error={error}>
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-card border bg-surface px-4 py-3',
          error ? 'border-danger' : 'border-border',
        )}
      >
        <IconButton
          icon="remove"
          label={t('fields.decrease')}
          isDisabled={currentValue !== null && currentValue <= min}
          onPress={() => changeValue(-step)}
        />
        <View className="flex-1 flex-row items-baseline justify-center gap-1">
          <TextInput
            {...inputStyle}
            {...focusProps}
            aria-label={fieldProps.label}
            value={value}
            onChangeText={onChangeText}
            placeholder="0"
            keyboardType={NUMBER_KEYBOARD_TYPE}
            returnKeyType="done"
            maxLength={12}
            allowFontScaling={false}
            style={{
              color: inputStyle.style.color,
              flexShrink: 1,
              minWidth: 44,
              width: estimateTextWidth(value),
              paddingVertical: 4,
              paddingHorizontal: 0,
              fontFamily: fontFamilies.bold,
              fontSize: FIGURE_FONT_SIZE,
              textAlign: 'center',
            }}
          />
          {unit ? (
            <Text variant="heading" color="textMuted">
              {unit}
            </Text>
          ) : null}
        </View>
        <IconButton icon="add" label={t('fields.increase')} onPress={() => changeValue(step)} />
      </View>
    </Field>
  );
}
