import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckRowProps {
  title: string;
  subtitle?: string | null;
  isChecked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function CheckRow({
  title,
  subtitle,
  isChecked,
  role = 'checkbox',
  ...touchableProps
}: CheckRowProps) {
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={isChecked}
      contentClassName="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isChecked ? 'primary' : 'inputBorder'}
      />
      <View className="flex-1 gap-px">
        <Text variant="label">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
    </Touchable>
  );
}
