import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

import { PushpinIcon } from './PushpinIcon';

export type IconName = keyof typeof Ionicons.glyphMap | 'pushpin' | 'pushpin-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or adjacent text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colorValue = useColorTokens()[color];
  if (name === 'pushpin' || name === 'pushpin-outline') {
    return <PushpinIcon size={size} color={colorValue} isFilled={name === 'pushpin'} />;
  }
  return <Ionicons name={name} size={size} color={colorValue} aria-hidden />;
}
