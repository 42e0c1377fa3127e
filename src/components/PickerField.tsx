import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Field, type FieldProps, getInputBoxClassName } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldProps {
  placeholder?: string;
}

interface PickerDisplayProps {
  valueText: string | undefined;
  detail?: string;
  icon: IconName;
  onPress: () => void;
}

/** The closed state of a field whose value is picked instead of typed. */
export function PickerField({
  valueText,
  detail,
  icon,
  onPress,
  placeholder,
  ...fieldProps
}: PickerFieldProps & PickerDisplayProps) {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        accessibilityValue={{ text: valueText }}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={getInputBoxClassName(Boolean(fieldProps.error))}
        contentClassName="flex-row items-center gap-2 px-3.5 py-2"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text color={valueText ? 'text' : 'textMuted'} numberOfLines={2} className="shrink">
            {valueText ?? placeholder ?? t('fields.choose')}
          </Text>
          {detail ? (
            <Text variant="caption" numberOfLines={1} className="shrink">
              {detail}
            </Text>
          ) : null}
        </View>
        <Icon name={icon} size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}
