import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';

interface TotalFooterProps {
  caption: string;
  total: string;
  action: ButtonProps;
}

/** A running total beside a screen's main action. */
export function TotalFooter({ caption, total, action }: TotalFooterProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1" aria-live="polite">
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {total}
        </Text>
      </View>
      <Button {...action} className="flex-1" />
    </View>
  );
}
