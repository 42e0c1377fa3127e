import { View } from 'react-native';

import { type StatusTone, toneColorNames } from '@/theme/tones';
import { useColorTokens } from '@/theme/useColorTokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: IconName;
  /** Fills the badge with the tone's strong colour, for a screen's main status. */
  isSolid?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isSolid = false }: BadgeProps) {
  const { soft, strong } = toneColorNames[tone];
  const [fillColor, textColor] = isSolid ? [strong, soft] : [soft, strong];
  const backgroundColor = useColorTokens()[fillColor];
  return (
    // The outer row stops a column parent from stretching the badge.
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-badge px-2 py-[3px]"
        style={{ backgroundColor }}
      >
        {icon && <Icon name={icon} size={13} color={textColor} />}
        <Text variant="small" color={textColor} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
