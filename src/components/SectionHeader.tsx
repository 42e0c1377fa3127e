import { View } from 'react-native';

import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  variant?: 'heading' | 'overline';
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, variant = 'heading', action }: SectionHeaderProps) {
  return (
    <View className="flex-row items-center justify-between gap-3 pt-1">
      <Text role="heading" variant={variant} className="shrink">
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}
