import { Pressable } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

/** An inline action whose touch target extends beyond its text. */
export function TextLink({ label, onPress, color = 'primary' }: TextLinkProps) {
  return (
    <Pressable
      role="button"
      hitSlop={12}
      onPress={() => onPress()}
      className="py-0.5 active:opacity-60"
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
