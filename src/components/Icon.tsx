import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or adjacent text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useColorTokens()[color]} aria-hidden />;
}
