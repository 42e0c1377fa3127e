import { View } from 'react-native';

import { radii } from '@/theme/tokens';
import { type StatusTone, toneColorNames } from '@/theme/tones';
import { useColorTokens } from '@/theme/useColorTokens';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: StatusTone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 38, isRound = false }: IconTileProps) {
  const { soft, strong } = toneColorNames[tone];
  const backgroundColor = useColorTokens()[soft];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? size / 2 : radii.control,
        backgroundColor,
      }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={strong} />
    </View>
  );
}
